from datetime import date
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from arrivage.binder.models import MAX_QUANTITY, CardLanguage, Condition
from arrivage.cards.schemas import CardId, CardSummary
from arrivage.core.events import Event
from arrivage.core.schemas import ApiModel

MAX_CHANGES_PER_REQUEST = 500
MAX_VARIANT_LENGTH = 120
MAX_GRADE_LENGTH = 40
MAX_WANT_PRICE_EUR = 1_000_000

QuantityDelta = Annotated[int, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
WantPrice = Annotated[Decimal, Field(gt=0, le=MAX_WANT_PRICE_EUR, decimal_places=2)]
# By card id, then by variant key. A variant without a value is absent.
CardValues = dict[str, dict[str, tuple[Decimal, date]]]


class CopyAttributes(ApiModel):
    variant: Annotated[str, StringConstraints(max_length=MAX_VARIANT_LENGTH)]
    condition: Condition
    language: CardLanguage
    grade: Annotated[str, StringConstraints(max_length=MAX_GRADE_LENGTH)] = ""


class ItemChange(CopyAttributes):
    card_id: CardId
    quantity_delta: QuantityDelta = 0
    trade_quantity_delta: QuantityDelta = 0
    min_kept_quantity: int = Field(
        0, ge=0, le=MAX_QUANTITY, description="The copies that `tradeQuantityDelta` must leave out of trade."
    )
    source: CopyAttributes | None = Field(
        None,
        description="Moves the copies from this item of the same card, as far as it still has them. "
        "Those for trade move first, and `tradeQuantityDelta` is ignored.",
    )


class WantTerms(ApiModel):
    language: CardLanguage | None = None
    max_price_eur: WantPrice | None = None


class WantChange(ApiModel):
    card_id: CardId
    terms: WantTerms | None = Field(description="Null removes the want.")


class BinderChanges(ApiModel):
    items: list[ItemChange] = Field(default=[], max_length=MAX_CHANGES_PER_REQUEST)
    wants: list[WantChange] = Field(default=[], max_length=MAX_CHANGES_PER_REQUEST)


class OwnedItem(CopyAttributes):
    quantity: int
    trade_quantity: int
    added_on: date


class Want(WantTerms):
    added_on: date


class BinderEntry(ApiModel):
    """All that a user has for one card. It has no items and no want after a deletion."""

    card_id: str
    revision: int
    items: list[OwnedItem]
    want: Want | None


class BinderUpdate(ApiModel):
    entries: list[BinderEntry]
    cards: list[CardSummary]


class BinderSyncPage(BinderUpdate):
    values: CardValues | None = Field(
        description="The values of every owned or wanted card, on the last page after a price refresh."
    )
    cursor: str
    has_more: bool


class BinderChanged(Event):
    type: Literal["binder:changed"] = "binder:changed"
