"""Turns every exception into an `ErrorResponse`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.errors import ApiError, ErrorCode, ErrorResponse

HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}

logger = logging.getLogger(__name__)


def build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        # `loc` starts with the part of the request, such as "body" or "query".
        field = next((part for part in first_error["loc"][1:] if isinstance(part, str)), None)
        reason = first_error["msg"].removeprefix("Value error, ")
        message = f"Invalid {field or 'request'}: {reason}"
        body = ErrorResponse(code=ErrorCode.INVALID_REQUEST, message=message, field=field)
        return build_response(422, body)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_service_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL or Redis is unavailable: %r", error)
        message = "Dropline is unavailable right now. Try again in a moment."
        body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message=message)
        return build_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        message = "Something went wrong on our side. Try again in a moment."
        return build_response(500, ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message=message))
