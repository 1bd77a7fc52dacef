from datetime import timedelta

from sqlalchemy import delete

from arrivage.core.idempotency import IdempotencyRecord
from arrivage.core.jobs import define_job
from arrivage.core.rate_limits import RateLimitUsage
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work

# A phone can replay a write for as long as it stays offline after a lost response.
IDEMPOTENCY_RETENTION = timedelta(days=180)


@define_job("core.delete_expired_records", schedule=timedelta(hours=1))
async def delete_expired_records(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        await work.session.execute(delete(RateLimitUsage).where(RateLimitUsage.expires_at <= work.now))
        await work.session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.created_at < work.now - IDEMPOTENCY_RETENTION)
        )
