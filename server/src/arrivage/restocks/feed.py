from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, any_, bindparam, exists, func, select, tuple_, union_all

from arrivage.core.pagination import Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.bounds import get_bounding_box
from arrivage.restocks.filters import (
    FOLLOWED_STORE_IDS,
    IS_IN_BOUNDS,
    FilterKey,
    build_report_conditions,
    build_store_conditions,
)
from arrivage.restocks.items import (
    HOME_DISTANCE_KM,
    IS_ACTIVE,
    SELECT_VISIBLE_REPORTS,
    fetch_restocks,
)
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.restocks.schemas import Channel, FeedQuery, Restock
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.service import get_store
from arrivage.users.models import User

STORE_HISTORY_PERIOD = timedelta(days=14)
SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

# An array makes the planner start from these few stores, not from every report of the country.
FEED_STORE_IDS = func.array(
    union_all(
        select(Store.id).where(IS_IN_BOUNDS, bindparam("radius_km") >= HOME_DISTANCE_KM).correlate(None),
        select(Store.id).where(Store.kind == StoreKind.ONLINE).correlate(None),
        FOLLOWED_STORE_IDS,
    ).scalar_subquery()
)

SELECT_NEWEST_REPORTS = SELECT_VISIBLE_REPORTS.order_by(
    RestockReport.created_at.desc(), RestockReport.id.desc()
).limit(bindparam("row_limit"))
SELECT_FEED = SELECT_NEWEST_REPORTS.where(
    IS_ACTIVE, Store.status == StoreStatus.ACTIVE, RestockReport.store_id == any_(FEED_STORE_IDS)
)
SELECT_STORE_HISTORY = SELECT_NEWEST_REPORTS.where(
    RestockReport.store_id == bindparam("history_store_id"), RestockReport.created_at > bindparam("since")
)


async def list_feed(work: UnitOfWork, viewer: User, query: FeedQuery) -> Page[Restock]:
    """Active reports within the radius of the home, online, or at a followed store, newest first."""
    conditions = _build_feed_conditions(query)
    radius_km = query.radius_km or viewer.alert_radius_km
    return await _fetch_page(
        work,
        SELECT_FEED.where(*conditions) if conditions else SELECT_FEED,
        viewer,
        limit=query.limit,
        cursor=query.cursor,
        now=work.now,
        radius_km=radius_km,
        **get_bounding_box(viewer.home, radius_km)._asdict(),
    )


async def list_store_history(
    work: UnitOfWork, viewer: User, store_id: UUID, *, limit: int, cursor: str | None
) -> Page[Restock]:
    """The recent reports of one store, expired ones included."""
    page = await _fetch_page(
        work,
        SELECT_STORE_HISTORY,
        viewer,
        limit=limit,
        cursor=cursor,
        history_store_id=store_id,
        since=work.now - STORE_HISTORY_PERIOD,
    )
    if not page.items:
        await get_store(work, store_id)
    return page


def _build_feed_conditions(query: FeedQuery) -> list[ColumnElement[bool]]:
    filters = FilterKey.from_filters(query)
    conditions = build_store_conditions(filters) + build_report_conditions(filters)
    if query.channel is Channel.ONLINE:
        conditions.append(Store.kind == StoreKind.ONLINE)
    if query.channel is Channel.IN_STORE:
        conditions.append(Store.kind != StoreKind.ONLINE)
    if query.purchase_modes:
        conditions.append(RestockReport.purchase_mode.in_(query.purchase_modes))
    if query.product_id:
        conditions.append(
            exists().where(
                RestockProduct.report_id == RestockReport.id, RestockProduct.product_id == query.product_id
            )
        )
    return conditions


async def _fetch_page(
    work: UnitOfWork,
    statement: Select[*tuple[Any, ...]],
    viewer: User,
    *,
    limit: int,
    cursor: str | None,
    **parameters: Any,
) -> Page[Restock]:
    if cursor is not None:
        sort_key = decode_cursor(cursor, SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(RestockReport.created_at, RestockReport.id) < sort_key)
    restocks = await fetch_restocks(work, statement, viewer, row_limit=limit + 1, **parameters)
    items, next_cursor = split_page(restocks, limit, lambda restock: (restock.created_at, restock.id))
    return Page[Restock](items=list(items), next_cursor=next_cursor)
