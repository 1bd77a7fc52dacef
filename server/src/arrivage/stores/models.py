from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey
from arrivage.core.edited_fields import EditableRow
from arrivage.core.schemas import Country


class StoreKind(StrEnum):
    SPECIALIST = "specialist"
    SUPERMARKET = "supermarket"
    TOY = "toy"
    ONLINE = "online"


class StoreStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    CLOSED = "closed"


class Store(EditableRow, Base):
    __tablename__ = "stores"
    __table_args__ = (
        Index(None, "lat", "lng", postgresql_include=["id", "kind", "status"]),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
        CheckConstraint("num_nulls(lat, lng) = CASE WHEN kind = 'online' THEN 2 ELSE 0 END", name="position"),
        CheckConstraint("url IS NOT NULL OR NOT url_verified", name="verified_url"),
        CheckConstraint("kind <> 'online' OR NOT verified_public", name="meeting_place"),
    )

    id: Mapped[UuidPrimaryKey]
    # The identity of the row in its data source, such as "osm:node/42". Null for a store that a user added.
    source_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    kind: Mapped[StoreKind] = mapped_column(index=True)
    country: Mapped[Country]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Empty for an online retailer.
    address: Mapped[str]
    url: Mapped[str | None]
    url_verified: Mapped[bool] = mapped_column(server_default="false")
    verified_public: Mapped[bool] = mapped_column(server_default="false")
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.ACTIVE)
    # normalize_text of the name and the address.
    search_text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class StoreFollow(Base):
    __tablename__ = "store_follows"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(
        ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True, index=True
    )
