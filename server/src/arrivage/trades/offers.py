"""The actions of the state table. Each runs under the offer's row lock."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import update

from arrivage.core.errors import ConflictError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.collectors import lock_users
from arrivage.trades.copies import ensure_reachable
from arrivage.trades.meetings import validate_meeting
from arrivage.trades.messages import append_text_message
from arrivage.trades.models import MessageKind, Offer, OfferParty, Side
from arrivage.trades.participation import (
    Participation,
    append_message,
    get_participation,
    lock_participation,
    publish_offer_update,
)
from arrivage.trades.reservations import ensure_copies_for_trade
from arrivage.trades.schemas import CounterOffer, MeetingInput, NewOffer, OfferReceipt, TermsInput
from arrivage.trades.states import OfferAction, OfferStatus
from arrivage.trades.terms import add_revision, list_latest_lines
from arrivage.users.models import User

NEW_OFFER_LIMIT = RateLimit("new offers", 20, timedelta(hours=1))
MEETING_CHANGE_LIMIT = RateLimit("meeting changes", 20, timedelta(hours=1))


class StaleRevisionError(ConflictError):
    code = "offer_revision_stale"


async def create_offer(work: UnitOfWork, user: User, new_offer: NewOffer) -> OfferReceipt:
    await lock_users(work, [user.id, new_offer.recipient_id])
    await ensure_reachable(work, user, new_offer.recipient_id)
    await consume_rate_limit(work, NEW_OFFER_LIMIT, user.id)
    offer = Offer(
        id=uuid4(),
        status=OfferStatus.PROPOSED,
        revision_number=0,
        sender_side=Side.INITIATOR,
        created_at=work.now,
        updated_at=work.now,
    )
    work.session.add(offer)
    await work.session.flush()
    party = OfferParty(offer_id=offer.id, side=Side.INITIATOR, user_id=user.id)
    work.session.add_all(
        [party, OfferParty(offer_id=offer.id, side=Side.RESPONDER, user_id=new_offer.recipient_id)]
    )
    return await _send_revision(work, Participation(offer, party, new_offer.recipient_id), new_offer)


async def counter_offer(work: UnitOfWork, user: User, offer_id: UUID, counter: CounterOffer) -> OfferReceipt:
    participation = await _lock_revision(work, user, offer_id, counter.revision_number)
    participation.apply_action(OfferAction.COUNTER)
    return await _send_revision(work, participation, counter)


async def accept_offer(work: UnitOfWork, user: User, offer_id: UUID, revision_number: int) -> OfferReceipt:
    await _lock_parties(work, user, offer_id)
    participation = await _lock_revision(work, user, offer_id, revision_number)
    participation.apply_action(OfferAction.ACCEPT)
    lines = await list_latest_lines(work, participation)
    await ensure_copies_for_trade(work, participation, lines, is_accepting=True)
    return _record_change(work, participation, MessageKind.ACCEPTED)


async def decline_offer(work: UnitOfWork, user: User, offer_id: UUID, revision_number: int) -> OfferReceipt:
    participation = await _lock_revision(work, user, offer_id, revision_number)
    participation.apply_action(OfferAction.DECLINE)
    return _record_change(work, participation, MessageKind.DECLINED)


async def cancel_offer(work: UnitOfWork, user: User, offer_id: UUID) -> OfferReceipt:
    participation = await lock_participation(work, user.id, offer_id)
    participation.apply_action(OfferAction.CANCEL)
    return _record_change(work, participation, MessageKind.CANCELLED)


async def set_meeting(work: UnitOfWork, user: User, offer_id: UUID, meeting: MeetingInput) -> OfferReceipt:
    participation = await lock_participation(work, user.id, offer_id)
    participation.apply_action(OfferAction.SET_MEETING)
    await validate_meeting(work, meeting)
    await consume_rate_limit(work, MEETING_CHANGE_LIMIT, user.id)
    participation.offer.meeting_store_id, participation.offer.meeting_at = meeting.store_id, meeting.starts_at
    return _record_change(
        work,
        participation,
        MessageKind.MEETING,
        meeting_store_id=meeting.store_id,
        meeting_at=meeting.starts_at,
    )


async def complete_offer(work: UnitOfWork, user: User, offer_id: UUID) -> OfferReceipt:
    await _lock_parties(work, user, offer_id)
    participation = await lock_participation(work, user.id, offer_id)
    participation.apply_action(OfferAction.COMPLETE)
    await work.session.execute(
        update(User)
        .where(User.id.in_(participation.user_ids))
        .values(completed_trade_count=User.completed_trade_count + 1)
    )
    return _record_change(work, participation, MessageKind.COMPLETED)


async def _lock_parties(work: UnitOfWork, user: User, offer_id: UUID) -> None:
    await lock_users(work, (await get_participation(work, user.id, offer_id)).user_ids)


async def _lock_revision(work: UnitOfWork, user: User, offer_id: UUID, revision_number: int) -> Participation:
    participation = await lock_participation(work, user.id, offer_id)
    latest_number = participation.offer.revision_number
    if revision_number != latest_number:
        raise StaleRevisionError(f"revisionNumber is {revision_number}, but the latest is {latest_number}")
    return participation


async def _send_revision(work: UnitOfWork, participation: Participation, terms: TermsInput) -> OfferReceipt:
    await add_revision(work, participation, terms)
    receipt = _record_change(
        work, participation, MessageKind.REVISION, revision_number=participation.offer.revision_number
    )
    if terms.message is not None:
        await append_text_message(work, participation, terms.message)
    return receipt


def _record_change(
    work: UnitOfWork, participation: Participation, kind: MessageKind, **fields: Any
) -> OfferReceipt:
    append_message(work, participation, kind, **fields)
    publish_offer_update(work, participation)
    return OfferReceipt.model_validate(participation.offer)
