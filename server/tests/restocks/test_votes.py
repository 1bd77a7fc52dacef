import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from arrivage.restocks.models import RestockReport, RestockVote


@pytest.fixture
async def report(save_report, store, collector):
    """A report by `collector`."""
    return await save_report(store, reporter_id=collector.user.id)


@pytest.fixture
def cast_vote(create_client, report):
    """Vote as `client`, or as a new user, and return the response body."""

    async def _cast_vote(kind, client=None, **fields):
        client = client or await create_client()
        return (await client.post(f"/restocks/{report.id}/votes", json={"kind": kind, **fields})).json()

    return _cast_vote


@pytest.mark.parametrize(("vote_count", "lifetime_hours"), [(1, 8), (9, 24), (10, 24)])
async def test_confirmations_extend_expiry_up_to_24_hours(cast_vote, report, vote_count, lifetime_hours):
    for _ in range(vote_count):
        restock = await cast_vote("confirmed")

    assert datetime.fromisoformat(restock["expiresAt"]) - report.created_at == timedelta(hours=lifetime_hours)


async def test_user_adds_at_most_one_confirmation(cast_vote, create_client):
    voter = await create_client()

    for kind in ("confirmed", "confirmed", "sold_out", "confirmed"):
        restock = await cast_vote(kind, voter)

    assert (restock["confirmationCount"], restock["ownVote"]) == (1, "confirmed")


async def test_concurrent_confirmations_all_count(cast_vote, get_feed):
    await asyncio.gather(*(cast_vote("confirmed") for _ in range(5)))

    assert (await get_feed())[0]["confirmationCount"] == 5


async def test_author_alone_marks_report_sold_out(cast_vote, collector):
    assert (await cast_vote("sold_out", collector))["soldOut"] is True


async def test_confirmation_does_not_override_author(cast_vote, collector):
    await cast_vote("sold_out", collector)

    assert (await cast_vote("confirmed"))["soldOut"] is True


async def test_repeated_vote_of_one_user_is_not_sold_out(cast_vote, create_client):
    voter = await create_client()
    await cast_vote("sold_out", voter)

    restock = await cast_vote("sold_out", voter)

    assert (restock["soldOut"], restock["ownVote"]) == (False, "sold_out")


@pytest.mark.parametrize(
    ("kinds", "is_sold_out"),
    [
        (["sold_out", "sold_out"], True),
        (["confirmed", "sold_out", "sold_out"], True),
        (["sold_out", "confirmed", "sold_out"], False),
        (["sold_out", "sold_out", "confirmed"], False),
    ],
)
async def test_two_votes_after_latest_confirmation_mark_sold_out(cast_vote, kinds, is_sold_out):
    for kind in kinds:
        restock = await cast_vote(kind)

    assert restock["soldOut"] is is_sold_out


async def test_queued_vote_older_than_latest_confirmation_does_not_count(cast_vote, clock):
    voted_at = clock.now.isoformat()
    clock.advance(minutes=10)
    await cast_vote("confirmed")
    await cast_vote("sold_out")

    assert (await cast_vote("sold_out", createdAt=voted_at))["soldOut"] is False


async def test_queued_confirmation_keeps_later_sold_out_votes(cast_vote, clock):
    voted_at = clock.now.isoformat()
    clock.advance(minutes=10)
    await cast_vote("sold_out")
    await cast_vote("sold_out")

    assert (await cast_vote("confirmed", createdAt=voted_at))["soldOut"] is True


async def test_vote_on_expired_report_is_refused(cast_vote, clock):
    clock.advance(hours=6)

    assert (await cast_vote("confirmed"))["code"] == "report_expired"


async def test_vote_on_hidden_report_is_refused(cast_vote, report, save_rows, clock):
    report.hidden_at = clock.now
    await save_rows(report)

    assert (await cast_vote("confirmed"))["code"] == "report_not_found"


async def test_vote_is_broadcast(cast_vote, collector, report, open_socket):
    socket = await open_socket(collector)

    await cast_vote("confirmed")

    event = await socket.receive_event("feed:updated")
    assert (event["id"], event["confirmationCount"]) == (str(report.id), 1)


@pytest.mark.parametrize(("elapsed_hours", "is_expired"), [(7, False), (8, True)])
async def test_expiry_job_flags_report_and_deletes_its_votes(
    cast_vote, clock, job_queue, fetch_all, elapsed_hours, is_expired
):
    await cast_vote("confirmed")
    clock.advance(hours=elapsed_hours)

    await job_queue.run_job("restocks.expire_reports")

    assert await fetch_all(select(RestockReport.expired)) == [is_expired]
    assert (await fetch_all(select(RestockVote)) == []) is is_expired
