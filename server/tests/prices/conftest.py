import pytest

from tests.factories.products import build_product
from tests.factories.stores import build_store


@pytest.fixture
async def store(save_rows):
    return await save_rows(build_store())


@pytest.fixture
async def product(save_rows):
    """Its RRP is 50.00 EUR."""
    return await save_rows(build_product())
