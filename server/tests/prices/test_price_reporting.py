import asyncio
from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from arrivage.prices.models import PriceSighting
from tests.factories.restocks import post_report
from tests.factories.stores import build_store
from tests.support.fakes import START_TIME


@pytest.fixture
def report_price(collector, store, product):
    def _report_price(price="60", headers=None, **fields):
        body = {"storeId": str(store.id), "productId": str(product.id), "priceEur": price} | fields
        return collector.post("/prices", json=body, headers=headers)

    return _report_price


async def test_price_of_60_against_an_rrp_of_50_has_a_gap_of_20(report_price):
    price = (await report_price("60")).json()

    assert (price["latestPriceEur"], price["latestGapPercent"], price["medianGapPercent"]) == (
        "60.00",
        20,
        20,
    )


@pytest.mark.parametrize("price", ["0.50", "2000"])
async def test_price_at_a_bound_is_accepted(report_price, price):
    assert (await report_price(price)).status_code == 201


@pytest.mark.parametrize("price", ["0.49", "2000.01", "-5"])
async def test_price_out_of_range_is_refused(report_price, price):
    assert (await report_price(price)).json()["code"] == "price_out_of_range"


@pytest.mark.parametrize("price", ["59.999", "NaN", "1e400"])
async def test_malformed_price_is_refused(report_price, price):
    assert (await report_price(price)).json()["code"] == "invalid_request"


async def test_unknown_product_is_refused(report_price):
    assert (await report_price(productId=str(uuid4()))).json()["code"] == "product_not_found"


async def test_closed_store_is_refused(report_price, save_rows):
    store = await save_rows(build_store(status="closed"))

    assert (await report_price(storeId=str(store.id))).json()["code"] == "store_closed"


async def test_queued_price_does_not_replace_a_newer_one(report_price):
    await report_price("55")

    response = await report_price("70", createdAt=(START_TIME - timedelta(hours=5)).isoformat())

    assert response.json()["latestPriceEur"] == "55.00"


async def test_future_time_is_clamped(report_price):
    response = await report_price(createdAt=(START_TIME + timedelta(days=1)).isoformat())

    assert datetime.fromisoformat(response.json()["latestSeenAt"]) == START_TIME


async def test_price_older_than_30_days_is_refused(report_price):
    response = await report_price(createdAt=(START_TIME - timedelta(days=30, seconds=1)).isoformat())

    assert response.json()["code"] == "price_too_old"


async def test_replay_stores_one_sighting(report_price, fetch_all):
    headers = {"Idempotency-Key": str(uuid4())}

    first, second = await asyncio.gather(report_price(headers=headers), report_price(headers=headers))

    assert first.json() == second.json()
    assert len(await fetch_all(select(PriceSighting.id))) == 1


async def test_limit_of_20_per_hour_holds_under_concurrent_requests(report_price):
    responses = await asyncio.gather(*(report_price() for _ in range(23)))

    assert Counter(response.status_code for response in responses) == {201: 20, 429: 3}


async def test_pricing_a_shelf_does_not_block_a_restock_report(report_price, collector, store, product):
    await asyncio.gather(*(report_price() for _ in range(20)))

    response = await post_report(collector, store, product, price="60")

    assert response.is_success
