import asyncio

from sqlalchemy import text


async def wait_until_blocked(work):
    """Return once another transaction waits for a lock of `work`."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await work.session.scalar(statement):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
