import pytest
from sqlalchemy import select

from arrivage.users.models import User
from tests.factories.users import LYON


@pytest.fixture
async def token(client, request_code):
    response = await client.post(
        "/auth/email", json={"email": "alex@example.com", "code": await request_code()}
    )
    return response.json()["registrationToken"]


async def test_registration_creates_account_in_postcode_area(register_user, token):
    user = (await register_user(token)).json()["user"]

    assert (user["email"], user["home"]["name"], user["alertRadiusKm"]) == ("alex@example.com", "Lyon 3e", 10)


@pytest.mark.parametrize(
    ("birth_year", "birthday_passed", "expected_is_minor"),
    [(2014, True, True), (2012, False, True), (2009, False, True), (2009, True, False), (2008, False, False)],
)
async def test_minor_status_follows_birth_year(
    register_user, token, birth_year, birthday_passed, expected_is_minor
):
    response = await register_user(token, birthYear=birth_year, birthdayPassed=birthday_passed)

    assert response.json()["user"]["isMinor"] is expected_is_minor


@pytest.mark.parametrize(("birth_year", "birthday_passed"), [(2015, True), (2014, False), (2030, True)])
async def test_under_13_is_refused_and_not_stored(
    register_user, token, fetch_all, birth_year, birthday_passed
):
    response = await register_user(token, birthYear=birth_year, birthdayPassed=birthday_passed)

    assert response.json()["code"] == "under_minimum_age"
    assert await fetch_all(select(User)) == []


@pytest.mark.parametrize(("birth_year", "expected_status"), [(2013, 403), (2012, 201)])
async def test_position_requires_age_15(register_user, token, birth_year, expected_status):
    response = await register_user(token, birthYear=birth_year, home={"position": LYON.model_dump()})

    assert response.status_code == expected_status


async def test_token_expires_after_30_minutes(register_user, token, clock):
    clock.advance(minutes=30, seconds=1)

    assert (await register_user(token)).json()["code"] == "registration_expired"


async def test_token_creates_one_account(register_user, token):
    await register_user(token)

    assert (await register_user(token)).json()["code"] == "account_exists"


async def test_objectionable_display_name_is_refused(register_user, token):
    assert (await register_user(token, displayName="Connard69")).json()["code"] == "objectionable_text"
