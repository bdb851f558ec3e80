from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.paging import SortKey, load_page
from gable.core.queries import match_any_id
from gable.features.surveys.counting import count_surveys_by_status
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
    counts = await count_surveys_by_status(session, caller=caller, survey_filter=query)
    # Ids alone are small enough for PostgreSQL to sort in memory.
    survey_ids = await load_page(
        session,
        select_sortable_ids(query.sort).where(*build_survey_conditions(caller, query)),
        build_sort_keys(query),
        offset=query.offset,
        page_size=query.page_size,
        total_count=counts.total(),
    )
    return Page(items=await load_list_items(session, survey_ids), total_count=counts.total())


def select_sortable_ids(sort: SurveySortKey) -> Select[UUID]:
    match sort:
        case "address":
            # The org_id condition lets PostgreSQL read the address index in order.
            return select(Survey.id).join(Property).where(Property.org_id == Survey.org_id)
        case "surveyor":
            return select(Survey.id).join(User)
    return select(Survey.id)


def build_sort_keys(query: SurveyListQuery) -> list[SortKey]:
    is_descending = query.direction == "desc"
    # A missing date comes last in both directions.
    is_null_lowest = is_descending and query.sort in ("dueDate", "completedAt")
    return [SortKey(SORT_COLUMNS[query.sort], is_descending, is_null_lowest), SortKey(Survey.id)]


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
