import math

from hypothesis import given
from hypothesis import strategies as st

from arrivage.core.geo import (
    CELL_LATITUDE_DEGREES,
    CELL_LONGITUDE_DEGREES,
    KM_PER_LATITUDE_DEGREE,
    Position,
    get_km_per_longitude_degree,
    offset_position,
    snap_to_grid,
)
from arrivage.users.blur import draw_offset_km, set_blurred_home
from tests.factories.users import build_user

positions = st.builds(Position, lat=st.floats(41.3, 51.6), lng=st.floats(-5.2, 10.5))
offsets = st.randoms().map(draw_offset_km)
cell_fractions = st.floats(-0.49, 0.49)


def measure_distance_km(first, second):
    east_km = (first.lng - second.lng) * get_km_per_longitude_degree((first.lat + second.lat) / 2)
    return math.hypot((first.lat - second.lat) * KM_PER_LATITUDE_DEGREE, east_km)


def blur_position(position, offset):
    user = build_user(offset_north_km=offset[0], offset_east_km=offset[1])
    set_blurred_home(user, position)
    return user.home


@given(positions)
def test_cell_is_at_least_500_m_on_each_side(position):
    height_km = CELL_LATITUDE_DEGREES * KM_PER_LATITUDE_DEGREE
    width_km = CELL_LONGITUDE_DEGREES * get_km_per_longitude_degree(position.lat)

    assert min(height_km, width_km) >= 0.5


@given(positions, offsets, cell_fractions, cell_fractions)
def test_positions_of_one_cell_blur_to_same_home(position, offset, north_fraction, east_fraction):
    centre = snap_to_grid(position)
    other_position = Position(
        lat=centre.lat + north_fraction * CELL_LATITUDE_DEGREES,
        lng=centre.lng + east_fraction * CELL_LONGITUDE_DEGREES,
    )

    assert blur_position(other_position, offset) == blur_position(position, offset)


@given(positions, offsets)
def test_home_is_within_90_m_of_cell_centre(position, offset):
    assert measure_distance_km(blur_position(position, offset), snap_to_grid(position)) <= 0.0901


@given(positions, offsets, offsets, st.floats(0, math.tau))
def test_users_200_m_apart_stay_within_1_km(position, first_offset, second_offset, angle):
    neighbour = offset_position(position, north_km=0.2 * math.cos(angle), east_km=0.2 * math.sin(angle))

    assert (
        measure_distance_km(blur_position(position, first_offset), blur_position(neighbour, second_offset))
        <= 1
    )
