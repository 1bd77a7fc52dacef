import pytest

from tests.factories.moderation import decide_first_item, decide_item, list_queue, report_abuse
from tests.factories.restocks import post_report

HIDE = {"hideContent": True, "reason": "Spam"}


async def report_message(trade, body="Reported"):
    message = await trade.send_message(trade.alex, body)
    await report_abuse(trade.camille, "message", message["id"])


async def test_item_has_reported_message_and_two_earlier_ones_only(moderator, trade):
    for sender, body in ((trade.alex, "First"), (trade.alex, "Second"), (trade.camille, "Third")):
        await trade.send_message(sender, body)
    await report_message(trade)
    await trade.send_message(trade.camille, "Later")

    (item,) = await list_queue(moderator, "abuse")

    assert [(message["body"], message["isByReportedUser"]) for message in item["messages"]] == [
        ("Second", True),
        ("Third", False),
        ("Reported", True),
    ]


async def test_report_of_user_exposes_no_message(moderator, trade):
    await trade.send_message(trade.alex, "Private")
    await report_abuse(trade.camille, "user", trade.alex.user.id)

    assert "Private" not in str(await list_queue(moderator, "abuse"))


async def test_item_does_not_identify_reporter(moderator, trade):
    await report_message(trade)

    text = str(await list_queue(moderator, "abuse"))

    assert [value for value in ("Camille", str(trade.camille.user.id)) if value in text] == []


async def test_hidden_message_leaves_thread(moderator, trade):
    await report_message(trade)

    await decide_first_item(moderator, "abuse", **HIDE)

    assert "Reported" not in str(await trade.list_messages(trade.camille))


async def test_dismissal_leaves_message(moderator, trade):
    await report_message(trade)

    await decide_first_item(moderator, "abuse", approved=False)

    assert "Reported" in str(await trade.list_messages(trade.camille))


async def test_hiding_reported_user_replaces_display_name(moderator, trade):
    await report_abuse(trade.camille, "user", trade.alex.user.id)

    await decide_first_item(moderator, "abuse", **HIDE)

    assert "Alex" not in str(await trade.get_offer(trade.camille))


async def test_decision_can_suspend_author(moderator, trade, create_client):
    await report_message(trade)

    await decide_first_item(moderator, "abuse", suspendUser=True, reason="Scam")

    profile = (await (await create_client(trade.alex.user)).get("/me")).json()
    assert profile["suspension"]["reason"] == "Scam"


async def test_action_closes_other_reports_of_same_content(
    moderator, collector, create_client, store, product
):
    report = (await post_report(collector, store, product)).json()["created"]
    for _ in range(2):
        await report_abuse(await create_client(), "restock_report", report["id"])

    await decide_first_item(moderator, "abuse", **HIDE)

    assert await list_queue(moderator, "abuse") == []


@pytest.mark.parametrize("fields", [{"approved": True}, {"approved": False, **HIDE}])
async def test_approval_and_sanction_go_together(moderator, trade, fields):
    await report_message(trade)
    (item,) = await list_queue(moderator, "abuse")

    assert (await decide_item(moderator, item, **fields)).status_code == 422


async def test_moderator_cannot_see_or_decide_report_about_themself(moderator, collector, create_client):
    await report_abuse(collector, "user", moderator.user.id)
    (item,) = await list_queue(await create_client(role="moderator"), "abuse")

    assert await list_queue(moderator, "abuse") == []
    assert (await decide_item(moderator, item, approved=False)).status_code == 404
