import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from arrivage.core.errors import RateLimitedError
from arrivage.core.rate_limits import RateLimit, RateLimitUsage, consume_rate_limit
from arrivage.core.unit_of_work import open_unit_of_work

LIMIT = RateLimit("actions", 2, timedelta(hours=1))


async def try_action(resources, subject="subject"):
    try:
        async with open_unit_of_work(resources) as work:
            await consume_rate_limit(work, LIMIT, subject)
    except RateLimitedError as error:
        return error.details["retryAfterSeconds"]
    return "allowed"


@pytest.fixture
async def exhausted_limit(resources, clock):
    await try_action(resources)
    clock.advance(minutes=10)
    await try_action(resources)


async def test_refusal_says_when_oldest_use_expires(resources, exhausted_limit):
    assert await try_action(resources) == 50 * 60


async def test_limit_reopens_when_oldest_use_expires(resources, clock, exhausted_limit):
    clock.advance(minutes=50)

    assert await try_action(resources) == "allowed"


async def test_subjects_are_counted_separately(resources, exhausted_limit):
    assert await try_action(resources, "other") == "allowed"


async def test_limit_holds_under_concurrent_requests(resources):
    results = await asyncio.gather(*(try_action(resources) for _ in range(20)))

    assert results.count("allowed") == 2


async def test_only_expired_uses_are_deleted(exhausted_limit, clock, job_queue, fetch_all):
    clock.advance(minutes=50)

    await job_queue.run_job("core.delete_expired_records")

    assert len(await fetch_all(select(RateLimitUsage))) == 1
