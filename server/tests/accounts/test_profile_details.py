from tests.factories.prices import build_sighting
from tests.factories.products import build_product
from tests.factories.stores import build_store
from tests.support.fakes import START_TIME


async def test_contributions_omit_hidden_prices_and_pending_corrections(trade, save_rows):
    store, product = build_store(), build_product()
    hidden_price = build_sighting(store, product, reporter_id=trade.alex.user.id, hidden_at=START_TIME)
    await save_rows(store, product, hidden_price)

    contributions = (await trade.alex.get("/me/contributions")).json()

    assert contributions == {"reportCount": 1, "priceCount": 1, "correctionCount": 0}


async def test_contact_address_comes_from_settings(client, resources):
    resources.settings.contact_email = "operator@example.org"

    assert (await client.get("/operator")).json() == {"contactEmail": "operator@example.org"}
