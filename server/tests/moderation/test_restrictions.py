import asyncio

import pytest
from sqlalchemy import select

from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.moderation.restrictions import set_restriction
from arrivage.moderation.schemas import RestrictionType
from arrivage.trades.models import Offer
from tests.factories.moderation import add_restriction, list_log, remove_restriction, report_abuse
from tests.factories.prices import build_sighting
from tests.factories.restocks import post_report
from tests.support.locks import wait_until_blocked


@pytest.fixture
async def report_id(collector, store, product):
    return (await post_report(collector, store, product, price="60.00")).json()["created"]["id"]


@pytest.fixture
async def target_ids(trade, store, product, report_id, save_rows):
    message = await trade.send_message(trade.alex, "Reported")
    await report_abuse(trade.camille, "message", message["id"])
    return {
        "restock_report": report_id,
        "price": str((await save_rows(build_sighting(store, product, "900.00", days_ago=1))).id),
        "message": message["id"],
        "display_name": str(trade.alex.user.id),
        "account": str(trade.alex.user.id),
    }


async def list_medians(client, store):
    return [price["medianPriceEur"] for price in (await client.get(f"/stores/{store.id}/prices")).json()]


@pytest.mark.parametrize(
    "restriction_type", ["restock_report", "price", "message", "display_name", "account"]
)
async def test_restriction_is_in_effect_until_removed(moderator, target_ids, restriction_type, clock):
    target_id = target_ids[restriction_type]

    await add_restriction(moderator, restriction_type, target_id)
    (entry,) = await list_log(moderator, inEffectOnly=True)
    clock.advance(minutes=1)
    await remove_restriction(moderator, restriction_type, target_id)

    assert entry["restriction"] == {"type": restriction_type, "targetId": target_id}
    assert [entry["restriction"] for entry in await list_log(moderator)] == [None, None]


async def test_repeated_restriction_is_refused(moderator, target_ids):
    for restriction in target_ids.items():
        await add_restriction(moderator, *restriction)

    codes = {(await add_restriction(moderator, *item)).json()["code"] for item in target_ids.items()}

    assert codes == {"already_decided"}


async def test_hidden_report_leaves_feed_with_its_prices(moderator, collector, store, report_id):
    await add_restriction(moderator, "restock_report", report_id)

    assert (await collector.get("/restocks")).json()["items"] == []
    assert await list_medians(collector, store) == []


async def test_restored_report_returns_with_its_prices(moderator, collector, store, report_id):
    await add_restriction(moderator, "restock_report", report_id)

    await remove_restriction(moderator, "restock_report", report_id)

    assert [item["id"] for item in (await collector.get("/restocks")).json()["items"]] == [report_id]
    assert await list_medians(collector, store) == ["60.00"]


async def test_restored_report_leaves_its_separately_hidden_price(
    moderator, collector, store, report_id, clock
):
    (price,) = (await moderator.get(f"/moderation/stores/{store.id}")).json()["prices"]
    await add_restriction(moderator, "price", price["id"])
    clock.advance(minutes=1)
    await add_restriction(moderator, "restock_report", report_id)

    await remove_restriction(moderator, "restock_report", report_id)

    assert await list_medians(collector, store) == []


async def test_hidden_price_leaves_median(moderator, collector, store, target_ids):
    await add_restriction(moderator, "price", target_ids["price"])

    assert await list_medians(collector, store) == ["60.00"]


async def test_log_does_not_name_author_of_hidden_report(moderator, collector, report_id):
    await add_restriction(moderator, "restock_report", report_id)

    assert collector.user.display_name not in str(await list_log(moderator))


async def test_unreported_message_cannot_be_hidden(moderator, trade):
    message = await trade.send_message(trade.alex, "Private")

    assert (await add_restriction(moderator, "message", message["id"])).status_code == 404


async def test_restored_display_name_is_original(moderator, collector):
    await add_restriction(moderator, "display_name", collector.user.id)

    await remove_restriction(moderator, "display_name", collector.user.id)

    assert (await collector.get("/me")).json()["displayName"] == collector.user.display_name


async def test_restoring_does_not_overwrite_newer_display_name(moderator, collector):
    await add_restriction(moderator, "display_name", collector.user.id)
    await collector.patch("/me", json={"displayName": "Sacha"})

    await remove_restriction(moderator, "display_name", collector.user.id)

    assert (await collector.get("/me")).json()["displayName"] == "Sacha"


async def test_suspension_ends_sessions_and_sockets(moderator, collector, open_socket):
    socket = await open_socket(collector)

    await add_restriction(moderator, "account", collector.user.id)

    assert await socket.wait_for_close_code() == 4401
    assert (await collector.get("/me")).status_code == 401


async def test_suspension_cancels_open_offers(moderator, trade):
    await add_restriction(moderator, "account", trade.alex.user.id)

    assert (await trade.get_offer(trade.camille))["status"] == "cancelled"


async def test_offer_that_races_with_suspension_is_not_left_open(moderator, trade, resources, fetch_all):
    async with open_unit_of_work(resources) as work:
        await set_restriction(work, moderator.user, RestrictionType.ACCOUNT, trade.alex.user.id, "Spam")
        proposal = asyncio.create_task(trade.propose())
        await wait_until_blocked(work)
    await proposal

    assert await fetch_all(select(Offer.status)) == ["cancelled"]


async def test_reinstated_user_is_admitted(moderator, collector, create_client):
    await add_restriction(moderator, "account", collector.user.id)

    await remove_restriction(moderator, "account", collector.user.id)

    assert (await (await create_client(collector.user)).get("/restocks")).status_code == 200


async def test_moderator_cannot_be_suspended(moderator):
    response = await add_restriction(moderator, "account", moderator.user.id)

    assert response.json()["code"] == "moderator_not_suspendable"


async def test_entry_outlives_deleted_user_without_name_or_reason(moderator, collector, create_client):
    await add_restriction(moderator, "account", collector.user.id)

    await (await create_client(collector.user)).delete("/me")

    (entry,) = await list_log(moderator)
    assert (entry["action"], entry["subjectName"], entry["reason"]) == ("suspended", None, None)
