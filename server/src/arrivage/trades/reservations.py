"""Checks the lines of a revision against their owners' binders and accepted offers."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import and_, func, select

from arrivage.binder.models import BinderItem
from arrivage.binder.service import ITEM_KEY_COLUMNS
from arrivage.core.errors import ConflictError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.models import Offer, OfferLine, OfferParty
from arrivage.trades.participation import Participation
from arrivage.trades.states import OfferStatus

LINE_KEY_COLUMNS = tuple(getattr(OfferLine, column.key) for column in ITEM_KEY_COLUMNS)

# The owner's id, then the values of `ITEM_KEY_COLUMNS`.
CopyKey = tuple[Any, ...]


class CopyUnavailableError(ConflictError):
    code = "offer_copy_unavailable"


class CopyReservedError(ConflictError):
    code = "offer_copy_reserved"


async def ensure_copies_for_trade(
    work: UnitOfWork, participation: Participation, lines: Sequence[OfferLine], *, is_accepting: bool = False
) -> None:
    """With `is_accepting`, both users must be locked, and their other accepted offers reserve copies."""
    trade_quantities = await _fetch_trade_quantities(work, participation, lines)
    reserved_quantities = await _fetch_reserved_quantities(work, participation) if is_accepting else {}
    for line in lines:
        key = _get_copy_key(participation, line)
        spare_quantity = trade_quantities.get(key, 0) - line.quantity
        if spare_quantity < 0:
            raise CopyUnavailableError(
                f"Its owner does not have {line.quantity} such copies of cardId {line.card_id!r} for trade",
                card_id=line.card_id,
            )
        if spare_quantity < reserved_quantities.get(key, 0):
            raise CopyReservedError(
                f"Another accepted offer reserves the copies of cardId {line.card_id!r}", card_id=line.card_id
            )


def _get_copy_key(participation: Participation, line: OfferLine) -> CopyKey:
    party = participation.party
    owner_id = party.user_id if line.owner_side is party.side else participation.counterpart_id
    return owner_id, *(getattr(line, column.key) for column in ITEM_KEY_COLUMNS)


async def _fetch_trade_quantities(
    work: UnitOfWork, participation: Participation, lines: Sequence[OfferLine]
) -> dict[CopyKey, int]:
    rows = await work.session.execute(
        select(BinderItem.trade_quantity, BinderItem.user_id, *ITEM_KEY_COLUMNS).where(
            BinderItem.user_id.in_(participation.user_ids),
            BinderItem.card_id.in_({line.card_id for line in lines}),
        )
    )
    return {tuple(key): quantity for quantity, *key in rows}


async def _fetch_reserved_quantities(work: UnitOfWork, participation: Participation) -> dict[CopyKey, int]:
    is_given_by_party = and_(
        OfferLine.offer_id == Offer.id,
        OfferLine.revision_number == Offer.revision_number,
        OfferLine.owner_side == OfferParty.side,
    )
    rows = await work.session.execute(
        select(func.sum(OfferLine.quantity), OfferParty.user_id, *LINE_KEY_COLUMNS)
        .join_from(OfferParty, Offer)
        .join(OfferLine, is_given_by_party)
        .where(
            OfferParty.user_id.in_(participation.user_ids),
            Offer.status == OfferStatus.ACCEPTED,
            Offer.id != participation.offer.id,
        )
        .group_by(OfferParty.user_id, *LINE_KEY_COLUMNS)
    )
    return {tuple(key): quantity for quantity, *key in rows}
