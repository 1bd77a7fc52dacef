import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from celery import Celery
from kombu import Queue

from arrivage.core.settings import Settings

JobSender = Callable[[str, Mapping[str, Any]], Awaitable[None]]


def create_celery(settings: Settings) -> Celery:
    celery = Celery("arrivage", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": 2,
            # A request that enqueues a job fails fast while Redis is down.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        # The queues of a worker that is started without `--queues`.
        task_queues=[Queue(name, routing_key=name) for name in ("celery", "imports")],
        task_routes={
            "scans.*": {"queue": "scans"},
            "imports.*": {"queue": "imports"},
            # On Redis, 9 is the lowest priority: emails wait for every other job.
            "alerts.send_due_emails": {"priority": 9},
        },
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        timezone="Europe/Paris",
    )
    return celery


async def send_celery_job(celery: Celery, name: str, arguments: Mapping[str, Any]) -> None:
    await asyncio.to_thread(celery.send_task, name, kwargs=dict(arguments), argsrepr="", kwargsrepr="")
