from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from gable.authorization.caller import Caller
from gable.authorization.tokens import authenticate_token, build_unauthenticated_error
from gable.core.database import open_autocommit_session
from gable.core.dependencies import AppSessionFactory, AppSettings
from gable.core.errors import ForbiddenError
from gable.core.settings import Settings
from gable.models.enums import Role

SESSION_COOKIE_NAME = "gable_session"
SAFE_METHODS = ("GET", "HEAD")

bearer_scheme = HTTPBearer(auto_error=False)
cookie_scheme = APIKeyCookie(name=SESSION_COOKIE_NAME, auto_error=False)


def check_origin(connection: HTTPConnection, settings: Settings) -> None:
    if connection.headers.get("origin") != settings.public_origin:
        raise ForbiddenError("invalid_origin", "This request did not come from Gable.")


async def authenticate_request(
    request: Request,
    settings: AppSettings,
    session_factory: AppSessionFactory,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    cookie_token: Annotated[str | None, Depends(cookie_scheme)],
) -> Caller:
    token = bearer.credentials if bearer else cookie_token
    if token is None:
        raise build_unauthenticated_error()
    if bearer is None and request.method not in SAFE_METHODS:
        check_origin(request, settings)

    # A separate session, so a slow upload holds no connection.
    async with open_autocommit_session(session_factory) as session:
        return await authenticate_token(session, token=token, settings=settings)


AuthenticatedCaller = Annotated[Caller, Depends(authenticate_request)]


async def require_admin(caller: AuthenticatedCaller) -> Caller:
    if caller.role != Role.ADMIN:
        raise ForbiddenError("forbidden", "Only an administrator can do this.")
    return caller


async def require_surveyor(caller: AuthenticatedCaller) -> Caller:
    if caller.role != Role.SURVEYOR:
        raise ForbiddenError("forbidden", "Only a surveyor can do this.")
    return caller


AdminCaller = Annotated[Caller, Depends(require_admin)]
SurveyorCaller = Annotated[Caller, Depends(require_surveyor)]
