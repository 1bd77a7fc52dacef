"""Which users have a live socket on any API process: a sorted set of connections, scored by their expiry."""

import time
from contextlib import suppress
from typing import cast
from uuid import UUID

from redis.exceptions import RedisError

from arrivage.core.resources import Resources

PRESENCE_KEY = "presence"
# The app sends a ping at least every 30 seconds.
PRESENCE_LIFETIME_SECONDS = 75


async def record_presence(resources: Resources, user_id: UUID, connection_id: str) -> None:
    scores = {f"{user_id} {connection_id}": time.time() + PRESENCE_LIFETIME_SECONDS}
    with suppress(RedisError):
        await resources.redis.zadd(resources.build_redis_key(PRESENCE_KEY), scores)


async def remove_presence(resources: Resources, user_id: UUID, connection_id: str) -> None:
    with suppress(RedisError):
        await resources.redis.zrem(resources.build_redis_key(PRESENCE_KEY), f"{user_id} {connection_id}")


async def list_present_user_ids(resources: Resources) -> set[str]:
    key = resources.build_redis_key(PRESENCE_KEY)
    # A killed API process leaves its connections behind.
    await resources.redis.zremrangebyscore(key, 0, time.time())
    members = cast(list[bytes], await resources.redis.zrange(key, 0, -1))
    return {member.decode().partition(" ")[0] for member in members}
