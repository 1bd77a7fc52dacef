import asyncio
import json

import pytest

from arrivage.auth.schemas import PongEvent
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.trades.messages import MESSAGE_LIMIT
from arrivage.trades.models import Message
from arrivage.trades.withdrawal import set_message_hidden


def list_sequences(page):
    return [message["sequence"] for message in page["items"]]


async def test_offer_message_follows_its_revision(trade):
    await trade.propose(message="  Bonjour !  ")

    messages = (await trade.list_messages(trade.camille))["items"]

    assert [(message["kind"], message["body"]) for message in messages] == [
        ("revision", None),
        ("text", "Bonjour !"),
    ]


@pytest.mark.parametrize(
    ("body", "code"),
    [(" \n", "invalid_request"), ("a" * 2001, "invalid_request"), ("connard", "objectionable_text")],
    ids=["blank", "too long", "insult"],
)
async def test_invalid_message_is_refused(trade, body, code):
    await trade.propose()

    response = await trade.perform_action(trade.alex, "send_message", body=body)

    assert response.json()["code"] == code


async def test_messages_are_rate_limited(trade):
    await trade.propose()
    for _ in range(MESSAGE_LIMIT.max_count):
        await trade.send_message(trade.alex, "Bonjour")

    assert (await trade.perform_action(trade.alex, "send_message")).status_code == 429


async def test_history_pages_backwards(trade):
    await trade.propose()
    for index in range(4):
        await trade.send_message(trade.alex, f"Message {index}")

    latest = await trade.list_messages(trade.camille, limit=3)
    older = await trade.list_messages(trade.camille, limit=3, before=3)

    assert (list_sequences(latest), latest["hasMore"]) == ([3, 4, 5], True)
    assert (list_sequences(older), older["hasMore"]) == ([1, 2], False)


async def test_unread_count_covers_the_other_party_after_the_read_position(trade):
    await trade.propose()
    read_message = await trade.send_message(trade.alex, "Un")
    await trade.send_message(trade.alex, "Deux")
    await trade.send_message(trade.camille, "Trois")

    await trade.camille.put(f"{trade.path}/read-position", json={"sequence": read_message["sequence"]})

    assert (await trade.get_offer(trade.camille))["unreadCount"] == 1


async def test_read_position_cannot_pass_the_last_message(trade):
    await trade.propose()
    await trade.camille.put(f"{trade.path}/read-position", json={"sequence": 1000})

    await trade.send_message(trade.alex, "Bonjour")

    assert (await trade.get_offer(trade.camille))["unreadCount"] == 1


async def test_read_offer_needs_attention_from_its_recipient_only(trade):
    await trade.propose()
    await trade.camille.put(f"{trade.path}/read-position", json={"sequence": 1})

    counts = [(await client.get("/offer-counts")).json() for client in (trade.alex, trade.camille)]

    assert counts == [{"openCount": 1, "attentionCount": 0}, {"openCount": 1, "attentionCount": 1}]


async def test_hidden_message_leaves_the_thread_and_changes_its_version(trade, resources):
    await trade.propose()
    message = await trade.send_message(trade.alex, "Bonjour")

    async with open_unit_of_work(resources) as work:
        await set_message_hidden(work, await work.session.get(Message, message["id"]), is_hidden=True)

    page = await trade.list_messages(trade.camille)
    assert (list_sequences(page), page["lastSequence"], page["threadVersion"]) == ([1], 2, 1)
    assert (await trade.get_offer(trade.camille))["unreadCount"] == 1


async def test_events_reach_the_two_parties_only(trade, create_client, open_socket, resources):
    party_sockets = [await open_socket(trade.alex), await open_socket(trade.camille)]
    other_sockets = [await open_socket(await create_client(birth_year=year)) for year in (1990, 2012)]

    await trade.propose(message="Bonjour")
    async with open_unit_of_work(resources) as work:
        work.broadcast_event(PongEvent())

    for socket, is_mine in zip(party_sockets, [True, False], strict=True):
        assert (await socket.receive_event("offer:updated"))["offerId"] == trade.offer_id
        assert (await socket.receive_event("message:new"))["message"]["isMine"] is is_mine
    for socket in other_sockets:
        assert json.loads(await socket.connection.recv())["type"] == "pong"


async def test_no_message_is_lost_duplicated_or_reordered_across_a_dropped_socket(trade, open_socket):
    await trade.propose()
    socket = await open_socket(trade.camille)
    sent = [await trade.send_message(trade.alex, "Avant")]
    received = [(await socket.receive_event("message:new"))["message"]]
    socket.connection.transport.abort()

    senders = [trade.alex, trade.camille] * 6
    burst = asyncio.gather(*(trade.send_message(client, f"Pendant {i}") for i, client in enumerate(senders)))
    has_more = True
    # Catching up while the burst commits would skip a message that committed out of order.
    while has_more:
        was_burst_done = burst.done()
        page = await trade.list_messages(trade.camille, after=received[-1]["sequence"], limit=5)
        received += page["items"]
        has_more = page["hasMore"] or not was_burst_done
    socket = await open_socket(trade.camille)
    sent += [*await burst, await trade.send_message(trade.alex, "Après")]
    received.append((await socket.receive_event("message:new"))["message"])

    assert [message["sequence"] for message in received] == list(range(2, len(sent) + 2))
    assert [message["id"] for message in received] == [
        message["id"] for message in sorted(sent, key=lambda message: message["sequence"])
    ]


async def test_replayed_message_is_stored_once(trade):
    await trade.propose()

    for _ in range(2):
        await trade.alex.post(
            f"{trade.path}/messages", json={"body": "Bonjour"}, headers={"Idempotency-Key": "message-key-1"}
        )

    assert list_sequences(await trade.list_messages(trade.camille)) == [1, 2]
