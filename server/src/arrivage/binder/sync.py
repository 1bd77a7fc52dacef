"""Incremental sync. Its unit is the card: an entry replaces all that a device holds for that card."""

from base64 import urlsafe_b64encode
from collections.abc import Collection
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import BeforeValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, func, select, tuple_, union, union_all

from arrivage.binder.models import BinderItem, BinderRevision, BinderTombstone, WantItem
from arrivage.binder.schemas import BinderEntry, BinderSyncPage, BinderUpdate, CardValues, OwnedItem, Want
from arrivage.cards.catalogue import CatalogueVersion, get_catalogue_version, select_changed_card_ids
from arrivage.cards.models import CardVariant
from arrivage.cards.service import list_card_summaries
from arrivage.core.database import match_any
from arrivage.core.pagination import decode_cursor
from arrivage.core.unit_of_work import UnitOfWork

SYNC_PAGE_SIZE = 500


class SyncCursor(NamedTuple):
    # The version of the cards and values that the device holds.
    catalogue_version: CatalogueVersion
    revision: Annotated[int, Field(ge=0, lt=2**31)] = 0
    card_id: str = ""


def _upgrade_cursor(fields: object) -> object:
    """Devices keep their cursor, and those of release 1.0 have two more fields."""
    match fields:
        case [catalogue_version, _, revision, card_id, _]:
            return [catalogue_version, revision, card_id]
    return fields


CURSOR_ADAPTER: TypeAdapter[SyncCursor] = TypeAdapter(Annotated[SyncCursor, BeforeValidator(_upgrade_cursor)])


async def get_sync_page(work: UnitOfWork, user_id: UUID, cursor: str | None) -> BinderSyncPage:
    """Return the entries changed after `cursor`. The last page adds the catalogue's changes."""
    catalogue_version = await get_catalogue_version(work)
    position = SyncCursor(catalogue_version) if cursor is None else decode_cursor(cursor, CURSOR_ADAPTER)

    await _block_writers(work, user_id)
    card_revisions = _select_card_revisions(user_id, min_revision=position.revision).subquery()
    sort_key = (card_revisions.c.revision, card_revisions.c.card_id)
    result = await work.session.execute(
        select(card_revisions)
        .where(tuple_(*sort_key) > (position.revision, position.card_id))
        .order_by(*sort_key)
        .limit(SYNC_PAGE_SIZE + 1)
    )
    rows = result.all()
    page_rows, has_more = rows[:SYNC_PAGE_SIZE], len(rows) > SYNC_PAGE_SIZE
    if page_rows:
        position = position._replace(revision=page_rows[-1].revision, card_id=page_rows[-1].card_id)
    revisions = {row.card_id: row.revision for row in page_rows}
    values = None
    if position.catalogue_version != catalogue_version and not has_more:
        outdated_revisions = await _fetch_outdated_revisions(work, user_id, position.catalogue_version)
        if len(outdated_revisions) > SYNC_PAGE_SIZE:
            position, has_more = SyncCursor(catalogue_version), True
        else:
            position = position._replace(catalogue_version=catalogue_version)
            revisions |= outdated_revisions
            values = await _fetch_card_values(work, user_id)

    update = await _build_update(work, user_id, revisions)
    return BinderSyncPage(
        entries=update.entries,
        cards=update.cards,
        values=values,
        cursor=urlsafe_b64encode(to_json(position)).decode(),
        has_more=has_more,
    )


async def get_entries(work: UnitOfWork, user_id: UUID, card_ids: Collection[str]) -> BinderUpdate:
    await _block_writers(work, user_id)
    card_revisions = _select_card_revisions(user_id, min_revision=0).subquery()
    rows = await work.session.execute(
        select(card_revisions).where(match_any(card_revisions.c.card_id, card_ids))
    )
    return await _build_update(work, user_id, {row.card_id: row.revision for row in rows})


async def _fetch_outdated_revisions(
    work: UnitOfWork, user_id: UUID, catalogue_version: str
) -> dict[str, int]:
    """Return at most `SYNC_PAGE_SIZE + 1` entries whose card changed after `catalogue_version`."""
    card_revisions = _select_card_revisions(user_id, min_revision=0).subquery()
    rows = await work.session.execute(
        select(card_revisions)
        .where(card_revisions.c.card_id.in_(select_changed_card_ids(catalogue_version)))
        .limit(SYNC_PAGE_SIZE + 1)
    )
    return {row.card_id: row.revision for row in rows}


async def _fetch_card_values(work: UnitOfWork, user_id: UUID) -> CardValues:
    held_card_ids = union(
        *(select(model.card_id).where(model.user_id == user_id) for model in (BinderItem, WantItem))
    )
    rows = await work.session.execute(
        select(CardVariant.card_id, CardVariant.key, CardVariant.value_eur, CardVariant.value_date).where(
            CardVariant.card_id.in_(held_card_ids)
        )
    )
    values: CardValues = {}
    for card_id, variant_key, value_eur, value_date in rows:
        variant_values = values.setdefault(card_id, {})
        if value_eur is not None and value_date is not None:
            variant_values[variant_key] = (value_eur, value_date)
    return values


async def _block_writers(work: UnitOfWork, user_id: UUID) -> None:
    """Make the following statements read one state, so that each entry matches its revision."""
    await work.session.execute(
        select(BinderRevision.revision).filter_by(user_id=user_id).with_for_update(read=True)
    )


def _select_card_revisions(user_id: UUID, min_revision: int) -> Select[str, int]:
    rows = union_all(
        *(
            select(model.card_id, model.revision).where(
                model.user_id == user_id, model.revision >= min_revision
            )
            for model in (BinderItem, WantItem, BinderTombstone)
        )
    ).subquery()
    return select(rows.c.card_id, func.max(rows.c.revision).label("revision")).group_by(rows.c.card_id)


async def _build_update(work: UnitOfWork, user_id: UUID, revisions: dict[str, int]) -> BinderUpdate:
    if not revisions:
        return BinderUpdate(entries=[], cards=[])
    entries = {
        card_id: BinderEntry(card_id=card_id, revision=revision, items=[], want=None)
        for card_id, revision in revisions.items()
    }
    for item in await work.session.execute(
        select(BinderItem.__table__).where(
            BinderItem.user_id == user_id, match_any(BinderItem.card_id, entries)
        )
    ):
        entries[item.card_id].items.append(OwnedItem.model_validate(item))
    for want in await work.session.execute(
        select(WantItem.__table__).where(WantItem.user_id == user_id, match_any(WantItem.card_id, entries))
    ):
        entries[want.card_id].want = Want.model_validate(want)

    held_card_ids = [entry.card_id for entry in entries.values() if entry.items or entry.want]
    cards = await list_card_summaries(work, held_card_ids)
    return BinderUpdate(entries=list(entries.values()), cards=cards)
