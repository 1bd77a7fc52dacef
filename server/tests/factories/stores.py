from uuid import uuid4

from arrivage.core.geo import offset_position
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.service import build_search_text
from tests.factories.users import LYON


def build_store(km_north=1, name="Jouets Bellecour", address="12 rue de la Charité, 69002 Lyon", **fields):
    """An active toy store, `km_north` of the default user's home."""
    defaults = {
        "id": uuid4(),
        "name": name,
        "address": address,
        "kind": StoreKind.TOY,
        "country": "FR",
        "search_text": build_search_text(name, address),
        **offset_position(LYON, north_km=km_north, east_km=0).model_dump(),
    }
    return Store(**defaults | fields)


def build_online_store(**fields):
    defaults = {
        "name": "Cartes Express",
        "kind": StoreKind.ONLINE,
        "address": "",
        "lat": None,
        "lng": None,
        "url": "https://www.cartes-express.example/",
        "url_verified": True,
    }
    return build_store(**defaults | fields)
