from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.products.money import validate_price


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
