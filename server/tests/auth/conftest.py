import pytest

from tests.factories.users import build_postcode


@pytest.fixture
def request_code(client, mailbox):
    async def _request_code(email="alex@example.com"):
        (await client.post("/auth/email/code", json={"email": email})).raise_for_status()
        return mailbox.messages[-1]["Subject"][:6]

    return _request_code


@pytest.fixture
async def register_user(client, save_rows):
    await save_rows(build_postcode())

    async def send_registration(registration_token, **fields):
        defaults = {
            "registrationToken": registration_token,
            "displayName": "Alex",
            "birthYear": 1990,
            "home": {"place": {"country": "FR", "postcode": "69003"}},
        }
        return await client.post("/auth/registration", json=defaults | fields)

    return send_registration
