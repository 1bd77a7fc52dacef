import pytest

from tests.factories.products import build_product
from tests.factories.restocks import post_report
from tests.factories.stores import build_store


@pytest.fixture
def report_restock(create_client, save_rows, job_queue):
    """Report through the API, by default as a new user, with a new product, in a new store 1 km away."""

    async def _report_restock(*products, store=None, reporter=None, dispatch=True, **fields):
        store, products = store or build_store(), products or [build_product()]
        await save_rows(store, *products)
        response = await post_report(reporter or await create_client(), store, *products, **fields)
        if dispatch:
            await job_queue.run_pending_jobs()
        return response.raise_for_status().json()["created"]

    return _report_restock
