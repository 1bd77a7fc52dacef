import pytest

from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows
from tests.factories.stores import build_online_store


@pytest.fixture
async def online_store(save_rows):
    return await save_rows(build_online_store())


@pytest.fixture
async def etb(save_rows):
    return await save_rows(build_product())


@pytest.fixture
async def booster(save_rows):
    return await save_rows(build_product(name="Booster Rivalités Destinées", type="booster", rrp_eur=None))


@pytest.fixture
def save_report(save_rows, etb):
    """Store a report of `etb`, unless `products` are given."""
    return lambda store, *products, **fields: save_rows(
        *build_report_rows(store, *products or [etb], **fields)
    )


@pytest.fixture
def get_feed(collector):
    async def _get_feed(**parameters):
        response = await collector.get("/restocks", params=parameters)
        assert response.status_code == 200, response.text
        return response.json()["items"]

    return _get_feed
