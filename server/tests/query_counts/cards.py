"""The scenarios of cards, the binder, imports and scans."""

from datetime import timedelta
from unittest.mock import patch

from arrivage.cards.models import CardValuePoint
from arrivage.scans.recognition.recognizer import RecognizedCard
from tests.factories.binder import build_binder_item, build_item_change, build_want_item
from tests.factories.cards import VALUE_DATE, build_card, build_card_set, build_variant
from tests.factories.scans import draw_card, encode_photo
from tests.factories.trades import save_cards
from tests.query_counts.registry import define_scenario, send_request


async def save_binder(context):
    """Cards that the caller both owns and wants."""
    cards = await save_cards(context.save_rows, context.size)
    user = context.client.user
    await context.save_rows(
        *(build(user, card) for card in cards for build in (build_binder_item, build_want_item))
    )
    return cards


@define_scenario("GET /sets")
async def prepare_sets(context, operation):
    await context.save_each(lambda index: build_card_set(id=f"sv{index}"))
    return send_request(context.client, operation)


@define_scenario("GET /cards")
async def prepare_card_search(context, operation):
    await save_cards(context.save_rows, context.size)
    return send_request(context.client, operation, params={"query": "carte"})


@define_scenario("GET /cards/{card_id}")
async def prepare_card_history(context, operation):
    card = build_card(variants=[build_variant(f"variant-{index}") for index in range(context.size)])
    await context.save_rows(build_card_set(), card)
    await context.save_each(
        lambda index: CardValuePoint(
            card_id=card.id, variant_key="variant-0", value_date=VALUE_DATE - timedelta(index), value_eur=1
        )
    )
    return send_request(context.client, operation, path_values={"card_id": card.id})


@define_scenario("GET /sets/{set_id}", "GET /binder", "GET /exports/binder", "GET /me/export")
async def prepare_binder(context, operation):
    cards = await save_binder(context)
    return send_request(context.client, operation, path_values={"set_id": cards[0].set_id})


@define_scenario("POST /binder/changes")
async def prepare_binder_changes(context, operation):
    cards = await save_binder(context)
    items = [
        change
        for card in cards
        for change in (build_item_change(card.id, -1), build_item_change(card.id, language="en"))
    ]
    wants = [{"cardId": card.id, "terms": None} for card in cards]
    return send_request(context.client, operation, json={"items": items, "wants": wants})


@define_scenario("POST /imports/preview", "POST /imports")
async def prepare_import(context, operation):
    cards = await save_cards(context.save_rows, context.size)
    lines = [
        "set;number;name;quantity;language",
        *(f"{card.set_id};{card.number};{card.name_fr};2;fr" for card in cards),
        *(f"unknown;{card.number};Inconnue;1;fr" for card in cards),
    ]
    return send_request(context.client, operation, files={"file": "\n".join(lines).encode()})


@define_scenario("POST /scans")
async def prepare_scan(context, operation):
    """Recognition reads no table, so its result is given."""
    card_ids = [card.id for card in await save_cards(context.save_rows, context.size)]
    results = [
        RecognizedCard(card_id=card_id, confidence=1, alternative_ids=card_ids, outline=[(0, 0)] * 4)
        for card_id in card_ids
    ]

    async def send_photo():
        with (
            patch("arrivage.scans.router.require_current_generation"),
            patch("arrivage.scans.tasks.open_current_index"),
            patch("arrivage.scans.tasks.recognize_cards", return_value=results),
        ):
            photo = encode_photo(draw_card("001"))
            return await send_request(context.client, operation, files={"photo": photo})

    return send_photo()
