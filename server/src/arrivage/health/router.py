import hmac

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST
from redis.exceptions import RedisError
from sqlalchemy import select

from arrivage.core.dependencies import AppResources
from arrivage.core.errors import NotFoundError
from arrivage.core.schemas import ApiModel
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.health.metrics import render_metrics
from arrivage.users.dependencies import BearerCredentials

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


@router.get("/metrics", include_in_schema=False)
async def get_metrics(resources: AppResources, credentials: BearerCredentials) -> Response:
    """Prometheus metrics, for the holder of METRICS_TOKEN only."""
    token = resources.settings.metrics_token
    if not (
        token
        and credentials
        and hmac.compare_digest(credentials.credentials.encode(), token.get_secret_value().encode())
    ):
        raise NotFoundError("Not Found")
    return Response(await render_metrics(resources), media_type=CONTENT_TYPE_LATEST)
