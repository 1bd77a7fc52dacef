from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from arrivage.core.schemas import ApiModel
from arrivage.corrections.schemas import CorrectionSummary
from arrivage.moderation.models import AuditAction, AuditSubject
from arrivage.products.schemas import CatalogueProduct
from arrivage.restocks.models import PurchaseMode, StockLevel
from arrivage.safety.models import AbuseReason, AbuseTargetType
from arrivage.stores.models import StoreStatus
from arrivage.stores.schemas import NearbyStore, StoreSummary

Reason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class QueueSection(StrEnum):
    ABUSE = "abuse"
    CORRECTIONS = "corrections"
    LINKS = "links"
    STORES = "stores"


class QueueItemKind(StrEnum):
    CORRECTION = "correction"
    ABUSE_REPORT = "abuse_report"
    REPORT_LINK = "report_link"
    STORE_LINK = "store_link"
    MEETING_PLACE = "meeting_place"


class RestrictionType(StrEnum):
    """An account is suspended; anything else is hidden."""

    RESTOCK_REPORT = "restock_report"
    PRICE = "price"
    MESSAGE = "message"
    DISPLAY_NAME = "display_name"
    ACCOUNT = "account"


class ChangedField(StrEnum):
    NAME = "name"
    ADDRESS = "address"
    KIND = "kind"
    URL = "url"
    URL_VERIFIED = "url_verified"
    VERIFIED_PUBLIC = "verified_public"
    STATUS = "status"
    LAT = "lat"
    LNG = "lng"
    TYPE = "type"
    SET_NAME = "set_name"
    RRP_EUR = "rrp_eur"
    EAN = "ean"
    LISTED = "listed"
    LEVEL = "level"
    PURCHASE_MODE = "purchase_mode"
    PRICE_EUR = "price_eur"


class QueueCounts(ApiModel):
    abuse: int = 0
    corrections: int = 0
    links: int = 0
    stores: int = 0


class ModeratedStore(StoreSummary):
    status: StoreStatus
    url: str | None = Field(description="Verified or not.")


class StoreSearchResult(NearbyStore):
    status: StoreStatus


class ModeratedReport(ApiModel):
    id: UUID
    store_name: str
    product_names: list[str]
    level: StockLevel
    purchase_mode: PurchaseMode | None
    url: str | None
    confirmation_count: int
    created_at: datetime
    hidden_at: datetime | None


class ModeratedPrice(ApiModel):
    id: UUID
    product_name: str
    price_eur: Decimal
    created_at: datetime
    hidden_at: datetime | None


class StoreContent(ApiModel):
    store: ModeratedStore
    reports: list[ModeratedReport]
    prices: list[ModeratedPrice]


class BaseQueueItem(ApiModel):
    id: UUID
    queued_at: datetime


class CorrectionItem(BaseQueueItem):
    kind: Literal["correction"] = "correction"
    correction: CorrectionSummary
    url: str | None = Field(description="A proposed link, which an approval that names it also verifies.")
    current_value: str | None = None
    store: ModeratedStore | None = None
    product: CatalogueProduct | None = None
    report: ModeratedReport | None = None
    similar_stores: list[NearbyStore] = Field([], description="Possible duplicates of a new store.")


class ReportedUser(ApiModel):
    display_name: str
    is_suspended: bool
    actioned_report_count: int


class ReportedMessage(ApiModel):
    body: str
    sent_at: datetime
    is_by_reported_user: bool


class AbuseReportItem(BaseQueueItem):
    kind: Literal["abuse_report"] = "abuse_report"
    target_type: AbuseTargetType
    reason: AbuseReason
    comment: str
    user: ReportedUser | None
    messages: list[ReportedMessage] = Field(description="The reported message, last, after its context.")
    report: ModeratedReport | None


class LinkItem(BaseQueueItem):
    kind: Literal["report_link", "store_link"]
    url: str
    store: ModeratedStore
    report: ModeratedReport | None = None


class MeetingPlaceItem(BaseQueueItem):
    kind: Literal["meeting_place"] = "meeting_place"
    store: ModeratedStore
    request_count: int = Field(description="The users who requested it for a trade.")


QueueItem = CorrectionItem | AbuseReportItem | LinkItem | MeetingPlaceItem


class QueuePage(ApiModel):
    items: list[QueueItem]
    next_cursor: str | None


class Justification(ApiModel):
    reason: Reason


class Decision(ApiModel):
    """An abuse report is approved with `hideContent`, `suspendUser` or both, and a reason."""

    approved: bool
    reason: Reason | None = None
    url: str | None = Field(None, max_length=2100, description="For a link: the URL that was examined.")
    hide_content: bool = False
    suspend_user: bool = False

    @model_validator(mode="after")
    def require_reason(self) -> Self:
        if self.reason is None and (not self.approved or self.hide_content or self.suspend_user):
            raise ValueError("reason is required to reject, hide or suspend")
        return self


class FieldChange(ApiModel):
    field: ChangedField
    previous_value: str | None = None
    value: str | None


class Restriction(ApiModel):
    type: RestrictionType
    target_id: UUID


class AuditLogEntry(ApiModel):
    id: UUID
    action: AuditAction
    subject: AuditSubject
    subject_name: str | None = Field(description="A store, a product or a user; null for a deleted user.")
    moderator_name: str | None
    changes: list[FieldChange]
    reason: str | None
    created_at: datetime
    restriction: Restriction | None = Field(description="Set while this hiding or suspension is in effect.")
