import math
from typing import NamedTuple

from arrivage.core.geo import CELL_LATITUDE_DEGREES, CELL_LONGITUDE_DEGREES, Position, offset_position

# Keeps a bound that the app has already rounded from moving by one more cell.
GRID_TOLERANCE = 1e-6


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def get_bounding_box(centre: Position, radius_km: float) -> Bounds:
    """A box around a circle of the northern hemisphere, where a degree is narrowest at the top."""
    top = offset_position(centre, north_km=radius_km, east_km=0)
    corner = offset_position(top, north_km=0, east_km=radius_km)
    return Bounds(2 * centre.lat - corner.lat, 2 * centre.lng - corner.lng, corner.lat, corner.lng)


def expand_bounds_to_grid(bounds: Bounds) -> Bounds:
    """Round outward, so that the result depends on no position finer than a grid cell."""
    return Bounds(
        south=math.floor(bounds.south / CELL_LATITUDE_DEGREES + GRID_TOLERANCE) * CELL_LATITUDE_DEGREES,
        west=math.floor(bounds.west / CELL_LONGITUDE_DEGREES + GRID_TOLERANCE) * CELL_LONGITUDE_DEGREES,
        north=math.ceil(bounds.north / CELL_LATITUDE_DEGREES - GRID_TOLERANCE) * CELL_LATITUDE_DEGREES,
        east=math.ceil(bounds.east / CELL_LONGITUDE_DEGREES - GRID_TOLERANCE) * CELL_LONGITUDE_DEGREES,
    )
