import asyncio

import pytest

ACTIONS = ["counter", "accept", "decline", "cancel", "set_meeting", "complete", "send_message"]
ANSWERS = {"counter": "countered", "accept": "accepted", "decline": "declined"}
AFTER_ACCEPTANCE = {
    "set_meeting": "accepted",
    "complete": "completed",
    "cancel": "cancelled",
    "send_message": "accepted",
}
EXPECTED_NEXT_STATUSES = {
    ("proposed", "sender"): {"cancel": "cancelled", "send_message": "proposed"},
    ("proposed", "recipient"): ANSWERS | {"send_message": "proposed"},
    ("countered", "sender"): {"cancel": "cancelled", "send_message": "countered"},
    ("countered", "recipient"): ANSWERS | {"send_message": "countered"},
    ("accepted", "sender"): AFTER_ACCEPTANCE,
    ("accepted", "recipient"): AFTER_ACCEPTANCE,
    ("declined", "sender"): {},
    ("declined", "recipient"): {},
    ("cancelled", "sender"): {},
    ("cancelled", "recipient"): {},
    ("completed", "sender"): {"send_message": "completed"},
    ("completed", "recipient"): {"send_message": "completed"},
}


def get_client(trade, status, role):
    is_alex = (role == "sender") != (status == "countered")
    return trade.alex if is_alex else trade.camille


def get_revision_number(status):
    return 2 if status == "countered" else 1


@pytest.mark.parametrize(("status", "role"), [key for key, value in EXPECTED_NEXT_STATUSES.items() if value])
async def test_allowed_action_leads_to_next_status(trade, status, role):
    client = get_client(trade, status, role)
    next_statuses = {}

    for action in EXPECTED_NEXT_STATUSES[status, role]:
        await trade.reach_status(status)
        (await trade.perform_action(client, action, get_revision_number(status))).raise_for_status()
        next_statuses[action] = (await trade.get_offer(client))["status"]

    assert next_statuses == EXPECTED_NEXT_STATUSES[status, role]


@pytest.mark.parametrize(("status", "role"), EXPECTED_NEXT_STATUSES)
async def test_every_other_action_is_refused(trade, status, role):
    client = get_client(trade, status, role)
    other_role = "sender" if role == "recipient" else "recipient"
    await trade.reach_status(status)

    for action in set(ACTIONS) - set(EXPECTED_NEXT_STATUSES[status, role]):
        response = await trade.perform_action(client, action, get_revision_number(status))
        assert response.status_code == (403 if action in EXPECTED_NEXT_STATUSES[status, other_role] else 409)

    assert (await trade.get_offer(client))["status"] == status


@pytest.mark.parametrize(("status", "role"), EXPECTED_NEXT_STATUSES)
async def test_offer_lists_its_allowed_actions(trade, status, role):
    await trade.reach_status(status)

    offer = await trade.get_offer(get_client(trade, status, role))

    assert set(offer["allowedActions"]) == set(EXPECTED_NEXT_STATUSES[status, role])


async def test_accepting_stale_revision_is_refused(trade):
    await trade.reach_status("countered")
    await trade.perform_action(trade.alex, "counter", 2)

    response = await trade.perform_action(trade.camille, "accept", 1)

    assert (response.status_code, response.json()["code"]) == (409, "offer_revision_stale")


@pytest.mark.parametrize("actions", [("accept", "counter"), ("counter", "accept")])
async def test_accept_racing_with_counter_has_one_winner(trade, actions):
    await trade.propose()

    responses = await asyncio.gather(*(trade.perform_action(trade.camille, action) for action in actions))

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert (winner.status_code, loser.status_code) == (200, 409)
    assert (await trade.get_offer(trade.alex))["status"] == winner.json()["status"]


async def test_accept_racing_with_cancel_ends_cancelled(trade):
    for _ in range(3):
        await trade.propose()

        acceptance, cancellation = await asyncio.gather(
            trade.perform_action(trade.camille, "accept"), trade.perform_action(trade.alex, "cancel")
        )

        kinds = [message["kind"] for message in (await trade.list_messages(trade.alex))["items"]]
        expected_kinds = {200: ["revision", "accepted", "cancelled"], 409: ["revision", "cancelled"]}
        assert cancellation.status_code == 200
        assert kinds == expected_kinds[acceptance.status_code]
        assert (await trade.get_offer(trade.alex))["status"] == "cancelled"


async def test_concurrent_completions_raise_both_counts_once(trade):
    await trade.reach_status("accepted")
    clients = [trade.alex, trade.camille]

    await asyncio.gather(*(trade.perform_action(client, "complete") for client in clients * 2))

    assert [(await client.get("/me")).json()["completedTradeCount"] for client in clients] == [1, 1]
