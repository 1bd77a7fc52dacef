"""Hands a photo to a recognition worker through Redis, and its result back.

The Celery message holds only an id. The photo is deleted as soon as a worker takes it or the request
ends, and expires if the API process dies.
"""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import uuid4

from kombu.exceptions import OperationalError as BrokerError
from pydantic import BaseModel
from redis.exceptions import RedisError

from arrivage.core.errors import UnavailableError
from arrivage.core.resources import Resources
from arrivage.scans.errors import CorruptPhotoError, ScanQueueFullError, ScanTimeoutError
from arrivage.scans.recognition.recognizer import RecognizedCard, ScanMode

RECOGNITION_JOB_NAME = "scans.recognize_photo"
# Each waiting request holds a connection of its process's Redis pool, so this stays well below its size.
MAX_PENDING_SCAN_COUNT = 16
SCAN_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 1
PENDING_SCANS_KEY = "scans:pending"


class RecognitionResult(BaseModel):
    cards: list[RecognizedCard] = []
    is_photo_corrupt: bool = False


async def request_recognition(
    resources: Resources, photo: bytes, mode: ScanMode, is_cancelled: Callable[[], Awaitable[bool]]
) -> list[RecognizedCard]:
    scan_id = uuid4().hex
    try:
        await _reserve_slot(resources, scan_id)
        await resources.redis.set(_build_key(resources, "photo", scan_id), photo, ex=SCAN_TIMEOUT_SECONDS)
        await resources.send_job(RECOGNITION_JOB_NAME, {"scan_id": scan_id, "mode": mode.value})
        result = await _wait_for_result(resources, scan_id, is_cancelled)
    except (RedisError, BrokerError, OSError) as error:
        raise UnavailableError("Cannot reach Redis at REDIS_URL", retry_after_seconds=5) from error
    finally:
        # Both expire by themselves if Redis is unreachable now.
        with suppress(RedisError, OSError):
            await resources.redis.delete(_build_key(resources, "photo", scan_id))
            await resources.redis.zrem(resources.build_redis_key(PENDING_SCANS_KEY), scan_id)
    if result.is_photo_corrupt:
        raise CorruptPhotoError("The photo is truncated or corrupt")
    return result.cards


async def take_photo(resources: Resources, scan_id: str) -> bytes | None:
    """Remove and return the photo; None when its request has already ended."""
    photo = await resources.redis.getdel(_build_key(resources, "photo", scan_id))
    return photo if isinstance(photo, bytes) else None


async def publish_result(resources: Resources, scan_id: str, result: RecognitionResult) -> None:
    key = _build_key(resources, "result", scan_id)
    async with resources.redis.pipeline() as pipeline:
        pipeline.rpush(key, result.model_dump_json())
        pipeline.expire(key, SCAN_TIMEOUT_SECONDS)
        await pipeline.execute()


def _build_key(resources: Resources, kind: str, scan_id: str) -> str:
    return resources.build_redis_key(f"scans:{kind}:{scan_id}")


async def _reserve_slot(resources: Resources, scan_id: str) -> None:
    key = resources.build_redis_key(PENDING_SCANS_KEY)
    now = resources.clock().timestamp()
    async with resources.redis.pipeline() as pipeline:
        pipeline.zremrangebyscore(key, "-inf", now)
        pipeline.zadd(key, {scan_id: now + SCAN_TIMEOUT_SECONDS})
        pipeline.zcard(key)
        *_, pending_count = await pipeline.execute()
    if pending_count > MAX_PENDING_SCAN_COUNT:
        raise ScanQueueFullError(f"{MAX_PENDING_SCAN_COUNT} scans are already pending", retry_after_seconds=5)


async def _wait_for_result(
    resources: Resources, scan_id: str, is_cancelled: Callable[[], Awaitable[bool]]
) -> RecognitionResult:
    key = _build_key(resources, "result", scan_id)
    for _ in range(SCAN_TIMEOUT_SECONDS // POLL_INTERVAL_SECONDS):
        if entry := await resources.redis.blpop([key], POLL_INTERVAL_SECONDS):
            return RecognitionResult.model_validate_json(entry[1])
        if await is_cancelled():
            break
    raise ScanTimeoutError(
        f"No worker of the `scans` queue answered within {SCAN_TIMEOUT_SECONDS} s", retry_after_seconds=10
    )
