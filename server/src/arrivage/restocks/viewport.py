import math
from typing import Any

from sqlalchemy import Double, Select, bindparam, func, select

from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import CELL_LATITUDE_DEGREES, CELL_LONGITUDE_DEGREES
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.bounds import Bounds, expand_bounds_to_grid
from arrivage.restocks.feed import IS_IN_BOUNDS, build_product_type_condition, build_store_conditions
from arrivage.restocks.items import IS_ACTIVE
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import MapViewport, ViewportQuery
from arrivage.stores.models import Store, StoreStatus
from arrivage.users.models import User

MAX_LISTED_STORES = 150
MAX_CLUSTERS_PER_AXIS = 14

IS_IN_STOCK = IS_ACTIVE & ~RestockReport.sold_out
SELECT_LATEST_RESTOCK_ID = (
    select(RestockReport.id)
    .where(RestockReport.store_id == Store.id, IS_IN_STOCK)
    .order_by(RestockReport.created_at.desc())
    .limit(1)
)
SELECT_RESTOCKED_STORE_IDS = select(RestockReport.store_id).where(IS_IN_STOCK)


async def get_viewport(work: UnitOfWork, viewer: User, query: ViewportQuery) -> MapViewport:
    """The stores inside the bounds, or their counts on a coarse grid when there are too many."""
    if query.south > query.north or query.west > query.east:
        raise InvalidRequestError("south must not exceed north, nor west east", field="query.south")
    bounds = expand_bounds_to_grid(Bounds(query.south, query.west, query.north, query.east))
    parameters = {"now": work.now, "viewer_id": viewer.id, **bounds._asdict()}

    stores = (await work.session.execute(_select_stores(query), parameters)).mappings().all()
    if len(stores) <= MAX_LISTED_STORES:
        return MapViewport.model_validate({"stores": list(map(dict, stores)), "clusters": []})

    parameters["lat_step"] = _get_cluster_step(bounds.north - bounds.south, CELL_LATITUDE_DEGREES)
    parameters["lng_step"] = _get_cluster_step(bounds.east - bounds.west, CELL_LONGITUDE_DEGREES)
    clusters = (await work.session.execute(_select_clusters(query), parameters)).mappings()
    return MapViewport.model_validate({"stores": [], "clusters": list(map(dict, clusters))})


def _get_cluster_step(span_degrees: float, cell_degrees: float) -> float:
    """A power of two of the cell, so that clusters stay in place while the map pans."""
    cell_count = max(1, span_degrees / cell_degrees / MAX_CLUSTERS_PER_AXIS)
    return math.ldexp(cell_degrees, math.ceil(math.log2(cell_count)))


def _filter_reports(statement: Select[Any], query: ViewportQuery) -> Select[Any]:
    return (
        statement.where(build_product_type_condition(query.product_types))
        if query.product_types
        else statement
    )


def _select_stores(query: ViewportQuery) -> Select[*tuple[Any, ...]]:
    restock_id = _filter_reports(SELECT_LATEST_RESTOCK_ID, query).scalar_subquery()
    return (
        select(Store.id, Store.name, Store.kind, Store.lat, Store.lng, restock_id.label("restock_id"))
        .where(IS_IN_BOUNDS, Store.status == StoreStatus.ACTIVE, *build_store_conditions(query))
        .limit(MAX_LISTED_STORES + 1)
    )


def _select_clusters(query: ViewportQuery) -> Select[*tuple[Any, ...]]:
    is_restocked = Store.id.in_(_filter_reports(SELECT_RESTOCKED_STORE_IDS, query))
    return (
        select(
            func.avg(Store.lat).label("lat"),
            func.avg(Store.lng).label("lng"),
            func.count().label("store_count"),
            func.count().filter(is_restocked).label("restocked_store_count"),
        )
        .where(IS_IN_BOUNDS, Store.status == StoreStatus.ACTIVE, *build_store_conditions(query))
        .group_by(
            func.floor(Store.lat / bindparam("lat_step", type_=Double)),
            func.floor(Store.lng / bindparam("lng_step", type_=Double)),
        )
    )
