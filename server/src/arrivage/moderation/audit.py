from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import and_, exists, false, func, or_, select, tuple_, update
from sqlalchemy.orm import aliased

from arrivage.core.pagination import TIME_AND_ID_ADAPTER, Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.moderation.models import AuditAction, AuditEntry, AuditSubject, HiddenDisplayName
from arrivage.moderation.schemas import AuditLogEntry, ChangedField, FieldChange, Restriction
from arrivage.prices.models import PriceSighting
from arrivage.restocks.models import RestockReport
from arrivage.trades.models import Message
from arrivage.users.models import User

Moderator = aliased(User)

# A restriction and its entry share the time of their transaction.
IS_IN_EFFECT = and_(
    AuditEntry.action.in_((AuditAction.HIDDEN, AuditAction.SUSPENDED)),
    or_(
        *(
            exists().where(model.id == AuditEntry.subject_id, model.hidden_at == AuditEntry.created_at)
            for model in (RestockReport, PriceSighting, Message)
        ),
        exists().where(
            AuditEntry.subject == AuditSubject.DISPLAY_NAME,
            HiddenDisplayName.user_id == User.id,
            HiddenDisplayName.replacement_name == User.display_name,
            HiddenDisplayName.hidden_at == AuditEntry.created_at,
        ),
        and_(AuditEntry.subject == AuditSubject.ACCOUNT, User.suspended_at == AuditEntry.created_at),
    ),
)


class AuditTarget(NamedTuple):
    subject: AuditSubject
    subject_id: UUID | None = None
    subject_name: str | None = None
    user_id: UUID | None = None
    changes: Sequence[FieldChange] = ()


def record_action(
    work: UnitOfWork, moderator: User, action: AuditAction, target: AuditTarget, reason: str | None = None
) -> None:
    columns = target._asdict() | {"changes": [change.model_dump(mode="json") for change in target.changes]}
    work.session.add(
        AuditEntry(**columns, moderator_id=moderator.id, action=action, reason=reason, created_at=work.now)
    )


def read_values(row: object) -> dict[ChangedField, str | None]:
    """The row's audited columns, as text."""
    values = {field: getattr(row, field) for field in ChangedField if hasattr(row, field)}
    return {field: _format_value(value) for field, value in values.items()}


def list_changes(previous_values: Mapping[ChangedField, str | None], row: object) -> list[FieldChange]:
    return [
        FieldChange(field=field, previous_value=previous_values.get(field), value=value)
        for field, value in read_values(row).items()
        if value != previous_values.get(field)
    ]


async def list_entries(
    work: UnitOfWork, limit: int, cursor: str | None, *, in_effect_only: bool
) -> Page[AuditLogEntry]:
    statement = (
        select(
            AuditEntry,
            # A report or a price has a subject name, so the log does not say who was in which store.
            func.coalesce(AuditEntry.subject_name, User.display_name),
            Moderator.display_name,
            func.coalesce(IS_IN_EFFECT, false()),
        )
        .outerjoin(User, User.id == AuditEntry.user_id)
        .outerjoin(Moderator, Moderator.id == AuditEntry.moderator_id)
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(limit + 1)
    )
    if in_effect_only:
        statement = statement.where(IS_IN_EFFECT)
    if cursor is not None:
        statement = statement.where(
            tuple_(AuditEntry.created_at, AuditEntry.id) < decode_cursor(cursor, TIME_AND_ID_ADAPTER)
        )
    rows, next_cursor = split_page(
        (await work.session.execute(statement)).all(), limit, lambda row: (row[0].created_at, row[0].id)
    )
    items = [
        AuditLogEntry(
            id=entry.id,
            action=entry.action,
            subject=entry.subject,
            subject_name=subject_name,
            moderator_name=moderator_name,
            changes=entry.changes,
            reason=entry.reason,
            created_at=entry.created_at,
            restriction=_build_restriction(entry) if is_in_effect else None,
        )
        for entry, subject_name, moderator_name, is_in_effect in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def clear_reasons(work: UnitOfWork, user_id: UUID) -> None:
    await work.session.execute(update(AuditEntry).filter_by(user_id=user_id).values(reason=None))


def _build_restriction(entry: AuditEntry) -> Restriction:
    return Restriction.model_validate(
        {"type": entry.subject.value, "target_id": entry.subject_id or entry.user_id}
    )


def _format_value(value: object) -> str | None:
    if isinstance(value, bool):
        return to_json(value).decode()
    return None if value is None else str(value)
