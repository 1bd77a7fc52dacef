from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey

REPORT_LIFETIME = timedelta(hours=6)
CONFIRMATION_EXTENSION = timedelta(hours=2)
MAX_REPORT_LIFETIME = timedelta(hours=24)
MERGE_WINDOW = timedelta(minutes=30)


class StockLevel(StrEnum):
    FEW = "few"
    MANY = "many"


class PurchaseMode(StrEnum):
    IN_STOCK = "in_stock"
    PREORDER = "preorder"
    RAFFLE = "raffle"
    INVITATION = "invitation"


class UrlStatus(StrEnum):
    # On the store's verified domain when reported, and shown for as long as that remains true.
    STORE_DOMAIN = "store_domain"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class RestockReport(Base):
    __tablename__ = "restock_reports"
    __table_args__ = (
        Index(None, "store_id", "created_at"),
        Index("restock_reports_feed_idx", "created_at", "id", postgresql_where=text("NOT expired")),
        Index("restock_reports_unexpired_idx", "store_id", postgresql_where=text("NOT expired")),
        Index(
            "restock_reports_undispatched_idx",
            "created_at",
            postgresql_where=text("alerts_dispatched_at IS NULL"),
        ),
        Index(
            "restock_reports_pending_url_idx", "created_at", postgresql_where=text("url_status = 'pending'")
        ),
        CheckConstraint("(url IS NULL) = (url_status IS NULL)", name="url_status"),
    )

    id: Mapped[UuidPrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"))
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    level: Mapped[StockLevel]
    # Set for an online retailer, and only then.
    purchase_mode: Mapped[PurchaseMode | None]
    url: Mapped[str | None]
    url_status: Mapped[UrlStatus | None]
    # When the user submitted the report on the device, which precedes its arrival for a queued write.
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Set by a periodic job, to keep the feed's index small. Reads also filter on expires_at.
    expired: Mapped[bool] = mapped_column(server_default="false")
    confirmation_count: Mapped[int] = mapped_column(server_default="0")
    last_confirmed_at: Mapped[datetime | None]
    sold_out: Mapped[bool] = mapped_column(server_default="false")
    hidden_at: Mapped[datetime | None]
    # Null while alerts are due.
    alerts_dispatched_at: Mapped[datetime | None]


class RestockProduct(Base):
    __tablename__ = "restock_products"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("restock_reports.id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sort_index: Mapped[int] = mapped_column(server_default="0")


class RestockVote(Base):
    __tablename__ = "restock_votes"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("restock_reports.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Stays set after an opposite vote, so that a user never adds a second confirmation.
    confirmed_at: Mapped[datetime | None]
    # Cleared by a later confirmation.
    sold_out_at: Mapped[datetime | None]
