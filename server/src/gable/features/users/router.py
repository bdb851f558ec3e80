from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import AppSettings, DatabaseSession
from gable.features.users import listing, service
from gable.features.users.invitation_mail import send_invitation
from gable.features.users.schemas import UserInvitation, UserQuery, UserSummary, UserUpdate
from gable.schemas.pagination import Page
from gable.schemas.users import UserProfile

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
async def list_users(
    caller: AdminCaller, session: DatabaseSession, query: Annotated[UserQuery, Query()]
) -> Page[UserSummary]:
    return await listing.list_users(session, org_id=caller.org_id, query=query)


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_user(
    caller: AdminCaller, session: DatabaseSession, settings: AppSettings, body: UserInvitation
) -> UserProfile:
    user = await service.create_user(session, org_id=caller.org_id, invitation=body)
    await send_invitation(session, user=user, settings=settings)
    return UserProfile.model_validate(user)


@router.patch("/{id}")
async def update_user(
    caller: AdminCaller,
    session: DatabaseSession,
    settings: AppSettings,
    id: UUID,
    body: UserUpdate,
) -> UserProfile:
    user = await service.update_user(
        session, org_id=caller.org_id, user_id=id, update=body, settings=settings
    )
    return UserProfile.model_validate(user)


@router.post("/{id}/invitation", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(
    caller: AdminCaller, session: DatabaseSession, settings: AppSettings, id: UUID
) -> None:
    """Email the invitation again, and lift the user's sign-in lock."""
    await service.resend_invitation(session, org_id=caller.org_id, user_id=id, settings=settings)
