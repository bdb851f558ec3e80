"""Gives each end-to-end or contract test an organisation of its own."""

from uuid import uuid4

from fastapi import APIRouter

from gable.core.dependencies import AppSettings, DatabaseSession
from gable.features.auth.schemas import NewSession
from gable.features.auth.sessions import start_session
from gable.features.users.schemas import UserInvitation
from gable.features.users.service import create_organisation, create_user
from gable.models.enums import Role
from gable.schemas.base import ApiModel

router = APIRouter()


class OrganisationSessions(ApiModel):
    admin: NewSession
    surveyor: NewSession


def build_invitation(role: Role, display_name: str) -> UserInvitation:
    email = f"{role}-{uuid4().hex[:10]}@example.org"
    return UserInvitation(email=email, display_name=display_name, role=role)


@router.post("/dev/organisations")
async def create_test_organisation(
    session: DatabaseSession, settings: AppSettings
) -> OrganisationSessions:
    admin = await create_organisation(
        session, name="Test Housing", admin=build_invitation(Role.ADMIN, "Asha Admin")
    )
    surveyor = await create_user(
        session, org_id=admin.org_id, invitation=build_invitation(Role.SURVEYOR, "Sam Surveyor")
    )
    return OrganisationSessions(
        admin=await start_session(session, email=admin.email, settings=settings),
        surveyor=await start_session(session, email=surveyor.email, settings=settings),
    )
