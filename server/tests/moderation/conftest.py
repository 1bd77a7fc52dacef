import pytest

from tests.factories.stores import build_store
from tests.factories.trades import create_trade
from tests.factories.users import build_postcode


@pytest.fixture
async def store(save_rows):
    return await save_rows(build_store(), build_postcode())


@pytest.fixture
async def trade(create_client, save_rows):
    """Alex has made Camille an offer."""
    trade = await create_trade(create_client, save_rows)
    await trade.propose()
    return trade
