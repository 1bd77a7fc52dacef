from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from arrivage.cards.schemas import CardId
from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, Page, PageSize
from arrivage.stores.schemas import NearbyStore
from arrivage.trades import (
    binder_update,
    collectors,
    copies,
    matches,
    meeting_candidates,
    meetings,
    messages,
    offer_views,
    offers,
)
from arrivage.trades.schemas import (
    MAX_INTEGER,
    AvailableCopy,
    BinderUpdateAnswer,
    CounterOffer,
    Direction,
    MatchPage,
    MeetingCandidate,
    MeetingInput,
    MessagePage,
    NearbyCollectors,
    NewMessage,
    NewOffer,
    OfferCounts,
    OfferReceipt,
    OfferView,
    ReadPosition,
    RevisionReference,
    ThreadMessage,
    TradeOptions,
)
from arrivage.users.dependencies import CurrentAdult, Idempotency

router = APIRouter(tags=["trades"])

SequenceQuery = Annotated[int | None, Query(ge=0, le=MAX_INTEGER)]


@router.get("/matches")
async def list_matches(
    user: CurrentAdult, work: Work, cursor: Cursor = None, limit: PageSize = 20
) -> MatchPage:
    """Mutual matches first, then by matching card count, then by rounded distance."""
    return await matches.list_matches(work, user, cursor, limit)


@router.get("/cards/{card_id}/collectors")
async def list_nearby_collectors(user: CurrentAdult, work: Work, card_id: CardId) -> NearbyCollectors:
    return await collectors.list_nearby_collectors(work, user, card_id)


@router.get("/collectors/{collector_id}")
async def get_trade_options(
    user: CurrentAdult,
    work: Work,
    collector_id: UUID,
    card_id: Annotated[CardId | None, Query(alias="cardId")] = None,
) -> TradeOptions:
    """`cardId` adds the collector's copies of a card that the caller does not want."""
    return await copies.get_trade_options(work, user, collector_id, card_id)


@router.get("/collectors/{collector_id}/copies")
async def list_available_copies(
    user: CurrentAdult,
    work: Work,
    collector_id: UUID,
    direction: Direction,
    query: Annotated[str, Query(max_length=100)] = "",
    cursor: Cursor = None,
    limit: PageSize = 50,
) -> Page[AvailableCopy]:
    """Every copy for trade in one direction: the wanted ones first, then by value."""
    return await copies.list_available_copies(
        work, user, collector_id, direction=direction, query=query, cursor=cursor, limit=limit
    )


@router.get("/meeting-places")
async def list_meeting_places(user: CurrentAdult, work: Work) -> list[NearbyStore]:
    return await meetings.list_meeting_places(work, user)


@router.get("/meeting-candidates")
async def list_meeting_candidates(
    user: CurrentAdult, work: Work, query: Annotated[str, Query(max_length=100)] = ""
) -> list[MeetingCandidate]:
    """Nearby stores that no moderator has reviewed as meeting places."""
    return await meeting_candidates.list_candidates(work, user, query)


@router.put("/meeting-candidates/{store_id}/request", status_code=204)
async def request_meeting_place(user: CurrentAdult, work: Work, store_id: UUID) -> None:
    """Adds the store to the moderation queue."""
    await meeting_candidates.request_verification(work, user, store_id)


@router.get("/offers")
async def list_offers(
    user: CurrentAdult, work: Work, cursor: Cursor = None, limit: PageSize = 20
) -> Page[OfferView]:
    return await offer_views.list_offers(work, user, cursor, limit)


@router.get("/offer-counts")
async def count_offers(user: CurrentAdult, work: Work) -> OfferCounts:
    return await offer_views.count_offers(work, user)


@router.post("/offers", status_code=201)
async def create_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, body: NewOffer
) -> OfferReceipt:
    return await idempotency.run_once(OfferReceipt, lambda: offers.create_offer(work, user, body))


@router.get("/offers/{offer_id}")
async def get_offer(user: CurrentAdult, work: Work, offer_id: UUID) -> OfferView:
    return await offer_views.get_offer(work, user, offer_id)


@router.post("/offers/{offer_id}/counter")
async def counter_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID, body: CounterOffer
) -> OfferReceipt:
    return await idempotency.run_once(OfferReceipt, lambda: offers.counter_offer(work, user, offer_id, body))


@router.post("/offers/{offer_id}/accept")
async def accept_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID, body: RevisionReference
) -> OfferReceipt:
    return await idempotency.run_once(
        OfferReceipt, lambda: offers.accept_offer(work, user, offer_id, body.revision_number)
    )


@router.post("/offers/{offer_id}/decline")
async def decline_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID, body: RevisionReference
) -> OfferReceipt:
    return await idempotency.run_once(
        OfferReceipt, lambda: offers.decline_offer(work, user, offer_id, body.revision_number)
    )


@router.post("/offers/{offer_id}/cancel")
async def cancel_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID
) -> OfferReceipt:
    return await idempotency.run_once(OfferReceipt, lambda: offers.cancel_offer(work, user, offer_id))


@router.post("/offers/{offer_id}/meeting")
async def set_meeting(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID, body: MeetingInput
) -> OfferReceipt:
    return await idempotency.run_once(OfferReceipt, lambda: offers.set_meeting(work, user, offer_id, body))


@router.post("/offers/{offer_id}/complete")
async def complete_offer(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID
) -> OfferReceipt:
    return await idempotency.run_once(OfferReceipt, lambda: offers.complete_offer(work, user, offer_id))


@router.put("/offers/{offer_id}/binder-update", status_code=204)
async def answer_binder_update(
    user: CurrentAdult, work: Work, offer_id: UUID, body: BinderUpdateAnswer
) -> None:
    await binder_update.answer_binder_update(work, user, offer_id, should_update=body.should_update)


@router.get("/offers/{offer_id}/messages")
async def list_messages(
    user: CurrentAdult,
    work: Work,
    offer_id: UUID,
    after: SequenceQuery = None,
    before: SequenceQuery = None,
    limit: PageSize = 50,
) -> MessagePage:
    """The latest messages; older ones with `before`; or those missed since `after`."""
    return await messages.list_messages(work, user, offer_id, after=after, before=before, limit=limit)


@router.post("/offers/{offer_id}/messages", status_code=201)
async def send_message(
    user: CurrentAdult, work: Work, idempotency: Idempotency, offer_id: UUID, body: NewMessage
) -> ThreadMessage:
    return await idempotency.run_once(
        ThreadMessage, lambda: messages.send_message(work, user, offer_id, body)
    )


@router.put("/offers/{offer_id}/read-position", status_code=204)
async def mark_messages_read(user: CurrentAdult, work: Work, offer_id: UUID, body: ReadPosition) -> None:
    await messages.mark_messages_read(work, user, offer_id, body.sequence)
