from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, Page, PageSize
from arrivage.restocks import feed, items, service, viewport, votes
from arrivage.restocks.schemas import (
    FeedQuery,
    MapViewport,
    NewReport,
    NewVote,
    ReportResult,
    Restock,
    ViewportQuery,
)
from arrivage.users.dependencies import CurrentUser, Idempotency

router = APIRouter(tags=["restocks"])


@router.get("/restocks")
async def list_restocks(user: CurrentUser, work: Work, query: Annotated[FeedQuery, Query()]) -> Page[Restock]:
    """Active reports within the radius, online, at a followed store or by the caller, newest first."""
    return await feed.list_feed(work, user, query)


@router.post("/restocks")
async def create_report(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewReport
) -> ReportResult:
    return await idempotency.run_once(ReportResult, lambda: service.submit_report(work, user, body))


@router.get("/restocks/{report_id}")
async def get_restock(user: CurrentUser, work: Work, report_id: UUID) -> Restock:
    return await items.get_restock(work, report_id, user)


@router.post("/restocks/{report_id}/votes")
async def create_vote(
    user: CurrentUser, work: Work, idempotency: Idempotency, report_id: UUID, body: NewVote
) -> Restock:
    return await idempotency.run_once(Restock, lambda: votes.submit_vote(work, user, report_id, body))


@router.get("/stores/{store_id}/restocks")
async def list_store_restocks(
    user: CurrentUser, work: Work, store_id: UUID, limit: PageSize = 10, cursor: Cursor = None
) -> Page[Restock]:
    """The store's reports of the last 14 days, expired ones included, newest first."""
    return await feed.list_store_history(work, user, store_id, limit=limit, cursor=cursor)


@router.get("/map")
async def get_map_viewport(
    user: CurrentUser, work: Work, query: Annotated[ViewportQuery, Query()]
) -> MapViewport:
    return await viewport.get_viewport(work, user, query)
