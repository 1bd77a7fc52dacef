import asyncio

import httpx2
import pytest
from sqlalchemy import select

from arrivage.auth.models import SignInCode
from arrivage.core.mail import MailUnavailableError

EMAIL = "alex@example.com"


@pytest.fixture
def submit_code(client):
    async def _submit_code(code, email=EMAIL):
        body = (await client.post("/auth/email", json={"email": email, "code": code})).json()
        return body.get("status") or body["code"]

    return _submit_code


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_code_signs_in_existing_account(client, create_client, request_code):
    user = (await create_client(email=EMAIL)).user

    response = await client.post("/auth/email", json={"email": EMAIL, "code": await request_code()})
    profile = await client.get("/me", headers={"Authorization": f"Bearer {response.json()['token']}"})

    assert profile.json()["id"] == str(user.id)


async def test_email_is_case_insensitive(create_client, request_code, submit_code):
    await create_client(email=EMAIL)

    assert await submit_code(await request_code("Alex@Example.com"), "ALEX@example.com") == "signed_in"


async def test_unknown_email_requires_registration(request_code, submit_code):
    assert await submit_code(await request_code()) == "registration_required"


async def test_code_request_does_not_reveal_account(client, create_client):
    await create_client(email=EMAIL)

    known = await client.post("/auth/email/code", json={"email": EMAIL})
    unknown = await client.post("/auth/email/code", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(("seconds", "expected"), [(599, "registration_required"), (600, "code_expired")])
async def test_code_is_valid_for_10_minutes(request_code, submit_code, clock, seconds, expected):
    code = await request_code()
    clock.advance(seconds=seconds)

    assert await submit_code(code) == expected


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, "registration_required"), (5, "code_attempts_exhausted")]
)
async def test_code_allows_5_attempts(request_code, submit_code, failure_count, expected):
    code = await request_code()
    await asyncio.gather(*(submit_code(build_incorrect_code(code)) for _ in range(failure_count)))

    assert await submit_code(code) == expected


async def test_code_is_single_use(request_code, submit_code):
    code = await request_code()

    results = await asyncio.gather(submit_code(code), submit_code(code))

    assert sorted(results) == ["code_expired", "registration_required"]


async def test_new_code_invalidates_previous_code(request_code, submit_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 111111)
    first_code = await request_code()
    monkeypatch.setattr("secrets.randbelow", lambda _: 222222)
    await request_code()

    assert await submit_code(first_code) == "code_incorrect"


async def test_neither_code_nor_email_is_stored_in_clear(request_code, fetch_all):
    code = await request_code()

    [row] = await fetch_all(select(SignInCode))

    assert code.encode() not in row.code_hash
    assert b"alex" not in row.email_hash


async def test_sixth_code_for_email_in_an_hour_is_refused(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/auth/email/code", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


async def test_codes_are_limited_per_client_address(resources, client, request_code):
    resources.settings.sign_in_codes_per_address_per_hour = 1
    await request_code()

    response = await client.post("/auth/email/code", json={"email": "other@example.com"})

    assert response.status_code == 429


async def test_email_is_written_in_requested_language(client, mailbox):
    await client.post("/auth/email/code", json={"email": EMAIL, "language": "en"})

    assert mailbox.messages[0]["Subject"].endswith("is your Arrivage code")


async def test_expired_codes_are_deleted(request_code, clock, job_queue, fetch_all):
    await request_code()
    clock.advance(minutes=10)

    await job_queue.run_job("auth.delete_expired_credentials")

    assert await fetch_all(select(SignInCode)) == []


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
async def test_ipv6_prefix_counts_as_one_address(app, resources, first_host, second_host, expected_status):
    resources.settings.sign_in_codes_per_address_per_hour = 1

    for host in (first_host, second_host):
        client = httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app, client=(host, 1)), base_url="http://api"
        )
        response = await client.post("/auth/email/code", json={"email": EMAIL})

    assert response.status_code == expected_status


@pytest.fixture
def request_code_during_outage(resources, client, monkeypatch):
    async def refuse_message(message):
        raise MailUnavailableError("Refused", retry_after_seconds=30)

    async def _request_code_during_outage():
        with monkeypatch.context() as patch:
            patch.setattr(resources, "send_mail", refuse_message)
            return await client.post("/auth/email/code", json={"email": EMAIL})

    return _request_code_during_outage


async def test_unsent_codes_do_not_count_against_email(request_code_during_outage):
    assert [(await request_code_during_outage()).status_code for _ in range(6)] == [503] * 6


async def test_unsent_code_keeps_previous_code_valid(request_code, request_code_during_outage, submit_code):
    code = await request_code()

    await request_code_during_outage()

    assert await submit_code(code) == "registration_required"


async def test_email_with_encoded_word_is_refused(client):
    response = await client.post("/auth/email/code", json={"email": "=?utf-8?q?alex?=@example.com"})

    assert response.status_code == 422
