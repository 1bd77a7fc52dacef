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

Statement = Select[*tuple[Any, ...]]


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
    statements = _build_statements(FilterKey.from_filters(query))
    parameters = {
        "now": work.now,
        "viewer_id": viewer.id,
        "lat_step": _get_cluster_step(bounds.north - bounds.south, CELL_LATITUDE_DEGREES),
        "lng_step": _get_cluster_step(bounds.east - bounds.west, CELL_LONGITUDE_DEGREES),
        **bounds._asdict(),
    }

    async def fetch_rows(statement: Statement) -> list[dict[str, Any]]:
        result = await work.session.execute(statement, parameters)
        names = list(result.keys())
        return [dict(zip(names, row, strict=True)) for row in result]

    if await work.session.scalar(statements.store_count, parameters) <= MAX_LISTED_STORES:
        return MapViewport.model_validate({"stores": await fetch_rows(statements.stores), "clusters": []})
    if bounds.east - bounds.west <= MAX_CITY_SPAN_DEGREES:
        stores = await fetch_rows(statements.restocked_stores)
        if len(stores) <= MAX_LISTED_STORES:
            clusters = await fetch_rows(statements.clusters_without_restocks)
            return MapViewport.model_validate({"stores": stores, "clusters": clusters})
    return MapViewport.model_validate({"stores": [], "clusters": await fetch_rows(statements.clusters)})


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
