from uuid import UUID

from arrivage.core.idempotency import IdempotentRequest
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.core.upload_jobs import define_upload_job
from arrivage.imports import service
from arrivage.imports.schemas import ImportOptions, ImportPreview, ImportResult
from arrivage.users.account_lock import lock_account
from arrivage.users.dependencies import ensure_not_suspended
from arrivage.users.sessions import SessionClaims, get_session_user


@define_upload_job("imports.preview_file")
async def preview_file(
    resources: Resources, content: bytes, user_id: str, options_json: str
) -> ImportPreview:
    options = ImportOptions.model_validate_json(options_json)
    async with open_unit_of_work(resources) as work:
        return await service.preview_file(work, UUID(user_id), content, options)


@define_upload_job("imports.import_file")
async def import_file(
    resources: Resources,
    content: bytes,
    *,
    user_id: str,
    session_id: str,
    options_json: str,
    idempotency_key: str | None,
) -> ImportResult:
    claims = SessionClaims(UUID(user_id), UUID(session_id))
    options = ImportOptions.model_validate_json(options_json)
    async with open_unit_of_work(resources) as work:
        # The account may have been deleted or suspended while the job was queued.
        await lock_account(work, claims.user_id, is_exclusive=False)
        ensure_not_suspended(await get_session_user(work, claims))
        request = IdempotentRequest(work, claims.user_id, idempotency_key, "POST /imports")
        return await request.run_once(
            ImportResult, lambda: service.import_file(work, claims.user_id, content, options)
        )
