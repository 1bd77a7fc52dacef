from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from arrivage.core.errors import NotFoundError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.models import RestockReport
from arrivage.safety.blocks import ensure_other_user_exists
from arrivage.safety.models import AbuseReport, AbuseReportStatus, AbuseTargetType
from arrivage.safety.schemas import AbuseReportReceipt, NewAbuseReport
from arrivage.trades.models import Message, OfferParty
from arrivage.users.models import User

ABUSE_REPORT_LIMIT = RateLimit("abuse reports", 20, timedelta(hours=1))


class AbuseTarget(NamedTuple):
    target_user_id: UUID | None
    message_id: UUID | None = None
    restock_report_id: UUID | None = None


async def create_abuse_report(work: UnitOfWork, user: User, new_report: NewAbuseReport) -> AbuseReportReceipt:
    """While the user's earlier report of the same target is open, a repeat returns that report."""
    # The limit's lock also serialises the duplicate check.
    await consume_rate_limit(work, ABUSE_REPORT_LIMIT, user.id)
    target = await _resolve_target(work, user, new_report.target_type, new_report.target_id)
    identity = {"reporter_id": user.id, "status": AbuseReportStatus.OPEN, **target._asdict()}
    report = await work.session.scalar(select(AbuseReport).filter_by(**identity))
    if report is None:
        report = AbuseReport(
            **identity,
            target_type=new_report.target_type,
            reason=new_report.reason,
            comment=new_report.comment,
            created_at=work.now,
        )
        work.session.add(report)
        await work.session.flush()
    return AbuseReportReceipt(id=report.id)


async def _resolve_target(
    work: UnitOfWork, user: User, target_type: AbuseTargetType, target_id: UUID
) -> AbuseTarget:
    match target_type:
        case AbuseTargetType.USER:
            await ensure_other_user_exists(work, user, target_id)
            return AbuseTarget(target_id)
        case AbuseTargetType.MESSAGE:
            sender_id = await work.session.scalar(
                select(Message.sender_id)
                .join(OfferParty, OfferParty.offer_id == Message.offer_id)
                .where(Message.id == target_id, Message.hidden_at.is_(None))
                .where(OfferParty.user_id == user.id, Message.sender_id != user.id)
            )
            if sender_id is None:
                raise NotFoundError(f"The caller received no message with the id {target_id}")
            return AbuseTarget(sender_id, message_id=target_id)
        case AbuseTargetType.RESTOCK_REPORT:
            restock_report = await work.session.get(RestockReport, target_id)
            if restock_report is None or restock_report.hidden_at is not None:
                raise NotFoundError(f"No restock report has the id {target_id}")
            return AbuseTarget(restock_report.reporter_id, restock_report_id=target_id)
