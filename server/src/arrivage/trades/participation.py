"""An offer together with the party who acts on it."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.orm import aliased

from arrivage.core.errors import NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.models import Message, MessageKind, Offer, OfferParty
from arrivage.trades.schemas import OfferUpdated
from arrivage.trades.states import OfferAction, OfferRole, OfferStatus, get_next_status

CounterpartParty = aliased(OfferParty)


@dataclass(frozen=True)
class Participation:
    offer: Offer
    party: OfferParty
    # None once the other account is deleted.
    counterpart_id: UUID | None

    @property
    def role(self) -> OfferRole:
        return OfferRole.SENDER if self.offer.sender_side is self.party.side else OfferRole.RECIPIENT

    @property
    def user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.party.user_id, self.counterpart_id) if user_id is not None]

    @property
    def is_binder_update_due(self) -> bool:
        return self.offer.status is OfferStatus.COMPLETED and not self.party.has_answered_binder_update

    def apply_action(self, action: OfferAction) -> None:
        self.offer.status = get_next_status(self.offer.status, action, self.role)


def select_participations(user_id: UUID) -> Select[Offer, OfferParty, UUID]:
    is_counterpart = and_(CounterpartParty.offer_id == Offer.id, CounterpartParty.side != OfferParty.side)
    return (
        select(Offer, OfferParty, CounterpartParty.user_id)
        .join_from(Offer, OfferParty)
        .outerjoin(CounterpartParty, is_counterpart)
        .where(OfferParty.user_id == user_id)
    )


def select_locked_participations(user_id: UUID) -> Select[Offer, OfferParty, UUID]:
    """Locking the party too makes PostgreSQL re-read its row after waiting for the offer."""
    return (
        select_participations(user_id)
        .order_by(Offer.id)
        .with_for_update(of=[Offer, OfferParty], key_share=True)
        .execution_options(populate_existing=True)
    )


async def fetch_participations(
    work: UnitOfWork, statement: Select[Offer, OfferParty, UUID]
) -> list[Participation]:
    return [Participation(*row) for row in await work.session.execute(statement)]


async def get_participation(work: UnitOfWork, user_id: UUID, offer_id: UUID) -> Participation:
    return await _fetch_participation(work, select_participations(user_id), offer_id)


async def lock_participation(work: UnitOfWork, user_id: UUID, offer_id: UUID) -> Participation:
    return await _fetch_participation(work, select_locked_participations(user_id), offer_id)


def append_message(
    work: UnitOfWork, participation: Participation, kind: MessageKind, **fields: Any
) -> Message:
    """The offer must be locked, so that messages commit in the order of their sequence."""
    offer = participation.offer
    offer.last_sequence += 1
    offer.updated_at = work.now
    message = Message(
        offer_id=offer.id,
        sequence=offer.last_sequence,
        kind=kind,
        author_side=participation.party.side,
        sent_at=work.now,
        **fields,
    )
    work.session.add(message)
    return message


def publish_offer_update(work: UnitOfWork, participation: Participation) -> None:
    offer = participation.offer
    work.publish_event(OfferUpdated(offer_id=offer.id, status=offer.status), participation.user_ids)


async def _fetch_participation(
    work: UnitOfWork, statement: Select[Offer, OfferParty, UUID], offer_id: UUID
) -> Participation:
    participations = await fetch_participations(work, statement.where(Offer.id == offer_id))
    if not participations:
        raise NotFoundError(f"The caller is a party to no offer with the id {offer_id}")
    return participations[0]
