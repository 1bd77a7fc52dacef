"""Everything stored about one user, and nothing that identifies another."""

from datetime import datetime
from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import BindParameter, Column, ColumnElement, Select, Uuid, bindparam, select

from arrivage.alerts.models import Alert, AlertPreference
from arrivage.binder.models import BinderItem, WantItem
from arrivage.core.database import Base, fetch_dicts
from arrivage.core.schemas import ApiModel
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction
from arrivage.moderation.models import AuditAction, AuditEntry, HiddenDisplayName
from arrivage.prices.models import PriceSighting
from arrivage.products.models import Product
from arrivage.restocks.models import RestockProduct, RestockReport, RestockVote
from arrivage.safety.models import AbuseReport
from arrivage.stores.models import Store, StoreFollow
from arrivage.trades.models import (
    Block,
    MeetingPlaceRequest,
    Message,
    Offer,
    OfferLine,
    OfferParty,
    OfferRevision,
)
from arrivage.users.models import User, UserSession

OMITTED_COLUMN_NAMES = {"encrypted_apple_refresh_token", "revision"}

Rows = list[dict[str, Any]]


class AccountExport(ApiModel):
    format_version: Literal[1] = 1
    exported_at: datetime
    tables: dict[str, Rows]
    store_names: dict[UUID, str]
    product_names: dict[UUID, str]


def build_ownership_conditions(user_id: UUID | BindParameter[UUID]) -> dict[type[Base], ColumnElement[bool]]:
    report_ids = select(RestockReport.id).filter_by(reporter_id=user_id)
    offer_ids = select(OfferParty.offer_id).filter_by(user_id=user_id).correlate(None)
    return {
        User: User.id == user_id,
        UserSession: UserSession.user_id == user_id,
        AlertPreference: AlertPreference.user_id == user_id,
        Alert: Alert.user_id == user_id,
        StoreFollow: StoreFollow.user_id == user_id,
        RestockReport: RestockReport.reporter_id == user_id,
        RestockProduct: RestockProduct.report_id.in_(report_ids),
        RestockVote: RestockVote.user_id == user_id,
        PriceSighting: PriceSighting.reporter_id == user_id,
        Correction: Correction.author_id == user_id,
        BinderItem: BinderItem.user_id == user_id,
        WantItem: WantItem.user_id == user_id,
        OfferParty: OfferParty.user_id == user_id,
        Offer: Offer.id.in_(offer_ids),
        OfferRevision: OfferRevision.offer_id.in_(offer_ids),
        OfferLine: OfferLine.offer_id.in_(offer_ids),
        Message: Message.sender_id == user_id,
        MeetingPlaceRequest: MeetingPlaceRequest.user_id == user_id,
        Block: Block.blocker_id == user_id,
        AbuseReport: AbuseReport.reporter_id == user_id,
        # Only sanctions: the handling of an abuse report could reveal who made it.
        AuditEntry: (AuditEntry.user_id == user_id)
        & AuditEntry.action.not_in((AuditAction.APPROVED, AuditAction.REJECTED)),
        HiddenDisplayName: HiddenDisplayName.user_id == user_id,
    }


@cache
def _select_tables() -> dict[str, Select[*tuple[Any, ...]]]:
    """Cached, because building these statements takes longer than running them. They bind `owner_id`."""
    statements = {}
    for model, condition in build_ownership_conditions(bindparam("owner_id", type_=Uuid)).items():
        table = Base.metadata.tables[model.__tablename__]
        columns = [column.label(to_camel(column.name)) for column in table.columns if _is_exported(column)]
        statements[to_camel(table.name)] = select(*columns).where(condition)
    return statements


async def export_account(work: UnitOfWork, user: User) -> AccountExport:
    tables = {
        name: await fetch_dicts(work.session, statement, {"owner_id": user.id})
        for name, statement in _select_tables().items()
    }
    return AccountExport(
        exported_at=work.now,
        tables=tables,
        store_names=await _fetch_names(work, Store, _collect_ids(tables, "storeId", "meetingStoreId")),
        product_names=await _fetch_names(work, Product, _collect_ids(tables, "productId")),
    )


def _is_exported(column: Column[Any]) -> bool:
    """A reference to a user is left out: it is either the caller's own id or someone else's."""
    refers_to_user = any(key.column.table is User.__table__ for key in column.foreign_keys)
    return not refers_to_user and column.name not in OMITTED_COLUMN_NAMES


def _collect_ids(tables: dict[str, Rows], *keys: str) -> set[UUID]:
    return {row[key] for rows in tables.values() for row in rows for key in keys if row.get(key)}


async def _fetch_names(work: UnitOfWork, model: type[Store | Product], ids: set[UUID]) -> dict[UUID, str]:
    rows = await work.session.execute(select(model.id, model.name).where(model.id.in_(ids)))
    return {row.id: row.name for row in rows}
