import asyncio

import pytest
from sqlalchemy import func, select

from arrivage.binder.models import MAX_QUANTITY, BinderItem, WantItem
from arrivage.binder.schemas import ItemChange
from arrivage.binder.service import apply_changes
from arrivage.core.unit_of_work import open_unit_of_work
from tests.factories.binder import build_item_change


async def post_items(client, *items, key=None):
    headers = {"Idempotency-Key": key} if key else {}
    return await client.post("/binder/changes", json={"items": items}, headers=headers)


async def post_want(client, terms):
    return await client.post("/binder/changes", json={"wants": [{"cardId": "a", "terms": terms}]})


def list_quantities(response):
    items = [item for entry in response.json()["entries"] for item in entry["items"]]
    return [(item["quantity"], item["tradeQuantity"]) for item in items]


async def test_identical_copies_merge_into_one_item_that_is_not_for_trade(collector):
    await post_items(collector, build_item_change("a", 2))

    response = await post_items(collector, build_item_change("a", 1), build_item_change("a", 1))

    assert list_quantities(response) == [(4, 0)]


@pytest.mark.parametrize(
    "difference",
    [{"variant": "Tampon 'Staff'"}, {"condition": "EX"}, {"language": "en"}, {"grade": "PSA 10"}],
)
async def test_copy_with_another_attribute_is_another_item(collector, difference):
    response = await post_items(collector, build_item_change("a"), build_item_change("a", **difference))

    assert list_quantities(response) == [(1, 0), (1, 0)]


async def test_removing_more_copies_than_owned_deletes_only_that_item(collector):
    await post_items(collector, build_item_change("a", 2), build_item_change("a", 7, condition="EX"))

    response = await post_items(collector, build_item_change("a", -3))

    assert list_quantities(response) == [(7, 0)]


async def test_trade_quantity_falls_with_the_quantity(collector):
    await post_items(collector, build_item_change("a", 3, tradeQuantityDelta=3))

    response = await post_items(collector, build_item_change("a", -1))

    assert list_quantities(response) == [(2, 2)]


@pytest.mark.parametrize(("delta", "expected"), [(5, 2), (-5, 0)])
async def test_trade_quantity_stays_between_zero_and_the_quantity(collector, delta, expected):
    response = await post_items(collector, build_item_change("a", 2, tradeQuantityDelta=delta))

    assert list_quantities(response) == [(2, expected)]


async def test_offering_duplicates_from_two_devices_keeps_one_copy(collector):
    offer = build_item_change("a", 0, tradeQuantityDelta=2, minKeptQuantity=1)
    await post_items(collector, build_item_change("a", 3), offer)

    assert list_quantities(await post_items(collector, offer)) == [(3, 2)]


def build_move(count, condition):
    """Moves `count` near-mint copies to `condition`."""
    source = {"variant": "normal", "condition": "NM", "language": "fr"}
    return build_item_change("a", count, condition=condition, source=source)


async def test_move_takes_the_copies_for_trade_first(collector):
    await post_items(collector, build_item_change("a", 5, tradeQuantityDelta=1))

    response = await post_items(collector, build_move(2, "EX"))

    assert sorted(list_quantities(response)) == [(2, 1), (3, 0)]


async def test_same_move_from_two_devices_creates_no_copy(collector):
    await post_items(collector, build_item_change("a", 2))
    await post_items(collector, build_move(2, "EX"))

    response = await post_items(collector, build_move(2, "EX"))

    assert list_quantities(response) == [(2, 0)]


async def test_move_to_the_same_attributes_changes_nothing(collector):
    await post_items(collector, build_item_change("a", 2, tradeQuantityDelta=1))

    assert list_quantities(await post_items(collector, build_move(2, "NM"))) == [(2, 1)]


async def test_concurrent_increments_all_count(collector, fetch_all):
    await asyncio.gather(*(post_items(collector, build_item_change("a")) for _ in range(8)))

    assert await fetch_all(select(BinderItem.quantity)) == [8]


async def test_replay_adds_nothing_and_returns_the_current_entry(collector):
    await post_items(collector, build_item_change("a", 1), key="first-write")
    await post_items(collector, build_item_change("a", 10), key="other-device")

    response = await post_items(collector, build_item_change("a", 1), key="first-write")

    assert list_quantities(response) == [(11, 0)]


async def test_unknown_card_refuses_the_whole_request(collector, fetch_all):
    response = await post_items(collector, build_item_change("a"), build_item_change("unknown"))

    assert response.json()["code"] == "binder_card_unknown"
    assert await fetch_all(select(BinderItem.card_id)) == []


async def test_quantity_above_the_limit_is_refused(collector):
    response = await post_items(collector, build_item_change("a", MAX_QUANTITY), build_item_change("a"))

    assert response.json()["code"] == "binder_quantity_limit"


async def test_change_leaves_the_binder_of_another_user_intact(collector, create_client, fetch_all):
    await post_items(collector, build_item_change("a"))

    await post_items(await create_client(), build_item_change("a", -1))

    assert await fetch_all(select(BinderItem.user_id)) == [collector.user.id]


async def test_latest_want_replaces_the_previous_terms(collector):
    await post_want(collector, {"language": "fr", "maxPriceEur": "10"})

    response = await post_want(collector, {"maxPriceEur": "12.50"})

    want = response.json()["entries"][0]["want"]
    assert (want["language"], want["maxPriceEur"]) == (None, "12.50")


async def test_null_terms_remove_the_want(collector, fetch_all):
    await post_want(collector, {})

    await post_want(collector, None)

    assert await fetch_all(select(WantItem.card_id)) == []


@pytest.mark.parametrize("price", ["0", "-1", "1.234", "1000001"])
async def test_invalid_maximum_price_is_refused(collector, price):
    response = await post_want(collector, {"maxPriceEur": price})

    assert response.status_code == 422


async def test_change_notifies_the_sockets_of_its_owner(collector, open_socket):
    socket = await open_socket(collector)

    await post_items(collector, build_item_change("a"))

    assert await socket.receive_event("binder:changed")


async def test_bulk_change_exceeds_the_parameter_limit_of_a_statement(collector, resources, fetch_all):
    changes = [ItemChange(**build_item_change("a", grade=str(index))) for index in range(5000)]

    async with open_unit_of_work(resources) as work:
        await apply_changes(work, collector.user.id, changes)

    assert await fetch_all(select(func.sum(BinderItem.quantity))) == [5000]
