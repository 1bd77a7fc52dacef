from uuid import UUID

from sqlalchemy import select

from arrivage.binder.models import WantItem
from arrivage.binder.schemas import ItemChange, WantChange
from arrivage.binder.service import apply_changes
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.models import OfferLine
from arrivage.trades.participation import Participation, lock_participation
from arrivage.trades.states import OfferStatus, OfferStatusConflictError
from arrivage.trades.terms import list_latest_lines
from arrivage.users.models import User


async def answer_binder_update(work: UnitOfWork, user: User, offer_id: UUID, *, should_update: bool) -> None:
    """Apply a completed trade to the caller's own binder. Only the first answer counts."""
    participation = await lock_participation(work, user.id, offer_id)
    if participation.offer.status is not OfferStatus.COMPLETED:
        raise OfferStatusConflictError(f"Offer {offer_id} has status {participation.offer.status}")
    if participation.is_binder_update_due and should_update:
        await _apply_trade(work, participation)
    participation.party.has_answered_binder_update = True


async def _apply_trade(work: UnitOfWork, participation: Participation) -> None:
    party = participation.party
    lines = await list_latest_lines(work, participation)
    given = [line for line in lines if line.owner_side is party.side]
    received = [line for line in lines if line.owner_side is not party.side]
    wants = await work.session.scalars(
        select(WantItem).where(
            WantItem.user_id == party.user_id, WantItem.card_id.in_({line.card_id for line in received})
        )
    )
    satisfied_wants = [
        WantChange(card_id=want.card_id, terms=None)
        for want in wants
        if any(line.card_id == want.card_id and want.language in (None, line.language) for line in received)
    ]
    item_changes = [
        *(_build_change(line, -line.quantity, -line.quantity) for line in given),
        *(_build_change(line, line.quantity, 0) for line in received),
    ]
    await apply_changes(work, party.user_id, item_changes, satisfied_wants)


def _build_change(line: OfferLine, quantity_delta: int, trade_quantity_delta: int) -> ItemChange:
    deltas = {"quantity_delta": quantity_delta, "trade_quantity_delta": trade_quantity_delta}
    return ItemChange.model_validate(line).model_copy(update=deltas)
