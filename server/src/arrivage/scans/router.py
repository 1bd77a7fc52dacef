import asyncio
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form, Request, UploadFile

from arrivage.core.dependencies import AppResources
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.scans import service
from arrivage.scans.current_index import require_current_generation
from arrivage.scans.errors import ScanRateLimitedError
from arrivage.scans.photos import MAX_PHOTO_BYTES, validate_photo
from arrivage.scans.queue import request_recognition
from arrivage.scans.recognition.recognizer import ScanMode
from arrivage.scans.schemas import Scan
from arrivage.users.dependencies import CurrentSession, get_current_user

SCAN_RATE_LIMIT = RateLimit("scans", 20, timedelta(minutes=1), ScanRateLimitedError)
MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["scans"])


@router.post("/scans", max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
async def create_scan(
    request: Request,
    resources: AppResources,
    claims: CurrentSession,
    photo: UploadFile,
    mode: Annotated[ScanMode, Form()] = ScanMode.PAGE,
) -> Scan:
    """Recognize the cards of a JPEG, PNG, WebP or HEIC photo, which is not kept."""
    # `CurrentUser` would hold a database connection for the whole wait on the worker.
    async with open_unit_of_work(resources) as work:
        user = await get_current_user(request, claims, work)
        await consume_rate_limit(work, SCAN_RATE_LIMIT, user.id)
    content = await photo.read()
    await asyncio.to_thread(validate_photo, content)
    require_current_generation(resources.settings)
    results = await request_recognition(resources, content, mode, request.is_disconnected)
    return await service.build_scan(resources, results)
