from typing import NamedTuple

from arrivage.core.geo import Position
from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.postcodes.models import Postcode


class City(NamedTuple):
    name: str
    country: Country
    postcode: str
    centre: Position


LYON = City("Lyon 3e", Country.FR, "69003", Position(lat=45.76, lng=4.85))
PARIS = City("Paris 11e", Country.FR, "75011", Position(lat=48.859, lng=2.38))
LILLE = City("Lille", Country.FR, "59000", Position(lat=50.632, lng=3.06))
BRUSSELS = City("Bruxelles", Country.BE, "1000", Position(lat=50.847, lng=4.352))
GENEVA = City("Genève", Country.CH, "1204", Position(lat=46.203, lng=6.147))
LUXEMBOURG = City("Luxembourg", Country.LU, "1111", Position(lat=49.61, lng=6.13))
CITIES = (LYON, PARIS, LILLE, BRUSSELS, GENEVA, LUXEMBOURG)

LYON_NEIGHBOURHOODS = (
    City("Lyon 2e", Country.FR, "69002", Position(lat=45.752, lng=4.828)),
    City("Lyon 6e", Country.FR, "69006", Position(lat=45.771, lng=4.852)),
    City("Lyon 7e", Country.FR, "69007", Position(lat=45.738, lng=4.84)),
    City("Villeurbanne", Country.FR, "69100", Position(lat=45.768, lng=4.885)),
)


async def seed_postcodes(work: UnitOfWork) -> None:
    for city in (*CITIES, *LYON_NEIGHBOURHOODS):
        await work.session.merge(
            Postcode(
                country=city.country, code=city.postcode, place_name=city.name, **city.centre.model_dump()
            )
        )
