from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.tokens import build_deactivated_error, issue_session_token
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.errors import ForbiddenError
from gable.core.settings import Settings
from gable.features.auth.schemas import CurrentSession, NewSession
from gable.models.accounts import Organisation, User, UserSession


async def describe_session(session: AsyncSession, *, user_id: UUID) -> CurrentSession:
    user = await session.get_one(User, user_id)
    return CurrentSession(user=user, organisation=await session.get_one(Organisation, user.org_id))


async def start_session(session: AsyncSession, *, email: str, settings: Settings) -> NewSession:
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        raise ForbiddenError("no_org", "Ask your administrator for an invite.")
    if not user.active:
        raise build_deactivated_error()

    if not user.has_signed_in:
        user.has_signed_in = True
        await publish_update(session, topic=UpdateTopic.USERS, org_id=user.org_id)
    return NewSession(
        token=await issue_session_token(session, user=user, settings=settings),
        user=user,
        organisation=await session.get_one(Organisation, user.org_id),
    )


async def end_session(session: AsyncSession, *, caller: Caller) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == caller.session_id))
    # The update makes the session's socket authenticate again, and close.
    await publish_update(
        session, topic=UpdateTopic.USERS, org_id=caller.org_id, user_ids=[caller.user_id]
    )
