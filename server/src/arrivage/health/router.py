from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from arrivage.core.dependencies import AppResources
from arrivage.core.schemas import ApiModel
from arrivage.core.unit_of_work import open_unit_of_work

router = APIRouter(tags=["health"])


class Readiness(ApiModel):
    is_redis_reachable: bool


@router.get("/health/live", status_code=204)
async def check_liveness() -> None:
    """The process answers."""


@router.get("/health/ready")
async def check_readiness(resources: AppResources) -> Readiness:
    """503 without PostgreSQL. Without Redis the process stays ready, because reads and writes still work."""
    async with open_unit_of_work(resources) as work:
        await work.session.execute(select(1))
    try:
        return Readiness(is_redis_reachable=await resources.redis.ping())
    except RedisError:
        return Readiness(is_redis_reachable=False)
