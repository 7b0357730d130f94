"""Converts every exception to an ErrorResponse, and describes that model in OpenAPI."""

import logging
from collections import defaultdict
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.database import READ_ONLY_SQLSTATE
from app.errors import STATUS_CODES, ApiError, ErrorCode
from app.logs import describe_exception
from app.schemas import ApiModel

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
COMMON_ERROR_CODES = (
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE,
    ErrorCode.STORAGE_UNAVAILABLE,
)
# The mailer, storage and verifier raise ApiError, so an OSError comes from the database driver.
CONNECTION_ERRORS = (OSError, PoolTimeoutError)
UNAVAILABLE_SQLSTATE_PREFIXES = (
    "08",  # connection exception
    "28",  # invalid authorization
    "3D",  # missing database, as during a restore
    "40",  # deadlock or serialization failure
    "53",  # full disk, or too many connections
    "55P03",  # lock timeout
    "57",  # statement timeout, startup or shutdown
    READ_ONLY_SQLSTATE,
)


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str = Field(description="For developers. The app translates errorCode.")


def describe_errors(*error_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` from its own `error_codes` and those of every route."""
    codes_by_status = defaultdict(list)
    for error_code in (*error_codes, *COMMON_ERROR_CODES):
        codes_by_status[STATUS_CODES[error_code]].append(error_code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in sorted(codes_by_status.items())
    }


def register_error_handler(app: FastAPI) -> None:
    """Replace FastAPI's own handlers. RequestLogMiddleware handles every other exception."""

    async def handle_error(_request: Request, error: Exception) -> JSONResponse:
        return build_error_response(error)

    for error_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_class, handle_error)


def build_error_response(error: Exception) -> JSONResponse:
    api_error = report_error(error)
    body = ErrorResponse(error_code=api_error.error_code, message=str(api_error))
    return JSONResponse(body.model_dump(), STATUS_CODES[api_error.error_code], api_error.headers)


def report_error(error: Exception) -> ApiError:
    """Convert `error` to an ApiError, and log it if the status is 500 or 503."""
    api_error = _convert_to_api_error(error)
    status_code = STATUS_CODES[api_error.error_code]
    if status_code == 500:
        logger.error("%s", api_error.error_code, exc_info=error)
    elif status_code == 503:
        logger.error("%s: %s", api_error.error_code, describe_exception(error.__cause__ or error))
    return api_error


def _convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return ApiError(ErrorCode.INVALID_REQUEST, f"{location}: {first_error['msg']}")
    if isinstance(error, HTTPException):
        error_code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(error_code, error.detail, dict(error.headers or {}))
    if isinstance(error, ClientDisconnect):
        return ApiError(ErrorCode.INVALID_REQUEST, "client disconnected during the request body")
    if _is_database_unavailable(error):
        return ApiError(
            ErrorCode.DATABASE_UNAVAILABLE, "database is unreachable, overloaded or read-only"
        )
    return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception in the request handler")


def _is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    sqlstate: str = getattr(driver_error, "sqlstate", None) or ""
    return isinstance(error, CONNECTION_ERRORS) or sqlstate.startswith(
        UNAVAILABLE_SQLSTATE_PREFIXES
    )
