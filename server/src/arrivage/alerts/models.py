from datetime import datetime, time
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base


class AlertPreference(Base):
    """A user without a row has the defaults, which suppress nothing. The radius is `User.alert_radius_km`."""

    __tablename__ = "alert_preferences"
    __table_args__ = (
        CheckConstraint("(quiet_start IS NULL) = (quiet_end IS NULL)", name="quiet_hours_complete"),
        CheckConstraint("quiet_start <> quiet_end", name="quiet_hours_not_empty"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    product_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    purchase_modes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Wall-clock times in Europe/Paris.
    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    max_gap_percent: Mapped[int | None]
    email_enabled: Mapped[bool]


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index("alerts_email_due_idx", "created_at", postgresql_where=text("is_email_due")),)

    # A fan-out appends to the primary key. It touches every page of the index on user_id, which is small
    # because PostgreSQL stores each user's id once.
    # report_id has no foreign key, whose check per row takes a third of a fan-out. Reads join the report,
    # so the alerts of a deleted one are invisible until their retention ends.
    report_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(server_default="false")
    is_email_due: Mapped[bool] = mapped_column(server_default="false")
