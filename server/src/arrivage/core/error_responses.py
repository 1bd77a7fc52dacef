from typing import Annotated

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import WithJsonSchema
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from arrivage.core.errors import ApiError, InvalidRequestError, NotFoundError, PayloadTooLargeError
from arrivage.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: Annotated[str, WithJsonSchema({"type": "string", "description": "A value of ErrorCode."})]
    message: str
    details: dict[str, str | int] = {}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    return build_error_response(
        PayloadTooLargeError(f"The body exceeds this route's limit of {max_bytes} bytes", max_bytes=max_bytes)
    )


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    match error:
        case ApiError():
            return build_error_response(error)
        case RequestValidationError():
            first_error = error.errors()[0]
            field = ascii(".".join(map(str, first_error["loc"])))[1:-1]
            return build_error_response(InvalidRequestError(f"{field}: {first_error['msg']}", field=field))
        case HTTPException(status_code=PayloadTooLargeError.status_code):
            return build_body_limit_response(request.scope)
        case HTTPException():
            is_not_found = error.status_code == NotFoundError.status_code
            error_class = NotFoundError if is_not_found else InvalidRequestError
            body = ErrorResponse(code=error_class.code, message=error.detail)
            return JSONResponse(body.model_dump(), error.status_code, error.headers)
    raise error
