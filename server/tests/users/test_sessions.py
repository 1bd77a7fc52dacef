import pytest
from sqlalchemy import select

from arrivage.users.models import UserSession


async def test_missing_token_is_refused(client):
    assert (await client.get("/me")).status_code == 401


async def test_altered_token_is_refused(collector):
    response = await collector.get("/me", headers={"Authorization": f"Bearer {collector.token[:-10]}"})

    assert response.status_code == 401


async def test_sign_out_revokes_token(collector):
    await collector.delete("/auth/session")

    assert (await collector.get("/me")).status_code == 401


async def test_session_expires_after_180_days(collector, clock):
    clock.advance(days=180)

    assert (await collector.get("/me")).status_code == 401


async def test_suspended_user_reads_reason(create_client, clock):
    suspended = await create_client(suspended_at=clock.now, suspension_reason="Spam")

    assert (await suspended.get("/me")).json()["suspension"]["reason"] == "Spam"


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (180, 0)])
async def test_session_is_deleted_once_expired(collector, clock, job_queue, fetch_all, days, expected_count):
    clock.advance(days=days)

    await job_queue.run_job("auth.delete_expired_credentials")

    assert len(await fetch_all(select(UserSession))) == expected_count
