"""Which users have a live socket on any API process."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from redis.exceptions import RedisError

from arrivage.core.resources import Resources

# The app sends a ping at least every 30 seconds.
PRESENCE_LIFETIME_SECONDS = 75


def _build_presence_key(resources: Resources, user_id: UUID) -> str:
    return resources.build_redis_key(f"presence:{user_id}")


async def record_presence(resources: Resources, user_id: UUID, connection_id: str) -> None:
    key = _build_presence_key(resources, user_id)
    pipeline = resources.redis.pipeline()
    pipeline.sadd(key, connection_id)
    pipeline.expire(key, PRESENCE_LIFETIME_SECONDS)
    with suppress(RedisError):
        await pipeline.execute()


async def remove_presence(resources: Resources, user_id: UUID, connection_id: str) -> None:
    with suppress(RedisError):
        await resources.redis.srem(_build_presence_key(resources, user_id), connection_id)


async def list_absent_users(resources: Resources, user_ids: Sequence[UUID]) -> list[UUID]:
    pipeline = resources.redis.pipeline(transaction=False)
    for user_id in user_ids:
        pipeline.exists(_build_presence_key(resources, user_id))
    presence_flags = await pipeline.execute()
    return [user_id for user_id, is_present in zip(user_ids, presence_flags, strict=True) if not is_present]
