import asyncio
from itertools import count

import pytest
from pydantic import BaseModel

from arrivage.core.errors import ConflictError
from arrivage.core.idempotency import IdempotencyKeyReusedError, IdempotentRequest
from arrivage.core.unit_of_work import open_unit_of_work


class Result(BaseModel):
    call_number: int


@pytest.fixture
def send_write(resources, collector):
    call_numbers = count(1)

    async def _send_write(path="POST /a", user_id=collector.user.id, error=None):
        async def run_operation():
            if error:
                raise error
            return Result(call_number=next(call_numbers))

        async with open_unit_of_work(resources) as work:
            result = await IdempotentRequest(work, user_id, "key", path).run_once(Result, run_operation)
        return result.call_number

    return _send_write


async def test_concurrent_replays_run_operation_once(send_write):
    assert await asyncio.gather(*(send_write() for _ in range(5))) == [1] * 5


async def test_refused_write_can_be_retried(send_write):
    with pytest.raises(ConflictError):
        await send_write(error=ConflictError("refused"))

    assert await send_write() == 1


async def test_keys_are_scoped_to_user(send_write, create_client):
    await send_write()

    assert await send_write(user_id=(await create_client()).user.id) == 2


async def test_key_reused_on_other_path_is_refused(send_write):
    await send_write()

    with pytest.raises(IdempotencyKeyReusedError):
        await send_write(path="POST /b")


@pytest.mark.parametrize(("days", "expected_call_number"), [(180, 1), (181, 2)])
async def test_key_is_kept_for_180_days(send_write, clock, job_queue, days, expected_call_number):
    await send_write()
    clock.advance(days=days)

    await job_queue.run_job("core.delete_expired_records")

    assert await send_write() == expected_call_number
