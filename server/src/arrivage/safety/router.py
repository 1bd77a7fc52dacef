from uuid import UUID

from fastapi import APIRouter

from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, Page, PageSize
from arrivage.safety import abuse_reports, blocks
from arrivage.safety.schemas import AbuseReportReceipt, BlockedUser, NewAbuseReport
from arrivage.users.dependencies import CurrentUser, Idempotency

router = APIRouter(tags=["safety"])


@router.get("/blocks")
async def list_blocked_users(
    user: CurrentUser, work: Work, cursor: Cursor = None, limit: PageSize = 50
) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(work, user, cursor, limit)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user: CurrentUser, work: Work, user_id: UUID) -> None:
    """Hide the two users from each other and cancel their open offers."""
    await blocks.block_user(work, user, user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user: CurrentUser, work: Work, user_id: UUID) -> None:
    await blocks.unblock_user(work, user, user_id)


@router.post("/abuse-reports", status_code=201)
async def create_abuse_report(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewAbuseReport
) -> AbuseReportReceipt:
    return await idempotency.run_once(
        AbuseReportReceipt, lambda: abuse_reports.create_abuse_report(work, user, body)
    )
