"""The latest and median prices that the store and product screens show."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Numeric,
    Select,
    Uuid,
    bindparam,
    desc,
    func,
    select,
    true,
)

from arrivage.core.clock import PARIS
from arrivage.core.database import fetch_dicts
from arrivage.core.geo import Position
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.prices.schemas import DailyPrice, ProductDetail, ShelfPrice, StorePrice
from arrivage.products.models import Product
from arrivage.products.money import compute_gap_percent
from arrivage.products.schemas import CatalogueProduct
from arrivage.products.service import PRODUCT_SUMMARY_COLUMNS, get_product
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.proximity import IS_IN_RADIUS, ORIGIN_DISTANCE_KM, build_radius_parameters
from arrivage.stores.service import IS_ACTIVE, STORE_SUMMARY_COLUMNS, get_store

MEDIAN_WINDOW = timedelta(days=14)
HISTORY_DAYS = 30
MAX_STORES_PER_LIST = 50

PRODUCT_ID = bindparam("product_id", type_=Uuid)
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


def select_store_prices(store_condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """The stores that priced `product_id` since `history_start`, cheapest first."""
    stores = select(*STORE_SUMMARY_COLUMNS, ORIGIN_DISTANCE_KM.label("distance_km")).select_from(Store)
    statement = add_statistics(stores, Store.id.expression, PRODUCT_ID)
    columns = statement.selected_columns
    return (
        statement.where(IS_ACTIVE, store_condition, columns.latest_seen_at >= bindparam("history_start"))
        .order_by(func.coalesce(columns.median_price_eur, columns.latest_price_eur), "distance_km", Store.id)
        .limit(MAX_STORES_PER_LIST)
    )


def select_daily_prices() -> Select[*tuple[Any, ...]]:
    """One index range per day, which avoids converting and sorting the time of every sighting."""
    one_day = timedelta(days=1)
    last_midnight = bindparam("last_midnight", type_=DateTime)
    midnights = func.generate_series(last_midnight - (HISTORY_DAYS - 1) * one_day, last_midnight, one_day)
    days = select(midnights.label("midnight")).subquery()
    prices = (
        select(MEDIAN_PRICE, SIGHTING_COUNT)
        .where(
            PriceSighting.product_id == PRODUCT_ID,
            PriceSighting.created_at >= func.timezone(PARIS.key, days.c.midnight),
            PriceSighting.created_at < func.timezone(PARIS.key, days.c.midnight + one_day),
            IS_VISIBLE,
        )
        .lateral()
    )
    return (
        select(days.c.midnight.cast(Date).label("day"), *prices.c)
        .join_from(days, prices, prices.c.sighting_count > 0)
        .order_by("day")
    )


# Built once: building these statements takes as long as running them.
SELECT_SHELF_PRICES = add_statistics(
    select(*PRODUCT_SUMMARY_COLUMNS).select_from(Product), bindparam("store_id"), Product.id.expression
).order_by(desc("latest_seen_at"), Product.id)
SELECT_SHELF_PRICE = SELECT_SHELF_PRICES.where(Product.id == PRODUCT_ID)
SELECT_NEARBY_PRICES = select_store_prices(IS_IN_RADIUS)
SELECT_ONLINE_PRICES = select_store_prices(Store.kind == StoreKind.ONLINE)
SELECT_DAILY_PRICES = select_daily_prices()


def compute_gaps(row: dict[str, Any], rrp_eur: Decimal | None) -> dict[str, int | None]:
    return {
        "latest_gap_percent": compute_gap_percent(row["latest_price_eur"], rrp_eur),
        "median_gap_percent": compute_gap_percent(row["median_price_eur"], rrp_eur),
    }


async def list_shelf_prices(
    work: UnitOfWork, store_id: UUID, product_id: UUID | None = None
) -> list[ShelfPrice]:
    """The most recently priced product first."""
    rows = await fetch_dicts(
        work.session,
        SELECT_SHELF_PRICE if product_id else SELECT_SHELF_PRICES,
        {"store_id": store_id, "product_id": product_id, "window_start": work.now - MEDIAN_WINDOW},
    )
    if not rows:
        # Only an empty result can stand for an unknown store.
        await get_store(work, store_id)
    return [
        ShelfPrice.model_validate({**row, **compute_gaps(row, row["rrp_eur"]), "product": row})
        for row in rows
    ]


async def list_daily_prices(work: UnitOfWork, product_id: UUID, last_day: date) -> list[DailyPrice]:
    parameters = {"product_id": product_id, "last_midnight": datetime.combine(last_day, time())}
    rows = await fetch_dicts(work.session, SELECT_DAILY_PRICES, parameters)
    return [DailyPrice.model_validate(row) for row in rows]


async def get_product_detail(
    work: UnitOfWork, product_id: UUID, origin: Position, radius_km: int
) -> ProductDetail:
    product = await get_product(work, product_id)
    parameters = {
        "product_id": product_id,
        "window_start": work.now - MEDIAN_WINDOW,
        "history_start": work.now - timedelta(days=HISTORY_DAYS),
        **build_radius_parameters(origin, radius_km),
    }

    async def list_store_prices(statement: Select[*tuple[Any, ...]]) -> list[StorePrice]:
        return [
            StorePrice.model_validate({**row, **compute_gaps(row, product.rrp_eur), "store": row})
            for row in await fetch_dicts(work.session, statement, parameters)
        ]

    return ProductDetail(
        product=CatalogueProduct.model_validate(product),
        radius_km=radius_km,
        nearby_prices=await list_store_prices(SELECT_NEARBY_PRICES),
        online_prices=await list_store_prices(SELECT_ONLINE_PRICES),
        history=await list_daily_prices(work, product_id, work.now.astimezone(PARIS).date()),
    )
