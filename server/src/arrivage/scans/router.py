import asyncio
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile

from arrivage.core.dependencies import AppResources
from arrivage.core.rate_limits import RateLimit
from arrivage.core.upload_jobs import UploadQueue, run_upload_job
from arrivage.scans.current_index import require_current_generation
from arrivage.scans.errors import ScanQueueFullError, ScanRateLimitedError, ScanTimeoutError
from arrivage.scans.photos import MAX_PHOTO_BYTES, validate_photo
from arrivage.scans.recognition.recognizer import ScanMode
from arrivage.scans.schemas import Scan
from arrivage.users.sessions import SessionClaims
from arrivage.users.uploads import UploadAuthorizer, UploadRoute

SCAN_RATE_LIMIT = RateLimit("scans", 20, timedelta(minutes=1), ScanRateLimitedError)
SCAN_QUEUE = UploadQueue("scans", 30, ScanQueueFullError, ScanTimeoutError)
MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["scans"], route_class=UploadRoute)


@router.post("/scans", response_model=Scan, max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
async def create_scan(
    request: Request,
    resources: AppResources,
    claims: Annotated[SessionClaims, Depends(UploadAuthorizer(SCAN_RATE_LIMIT))],
    photo: UploadFile,
    mode: Annotated[ScanMode, Form()] = ScanMode.PAGE,
) -> Response:
    """Recognize the cards of a JPEG, PNG, WebP or HEIC photo, which is not kept."""
    content = await photo.read()
    await asyncio.to_thread(validate_photo, content)
    require_current_generation(resources.settings)
    return await run_upload_job(
        request, SCAN_QUEUE, "scans.recognize_photo", claims.user_id, content, mode=mode.value
    )
