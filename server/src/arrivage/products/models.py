from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey
from arrivage.core.edited_fields import EditableRow


class ProductType(StrEnum):
    DISPLAY = "display"
    ETB = "etb"
    BOX = "box"
    BOOSTER = "booster"
    OTHER = "other"


class Product(EditableRow, Base):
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

    @property
    def is_published(self) -> bool:
        """False for a user's suggestion that no moderator has listed yet."""
        return self.listed or self.source_key is not None or "listed" in self.edited_fields
