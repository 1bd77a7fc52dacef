"""`arrivage serve` in a process of its own, since uvicorn handles its signals and proxy headers."""

import asyncio
import os
import sys
from contextlib import AsyncExitStack, suppress
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import select
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed
from websockets.asyncio.client import connect

from arrivage.core.clock import get_current_time
from arrivage.core.rate_limits import RateLimitUsage
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.account_lock import lock_account
from benchmarks.processes import find_free_port
from tests.support.locks import wait_until_blocked
from tests.support.servers import SocketClient

START_TIMEOUT_SECONDS = 120


@retry(
    retry=retry_if_exception_type(httpx2.ConnectError),
    stop=stop_after_delay(START_TIMEOUT_SECONDS),
    wait=wait_fixed(0.1),
)
async def wait_until_ready(api_client):
    (await api_client.get("/health/ready")).raise_for_status()


@pytest.fixture
async def start_api(resources):
    """Return the process and an anonymous client."""
    async with AsyncExitStack() as stack:

        async def _start_api(trusted_proxies="[]"):
            port = find_free_port()
            environment = {
                "DATABASE_URL": resources.settings.database_url,
                "REDIS_PREFIX": resources.settings.redis_prefix,
                "SECRET_KEY": resources.settings.get_secret_key(),
                "TRUSTED_PROXIES": trusted_proxies,
            }
            command = [Path(sys.executable).with_name("arrivage"), "serve", f"--port={port}"]
            process = await asyncio.create_subprocess_exec(*command, env=os.environ | environment)
            stack.push_async_callback(stop_process, process)
            api_client = httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False)
            await wait_until_ready(await stack.enter_async_context(api_client))
            return process, api_client

        yield _start_api


async def stop_process(process):
    with suppress(ProcessLookupError):
        process.kill()
    await process.wait()


@pytest.mark.parametrize(("trusted_proxies", "expected_address_count"), [("[]", 1), ('["127.0.0.1"]', 2)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    start_api, fetch_all, trusted_proxies, expected_address_count
):
    _, api_client = await start_api(trusted_proxies)

    for address in ("192.0.2.1", "192.0.2.2"):
        await api_client.post("/auth/apple/nonce", headers={"X-Forwarded-For": address})

    assert len(await fetch_all(select(RateLimitUsage.subject_hash).distinct())) == expected_address_count


async def test_sigterm_closes_sockets_then_finishes_requests(start_api, resources, clock, create_client):
    # The process uses the real clock, against which the session must be valid.
    clock.now = get_current_time()
    collector = await create_client()
    process, api_client = await start_api()
    api_client.headers = collector.headers
    socket = SocketClient(await connect(f"ws://127.0.0.1:{api_client.base_url.port}/socket", proxy=None))
    await socket.send_message(type="auth", token=collector.token)
    await socket.receive_event("ready")

    async with open_unit_of_work(resources) as work:
        await lock_account(work, collector.user.id, is_exclusive=True)
        request = asyncio.create_task(api_client.patch("/me", json={"displayName": "Sacha"}))
        await wait_until_blocked(work)
        process.terminate()
        close_code = await socket.wait_for_close_code()

    assert (close_code, (await request).status_code) == (1012, 200)
