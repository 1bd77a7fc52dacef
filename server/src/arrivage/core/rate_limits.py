"""Sliding-window limits, kept in PostgreSQL so that they hold across processes and without Redis."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, delete, func, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.crypto import compute_keyed_hash
from arrivage.core.database import Base
from arrivage.core.errors import RateLimitedError
from arrivage.core.unit_of_work import UnitOfWork


class RateLimitUsage(Base):
    __tablename__ = "rate_limit_usages"
    __table_args__ = (Index(None, "subject_hash", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    subject_hash: Mapped[bytes]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_class: type[RateLimitedError] = RateLimitedError


async def consume_rate_limit(work: UnitOfWork, limit: RateLimit, subject: UUID | str) -> None:
    """Count one use by `subject`, or raise. A rolled-back transaction counts nothing."""
    subject_hash = _hash_subject(work, limit, subject)
    lock_id = int.from_bytes(subject_hash[:8], signed=True)
    await work.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    blocked_until = await work.session.scalar(
        select(RateLimitUsage.expires_at)
        .where(RateLimitUsage.subject_hash == subject_hash, RateLimitUsage.expires_at > work.now)
        .order_by(RateLimitUsage.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if blocked_until is not None:
        raise limit.error_class(
            f"The limit of {limit.max_count} {limit.name} per {limit.window} is reached",
            retry_after_seconds=math.ceil((blocked_until - work.now).total_seconds()),
        )
    await work.session.execute(
        insert(RateLimitUsage).values(subject_hash=subject_hash, expires_at=work.now + limit.window)
    )


async def refund_rate_limit(work: UnitOfWork, limit: RateLimit, subject: UUID | str) -> None:
    """Cancel the latest committed use by `subject`."""
    latest_id = select(func.max(RateLimitUsage.id)).filter_by(
        subject_hash=_hash_subject(work, limit, subject)
    )
    await work.session.execute(delete(RateLimitUsage).where(RateLimitUsage.id == latest_id.scalar_subquery()))


def _hash_subject(work: UnitOfWork, limit: RateLimit, subject: UUID | str) -> bytes:
    return compute_keyed_hash(work.settings, "rate-limit", f"{limit.name}:{subject}")
