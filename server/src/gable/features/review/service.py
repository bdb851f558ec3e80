from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.clock import get_current_time
from gable.core.queries import match_any_id
from gable.features.review.rejected_work import list_survey_rejected_work
from gable.features.review.schemas import ReviewQueue, SurveyReview
from gable.features.surveys.details import get_survey_detail
from gable.features.surveys.filters import SurveyFilter, build_survey_conditions
from gable.models.accounts import User
from gable.models.enums import SurveyStatus
from gable.models.rates import RateSet
from gable.models.surveys import Survey


async def get_survey_review(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> SurveyReview:
    detail = await get_survey_detail(session, caller=caller, survey_id=survey_id)
    survey = await session.get_one(Survey, survey_id)
    former_surveyors = await session.scalars(
        select(User).where(match_any_id(User.id, survey.former_surveyor_ids))
    )
    return SurveyReview(
        survey=detail,
        surveyor=await session.get_one(User, survey.surveyor_id),
        former_surveyors=former_surveyors.all(),
        rate_set_name=await session.scalar(
            select(RateSet.name).where(RateSet.id == survey.rate_set_id)
        ),
        queue=await get_review_queue(session, caller, survey),
        rejected_work=await list_survey_rejected_work(session, caller=caller, survey_id=survey_id),
    )


async def get_review_queue(session: AsyncSession, caller: Caller, survey: Survey) -> ReviewQueue:
    conditions = build_survey_conditions(caller, SurveyFilter(status=[SurveyStatus.COMPLETED]))
    is_earlier = tuple_(Survey.completed_at, Survey.id) < (
        survey.completed_at or get_current_time(),
        survey.id,
    )
    result = await session.execute(
        select(
            func.count(), func.count().filter(is_earlier), func.bool_or(Survey.id == survey.id)
        ).where(*conditions)
    )
    total_count, earlier_count, is_queued = result.one()
    # Ordering by is_earlier wraps round to the oldest survey after the newest.
    next_survey_id = await session.scalar(
        select(Survey.id)
        .where(*conditions, Survey.id != survey.id)
        .order_by(is_earlier, Survey.completed_at, Survey.id)
        .limit(1)
    )
    return ReviewQueue(
        position=earlier_count + 1 if is_queued else None,
        total_count=total_count,
        next_survey_id=next_survey_id,
    )
