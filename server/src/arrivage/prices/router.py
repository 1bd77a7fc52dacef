from uuid import UUID

from fastapi import APIRouter

from arrivage.core.dependencies import Work
from arrivage.prices import service, statistics
from arrivage.prices.schemas import NewPriceSighting, ProductDetail, ShelfPrice
from arrivage.stores.dependencies import Origin
from arrivage.users.dependencies import CurrentUser, Idempotency

router = APIRouter(tags=["prices"])


@router.post("/prices", status_code=201)
async def report_price(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewPriceSighting
) -> ShelfPrice:
    return await idempotency.run_once(ShelfPrice, lambda: service.report_price(work, user.id, body))


@router.get("/stores/{store_id}/prices")
async def list_shelf_prices(_user: CurrentUser, work: Work, store_id: UUID) -> list[ShelfPrice]:
    return await statistics.list_shelf_prices(work, store_id)


@router.get("/products/{product_id}")
async def get_product(user: CurrentUser, origin: Origin, work: Work, product_id: UUID) -> ProductDetail:
    """The product with its prices online, within the user's alert radius, and over 30 days."""
    return await statistics.get_product_detail(work, product_id, origin, user.alert_radius_km)
