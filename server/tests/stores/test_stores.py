from uuid import uuid4

import pytest

from arrivage.core.geo import offset_position
from arrivage.stores.follows import MAX_FOLLOWED_STORES
from arrivage.stores.models import StoreFollow
from tests.factories.stores import build_online_store, build_store
from tests.factories.users import LYON


async def list_names(client, path, **params):
    return [store["name"] for store in (await client.get(path, params=params)).json()]


async def test_nearby_stores_are_sorted_by_distance_within_50_km(collector, save_rows):
    await save_rows(build_store(49, "Far"), build_store(2, "Near"), build_store(51, "Out of range"))

    assert await list_names(collector, "/stores/nearby") == ["Near", "Far"]


async def test_nearby_stores_follow_the_given_position(collector, save_rows):
    await save_rows(build_store(1, "Home"), build_store(200, "Away"))
    position = offset_position(LYON, north_km=201, east_km=0)

    assert await list_names(collector, "/stores/nearby", **position.model_dump()) == ["Away"]


async def test_positions_in_one_grid_cell_give_the_same_distance(collector, save_rows):
    await save_rows(build_store())

    responses = [
        await collector.get("/stores/nearby", params={"lat": lat, "lng": 4.85}) for lat in (45.7610, 45.7640)
    ]

    assert responses[0].json() == responses[1].json()


async def test_latitude_without_longitude_is_refused(collector):
    assert (await collector.get("/stores/nearby", params={"lat": 45})).status_code == 422


@pytest.mark.parametrize("path", ["/stores/nearby", "/stores/online", "/stores/search"])
@pytest.mark.parametrize("status", ["pending", "closed"])
async def test_lists_omit_inactive_stores(collector, save_rows, path, status):
    await save_rows(build_store(name="Cartes", status=status), build_online_store(status=status))

    assert await list_names(collector, path, query="cartes") == []


async def test_online_list_has_only_online_retailers(collector, save_rows):
    await save_rows(build_store(), build_online_store())

    assert await list_names(collector, "/stores/online") == ["Cartes Express"]


async def test_store_counts_accumulate_over_the_radius(collector, save_rows):
    await save_rows(*map(build_store, (0.5, 4.9, 5.1, 60)), build_online_store())

    counts = (await collector.get("/stores/counts")).json()["countsByRadiusKm"]

    assert [counts[radius_km] for radius_km in (1, 5, 6, 50)] == [1, 2, 3, 3]


async def test_detail_has_the_distance_from_home(collector, save_rows):
    store = await save_rows(build_store(3))

    assert (await collector.get(f"/stores/{store.id}")).json()["distanceKm"] == pytest.approx(3)


@pytest.mark.parametrize(("is_verified", "expected_url"), [(True, "https://a.example/"), (False, None)])
async def test_detail_has_the_link_only_when_verified(collector, save_rows, is_verified, expected_url):
    store = await save_rows(build_store(url="https://a.example/", url_verified=is_verified))

    assert (await collector.get(f"/stores/{store.id}")).json()["url"] == expected_url


@pytest.mark.parametrize("suffix", ["", "/prices"])
async def test_pending_store_is_not_found(collector, save_rows, suffix):
    store = await save_rows(build_store(status="pending"))

    assert (await collector.get(f"/stores/{store.id}{suffix}")).json()["code"] == "store_not_found"


async def test_following_twice_lists_the_store_once(collector, save_rows):
    store = await save_rows(build_store())

    for _ in range(2):
        await collector.put(f"/me/followed-stores/{store.id}")

    assert await list_names(collector, "/me/followed-stores") == [store.name]


async def test_unfollowing_affects_only_the_caller(collector, create_client, save_rows):
    store, other = await save_rows(build_store()), await create_client()
    for client in (collector, other):
        await client.put(f"/me/followed-stores/{store.id}")

    await collector.delete(f"/me/followed-stores/{store.id}")

    assert await list_names(collector, "/me/followed-stores") == []
    assert await list_names(other, "/me/followed-stores") == [store.name]


async def test_following_an_unknown_store_is_refused(collector):
    assert (await collector.put(f"/me/followed-stores/{uuid4()}")).json()["code"] == "store_not_found"


async def test_following_beyond_the_limit_is_refused(collector, save_rows):
    extra_store, *stores = [build_store() for _ in range(MAX_FOLLOWED_STORES + 1)]
    follows = [StoreFollow(user_id=collector.user.id, store_id=store.id) for store in stores]
    await save_rows(extra_store, *stores, *follows)

    response = await collector.put(f"/me/followed-stores/{extra_store.id}")

    assert response.json()["code"] == "too_many_followed_stores"
