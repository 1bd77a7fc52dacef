"""Orders a user's writes against the deletion or suspension of their account.

The lock is advisory because its queue is fair: overlapping writes cannot starve a suspension, as they
could with a shared row lock. Take it before locking or reading the user.
"""

from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select

from arrivage.core.unit_of_work import UnitOfWork

LOCK_ID = bindparam("lock_id", type_=BigInteger)
SELECT_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(LOCK_ID))
SELECT_EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(LOCK_ID))


async def lock_account(work: UnitOfWork, user_id: UUID, *, is_exclusive: bool) -> None:
    statement = SELECT_EXCLUSIVE_LOCK if is_exclusive else SELECT_SHARED_LOCK
    await work.session.execute(statement, {"lock_id": int.from_bytes(user_id.bytes[:8], signed=True)})
