from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import count_rows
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
SORT_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "name": User.display_name.collate("natural_order"),
    "role": User.role,
    "openSurveyCount": OPEN_SURVEY_COUNT,
    "lastSyncedAt": User.last_synced_at,
}


def build_user_conditions(org_id: UUID, query: UserQuery) -> list[ColumnElement[bool]]:
    conditions = [User.org_id == org_id]
    if query.role is not None:
        conditions.append(User.role == query.role)
    if query.active is not None:
        conditions.append(User.active == query.active)
    searched_text = User.display_name + " " + User.email
    conditions += [searched_text.icontains(word, autoescape=True) for word in query.search.split()]
    return conditions


async def list_users(session: AsyncSession, *, org_id: UUID, query: UserQuery) -> Page[UserSummary]:
    """Return one page of users. Deactivated users come last in every sort order."""
    conditions = build_user_conditions(org_id, query)
    sort_column = SORT_COLUMNS[query.sort]
    order = (
        sort_column.nulls_first() if query.direction == "asc" else sort_column.desc().nulls_last()
    )
    rows = await session.execute(
        select(User.__table__, OPEN_SURVEY_COUNT)
        .where(*conditions)
        .order_by(User.active.desc(), order, SORT_COLUMNS["name"], User.id)
        .offset(query.offset)
        .limit(query.page_size)
    )
    return Page[UserSummary](
        items=rows.all(),
        total_count=await count_rows(session, User, *conditions),
    )
