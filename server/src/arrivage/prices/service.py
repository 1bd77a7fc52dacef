from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from arrivage.core.errors import InvalidRequestError, RateLimitedError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.prices.schemas import NewPriceSighting, ShelfPrice
from arrivage.prices.statistics import HISTORY_DAYS, list_shelf_prices
from arrivage.products.money import validate_price
from arrivage.products.service import get_product
from arrivage.stores.service import get_active_store


class PriceTooOldError(InvalidRequestError):
    code = "price_too_old"


class TooManyPricesError(RateLimitedError):
    code = "too_many_prices"


SIGHTING_RATE_LIMIT = RateLimit("price sightings", 20, timedelta(hours=1), TooManyPricesError)


async def record_sightings(
    work: UnitOfWork,
    *,
    reporter_id: UUID,
    store_id: UUID,
    prices_by_product_id: Mapping[UUID, Decimal],
    created_at: datetime,
) -> dict[UUID, PriceSighting]:
    """Store prices and return them by product id. The caller checks the ids and the rate limit."""
    sightings = {
        product_id: PriceSighting(
            store_id=store_id,
            product_id=product_id,
            price_eur=validate_price(price_eur),
            reporter_id=reporter_id,
            created_at=created_at,
        )
        for product_id, price_eur in prices_by_product_id.items()
    }
    work.session.add_all(sightings.values())
    await work.session.flush()
    return sightings


async def report_price(work: UnitOfWork, reporter_id: UUID, sighting: NewPriceSighting) -> ShelfPrice:
    """Store a price, and return the updated prices of that product in that store."""
    created_at = min(sighting.created_at or work.now, work.now)
    if created_at < work.now - timedelta(days=HISTORY_DAYS):
        raise PriceTooOldError(f"createdAt is more than {HISTORY_DAYS} days ago", max_days=HISTORY_DAYS)
    await get_active_store(work, sighting.store_id)
    await get_product(work, sighting.product_id)
    await consume_rate_limit(work, SIGHTING_RATE_LIMIT, reporter_id)
    await record_sightings(
        work,
        reporter_id=reporter_id,
        store_id=sighting.store_id,
        prices_by_product_id={sighting.product_id: sighting.price_eur},
        created_at=created_at,
    )
    (shelf_price,) = await list_shelf_prices(work, sighting.store_id, sighting.product_id)
    return shelf_price
