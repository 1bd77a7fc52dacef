import pytest
from hypothesis import given
from hypothesis import strategies as st

from arrivage.core.geo import Bounds, Position, expand_bounds_to_grid, snap_to_grid
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.restocks.viewport import MAX_CLUSTERS_PER_AXIS, MAX_LISTED_STORES
from arrivage.stores.models import StoreFollow
from tests.factories.stores import build_store

LYON_BOUNDS = {"south": 45.7, "west": 4.8, "north": 45.8, "east": 4.9}
FRANCE_BOUNDS = {"south": 41.3, "west": -5.2, "north": 51.6, "east": 10.5}


@pytest.fixture
def get_viewport(collector):
    async def _get_viewport(bounds=LYON_BOUNDS, **filters):
        return (await collector.get("/map", params=bounds | filters)).json()

    return _get_viewport


@pytest.fixture
def save_stores(resources):
    async def _save_stores(stores):
        async with open_unit_of_work(resources) as work:
            work.session.add_all(stores)

    return _save_stores


async def test_viewport_lists_active_stores_inside_bounds(save_rows, store, online_store, get_viewport):
    await save_rows(build_store(km_north=30), build_store(status="closed"), build_store(status="pending"))

    assert [item["id"] for item in (await get_viewport())["stores"]] == [str(store.id)]


async def test_store_carries_latest_report_in_stock(store, save_report, clock, get_viewport):
    await save_report(store, minutes_ago=90)
    expected = await save_report(store, minutes_ago=60)
    await save_report(store, minutes_ago=30, sold_out=True)
    await save_report(store, hidden_at=clock.now)

    assert (await get_viewport())["stores"][0]["restockId"] == str(expected.id)


async def test_product_type_filter_keeps_store_without_its_restock(store, save_report, get_viewport):
    await save_report(store)

    assert (await get_viewport(productTypes=["booster"]))["stores"][0]["restockId"] is None


@pytest.mark.usefixtures("store")
async def test_store_kind_filter_removes_store(get_viewport):
    assert (await get_viewport(storeKinds=["supermarket"]))["stores"] == []


async def test_crowded_viewport_counts_stores_in_bounded_clusters(save_stores, save_report, get_viewport):
    stores = [build_store(km_north=index * 3) for index in range(MAX_LISTED_STORES + 1)]
    await save_stores(stores)
    await save_report(stores[0])
    await save_report(stores[0], minutes_ago=60)

    viewport = await get_viewport(FRANCE_BOUNDS)

    assert viewport["stores"] == []
    assert 1 < len(viewport["clusters"]) <= MAX_CLUSTERS_PER_AXIS + 1
    assert sum(cluster["storeCount"] for cluster in viewport["clusters"]) == len(stores)
    assert sum(cluster["restockedStoreCount"] for cluster in viewport["clusters"]) == 1


async def test_country_view_counts_new_restock_within_15_seconds(
    save_stores, store, save_report, clock, get_viewport
):
    clock.advance(hours=1)
    await save_stores([build_store() for _ in range(MAX_LISTED_STORES)])
    before = await get_viewport(FRANCE_BOUNDS)
    await save_report(store)
    clock.advance(seconds=15)

    after = await get_viewport(FRANCE_BOUNDS)

    assert [view["clusters"][0]["restockedStoreCount"] for view in (before, after)] == [0, 1]


async def test_crowded_city_lists_restocked_stores_apart(save_stores, store, save_report, get_viewport):
    await save_stores([build_store() for _ in range(MAX_LISTED_STORES)])
    await save_report(store)

    viewport = await get_viewport()

    assert [item["id"] for item in viewport["stores"]] == [str(store.id)]
    assert [cluster["storeCount"] for cluster in viewport["clusters"]] == [MAX_LISTED_STORES]


async def test_city_cluster_is_centred_on_its_stores_without_restock(
    save_stores, save_rows, save_report, get_viewport
):
    stores = [build_store() for _ in range(MAX_LISTED_STORES)]
    await save_stores(stores)
    await save_report(await save_rows(build_store(km_north=1.01)))

    [cluster] = (await get_viewport())["clusters"]

    assert cluster["lat"] == pytest.approx(stores[0].lat, abs=1e-9)


async def test_country_view_is_cached_per_filter(save_stores, store, save_report, clock, get_viewport):
    clock.advance(hours=2)
    await save_stores([build_store() for _ in range(MAX_LISTED_STORES)])
    await save_report(store)

    views = [await get_viewport(FRANCE_BOUNDS, productTypes=[name]) for name in ("etb", "booster")]

    assert [view["clusters"][0]["restockedStoreCount"] for view in views] == [1, 0]


async def test_followed_filter_keeps_followed_stores_inside_bounds(collector, store, save_rows, get_viewport):
    distant_store = await save_rows(build_store(km_north=30), build_store())
    await save_rows(
        *(StoreFollow(user_id=collector.user.id, store_id=row.id) for row in (store, distant_store))
    )

    assert [item["id"] for item in (await get_viewport(followedOnly=True))["stores"]] == [str(store.id)]


async def test_bounds_are_rounded_outward_to_grid(store, get_viewport):
    centre = snap_to_grid(Position(lat=store.lat, lng=store.lng))
    bounds = {"south": centre.lat, "west": centre.lng, "north": centre.lat, "east": centre.lng}

    assert len((await get_viewport(bounds))["stores"]) == 1


async def test_inverted_bounds_are_refused(get_viewport):
    assert (await get_viewport(LYON_BOUNDS | {"south": 46}))["code"] == "invalid_request"


@given(st.floats(41, 52), st.floats(-5, 11))
def test_rounded_bounds_are_not_rounded_again(lat, lng):
    bounds = expand_bounds_to_grid(Bounds(lat, lng, lat + 0.1, lng + 0.1))

    assert expand_bounds_to_grid(bounds) == bounds
