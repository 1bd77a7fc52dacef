"""Every payload is relative to its reader, who gives `give` and pays a positive cash amount."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from arrivage.binder.schemas import CopyAttributes
from arrivage.cards.schemas import CardId, CardSummary
from arrivage.core.events import Event
from arrivage.core.pagination import Page
from arrivage.core.schemas import ApiModel
from arrivage.stores.schemas import NearbyStore, StoreSummary
from arrivage.trades.models import MessageKind
from arrivage.trades.states import OfferAction, OfferStatus

MAX_CARDS_PER_SIDE = 50
MAX_CASH_EUR = 100_000
MAX_MESSAGE_LENGTH = 2000
MAX_INTEGER = 2**31 - 1

MessageBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class Direction(StrEnum):
    GIVE = "give"
    RECEIVE = "receive"


class Collector(ApiModel):
    """All that one user learns about another."""

    id: UUID
    display_name: str
    completed_trade_count: int
    distance_km: int | None = Field(description="Rounded up. Null beyond 30 km and in a closed offer.")


class TradeCopy(CopyAttributes):
    card: CardSummary
    quantity: int = Field(description="The copies in the offer, or else the copies for trade.")


class AvailableCopy(TradeCopy):
    is_wanted: bool = Field(description="Whether it is among the wants of the party who would receive it.")
    max_price_eur: Decimal | None = Field(description="The caller's own maximum. Never another user's.")


class TradeOptions(ApiModel):
    """The 100 most valuable matching copies in each direction."""

    collector: Collector
    give: list[AvailableCopy]
    receive: list[AvailableCopy]


class MatchSide(ApiModel):
    card_count: int
    preview: list[TradeCopy] = Field(description="The most valuable matching cards.")


class Match(ApiModel):
    collector: Collector
    give: MatchSide
    receive: MatchSide


class MatchPage(Page[Match]):
    total_count: int


class NearbyCollectors(ApiModel):
    total_count: int
    nearest: list[Collector]


class OfferLineInput(CopyAttributes):
    card_id: CardId
    quantity: int = Field(ge=1, le=MAX_CARDS_PER_SIDE)


class TermsInput(ApiModel):
    give: list[OfferLineInput] = Field(default=[], max_length=MAX_CARDS_PER_SIDE)
    receive: list[OfferLineInput] = Field(default=[], max_length=MAX_CARDS_PER_SIDE)
    cash_eur: Decimal = Field(Decimal(0), ge=-MAX_CASH_EUR, le=MAX_CASH_EUR, decimal_places=2)
    message: MessageBody | None = None


class RevisionReference(ApiModel):
    revision_number: int = Field(ge=1, le=MAX_INTEGER, description="The revision that the caller answers.")


class NewOffer(TermsInput):
    recipient_id: UUID


class CounterOffer(TermsInput, RevisionReference):
    pass


class MeetingInput(ApiModel):
    store_id: UUID
    starts_at: AwareDatetime


class BinderUpdateAnswer(ApiModel):
    should_update: bool


class OfferReceipt(ApiModel):
    """The result of a write. It is stored for replays, so it holds nothing about the other party."""

    id: UUID
    status: OfferStatus
    revision_number: int


class Terms(ApiModel):
    revision_number: int
    give: list[TradeCopy]
    receive: list[TradeCopy]
    cash_eur: Decimal


class Meeting(ApiModel):
    store: StoreSummary
    starts_at: datetime
    is_verified: bool = Field(description="False if the store has since closed or lost its verification.")


class MeetingCandidate(NearbyStore):
    is_requested: bool = Field(description="Whether the caller has requested its verification.")


class OfferView(ApiModel):
    id: UUID
    status: OfferStatus
    counterpart: Collector | None = Field(description="Null once their account is deleted.")
    terms: Terms
    meeting: Meeting | None
    allowed_actions: list[OfferAction]
    is_binder_update_due: bool
    unread_count: int
    updated_at: datetime


class OfferCounts(ApiModel):
    open_count: int
    attention_count: int = Field(description="Offers with unread messages or awaiting the caller's answer.")


class NewMessage(ApiModel):
    body: MessageBody
    client_id: UUID | None = None


class ReadPosition(ApiModel):
    sequence: SequenceNumber


class ThreadMessage(ApiModel):
    id: UUID
    offer_id: UUID
    sequence: int
    kind: MessageKind
    is_mine: bool
    body: str | None
    client_id: UUID | None
    terms: Terms | None
    meeting: Meeting | None
    sent_at: datetime


class MessagePage(ApiModel):
    items: list[ThreadMessage] = Field(description="In ascending order of sequence.")
    has_more: bool
    last_sequence: int = Field(description="The thread's latest sequence, hidden messages included.")
    thread_version: int = Field(description="When it changes, messages fetched earlier are out of date.")


class MessageCreated(Event):
    type: Literal["message:new"] = "message:new"
    message: ThreadMessage


class OfferUpdated(Event):
    type: Literal["offer:updated"] = "offer:updated"
    offer_id: UUID
    status: OfferStatus
