"""Offers as one of their parties reads them."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import and_, exists, func, or_, select, tuple_

from arrivage.core.pagination import Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.collectors import filter_available_user_ids, get_collectors
from arrivage.trades.meetings import get_meetings
from arrivage.trades.models import Message, Offer, OfferParty
from arrivage.trades.participation import (
    Participation,
    fetch_participations,
    get_participation,
    select_participations,
)
from arrivage.trades.schemas import OfferCounts, OfferView
from arrivage.trades.states import OPEN_STATUSES, UNANSWERED_STATUSES, list_allowed_actions
from arrivage.trades.terms import RevisionView, get_terms
from arrivage.users.models import User

CURSOR_ADAPTER = TypeAdapter(tuple[bool, AwareDatetime, UUID])
IS_OPEN = Offer.status.in_(OPEN_STATUSES)
IS_UNREAD = and_(
    Message.offer_id == OfferParty.offer_id,
    Message.sequence > OfferParty.last_read_sequence,
    Message.author_side != OfferParty.side,
    Message.hidden_at.is_(None),
)


async def get_offer(work: UnitOfWork, user: User, offer_id: UUID) -> OfferView:
    return (await _build_views(work, user, [await get_participation(work, user.id, offer_id)]))[0]


async def list_offers(work: UnitOfWork, user: User, cursor: str | None, limit: int) -> Page[OfferView]:
    """Open offers first, then by latest activity."""
    statement = (
        select_participations(user.id)
        .order_by(IS_OPEN.desc(), Offer.updated_at.desc(), Offer.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(
            tuple_(IS_OPEN, Offer.updated_at, Offer.id) < decode_cursor(cursor, CURSOR_ADAPTER)
        )
    participations, next_cursor = split_page(
        await fetch_participations(work, statement),
        limit,
        lambda item: (item.offer.status in OPEN_STATUSES, item.offer.updated_at, item.offer.id),
    )
    return Page(items=await _build_views(work, user, participations), next_cursor=next_cursor)


async def count_offers(work: UnitOfWork, user: User) -> OfferCounts:
    awaits_answer = and_(Offer.status.in_(UNANSWERED_STATUSES), Offer.sender_side != OfferParty.side)
    result = await work.session.execute(
        select(
            func.count().filter(IS_OPEN).label("open_count"),
            func.count().filter(or_(awaits_answer, exists().where(IS_UNREAD))).label("attention_count"),
        )
        .join_from(Offer, OfferParty)
        .where(OfferParty.user_id == user.id)
    )
    return OfferCounts.model_validate(result.one())


async def _build_views(
    work: UnitOfWork, user: User, participations: Sequence[Participation]
) -> list[OfferView]:
    offers = [participation.offer for participation in participations]
    counterpart_ids = {item.counterpart_id for item in participations if item.counterpart_id is not None}
    collectors = await get_collectors(work, user, counterpart_ids)
    available_ids = await filter_available_user_ids(work, user, counterpart_ids)
    revisions = [
        RevisionView(item.offer.id, item.offer.revision_number, item.party.side) for item in participations
    ]
    terms = await get_terms(work, revisions)
    meetings = await get_meetings(work, offers)
    unread_rows = await work.session.execute(
        select(OfferParty.offer_id, func.count())
        .join(Message, IS_UNREAD)
        .where(OfferParty.user_id == user.id, OfferParty.offer_id.in_([offer.id for offer in offers]))
        .group_by(OfferParty.offer_id)
    )
    unread_counts = dict(unread_rows.all())

    views = []
    for participation, revision in zip(participations, revisions, strict=True):
        offer, counterpart_id = participation.offer, participation.counterpart_id
        counterpart = collectors.get(counterpart_id) if counterpart_id else None
        if counterpart is not None and offer.status not in OPEN_STATUSES:
            # A past offer must not keep tracking someone, least of all after a block.
            counterpart = counterpart.model_copy(update={"distance_km": None})
        is_available = counterpart_id in available_ids
        views.append(
            OfferView(
                id=offer.id,
                status=offer.status,
                counterpart=counterpart,
                terms=terms[revision],
                meeting=meetings.get(offer.id),
                allowed_actions=list_allowed_actions(offer.status, participation.role)
                if is_available
                else [],
                is_binder_update_due=participation.is_binder_update_due,
                unread_count=unread_counts.get(offer.id, 0),
                updated_at=offer.updated_at,
            )
        )
    return views
