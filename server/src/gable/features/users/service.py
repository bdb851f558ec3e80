from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.errors import ConflictError, NotFoundError
from gable.core.settings import Settings
from gable.features.users.invitation_mail import send_invitation
from gable.features.users.schemas import UserInvitation, UserUpdate
from gable.models.accounts import Organisation, User, UserSession
from gable.models.enums import Role


def build_email_error(code: str, message: str) -> ConflictError:
    return ConflictError(code, message, {"email": message})


async def get_user(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> User:
    user = await session.scalar(select(User).where(User.id == user_id, User.org_id == org_id))
    if user is None:
        raise NotFoundError("not_found", "This user could not be found.")
    return user


async def save_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise build_email_error(
            "email_in_use", "This email address already has a Gable account."
        ) from error
    await publish_update(session, topic=UpdateTopic.USERS, org_id=user.org_id, user_ids=[user.id])


async def create_user(session: AsyncSession, *, org_id: UUID, invitation: UserInvitation) -> User:
    user = User(org_id=org_id, **invitation.model_dump(by_alias=False))
    await save_user(session, user)
    return user


async def create_organisation(session: AsyncSession, *, name: str, admin: UserInvitation) -> User:
    """Create an organisation, and return its first administrator."""
    organisation = Organisation(name=name)
    session.add(organisation)
    await session.flush()
    return await create_user(session, org_id=organisation.id, invitation=admin)


async def resend_invitation(
    session: AsyncSession, *, org_id: UUID, user_id: UUID, settings: Settings
) -> None:
    user = await get_user(session, org_id=org_id, user_id=user_id)
    if not user.active:
        raise ConflictError("user_deactivated", "Reactivate this user before inviting them again.")
    await send_invitation(session, user=user, settings=settings)


async def check_active_admin_exists(session: AsyncSession, org_id: UUID) -> None:
    has_admin = exists().where(User.org_id == org_id, User.role == Role.ADMIN, User.active)
    if not await session.scalar(select(has_admin)):
        raise ConflictError(
            "last_administrator",
            "This is the only active administrator. Make someone else an administrator first.",
        )


async def update_user(
    session: AsyncSession, *, org_id: UUID, user_id: UUID, update: UserUpdate, settings: Settings
) -> User:
    # The lock serializes an organisation's updates, so two administrators cannot demote each other.
    await session.get_one(Organisation, org_id, with_for_update={"key_share": True})
    user = await get_user(session, org_id=org_id, user_id=user_id)

    is_email_changed = update.email not in (None, user.email)
    if is_email_changed and user.has_signed_in:
        # The new address's owner could otherwise record findings under this user's name.
        raise build_email_error(
            "email_locked", "The email address cannot be changed after the first sign-in."
        )
    if update.active and not user.active:
        # Reactivation must not restore the session of a lost device.
        await session.execute(delete(UserSession).where(UserSession.user_id == user.id))

    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)
    await save_user(session, user)
    await check_active_admin_exists(session, org_id)
    if is_email_changed and user.active:
        await send_invitation(session, user=user, settings=settings)
    return user
