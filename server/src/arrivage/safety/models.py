from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey


class AbuseTargetType(StrEnum):
    USER = "user"
    MESSAGE = "message"
    RESTOCK_REPORT = "restock_report"


class AbuseReason(StrEnum):
    SCAM = "scam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    FALSE_INFORMATION = "false_information"
    OTHER = "other"


class AbuseReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class AbuseReport(Base):
    __tablename__ = "abuse_reports"
    __table_args__ = (
        Index(None, "status", "created_at"),
        CheckConstraint("(message_id IS NOT NULL) = (target_type = 'message')", name="message"),
        CheckConstraint("(restock_report_id IS NOT NULL) = (target_type = 'restock_report')", name="restock"),
        CheckConstraint("target_user_id IS NOT NULL OR target_type = 'restock_report'", name="target_user"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    target_type: Mapped[AbuseTargetType]
    # The reported user, or the author of the reported content. Null for an anonymised restock report.
    target_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"), index=True)
    restock_report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("restock_reports.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[AbuseReason]
    comment: Mapped[str] = mapped_column(default="")
    status: Mapped[AbuseReportStatus] = mapped_column(default=AbuseReportStatus.OPEN)
    created_at: Mapped[datetime]
