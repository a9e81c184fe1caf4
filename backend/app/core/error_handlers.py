"""Turns every exception into an `ErrorResponse`."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.core.errors import AppError, ErrorResponse

logger = structlog.get_logger()

MAX_BODY_BYTES = 1024 * 1024
MAX_REPORTED_PROBLEM_COUNT = 10


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A message may quote input that holds lone surrogates, which UTF-8 cannot encode.
    printable_message = message.encode(errors="replace").decode()
    body = ErrorResponse(code=code, message=printable_message).model_dump()
    return JSONResponse(body, status, headers)


def build_body_size_response() -> JSONResponse:
    message = f"The request body exceeds {MAX_BODY_BYTES} bytes."
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """The exception still reaches Uvicorn, which logs it."""
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed unexpectedly."
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.message, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return build_body_size_response()
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", error=str(error.orig))
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "The database is unavailable."
        )
