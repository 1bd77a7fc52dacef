"""The cards and cash of a revision: their validation, storage and presentation."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_

from arrivage.binder.service import ITEM_KEY_COLUMNS, ItemKey
from arrivage.core.errors import InvalidRequestError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.copies import build_trade_copy, get_cards
from arrivage.trades.models import OfferLine, OfferRevision, Side
from arrivage.trades.participation import Participation
from arrivage.trades.reservations import ensure_copies_for_trade
from arrivage.trades.schemas import MAX_CARDS_PER_SIDE, OfferLineInput, Terms, TermsInput, TradeCopy


class EmptyOfferError(InvalidRequestError):
    code = "offer_empty"


class TooManyCardsError(InvalidRequestError):
    code = "offer_too_many_cards"


class RevisionView(NamedTuple):
    """A revision and the side from which it is read."""

    offer_id: UUID
    number: int
    side: Side


async def add_revision(work: UnitOfWork, participation: Participation, terms: TermsInput) -> None:
    """Make `terms` the latest revision, sent by the acting party."""
    if not terms.give and not terms.receive and terms.cash_eur == 0:
        raise EmptyOfferError("give and receive are empty and cashEur is 0")
    offer, side = participation.offer, participation.party.side
    offer.revision_number += 1
    offer.sender_side = side
    lines = [
        *_build_lines(participation, side, terms.give),
        *_build_lines(participation, side.opposite, terms.receive),
    ]
    await ensure_copies_for_trade(work, participation, lines)
    initiator_cash_eur = terms.cash_eur if side is Side.INITIATOR else -terms.cash_eur
    work.session.add(
        OfferRevision(offer_id=offer.id, number=offer.revision_number, initiator_cash_eur=initiator_cash_eur)
    )
    await work.session.flush()
    work.session.add_all(lines)


async def list_latest_lines(work: UnitOfWork, participation: Participation) -> Sequence[OfferLine]:
    offer = participation.offer
    statement = select(OfferLine).filter_by(offer_id=offer.id, revision_number=offer.revision_number)
    return (await work.session.scalars(statement)).all()


async def get_terms(work: UnitOfWork, views: Sequence[RevisionView]) -> dict[RevisionView, Terms]:
    if not views:
        return {}
    keys = [(view.offer_id, view.number) for view in views]
    revisions = await work.session.scalars(
        select(OfferRevision).where(tuple_(OfferRevision.offer_id, OfferRevision.number).in_(keys))
    )
    initiator_cash = {(row.offer_id, row.number): row.initiator_cash_eur for row in revisions}
    line_rows = await work.session.execute(
        select(OfferLine.__table__)
        .where(tuple_(OfferLine.offer_id, OfferLine.revision_number).in_(keys))
        .order_by(OfferLine.position)
    )
    lines = line_rows.all()
    cards = await get_cards(work, lines)
    copies: dict[tuple[UUID, int, Side], list[TradeCopy]] = defaultdict(list)
    for line in lines:
        copies[line.offer_id, line.revision_number, line.owner_side].append(build_trade_copy(line, cards))

    def build_terms(view: RevisionView) -> Terms:
        cash_eur = initiator_cash[view.offer_id, view.number]
        return Terms(
            revision_number=view.number,
            give=copies[view],
            receive=copies[view.offer_id, view.number, view.side.opposite],
            cash_eur=cash_eur if view.side is Side.INITIATOR else -cash_eur,
        )

    return {view: build_terms(view) for view in views}


def _get_item_key(line: OfferLineInput) -> ItemKey:
    return line.card_id, line.variant, line.condition, line.language, line.grade


def _build_lines(
    participation: Participation, owner_side: Side, inputs: Iterable[OfferLineInput]
) -> list[OfferLine]:
    quantities: Counter[ItemKey] = Counter()
    for line_input in inputs:
        quantities[_get_item_key(line_input)] += line_input.quantity
    if quantities.total() > MAX_CARDS_PER_SIDE:
        raise TooManyCardsError(
            f"A side has {quantities.total()} cards; the limit is {MAX_CARDS_PER_SIDE}",
            max_count=MAX_CARDS_PER_SIDE,
        )
    return [
        OfferLine(
            offer_id=participation.offer.id,
            revision_number=participation.offer.revision_number,
            owner_side=owner_side,
            position=position,
            quantity=quantity,
            **{column.key: value for column, value in zip(ITEM_KEY_COLUMNS, key, strict=True)},
        )
        for position, (key, quantity) in enumerate(quantities.items())
    ]
