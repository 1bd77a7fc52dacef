from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, ForeignKeyConstraint, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from arrivage.core.database import Base

# Increases whenever a loader changes the row, which invalidates the copies in processes and on phones.
Revision = Annotated[int, mapped_column(BigInteger, Identity(), index=True)]


class PriceSeries(StrEnum):
    """The columns of a Cardmarket product that value a variant."""

    REGULAR = "regular"
    REVERSE = "reverse"
    # For a special reverse with a product of its own, which sellers list under either heading.
    REVERSE_OR_REGULAR = "reverse_or_regular"


class CardSet(Base):
    """A name that exists in one language only is stored in both columns, here and in `Card`."""

    __tablename__ = "card_sets"

    id: Mapped[str] = mapped_column(primary_key=True)
    name_fr: Mapped[str]
    name_en: Mapped[str]
    series_id: Mapped[str]
    series_name_fr: Mapped[str]
    series_name_en: Mapped[str]
    abbreviation: Mapped[str | None]
    abbreviation_fr: Mapped[str | None]
    online_code: Mapped[str | None]
    # The denominator printed on the cards; secret cards exceed it.
    official_card_count: Mapped[int]
    card_count: Mapped[int]
    release_date: Mapped[date]
    revision: Mapped[Revision]


class Card(Base):
    __tablename__ = "cards"
    __table_args__ = (Index(None, "set_id", "position"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    # A compact, stable stand-in for the id in arrays.
    serial_number: Mapped[int] = mapped_column(Identity(), unique=True)
    set_id: Mapped[str] = mapped_column(ForeignKey("card_sets.id"))
    number: Mapped[str]
    position: Mapped[int]
    name_fr: Mapped[str]
    name_en: Mapped[str]
    rarity_fr: Mapped[str | None]
    rarity_en: Mapped[str | None]
    illustrator: Mapped[str | None]
    # TCGdex asset addresses without their extension, French first.
    source_image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    has_image: Mapped[bool] = mapped_column(server_default="false")
    revision: Mapped[Revision]

    card_set: Mapped[CardSet] = relationship(lazy="raise")
    variants: Mapped[list["CardVariant"]] = relationship(lazy="raise", order_by="CardVariant.position")


class CardVariant(Base):
    """Every card has at least one variant; the one at position 0 is its default."""

    __tablename__ = "card_variants"
    __table_args__ = (
        CheckConstraint("(value_eur IS NULL) = (value_date IS NULL)", name="value_dated"),
        CheckConstraint("value_eur > 0", name="value_positive"),
    )

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    # The finish and its qualifiers, joined by "+": "normal", "reverse+pokeball", "holo+1st-edition".
    key: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    label_fr: Mapped[str]
    label_en: Mapped[str]
    cardmarket_id: Mapped[int | None]
    # Null when the product's prices do not describe this variant.
    price_series: Mapped[PriceSeries | None]
    value_eur: Mapped[Decimal | None]
    value_date: Mapped[date | None]
    revision: Mapped[Revision]


class CardValuePoint(Base):
    __tablename__ = "card_value_history"
    __table_args__ = (
        ForeignKeyConstraint(
            ["card_id", "variant_key"], ["card_variants.card_id", "card_variants.key"], ondelete="CASCADE"
        ),
    )

    card_id: Mapped[str] = mapped_column(primary_key=True)
    variant_key: Mapped[str] = mapped_column(primary_key=True)
    value_date: Mapped[date] = mapped_column(primary_key=True)
    value_eur: Mapped[Decimal]
