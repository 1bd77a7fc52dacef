from fastapi import APIRouter

from arrivage.binder import service, sync
from arrivage.binder.schemas import BinderChanges, BinderSyncPage, BinderUpdate
from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor
from arrivage.core.schemas import ApiModel
from arrivage.users.dependencies import CurrentUser, Idempotency

router = APIRouter(tags=["binder"])


@router.get("/binder")
async def get_binder_page(user: CurrentUser, work: Work, cursor: Cursor = None) -> BinderSyncPage:
    """The entries changed after `cursor`, deletions included, with their cards and values."""
    return await sync.get_sync_page(work, user.id, cursor)


@router.post("/binder/changes")
async def apply_binder_changes(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: BinderChanges
) -> BinderUpdate:
    """Apply the changes once, and return the current entries of their cards, also on a replay."""

    async def apply_changes() -> ApiModel:
        await service.apply_changes(work, user.id, body.items, body.wants)
        return ApiModel()

    await idempotency.run_once(ApiModel, apply_changes)
    return await sync.get_entries(work, user.id, service.collect_card_ids(body.items, body.wants))
