import math
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import Double, Select, bindparam, func, select

from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import CELL_LATITUDE_DEGREES, CELL_LONGITUDE_DEGREES
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.bounds import Bounds, expand_bounds_to_grid
from arrivage.restocks.filters import IS_IN_BOUNDS, FilterKey, build_report_conditions, build_store_conditions
from arrivage.restocks.items import IS_ACTIVE
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import MapViewport, ViewportQuery
from arrivage.stores.models import Store, StoreStatus
from arrivage.users.models import User

MAX_LISTED_STORES = 150
MAX_CLUSTERS_PER_AXIS = 14
# About 30 km. In a crowded city, the restocked stores keep their own pins.
MAX_CITY_SPAN_DEGREES = 0.4
MIN_SHARED_STEP_DEGREES = 0.25
SHARED_CLUSTER_LIFETIME_SECONDS = 15
WORLD_BOUNDS = Bounds(south=-90, west=-180, north=90, east=180)

Statement = Select[*tuple[Any, ...]]
Rows = list[dict[str, Any]]


class ViewportStatements(NamedTuple):
    store_count: Statement
    stores: Statement
    restocked_stores: Statement
    clusters: Statement
    clusters_without_restocks: Statement


async def get_viewport(work: UnitOfWork, viewer: User, query: ViewportQuery) -> MapViewport:
    """The stores inside the bounds, or their counts on a coarse grid when there are too many."""
    if query.south > query.north or query.west > query.east:
        raise InvalidRequestError("south must not exceed north, nor west east", field="query.south")
    bounds = expand_bounds_to_grid(Bounds(query.south, query.west, query.north, query.east))
    filters = FilterKey.from_filters(query)
    statements = _build_statements(filters)
    parameters: dict[str, Any] = {
        "now": work.now,
        "viewer_id": viewer.id,
        "lat_step": _get_cluster_step(bounds.north - bounds.south, CELL_LATITUDE_DEGREES),
        "lng_step": _get_cluster_step(bounds.east - bounds.west, CELL_LONGITUDE_DEGREES),
        **bounds._asdict(),
    }

    store_count = (await work.session.execute(statements.store_count, parameters)).scalar_one()
    if store_count <= MAX_LISTED_STORES:
        stores = await _fetch_rows(work, statements.stores, parameters)
        return MapViewport.model_validate({"stores": stores, "clusters": []})

    if bounds.east - bounds.west <= MAX_CITY_SPAN_DEGREES:
        stores = await _fetch_rows(work, statements.restocked_stores, parameters)
        if len(stores) <= MAX_LISTED_STORES:
            clusters = await _fetch_rows(work, statements.clusters_without_restocks, parameters)
            return MapViewport.model_validate({"stores": stores, "clusters": clusters})

    is_wide = min(parameters["lat_step"], parameters["lng_step"]) >= MIN_SHARED_STEP_DEGREES
    if is_wide and not filters.followed_only:
        clusters = [
            cluster
            for cluster in await _get_shared_clusters(work, filters, parameters)
            if bounds.south <= cluster["lat"] <= bounds.north and bounds.west <= cluster["lng"] <= bounds.east
        ]
    else:
        clusters = await _fetch_rows(work, statements.clusters, parameters)
    return MapViewport.model_validate({"stores": [], "clusters": clusters})


async def _fetch_rows(work: UnitOfWork, statement: Statement, parameters: dict[str, Any]) -> Rows:
    result = await work.session.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result]


async def _get_shared_clusters(work: UnitOfWork, filters: FilterKey, parameters: dict[str, Any]) -> Rows:
    """Every store's cluster. A wide view reads most stores and is the same for all users, so it is cached."""
    cache = _get_cluster_cache(work.now.timestamp() // SHARED_CLUSTER_LIFETIME_SECONDS)
    key = (filters, parameters["lat_step"], parameters["lng_step"])
    if key not in cache:
        statement = _build_statements(filters).clusters
        cache[key] = await _fetch_rows(work, statement, parameters | WORLD_BOUNDS._asdict())
    return cache[key]


@lru_cache(maxsize=1)
def _get_cluster_cache(_period_index: float) -> dict[tuple[FilterKey, float, float], Rows]:
    """Each period gets an empty cache, which evicts the previous one."""
    return {}


def _get_cluster_step(span_degrees: float, cell_degrees: float) -> float:
    """A power of two of the cell, so that clusters stay in place while the map pans."""
    cell_count = max(1, span_degrees / cell_degrees / MAX_CLUSTERS_PER_AXIS)
    return math.ldexp(cell_degrees, math.ceil(math.log2(cell_count)))


@lru_cache
def _build_statements(filters: FilterKey) -> ViewportStatements:
    in_stock_conditions = (IS_ACTIVE, ~RestockReport.sold_out, *build_report_conditions(filters))
    own_reports = select(RestockReport.id).where(RestockReport.store_id == Store.id, *in_stock_conditions)
    restock_id = own_reports.order_by(RestockReport.created_at.desc()).limit(1).scalar_subquery()
    is_restocked = Store.id.in_(select(RestockReport.store_id).where(*in_stock_conditions))

    visible_stores = select(Store.id).where(
        IS_IN_BOUNDS, Store.status == StoreStatus.ACTIVE, *build_store_conditions(filters)
    )
    listed_stores = visible_stores.limit(MAX_LISTED_STORES + 1)
    stores = listed_stores.add_columns(
        Store.name, Store.kind, Store.lat, Store.lng, restock_id.label("restock_id")
    )
    clusters = visible_stores.with_only_columns(
        # Faster than avg, which also accumulates the variance.
        (func.sum(Store.lat) / func.count()).label("lat"),
        (func.sum(Store.lng) / func.count()).label("lng"),
        func.count().label("store_count"),
    ).group_by(
        func.floor(Store.lat / bindparam("lat_step", type_=Double)),
        func.floor(Store.lng / bindparam("lng_step", type_=Double)),
    )
    return ViewportStatements(
        store_count=select(func.count()).select_from(listed_stores.subquery()),
        stores=stores,
        restocked_stores=stores.where(own_reports.exists()),
        clusters=clusters.add_columns(func.count().filter(is_restocked).label("restocked_store_count")),
        clusters_without_restocks=clusters.where(~own_reports.exists()),
    )
