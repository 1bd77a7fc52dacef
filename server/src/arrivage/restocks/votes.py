from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from arrivage.core.errors import ConflictError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.items import ReportNotFoundError, get_restock
from arrivage.restocks.models import (
    CONFIRMATION_EXTENSION,
    MAX_REPORT_LIFETIME,
    RestockReport,
    RestockVote,
)
from arrivage.restocks.schemas import FeedUpdatedEvent, NewVote, Restock, VoteKind
from arrivage.users.models import User

SOLD_OUT_VOTE_THRESHOLD = 2
# Each vote can send an event to every socket.
VOTE_RATE_LIMIT = RateLimit("restock votes", max_count=60, window=timedelta(hours=1))


class ReportExpiredError(ConflictError):
    code = "report_expired"


async def submit_vote(work: UnitOfWork, user: User, report_id: UUID, vote: NewVote) -> Restock:
    await consume_rate_limit(work, VOTE_RATE_LIMIT, user.id)
    report = await work.session.get(RestockReport, report_id, with_for_update={"key_share": True})
    if report is None or report.hidden_at is not None:
        raise ReportNotFoundError(f"Report {report_id} does not exist")
    if report.expired or report.expires_at <= work.now:
        raise ReportExpiredError(f"Report {report_id} expired at {report.expires_at.isoformat()}")
    await apply_votes(work, [report], user.id, vote.kind, min(vote.created_at or work.now, work.now))
    return await get_restock(work, report_id, user)


async def apply_votes(
    work: UnitOfWork, reports: Collection[RestockReport], user_id: UUID, kind: VoteKind, voted_at: datetime
) -> None:
    """Cast the user's vote on each of `reports`, whose row locks the caller holds."""
    votes_by_report_id: dict[UUID, dict[UUID, RestockVote]] = {report.id: {} for report in reports}
    statement = select(RestockVote).where(RestockVote.report_id.in_(votes_by_report_id))
    for vote in await work.session.scalars(statement):
        votes_by_report_id[vote.report_id][vote.user_id] = vote
    for report in reports:
        votes = votes_by_report_id[report.id]
        if user_id not in votes:
            votes[user_id] = RestockVote(report_id=report.id, user_id=user_id)
            work.session.add(votes[user_id])
        previous_state = FeedUpdatedEvent.model_validate(report)
        _apply_vote(report, votes, user_id, kind, max(voted_at, report.created_at))
        if (state := FeedUpdatedEvent.model_validate(report)) != previous_state:
            work.broadcast_event(state)
    await work.session.flush()


def _apply_vote(
    report: RestockReport, votes: dict[UUID, RestockVote], user_id: UUID, kind: VoteKind, voted_at: datetime
) -> None:
    if kind is VoteKind.CONFIRMED:
        _confirm_report(report, votes, user_id, voted_at)
    elif user_id == report.reporter_id or voted_at >= (report.last_confirmed_at or voted_at):
        votes[user_id].sold_out_at = voted_at

    sold_out_user_ids = {vote.user_id for vote in votes.values() if vote.sold_out_at is not None}
    report.sold_out = (
        report.reporter_id in sold_out_user_ids or len(sold_out_user_ids) >= SOLD_OUT_VOTE_THRESHOLD
    )


def _confirm_report(
    report: RestockReport, votes: dict[UUID, RestockVote], user_id: UUID, confirmed_at: datetime
) -> None:
    own_vote = votes[user_id]
    own_vote.sold_out_at = None
    if own_vote.confirmed_at is not None:
        return
    own_vote.confirmed_at = confirmed_at
    report.confirmation_count += 1
    report.last_confirmed_at = max(confirmed_at, report.last_confirmed_at or confirmed_at)
    report.expires_at = min(
        report.expires_at + CONFIRMATION_EXTENSION, report.created_at + MAX_REPORT_LIFETIME
    )
    for vote in votes.values():
        if vote.user_id != report.reporter_id and vote.sold_out_at and vote.sold_out_at <= confirmed_at:
            vote.sold_out_at = None
