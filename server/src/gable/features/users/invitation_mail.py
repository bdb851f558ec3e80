from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.settings import Settings
from gable.features.auth.codes import reset_sign_in_state
from gable.mail.message import MailMessage
from gable.mail.queue import enqueue_mail
from gable.models.accounts import Organisation, User
from gable.models.enums import Role

ROLE_DESCRIPTIONS = {Role.ADMIN: "an administrator", Role.SURVEYOR: "a surveyor"}


def describe_first_step(role: Role, settings: Settings) -> str:
    if role == Role.ADMIN:
        return f"Open the dashboard: {settings.public_origin}/sign-in"
    if settings.app_download_url is None:
        return "Open the Gable app on your phone. Your administrator can tell you where to get it."
    return f"Install the Gable app on your phone: {settings.app_download_url}"


async def send_invitation(session: AsyncSession, *, user: User, settings: Settings) -> None:
    """Queue the invitation, and lift any sign-in lock so that `user` can act on it."""
    organisation = await session.get_one(Organisation, user.org_id)
    body = (
        f"Hello {user.display_name},\n\n"
        f"{organisation.name} has invited you to Gable as {ROLE_DESCRIPTIONS[user.role]}.\n\n"
        f"1. {describe_first_step(user.role, settings)}\n"
        f"2. Sign in with this email address: {user.email}\n"
        "3. Enter the code that Gable emails you. There is no password.\n"
    )
    enqueue_mail(session, MailMessage(user.email, "Your invitation to Gable", body))
    await reset_sign_in_state(session, email=user.email)
