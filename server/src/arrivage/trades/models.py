"""Offers name their parties by `Side`, so that one outlives a deleted account without referring to it."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.binder.models import CardLanguage, Condition
from arrivage.core.database import Base, UuidPrimaryKey
from arrivage.trades.states import OfferStatus


class Side(StrEnum):
    """Fixed for the life of an offer, whereas the roles swap with each counter-offer."""

    INITIATOR = "initiator"
    RESPONDER = "responder"

    @property
    def opposite(self) -> "Side":
        return Side.RESPONDER if self is Side.INITIATOR else Side.INITIATOR


class MessageKind(StrEnum):
    TEXT = "text"
    REVISION = "revision"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    MEETING = "meeting"
    COMPLETED = "completed"
    # A cancellation by a block, a suspension or a deletion, which the other party cannot tell apart.
    UNAVAILABLE = "unavailable"


class Offer(Base):
    __tablename__ = "offers"

    id: Mapped[UuidPrimaryKey]
    status: Mapped[OfferStatus]
    revision_number: Mapped[int]
    # The sender of the latest revision.
    sender_side: Mapped[Side]
    meeting_store_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stores.id", ondelete="SET NULL"), index=True
    )
    meeting_at: Mapped[datetime | None]
    last_sequence: Mapped[int] = mapped_column(default=0)
    # Increases when messages are hidden, restored or deleted, which catch-up by sequence cannot convey.
    thread_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class OfferParty(Base):
    __tablename__ = "offer_parties"

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"), primary_key=True)
    side: Mapped[Side] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    has_answered_binder_update: Mapped[bool] = mapped_column(default=False)


class OfferRevision(Base):
    __tablename__ = "offer_revisions"

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    # What the initiator pays; negative when the responder pays.
    initiator_cash_eur: Mapped[Decimal]


class OfferLine(Base):
    __tablename__ = "offer_lines"
    __table_args__ = (
        ForeignKeyConstraint(
            ["offer_id", "revision_number"],
            ["offer_revisions.offer_id", "offer_revisions.number"],
            ondelete="CASCADE",
        ),
        CheckConstraint("quantity > 0", name="quantity"),
    )

    offer_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision_number: Mapped[int] = mapped_column(primary_key=True)
    owner_side: Mapped[Side] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    variant: Mapped[str]
    condition: Mapped[Condition]
    language: Mapped[CardLanguage]
    grade: Mapped[str]
    quantity: Mapped[int]


class Message(Base):
    """An entry of a thread: a party's text, or a change of the offer."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("offer_id", "sequence"),
        CheckConstraint(
            "num_nonnulls(sender_id, body) = CASE WHEN kind = 'text' THEN 2 ELSE 0 END", name="text"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    kind: Mapped[MessageKind]
    author_side: Mapped[Side]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str | None]
    # Chosen by the sender's device, which then recognises its pending message.
    client_id: Mapped[UUID | None]
    revision_number: Mapped[int | None]
    meeting_store_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stores.id", ondelete="SET NULL"), index=True
    )
    meeting_at: Mapped[datetime | None]
    sent_at: Mapped[datetime]
    hidden_at: Mapped[datetime | None]


class MeetingPlaceRequest(Base):
    """A user's request that a moderator verify a store as a meeting place."""

    __tablename__ = "meeting_place_requests"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class MatchProfile(Base):
    """A user's cards for trade and wants, packed as `ranking.ENTRY_TYPE`. Only triggers write it."""

    __tablename__ = "match_profiles"
    __table_args__ = (Index(None, "home_lat", "home_lng"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    # A copy of the user's blurred home, because joining 20,000 profiles to users doubles the query's cost.
    home_lat: Mapped[float]
    home_lng: Mapped[float]
    offered_cards: Mapped[bytes]
    wanted_cards: Mapped[bytes]
