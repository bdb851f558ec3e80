"""Turns every error into a `{code, message}` response."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.middleware.errors import ServerErrorMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Scope

from gable.authorization.tokens import build_unauthenticated_error
from gable.core.errors import ApiError
from gable.schemas.errors import ErrorResponse, build_field_errors


def build_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def build_too_large_response(scope: Scope) -> JSONResponse:
    limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // 1_000_000
    message = f"This is too large to send. The limit is {limit_megabytes} MB."
    return build_error_response(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorResponse(code="too_large", message=message)
    )


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, ErrorResponse.model_validate(error))


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        ErrorResponse(
            code="invalid_input",
            message="Some of the details are not valid.",
            field_errors=build_field_errors(error.errors()),
        ),
    )


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    if status == HTTPStatus.UNAUTHORIZED:
        return await handle_api_error(request, build_unauthenticated_error())
    if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_too_large_response(request.scope)
    return build_error_response(
        status, ErrorResponse(code=status.name.lower(), message=error.detail), error.headers
    )


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    return build_error_response(
        HTTPStatus.REQUEST_TIMEOUT,
        ErrorResponse(code="incomplete_request", message="Only part of this request arrived."),
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        ErrorResponse(code="server_error", message="The server had a problem. Try again."),
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    # A handler for Exception runs outside all middleware, so its 500 would have no request id.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
