from typing import ClassVar

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """A refusal with a stable `code`, which the app translates, using `details` as its variables."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, **details: str | int) -> None:
        super().__init__(message)
        self.message = message
        self.details = {to_camel(name): value for name, value in details.items()}
        self.headers: dict[str, str] = {}


class RetryLaterError(ApiError):
    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message, retry_after_seconds=retry_after_seconds)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(RetryLaterError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(RetryLaterError):
    status_code = 503
    code = "service_unavailable"


class DataSourceError(Exception):
    """A data set is missing, unreachable or malformed. The command line prints the message alone."""


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    return {error_class.code}.union(*map(collect_error_codes, error_class.__subclasses__()))
