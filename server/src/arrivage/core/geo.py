import math
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func

from arrivage.core.schemas import ApiModel

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = math.radians(EARTH_RADIUS_KM)
# At least 500 m on each side from 41.3° N to 51.6° N. The app uses the same grid.
CELL_LATITUDE_DEGREES = 0.0046
CELL_LONGITUDE_DEGREES = 0.0073
# Keeps a bound that the app has already rounded from moving by one more cell.
GRID_TOLERANCE = 1e-6

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CoordinateColumn = SQLColumnExpression[float] | SQLColumnExpression[float | None]


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def get_cell_indexes(position: Position) -> tuple[int, int]:
    return math.floor(position.lat / CELL_LATITUDE_DEGREES), math.floor(position.lng / CELL_LONGITUDE_DEGREES)


def snap_to_grid(position: Position) -> Position:
    row_index, column_index = get_cell_indexes(position)
    return Position(
        lat=max(-90, min(90, round((row_index + 0.5) * CELL_LATITUDE_DEGREES, 6))),
        lng=max(-180, min(180, round((column_index + 0.5) * CELL_LONGITUDE_DEGREES, 6))),
    )


def expand_bounds_to_grid(bounds: Bounds) -> Bounds:
    """Round outward, so that the result depends on no position finer than a grid cell."""
    return Bounds(
        south=math.floor(bounds.south / CELL_LATITUDE_DEGREES + GRID_TOLERANCE) * CELL_LATITUDE_DEGREES,
        west=math.floor(bounds.west / CELL_LONGITUDE_DEGREES + GRID_TOLERANCE) * CELL_LONGITUDE_DEGREES,
        north=math.ceil(bounds.north / CELL_LATITUDE_DEGREES - GRID_TOLERANCE) * CELL_LATITUDE_DEGREES,
        east=math.ceil(bounds.east / CELL_LONGITUDE_DEGREES - GRID_TOLERANCE) * CELL_LONGITUDE_DEGREES,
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


def get_bounding_box(centre: Position, radius_km: float) -> Bounds:
    lat_span = radius_km / KM_PER_LATITUDE_DEGREE
    lng_span = radius_km / get_km_per_longitude_degree(min(89, abs(centre.lat) + lat_span))
    return Bounds(centre.lat - lat_span, centre.lng - lng_span, centre.lat + lat_span, centre.lng + lng_span)


def build_bounding_box_condition(
    lat: CoordinateColumn, lng: CoordinateColumn, origin: Position, radius_km: float
) -> ColumnElement[bool]:
    """A box around the circle, which a B-tree index on the coordinates can serve."""
    bounds = get_bounding_box(origin, radius_km)
    return and_(lat.between(bounds.south, bounds.north), lng.between(bounds.west, bounds.east))


def build_radius_condition(
    lat: CoordinateColumn, lng: CoordinateColumn, origin: Position, radius_km: float
) -> ColumnElement[bool]:
    return and_(
        build_bounding_box_condition(lat, lng, origin, radius_km),
        build_distance_km(lat, lng, origin) <= radius_km,
    )
