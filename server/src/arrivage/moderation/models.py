from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey


class AuditAction(StrEnum):
    APPROVED = "approved"
    REJECTED = "rejected"
    HIDDEN = "hidden"
    RESTORED = "restored"
    SUSPENDED = "suspended"
    REINSTATED = "reinstated"
    CREATED = "created"
    UPDATED = "updated"


class AuditSubject(StrEnum):
    CORRECTION = "correction"
    ABUSE_REPORT = "abuse_report"
    REPORT_LINK = "report_link"
    STORE_LINK = "store_link"
    MEETING_PLACE = "meeting_place"
    RESTOCK_REPORT = "restock_report"
    PRICE = "price"
    MESSAGE = "message"
    DISPLAY_NAME = "display_name"
    ACCOUNT = "account"
    STORE = "store"
    PRODUCT = "product"


class AuditEntry(Base):
    """One action of a moderator. It copies no user's name or message, so that it can outlive an account."""

    __tablename__ = "audit_entries"

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    action: Mapped[AuditAction]
    subject: Mapped[AuditSubject]
    # Never a user's id: it is null for an account or a display name.
    subject_id: Mapped[UUID | None]
    # The name of the store or product at the time.
    subject_name: Mapped[str | None]
    # The user concerned, or the author of the content.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # A list of `schemas.FieldChange`.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Free text that may name `user_id`, so the deletion of that account clears it.
    reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


class HiddenDisplayName(Base):
    """The name is hidden for as long as the user keeps `replacement_name`."""

    __tablename__ = "hidden_display_names"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    original_name: Mapped[str]
    replacement_name: Mapped[str]
    hidden_at: Mapped[datetime]
