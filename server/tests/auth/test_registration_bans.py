import pytest
from sqlalchemy import select

from arrivage.auth.models import RegistrationBan
from arrivage.auth.registration_bans import BAN_DURATION
from tests.support.fakes import START_TIME

EMAIL = "alex@example.com"


@pytest.fixture
def sign_in(client, request_code):
    async def send_sign_in(email=EMAIL):
        body = {"email": email, "code": await request_code(email)}
        return (await client.post("/auth/email", json=body)).json()

    return send_sign_in


@pytest.fixture
def delete_account(create_client):
    async def _delete_account(suspended_at=START_TIME):
        user_client = await create_client(email=EMAIL, suspended_at=suspended_at)
        (await user_client.delete("/me")).raise_for_status()

    return _delete_account


@pytest.mark.parametrize("email", [EMAIL, EMAIL.upper()])
async def test_address_deleted_while_suspended_cannot_register(delete_account, sign_in, email):
    await delete_account()

    assert (await sign_in(email))["code"] == "registration_banned"


async def test_address_deleted_while_not_suspended_can_register(delete_account, sign_in):
    await delete_account(suspended_at=None)

    assert (await sign_in())["status"] == "registration_required"


async def test_registration_token_issued_before_ban_is_refused(delete_account, sign_in, register_user):
    token = (await sign_in())["registrationToken"]
    await delete_account()

    assert (await register_user(token)).json()["code"] == "registration_banned"


async def test_ban_expires(delete_account, sign_in, clock):
    await delete_account()

    clock.advance(days=BAN_DURATION.days)

    assert (await sign_in())["status"] == "registration_required"


async def test_expired_ban_is_deleted(delete_account, job_queue, clock, fetch_all):
    await delete_account()
    clock.advance(days=BAN_DURATION.days)

    await job_queue.run_job("auth.delete_expired_credentials")

    assert await fetch_all(select(RegistrationBan)) == []
