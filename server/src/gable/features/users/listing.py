from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.features.surveys.filters import build_open_condition
from gable.features.users.schemas import UserQuery, UserSummary
from gable.models.accounts import User
from gable.models.surveys import Survey
from gable.schemas.pagination import Page

OPEN_SURVEY_COUNT = (
    select(func.count())
    .where(Survey.surveyor_id == User.id, build_open_condition())
    .label("open_survey_count")
)


def build_user_conditions(org_id: UUID, query: UserQuery) -> list[ColumnElement[bool]]:
    conditions = [User.org_id == org_id]
    if query.role is not None:
        conditions.append(User.role == query.role)
    if query.active is not None:
        conditions.append(User.active == query.active)
    searched_text = User.display_name + " " + User.email
    conditions += [searched_text.icontains(word, autoescape=True) for word in query.search.split()]
    return conditions


async def find_users(session: AsyncSession, *, org_id: UUID, query: UserQuery) -> Page[UserSummary]:
    conditions = build_user_conditions(org_id, query)
    rows = await session.execute(
        select(User.__table__, OPEN_SURVEY_COUNT)
        .where(*conditions)
        .order_by(User.active.desc(), User.display_name.collate("natural_order"), User.id)
        .offset(query.offset)
        .limit(query.page_size)
    )
    return Page[UserSummary](
        items=rows.all(),
        total_count=await session.scalar(select(func.count(User.id)).where(*conditions)),
    )
