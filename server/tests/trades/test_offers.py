from datetime import timedelta

import pytest
from sqlalchemy import select

from arrivage.binder.models import BinderItem, WantItem
from arrivage.trades.offers import NEW_OFFER_LIMIT
from tests.factories.binder import build_item_change
from tests.factories.stores import build_store
from tests.factories.trades import MEETING_TIME, build_home, build_line
from tests.support.fakes import START_TIME


def summarize_terms(terms):
    give, receive = ([copy["card"]["id"] for copy in terms[side]] for side in ("give", "receive"))
    return give, receive, terms["cashEur"]


async def test_terms_are_relative_to_the_reader(trade):
    await trade.propose(cashEur="5.50")

    alex_terms = (await trade.get_offer(trade.alex))["terms"]
    camille_terms = (await trade.get_offer(trade.camille))["terms"]

    assert summarize_terms(alex_terms) == ([trade.alex_card.id], [trade.camille_card.id], "5.50")
    assert summarize_terms(camille_terms) == ([trade.camille_card.id], [trade.alex_card.id], "-5.50")


async def test_thread_keeps_earlier_revisions(trade):
    await trade.propose()
    await trade.perform_action(trade.camille, "counter", receive=[build_line(trade.alex_card)], cashEur="3")

    messages = (await trade.list_messages(trade.alex))["items"]

    assert [(message["isMine"], summarize_terms(message["terms"])) for message in messages] == [
        (True, ([trade.alex_card.id], [trade.camille_card.id], "0.00")),
        (False, ([trade.alex_card.id], [], "-3.00")),
    ]


async def test_empty_offer_is_refused(trade):
    response = await trade.propose(give=[], receive=[])

    assert response.json()["code"] == "offer_empty"


@pytest.mark.parametrize("side", ["give", "receive"])
@pytest.mark.parametrize(
    "fields", [{"quantity": 3}, {"condition": "EX"}, {"language": "en"}, {"grade": "PSA 9"}]
)
async def test_copy_that_is_not_for_trade_is_refused(trade, side, fields):
    card = trade.alex_card if side == "give" else trade.camille_card

    response = await trade.propose(**{side: [build_line(card, **fields)]})

    assert response.json()["code"] == "offer_copy_unavailable"


async def test_repeated_lines_count_together(trade):
    response = await trade.propose(give=[build_line(trade.alex_card, 2), build_line(trade.alex_card)])

    assert response.json()["code"] == "offer_copy_unavailable"


async def test_more_than_50_cards_on_a_side_are_refused(trade):
    response = await trade.propose(give=[build_line(trade.alex_card, 50), build_line(trade.camille_card)])

    assert response.json()["code"] == "offer_too_many_cards"


async def test_copies_are_checked_again_on_acceptance(trade):
    await trade.propose()
    change = build_item_change(trade.alex_card.id, 0, tradeQuantityDelta=-2)
    await trade.alex.post("/binder/changes", json={"items": [change]})

    response = await trade.perform_action(trade.camille, "accept")

    assert response.json()["code"] == "offer_copy_unavailable"
    assert (await trade.get_offer(trade.camille))["status"] == "proposed"


@pytest.mark.parametrize(
    "fields", [{"birth_year": 2012}, {"suspended_at": START_TIME}, {"home": build_home(31)}], ids=str
)
async def test_offer_to_unavailable_collector_is_refused(trade, create_client, fields):
    recipient = await create_client(**fields)

    response = await trade.propose(recipientId=str(recipient.user.id), receive=[])

    assert response.json()["code"] == "collector_unavailable"


async def test_offer_to_oneself_is_refused(trade):
    response = await trade.propose(recipientId=str(trade.alex.user.id), receive=[])

    assert response.json()["code"] == "collector_unavailable"


async def test_replayed_offer_is_created_once(trade):
    headers = {"Idempotency-Key": "offer-key-1"}

    first, replay = await trade.propose(headers), await trade.propose(headers)

    assert replay.json() == first.json()
    assert len((await trade.camille.get("/offers")).json()["items"]) == 1


async def test_new_offers_are_rate_limited(trade):
    for _ in range(NEW_OFFER_LIMIT.max_count):
        (await trade.propose()).raise_for_status()

    assert (await trade.propose()).status_code == 429


async def test_offers_page_with_open_ones_first(trade, clock):
    offer_ids = []
    for status in ("proposed", "accepted", "declined"):
        await trade.reach_status(status)
        offer_ids.append(trade.offer_id)
        clock.advance(minutes=1)

    first = (await trade.alex.get("/offers", params={"limit": 2})).json()
    second = (await trade.alex.get("/offers", params={"cursor": first["nextCursor"]})).json()

    assert [offer["id"] for offer in first["items"] + second["items"]] == [offer_ids[i] for i in (1, 0, 2)]


async def test_meeting_places_are_verified_public_stores_nearby(trade, save_rows):
    nearest = await save_rows(
        build_store(0.5, verified_public=True),
        build_store(0.1),
        build_store(0.2, verified_public=True, status="closed"),
        build_store(0.3, verified_public=True, status="pending"),
        build_store(31, verified_public=True),
    )

    places = (await trade.alex.get("/meeting-places")).json()

    assert [place["id"] for place in places] == [str(nearest.id), str(trade.store.id)]


@pytest.mark.parametrize("fields", [{}, {"verified_public": True, "status": "closed"}], ids=str)
async def test_meeting_at_unverified_or_closed_store_is_refused(trade, save_rows, fields):
    store = await save_rows(build_store(**fields))
    await trade.reach_status("accepted")

    response = await trade.perform_action(trade.alex, "set_meeting", storeId=str(store.id))

    assert response.json()["code"] == "meeting_place_unverified"


@pytest.mark.parametrize("days", [-1, 0, 91])
async def test_meeting_outside_next_90_days_is_refused(trade, days):
    await trade.reach_status("accepted")

    starts_at = START_TIME + timedelta(days=days)
    response = await trade.perform_action(trade.alex, "set_meeting", startsAt=starts_at.isoformat())

    assert response.json()["code"] == "meeting_time_invalid"


async def test_other_party_can_change_the_meeting(trade):
    await trade.reach_status("accepted")
    await trade.perform_action(trade.alex, "set_meeting")
    later = MEETING_TIME + timedelta(hours=3)

    await trade.perform_action(trade.camille, "set_meeting", startsAt=later.isoformat())

    assert (await trade.get_offer(trade.alex))["meeting"]["startsAt"] == "2027-01-12T15:00:00Z"


async def test_meeting_is_flagged_when_its_store_closes(trade, save_rows):
    await trade.reach_status("accepted")
    await trade.perform_action(trade.alex, "set_meeting")
    trade.store.status = "closed"
    await save_rows(trade.store)

    assert (await trade.get_offer(trade.alex))["meeting"]["isVerified"] is False


@pytest.fixture
def read_binder(fetch_all):
    async def _read_binder(client):
        items = await fetch_all(select(BinderItem).filter_by(user_id=client.user.id))
        wanted_ids = await fetch_all(select(WantItem.card_id).filter_by(user_id=client.user.id))
        return {item.card_id: (item.quantity, item.trade_quantity) for item in items}, wanted_ids

    return _read_binder


async def test_binder_update_applies_once_to_the_caller_only(trade, read_binder):
    await trade.reach_status("completed")

    for _ in range(2):
        await trade.alex.put(f"{trade.path}/binder-update", json={"shouldUpdate": True})

    assert await read_binder(trade.alex) == ({trade.alex_card.id: (1, 1), trade.camille_card.id: (1, 0)}, [])
    assert await read_binder(trade.camille) == ({trade.camille_card.id: (2, 2)}, [trade.alex_card.id])
    assert (await trade.get_offer(trade.camille))["isBinderUpdateDue"] is True


async def test_refused_binder_update_changes_nothing(trade, read_binder):
    await trade.reach_status("completed")
    binder = await read_binder(trade.alex)

    await trade.alex.put(f"{trade.path}/binder-update", json={"shouldUpdate": False})

    assert await read_binder(trade.alex) == binder
    assert (await trade.get_offer(trade.alex))["isBinderUpdateDue"] is False


async def test_binder_update_before_completion_is_refused(trade):
    await trade.reach_status("accepted")

    response = await trade.alex.put(f"{trade.path}/binder-update", json={"shouldUpdate": True})

    assert response.status_code == 409
