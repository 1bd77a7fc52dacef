from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base, UuidPrimaryKey
from arrivage.core.geo import Position
from arrivage.core.schemas import Country, Language

DEFAULT_ALERT_RADIUS_KM = 10
MAX_ALERT_RADIUS_KM = 50


class Role(StrEnum):
    COLLECTOR = "collector"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "home_lat",
            "home_lng",
            postgresql_include=["id", "birth_year", "birthday_confirmed_year", "suspended_at"],
        ),
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        CheckConstraint("email IS NOT NULL OR apple_subject IS NOT NULL", name="identity"),
        CheckConstraint(f"alert_radius_km BETWEEN 1 AND {MAX_ALERT_RADIUS_KM}", name="alert_radius"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    encrypted_apple_refresh_token: Mapped[str | None]
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.FR)
    role: Mapped[Role] = mapped_column(default=Role.COLLECTOR)
    birth_year: Mapped[int]
    # The calendar year in which the user stated that their birthday had passed.
    birthday_confirmed_year: Mapped[int | None]

    # The centre of the home cell plus the offset. No exact position is ever stored.
    home_lat: Mapped[float]
    home_lng: Mapped[float]
    home_cell_id: Mapped[str]
    home_area_name: Mapped[str]
    home_country: Mapped[Country]
    offset_north_km: Mapped[float]
    offset_east_km: Mapped[float]
    alert_radius_km: Mapped[int] = mapped_column(default=DEFAULT_ALERT_RADIUS_KM)

    completed_trade_count: Mapped[int] = mapped_column(default=0)
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def home(self) -> Position:
        return Position(lat=self.home_lat, lng=self.home_lng)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
