"""Incremental sync. Its unit is the card: an entry replaces all that a device holds for that card."""

from base64 import urlsafe_b64encode
from collections.abc import Collection
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, func, select, tuple_, union_all

from arrivage.binder.models import BinderItem, BinderRevision, BinderTombstone, WantItem
from arrivage.binder.schemas import BinderEntry, BinderSyncPage, BinderUpdate, OwnedItem, Want
from arrivage.binder.service import match_any
from arrivage.cards.catalogue import get_catalogue_version
from arrivage.cards.service import list_card_summaries
from arrivage.core.pagination import decode_cursor
from arrivage.core.unit_of_work import UnitOfWork

SYNC_PAGE_SIZE = 500


class SyncCursor(NamedTuple):
    catalogue_version: str
    revision: Annotated[int, Field(ge=0, lt=2**31)] = 0
    card_id: str = ""
    has_more: bool = False


CURSOR_ADAPTER = TypeAdapter(SyncCursor)


async def get_sync_page(work: UnitOfWork, user_id: UUID, cursor: str | None) -> BinderSyncPage:
    """Return the entries changed after `cursor`, or all of them again if card values have changed since."""
    start = SyncCursor(await get_catalogue_version(work))
    position = start if cursor is None else decode_cursor(cursor, CURSOR_ADAPTER)
    # A restart between two pages would never end while a loader keeps changing the catalogue.
    if position.catalogue_version != start.catalogue_version and not position.has_more:
        position = start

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
    page_rows = rows[:SYNC_PAGE_SIZE]
    position = position._replace(has_more=len(rows) > SYNC_PAGE_SIZE)
    if page_rows:
        position = position._replace(revision=page_rows[-1].revision, card_id=page_rows[-1].card_id)

    update = await _build_update(work, user_id, {row.card_id: row.revision for row in page_rows})
    return BinderSyncPage(
        entries=update.entries,
        cards=update.cards,
        cursor=urlsafe_b64encode(CURSOR_ADAPTER.dump_json(position)).decode(),
        has_more=position.has_more,
    )


async def get_entries(work: UnitOfWork, user_id: UUID, card_ids: Collection[str]) -> BinderUpdate:
    await _block_writers(work, user_id)
    card_revisions = _select_card_revisions(user_id, min_revision=0).subquery()
    rows = await work.session.execute(
        select(card_revisions).where(match_any(card_revisions.c.card_id, card_ids))
    )
    return await _build_update(work, user_id, {row.card_id: row.revision for row in rows})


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
