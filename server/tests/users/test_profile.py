import pytest

from arrivage.core.geo import offset_position
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.models import Role
from arrivage.users.service import set_role
from tests.factories.users import LYON, build_postcode


@pytest.fixture
async def move_home(collector, save_rows):
    await save_rows(build_postcode())

    async def _move_home(north_km):
        position = offset_position(LYON, north_km=north_km, east_km=0)
        return await collector.put("/me/home", json={"position": position.model_dump()})

    return _move_home


async def test_display_name_whitespace_is_collapsed(collector):
    response = await collector.patch("/me", json={"displayName": "  Marie \u00a0 Lou "})

    assert response.json()["displayName"] == "Marie Lou"


@pytest.mark.parametrize("name", ["", "   ", "x" * 31, "--", "a\x00b", "a\u202eb", "\u3164\u3164"])
async def test_invalid_display_name_is_refused(collector, name):
    assert (await collector.patch("/me", json={"displayName": name})).status_code == 422


async def test_birth_year_is_not_editable(create_client):
    minor = await create_client(birth_year=2012)

    assert (await minor.patch("/me", json={"birthYear": 1990})).json()["isMinor"] is True


async def test_minor_becomes_adult_with_time(create_client, clock):
    clock.advance(days=354)
    minor = await create_client(birth_year=2009)
    clock.advance(days=2)

    assert (await minor.get("/me")).json()["isMinor"] is False


async def test_user_confirms_18th_birthday(create_client):
    minor = await create_client(birth_year=2009)

    assert (await minor.post("/me/adulthood")).json()["isMinor"] is False


async def test_17_year_old_cannot_confirm_adulthood(create_client):
    minor = await create_client(birth_year=2010)

    assert (await minor.post("/me/adulthood")).status_code == 409


async def test_position_is_snapped_again_on_server(move_home):
    assert (await move_home(0)).json()["home"]["position"] == {"lat": 45.7631, "lng": 4.85085}


async def test_position_far_from_any_place_is_refused(move_home):
    assert (await move_home(11)).json()["code"] == "position_not_covered"


async def test_sixth_cell_change_in_a_day_is_refused(move_home):
    statuses = [(await move_home(north_km)).status_code for north_km in range(6)]

    assert statuses == [200] * 5 + [429]


async def test_move_within_cell_is_not_counted(move_home):
    statuses = [(await move_home(0)).status_code for _ in range(7)]

    assert statuses == [200] * 7


async def test_set_role_appoints_moderator(resources, collector):
    async with open_unit_of_work(resources) as work:
        await set_role(work, collector.user.email.upper(), Role.MODERATOR)

    assert (await collector.get("/me")).json()["role"] == "moderator"
