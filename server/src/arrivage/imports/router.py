from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from pydantic import Json

from arrivage.core.dependencies import Work
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.imports import export, service
from arrivage.imports.schemas import MAX_FILE_BYTES, CsvFile, ImportOptions, ImportPreview, ImportResult
from arrivage.users.dependencies import CurrentUser, Idempotency

# Room for the options and the multipart framing.
MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024
FILE_RATE_LIMIT = RateLimit("CSV files", 30, timedelta(minutes=1))

Options = Annotated[Json[ImportOptions] | None, Form()]

router = APIRouter(tags=["imports"])


@router.post("/imports/preview", max_body_size=MAX_BODY_BYTES)
async def preview_import(
    work: Work, user: CurrentUser, file: UploadFile, options: Options = None
) -> ImportPreview:
    """Match the rows of a CSV file without changing the binder."""
    await consume_rate_limit(work, FILE_RATE_LIMIT, user.id)
    return await service.preview_file(work, user.id, await file.read(), options or ImportOptions())


@router.post("/imports", max_body_size=MAX_BODY_BYTES)
async def create_import(
    work: Work, user: CurrentUser, idempotency: Idempotency, file: UploadFile, options: Options = None
) -> ImportResult:
    """Add the matched rows to the binder and the wants, in one transaction."""
    await consume_rate_limit(work, FILE_RATE_LIMIT, user.id)
    content = await file.read()
    return await idempotency.run_once(
        ImportResult, lambda: service.import_file(work, user.id, content, options or ImportOptions())
    )


@router.get("/exports/binder")
async def export_binder(work: Work, user: CurrentUser) -> CsvFile:
    await consume_rate_limit(work, FILE_RATE_LIMIT, user.id)
    return await export.export_binder(work, user)
