from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from arrivage.core.error_responses import build_body_limit_response
from arrivage.core.errors import PayloadTooLargeError


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == PayloadTooLargeError.status_code
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )


class BodyLimitMiddleware:
    """Starlette's body limit, whose plain-text 413 is replaced by the API's error format."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_refused
            if is_plain_text_refusal(message):
                is_refused = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_refused:
                await send(message)

        await self.app(scope, receive, send_or_replace)
