import pytest

from tests.support.card_sources import CardSources
from tests.support.servers import serve_app


@pytest.fixture(scope="module")
async def source_server():
    sources = CardSources()
    async with serve_app(sources) as address:
        yield sources, f"http://{address}"


@pytest.fixture
def sources(source_server, resources):
    """Local TCGdex and Cardmarket servers that hold the empty set sv01."""
    sources, url = source_server
    sources.__init__()
    sources.base_url = resources.settings.tcgdex_url = resources.settings.cardmarket_url = url
    sources.add_set("sv01")
    return sources
