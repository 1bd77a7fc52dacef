"""Has a worker answer a request whose upload is too CPU-intensive for an API process.

The upload and the response travel through Redis, and the Celery message holds only their id. The upload
is deleted as soon as a worker takes it or the request ends, and expires if the API process dies.
"""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID, uuid4

from fastapi import Request, Response
from kombu.exceptions import OperationalError as BrokerError
from pydantic import BaseModel
from pydantic_core import to_json
from redis.exceptions import RedisError

from arrivage.core.error_responses import build_error_response
from arrivage.core.errors import ApiError, UnavailableError
from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources

UploadHandler = Callable[..., Awaitable[BaseModel]]

# Each waiting request holds a connection of its process's Redis pool, so this stays well below its size.
MAX_PENDING_COUNT = 16
MAX_PENDING_COUNT_PER_USER = 4
POLL_INTERVAL_SECONDS = 1
RESPONSE_LIFETIME_SECONDS = 30


@dataclass
class UploadQueue:
    """A Celery queue. Its jobs are named `<name>.<job>`."""

    name: str
    timeout_seconds: int
    full_error: type[UnavailableError] = UnavailableError
    timeout_error: type[UnavailableError] = UnavailableError


class ResponseHead(BaseModel):
    """Stored as one line before the body."""

    status_code: int = 200
    headers: dict[str, str] = {}


def define_upload_job(name: str) -> Callable[[UploadHandler], UploadHandler]:
    """Register `handler(resources, content, **arguments)`, whose result or `ApiError` is the response."""

    def register_handler(handler: UploadHandler) -> UploadHandler:
        @define_job(name)
        async def run_handler(resources: Resources, upload_id: str, **arguments: Any) -> None:
            content = await resources.redis.getdel(_build_key(resources, "content", upload_id))
            if content is None:
                return  # The request has already ended.
            try:
                result = await handler(resources, content, **arguments)
            except ApiError as error:
                await _store_error(resources, upload_id, error)
            except Exception:
                await _store_error(resources, upload_id, ApiError(f"{name} failed"))
                raise
            else:
                await _store_response(resources, upload_id, ResponseHead(), to_json(result))

        return handler

    return register_handler


async def run_upload_job(
    request: Request, queue: UploadQueue, name: str, uploader_id: UUID, content: bytes, **arguments: Any
) -> Response:
    """The caller must not hold a database connection, because the wait can last `queue.timeout_seconds`."""
    resources: Resources = request.app.state.resources
    upload_id = f"{uploader_id}:{uuid4()}"
    content_key = _build_key(resources, "content", upload_id)
    try:
        await _reserve_slot(resources, queue, uploader_id, upload_id)
        await resources.redis.set(content_key, content, ex=queue.timeout_seconds)
        await resources.send_job(name, {"upload_id": upload_id, **arguments})
        return await _wait_for_response(request, resources, queue, upload_id)
    except (RedisError, BrokerError, OSError) as error:
        raise UnavailableError("Cannot reach Redis at REDIS_URL", retry_after_seconds=5) from error
    finally:
        # Both expire by themselves if Redis is unreachable now.
        with suppress(RedisError, OSError):
            await resources.redis.delete(content_key)
            await resources.redis.zrem(_build_key(resources, "pending", queue.name), upload_id)


def _build_key(resources: Resources, kind: str, identifier: str) -> str:
    return resources.build_redis_key(f"uploads:{kind}:{identifier}")


async def _store_error(resources: Resources, upload_id: str, error: ApiError) -> None:
    head = ResponseHead(status_code=error.status_code, headers=error.headers)
    await _store_response(resources, upload_id, head, bytes(build_error_response(error).body))


async def _store_response(resources: Resources, upload_id: str, head: ResponseHead, body: bytes) -> None:
    key = _build_key(resources, "response", upload_id)
    async with resources.redis.pipeline() as pipeline:
        pipeline.rpush(key, to_json(head) + b"\n" + body)
        pipeline.expire(key, RESPONSE_LIFETIME_SECONDS)
        await pipeline.execute()


async def _reserve_slot(resources: Resources, queue: UploadQueue, uploader_id: UUID, upload_id: str) -> None:
    key = _build_key(resources, "pending", queue.name)
    now = resources.clock().timestamp()
    async with resources.redis.pipeline() as pipeline:
        pipeline.zremrangebyscore(key, "-inf", now)
        pipeline.zadd(key, {upload_id: now + queue.timeout_seconds})
        pipeline.zrange(key, 0, -1)
        *_, pending_ids = await pipeline.execute()
    uploader_count = sum(pending_id.decode().startswith(str(uploader_id)) for pending_id in pending_ids)
    if len(pending_ids) > MAX_PENDING_COUNT or uploader_count > MAX_PENDING_COUNT_PER_USER:
        raise queue.full_error(f"Too many {queue.name} are already pending", retry_after_seconds=5)


async def _wait_for_response(
    request: Request, resources: Resources, queue: UploadQueue, upload_id: str
) -> Response:
    key = _build_key(resources, "response", upload_id)
    for _poll_index in range(queue.timeout_seconds // POLL_INTERVAL_SECONDS):
        if entry := await resources.redis.blpop([key], POLL_INTERVAL_SECONDS):
            head_json, _, body = cast(bytes, entry[1]).partition(b"\n")
            head = ResponseHead.model_validate_json(head_json)
            return Response(body, head.status_code, head.headers, "application/json")
        if await request.is_disconnected():
            break
    raise queue.timeout_error(
        f"No worker of the `{queue.name}` queue answered within {queue.timeout_seconds} s",
        retry_after_seconds=10,
    )
