import asyncio

import pytest
from sqlalchemy import select

from arrivage.core import upload_jobs
from arrivage.imports import service
from arrivage.imports.models import ImportedFile
from arrivage.imports.schemas import MAX_FILE_BYTES
from tests.support.import_files import GENERIC_HEADER

FILES = {"file": f"{GENERIC_HEADER}\n151;025/165;Pikachu;1".encode()}


@pytest.fixture
async def queued_import(collector, resources, job_queue):
    """The waiting request, and a function that runs its job."""
    jobs = asyncio.Queue()
    resources.send_job = lambda *job: jobs.put(job)
    request = asyncio.create_task(collector.post("/imports", files=FILES))
    name, arguments = await jobs.get()
    return request, lambda: job_queue.run_job(name, **arguments)


async def test_import_is_refused_after_sign_out_while_queued(collector, queued_import, fetch_all):
    request, run_job = queued_import
    (await collector.delete("/auth/session")).raise_for_status()

    await run_job()

    assert (await request).status_code == 401
    assert await fetch_all(select(ImportedFile)) == []


async def test_unexpected_failure_in_worker_is_answered_at_once(queued_import, monkeypatch):
    request, run_job = queued_import
    monkeypatch.setattr(service, "analyze_file", None)

    with pytest.raises(TypeError):
        await run_job()

    assert (await request).json()["code"] == "internal_error"


async def test_pending_uploads_of_one_user_do_not_block_another(
    collector, create_client, queued_import, resources, job_queue, monkeypatch
):
    request, run_job = queued_import
    monkeypatch.setattr(upload_jobs, "MAX_PENDING_COUNT_PER_USER", 1)
    resources.send_job, job_queue.is_eager = job_queue, True

    statuses = [
        (await client.post("/imports/preview", files=FILES)).status_code
        for client in (collector, await create_client())
    ]
    await run_job()
    await request

    assert statuses == [503, 200]


async def test_oversized_file_is_refused_before_the_queue(collector, job_queue):
    response = await collector.post("/imports", files={"file": b" " * (MAX_FILE_BYTES + 1)})

    assert response.json()["code"] == "import_file_too_large"
    assert job_queue.pending_jobs == []
