import math
from collections.abc import Hashable
from functools import cache, lru_cache
from typing import Any, NamedTuple

from sqlalchemy import Double, Select, bindparam, func, select

from arrivage.core.database import fetch_dicts
from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import CELL_LATITUDE_DEGREES, CELL_LONGITUDE_DEGREES, Bounds, expand_bounds_to_grid
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.filters import REPORT_FILTERS, STORE_FILTERS, get_filter_values, select_conditions
from arrivage.restocks.items import IS_REPORT_ACTIVE
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import MapViewport, ViewportQuery
from arrivage.stores.models import Store
from arrivage.stores.proximity import IS_IN_BOUNDS
from arrivage.stores.service import IS_ACTIVE
from arrivage.users.models import User

MAX_LISTED_STORES = 150
MAX_CLUSTERS_PER_AXIS = 14
# About 30 km. In a crowded city, the restocked stores keep their own pins.
MAX_CITY_SPAN_DEGREES = 0.4
MIN_SHARED_STEP_DEGREES = 0.25
SHARED_CLUSTER_LIFETIME_SECONDS = 15

Statement = Select[*tuple[Any, ...]]
Rows = list[dict[str, Any]]


class ViewportStatements(NamedTuple):
    store_count: Statement
    stores: Statement
    restocked_stores: Statement
    clusters: Statement
    shared_clusters: Statement


async def get_viewport(work: UnitOfWork, viewer: User, query: ViewportQuery) -> MapViewport:
    """The stores inside the bounds, or their counts on a coarse grid when there are too many."""
    if query.south > query.north or query.west > query.east:
        raise InvalidRequestError("south must not exceed north, nor west east", field="query.south")
    bounds = expand_bounds_to_grid(Bounds(query.south, query.west, query.north, query.east))
    filter_values = get_filter_values(query)
    statements = _build_statements(frozenset(filter_values))
    lat_step = _get_cluster_step(bounds.north - bounds.south, CELL_LATITUDE_DEGREES)
    lng_step = _get_cluster_step(bounds.east - bounds.west, CELL_LONGITUDE_DEGREES)
    parameters = {"now": work.now, "viewer_id": viewer.id, "lat_step": lat_step, "lng_step": lng_step}
    parameters |= filter_values | bounds._asdict()

    if (await work.session.execute(statements.store_count, parameters)).scalar_one() <= MAX_LISTED_STORES:
        return _build_viewport(await fetch_dicts(work.session, statements.stores, parameters), [])

    if min(lat_step, lng_step) >= MIN_SHARED_STEP_DEGREES and not query.followed_only:
        # A wide view reads most stores and is the same for all users, so its clusters are cached.
        cluster_cache = _get_cluster_cache(work.now.timestamp() // SHARED_CLUSTER_LIFETIME_SECONDS)
        key = (frozenset(query.product_types), frozenset(query.store_kinds), lat_step, lng_step)
        if key not in cluster_cache:
            cluster_cache[key] = await fetch_dicts(work.session, statements.shared_clusters, parameters)
        return _build_viewport([], [row for row in cluster_cache[key] if _is_in_bounds(row, bounds)])

    clusters = await fetch_dicts(work.session, statements.clusters, parameters)
    is_city = bounds.east - bounds.west <= MAX_CITY_SPAN_DEGREES
    if is_city and sum(cluster["restocked_store_count"] for cluster in clusters) <= MAX_LISTED_STORES:
        stores = await fetch_dicts(work.session, statements.restocked_stores, parameters)
        return _build_viewport(stores, _exclude_restocked_stores(clusters))
    return _build_viewport([], clusters)


def _build_viewport(stores: Rows, clusters: Rows) -> MapViewport:
    return MapViewport.model_validate({"stores": stores, "clusters": clusters})


def _is_in_bounds(cluster: dict[str, Any], bounds: Bounds) -> bool:
    return bool(
        bounds.south <= cluster["lat"] <= bounds.north and bounds.west <= cluster["lng"] <= bounds.east
    )


def _exclude_restocked_stores(clusters: Rows) -> Rows:
    return [
        {"lat": cluster["other_lat"], "lng": cluster["other_lng"], "store_count": store_count}
        for cluster in clusters
        if (store_count := cluster["store_count"] - cluster["restocked_store_count"])
    ]


@lru_cache(maxsize=1)
def _get_cluster_cache(_period_index: float) -> dict[Hashable, Rows]:
    """Each period gets an empty cache, which evicts the previous one."""
    return {}


def _get_cluster_step(span_degrees: float, cell_degrees: float) -> float:
    """A power of two of the cell, so that clusters stay in place while the map pans."""
    cell_count = max(1, span_degrees / cell_degrees / MAX_CLUSTERS_PER_AXIS)
    return math.ldexp(cell_degrees, math.ceil(math.log2(cell_count)))


@cache
def _build_statements(filter_names: frozenset[str]) -> ViewportStatements:
    reports = select(RestockReport.id).where(
        RestockReport.store_id == Store.id,
        IS_REPORT_ACTIVE,
        ~RestockReport.sold_out,
        *select_conditions(REPORT_FILTERS, filter_names),
    )
    restock_id = reports.order_by(RestockReport.created_at.desc()).limit(1).scalar_subquery()
    stores = select(Store.lat, Store.lng).where(IS_ACTIVE, *select_conditions(STORE_FILTERS, filter_names))
    # IS TRUE hides the bounds from their index, because the followed stores are fewer.
    is_in_bounds = IS_IN_BOUNDS.is_(True) if "followed_only" in filter_names else IS_IN_BOUNDS
    visible_stores = stores.where(is_in_bounds).limit(MAX_LISTED_STORES + 1)
    pins = visible_stores.add_columns(Store.id, Store.name, Store.kind, restock_id.label("restock_id"))
    points = stores.add_columns(
        reports.exists().label("is_restocked"),
        func.floor(Store.lat / bindparam("lat_step", type_=Double)).label("row_index"),
        func.floor(Store.lng / bindparam("lng_step", type_=Double)).label("column_index"),
    )
    return ViewportStatements(
        store_count=select(func.count()).select_from(visible_stores.subquery()),
        stores=pins,
        restocked_stores=pins.where(reports.exists()),
        clusters=_select_clusters(points.where(is_in_bounds), with_others=True),
        shared_clusters=_select_clusters(points.where(Store.lat.is_not(None)), with_others=False),
    )


def _select_clusters(points: Statement, *, with_others: bool) -> Statement:
    """`with_others` adds `other_lat` and `other_lng`, the centre of the stores that have no restock."""
    # Inlined, the subquery would repeat `is_restocked` in each aggregate.
    point = points.offset(0).subquery().c
    # A sum is faster than avg, which also accumulates the variance.
    clusters = select(
        (func.sum(point.lat) / func.count()).label("lat"),
        (func.sum(point.lng) / func.count()).label("lng"),
        func.count().label("store_count"),
        func.count().filter(point.is_restocked).label("restocked_store_count"),
    ).group_by(point.row_index, point.column_index)
    if not with_others:
        return clusters
    return clusters.add_columns(
        func.avg(point.lat).filter(~point.is_restocked).label("other_lat"),
        func.avg(point.lng).filter(~point.is_restocked).label("other_lng"),
    )
