from typing import Annotated

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import WithJsonSchema
from starlette.exceptions import HTTPException

from arrivage.core.errors import ApiError, InvalidRequestError, NotFoundError, PayloadTooLargeError
from arrivage.core.schemas import ApiModel

CODES_BY_STATUS = {404: NotFoundError.code, 413: PayloadTooLargeError.code}


class ErrorResponse(ApiModel):
    code: Annotated[str, WithJsonSchema({"type": "string", "description": "A value of ErrorCode."})]
    message: str
    details: dict[str, str | int] = {}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    match error:
        case ApiError():
            return build_error_response(error)
        case RequestValidationError():
            first_error = error.errors()[0]
            field = ascii(".".join(map(str, first_error["loc"])))[1:-1]
            return build_error_response(InvalidRequestError(f"{field}: {first_error['msg']}", field=field))
        case HTTPException():
            code = CODES_BY_STATUS.get(error.status_code, InvalidRequestError.code)
            body = ErrorResponse(code=code, message=error.detail)
            return JSONResponse(body.model_dump(), error.status_code, error.headers)
    raise error
