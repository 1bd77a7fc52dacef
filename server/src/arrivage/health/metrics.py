"""The metrics of the whole deployment, which are read from PostgreSQL and Redis at each scrape."""

import math
from datetime import timedelta

from prometheus_client import Gauge, generate_latest
from redis.exceptions import RedisError
from sqlalchemy import Double, cast, func, select

from arrivage.alerts.models import Alert
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.restocks.models import RestockReport

DELAY_WINDOW = timedelta(minutes=15)
QUEUE_NAMES = ("celery", "imports", "scans")

ALERT_DELAY = Gauge(
    "arrivage_alert_delay_seconds",
    "From the submission on the device to the start of the dispatch, over the last 15 minutes",
    ["statistic"],
)
UNDISPATCHED_REPORTS = Gauge("arrivage_undispatched_reports", "Reports whose alerts are due")
DUE_EMAILS = Gauge("arrivage_due_emails", "Alert emails that are not sent yet")
QUEUE_DEPTH = Gauge("arrivage_queue_depth", "Jobs that wait for a worker", ["queue"])


async def render_metrics(resources: Resources) -> bytes:
    delay = cast(func.extract("epoch", RestockReport.alerts_dispatched_at - RestockReport.created_at), Double)
    async with open_unit_of_work(resources) as work:
        delays = await work.session.execute(
            select(func.percentile_cont(0.5).within_group(delay), func.max(delay)).where(
                ~RestockReport.expired, RestockReport.created_at > work.now - DELAY_WINDOW
            )
        )
        for statistic, seconds in zip(("median", "max"), delays.one(), strict=True):
            ALERT_DELAY.labels(statistic).set(math.nan if seconds is None else seconds)
        counts = await work.session.scalars(
            select(func.count()).where(RestockReport.alerts_dispatched_at.is_(None))
        )
        UNDISPATCHED_REPORTS.set(counts.one())
        DUE_EMAILS.set((await work.session.scalars(select(func.count()).where(Alert.is_email_due))).one())
    for queue_name in QUEUE_NAMES:
        try:
            QUEUE_DEPTH.labels(queue_name).set(
                await resources.redis.llen(resources.build_redis_key(queue_name))
            )
        except RedisError:
            QUEUE_DEPTH.labels(queue_name).set(math.nan)
    return generate_latest()
