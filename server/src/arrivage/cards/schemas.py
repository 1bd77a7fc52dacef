from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import Field, StringConstraints

from arrivage.core.schemas import ApiModel

CardId = Annotated[str, StringConstraints(min_length=1, max_length=40)]
SetId = Annotated[str, StringConstraints(min_length=1, max_length=30)]
MediaPath = Annotated[str | None, Field(description="Relative to the API's address. Needs no token.")]


class VariantSummary(ApiModel):
    key: str
    label_fr: str
    label_en: str
    value_eur: Decimal | None
    value_date: date | None


class CardSummary(ApiModel):
    id: str
    name_fr: str
    name_en: str
    number: str
    position: int = Field(description="The card's index in its set.")
    rarity_fr: str | None
    rarity_en: str | None
    set_id: str
    set_name_fr: str
    set_name_en: str
    set_abbreviation: str | None
    set_official_card_count: int = Field(description="The printed denominator, or 0.")
    set_card_count: int
    set_release_date: date
    image_path: MediaPath
    thumbnail_path: MediaPath
    variants: list[VariantSummary] = Field(description="Never empty. The first is the default.")


class ValuePoint(ApiModel):
    variant_key: str
    value_date: date
    value_eur: Decimal


class SetSummary(ApiModel):
    id: str
    name_fr: str
    name_en: str
    series_id: str
    series_name_fr: str
    series_name_en: str
    abbreviation: str | None
    official_card_count: int
    card_count: int = Field(description="The number of cards in the catalogue, secret cards included.")
    release_date: date


class CardDetail(ApiModel):
    card: CardSummary
    illustrator: str | None
    history: list[ValuePoint] = Field(description="The last year's values, oldest first.")


class SetDetail(ApiModel):
    card_set: SetSummary
    cards: list[CardSummary]
