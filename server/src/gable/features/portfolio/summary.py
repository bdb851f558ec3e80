from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.features.portfolio.coverage import get_coverage
from gable.features.portfolio.repair_value import get_repair_value
from gable.features.portfolio.schemas import (
    GradeCount,
    GradeDistribution,
    PortfolioSummary,
    RepairPeriod,
    SetupProgress,
    StatusCount,
)
from gable.features.surveys.counting import count_surveys_by_status
from gable.features.surveys.filters import SurveyFilter
from gable.models.accounts import User
from gable.models.enums import Role, SurveyStatus
from gable.models.portfolio import ConditionCount
from gable.models.properties import Property
from gable.models.rates import RateSet
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENTS
from gable.reference_data.labels import GRADE_LABELS


async def get_summary(
    session: AsyncSession, *, caller: Caller, period: RepairPeriod
) -> PortfolioSummary:
    return PortfolioSummary(
        coverage=await get_coverage(session, org_id=caller.org_id),
        status_counts=await list_status_counts(session, caller),
        conditions=await list_grade_distributions(session, caller.org_id),
        repair_value=await get_repair_value(session, caller=caller, period=period),
        setup=await get_setup_progress(session, caller.org_id),
    )


async def list_status_counts(session: AsyncSession, caller: Caller) -> list[StatusCount]:
    counts = await count_surveys_by_status(session, caller=caller, survey_filter=SurveyFilter())
    return [
        StatusCount(status=status, survey_count=counts.get(status, 0)) for status in SurveyStatus
    ]


async def list_grade_distributions(session: AsyncSession, org_id: UUID) -> list[GradeDistribution]:
    """Return a distribution for each element that has a grade, in survey order."""
    result = await session.execute(
        select(
            ConditionCount.element, ConditionCount.grade, func.sum(ConditionCount.property_count)
        )
        .where(ConditionCount.org_id == org_id)
        .group_by(ConditionCount.element, ConditionCount.grade)
    )
    counts: defaultdict[str, Counter[int]] = defaultdict(Counter)
    for element_key, grade, property_count in result:
        counts[element_key][grade] = property_count
    return [
        GradeDistribution(
            element=element.key,
            label=element.label,
            property_count=counts[element.key].total(),
            grades=[
                GradeCount(grade=grade, property_count=counts[element.key][grade])
                for grade in GRADE_LABELS
            ],
        )
        for element in ELEMENTS
        if counts[element.key].total() > 0
    ]


async def get_setup_progress(session: AsyncSession, org_id: UUID) -> SetupProgress:
    steps = {
        "has_property": exists().where(Property.org_id == org_id, ~Property.deleted),
        "has_active_rate_set": exists().where(RateSet.org_id == org_id, RateSet.active),
        "has_surveyor": exists().where(
            User.org_id == org_id, User.role == Role.SURVEYOR, User.active
        ),
        "has_survey": exists().where(Survey.org_id == org_id),
    }
    result = await session.execute(select(*(step.label(name) for name, step in steps.items())))
    return SetupProgress.model_validate(result.one())
