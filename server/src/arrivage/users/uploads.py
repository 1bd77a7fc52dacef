"""Authorization of the routes that take a file."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.dependencies import BEARER_SCHEME, CurrentSession, get_current_user, get_session_claims
from arrivage.users.sessions import SessionClaims


class UploadRoute(APIRoute):
    """Verifies the token before reading the body, which FastAPI stores before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_with_token(request: Request) -> Response:
            await get_session_claims(request, await BEARER_SCHEME(request))
            return await handle_request(request)

        return handle_request_with_token


class UploadAuthorizer:
    """Admits the same callers as `CurrentUser`, but holds no connection while a worker reads the upload."""

    def __init__(self, rate_limit: RateLimit) -> None:
        self.rate_limit = rate_limit

    async def __call__(self, request: Request, claims: CurrentSession) -> SessionClaims:
        async with open_unit_of_work(request.app.state.resources) as work:
            user = await get_current_user(request, claims, work)
            await consume_rate_limit(work, self.rate_limit, user.id)
        return claims
