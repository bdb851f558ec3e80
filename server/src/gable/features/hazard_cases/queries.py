from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import count_rows, match_any_id
from gable.features.hazard_cases.schemas import (
    HazardCaseFilter,
    HazardCaseListQuery,
    HazardCaseOverview,
    HazardCaseSummary,
)
from gable.features.hazard_cases.severe_damp import build_severe_damp_case_condition
from gable.features.hazard_cases.summaries import (
    CASE_ORDER,
    CASES_WITH_PROPERTIES,
    load_case_summaries,
)
from gable.models.hazard_cases import HazardCase, HazardCaseKind
from gable.models.properties import Property, match_property_search
from gable.models.surveys import Survey
from gable.schemas.pagination import Page

SEVERE_DAMP_PREVIEW_COUNT = 4


def build_case_conditions(
    *, org_id: UUID, case_filter: HazardCaseFilter
) -> list[ColumnElement[bool]]:
    """Build the conditions on HazardCase. They require no join."""
    conditions = [
        HazardCase.org_id == org_id,
        HazardCase.closed_at.is_not(None) if case_filter.closed else HazardCase.closed_at.is_(None),
    ]
    if case_filter.search:
        survey_ids = (
            select(Survey.id).join(Property).where(match_property_search(case_filter.search))
        )
        conditions.append(HazardCase.survey_id.in_(survey_ids))
    if case_filter.kind:
        conditions.append(HazardCase.kind == case_filter.kind)
    return conditions


async def list_hazard_cases(
    session: AsyncSession, *, org_id: UUID, query: HazardCaseListQuery
) -> Page[HazardCaseSummary]:
    conditions = build_case_conditions(org_id=org_id, case_filter=query)
    items = await load_case_summaries(
        session, *conditions, limit=query.page_size, offset=query.offset
    )
    return Page[HazardCaseSummary](
        items=items, total_count=await count_rows(session, HazardCase, *conditions)
    )


async def list_severe_damp_case_ids(session: AsyncSession, *, org_id: UUID) -> list[UUID]:
    """List the case with the nearest target for each property that has severe damp."""
    case_ids = await session.scalars(
        select(HazardCase.id)
        .select_from(CASES_WITH_PROPERTIES)
        .where(HazardCase.org_id == org_id, build_severe_damp_case_condition(), ~Property.deleted)
        .ext(distinct_on(Property.id))
        .order_by(Property.id, *CASE_ORDER)
    )
    return list(case_ids)


async def get_overview(session: AsyncSession, *, org_id: UUID) -> HazardCaseOverview:
    open_conditions = build_case_conditions(org_id=org_id, case_filter=HazardCaseFilter())
    emergency_conditions = [
        *open_conditions,
        HazardCase.kind == HazardCaseKind.EMERGENCY,
        HazardCase.made_safe_at.is_(None),
    ]
    emergencies = await load_case_summaries(session, *emergency_conditions, limit=1)
    damp_case_ids = await list_severe_damp_case_ids(session, org_id=org_id)
    return HazardCaseOverview(
        open_count=await count_rows(session, HazardCase, *open_conditions),
        emergency_count=await count_rows(session, HazardCase, *emergency_conditions),
        next_emergency=emergencies[0] if emergencies else None,
        severe_damp_property_count=len(damp_case_ids),
        severe_damp_cases=await load_case_summaries(
            session, match_any_id(HazardCase.id, damp_case_ids), limit=SEVERE_DAMP_PREVIEW_COUNT
        ),
    )
