from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, HttpUrl, UrlConstraints, field_validator

from arrivage.core.events import Event
from arrivage.core.geo import Latitude, Longitude
from arrivage.core.pagination import MAX_PAGE_SIZE
from arrivage.core.schemas import ApiModel
from arrivage.products.models import ProductType
from arrivage.products.money import PriceInput
from arrivage.products.schemas import ProductSummary
from arrivage.restocks.models import PurchaseMode, StockLevel
from arrivage.stores.models import StoreKind
from arrivage.stores.schemas import NearbyStore
from arrivage.users.models import MAX_ALERT_RADIUS_KM

MAX_PRODUCTS_PER_REPORT = 20
MAX_URL_LENGTH = 2000


def refuse_credentials(url: HttpUrl) -> HttpUrl:
    if url.username or url.password:
        raise ValueError("must not contain a user name or a password")
    return url


ReportUrl = Annotated[HttpUrl, UrlConstraints(max_length=MAX_URL_LENGTH), AfterValidator(refuse_credentials)]


class VoteKind(StrEnum):
    CONFIRMED = "confirmed"
    SOLD_OUT = "sold_out"


class Channel(StrEnum):
    IN_STORE = "in_store"
    ONLINE = "online"


class NewReportProduct(ApiModel):
    product_id: UUID
    price_eur: PriceInput | None = None


class NewReport(ApiModel):
    id: UUID | None = Field(None, description="Lets the device recognise its pending report in the feed.")
    store_id: UUID
    products: list[NewReportProduct] = Field(min_length=1, max_length=MAX_PRODUCTS_PER_REPORT)
    level: StockLevel
    purchase_mode: PurchaseMode | None = None
    url: ReportUrl | None = None
    created_at: AwareDatetime | None = Field(None, description="When the user submitted it on the device.")

    @field_validator("products")
    @classmethod
    def refuse_repeated_product(cls, products: list[NewReportProduct]) -> list[NewReportProduct]:
        if len({product.product_id for product in products}) < len(products):
            raise ValueError("must not repeat a productId")
        return products


class ReportUpdate(ApiModel):
    """A moderator's change. A null field is left as it is."""

    level: StockLevel | None = None
    purchase_mode: PurchaseMode | None = None
    url: ReportUrl | None = None


class NewVote(ApiModel):
    kind: VoteKind
    created_at: AwareDatetime | None = Field(None, description="When the user voted on the device.")


class RestockedProduct(ProductSummary):
    price_eur: Decimal | None = Field(description="The latest price seen in the store during this restock.")
    gap_percent: int | None


class Restock(ApiModel):
    """A report as others see it. It never names the reporter, because it shows where someone was."""

    id: UUID
    store: NearbyStore
    products: list[RestockedProduct]
    level: StockLevel
    purchase_mode: PurchaseMode | None
    url: str | None = Field(description="Null unless it is on the store's verified domain or approved.")
    created_at: datetime
    expires_at: datetime
    confirmation_count: int
    last_confirmed_at: datetime | None
    sold_out: bool
    is_own: bool
    own_vote: VoteKind | None


class ReportResult(ApiModel):
    created: Restock | None = Field(description="Null when every product was a duplicate.")
    confirmed: list[Restock] = Field(description="The reports that already had some of the products.")


class RestockFilters(ApiModel):
    """A report must pass every filter. An empty list does not filter."""

    product_types: list[ProductType] = Field([], max_length=len(ProductType))
    store_kinds: list[StoreKind] = Field([], max_length=len(StoreKind))
    followed_only: bool = False


class FeedQuery(RestockFilters):
    channel: Channel | None = None
    purchase_modes: list[PurchaseMode] = Field([], max_length=len(PurchaseMode))
    product_id: UUID | None = None
    radius_km: int | None = Field(
        None, ge=1, le=MAX_ALERT_RADIUS_KM, description="The alert radius if absent."
    )
    limit: int = Field(20, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(None, max_length=400)


class ViewportQuery(RestockFilters):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class MapStore(ApiModel):
    id: UUID
    name: str
    kind: StoreKind
    lat: float
    lng: float
    restock_id: UUID | None = Field(description="The latest report that is neither expired nor sold out.")


class MapCluster(ApiModel):
    lat: float
    lng: float
    store_count: int
    restocked_store_count: int = 0


class MapViewport(ApiModel):
    stores: list[MapStore]
    clusters: list[MapCluster] = Field(description="The stores that are not listed, when there are too many.")


class FeedAddedEvent(Event):
    """Holds the whole item, so that no client has to fetch. The caller-specific fields are unset."""

    type: Literal["feed:added"] = "feed:added"
    restock: Restock


class FeedUpdatedEvent(Event):
    type: Literal["feed:updated"] = "feed:updated"
    id: UUID
    expires_at: datetime
    confirmation_count: int
    last_confirmed_at: datetime | None
    sold_out: bool


class FeedRemovedEvent(Event):
    type: Literal["feed:removed"] = "feed:removed"
    id: UUID
