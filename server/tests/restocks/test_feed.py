from uuid import uuid4

import pytest

from arrivage.stores.models import StoreFollow
from tests.factories.prices import build_sighting
from tests.factories.stores import build_store


def list_store_names(restocks):
    return [restock["store"]["name"] for restock in restocks]


@pytest.fixture
async def mixed_reports(save_rows, save_report, collector, online_store, booster):
    """Newest first: Toy (ETB), Market (boosters), Cartes Express (raffle) and Followed (80 km away)."""
    await save_report(await save_rows(build_store(name="Toy")), minutes_ago=1)
    await save_report(await save_rows(build_store(name="Market", kind="supermarket")), booster, minutes_ago=2)
    await save_report(online_store, purchase_mode="raffle", minutes_ago=3)
    followed = await save_rows(build_store(km_north=80, name="Followed"))
    await save_rows(StoreFollow(user_id=collector.user.id, store_id=followed.id))
    await save_report(followed, minutes_ago=4)


@pytest.mark.usefixtures("mixed_reports")
@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, ["Toy", "Market", "Cartes Express", "Followed"]),
        ({"productTypes": ["booster", "display"]}, ["Market"]),
        ({"storeKinds": ["toy"]}, ["Toy", "Followed"]),
        ({"channel": "online"}, ["Cartes Express"]),
        ({"channel": "in_store", "productTypes": ["etb"]}, ["Toy", "Followed"]),
        ({"purchaseModes": ["raffle"]}, ["Cartes Express"]),
        ({"purchaseModes": ["preorder"]}, []),
        ({"followedOnly": True}, ["Followed"]),
    ],
    ids=str,
)
async def test_feed_applies_filters(get_feed, filters, expected_names):
    assert list_store_names(await get_feed(**filters)) == expected_names


@pytest.mark.usefixtures("mixed_reports")
async def test_feed_filters_by_product(get_feed, booster):
    assert list_store_names(await get_feed(productId=str(booster.id))) == ["Market"]


@pytest.mark.parametrize(
    ("parameters", "expected_names"), [({}, ["Inside"]), ({"radiusKm": 11}, ["Inside", "Outside"])]
)
async def test_feed_covers_alert_radius_unless_given_another(
    save_rows, save_report, get_feed, parameters, expected_names
):
    await save_report(await save_rows(build_store(km_north=9.99, name="Inside")))
    await save_report(await save_rows(build_store(km_north=-10.01, name="Outside")), minutes_ago=1)

    assert list_store_names(await get_feed(**parameters)) == expected_names


@pytest.mark.parametrize(
    ("filters", "expected_ownership"),
    [({}, [True]), ({"followedOnly": True}, []), ({"productTypes": ["booster"]}, [])],
    ids=str,
)
async def test_feed_includes_own_report_outside_radius(
    collector, save_rows, save_report, get_feed, filters, expected_ownership
):
    distant_store = await save_rows(build_store(km_north=80))
    await save_report(distant_store, reporter_id=collector.user.id)
    await save_report(distant_store)

    assert [restock["isOwn"] for restock in await get_feed(**filters)] == expected_ownership


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(21599, 1), (21600, 0)])
async def test_report_leaves_feed_after_6_hours(
    store, save_report, clock, get_feed, elapsed_seconds, expected_count
):
    await save_report(store)
    clock.advance(seconds=elapsed_seconds)

    assert len(await get_feed()) == expected_count


async def test_hidden_report_leaves_every_read(collector, store, save_report, clock, get_feed):
    report = await save_report(store, hidden_at=clock.now)

    assert await get_feed() == []
    assert (await collector.get(f"/stores/{store.id}/restocks")).json()["items"] == []
    assert (await collector.get(f"/restocks/{report.id}")).json()["code"] == "report_not_found"


async def test_report_of_closed_store_leaves_feed(save_rows, save_report, get_feed):
    await save_report(await save_rows(build_store(status="closed")))

    assert await get_feed() == []


async def test_hidden_and_old_prices_are_not_shown(store, etb, save_rows, save_report, clock, get_feed):
    await save_report(store)
    await save_rows(build_sighting(store, etb, days_ago=1), build_sighting(store, etb, hidden_at=clock.now))

    assert (await get_feed())[0]["products"][0]["priceEur"] is None


async def test_pages_list_each_report_once_despite_equal_times(collector, store, save_report):
    expected_ids = {str((await save_report(store)).id) for _ in range(5)}

    first = (await collector.get("/restocks", params={"limit": 3})).json()
    second = (await collector.get("/restocks", params={"limit": 3, "cursor": first["nextCursor"]})).json()

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(expected_ids)
    assert second["nextCursor"] is None


@pytest.mark.parametrize("parameters", [{"cursor": "abc"}, {"limit": 101}, {"radiusKm": 51}], ids=str)
async def test_invalid_feed_parameter_is_refused(collector, parameters):
    assert (await collector.get("/restocks", params=parameters)).status_code == 422


async def test_store_history_includes_expired_reports_of_14_days(collector, store, save_report):
    recent = await save_report(store, minutes_ago=13 * 24 * 60, expired=True)
    await save_report(store, minutes_ago=15 * 24 * 60, expired=True)

    page = (await collector.get(f"/stores/{store.id}/restocks")).json()

    assert [item["id"] for item in page["items"]] == [str(recent.id)]


async def test_history_of_unknown_store_is_not_found(collector):
    assert (await collector.get(f"/stores/{uuid4()}/restocks")).json()["code"] == "store_not_found"
