from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, Page, PageSize
from arrivage.moderation import audit, catalogue, decisions, queue
from arrivage.moderation.decisions import AlreadyDecidedError
from arrivage.moderation.restrictions import set_restriction
from arrivage.moderation.schemas import (
    AuditLogEntry,
    Decision,
    Justification,
    ModeratedStore,
    QueueCounts,
    QueueItemKind,
    QueuePage,
    QueueSection,
    RestrictionType,
    StoreContent,
    StoreSearchResult,
)
from arrivage.products.schemas import CatalogueProduct, NewProduct, ProductChanges
from arrivage.stores.schemas import StoreChanges
from arrivage.users.dependencies import CurrentModerator, get_current_moderator

router = APIRouter(prefix="/moderation", tags=["moderation"], dependencies=[Depends(get_current_moderator)])


@router.get("/counts")
async def get_queue_counts(moderator: CurrentModerator, work: Work) -> QueueCounts:
    return await queue.count_items(work, moderator)


@router.get("/queue")
async def list_queue_items(
    moderator: CurrentModerator,
    work: Work,
    section: QueueSection,
    limit: PageSize = 20,
    cursor: Cursor = None,
) -> QueuePage:
    """Oldest first."""
    return await queue.list_items(work, moderator, section, limit, cursor)


@router.post("/queue/{kind}/{item_id}", status_code=204)
async def decide_queue_item(
    moderator: CurrentModerator, work: Work, kind: QueueItemKind, item_id: UUID, body: Decision
) -> None:
    await decisions.decide_item(work, moderator, kind, item_id, body)


@router.put("/restrictions/{restriction_type}/{target_id}", status_code=204)
async def add_restriction(
    moderator: CurrentModerator,
    work: Work,
    restriction_type: RestrictionType,
    target_id: UUID,
    body: Justification,
) -> None:
    """Hide content, or suspend an account."""
    if not await set_restriction(work, moderator, restriction_type, target_id, body.reason):
        raise AlreadyDecidedError(f"The {restriction_type} {target_id} is already restricted")


@router.delete("/restrictions/{restriction_type}/{target_id}", status_code=204)
async def remove_restriction(
    moderator: CurrentModerator, work: Work, restriction_type: RestrictionType, target_id: UUID
) -> None:
    """Restore content, or reinstate an account."""
    if not await set_restriction(work, moderator, restriction_type, target_id, None):
        raise AlreadyDecidedError(f"The {restriction_type} {target_id} is not restricted")


@router.get("/log")
async def list_audit_entries(
    work: Work,
    in_effect_only: Annotated[bool, Query(alias="inEffectOnly")] = False,
    limit: PageSize = 30,
    cursor: Cursor = None,
) -> Page[AuditLogEntry]:
    """Newest first."""
    return await audit.list_entries(work, limit, cursor, in_effect_only=in_effect_only)


@router.get("/stores")
async def find_moderated_stores(
    moderator: CurrentModerator, work: Work, query: Annotated[str, Query(max_length=100)] = ""
) -> list[StoreSearchResult]:
    return await catalogue.find_stores(work, moderator, query)


@router.get("/stores/{store_id}")
async def get_store_content(work: Work, store_id: UUID) -> StoreContent:
    """A store of any status, with its latest reports and prices, hidden ones included."""
    return await catalogue.get_store_content(work, store_id)


@router.patch("/stores/{store_id}")
async def edit_store(
    moderator: CurrentModerator, work: Work, store_id: UUID, body: StoreChanges
) -> ModeratedStore:
    return ModeratedStore.model_validate(await catalogue.edit_store(work, moderator, store_id, body))


@router.post("/products", status_code=201)
async def add_product(moderator: CurrentModerator, work: Work, body: NewProduct) -> CatalogueProduct:
    return CatalogueProduct.model_validate(await catalogue.add_product(work, moderator, body))


@router.patch("/products/{product_id}")
async def edit_product(
    moderator: CurrentModerator, work: Work, product_id: UUID, body: ProductChanges
) -> CatalogueProduct:
    return CatalogueProduct.model_validate(await catalogue.edit_product(work, moderator, product_id, body))
