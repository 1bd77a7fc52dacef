import logging
import re
import sys
import time
from uuid import uuid4

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

from arrivage.core.error_responses import build_error_response
from arrivage.core.errors import ApiError
from arrivage.core.metrics import REQUEST_DURATION

# Email addresses and coordinates, which database and SMTP errors quote.
PERSONAL_DATA_PATTERN = re.compile(r"[\w.+-]+@[\w-]+\.[\w.-]+|-?\d{1,3}\.\d{3,}")

logger = structlog.get_logger()


def redact_personal_data(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    for key in event.keys() & {"event", "exception"}:
        event[key] = PERSONAL_DATA_PATTERN.sub("[redacted]", event[key])
    return event


def configure_logging() -> None:
    """Write JSON lines to stderr, including the warnings and errors that Celery and uvicorn log."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_personal_data,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)


class RequestLogMiddleware:
    """Logs each request by route name, never by URL, because a query string can hold a position."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("request_failed")
            response = build_error_response(ApiError(f"Request {request_id} failed unexpectedly"))
            await response(scope, receive, send_with_request_id)
        duration = time.perf_counter() - start_time
        route_name = getattr(scope.get("route"), "name", None)
        REQUEST_DURATION.labels(route_name, status_code).observe(duration)
        logger.info("request", route=route_name, status=status_code, duration_ms=round(duration * 1000, 1))
