from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, any_, bindparam, exists, func, select, tuple_, union, union_all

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
    VIEWER_ID,
    fetch_restocks,
)
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.restocks.schemas import Channel, FeedQuery, Restock
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.service import get_store
from arrivage.users.models import User

STORE_HISTORY_PERIOD = timedelta(days=14)
SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])
NEWEST_FIRST = (RestockReport.created_at.desc(), RestockReport.id.desc())

Conditions = list[ColumnElement[bool]]
ReportStatement = Select[*tuple[Any, ...]]


def _select_feed(store_conditions: Conditions, report_conditions: Conditions) -> ReportStatement:
    stores = select(Store.id).where(Store.status == StoreStatus.ACTIVE, *store_conditions).correlate(None)
    store_ids = union_all(
        stores.where(IS_IN_BOUNDS, bindparam("radius_km") >= HOME_DISTANCE_KM),
        stores.where(Store.kind == StoreKind.ONLINE),
        stores.where(Store.id == any_(func.array(FOLLOWED_STORE_IDS.scalar_subquery()))),
    )
    reports = select(RestockReport.id, RestockReport.created_at).where(IS_ACTIVE, *report_conditions)
    candidates = union(
        # An array makes the planner start from these few stores, not from every report of the country.
        reports.where(RestockReport.store_id == any_(func.array(store_ids.scalar_subquery()))),
        reports.where(RestockReport.reporter_id == VIEWER_ID, RestockReport.store_id.in_(stores)),
    ).subquery()
    # The page's ids are chosen first, so that stores and votes are read for those reports only.
    report_ids = (
        select(candidates.c.id)
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(bindparam("row_limit"))
    )
    is_in_page = RestockReport.id == any_(func.array(report_ids.scalar_subquery()))
    return SELECT_VISIBLE_REPORTS.where(is_in_page).order_by(*NEWEST_FIRST)


SELECT_UNFILTERED_FEED = _select_feed([], [])
SELECT_STORE_HISTORY = (
    SELECT_VISIBLE_REPORTS.where(
        RestockReport.store_id == bindparam("history_store_id"), RestockReport.created_at > bindparam("since")
    )
    .order_by(*NEWEST_FIRST)
    .limit(bindparam("row_limit"))
)


async def list_feed(work: UnitOfWork, viewer: User, query: FeedQuery) -> Page[Restock]:
    store_conditions = _build_feed_store_conditions(query)
    report_conditions = _build_feed_report_conditions(query) + _build_cursor_conditions(query.cursor)
    is_filtered = bool(store_conditions or report_conditions)
    radius_km = query.radius_km or viewer.alert_radius_km
    return await _fetch_page(
        work,
        _select_feed(store_conditions, report_conditions) if is_filtered else SELECT_UNFILTERED_FEED,
        viewer,
        limit=query.limit,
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
        SELECT_STORE_HISTORY.where(*_build_cursor_conditions(cursor)) if cursor else SELECT_STORE_HISTORY,
        viewer,
        limit=limit,
        history_store_id=store_id,
        since=work.now - STORE_HISTORY_PERIOD,
    )
    if not page.items:
        await get_store(work, store_id)
    return page


def _build_feed_store_conditions(query: FeedQuery) -> Conditions:
    conditions = build_store_conditions(FilterKey.from_filters(query))
    if query.channel is Channel.ONLINE:
        conditions.append(Store.kind == StoreKind.ONLINE)
    if query.channel is Channel.IN_STORE:
        conditions.append(Store.kind != StoreKind.ONLINE)
    return conditions


def _build_feed_report_conditions(query: FeedQuery) -> Conditions:
    conditions = build_report_conditions(FilterKey.from_filters(query))
    if query.purchase_modes:
        conditions.append(RestockReport.purchase_mode.in_(query.purchase_modes))
    if query.product_id:
        conditions.append(
            exists().where(
                RestockProduct.report_id == RestockReport.id, RestockProduct.product_id == query.product_id
            )
        )
    return conditions


def _build_cursor_conditions(cursor: str | None) -> Conditions:
    if cursor is None:
        return []
    return [tuple_(RestockReport.created_at, RestockReport.id) < decode_cursor(cursor, SORT_KEY_ADAPTER)]


async def _fetch_page(
    work: UnitOfWork, statement: ReportStatement, viewer: User, *, limit: int, **parameters: Any
) -> Page[Restock]:
    restocks = await fetch_restocks(work, statement, viewer, row_limit=limit + 1, **parameters)
    items, next_cursor = split_page(restocks, limit, lambda restock: (restock.created_at, restock.id))
    return Page[Restock](items=list(items), next_cursor=next_cursor)
