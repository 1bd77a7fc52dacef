import math
from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func

from arrivage.core.schemas import ApiModel

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = math.radians(EARTH_RADIUS_KM)
# At least 500 m on each side from 41.3° N to 51.6° N. The app uses the same grid.
CELL_LATITUDE_DEGREES = 0.0046
CELL_LONGITUDE_DEGREES = 0.0073

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CoordinateColumn = SQLColumnExpression[float] | SQLColumnExpression[float | None]


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


def get_cell_indexes(position: Position) -> tuple[int, int]:
    return math.floor(position.lat / CELL_LATITUDE_DEGREES), math.floor(position.lng / CELL_LONGITUDE_DEGREES)


def snap_to_grid(position: Position) -> Position:
    row_index, column_index = get_cell_indexes(position)
    return Position(
        lat=max(-90, min(90, round((row_index + 0.5) * CELL_LATITUDE_DEGREES, 6))),
        lng=max(-180, min(180, round((column_index + 0.5) * CELL_LONGITUDE_DEGREES, 6))),
    )


def get_km_per_longitude_degree(lat: float) -> float:
    return KM_PER_LATITUDE_DEGREE * math.cos(math.radians(lat))


def offset_position(position: Position, *, north_km: float, east_km: float) -> Position:
    return Position(
        lat=position.lat + north_km / KM_PER_LATITUDE_DEGREE,
        lng=position.lng + east_km / get_km_per_longitude_degree(position.lat),
    )


def build_distance_km(lat: CoordinateColumn, lng: CoordinateColumn, origin: Position) -> ColumnElement[float]:
    """Great-circle distance, computed by the SQL function `distance_km` of the first migration."""
    return func.distance_km(lat, lng, origin.lat, origin.lng, type_=Double)


def build_bounding_box_condition(
    lat: CoordinateColumn, lng: CoordinateColumn, origin: Position, radius_km: float
) -> ColumnElement[bool]:
    """A box around the circle, which a B-tree index on the coordinates can serve."""
    lat_span = radius_km / KM_PER_LATITUDE_DEGREE
    lng_span = radius_km / get_km_per_longitude_degree(min(89, abs(origin.lat) + lat_span))
    return and_(
        lat.between(origin.lat - lat_span, origin.lat + lat_span),
        lng.between(origin.lng - lng_span, origin.lng + lng_span),
    )


def build_radius_condition(
    lat: CoordinateColumn, lng: CoordinateColumn, origin: Position, radius_km: float
) -> ColumnElement[bool]:
    return and_(
        build_bounding_box_condition(lat, lng, origin, radius_km),
        build_distance_km(lat, lng, origin) <= radius_km,
    )
