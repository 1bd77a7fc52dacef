from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey


class ProductType(StrEnum):
    DISPLAY = "display"
    ETB = "etb"
    BOX = "box"
    BOOSTER = "booster"
    OTHER = "other"


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (CheckConstraint("rrp_eur > 0", name="rrp"),)

    id: Mapped[UuidPrimaryKey]
    # The normalized name in the product list. Null for a product that a moderator added.
    source_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    type: Mapped[ProductType]
    set_name: Mapped[str | None]
    rrp_eur: Mapped[Decimal | None]
    # True for an observed launch price, or for the recommended price of the product's subtype.
    rrp_estimated: Mapped[bool] = mapped_column(server_default="false")
    ean: Mapped[str | None]
    release_date: Mapped[date | None]
    # False once the product has left the product list. Its reports and prices remain.
    listed: Mapped[bool] = mapped_column(server_default="true")
    # The columns that a moderator has set, which a reload leaves alone.
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
