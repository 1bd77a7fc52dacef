from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from arrivage.core.dependencies import Work
from arrivage.core.pagination import PageSize
from arrivage.stores import follows, search, service
from arrivage.stores.dependencies import Origin
from arrivage.stores.schemas import NearbyStore, StoreCounts, StoreDetail
from arrivage.users.dependencies import CurrentUser

router = APIRouter(tags=["stores"])


@router.get("/stores/nearby")
async def list_nearby_stores(origin: Origin, work: Work) -> list[NearbyStore]:
    """The 300 nearest active stores within 50 km."""
    return await service.list_nearby_stores(work, origin)


@router.get("/stores/online")
async def list_online_stores(user: CurrentUser, work: Work) -> list[NearbyStore]:
    return await service.list_online_stores(work, user.home)


@router.get("/stores/search")
async def search_stores(
    origin: Origin,
    work: Work,
    query: Annotated[str, Query(min_length=1, max_length=100)],
    limit: PageSize = 30,
) -> list[NearbyStore]:
    return await search.search_stores(work, query, origin, limit)


@router.get("/stores/counts")
async def count_stores_by_radius(user: CurrentUser, work: Work) -> StoreCounts:
    return await service.count_stores_by_radius(work, user.home)


@router.get("/stores/{store_id}")
async def get_store(origin: Origin, work: Work, store_id: UUID) -> StoreDetail:
    return await service.get_store_detail(work, store_id, origin)


@router.get("/me/followed-stores")
async def list_followed_stores(user: CurrentUser, work: Work) -> list[NearbyStore]:
    return await follows.list_followed_stores(work, user)


@router.put("/me/followed-stores/{store_id}", status_code=204)
async def follow_store(user: CurrentUser, work: Work, store_id: UUID) -> None:
    await follows.follow_store(work, user, store_id)


@router.delete("/me/followed-stores/{store_id}", status_code=204)
async def unfollow_store(user: CurrentUser, work: Work, store_id: UUID) -> None:
    await follows.unfollow_store(work, user, store_id)
