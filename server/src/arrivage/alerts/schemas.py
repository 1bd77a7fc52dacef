from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from arrivage.core.events import Event
from arrivage.core.pagination import Page
from arrivage.core.schemas import ApiModel
from arrivage.products.models import ProductType
from arrivage.restocks.models import PurchaseMode
from arrivage.restocks.schemas import Restock
from arrivage.users.models import MAX_ALERT_RADIUS_KM

WallClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["22:30"])]


class QuietHours(ApiModel):
    """Europe/Paris time. `start` is included and `end` is not; the period may cross midnight."""

    start: WallClockTime
    end: WallClockTime

    @model_validator(mode="after")
    def refuse_empty_period(self) -> Self:
        if self.start == self.end:
            raise ValueError("start and end must differ")
        return self


class AlertSettings(ApiModel):
    radius_km: int = Field(ge=1, le=MAX_ALERT_RADIUS_KM)
    product_types: list[ProductType] = Field(max_length=len(ProductType))
    purchase_modes: list[PurchaseMode] = Field(max_length=len(PurchaseMode))
    quiet_hours: QuietHours | None
    max_gap_percent: int | None = Field(ge=-50, le=500)
    email_enabled: bool = Field(description="Email each alert that finds the app closed.")


class InboxAlert(ApiModel):
    """A user has at most one alert per report, so `restock.id` identifies it."""

    restock: Restock
    created_at: datetime
    is_read: bool


class AlertInbox(Page[InboxAlert]):
    unread_count: int


class AlertReadRequest(ApiModel):
    report_id: UUID | None = Field(None, description="Only the alert of this report.")
    until: AwareDatetime | None = Field(None, description="Only the alerts created at or before this time.")


class UnreadAlertCount(ApiModel):
    unread_count: int


class RestockNewEvent(Event):
    """One payload serves all recipients, so `distanceKm` is null. It can repeat after a worker failure."""

    type: Literal["restock:new"] = "restock:new"
    alert: InboxAlert
