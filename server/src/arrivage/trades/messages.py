from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from arrivage.core.errors import InvalidRequestError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.core.word_filter import ensure_acceptable_text
from arrivage.trades.collectors import CollectorUnavailableError, filter_available_user_ids
from arrivage.trades.meetings import get_meetings
from arrivage.trades.models import Message, MessageKind, OfferParty, Side
from arrivage.trades.participation import Participation, append_message, get_participation, lock_participation
from arrivage.trades.schemas import Meeting, MessageCreated, MessagePage, NewMessage, Terms, ThreadMessage
from arrivage.trades.states import OfferAction
from arrivage.trades.terms import RevisionView, get_terms
from arrivage.users.models import User

MESSAGE_LIMIT = RateLimit("messages", 30, timedelta(minutes=1))


async def send_message(
    work: UnitOfWork, user: User, offer_id: UUID, new_message: NewMessage
) -> ThreadMessage:
    participation = await lock_participation(work, user.id, offer_id)
    participation.apply_action(OfferAction.SEND_MESSAGE)
    # A completed offer is not cancelled by a block, so its thread has to be closed here.
    if not await filter_available_user_ids(work, user, participation.user_ids):
        raise CollectorUnavailableError(f"The other party of offer {offer_id} is not available")
    return await append_text_message(work, participation, new_message.body, new_message.client_id)


async def append_text_message(
    work: UnitOfWork, participation: Participation, body: str, client_id: UUID | None = None
) -> ThreadMessage:
    sender = participation.party
    await ensure_acceptable_text(body)
    await consume_rate_limit(work, MESSAGE_LIMIT, sender.user_id)
    message = append_message(
        work, participation, MessageKind.TEXT, sender_id=sender.user_id, body=body, client_id=client_id
    )
    await work.session.flush()
    if participation.counterpart_id is not None:
        received_message = _build_thread_message(message, sender.side.opposite)
        work.publish_event(MessageCreated(message=received_message), [participation.counterpart_id])
    sent_message = _build_thread_message(message, sender.side)
    work.publish_event(MessageCreated(message=sent_message), [sender.user_id])
    return sent_message


async def list_messages(
    work: UnitOfWork, user: User, offer_id: UUID, *, after: int | None, before: int | None, limit: int
) -> MessagePage:
    """The first messages that follow `after`, or else the last ones, optionally preceding `before`."""
    if after is not None and before is not None:
        raise InvalidRequestError("after and before cannot be combined", field="query.before")
    participation = await get_participation(work, user.id, offer_id)
    offer, side = participation.offer, participation.party.side
    statement = (
        select(Message)
        .where(Message.offer_id == offer_id, Message.hidden_at.is_(None))
        # Keeps the page consistent with `last_sequence` when a message commits between the two reads.
        .where(Message.sequence <= offer.last_sequence)
        .order_by(Message.sequence.desc() if after is None else Message.sequence)
        .limit(limit + 1)
    )
    if after is not None:
        statement = statement.where(Message.sequence > after)
    if before is not None:
        statement = statement.where(Message.sequence < before)
    rows = (await work.session.scalars(statement)).all()
    messages = sorted(rows[:limit], key=lambda message: message.sequence)

    views = {
        message.id: RevisionView(offer_id, message.revision_number, side)
        for message in messages
        if message.revision_number is not None
    }
    terms_by_view = await get_terms(work, list(views.values()))
    terms = {message_id: terms_by_view[view] for message_id, view in views.items()}
    meetings = await get_meetings(work, messages)
    return MessagePage(
        items=[_build_thread_message(row, side, terms.get(row.id), meetings.get(row.id)) for row in messages],
        has_more=len(rows) > limit,
        last_sequence=offer.last_sequence,
        thread_version=offer.thread_version,
    )


async def mark_messages_read(work: UnitOfWork, user: User, offer_id: UUID, sequence: int) -> None:
    participation = await get_participation(work, user.id, offer_id)
    read_sequence = min(sequence, participation.offer.last_sequence)
    await work.session.execute(
        update(OfferParty)
        .filter_by(offer_id=offer_id, user_id=user.id)
        .values(last_read_sequence=func.greatest(OfferParty.last_read_sequence, read_sequence))
    )


def _build_thread_message(
    message: Message, reader_side: Side, terms: Terms | None = None, meeting: Meeting | None = None
) -> ThreadMessage:
    return ThreadMessage(
        id=message.id,
        offer_id=message.offer_id,
        sequence=message.sequence,
        kind=message.kind,
        is_mine=message.author_side is reader_side,
        body=message.body,
        client_id=message.client_id,
        terms=terms,
        meeting=meeting,
        sent_at=message.sent_at,
    )
