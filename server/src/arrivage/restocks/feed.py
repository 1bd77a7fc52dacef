from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from arrivage.core.pagination import TIME_AND_ID_ADAPTER, Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.filters import (
    IS_FOLLOWED,
    REPORT_FILTERS,
    STORE_FILTERS,
    build_lookup_condition,
    get_filter_values,
    select_conditions,
)
from arrivage.restocks.items import IS_REPORT_ACTIVE, SELECT_VISIBLE_REPORTS, VIEWER_ID, fetch_restocks
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import FeedQuery, Restock
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.proximity import IS_IN_RADIUS, build_radius_parameters
from arrivage.stores.service import IS_ACTIVE, get_store
from arrivage.users.models import User

STORE_HISTORY_PERIOD = timedelta(days=14)
NEWEST_FIRST = (RestockReport.created_at.desc(), RestockReport.id.desc())
# The sort key that precedes every report.
FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))
FOLLOWS_CURSOR = tuple_(RestockReport.created_at, RestockReport.id) < tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)
SELECT_STORE_HISTORY = (
    SELECT_VISIBLE_REPORTS.where(
        RestockReport.store_id == bindparam("history_store_id"),
        RestockReport.created_at > bindparam("since"),
        FOLLOWS_CURSOR,
    )
    .order_by(*NEWEST_FIRST)
    .limit(bindparam("row_limit"))
)

ReportStatement = Select[*tuple[Any, ...]]


async def list_feed(work: UnitOfWork, viewer: User, query: FeedQuery) -> Page[Restock]:
    filter_values = get_filter_values(query)
    return await _fetch_page(
        work,
        _select_feed(frozenset(filter_values)),
        viewer,
        limit=query.limit,
        cursor=query.cursor,
        now=work.now,
        **filter_values,
        **build_radius_parameters(viewer.home, query.radius_km or viewer.alert_radius_km),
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


@cache
def _select_feed(filter_names: frozenset[str]) -> ReportStatement:
    """Reads the active reports from the newest, and stops when the page is full."""
    stores = select(Store.id).where(IS_ACTIVE, *select_conditions(STORE_FILTERS, filter_names))
    store_ids = union_all(
        *(
            stores.where(condition).correlate(None)
            for condition in (IS_IN_RADIUS, Store.kind == StoreKind.ONLINE, IS_FOLLOWED)
        )
    )
    is_own = and_(
        RestockReport.reporter_id == VIEWER_ID,
        build_lookup_condition(stores.where(Store.id == RestockReport.store_id).correlate(RestockReport)),
    )
    is_in_scope = or_(RestockReport.store_id.in_(store_ids), is_own)
    passes_filters = and_(true(), *select_conditions(REPORT_FILTERS, filter_names))
    # The page's ids are chosen first, so that stores and votes are read for those reports only.
    report_ids = (
        select(RestockReport.id)
        # CASE fixes the order, so that products are read only for the reports that are in scope.
        .where(IS_REPORT_ACTIVE, FOLLOWS_CURSOR, case((is_in_scope, passes_filters)))
        .order_by(*NEWEST_FIRST)
        .limit(bindparam("row_limit"))
        .correlate(None)
    )
    is_in_page = RestockReport.id == any_(func.array(report_ids.scalar_subquery()))
    return SELECT_VISIBLE_REPORTS.where(is_in_page).order_by(*NEWEST_FIRST)


async def _fetch_page(
    work: UnitOfWork,
    statement: ReportStatement,
    viewer: User,
    *,
    limit: int,
    cursor: str | None,
    **parameters: Any,
) -> Page[Restock]:
    cursor_time, cursor_id = FIRST_PAGE_KEY if cursor is None else decode_cursor(cursor, TIME_AND_ID_ADAPTER)
    restocks = await fetch_restocks(
        work,
        statement,
        viewer,
        row_limit=limit + 1,
        cursor_time=cursor_time,
        cursor_id=cursor_id,
        **parameters,
    )
    items, next_cursor = split_page(restocks, limit, lambda restock: (restock.created_at, restock.id))
    return Page[Restock](items=list(items), next_cursor=next_cursor)
