from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import AwareDatetime, Field

from arrivage.core.schemas import ApiModel
from arrivage.products.money import PriceInput
from arrivage.products.schemas import CatalogueProduct, ProductSummary
from arrivage.stores.schemas import NearbyStore


class NewPriceSighting(ApiModel):
    store_id: UUID
    product_id: UUID
    price_eur: PriceInput
    created_at: AwareDatetime | None = Field(None, description="When the user entered it. Default: now.")


class PriceStatistics(ApiModel):
    """The prices of one product in one store. A gap is null when the product has no RRP."""

    latest_price_eur: Decimal
    latest_gap_percent: int | None
    latest_seen_at: AwareDatetime
    median_price_eur: Decimal | None = Field(description="Null when the last 14 days have no sighting.")
    median_gap_percent: int | None
    sighting_count: int = Field(description="In the last 14 days.")


class ShelfPrice(PriceStatistics):
    product: ProductSummary


class StorePrice(PriceStatistics):
    store: NearbyStore


class DailyPrice(ApiModel):
    day: date
    median_price_eur: Decimal
    sighting_count: int


class ProductDetail(ApiModel):
    product: CatalogueProduct
    radius_km: int
    nearby_prices: list[StorePrice]
    online_prices: list[StorePrice]
    history: list[DailyPrice] = Field(description="Across all stores, for the days that have a sighting.")
