from decimal import Decimal

import pytest

from arrivage.binder.models import CardLanguage
from arrivage.core.geo import offset_position
from tests.factories.binder import build_binder_item, build_item_change, build_want_item
from tests.factories.trades import build_copy_for_trade, build_home, save_cards
from tests.factories.users import LYON, build_user
from tests.support.fakes import START_TIME


@pytest.fixture
async def cards(save_rows, collector):
    """The caller wants the first four cards and has the last two for trade."""
    cards = await save_cards(save_rows, 6)
    await save_rows(
        *(build_want_item(collector.user, card) for card in cards[:4]),
        *(build_copy_for_trade(collector.user, card) for card in cards[4:]),
    )
    return cards


@pytest.fixture
def save_collector(save_rows):
    async def _save_collector(name="Camille", km_north=1.5, offered=(), wanted=(), **fields):
        user = build_user(build_home(km_north), display_name=name, **fields)
        return await save_rows(
            user,
            *(build_copy_for_trade(user, card) for card in offered),
            *(build_want_item(user, card) for card in wanted),
        )

    return _save_collector


async def list_matches(client, **parameters):
    return (await client.get("/matches", params=parameters)).raise_for_status().json()


def list_names(page):
    return [match["collector"]["displayName"] for match in page["items"]]


async def test_new_account_has_no_match(collector):
    assert await list_matches(collector) == {"items": [], "nextCursor": None, "totalCount": 0}


async def test_match_counts_every_card_and_previews_the_most_valuable(collector, cards, save_collector):
    await save_collector(offered=cards[:5], wanted=cards[3:5])

    (match,) = (await list_matches(collector))["items"]

    assert (match["receive"]["cardCount"], match["give"]["cardCount"]) == (4, 1)
    assert [copy["card"]["number"] for copy in match["receive"]["preview"]] == ["004", "003", "002"]
    assert [copy["card"]["number"] for copy in match["give"]["preview"]] == ["005"]


async def test_matches_page_by_mutual_then_count_then_distance(collector, cards, save_collector):
    await save_collector("Far", 9, offered=cards[:1])
    await save_collector("Near", 2, wanted=cards[4:5])
    await save_collector("Many", 20, offered=cards[:4])
    await save_collector("Mutual", 29.9, offered=cards[:1], wanted=cards[4:5])
    await save_collector("Unrelated", 1, offered=cards[4:], wanted=cards[:4])

    first = await list_matches(collector, limit=2)
    second = await list_matches(collector, limit=2, cursor=first["nextCursor"])

    assert list_names(first) + list_names(second) == ["Mutual", "Many", "Near", "Far"]
    assert (second["totalCount"], second["nextCursor"]) == (4, None)


@pytest.mark.parametrize(
    "fields",
    [{"km_north": 30.1}, {"birth_year": 2012}, {"birth_year": 2009}, {"suspended_at": START_TIME}],
    ids=["beyond 30 km", "minor", "18th birthday unconfirmed", "suspended"],
)
async def test_unavailable_collector_is_excluded(collector, cards, save_collector, fields):
    await save_collector(offered=cards[:1], **fields)

    assert list_names(await list_matches(collector)) == []
    assert (await collector.get(f"/cards/{cards[0].id}/collectors")).json()["totalCount"] == 0


@pytest.mark.parametrize(("offset_km", "expected_count"), [(21.1, 1), (21.4, 0)])
async def test_radius_is_a_circle(collector, cards, save_rows, offset_km, expected_count):
    user = build_user(offset_position(LYON, north_km=offset_km, east_km=offset_km))
    await save_rows(user, build_copy_for_trade(user, cards[0]))

    assert (await list_matches(collector))["totalCount"] == expected_count


async def test_copy_that_is_not_for_trade_does_not_match(collector, cards, save_collector, save_rows):
    await save_rows(build_binder_item(await save_collector(), cards[0]))

    assert list_names(await list_matches(collector)) == []


async def test_two_copies_of_a_card_count_once(collector, cards, save_collector, save_rows):
    camille = await save_collector(offered=cards[:1])
    await save_rows(build_copy_for_trade(camille, cards[0], language="en"))

    (match,) = (await list_matches(collector))["items"]

    assert (match["receive"]["cardCount"], len(match["receive"]["preview"])) == (1, 1)


async def test_want_with_a_language_matches_that_language_only(collector, save_collector, save_rows):
    cards = await save_cards(save_rows, len(CardLanguage))
    for card, language in zip(cards, CardLanguage, strict=True):
        owner = await save_collector(language)
        await save_rows(
            build_want_item(collector.user, card, language=language),
            *(build_copy_for_trade(owner, other_card, language=language) for other_card in cards),
        )

    matches = (await list_matches(collector))["items"]

    assert {
        match["collector"]["displayName"]: match["receive"]["cardCount"] for match in matches
    } == dict.fromkeys(CardLanguage, 1)


@pytest.mark.parametrize("deltas", [(0, -2), (-2, 0)], ids=["withdrawn from trade", "deleted"])
async def test_binder_change_updates_matches_at_once(trade, deltas):
    change = build_item_change(trade.camille_card.id, deltas[0], tradeQuantityDelta=deltas[1])
    await trade.camille.post("/binder/changes", json={"items": [change]})

    (match,) = (await list_matches(trade.alex))["items"]

    assert (match["give"]["cardCount"], match["receive"]["cardCount"]) == (1, 0)


async def test_removed_want_updates_matches_at_once(trade):
    await trade.camille.post(
        "/binder/changes", json={"wants": [{"cardId": trade.alex_card.id, "terms": None}]}
    )

    (match,) = (await list_matches(trade.alex))["items"]

    assert (match["give"]["cardCount"], match["receive"]["cardCount"]) == (0, 1)


async def test_moved_home_updates_matches_at_once(trade, save_rows):
    trade.camille.user.home_lat = build_home(31).lat
    await save_rows(trade.camille.user)

    assert list_names(await list_matches(trade.alex)) == []


async def test_nearby_collectors_of_a_card_are_counted(collector, cards, save_collector):
    for km_north in (8.5, 2.5, 0.2, 5.5):
        await save_collector(km_north=km_north, offered=cards[:1])

    nearby = (await collector.get(f"/cards/{cards[0].id}/collectors")).json()

    assert nearby["totalCount"] == 4
    assert [item["distanceKm"] for item in nearby["nearest"]] == [1, 3, 6]


async def test_trade_options_show_only_the_callers_own_maximum(collector, save_collector, save_rows):
    mine, theirs = await save_cards(save_rows, 2)
    camille = await save_collector(offered=[theirs])
    await save_rows(
        build_copy_for_trade(collector.user, mine),
        build_want_item(collector.user, theirs, max_price_eur=Decimal(10)),
        build_want_item(camille, mine, max_price_eur=Decimal(99)),
    )

    options = (await collector.get(f"/collectors/{camille.id}")).json()

    assert (options["receive"][0]["maxPriceEur"], options["give"][0]["maxPriceEur"]) == ("10.00", None)


async def test_trade_options_add_the_requested_card(collector, cards, save_collector):
    camille = await save_collector(offered=cards[3:])

    options = (await collector.get(f"/collectors/{camille.id}", params={"cardId": cards[5].id})).json()

    assert [copy["card"]["id"] for copy in options["receive"]] == [cards[3].id, cards[5].id]


async def test_available_copies_page_with_wanted_ones_first(collector, cards, save_collector):
    path = f"/collectors/{(await save_collector(offered=cards[2:])).id}/copies"

    first = (await collector.get(path, params={"direction": "receive", "limit": 3})).json()
    second = (
        await collector.get(path, params={"direction": "receive", "cursor": first["nextCursor"]})
    ).json()

    assert [copy["card"]["number"] for copy in first["items"] + second["items"]] == [
        "004",
        "003",
        "006",
        "005",
    ]


async def test_available_copies_are_searched_by_name(collector, cards, save_collector):
    path = f"/collectors/{(await save_collector()).id}/copies"

    page = (await collector.get(path, params={"direction": "give", "query": "carte 6"})).json()

    assert [copy["card"]["id"] for copy in page["items"]] == [cards[5].id]
