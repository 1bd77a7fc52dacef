from datetime import date
from decimal import Decimal

from pydantic import Field

from arrivage.cards.schemas import CardSummary
from arrivage.core.schemas import ApiModel


class PhotoPoint(ApiModel):
    """Fractions of the upright photo's width and height; outside 0 to 1 for a cropped card."""

    x: float
    y: float


class ScannedCard(ApiModel):
    card_id: str
    confidence: float = Field(ge=0, le=1)
    needs_check: bool = Field(description="The confidence is below 0.6: the print is not established.")
    indicative_price_eur: Decimal | None = Field(description="The value of the default variant.")
    price_date: date | None
    outline: list[PhotoPoint] = Field(description="Four corners, clockwise from the card's top left.")
    card: CardSummary
    alternatives: list[CardSummary] = Field(description="Other prints, the most likely first.")


class Scan(ApiModel):
    cards: list[ScannedCard] = Field(description="At most 9, in reading order.")
