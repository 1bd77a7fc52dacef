from dataclasses import replace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlalchemy import select

from arrivage.auth import service
from arrivage.users.models import User
from tests.support.apple import (
    CLIENT_ID,
    KEY_ID,
    REFRESH_TOKEN,
    SIGNING_KEY,
    configure_apple,
    create_apple_app,
)
from tests.support.fakes import START_TIME
from tests.support.servers import serve_app


@pytest.fixture(scope="module")
async def apple_address():
    async with serve_app(create_apple_app()) as address:
        yield address


@pytest.fixture
async def sign_in(resources, client, apple_address):
    configure_apple(resources.settings, apple_address)

    async def send_sign_in(key=SIGNING_KEY, algorithm="RS256", code="valid-code", **claims):
        defaults = {
            "iss": "https://appleid.apple.com",
            "aud": CLIENT_ID,
            "sub": "apple-user",
            "exp": int(START_TIME.timestamp()) + 600,
            "nonce": (await client.post("/auth/apple/nonce")).json()["nonce"],
        }
        token = jwt.encode(
            defaults | claims, jwt.Key.load(key, algorithm), algorithm, headers={"kid": KEY_ID}
        )
        return (
            await client.post("/auth/apple", json={"identityToken": token, "authorizationCode": code})
        ).json()

    return send_sign_in


async def test_account_is_keyed_on_subject(sign_in, register_user):
    registered_user = (await register_user((await sign_in())["registrationToken"])).json()["user"]

    result = await sign_in(email="changed@example.com", email_verified=True)

    assert result["user"]["id"] == registered_user["id"]


async def test_refresh_token_is_stored_encrypted(sign_in, register_user, fetch_all):
    await register_user((await sign_in())["registrationToken"])

    [stored_token] = await fetch_all(select(User.encrypted_apple_refresh_token))

    assert REFRESH_TOKEN not in stored_token


@pytest.mark.parametrize(
    ("email_verified", "expected_status"),
    [(True, "signed_in"), ("true", "signed_in"), ("false", "registration_required")],
)
async def test_only_verified_email_joins_account(sign_in, create_client, email_verified, expected_status):
    await create_client(email="alex@example.com")

    result = await sign_in(email="Alex@example.com", email_verified=email_verified)

    assert result["status"] == expected_status


async def test_email_of_other_apple_account_is_not_joined(sign_in, create_client):
    await create_client(email="alex@example.com", apple_subject="other-apple-user")

    result = await sign_in(email="alex@example.com", email_verified=True)

    assert result["status"] == "registration_required"


@pytest.mark.parametrize(
    "fields",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": int(START_TIME.timestamp())},
        {"nonce": "not-issued"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"key": b"0123456789abcdef" * 2, "algorithm": "HS256"},
        {"code": "refused-code"},
    ],
    ids=["issuer", "audience", "expiry", "nonce", "signature", "algorithm", "authorization-code"],
)
async def test_invalid_credentials_are_refused(sign_in, fields):
    assert (await sign_in(**fields))["code"] == "apple_token_invalid"


async def test_nonce_is_single_use(client, sign_in):
    nonce = (await client.post("/auth/apple/nonce")).json()["nonce"]
    await sign_in(nonce=nonce)

    assert (await sign_in(nonce=nonce))["code"] == "apple_token_invalid"


async def test_unconfigured_server_reports_apple_unavailable(resources, sign_in):
    resources.settings.apple_client_id = None

    assert (await sign_in())["code"] == "apple_unavailable"


async def test_malformed_response_of_apple_is_an_outage(sign_in):
    assert (await sign_in(code="code-without-token"))["code"] == "apple_unavailable"


async def test_subject_deleted_while_suspended_cannot_register(sign_in, create_client):
    suspended_client = await create_client(apple_subject="apple-user", suspended_at=START_TIME)
    await suspended_client.delete("/me")

    assert (await sign_in())["code"] == "registration_banned"


async def test_refused_attempts_count_against_the_client_address(sign_in, monkeypatch):
    monkeypatch.setattr(service, "APPLE_SIGN_IN_LIMIT", replace(service.APPLE_SIGN_IN_LIMIT, max_count=1))
    await sign_in(aud="com.example.other")

    assert (await sign_in())["code"] == "rate_limited"
