import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.exceptions import HTTPException

from arrivage.accounts.router import router as accounts_router
from arrivage.alerts.router import router as alerts_router
from arrivage.auth.router import router as auth_router
from arrivage.binder.router import router as binder_router
from arrivage.cards.router import router as cards_router
from arrivage.core.body_limit import BodyLimitMiddleware
from arrivage.core.cache_control import NoStoreMiddleware
from arrivage.core.error_responses import ErrorResponse, handle_error
from arrivage.core.errors import ApiError
from arrivage.core.logs import RequestLogMiddleware
from arrivage.core.resources import Resources
from arrivage.core.socket_hub import SocketHub
from arrivage.corrections.router import router as corrections_router
from arrivage.health.router import router as health_router
from arrivage.imports.router import router as imports_router
from arrivage.moderation.router import router as moderation_router
from arrivage.postcodes.router import router as postcodes_router
from arrivage.prices.router import router as prices_router
from arrivage.products.router import router as products_router
from arrivage.restocks.router import router as restocks_router
from arrivage.safety.router import router as safety_router
from arrivage.scans.router import router as scans_router
from arrivage.stores.router import router as stores_router
from arrivage.trades.router import router as trades_router
from arrivage.users.router import router as users_router

MAX_BODY_BYTES = 256 * 1024
# A binder, an import preview or an export. Smaller responses are not worth the CPU time.
MIN_COMPRESSED_BYTES = 64 * 1024
ROUTERS = (
    users_router,
    restocks_router,
    stores_router,
    prices_router,
    products_router,
    cards_router,
    alerts_router,
    binder_router,
    trades_router,
    safety_router,
    corrections_router,
    imports_router,
    scans_router,
    auth_router,
    postcodes_router,
    accounts_router,
    moderation_router,
    health_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_hub = SocketHub(app.state.resources)
    relay_task = asyncio.create_task(app.state.socket_hub.relay_events())
    yield
    relay_task.cancel()
    await asyncio.wait([relay_task])


def create_app(resources: Resources) -> FastAPI:
    app = FastAPI(
        title="Arrivage",
        version=version("arrivage"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        exception_handlers=dict.fromkeys((ApiError, RequestValidationError, HTTPException), handle_error),
        # The interactive pages load scripts from a third party; `arrivage openapi` prints the schema.
        openapi_url=None,
    )
    app.state.resources = resources
    for router in ROUTERS:
        app.include_router(router)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if resources.settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=resources.settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "Content-Disposition"],
        )
    return app
