"""The scenarios of matches, offers, threads, blocks and account deletion."""

from functools import partial

from arrivage.trades.models import Block
from tests.factories.binder import build_want_item
from tests.factories.moderation import add_restriction
from tests.factories.stores import build_store
from tests.factories.trades import Trade, build_copy_for_trade, build_line, save_cards
from tests.factories.users import build_user
from tests.query_counts.registry import define_scenario, send_request
from tests.support.fakes import START_TIME


async def save_tradable_cards(context, users):
    """Cards that each of `users` has for trade and wants."""
    cards = await save_cards(context.save_rows, context.size)
    for build_row in (partial(build_copy_for_trade, quantity=context.size), build_want_item):
        await context.save_rows(*(build_row(user, card) for user in users for card in cards))
    return cards


async def create_trades(context, client, count):
    """Return `count` unsent trades of `client`, each with its own neighbour, and terms with every card."""
    neighbours = [await context.create_client() for _ in range(count)]
    cards = await save_tradable_cards(context, [party.user for party in (client, *neighbours)])
    stores = [await context.save_rows(build_store(verified_public=True)) for _ in neighbours]
    trades = [
        Trade(client, neighbour, cards[0], cards[0], store)
        for neighbour, store in zip(neighbours, stores, strict=True)
    ]
    return trades, {side: [build_line(card) for card in cards] for side in ("give", "receive")}


async def create_open_offers(context, client):
    trades, terms = await create_trades(context, client, context.size)
    for trade in trades:
        await trade.propose(**terms, message="Bonjour")
        for action in ("accept", "set_meeting", "send_message"):
            (await trade.perform_action(trade.camille, action)).raise_for_status()
    return trades


@define_scenario("GET /matches", "GET /cards/{card_id}/collectors")
async def prepare_neighbours(context, operation):
    neighbours = await context.save_each(lambda _: build_user())
    cards = await save_tradable_cards(context, [context.client.user, *neighbours])
    return send_request(context.client, operation, path_values={"card_id": cards[0].id})


@define_scenario("GET /collectors/{collector_id}", "GET /collectors/{collector_id}/copies")
async def prepare_copies(context, operation):
    [trade], _ = await create_trades(context, context.client, 1)
    path_values = {"collector_id": trade.camille.user.id}
    return send_request(context.client, operation, path_values=path_values, params={"direction": "receive"})


@define_scenario("POST /offers")
async def prepare_new_offer(context, _operation):
    [trade], terms = await create_trades(context, context.client, 1)
    return trade.propose(**terms)


@define_scenario(
    "GET /offers/{offer_id}", "POST /offers/{offer_id}/counter", "POST /offers/{offer_id}/accept"
)
async def prepare_received_offer(context, operation):
    [trade], terms = await create_trades(context, context.client, 1)
    await trade.propose(**terms)
    body = {"revisionNumber": 1, **terms}
    return send_request(trade.camille, operation, path_values={"offer_id": trade.offer_id}, json=body)


@define_scenario("PUT /offers/{offer_id}/binder-update")
async def prepare_completed_offer(context, operation):
    [trade], terms = await create_trades(context, context.client, 1)
    await trade.propose(**terms)
    for action in ("accept", "complete"):
        await trade.perform_action(trade.camille, action)
    path_values = {"offer_id": trade.offer_id}
    return send_request(context.client, operation, path_values=path_values, json={"shouldUpdate": True})


@define_scenario("GET /offers/{offer_id}/messages")
async def prepare_thread(context, operation):
    [trade], terms = await create_trades(context, context.client, 1)
    await trade.propose(**terms)
    for index in range(context.size):
        await trade.perform_action(trade.camille, "counter", 2 * index + 1, **terms, message="Et ainsi ?")
        await trade.perform_action(trade.alex, "counter", 2 * index + 2, **terms)
    await trade.perform_action(trade.camille, "accept", 2 * context.size + 1)
    for _ in range(context.size):
        (await trade.perform_action(trade.alex, "set_meeting")).raise_for_status()
    return send_request(context.client, operation, path_values={"offer_id": trade.offer_id})


@define_scenario("GET /offers", "GET /me/export", "DELETE /me")
async def prepare_open_offers(context, operation):
    await create_open_offers(context, context.client)
    return send_request(context.client, operation)


@define_scenario("DELETE /me")
async def prepare_offers_of_deleted_accounts(context, operation):
    for trade in await create_open_offers(context, context.client):
        (await trade.camille.delete("/me")).raise_for_status()
    return send_request(context.client, operation)


@define_scenario("PUT /moderation/restrictions/{restriction_type}/{target_id}")
async def prepare_suspension(context, _operation):
    collector = await context.create_client()
    await create_open_offers(context, collector)
    return add_restriction(context.client, "account", collector.user.id)


@define_scenario("PUT /blocks/{user_id}")
async def prepare_block(context, operation):
    [trade], _ = await create_trades(context, context.client, 1)
    for _ in range(context.size):
        await trade.propose()
    return send_request(context.client, operation, path_values={"user_id": trade.camille.user.id})


@define_scenario("GET /blocks")
async def prepare_blocked_users(context, operation):
    for user in await context.save_each(lambda _: build_user()):
        await context.save_rows(
            Block(blocker_id=context.client.user.id, blocked_id=user.id, created_at=START_TIME)
        )
    return send_request(context.client, operation)
