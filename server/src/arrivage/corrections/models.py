from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey


class CorrectionTarget(StrEnum):
    STORE = "store"
    PRODUCT = "product"
    REPORT = "report"


class CorrectionField(StrEnum):
    NAME = "name"
    ADDRESS = "address"
    KIND = "kind"
    URL = "url"
    STATUS = "status"
    TYPE = "type"
    RRP_EUR = "rrp_eur"
    EAN = "ean"
    LEVEL = "level"
    PURCHASE_MODE = "purchase_mode"
    # The report is false. The proposed value is the author's explanation, and approval hides the report.
    VALIDITY = "validity"
    # The target is a pending store or an unlisted product, which approval publishes.
    CREATION = "creation"


class CorrectionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Correction(Base):
    __tablename__ = "corrections"
    __table_args__ = (
        Index(None, "author_id", "created_at"),
        Index("corrections_pending_idx", "created_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("(status = 'pending') = (decided_at IS NULL)", name="decision"),
        CheckConstraint("(status = 'rejected') = (rejection_reason IS NOT NULL)", name="rejection_reason"),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[CorrectionTarget]
    target_id: Mapped[UUID]
    # The name of the store or product at submission, which outlives a rejected creation.
    target_name: Mapped[str]
    field: Mapped[CorrectionField]
    proposed_value: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    status: Mapped[CorrectionStatus] = mapped_column(default=CorrectionStatus.PENDING)
    rejection_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
