import pytest

from tests.factories.trades import create_trade


@pytest.fixture
async def trade(create_client, save_rows):
    return await create_trade(create_client, save_rows)
