import pytest
from sqlalchemy import func, select, text

from arrivage.core.database import API_STATEMENT_TIMEOUT
from arrivage.core.resources import create_resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.products import service as product_service

SHOW_TIMEOUT = text("SHOW statement_timeout")


@pytest.fixture
def slow_product_list(monkeypatch):
    async def exceed_timeout(work):
        await work.session.execute(text("SET LOCAL statement_timeout = '10ms'"))
        await work.session.execute(select(func.pg_sleep(5)))

    monkeypatch.setattr(product_service, "list_products", exceed_timeout)


async def test_statement_over_timeout_answers_503(collector, slow_product_list):
    response = await collector.get("/products")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_api_connections_have_timeout(fetch_all):
    assert await fetch_all(SHOW_TIMEOUT) == [API_STATEMENT_TIMEOUT]


async def test_commands_and_jobs_have_no_timeout(resources):
    job_resources = create_resources(resources.settings)

    async with open_unit_of_work(job_resources) as work:
        timeout = await work.session.scalar(SHOW_TIMEOUT)
    await job_resources.close()

    assert timeout == "0"
