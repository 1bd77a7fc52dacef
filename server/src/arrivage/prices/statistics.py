"""The latest and median prices that the store and product screens show."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Numeric,
    Row,
    Select,
    bindparam,
    desc,
    func,
    literal,
    select,
    true,
)

from arrivage.core.geo import Position, build_radius_condition
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.prices.schemas import DailyPrice, ProductDetail, ShelfPrice, StorePrice
from arrivage.products.models import Product
from arrivage.products.money import compute_gap_percent
from arrivage.products.schemas import CatalogueProduct, ProductSummary
from arrivage.products.service import PRODUCT_SUMMARY_COLUMNS, get_product
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import IS_ACTIVE, get_store, select_stores_from

MEDIAN_WINDOW = timedelta(days=14)
HISTORY_DAYS = 30
MAX_STORES_PER_LIST = 50
TIME_ZONE = ZoneInfo("Europe/Paris")

IS_VISIBLE = PriceSighting.hidden_at.is_(None)
# Selects the upper of two middle values, from the same sort as the lower one.
UPPER_MIDDLE_FRACTION = 0.5 + 1e-9
# The mean of the two middle values, because percentile_cont computes in binary floating point.
MEDIAN_PRICE = func.round(
    (
        func.percentile_disc(0.5).within_group(PriceSighting.price_eur)
        + func.percentile_disc(UPPER_MIDDLE_FRACTION).within_group(PriceSighting.price_eur)
    )
    * Decimal("0.5"),
    2,
    type_=Numeric(10, 2),
).label("median_price_eur")
SIGHTING_COUNT = func.count().label("sighting_count")


def add_statistics(
    statement: Select[*tuple[Any, ...]], store_id: ColumnElement[UUID], product_id: ColumnElement[UUID]
) -> Select[*tuple[Any, ...]]:
    """Add the columns of `PriceStatistics`, and drop the rows that have no sighting.

    Two index lookups per row, so the cost does not grow with the history. Binds `window_start`.
    """
    conditions = (PriceSighting.store_id == store_id, PriceSighting.product_id == product_id, IS_VISIBLE)
    latest = (
        select(
            PriceSighting.price_eur.label("latest_price_eur"),
            PriceSighting.created_at.label("latest_seen_at"),
        )
        .where(*conditions)
        .order_by(PriceSighting.created_at.desc())
        .limit(1)
        .lateral()
    )
    recent = (
        select(MEDIAN_PRICE, SIGHTING_COUNT)
        .where(*conditions, PriceSighting.created_at >= bindparam("window_start"))
        # Always true. It makes PostgreSQL skip the rows that `latest` has dropped.
        .where(PriceSighting.created_at <= latest.c.latest_seen_at)
        .lateral()
    )
    return statement.join(latest, true()).join(recent, true()).add_columns(*latest.c, *recent.c)


# Built once: building this statement takes longer than running it.
SHELF_PRICES_STATEMENT = add_statistics(
    select(*PRODUCT_SUMMARY_COLUMNS).select_from(Product), bindparam("store_id"), Product.id.expression
).order_by(desc("latest_seen_at"), Product.id)


def build_statistics(row: Row[*tuple[Any, ...]], rrp_eur: Decimal | None) -> dict[str, Any]:
    return {
        "latest_price_eur": row.latest_price_eur,
        "latest_gap_percent": compute_gap_percent(row.latest_price_eur, rrp_eur),
        "latest_seen_at": row.latest_seen_at,
        "median_price_eur": row.median_price_eur,
        "median_gap_percent": compute_gap_percent(row.median_price_eur, rrp_eur),
        "sighting_count": row.sighting_count,
    }


async def list_shelf_prices(
    work: UnitOfWork, store_id: UUID, product_id: UUID | None = None
) -> list[ShelfPrice]:
    """The most recently priced product first."""
    statement = (
        SHELF_PRICES_STATEMENT.where(Product.id == product_id) if product_id else SHELF_PRICES_STATEMENT
    )
    rows = await work.session.execute(
        statement, {"store_id": store_id, "window_start": work.now - MEDIAN_WINDOW}
    )
    prices = [
        ShelfPrice(product=ProductSummary.model_validate(row), **build_statistics(row, row.rrp_eur))
        for row in rows
    ]
    if not prices:
        # Only an empty result can stand for an unknown store.
        await get_store(work, store_id)
    return prices


async def list_store_prices(
    work: UnitOfWork, product: Product, origin: Position, store_condition: ColumnElement[bool]
) -> list[StorePrice]:
    """The stores that priced `product` in the last 30 days, cheapest first."""
    statement = add_statistics(
        select_stores_from(origin).select_from(Store), Store.id.expression, literal(product.id)
    )
    columns = statement.selected_columns
    rows = await work.session.execute(
        statement.where(
            IS_ACTIVE, store_condition, columns.latest_seen_at >= work.now - timedelta(days=HISTORY_DAYS)
        )
        .order_by(func.coalesce(columns.median_price_eur, columns.latest_price_eur), "distance_km", Store.id)
        .limit(MAX_STORES_PER_LIST),
        {"window_start": work.now - MEDIAN_WINDOW},
    )
    return [
        StorePrice(store=NearbyStore.model_validate(row), **build_statistics(row, product.rrp_eur))
        for row in rows
    ]


async def list_daily_prices(work: UnitOfWork, product_id: UUID, last_day: date) -> list[DailyPrice]:
    """One index range per day, which avoids converting and sorting the time of every sighting."""
    one_day = timedelta(days=1)
    last_midnight = literal(datetime.combine(last_day, time()), DateTime)
    midnights = func.generate_series(last_midnight - (HISTORY_DAYS - 1) * one_day, last_midnight, one_day)
    days = select(midnights.label("midnight")).subquery()
    prices = (
        select(MEDIAN_PRICE, SIGHTING_COUNT)
        .where(
            PriceSighting.product_id == product_id,
            PriceSighting.created_at >= func.timezone(TIME_ZONE.key, days.c.midnight),
            PriceSighting.created_at < func.timezone(TIME_ZONE.key, days.c.midnight + one_day),
            IS_VISIBLE,
        )
        .lateral()
    )
    rows = await work.session.execute(
        select(days.c.midnight.cast(Date).label("day"), *prices.c)
        .join_from(days, prices, prices.c.sighting_count > 0)
        .order_by("day")
    )
    return [DailyPrice.model_validate(row) for row in rows]


async def get_product_detail(
    work: UnitOfWork, product_id: UUID, origin: Position, radius_km: int
) -> ProductDetail:
    product = await get_product(work, product_id)
    is_nearby = build_radius_condition(Store.lat, Store.lng, origin, radius_km)
    return ProductDetail(
        product=CatalogueProduct.model_validate(product),
        radius_km=radius_km,
        nearby_prices=await list_store_prices(work, product, origin, is_nearby),
        online_prices=await list_store_prices(work, product, origin, Store.kind == StoreKind.ONLINE),
        history=await list_daily_prices(work, product_id, work.now.astimezone(TIME_ZONE).date()),
    )
