from collections import ChainMap
from collections.abc import Collection, MutableMapping, Sequence
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Select,
    delete,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from arrivage.binder.models import MAX_QUANTITY, BinderItem, BinderRevision, BinderTombstone, WantItem
from arrivage.binder.schemas import BinderChanged, CopyAttributes, ItemChange, WantChange
from arrivage.cards.models import Card
from arrivage.core.database import match_any
from arrivage.core.errors import InvalidRequestError
from arrivage.core.unit_of_work import UnitOfWork

ITEM_KEY_COLUMNS = (
    BinderItem.card_id,
    BinderItem.variant,
    BinderItem.condition,
    BinderItem.language,
    BinderItem.grade,
)

ItemKey = tuple[str, ...]


class UnknownCardError(InvalidRequestError):
    code = "binder_card_unknown"


class QuantityLimitError(InvalidRequestError):
    code = "binder_quantity_limit"


class WriteContext(NamedTuple):
    user_id: UUID
    revision: int
    today: date


async def apply_changes(
    work: UnitOfWork, user_id: UUID, items: Sequence[ItemChange] = (), wants: Sequence[WantChange] = ()
) -> None:
    """Apply the increments of `items` in order and set `wants`, in a constant number of statements.

    A quantity stops at 0, which deletes the item, and a trade quantity stays between 0 and the quantity.
    """
    if not items and not wants:
        return
    await _ensure_cards_exist(work, collect_card_ids(items, wants))
    context = WriteContext(user_id, await _increment_revision(work, user_id), work.now.date())
    if items:
        await _apply_item_changes(work, context, items)
    if wants:
        await _apply_want_changes(work, context, wants)
    work.publish_event(BinderChanged(), [user_id])


def collect_card_ids(items: Sequence[ItemChange], wants: Sequence[WantChange]) -> set[str]:
    return {change.card_id for change in items} | {change.card_id for change in wants}


async def _ensure_cards_exist(work: UnitOfWork, card_ids: set[str]) -> None:
    unknown_ids = card_ids - set(
        await work.session.scalars(select(Card.id).where(match_any(Card.id, card_ids)))
    )
    if unknown_ids:
        raise UnknownCardError(f"cardId {min(unknown_ids)!r} is not in the catalogue")


async def _increment_revision(work: UnitOfWork, user_id: UUID) -> int:
    result = await work.session.execute(
        insert(BinderRevision)
        .values(user_id=user_id, revision=1)
        .on_conflict_do_update(
            index_elements=[BinderRevision.user_id], set_={"revision": BinderRevision.revision + 1}
        )
        .returning(BinderRevision.revision)
    )
    return result.scalar_one()


async def _apply_item_changes(work: UnitOfWork, context: WriteContext, changes: Sequence[ItemChange]) -> None:
    rows = await work.session.execute(
        select(BinderItem.quantity, BinderItem.trade_quantity, *ITEM_KEY_COLUMNS).where(
            BinderItem.user_id == context.user_id,
            match_any(BinderItem.card_id, {change.card_id for change in changes}),
        )
    )
    stored: dict[ItemKey, tuple[int, int]] = {tuple(row[2:]): (row[0], row[1]) for row in rows}
    updated: dict[ItemKey, tuple[int, int]] = {}
    current = ChainMap(updated, stored)
    for change in changes:
        _apply_item_change(current, change)

    await _upsert_rows(
        work,
        context,
        BinderItem,
        (*ITEM_KEY_COLUMNS, BinderItem.quantity, BinderItem.trade_quantity),
        [(*key, *quantities) for key, quantities in updated.items() if quantities[0] > 0],
    )
    deleted_keys = [key for key, quantities in updated.items() if quantities[0] == 0 and key in stored]
    await _delete_rows(work, context, BinderItem, ITEM_KEY_COLUMNS, deleted_keys)


def _apply_item_change(quantities: MutableMapping[ItemKey, tuple[int, int]], change: ItemChange) -> None:
    """Update the quantity and the trade quantity of the items that `change` names."""
    delta, trade_delta = change.quantity_delta, change.trade_quantity_delta
    if change.source is not None:
        source_key = _build_item_key(change.card_id, change.source)
        quantity, trade_quantity = quantities.get(source_key, (0, 0))
        delta = min(max(delta, 0), quantity)
        trade_delta = min(delta, trade_quantity)
        quantities[source_key] = (quantity - delta, trade_quantity - trade_delta)
    key = _build_item_key(change.card_id, change)
    quantity, trade_quantity = quantities.get(key, (0, 0))
    spare_count = quantity + delta - trade_quantity - change.min_kept_quantity
    trade_delta = min(trade_delta, max(spare_count, 0))
    quantities[key] = _clamp_quantities(change.card_id, quantity + delta, trade_quantity + trade_delta)


def _build_item_key(card_id: str, attributes: CopyAttributes) -> ItemKey:
    return card_id, attributes.variant, attributes.condition, attributes.language, attributes.grade


def _clamp_quantities(card_id: str, quantity: int, trade_quantity: int) -> tuple[int, int]:
    quantity = max(quantity, 0)
    if quantity > MAX_QUANTITY:
        raise QuantityLimitError(
            f"The quantity of cardId {card_id!r} would exceed {MAX_QUANTITY}", max_quantity=MAX_QUANTITY
        )
    return quantity, min(max(trade_quantity, 0), quantity)


async def _apply_want_changes(work: UnitOfWork, context: WriteContext, changes: Sequence[WantChange]) -> None:
    latest_terms = {change.card_id: change.terms for change in changes}
    await _upsert_rows(
        work,
        context,
        WantItem,
        (WantItem.card_id, WantItem.language, WantItem.max_price_eur),
        [(card_id, terms.language, terms.max_price_eur) for card_id, terms in latest_terms.items() if terms],
    )
    deleted_keys = [(card_id,) for card_id, terms in latest_terms.items() if terms is None]
    await _delete_rows(work, context, WantItem, (WantItem.card_id,), deleted_keys)


def _select_unnested(
    columns: Sequence[InstrumentedAttribute[Any]], rows: Collection[tuple[Any, ...]]
) -> Select[*tuple[Any, ...]]:
    """Pass `rows` as one array per column, since a statement takes at most 32,767 parameters."""
    arrays = [
        literal(list(values), ARRAY(column.type))
        for column, values in zip(columns, zip(*rows, strict=True), strict=True)
    ]
    return select(*func.unnest(*arrays).table_valued(*(column.key for column in columns)).render_derived().c)


async def _upsert_rows(
    work: UnitOfWork,
    context: WriteContext,
    model: type[BinderItem | WantItem | BinderTombstone],
    columns: Sequence[InstrumentedAttribute[Any]],
    rows: Collection[tuple[Any, ...]],
) -> None:
    if not rows:
        return
    constants: dict[str, Any] = {"user_id": context.user_id, "revision": context.revision}
    if model is not BinderTombstone:
        constants["added_on"] = context.today
    statement = insert(model).from_select(
        [*(column.key for column in columns), *constants],
        _select_unnested(columns, rows).add_columns(*map(literal, constants.values())),
    )
    updated_names = ["revision", *(column.key for column in columns if not column.primary_key)]
    await work.session.execute(
        statement.on_conflict_do_update(
            constraint=f"{model.__tablename__}_pkey",
            set_={name: statement.excluded[name] for name in updated_names},
        )
    )


async def _delete_rows(
    work: UnitOfWork,
    context: WriteContext,
    model: type[BinderItem | WantItem],
    key_columns: Sequence[InstrumentedAttribute[Any]],
    keys: Collection[tuple[Any, ...]],
) -> None:
    if not keys:
        return
    deleted_card_ids = await work.session.scalars(
        delete(model)
        .where(
            model.user_id == context.user_id, tuple_(*key_columns).in_(_select_unnested(key_columns, keys))
        )
        .returning(model.card_id)
        .execution_options(synchronize_session=False)
    )
    tombstones = {(card_id,) for card_id in deleted_card_ids}
    await _upsert_rows(work, context, BinderTombstone, (BinderTombstone.card_id,), tombstones)
