import asyncio
from dataclasses import dataclass
from functools import partial

import httpx2
from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from arrivage.core.clock import Clock, get_current_time
from arrivage.core.database import create_engine
from arrivage.core.job_queue import JobSender, create_celery, send_celery_job
from arrivage.core.mail import MailSender, send_smtp_message
from arrivage.core.settings import Settings


@dataclass
class Resources:
    """The connections and the clock of one process."""

    settings: Settings
    engine: AsyncEngine
    # The engine's pool is not fair under load; this semaphore of the same size is.
    connection_semaphore: asyncio.Semaphore
    redis: Redis
    http_client: httpx2.AsyncClient
    clock: Clock
    send_mail: MailSender
    send_job: JobSender

    def build_redis_key(self, name: str) -> str:
        return f"{self.settings.redis_prefix}:{name}"

    async def close(self) -> None:
        await self.http_client.aclose()
        await self.redis.aclose()
        await self.engine.dispose()


def create_resources(settings: Settings, statement_timeout: str = "0") -> Resources:
    redis_pool = BlockingConnectionPool.from_url(
        settings.redis_url, socket_connect_timeout=2, socket_keepalive=True, timeout=5
    )
    return Resources(
        settings=settings,
        engine=create_engine(settings, statement_timeout),
        connection_semaphore=asyncio.Semaphore(settings.database_pool_size),
        redis=Redis.from_pool(redis_pool),
        http_client=httpx2.AsyncClient(
            timeout=30, follow_redirects=True, headers={"User-Agent": f"Arrivage ({settings.contact_email})"}
        ),
        clock=get_current_time,
        send_mail=partial(send_smtp_message, settings),
        send_job=partial(send_celery_job, create_celery(settings)),
    )
