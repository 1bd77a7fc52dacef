import asyncio

import pytest

from tests.factories.moderation import (
    decide_first_item,
    decide_item,
    list_log,
    list_queue,
    report_abuse,
    submit_correction,
    suggest_store,
)
from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows, post_report
from tests.factories.stores import build_online_store, build_store

LINK = "https://jouets.example/"


async def get_store(client, store_id):
    return (await client.get(f"/stores/{store_id}")).json()


@pytest.fixture
async def linked_report_id(collector, store, product):
    return (await post_report(collector, store, product, url=LINK)).json()["created"]["id"]


@pytest.fixture
async def full_queue(moderator, collector, create_client, store, linked_report_id):
    """One item of each kind."""
    await suggest_store(collector, url=LINK)
    await decide_first_item(moderator, "stores")
    await submit_correction(collector, "store", store.id, "name", "Jouets Perrache")
    await report_abuse(await create_client(), "user", collector.user.id)
    sections = ("abuse", "corrections", "links", "stores")
    return {item["kind"]: item for section in sections for item in await list_queue(moderator, section)}


async def test_counts_cover_every_section(moderator, full_queue):
    counts = (await moderator.get("/moderation/counts")).json()

    assert counts == {"abuse": 1, "corrections": 1, "links": 2, "stores": 1}


@pytest.mark.parametrize("kind", ["correction", "abuse_report", "report_link", "store_link", "meeting_place"])
async def test_only_one_of_concurrent_decisions_applies(moderator, create_client, full_queue, kind):
    other_moderator = await create_client(role="moderator")
    entry_count = len(await list_log(moderator))

    responses = await asyncio.gather(
        *(
            decide_item(client, full_queue[kind], approved=False)
            for client in (moderator, other_moderator) * 2
        )
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]
    assert len(await list_log(moderator)) == entry_count + 1


async def test_queue_pages_oldest_first(moderator, collector, store, clock):
    for name in ("Premier", "Second", "Dernier"):
        await submit_correction(collector, "store", store.id, "name", name)
        clock.advance(minutes=1)

    first_page = (await moderator.get("/moderation/queue?section=corrections&limit=2")).json()
    items = first_page["items"] + await list_queue(moderator, "corrections", cursor=first_page["nextCursor"])

    assert [item["correction"]["proposedValue"] for item in items] == ["Premier", "Second", "Dernier"]


async def test_correction_shows_current_value(moderator, collector, product):
    await submit_correction(collector, "product", product.id, "rrp_eur", "55.99")

    (item,) = await list_queue(moderator, "corrections")

    assert (item["currentValue"], item["correction"]["proposedValue"]) == ("50.00", "55.99")


async def test_approval_applies_correction(moderator, collector, store):
    await submit_correction(collector, "store", store.id, "name", "Jouets Perrache")

    await decide_first_item(moderator, "corrections")

    assert (await get_store(collector, store.id))["name"] == "Jouets Perrache"


async def test_approval_of_value_that_became_invalid_keeps_item(moderator, collector, product, save_rows):
    await submit_correction(collector, "product", product.id, "name", "ETB Nuit Noire")
    await save_rows(build_product(name="ETB Nuit Noire"))
    (item,) = await list_queue(moderator, "corrections")

    response = await decide_item(moderator, item)

    assert response.json()["code"] == "product_exists"
    assert await list_queue(moderator, "corrections") == [item]


async def test_author_sees_rejection_reason(moderator, collector, store):
    await submit_correction(collector, "store", store.id, "status", "closed")

    await decide_first_item(moderator, "corrections", approved=False, reason="Still open")

    assert (await collector.get("/corrections")).json()["items"][0]["rejectionReason"] == "Still open"


@pytest.mark.parametrize("reason", [None, "  "])
async def test_rejection_requires_reason(moderator, collector, store, reason):
    await submit_correction(collector, "store", store.id, "status", "closed")
    (item,) = await list_queue(moderator, "corrections")

    assert (await decide_item(moderator, item, approved=False, reason=reason)).status_code == 422


async def test_report_hidden_by_correction_can_be_restored(moderator, collector, linked_report_id):
    await submit_correction(collector, "report", linked_report_id, "validity", "The shelf is empty")

    await decide_first_item(moderator, "corrections")

    (entry,) = await list_log(moderator, inEffectOnly=True)
    assert entry["restriction"] == {"type": "restock_report", "targetId": linked_report_id}


async def test_approval_publishes_new_store(moderator, collector, store):
    store_id = await suggest_store(collector)

    await decide_first_item(moderator, "stores")

    assert (await get_store(collector, store_id))["status"] == "active"


async def test_new_store_lists_possible_duplicates(moderator, collector, store, save_rows):
    await save_rows(build_store(km_north=80))
    await suggest_store(collector, name="Jouet Bellecour")

    (item,) = await list_queue(moderator, "stores")

    assert [other["id"] for other in item["similarStores"]] == [str(store.id)]


@pytest.fixture
async def link_correction(moderator, collector, save_rows):
    store = await save_rows(build_store(url="https://old.example/", url_verified=True))
    await submit_correction(collector, "store", store.id, "url", LINK)
    (item,) = await list_queue(moderator, "corrections")
    return item


async def test_approval_that_names_corrected_link_verifies_it(moderator, collector, link_correction):
    await decide_item(moderator, link_correction)

    assert (await get_store(collector, link_correction["store"]["id"]))["url"] == LINK


async def test_approval_that_names_no_link_queues_its_verification(moderator, link_correction):
    await decide_item(moderator, link_correction, url=None)

    assert [item["url"] for item in await list_queue(moderator, "links")] == [LINK]


async def test_approval_that_names_another_link_changes_nothing(moderator, link_correction):
    await decide_item(moderator, link_correction, url="https://other.example/")

    assert await list_queue(moderator, "corrections") == [link_correction]


async def test_link_that_changed_since_it_was_read_is_not_verified(moderator, full_queue):
    item = full_queue["store_link"]
    await moderator.patch(f"/moderation/stores/{item['id']}", json={"url": "https://other.example"})

    assert (await decide_item(moderator, item)).json()["code"] == "already_decided"


async def test_rejected_link_closes_online_retailer(moderator, collector, save_rows):
    store = await save_rows(build_online_store(url_verified=False, edited_fields=["url"]))

    await decide_first_item(moderator, "links", approved=False)

    assert (await get_store(collector, store.id))["status"] == "closed"


async def test_unverified_link_of_open_data_is_not_queued(moderator, save_rows):
    await save_rows(build_store(url=LINK, source_key="osm:node/1"))

    assert await list_queue(moderator, "links") == []


@pytest.mark.parametrize(("approved", "expected_url"), [(True, LINK), (False, None)])
async def test_report_link_is_shown_only_if_approved(
    moderator, collector, linked_report_id, approved, expected_url
):
    await decide_first_item(moderator, "links", approved)

    assert (await collector.get(f"/restocks/{linked_report_id}")).json()["url"] == expected_url


async def test_link_of_expired_report_leaves_queue(moderator, linked_report_id, clock):
    clock.advance(hours=6)

    assert await list_queue(moderator, "links") == []


async def test_only_visited_card_shops_are_meeting_candidates(moderator, store, product, save_rows):
    visited_shop = await save_rows(build_store(kind="specialist"), build_store(kind="specialist"))
    await save_rows(*build_report_rows(visited_shop, product), *build_report_rows(store, product))

    assert [item["id"] for item in await list_queue(moderator, "stores")] == [str(visited_shop.id)]


async def test_approved_candidate_becomes_meeting_place(moderator, collector, full_queue):
    item = full_queue["meeting_place"]

    await decide_item(moderator, item)

    assert [place["id"] for place in (await collector.get("/meeting-places")).json()] == [item["id"]]
