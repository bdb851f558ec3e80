from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.database import match_any_id
from gable.features.surveys.filters import build_rejected_records_condition, build_survey_conditions
from gable.features.surveys.schemas import SurveyListItem, SurveyListQuery, SurveySortKey
from gable.models.accounts import User
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.schemas.pagination import Page
from gable.schemas.surveys import SurveySummary

SORT_COLUMNS: dict[SurveySortKey, SQLColumnExpression[Any]] = {
    "createdAt": Survey.created_at,
    "address": Property.address,
    "type": Survey.type,
    "status": Survey.status,
    "surveyor": User.display_name,
    "dueDate": Survey.due_date,
    "completedAt": Survey.completed_at,
    "repairTotal": Survey.repair_total_pence,
}


async def list_surveys(
    session: AsyncSession, *, caller: Caller, query: SurveyListQuery
) -> Page[SurveyListItem]:
    conditions = build_survey_conditions(caller, query)
    sort_column = SORT_COLUMNS[query.sort]
    ordering = sort_column.desc() if query.direction == "desc" else sort_column.asc()
    # PostgreSQL drops an outer join that `ordering` does not use, and sorts ids alone in memory.
    survey_ids = await session.scalars(
        select(Survey.id)
        .outerjoin(Property)
        .outerjoin(User, User.id == Survey.surveyor_id)
        .where(*conditions)
        .order_by(ordering.nulls_last(), Survey.id)
        .offset(query.offset)
        .limit(query.page_size)
    )
    return Page(
        items=await load_list_items(session, survey_ids.all()),
        total_count=await session.scalar(select(func.count(Survey.id)).where(*conditions)),
    )


async def load_list_items(
    session: AsyncSession, survey_ids: Sequence[UUID]
) -> list[SurveyListItem]:
    rows = await session.execute(
        select(Survey, Property, User.display_name, build_rejected_records_condition())
        .join(Property, Property.id == Survey.property_id)
        .join(User, User.id == Survey.surveyor_id)
        .where(match_any_id(Survey.id, survey_ids))
    )
    items_by_id = {
        survey.id: SurveyListItem(
            **dict(SurveySummary.model_validate(survey)),
            property=property_,
            surveyor_name=surveyor_name,
            has_rejected_records=has_rejected_records,
        )
        for survey, property_, surveyor_name, has_rejected_records in rows
    }
    return [items_by_id[survey_id] for survey_id in survey_ids]
