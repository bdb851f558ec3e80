from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.clock import get_current_time
from gable.core.errors import UnauthenticatedError
from gable.core.queries import execute_constant
from gable.core.settings import Settings
from gable.models.accounts import User, UserSession

SIGNING_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)

SELECT_SESSION_USER = (
    select(User.id, User.org_id, User.role, User.active, UserSession.last_used_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), User.auth_id == bindparam("auth_id"))
)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def build_unauthenticated_error() -> UnauthenticatedError:
    return UnauthenticatedError("unauthenticated", "Sign in to continue.")


def build_deactivated_error() -> UnauthenticatedError:
    return UnauthenticatedError("deactivated", "Your account has been deactivated.")


async def issue_session_token(session: AsyncSession, *, user: User, settings: Settings) -> str:
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    claims = {"sub": user.auth_id, "sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), SIGNING_ALGORITHM)


def decode_token(token: str, settings: Settings) -> dict[str, str] | None:
    """Return the claims of `token`, or None unless SECRET_KEY signed it."""
    try:
        return jwt.decode(token, load_signing_key(settings.secret_key), [SIGNING_ALGORITHM])
    except jwt.InvalidTokenError:
        return None


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Caller:
    claims = decode_token(token, settings)
    if claims is None:
        raise build_unauthenticated_error()

    session_id = UUID(claims["sid"])
    current_time = get_current_time()
    result = await execute_constant(
        session, SELECT_SESSION_USER, session_id=session_id, auth_id=claims["sub"]
    )
    user = result.one_or_none()
    if user is None or current_time - user.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise build_unauthenticated_error()
    if not user.active:
        raise build_deactivated_error()

    if current_time - user.last_used_at > LAST_USED_UPDATE_INTERVAL:
        await session.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(last_used_at=current_time)
        )
    return Caller(user_id=user.id, org_id=user.org_id, role=user.role, session_id=session_id)
