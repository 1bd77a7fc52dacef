import asyncio
from base64 import urlsafe_b64encode
from collections import Counter
from datetime import date
from itertools import chain, starmap
from random import Random

import pytest
from sqlalchemy import text, update

from arrivage.binder import sync
from arrivage.binder.schemas import ItemChange
from arrivage.binder.service import apply_changes
from arrivage.cards.models import Card, CardSet, CardVariant
from arrivage.core.unit_of_work import open_unit_of_work
from tests.factories.binder import build_item_change
from tests.factories.cards import build_card, build_card_set


class Device:
    """Follows the sync protocol and keeps the quantity of each owned card."""

    def __init__(self, client):
        self.client = client
        self.cursor = None
        self.quantities = {}

    async def pull_page(self):
        response = await self.client.get("/binder", params={"cursor": self.cursor} if self.cursor else {})
        page = response.json()
        self.cursor = page["cursor"]
        for entry in page["entries"]:
            self.quantities[entry["cardId"]] = sum(item["quantity"] for item in entry["items"])
        self.quantities = {card_id: count for card_id, count in self.quantities.items() if count}
        return page

    async def pull_all(self):
        while (await self.pull_page())["hasMore"]:
            pass

    async def add_copies(self, **deltas):
        items = [build_item_change(card_id, delta) for card_id, delta in deltas.items()]
        (await self.client.post("/binder/changes", json={"items": items})).raise_for_status()


@pytest.fixture
def device(collector, monkeypatch):
    monkeypatch.setattr(sync, "SYNC_PAGE_SIZE", 2)
    return Device(collector)


async def test_page_delivers_the_cards_of_its_entries(device):
    await device.add_copies(a=1, b=1)

    page = await device.pull_page()

    assert {card["id"] for card in page["cards"]} == {"a", "b"}


async def test_pages_cover_one_change_larger_than_a_page(device):
    await device.add_copies(a=1, b=2, c=3, d=4, e=5)

    await device.pull_all()

    assert device.quantities == {"a": 1, "b": 2, "c": 3, "d": 4, "e": 5}


async def test_later_pull_delivers_only_the_changed_cards(device):
    await device.add_copies(a=1, b=1, c=1)
    await device.pull_all()
    await device.add_copies(a=1)

    page = await device.pull_page()

    assert [entry["cardId"] for entry in page["entries"]] == ["a"]


async def test_deleted_item_is_delivered(device):
    await device.add_copies(a=1, b=1)
    await device.pull_all()
    await device.add_copies(a=-1)

    await device.pull_all()

    assert device.quantities == {"b": 1}


async def test_deleted_want_is_delivered(device, collector):
    await collector.post("/binder/changes", json={"wants": [{"cardId": "a", "terms": {}}]})
    await device.pull_all()
    await collector.post("/binder/changes", json={"wants": [{"cardId": "a", "terms": None}]})

    page = await device.pull_page()

    assert [(entry["cardId"], entry["want"]) for entry in page["entries"]] == [("a", None)]


async def test_change_between_two_pages_is_delivered(device):
    await device.add_copies(a=1, b=1, c=1, d=1)
    await device.pull_page()
    await device.add_copies(a=1, d=-1)

    await device.pull_all()

    assert device.quantities == {"a": 2, "b": 1, "c": 1}


async def test_slow_transaction_is_not_overtaken_by_a_later_write(device, collector, resources):
    await device.add_copies(c=1)

    async def write_and_pull():
        await device.add_copies(b=1)
        await device.pull_all()

    async with open_unit_of_work(resources) as work:
        await apply_changes(work, collector.user.id, [ItemChange(**build_item_change("a"))])
        later_write = asyncio.create_task(write_and_pull())
        await asyncio.wait([later_write], timeout=0.2)
    await later_write
    await device.pull_all()

    assert device.quantities == {"a": 1, "b": 1, "c": 1}


async def update_catalogue(resources, model, *conditions, **fields):
    async with open_unit_of_work(resources) as work:
        await work.session.execute(
            update(model).where(*conditions).values(**fields, revision=text("DEFAULT"))
        )


async def refresh_values(resources, value_eur):
    await update_catalogue(
        resources, CardVariant, value_eur=value_eur, value_date=value_eur and date(2027, 1, 9)
    )


async def test_refreshed_values_are_delivered_without_the_entries(device, collector, resources):
    await device.add_copies(a=1)
    await collector.post("/binder/changes", json={"wants": [{"cardId": "b", "terms": {}}]})
    await device.pull_all()
    await refresh_values(resources, 2)

    page = await device.pull_page()

    assert page["entries"] == []
    assert page["values"] == {card_id: {"normal": ["2.00", "2027-01-09"]} for card_id in "ab"}


async def test_refreshed_values_are_delivered_once(device, resources):
    await device.add_copies(a=1)
    await device.pull_all()
    await refresh_values(resources, 2)
    await device.pull_all()

    assert (await device.pull_page())["values"] is None


async def test_card_that_lost_its_value_is_delivered(device, resources):
    await device.add_copies(a=1)
    await device.pull_all()
    await refresh_values(resources, None)

    assert (await device.pull_page())["values"] == {"a": {}}


async def test_refresh_between_two_pages_is_delivered_with_the_last_page(device, resources):
    await device.add_copies(a=1, b=1, c=1, d=1, e=1)
    await device.pull_page()
    await refresh_values(resources, 2)

    pages = [await device.pull_page(), await device.pull_page()]

    assert [sorted(page["values"] or ()) for page in pages] == [[], list("abcde")]


async def test_changed_card_is_delivered_without_the_other_entries(device, resources):
    await device.add_copies(a=1, b=1)
    await device.pull_all()
    await update_catalogue(resources, Card, Card.id == "b", name_fr="Dracaufeu")

    page = await device.pull_page()

    assert [(card["id"], card["nameFr"]) for card in page["cards"]] == [("b", "Dracaufeu")]


async def test_changed_set_delivers_its_cards(device, resources):
    await device.add_copies(a=1)
    await device.pull_all()
    await update_catalogue(resources, CardSet, card_count=208)

    assert (await device.pull_page())["cards"][0]["setCardCount"] == 208


async def test_new_set_delivers_no_entry(device, save_rows):
    await device.add_copies(a=1)
    await device.pull_all()
    await save_rows(build_card_set(id="sv04"), build_card("001", "sv04"))

    assert (await device.pull_page())["entries"] == []


async def test_card_changed_between_two_pages_is_delivered_with_the_last_page(device, resources):
    await device.add_copies(a=1, b=1, c=1)
    await device.pull_page()
    await update_catalogue(resources, Card, Card.id == "a", has_image=True)

    page = await device.pull_page()

    assert [entry["cardId"] for entry in page["entries"]] == ["c", "a"]


async def test_more_changed_cards_than_a_page_restart_the_pull(device, resources):
    await device.add_copies(a=1, b=1, c=1)
    await device.pull_all()
    await update_catalogue(resources, Card, has_image=True)

    pages = [await device.pull_page() for _ in range(3)]

    assert [([card["id"] for card in page["cards"]], page["hasMore"]) for page in pages] == [
        ([], True),
        (["a", "b"], True),
        (["c"], False),
    ]


async def test_cursor_of_release_1_0_resumes(device):
    await device.add_copies(a=1, b=1)
    device.cursor = urlsafe_b64encode(b'["999999.999999.0","999999.999999.5",1,"a",false]').decode()

    page = await device.pull_page()

    assert [entry["cardId"] for entry in page["entries"]] == ["b"]


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_edits_and_pulls_on_two_devices_converge(device, collector, seed):
    random = Random(seed)
    card_ids_by_device = {each: random.choices("abcde", k=8) for each in (device, Device(collector))}

    async def edit_and_pull(each_device, card_ids):
        for card_id in card_ids:
            await asyncio.gather(each_device.add_copies(**{card_id: 1}), each_device.pull_page())

    await asyncio.gather(*starmap(edit_and_pull, card_ids_by_device.items()))

    for each_device in card_ids_by_device:
        await each_device.pull_all()
        assert each_device.quantities == Counter(chain(*card_ids_by_device.values()))


async def test_pull_excludes_other_users(device, create_client):
    await Device(await create_client()).add_copies(a=1)

    await device.pull_all()

    assert device.quantities == {}


@pytest.mark.parametrize("cursor", ["not-a-cursor", urlsafe_b64encode(b'["1.x.1",0,""]').decode()])
async def test_malformed_cursor_is_refused(collector, cursor):
    response = await collector.get("/binder", params={"cursor": cursor})

    assert response.status_code == 422
