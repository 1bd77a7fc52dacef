from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from arrivage.core.geo import offset_position
from tests.factories.binder import build_binder_item, build_want_item
from tests.factories.cards import build_card, build_card_set, build_variant
from tests.factories.stores import build_store
from tests.factories.users import LYON
from tests.support.fakes import START_TIME

MEETING_TIME = START_TIME + timedelta(days=2)


def build_home(km_north):
    return offset_position(LYON, north_km=km_north, east_km=0)


def build_copy_for_trade(user, card, quantity=1, **fields):
    return build_binder_item(user, card, quantity=quantity, trade_quantity=quantity, **fields)


def build_line(card, quantity=1, **fields):
    """The JSON of an `OfferLineInput`."""
    defaults = {"variant": "normal", "condition": "NM", "language": "fr"}
    return {"cardId": card.id, "quantity": quantity, **defaults | fields}


async def save_cards(save_rows, count):
    """Cards 001, 002, ..., worth 1 €, 2 €, ..."""
    cards = [
        build_card(f"{index:03d}", name_fr=f"Carte {index}", variants=[build_variant(value_eur=index)])
        for index in range(1, count + 1)
    ]
    await save_rows(build_card_set(), *cards)
    return cards


@dataclass
class Trade:
    """Alex and Camille each have two copies for trade of a card that the other wants."""

    alex: Any
    camille: Any
    alex_card: Any
    camille_card: Any
    store: Any
    offer_id: str | None = None

    @property
    def path(self):
        return f"/offers/{self.offer_id}"

    async def propose(self, headers=None, **fields):
        body = {
            "recipientId": str(self.camille.user.id),
            "give": [build_line(self.alex_card)],
            "receive": [build_line(self.camille_card)],
        }
        response = await self.alex.post("/offers", json=body | fields, headers=headers)
        self.offer_id = response.json().get("id", self.offer_id)
        return response

    def perform_action(self, client, action, revision_number=1, **fields):
        """Send a valid request for an action of the state table."""
        revision = {"revisionNumber": revision_number}
        path, body = {
            "counter": ("counter", revision | {"receive": [], "cashEur": "5"}),
            "accept": ("accept", revision),
            "decline": ("decline", revision),
            "cancel": ("cancel", {}),
            "complete": ("complete", {}),
            "set_meeting": ("meeting", {"storeId": str(self.store.id), "startsAt": MEETING_TIME.isoformat()}),
            "send_message": ("messages", {"body": "Bonjour"}),
        }[action]
        return client.post(f"{self.path}/{path}", json=body | fields)

    async def reach_status(self, status):
        await self.propose()
        actions = {
            "proposed": [],
            "countered": [(self.camille, "counter")],
            "accepted": [(self.camille, "accept")],
            "declined": [(self.camille, "decline")],
            "cancelled": [(self.alex, "cancel")],
            "completed": [(self.camille, "accept"), (self.alex, "complete")],
        }
        for client, action in actions[status]:
            (await self.perform_action(client, action)).raise_for_status()

    async def send_message(self, client, body):
        return (await self.perform_action(client, "send_message", body=body)).raise_for_status().json()

    async def get_offer(self, client):
        return (await client.get(self.path)).raise_for_status().json()

    async def list_messages(self, client, **parameters):
        return (await client.get(f"{self.path}/messages", params=parameters)).raise_for_status().json()


async def create_trade(create_client, save_rows):
    alex = await create_client(display_name="Alex")
    camille = await create_client(display_name="Camille", home=build_home(1.5))
    alex_card, camille_card = await save_cards(save_rows, 2)
    store = await save_rows(
        build_store(verified_public=True),
        build_copy_for_trade(alex.user, alex_card, 2),
        build_copy_for_trade(camille.user, camille_card, 2),
        build_want_item(alex.user, camille_card),
        build_want_item(camille.user, alex_card),
    )
    return Trade(alex, camille, alex_card, camille_card, store)
