"""Incremental sync. Its unit is the card: an entry replaces all that a device holds for that card."""

from base64 import urlsafe_b64encode
from collections.abc import Collection
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, func, select, tuple_, union, union_all

from arrivage.binder.models import BinderItem, BinderRevision, BinderTombstone, WantItem
from arrivage.binder.schemas import BinderEntry, BinderSyncPage, BinderUpdate, CardValues, OwnedItem, Want
from arrivage.binder.service import match_any
from arrivage.cards.catalogue import get_catalogue_version
from arrivage.cards.models import Card, CardSet, CardVariant
from arrivage.cards.service import list_card_summaries
from arrivage.core.pagination import decode_cursor
from arrivage.core.unit_of_work import UnitOfWork

SYNC_PAGE_SIZE = 500
# Unlike the catalogue's version, this one does not change with the values.
METADATA_VERSION_STATEMENT = select(
    func.concat_ws(
        ".",
        select(func.max(CardSet.revision)).scalar_subquery(),
        select(func.max(Card.revision)).scalar_subquery(),
        select(func.count()).select_from(CardVariant).scalar_subquery(),
    )
)


class SyncCursor(NamedTuple):
    catalogue_version: str
    metadata_version: str
    revision: Annotated[int, Field(ge=0, lt=2**31)] = 0
    card_id: str = ""
    has_more: bool = False


CURSOR_ADAPTER = TypeAdapter(SyncCursor)


async def get_sync_page(work: UnitOfWork, user_id: UUID, cursor: str | None) -> BinderSyncPage:
    """Return the entries changed after `cursor`; the last page adds the values if those have changed."""
    catalogue_version = await get_catalogue_version(work)
    position = await _resolve_cursor(work, cursor, catalogue_version)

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
    values = None
    if position.catalogue_version != catalogue_version and not position.has_more:
        values = await _fetch_card_values(work, user_id)
        # After a change of metadata between two pages, the old version makes the next pull restart.
        if position.metadata_version == await _get_metadata_version(work):
            position = position._replace(catalogue_version=catalogue_version)

    update = await _build_update(work, user_id, {row.card_id: row.revision for row in page_rows})
    return BinderSyncPage(
        entries=update.entries,
        cards=update.cards,
        values=values,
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


async def _resolve_cursor(work: UnitOfWork, cursor: str | None, catalogue_version: str) -> SyncCursor:
    """Decode `cursor`, or restart from the first entry if a set, a card or an image has changed since."""
    position = None if cursor is None else decode_cursor(cursor, CURSOR_ADAPTER)
    # A restart between two pages would never end while a loader keeps changing the catalogue.
    if position is not None and (position.has_more or position.catalogue_version == catalogue_version):
        return position
    metadata_version = await _get_metadata_version(work)
    if position is not None and position.metadata_version == metadata_version:
        return position
    return SyncCursor(catalogue_version, metadata_version)


async def _get_metadata_version(work: UnitOfWork) -> str:
    return str(await work.session.scalar(METADATA_VERSION_STATEMENT))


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
