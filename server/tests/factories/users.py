from uuid import uuid4

from arrivage.core.geo import Position
from arrivage.postcodes.models import Postcode
from arrivage.users.models import User
from tests.support.fakes import START_TIME

LYON = Position(lat=45.7612, lng=4.8518)


def build_user(home=LYON, **fields):
    """An adult whose blurred home is exactly `home`."""
    defaults = {
        "id": uuid4(),
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Collector",
        "birth_year": 1990,
        "home_lat": home.lat,
        "home_lng": home.lng,
        "home_cell_id": "0:0",
        "home_area_name": "Lyon 3e",
        "home_country": "FR",
        "offset_north_km": 0,
        "offset_east_km": 0,
        "created_at": START_TIME,
    }
    return User(**defaults | fields)


def build_postcode(**fields):
    defaults = {"country": "FR", "code": "69003", "place_name": "Lyon 3e", "lat": LYON.lat, "lng": LYON.lng}
    return Postcode(**defaults | fields)
