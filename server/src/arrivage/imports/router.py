from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile
from pydantic import Json

from arrivage.core.dependencies import Work
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.upload_jobs import UploadQueue, run_upload_job
from arrivage.imports import export
from arrivage.imports.reading.table import validate_file_size
from arrivage.imports.schemas import MAX_FILE_BYTES, CsvFile, ImportOptions, ImportPreview, ImportResult
from arrivage.users.dependencies import CurrentUser, IdempotencyKey
from arrivage.users.sessions import SessionClaims
from arrivage.users.uploads import UploadAuthorizer, UploadRoute

# Room for the options and the multipart framing.
MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024
FILE_RATE_LIMIT = RateLimit("CSV files", 30, timedelta(minutes=1))
IMPORT_QUEUE = UploadQueue("imports", timeout_seconds=100)

Options = Annotated[Json[ImportOptions] | None, Form()]
UploaderSession = Annotated[SessionClaims, Depends(UploadAuthorizer(FILE_RATE_LIMIT))]

router = APIRouter(tags=["imports"], route_class=UploadRoute)


async def read_file(file: UploadFile) -> bytes:
    validate_file_size(file.size or 0)
    return await file.read()


@router.post("/imports/preview", response_model=ImportPreview, max_body_size=MAX_BODY_BYTES)
async def preview_import(
    request: Request, claims: UploaderSession, file: UploadFile, options: Options = None
) -> Response:
    """Match the rows of a CSV file without changing the binder."""
    return await run_upload_job(
        request,
        IMPORT_QUEUE,
        "imports.preview_file",
        claims.user_id,
        await read_file(file),
        user_id=str(claims.user_id),
        options_json=(options or ImportOptions()).model_dump_json(),
    )


@router.post("/imports", response_model=ImportResult, max_body_size=MAX_BODY_BYTES)
async def create_import(
    request: Request,
    claims: UploaderSession,
    file: UploadFile,
    options: Options = None,
    idempotency_key: IdempotencyKey = None,
) -> Response:
    """Add the matched rows to the binder and the wants, in one transaction."""
    return await run_upload_job(
        request,
        IMPORT_QUEUE,
        "imports.import_file",
        claims.user_id,
        await read_file(file),
        user_id=str(claims.user_id),
        session_id=str(claims.session_id),
        options_json=(options or ImportOptions()).model_dump_json(),
        idempotency_key=idempotency_key,
    )


@router.get("/exports/binder")
async def export_binder(work: Work, user: CurrentUser) -> CsvFile:
    await consume_rate_limit(work, FILE_RATE_LIMIT, user.id)
    return await export.export_binder(work, user)
