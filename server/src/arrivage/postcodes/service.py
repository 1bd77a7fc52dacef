import re

from sqlalchemy import func, select

from arrivage.core.errors import InvalidRequestError, NotFoundError
from arrivage.core.geo import Position, build_distance_km, build_radius_condition, snap_to_grid
from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.postcodes.models import Postcode
from arrivage.postcodes.schemas import Place, PlaceReference

MAX_PLACE_DISTANCE_KM = 10
# Spaces, and the country prefix of forms such as "L-1111" or "CH 1204".
POSTCODE_DECORATION_PATTERN = re.compile(r"^\s*(?:FR?|BE?|CH|LU?)-?|\s", re.IGNORECASE)


class PostcodeNotFoundError(NotFoundError):
    code = "postcode_not_found"


class PositionNotCoveredError(InvalidRequestError):
    code = "position_not_covered"


def normalize_postcode(postcode: str) -> str:
    return POSTCODE_DECORATION_PATTERN.sub("", postcode)


def build_place(row: Postcode) -> Place:
    position = snap_to_grid(Position(lat=row.lat, lng=row.lng))
    return Place(country=row.country, postcode=row.code, name=row.place_name, position=position)


async def list_places(work: UnitOfWork, country: Country, postcode: str) -> list[Place]:
    """The places of a postcode, the most central first."""
    distance_to_centre = func.distance_km(
        Postcode.lat, Postcode.lng, func.avg(Postcode.lat).over(), func.avg(Postcode.lng).over()
    )
    rows = await work.session.scalars(
        select(Postcode)
        .filter_by(country=country, code=normalize_postcode(postcode))
        .order_by(distance_to_centre, Postcode.place_name)
    )
    places = [build_place(row) for row in rows]
    if not places:
        raise PostcodeNotFoundError(f"postcode is unknown in country {country}")
    return places


async def get_place(work: UnitOfWork, reference: PlaceReference) -> Place:
    for place in await list_places(work, reference.country, reference.postcode):
        if reference.name in (None, place.name):
            return place
    raise PostcodeNotFoundError("name is not a place of this postcode")


async def get_nearest_place(work: UnitOfWork, position: Position) -> Place:
    row = await work.session.scalar(
        select(Postcode)
        .where(build_radius_condition(Postcode.lat, Postcode.lng, position, MAX_PLACE_DISTANCE_KM))
        .order_by(build_distance_km(Postcode.lat, Postcode.lng, position), Postcode.code)
        .limit(1)
    )
    if row is None:
        raise PositionNotCoveredError(f"No place of FR, BE, CH or LU is within {MAX_PLACE_DISTANCE_KM} km")
    return build_place(row)
