"""The copies that two collectors can put in an offer."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import BindParameter, Row, Select, and_, exists, func, or_, select, tuple_

from arrivage.binder.models import BinderItem, WantItem
from arrivage.binder.service import ITEM_KEY_COLUMNS
from arrivage.cards.models import CardVariant
from arrivage.cards.schemas import CardSummary
from arrivage.cards.search import find_card_ids
from arrivage.cards.service import list_card_summaries
from arrivage.core.pagination import MAX_PAGE_SIZE, Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.collectors import (
    CollectorUnavailableError,
    build_availability_condition,
    build_nearby_condition,
    get_collectors,
)
from arrivage.trades.models import Offer, OfferLine
from arrivage.trades.participation import CounterpartParty, select_participations
from arrivage.trades.schemas import AvailableCopy, Direction, TradeCopy, TradeOptions
from arrivage.trades.states import OPEN_STATUSES
from arrivage.users.models import User

MAX_SEARCHED_CARDS = 1000
IS_WANTED = WantItem.card_id.is_not(None)
VALUE_EUR = func.coalesce(CardVariant.value_eur, 0)
# A digest keeps the cursor short whatever the length of the variant and the grade.
KEY_DIGEST = func.md5(func.concat_ws("|", *ITEM_KEY_COLUMNS))
CURSOR_ADAPTER = TypeAdapter(tuple[bool, Annotated[Decimal, Field(max_digits=10, decimal_places=2)], str])

CopyRow = Row[*tuple[Any, ...]] | OfferLine
UserIds = list[UUID] | BindParameter[list[UUID]]


def select_copies_for_trade(owner_ids: UserIds, receiver_ids: UserIds) -> Select[*tuple[Any, ...]]:
    """The owners' copies for trade, each joined to the receivers' wants that it satisfies."""
    satisfies_want = and_(
        WantItem.user_id.in_(receiver_ids),
        WantItem.card_id == BinderItem.card_id,
        or_(WantItem.language.is_(None), WantItem.language == BinderItem.language),
    )
    is_variant = and_(CardVariant.card_id == BinderItem.card_id, CardVariant.key == BinderItem.variant)
    return (
        select(*ITEM_KEY_COLUMNS, BinderItem.trade_quantity.label("quantity"), VALUE_EUR.label("value_eur"))
        .outerjoin(WantItem, satisfies_want)
        .outerjoin(CardVariant, is_variant)
        .where(BinderItem.user_id.in_(owner_ids), BinderItem.trade_quantity > 0)
    )


async def get_cards(work: UnitOfWork, rows: Iterable[CopyRow]) -> dict[str, CardSummary]:
    return {card.id: card for card in await list_card_summaries(work, (row.card_id for row in rows))}


def build_trade_copy(row: CopyRow, cards: dict[str, CardSummary]) -> TradeCopy:
    return TradeCopy(
        card=cards[row.card_id],
        variant=row.variant,
        condition=row.condition,
        language=row.language,
        grade=row.grade,
        quantity=row.quantity,
    )


async def ensure_reachable(work: UnitOfWork, user: User, collector_id: UUID) -> None:
    """A collector is reachable within the radius, or wherever they live while an offer is open."""
    open_offers = select_participations(user.id).where(
        CounterpartParty.user_id == collector_id, Offer.status.in_(OPEN_STATUSES)
    )
    is_reachable = exists().where(
        User.id == collector_id,
        build_availability_condition(user, work.now),
        or_(build_nearby_condition(user), open_offers.exists()),
    )
    if not await work.session.scalar(select(is_reachable)):
        raise CollectorUnavailableError(f"Collector {collector_id} is not available for trading")


async def get_trade_options(
    work: UnitOfWork, user: User, collector_id: UUID, card_id: str | None
) -> TradeOptions:
    await ensure_reachable(work, user, collector_id)
    conditions = {Direction.GIVE: IS_WANTED, Direction.RECEIVE: or_(IS_WANTED, BinderItem.card_id == card_id)}
    copies = {}
    for direction, condition in conditions.items():
        statement = _select_available_copies(user, collector_id, direction).where(condition)
        copies[direction] = (await _fetch_page(work, statement, direction, MAX_PAGE_SIZE)).items
    return TradeOptions(
        collector=(await get_collectors(work, user, [collector_id]))[collector_id],
        give=copies[Direction.GIVE],
        receive=copies[Direction.RECEIVE],
    )


async def list_available_copies(
    work: UnitOfWork,
    user: User,
    collector_id: UUID,
    *,
    direction: Direction,
    query: str,
    cursor: str | None,
    limit: int,
) -> Page[AvailableCopy]:
    await ensure_reachable(work, user, collector_id)
    statement = _select_available_copies(user, collector_id, direction)
    if query.strip():
        card_ids = await find_card_ids(work, query, MAX_SEARCHED_CARDS)
        statement = statement.where(BinderItem.card_id.in_(card_ids))
    if cursor is not None:
        statement = statement.where(
            tuple_(IS_WANTED, VALUE_EUR, KEY_DIGEST) < decode_cursor(cursor, CURSOR_ADAPTER)
        )
    return await _fetch_page(work, statement, direction, limit)


def _select_available_copies(
    user: User, collector_id: UUID, direction: Direction
) -> Select[*tuple[Any, ...]]:
    owner_id, receiver_id = (
        (user.id, collector_id) if direction is Direction.GIVE else (collector_id, user.id)
    )
    return (
        select_copies_for_trade([owner_id], [receiver_id])
        .add_columns(IS_WANTED.label("is_wanted"), WantItem.max_price_eur, KEY_DIGEST.label("key_digest"))
        .order_by(IS_WANTED.desc(), VALUE_EUR.desc(), KEY_DIGEST.desc())
    )


async def _fetch_page(
    work: UnitOfWork, statement: Select[*tuple[Any, ...]], direction: Direction, limit: int
) -> Page[AvailableCopy]:
    rows, next_cursor = split_page(
        (await work.session.execute(statement.limit(limit + 1))).all(),
        limit,
        lambda row: (row.is_wanted, row.value_eur, row.key_digest),
    )
    cards = await get_cards(work, rows)
    copies = [
        AvailableCopy(
            **dict(build_trade_copy(row, cards)),
            is_wanted=row.is_wanted,
            max_price_eur=row.max_price_eur if direction is Direction.RECEIVE else None,
        )
        for row in rows
    ]
    return Page(items=copies, next_cursor=next_cursor)
