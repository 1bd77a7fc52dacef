from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey
from arrivage.products.money import MAX_PRICE_EUR, MIN_PRICE_EUR


class PriceSighting(Base):
    __tablename__ = "price_sightings"
    __table_args__ = (
        Index(None, "store_id", "product_id", "created_at", postgresql_include=["price_eur", "hidden_at"]),
        Index(None, "product_id", "created_at", postgresql_include=["price_eur", "hidden_at"]),
        CheckConstraint(f"price_eur BETWEEN {MIN_PRICE_EUR} AND {MAX_PRICE_EUR}", name="price"),
    )

    id: Mapped[UuidPrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    price_eur: Mapped[Decimal]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # When the user entered the price on the device, which precedes its arrival for a queued write.
    created_at: Mapped[datetime]
    hidden_at: Mapped[datetime | None]
