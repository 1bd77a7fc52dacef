import math
import random

from arrivage.core.geo import Position, get_cell_indexes, offset_position, snap_to_grid
from arrivage.users.models import User

MAX_OFFSET_KM = 0.09


def draw_offset_km(generator: random.Random) -> tuple[float, float]:
    """A north and east offset, uniform over a disc."""
    radius_km = MAX_OFFSET_KM * math.sqrt(generator.random())
    angle = generator.uniform(0, math.tau)
    return radius_km * math.cos(angle), radius_km * math.sin(angle)


def get_cell_id(position: Position) -> str:
    row_index, column_index = get_cell_indexes(position)
    return f"{row_index}:{column_index}"


def set_blurred_home(user: User, position: Position) -> None:
    home = offset_position(snap_to_grid(position), north_km=user.offset_north_km, east_km=user.offset_east_km)
    user.home_lat, user.home_lng, user.home_cell_id = home.lat, home.lng, get_cell_id(position)
