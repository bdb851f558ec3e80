from collections import Counter

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.features.surveys.filters import (
    SurveyFilter,
    build_archived_condition,
    build_filter_conditions,
)
from gable.models.enums import SurveyStatus
from gable.models.surveys import Survey


async def count_surveys_by_status(
    session: AsyncSession, *, caller: Caller, survey_filter: SurveyFilter
) -> Counter[SurveyStatus]:
    """Count the surveys that build_survey_conditions matches. `session` must be a snapshot."""
    statement = (
        select(Survey.status, func.count())
        .where(*build_filter_conditions(caller, survey_filter))
        .group_by(Survey.status)
    )
    counts = Counter(dict((await session.execute(statement)).all()))
    # Subtracting the few deleted properties' surveys avoids reading every survey's property_id.
    if survey_filter.hides_deleted_properties:
        hidden = await session.execute(statement.where(build_archived_condition()))
        counts.subtract(dict(hidden.all()))
    return counts
