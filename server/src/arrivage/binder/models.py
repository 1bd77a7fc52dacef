from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base

MAX_QUANTITY = 99_999


class Condition(StrEnum):
    """From the best to the worst."""

    NM = "NM"
    EX = "EX"
    GD = "GD"
    PL = "PL"
    PO = "PO"


class CardLanguage(StrEnum):
    FR = "fr"
    EN = "en"
    DE = "de"
    ES = "es"
    IT = "it"
    PT = "pt"
    OTHER = "other"


class UserCardRow:
    """The key prefix of the tables that sync reads, and the binder revision of the row's last change."""

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(server_default="0")


class BinderItem(UserCardRow, Base):
    """Identical copies of a card. Write through `service.apply_changes`, or devices miss the change."""

    __tablename__ = "binder_items"
    __table_args__ = (
        CheckConstraint(f"quantity BETWEEN 1 AND {MAX_QUANTITY}", name="quantity"),
        CheckConstraint("trade_quantity BETWEEN 0 AND quantity", name="trade_quantity"),
        Index(
            "binder_items_for_trade_idx",
            "card_id",
            postgresql_include=["user_id", "language"],
            postgresql_where=text("trade_quantity > 0"),
        ),
    )

    # A `CardVariant.key`, or the imported text of a variant that the catalogue lacks.
    variant: Mapped[str] = mapped_column(primary_key=True)
    condition: Mapped[Condition] = mapped_column(primary_key=True)
    language: Mapped[CardLanguage] = mapped_column(primary_key=True)
    # Free text such as "PSA 10"; empty for an ungraded copy.
    grade: Mapped[str] = mapped_column(primary_key=True, server_default="")
    quantity: Mapped[int]
    trade_quantity: Mapped[int] = mapped_column(server_default="0")
    added_on: Mapped[date] = mapped_column(server_default=func.current_date())


class WantItem(UserCardRow, Base):
    __tablename__ = "want_items"
    __table_args__ = (
        CheckConstraint("max_price_eur > 0", name="max_price"),
        Index(None, "card_id"),
    )

    # None accepts every language.
    language: Mapped[CardLanguage | None]
    max_price_eur: Mapped[Decimal | None]
    added_on: Mapped[date] = mapped_column(server_default=func.current_date())


class BinderTombstone(UserCardRow, Base):
    """The latest deletion of an item or a want of this card, which sync would otherwise not see."""

    __tablename__ = "binder_tombstones"


class BinderRevision(Base):
    """A counter per user. Its row lock makes revisions commit in order."""

    __tablename__ = "binder_revisions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    revision: Mapped[int]
