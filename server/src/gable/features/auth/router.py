from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request, Response

from gable.authorization.dependencies import SESSION_COOKIE_NAME, AuthenticatedCaller, check_origin
from gable.core.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from gable.core.settings import Settings
from gable.features.auth.code_mail import CodeMailer
from gable.features.auth.codes import issue_code, redeem_code
from gable.features.auth.schemas import CodeRequest, CodeVerification, CurrentSession, NewSession
from gable.features.auth.sessions import describe_session, end_session, start_session

# The longest lifetime that browsers accept. The server ends an idle session sooner.
COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60

router = APIRouter(prefix="/auth", tags=["auth"])


def write_session_cookie(response: Response, token: str | None, settings: Settings) -> None:
    """Set the session cookie to `token`, or delete it when `token` is None."""
    response.set_cookie(
        SESSION_COOKIE_NAME,
        token or "",
        max_age=COOKIE_MAX_AGE_SECONDS if token else 0,
        httponly=True,
        samesite="lax",
        secure=settings.public_url.scheme == "https",
    )


@router.post("/code", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    request: Request,
    background_tasks: BackgroundTasks,
) -> None:
    """Email a sign-in code. The response is the same for every address, limited or not."""
    issued_code = await issue_code(session, email=body.email, settings=settings)
    if issued_code is not None:
        code_mailer: CodeMailer = request.app.state.code_mailer
        background_tasks.add_task(code_mailer.send_code, issued_code)


@router.post("/verify")
async def verify_code(
    body: CodeVerification,
    request: Request,
    response: Response,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> NewSession:
    uses_cookie = body.session_transport == "cookie"
    if uses_cookie and "origin" in request.headers:
        check_origin(request, settings)

    await redeem_code(session_factory, email=body.email, code=body.code, settings=settings)
    new_session = await start_session(session, email=body.email, settings=settings)
    if uses_cookie:
        write_session_cookie(response, new_session.token, settings)
        new_session.token = None
    return new_session


@router.get("/session")
async def get_session(caller: AuthenticatedCaller, session: DatabaseSession) -> CurrentSession:
    return await describe_session(session, user_id=caller.user_id)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(
    caller: AuthenticatedCaller, response: Response, session: DatabaseSession, settings: AppSettings
) -> None:
    await end_session(session, caller=caller)
    write_session_cookie(response, None, settings)
