"""Hiding content and suspending accounts, and the reverse."""

import secrets
from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, select, update

from arrivage.core.database import Base
from arrivage.core.errors import ForbiddenError, NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.moderation.audit import AuditTarget, record_action
from arrivage.moderation.models import AuditAction, AuditSubject, HiddenDisplayName
from arrivage.moderation.schemas import ChangedField, FieldChange, RestrictionType
from arrivage.prices.models import PriceSighting
from arrivage.products.models import Product
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.restocks.service import set_report_hidden
from arrivage.safety.models import AbuseReport
from arrivage.stores.models import Store
from arrivage.trades.models import Message
from arrivage.trades.withdrawal import cancel_open_offers, set_message_hidden
from arrivage.users.account_lock import lock_account
from arrivage.users.models import Role, User
from arrivage.users.sessions import revoke_all_sessions

RowT = TypeVar("RowT", bound=Base)


class ModeratorSuspensionError(ForbiddenError):
    code = "moderator_not_suspendable"


async def lock_row(work: UnitOfWork, model: type[RowT], row_id: UUID) -> RowT:
    row = await work.session.get(model, row_id, with_for_update={"key_share": True}, populate_existing=True)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


async def set_restriction(
    work: UnitOfWork, moderator: User, restriction_type: RestrictionType, target_id: UUID, reason: str | None
) -> bool:
    """Restrict the target for `reason`, or lift the restriction if it is None. False if nothing changes."""
    is_hidden = reason is not None
    action = AuditAction.HIDDEN if is_hidden else AuditAction.RESTORED
    match restriction_type:
        case RestrictionType.RESTOCK_REPORT:
            target = await _restrict_report(work, target_id, is_hidden=is_hidden)
        case RestrictionType.PRICE:
            target = await _restrict_price(work, target_id, is_hidden=is_hidden)
        case RestrictionType.MESSAGE:
            target = await _restrict_message(work, target_id, is_hidden=is_hidden)
        case RestrictionType.DISPLAY_NAME:
            target = await _restrict_display_name(work, target_id, is_hidden=is_hidden)
        case RestrictionType.ACCOUNT:
            action = AuditAction.REINSTATED if reason is None else AuditAction.SUSPENDED
            target = await _restrict_account(work, target_id, reason)
    if target is not None:
        record_action(work, moderator, action, target, reason)
    return target is not None


async def set_report_and_prices_hidden(
    work: UnitOfWork, report: RestockReport, *, is_hidden: bool
) -> AuditTarget:
    """The prices entered with a report share its author, store and time. One hidden on its own stays so."""
    previous_hidden_at = report.hidden_at
    await set_report_hidden(work, report, hidden=is_hidden)
    await work.session.execute(
        update(PriceSighting)
        .filter_by(store_id=report.store_id, reporter_id=report.reporter_id, created_at=report.created_at)
        .where(PriceSighting.product_id.in_(select(RestockProduct.product_id).filter_by(report_id=report.id)))
        .where(PriceSighting.hidden_at.is_not_distinct_from(previous_hidden_at))
        .values(hidden_at=report.hidden_at)
    )
    store = await work.session.get_one(Store, report.store_id)
    return AuditTarget(AuditSubject.RESTOCK_REPORT, report.id, store.name, report.reporter_id)


async def _restrict_report(work: UnitOfWork, report_id: UUID, *, is_hidden: bool) -> AuditTarget | None:
    report = await lock_row(work, RestockReport, report_id)
    if (report.hidden_at is not None) == is_hidden:
        return None
    return await set_report_and_prices_hidden(work, report, is_hidden=is_hidden)


async def _restrict_price(work: UnitOfWork, sighting_id: UUID, *, is_hidden: bool) -> AuditTarget | None:
    sighting = await lock_row(work, PriceSighting, sighting_id)
    if (sighting.hidden_at is not None) == is_hidden:
        return None
    sighting.hidden_at = work.now if is_hidden else None
    store = await work.session.get_one(Store, sighting.store_id)
    product = await work.session.get_one(Product, sighting.product_id)
    price = FieldChange(field=ChangedField.PRICE_EUR, value=str(sighting.price_eur))
    name = f"{product.name} · {store.name}"
    return AuditTarget(AuditSubject.PRICE, sighting.id, name, sighting.reporter_id, [price])


async def _restrict_message(work: UnitOfWork, message_id: UUID, *, is_hidden: bool) -> AuditTarget | None:
    # A private message is out of a moderator's reach until its recipient reports it.
    if not await work.session.scalar(select(exists().where(AbuseReport.message_id == message_id))):
        raise NotFoundError(f"No reported message has the id {message_id}")
    message = await lock_row(work, Message, message_id)
    if (message.hidden_at is not None) == is_hidden:
        return None
    await set_message_hidden(work, message, is_hidden=is_hidden)
    return AuditTarget(AuditSubject.MESSAGE, message.id, user_id=message.sender_id)


async def _restrict_display_name(work: UnitOfWork, user_id: UUID, *, is_hidden: bool) -> AuditTarget | None:
    user = await lock_row(work, User, user_id)
    hidden_name = await work.session.scalar(
        select(HiddenDisplayName).filter_by(user_id=user_id, replacement_name=user.display_name)
    )
    if (hidden_name is not None) == is_hidden:
        return None
    if hidden_name is None:
        replacement_name = f"Collectionneur {secrets.randbelow(10_000):04d}"
        await work.session.merge(
            HiddenDisplayName(
                user_id=user_id,
                original_name=user.display_name,
                replacement_name=replacement_name,
                hidden_at=work.now,
            )
        )
        user.display_name = replacement_name
    else:
        user.display_name = hidden_name.original_name
        await work.session.delete(hidden_name)
    return AuditTarget(AuditSubject.DISPLAY_NAME, user_id=user_id)


async def _restrict_account(work: UnitOfWork, user_id: UUID, reason: str | None) -> AuditTarget | None:
    await lock_account(work, user_id, is_exclusive=True)
    user = await lock_row(work, User, user_id)
    if (user.suspended_at is None) == (reason is None):
        return None
    if reason is not None:
        if user.role is Role.MODERATOR:
            raise ModeratorSuspensionError("The operator must remove the moderator role first")
        await cancel_open_offers(work, user_id)
        await revoke_all_sessions(work, user_id)
    user.suspended_at = None if reason is None else work.now
    user.suspension_reason = reason
    return AuditTarget(AuditSubject.ACCOUNT, user_id=user_id)
