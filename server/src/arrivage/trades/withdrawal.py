"""What blocking, moderation and account deletion do to offers and threads."""

from uuid import UUID

from sqlalchemy import select

from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.collectors import lock_users
from arrivage.trades.models import Message, MessageKind, Offer, OfferParty
from arrivage.trades.participation import (
    CounterpartParty,
    append_message,
    fetch_participations,
    lock_participation,
    publish_offer_update,
    select_locked_participations,
    select_participations,
)
from arrivage.trades.states import OPEN_STATUSES, OfferStatus


async def cancel_open_offers(work: UnitOfWork, user_id: UUID, counterpart_id: UUID | None = None) -> None:
    """Cancel the user's open offers, or only those with `counterpart_id`, without stating the cause."""
    await lock_users(work, [user_id])
    statement = select_locked_participations(user_id).where(Offer.status.in_(OPEN_STATUSES))
    if counterpart_id is not None:
        statement = statement.where(CounterpartParty.user_id == counterpart_id)
    for participation in await fetch_participations(work, statement):
        participation.offer.status = OfferStatus.CANCELLED
        append_message(work, participation, MessageKind.UNAVAILABLE)
        publish_offer_update(work, participation)
    await work.session.flush()


async def prepare_offers_for_account_deletion(work: UnitOfWork, user_id: UUID) -> None:
    """Call before deleting the user, whose party rows and messages then cascade."""
    await cancel_open_offers(work, user_id)
    # A statement that waits for a lock still returns a counterpart whose deletion held that lock.
    await work.session.execute(select_locked_participations(user_id))
    for participation in await fetch_participations(work, select_participations(user_id)):
        if participation.counterpart_id is None:
            await work.session.delete(participation.offer)
        else:
            participation.offer.thread_version += 1
            publish_offer_update(work, participation)
    await work.session.flush()


async def set_message_hidden(work: UnitOfWork, message: Message, *, is_hidden: bool) -> None:
    """Hide or restore a message, and make both parties' devices reload the thread."""
    author_id = await work.session.execute(
        select(OfferParty.user_id).filter_by(offer_id=message.offer_id, side=message.author_side)
    )
    participation = await lock_participation(work, author_id.scalar_one(), message.offer_id)
    message.hidden_at = work.now if is_hidden else None
    participation.offer.thread_version += 1
    publish_offer_update(work, participation)
