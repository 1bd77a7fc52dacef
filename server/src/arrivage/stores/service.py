from itertools import accumulate
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, func, select

from arrivage.core.database import fetch_dicts
from arrivage.core.errors import ConflictError, NotFoundError
from arrivage.core.geo import Position, build_distance_km, build_radius_condition
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.schemas import NearbyStore, StoreCounts, StoreDetail, StoreSummary
from arrivage.users.models import MAX_ALERT_RADIUS_KM

NEARBY_RADIUS_KM = 50
# The app keeps these for offline reports. In Paris and Brussels they reach about 10 km.
MAX_NEARBY_STORE_COUNT = 300
STORE_SUMMARY_COLUMNS = tuple(getattr(Store, name) for name in StoreSummary.model_fields)
IS_ACTIVE = Store.status == StoreStatus.ACTIVE


class StoreNotFoundError(NotFoundError):
    code = "store_not_found"


class StoreClosedError(ConflictError):
    code = "store_closed"


def build_search_text(name: str, address: str) -> str:
    return normalize_text(f"{name} {address}")


def build_store_distance(origin: Position) -> ColumnElement[float]:
    return build_distance_km(Store.lat, Store.lng, origin)


def select_stores_from(origin: Position) -> Select[*tuple[Any, ...]]:
    """The columns of `NearbyStore`."""
    return select(*STORE_SUMMARY_COLUMNS, build_store_distance(origin).label("distance_km"))


async def fetch_stores(work: UnitOfWork, statement: Select[*tuple[Any, ...]]) -> list[NearbyStore]:
    return [NearbyStore.model_validate(row) for row in await fetch_dicts(work.session, statement, {})]


async def get_store(work: UnitOfWork, store_id: UUID) -> Store:
    """An active or closed store. A pending one is visible to moderators only."""
    store = await work.session.get(Store, store_id)
    if store is None or store.status is StoreStatus.PENDING:
        raise StoreNotFoundError(f"Store {store_id} does not exist")
    return store


async def get_active_store(work: UnitOfWork, store_id: UUID) -> Store:
    store = await get_store(work, store_id)
    if store.status is StoreStatus.CLOSED:
        raise StoreClosedError(f"Store {store_id} is closed")
    return store


async def get_store_detail(work: UnitOfWork, store_id: UUID, origin: Position) -> StoreDetail:
    result = await work.session.execute(
        select(Store, build_store_distance(origin)).where(
            Store.id == store_id, Store.status != StoreStatus.PENDING
        )
    )
    row = result.first()
    if row is None:
        raise StoreNotFoundError(f"Store {store_id} does not exist")
    store, distance_km = row
    return StoreDetail(
        **dict(StoreSummary.model_validate(store)),
        distance_km=distance_km,
        status=store.status,
        url=store.url if store.url_verified else None,
        position_approximate=store.source_key is None and "lat" not in store.edited_fields,
    )


async def list_nearby_stores(work: UnitOfWork, origin: Position) -> list[NearbyStore]:
    return await fetch_stores(
        work,
        select_stores_from(origin)
        .where(IS_ACTIVE, build_radius_condition(Store.lat, Store.lng, origin, NEARBY_RADIUS_KM))
        .order_by("distance_km", Store.id)
        .limit(MAX_NEARBY_STORE_COUNT),
    )


async def list_online_stores(work: UnitOfWork, origin: Position) -> list[NearbyStore]:
    return await fetch_stores(
        work,
        select_stores_from(origin)
        .where(IS_ACTIVE, Store.kind == StoreKind.ONLINE)
        .order_by(Store.search_text),
    )


async def count_stores_by_radius(work: UnitOfWork, home: Position) -> StoreCounts:
    rounded_distance = func.ceil(build_store_distance(home)).cast(Integer).label("rounded_km")
    rows = await work.session.execute(
        select(rounded_distance, func.count())
        .where(IS_ACTIVE, build_radius_condition(Store.lat, Store.lng, home, MAX_ALERT_RADIUS_KM))
        .group_by("rounded_km")
    )
    counts = [0] * (MAX_ALERT_RADIUS_KM + 1)
    for rounded_km, store_count in rows:
        counts[rounded_km] = store_count
    return StoreCounts(counts_by_radius_km=list(accumulate(counts)))
