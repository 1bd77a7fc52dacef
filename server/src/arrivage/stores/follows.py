from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from arrivage.core.errors import ConflictError
from arrivage.core.pagination import MAX_PAGE_SIZE
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreFollow
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import fetch_stores, get_active_store, select_stores_from
from arrivage.users.models import User

MAX_FOLLOWED_STORES = MAX_PAGE_SIZE


class TooManyFollowedStoresError(ConflictError):
    code = "too_many_followed_stores"


async def list_followed_stores(work: UnitOfWork, user: User) -> list[NearbyStore]:
    return await fetch_stores(
        work,
        select_stores_from(user.home)
        .join(StoreFollow)
        .where(StoreFollow.user_id == user.id)
        .order_by(Store.search_text),
    )


async def follow_store(work: UnitOfWork, user: User, store_id: UUID) -> None:
    await get_active_store(work, store_id)
    # The lock on the user makes the limit hold under concurrent requests.
    await work.session.execute(select(User.id).filter_by(id=user.id).with_for_update(key_share=True))
    await work.session.execute(
        insert(StoreFollow).values(user_id=user.id, store_id=store_id).on_conflict_do_nothing()
    )
    follow_count = await work.session.execute(select(func.count()).where(StoreFollow.user_id == user.id))
    if follow_count.scalar_one() > MAX_FOLLOWED_STORES:
        raise TooManyFollowedStoresError(
            f"A user follows at most {MAX_FOLLOWED_STORES} stores", max_count=MAX_FOLLOWED_STORES
        )


async def unfollow_store(work: UnitOfWork, user: User, store_id: UUID) -> None:
    await work.session.execute(delete(StoreFollow).filter_by(user_id=user.id, store_id=store_id))
