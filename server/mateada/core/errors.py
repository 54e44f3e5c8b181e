"""Errors that services raise. The app translates `code`; `detail` is for developers."""

from datetime import timedelta
from math import ceil


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = [field] if field else []
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, detail: str, *, retry_after: timedelta) -> None:
        super().__init__(code, detail)
        self.headers["Retry-After"] = str(max(1, ceil(retry_after.total_seconds())))


class ServiceUnavailableError(ApiError):
    status_code = 503
