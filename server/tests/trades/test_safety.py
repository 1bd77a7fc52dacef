import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.moderation.restrictions import set_restriction
from arrivage.moderation.schemas import RestrictionType
from arrivage.safety.models import AbuseReport
from arrivage.trades.models import Offer
from arrivage.trades.withdrawal import cancel_open_offers, prepare_offers_for_account_deletion
from arrivage.users.models import User
from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows
from tests.support.locks import wait_until_blocked


def block_user(client, blocked_client):
    return client.put(f"/blocks/{blocked_client.user.id}")


def report_abuse(client, target_type, target_id):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "scam"}
    return client.post("/abuse-reports", json=body)


async def delete_account(resources, client):
    async with open_unit_of_work(resources) as work:
        await prepare_offers_for_account_deletion(work, client.user.id)
        await work.session.execute(delete(User).filter_by(id=client.user.id))


async def test_block_hides_matches_both_ways(trade):
    await block_user(trade.camille, trade.alex)

    assert [(await client.get("/matches")).json()["items"] for client in (trade.alex, trade.camille)] == [
        [],
        [],
    ]


async def test_blocked_user_cannot_propose(trade):
    await block_user(trade.camille, trade.alex)

    assert (await trade.propose()).json()["code"] == "collector_unavailable"


@pytest.mark.parametrize("status", ["proposed", "countered", "accepted"])
async def test_block_cancels_open_offer_with_neutral_reason(trade, status):
    await trade.reach_status(status)

    await block_user(trade.camille, trade.alex)

    assert (await trade.get_offer(trade.alex))["status"] == "cancelled"
    assert (await trade.list_messages(trade.alex))["items"][-1]["kind"] == "unavailable"


async def test_block_keeps_offers_with_other_collectors(trade, create_client):
    await trade.propose()

    await block_user(trade.alex, await create_client())

    assert (await trade.get_offer(trade.alex))["status"] == "proposed"


async def test_block_closes_the_thread_of_a_completed_offer(trade):
    await trade.reach_status("completed")

    await block_user(trade.camille, trade.alex)

    assert (await trade.perform_action(trade.alex, "send_message")).json()["code"] == "collector_unavailable"
    assert (await trade.get_offer(trade.alex))["allowedActions"] == []


async def test_offer_racing_with_block_does_not_stay_open(trade):
    await asyncio.gather(trade.propose(), block_user(trade.camille, trade.alex), trade.propose())

    assert (await trade.camille.get("/offer-counts")).json()["openCount"] == 0


async def test_offer_racing_with_its_senders_suspension_is_refused(trade, moderator, resources):
    async with open_unit_of_work(resources) as work:
        await set_restriction(work, moderator.user, RestrictionType.ACCOUNT, trade.alex.user.id, "Spam")
        proposal = asyncio.create_task(trade.propose())
        await wait_until_blocked(work)

    assert (await proposal).status_code == 401


async def test_block_is_listed_for_the_blocker_only(trade):
    for _ in range(2):
        await block_user(trade.camille, trade.alex)

    assert [user["displayName"] for user in (await trade.camille.get("/blocks")).json()["items"]] == ["Alex"]
    assert (await trade.alex.get("/blocks")).json()["items"] == []


async def test_unblock_restores_the_match(trade):
    await block_user(trade.camille, trade.alex)

    await trade.camille.delete(f"/blocks/{trade.alex.user.id}")

    assert (await trade.alex.get("/matches")).json()["totalCount"] == 1


async def test_blocking_oneself_or_an_unknown_user_is_refused(collector):
    responses = [await collector.put(f"/blocks/{user_id}") for user_id in (collector.user.id, uuid4())]

    assert [response.status_code for response in responses] == [404, 404]


async def test_cancelling_open_offers_keeps_completed_ones(trade, resources):
    await trade.reach_status("completed")
    await trade.reach_status("proposed")

    async with open_unit_of_work(resources) as work:
        await cancel_open_offers(work, trade.alex.user.id)

    offers = (await trade.camille.get("/offers")).json()["items"]
    assert {offer["status"] for offer in offers} == {"completed", "cancelled"}


async def test_deletion_leaves_a_cancelled_offer_without_counterpart(trade, resources):
    await trade.propose()

    await delete_account(resources, trade.alex)

    offer = await trade.get_offer(trade.camille)
    assert (offer["status"], offer["counterpart"]) == ("cancelled", None)


async def test_deletion_removes_the_users_messages_from_the_thread(trade, resources):
    await trade.propose(message="Message d’Alex")
    await trade.send_message(trade.camille, "Réponse")

    await delete_account(resources, trade.alex)

    thread = await trade.list_messages(trade.camille)
    assert [message["body"] for message in thread["items"] if message["kind"] == "text"] == ["Réponse"]
    assert thread["threadVersion"] == 1


async def test_offer_is_deleted_with_its_last_party(trade, resources, fetch_all):
    await trade.propose()

    await delete_account(resources, trade.alex)
    await delete_account(resources, trade.camille)

    assert await fetch_all(select(Offer.id)) == []


async def test_offer_is_deleted_when_both_parties_leave_concurrently(trade, resources, fetch_all):
    await trade.reach_status("declined")

    async with open_unit_of_work(resources) as work:
        await prepare_offers_for_account_deletion(work, trade.alex.user.id)
        second_deletion = asyncio.create_task(delete_account(resources, trade.camille))
        await wait_until_blocked(work)
        await work.session.execute(delete(User).filter_by(id=trade.alex.user.id))
    await second_deletion

    assert await fetch_all(select(Offer.id)) == []


async def test_message_report_targets_its_sender(trade, fetch_all):
    await trade.propose()
    message = await trade.send_message(trade.alex, "Payez d’avance")

    await report_abuse(trade.camille, "message", message["id"])

    (report,) = await fetch_all(select(AbuseReport))
    assert (report.target_user_id, str(report.message_id)) == (trade.alex.user.id, message["id"])


async def test_only_its_recipient_can_report_a_message(trade, create_client):
    await trade.propose()
    message = await trade.send_message(trade.alex, "Bonjour")

    responses = [
        await report_abuse(client, "message", message["id"]) for client in (trade.alex, await create_client())
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_minor_can_report_a_restock_without_learning_its_author(
    trade, create_client, save_rows, fetch_all
):
    product = await save_rows(build_product())
    restock = await save_rows(*build_report_rows(trade.store, product, reporter_id=trade.alex.user.id))

    response = await report_abuse(await create_client(birth_year=2012), "restock_report", restock.id)

    assert list(response.json()) == ["id"]
    assert await fetch_all(select(AbuseReport.target_user_id)) == [trade.alex.user.id]


async def test_repeated_abuse_report_is_stored_once(trade, fetch_all):
    await asyncio.gather(*(report_abuse(trade.alex, "user", trade.camille.user.id) for _ in range(3)))

    assert len(await fetch_all(select(AbuseReport))) == 1
