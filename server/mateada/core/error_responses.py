"""Converts exceptions to the API's error body, and declares that body in OpenAPI."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from mateada.core.database_errors import DATABASE_ERRORS, translate_database_error
from mateada.core.error_log import describe_root_cause
from mateada.core.errors import ApiError
from mateada.core.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    detail: str
    fields: list[str]


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail, fields=error.fields)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        api_error = translate_database_error(error)
        if api_error is None:
            raise error
        logger.error(
            "path=%s code=%s: %s",
            request.url.path,
            api_error.code,
            describe_root_cause(error),
            exc_info=error,
        )
        return await handle_api_error(request, api_error)

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorResponse(code=code, detail=error.detail, fields=[])
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are omitted, because they can be passwords.
        messages = {
            ".".join(map(str, failure["loc"][1:])) or "body": failure["msg"]
            for failure in error.errors()
        }
        detail = "; ".join(f"{field}: {message}" for field, message in messages.items())
        body = ErrorResponse(code="invalid_input", detail=detail, fields=list(messages))
        return JSONResponse(body.model_dump(), 422)
