from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from arrivage.core.errors import NotFoundError
from arrivage.core.pagination import TIME_AND_ID_ADAPTER, Page, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.safety.schemas import BlockedUser
from arrivage.trades.collectors import lock_users
from arrivage.trades.models import Block
from arrivage.trades.withdrawal import cancel_open_offers
from arrivage.users.models import User


async def ensure_other_user_exists(work: UnitOfWork, user: User, other_user_id: UUID) -> None:
    if other_user_id == user.id or await work.session.get(User, other_user_id) is None:
        raise NotFoundError(f"No other user has the id {other_user_id}")


async def block_user(work: UnitOfWork, user: User, blocked_id: UUID) -> None:
    await lock_users(work, [user.id, blocked_id])
    await ensure_other_user_exists(work, user, blocked_id)
    await work.session.execute(
        insert(Block)
        .values(blocker_id=user.id, blocked_id=blocked_id, created_at=work.now)
        .on_conflict_do_nothing()
    )
    await cancel_open_offers(work, user.id, counterpart_id=blocked_id)


async def unblock_user(work: UnitOfWork, user: User, blocked_id: UUID) -> None:
    await work.session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id))


async def list_blocked_users(
    work: UnitOfWork, user: User, cursor: str | None, limit: int
) -> Page[BlockedUser]:
    statement = (
        select(User.id, User.display_name, Block.created_at.label("blocked_at"))
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id)
        .order_by(Block.created_at.desc(), User.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(
            tuple_(Block.created_at, User.id) < decode_cursor(cursor, TIME_AND_ID_ADAPTER)
        )
    rows = (await work.session.execute(statement)).all()
    page_rows, next_cursor = split_page(rows, limit, lambda row: (row.blocked_at, row.id))
    return Page(items=[BlockedUser.model_validate(row) for row in page_rows], next_cursor=next_cursor)
