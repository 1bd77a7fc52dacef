import pytest

from tests.factories.moderation import decide_first_item, list_queue
from tests.factories.stores import build_online_store, build_store


async def list_candidates(client, field="id", **parameters):
    response = await client.get("/meeting-candidates", params=parameters)
    return [store[field] for store in response.raise_for_status().json()]


def request_verification(client, store):
    return client.put(f"/meeting-candidates/{store.id}/request")


@pytest.fixture
async def store(save_rows):
    return await save_rows(build_store(1, kind="supermarket", name="Hyper Gerland"))


async def test_candidates_are_unreviewed_stores_nearby(collector, store, save_rows):
    await save_rows(
        build_store(verified_public=True), build_store(status="closed"), build_store(31), build_online_store()
    )

    assert await list_candidates(collector) == [str(store.id)]


async def test_card_shops_come_first(collector, store, save_rows):
    card_shop = await save_rows(build_store(5, kind="specialist"))

    assert await list_candidates(collector) == [str(card_shop.id), str(store.id)]


async def test_query_filters_candidates(collector, store, save_rows):
    await save_rows(build_store())

    assert await list_candidates(collector, query="GERL hyper") == [str(store.id)]


async def test_request_is_shown_to_its_author_only(collector, create_client, store):
    await request_verification(collector, store)

    assert await list_candidates(collector, "isRequested") == [True]
    assert await list_candidates(await create_client(), "isRequested") == [False]


async def test_queue_counts_each_requester_once(collector, moderator, store):
    for client in (collector, collector, moderator):
        await request_verification(client, store)

    (item,) = await list_queue(moderator, "stores")

    assert (item["id"], item["requestCount"]) == (str(store.id), 2)


async def test_approved_request_becomes_meeting_place(collector, moderator, store):
    await request_verification(collector, store)

    await decide_first_item(moderator, "stores")

    assert [place["id"] for place in (await collector.get("/meeting-places")).json()] == [str(store.id)]


async def test_rejected_store_cannot_be_requested_again(collector, moderator, store):
    await request_verification(collector, store)
    await decide_first_item(moderator, "stores", approved=False)

    assert (await request_verification(collector, store)).json()["code"] == "meeting_place_reviewed"
