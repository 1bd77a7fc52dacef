from datetime import UTC, datetime, timedelta

import pytest

from arrivage.stores.models import StoreFollow
from tests.factories.alerts import count_alerts, put_settings
from tests.factories.products import build_product
from tests.factories.stores import build_online_store, build_store


@pytest.mark.parametrize(("km_north", "expected_count"), [(3, 1), (4.99, 1), (5.01, 0)])
async def test_store_must_be_within_radius(collector, report_restock, km_north, expected_count):
    await put_settings(collector, radiusKm=5)

    await report_restock(store=build_store(km_north))

    assert await count_alerts(collector) == expected_count


async def test_followed_store_alerts_beyond_radius(collector, report_restock, save_rows):
    store = build_store(km_north=300)
    await save_rows(store, StoreFollow(user_id=collector.user.id, store_id=store.id))

    await report_restock(store=store)

    assert await count_alerts(collector) == 1


@pytest.mark.parametrize(
    ("types", "expected_count"), [(["etb"], 0), (["booster"], 1), (["etb", "booster"], 1)]
)
async def test_product_type_must_be_followed(collector, report_restock, types, expected_count):
    await put_settings(collector, productTypes=["booster"])

    await report_restock(*(build_product(type=product_type) for product_type in types))

    assert await count_alerts(collector) == expected_count


@pytest.mark.parametrize(("purchase_mode", "expected_count"), [("raffle", 1), ("preorder", 0)])
async def test_online_mode_must_be_followed(collector, report_restock, purchase_mode, expected_count):
    await put_settings(collector, purchaseModes=["raffle"])

    await report_restock(store=build_online_store(), purchaseMode=purchase_mode)

    assert await count_alerts(collector) == expected_count


async def test_online_modes_do_not_filter_in_store_reports(collector, report_restock):
    await put_settings(collector, purchaseModes=[])

    await report_restock()

    assert await count_alerts(collector) == 1


@pytest.mark.parametrize(("price", "expected_count"), [("55.00", 1), ("55.50", 0), (None, 1)])
async def test_maximum_gap_suppresses_known_higher_price(collector, report_restock, price, expected_count):
    await put_settings(collector, maxGapPercent=10)

    await report_restock(price=price)

    assert await count_alerts(collector) == expected_count


async def test_maximum_gap_applies_to_followed_product(collector, report_restock):
    await put_settings(collector, productTypes=["booster"], maxGapPercent=10)

    await report_restock(build_product(type="booster", rrp_eur=6), build_product(type="etb"), price="50.00")

    assert await count_alerts(collector) == 0


@pytest.mark.parametrize(
    ("start", "end", "utc_time", "expected_count"),
    [
        ("22:00", "07:30", "2027-01-10T20:59", 1),
        ("22:00", "07:30", "2027-01-10T21:00", 0),
        ("22:00", "07:30", "2027-01-11T06:29", 0),
        ("22:00", "07:30", "2027-01-11T06:30", 1),
        ("22:00", "07:30", "2027-03-28T05:29", 0),
        ("22:00", "07:30", "2027-03-28T05:30", 1),
        ("13:00", "14:00", "2027-01-10T12:30", 0),
        ("13:00", "14:00", "2027-01-10T13:00", 1),
    ],
)
async def test_quiet_hours_use_paris_time(
    collector, report_restock, clock, start, end, utc_time, expected_count
):
    await put_settings(collector, quietHours={"start": start, "end": end})
    clock.now = datetime.fromisoformat(utc_time).replace(tzinfo=UTC)

    await report_restock()

    assert await count_alerts(collector) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(119, 1), (120, 2)])
async def test_store_alerts_once_per_2_hours(collector, report_restock, clock, minutes, expected_count):
    store = build_store()
    await report_restock(store=store)
    clock.advance(minutes=minutes)

    await report_restock(store=store)

    assert await count_alerts(collector) == expected_count


async def test_other_store_alerts_within_2_hours(collector, report_restock):
    await report_restock()
    await report_restock()

    assert await count_alerts(collector) == 2


async def test_reporter_is_not_alerted(collector, report_restock):
    await report_restock(reporter=collector)

    assert await count_alerts(collector) == 0


async def test_suspended_user_is_not_alerted(create_client, report_restock, save_rows, clock):
    suspended = await create_client(suspended_at=clock.now)
    await report_restock()
    suspended.user.suspended_at = None
    await save_rows(suspended.user)

    assert await count_alerts(suspended) == 0


async def test_confirmation_alerts_nobody(create_client, report_restock):
    store, product = build_store(), build_product()
    await report_restock(product, store=store)
    newcomer = await create_client()

    await report_restock(product, store=store)

    assert await count_alerts(newcomer) == 0


@pytest.mark.parametrize(("minutes_late", "expected_count"), [(60, 1), (61, 0)])
async def test_report_over_an_hour_late_alerts_nobody(
    collector, report_restock, clock, minutes_late, expected_count
):
    await report_restock(createdAt=(clock.now - timedelta(minutes=minutes_late)).isoformat())

    assert await count_alerts(collector) == expected_count
