from fastapi import APIRouter

from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, Page, PageSize
from arrivage.corrections import service
from arrivage.corrections.schemas import CorrectionSummary, NewCorrection
from arrivage.products.schemas import NewProduct
from arrivage.stores.schemas import NewStore
from arrivage.users.dependencies import CurrentUser, Idempotency

router = APIRouter(tags=["corrections"])


@router.get("/corrections")
async def list_corrections(
    user: CurrentUser, work: Work, limit: PageSize = 30, cursor: Cursor = None
) -> Page[CorrectionSummary]:
    """The caller's corrections, newest first."""
    return await service.list_corrections(work, user.id, limit, cursor)


@router.post("/corrections", status_code=201)
async def submit_correction(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewCorrection
) -> CorrectionSummary:
    return await idempotency.run_once(
        CorrectionSummary, lambda: service.submit_correction(work, user.id, body)
    )


@router.post("/corrections/stores", status_code=201)
async def suggest_store(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewStore
) -> CorrectionSummary:
    return await idempotency.run_once(CorrectionSummary, lambda: service.suggest_store(work, user.id, body))


@router.post("/corrections/products", status_code=201)
async def suggest_product(
    user: CurrentUser, work: Work, idempotency: Idempotency, body: NewProduct
) -> CorrectionSummary:
    return await idempotency.run_once(CorrectionSummary, lambda: service.suggest_product(work, user.id, body))
