from datetime import UTC, date, datetime, time, timedelta

import pytest

from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.prices.statistics import list_daily_prices
from tests.factories.prices import build_sighting
from tests.factories.products import build_product
from tests.factories.stores import build_online_store, build_store
from tests.support.fakes import START_TIME


@pytest.fixture
def get_shelf_price(collector, store):
    async def _get_shelf_price():
        (price,) = (await collector.get(f"/stores/{store.id}/prices")).json()
        return price

    return _get_shelf_price


@pytest.fixture
def get_detail(collector, product):
    async def _get_detail():
        return (await collector.get(f"/products/{product.id}")).json()

    return _get_detail


@pytest.mark.parametrize(
    ("prices", "expected_median"),
    [(["50", "900", "55"], "55.00"), (["50", "60", "54", "900"], "57.00"), (["1.00", "1.01"], "1.01")],
)
async def test_median_is_exact(get_shelf_price, save_rows, store, product, prices, expected_median):
    await save_rows(*(build_sighting(store, product, price) for price in prices))

    assert (await get_shelf_price())["medianPriceEur"] == expected_median


async def test_median_covers_the_last_14_days(get_shelf_price, save_rows, store, product):
    await save_rows(build_sighting(store, product, "55", 14), build_sighting(store, product, "90", 14.001))

    price = await get_shelf_price()

    assert (price["medianPriceEur"], price["sightingCount"]) == ("55.00", 1)


async def test_latest_price_and_median_have_their_own_gaps(get_shelf_price, save_rows, store, product):
    await save_rows(
        *(build_sighting(store, product, *values) for values in [("50", 3), ("60", 1), ("50", 2)])
    )

    price = await get_shelf_price()

    assert (price["latestGapPercent"], price["medianGapPercent"]) == (20, 0)


async def test_old_price_is_the_latest_but_has_no_median(get_shelf_price, save_rows, store, product):
    await save_rows(build_sighting(store, product, "55", 40))

    price = await get_shelf_price()

    assert (price["latestPriceEur"], price["medianPriceEur"], price["sightingCount"]) == ("55.00", None, 0)


async def test_product_without_rrp_has_no_gap(get_shelf_price, save_rows, store):
    product = build_product(rrp_eur=None)
    await save_rows(product, build_sighting(store, product))

    price = await get_shelf_price()

    assert (price["latestGapPercent"], price["medianGapPercent"]) == (None, None)


async def test_hidden_sighting_leaves_every_read(get_shelf_price, get_detail, save_rows, store, product):
    await save_rows(
        build_sighting(store, product, "50", 1), build_sighting(store, product, "1", hidden_at=START_TIME)
    )

    detail = await get_detail()

    entries = [await get_shelf_price(), *detail["nearbyPrices"], *detail["history"]]
    assert [entry["medianPriceEur"] for entry in entries] == ["50.00"] * 3


async def test_product_lists_open_stores_within_the_alert_radius_cheapest_first(
    get_detail, save_rows, product
):
    stores = [build_store(1, "Dear"), build_store(9, "Cheap"), build_store(11), build_store(status="closed")]
    prices = ["70", "52", "40", "40"]
    await save_rows(*stores, *map(build_sighting, stores, [product] * 4, prices))

    assert [price["store"]["name"] for price in (await get_detail())["nearbyPrices"]] == ["Cheap", "Dear"]


async def test_online_prices_are_listed_apart(get_detail, save_rows, product):
    retailer = build_online_store()
    await save_rows(retailer, build_sighting(retailer, product))

    detail = await get_detail()

    assert (len(detail["nearbyPrices"]), len(detail["onlinePrices"])) == (0, 1)


async def test_history_has_one_median_per_day_for_30_days(get_detail, save_rows, store, product):
    sightings = [("99", 30), ("70", 29), ("50", 0), ("60", 0)]
    await save_rows(*(build_sighting(store, product, *values) for values in sightings))

    assert [day["medianPriceEur"] for day in (await get_detail())["history"]] == ["70.00", "55.00"]


async def test_history_days_are_paris_days(get_detail, save_rows, store, product):
    yesterday = START_TIME.date() - timedelta(days=1)
    await save_rows(build_sighting(store, product, created_at=datetime.combine(yesterday, time(23, 30), UTC)))

    assert [day["day"] for day in (await get_detail())["history"]] == [START_TIME.date().isoformat()]


async def test_history_day_lasts_25_hours_when_summer_time_ends(resources, save_rows, store, product):
    midnight = datetime(2026, 10, 24, 22, tzinfo=UTC)
    times = [midnight + timedelta(hours=hours) for hours in (0, 24.5, 25)]
    await save_rows(*(build_sighting(store, product, created_at=created_at) for created_at in times))

    async with open_unit_of_work(resources) as work:
        history = await list_daily_prices(work, product.id, date(2026, 10, 26))

    assert [(entry.day.day, entry.sighting_count) for entry in history] == [(25, 2), (26, 1)]
