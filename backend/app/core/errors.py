"""Errors that reach a client as `{"code", "message"}`."""

from http import HTTPStatus

from app.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class AppError(Exception):
    """An expected failure. The app maps `code` to its own wording; `message` is technical."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class UnauthorizedError(AppError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(AppError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(AppError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(AppError):
    status = HTTPStatus.CONFLICT


class TooLargeError(AppError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(AppError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(AppError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(AppError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
