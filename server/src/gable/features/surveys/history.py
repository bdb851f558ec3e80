from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error, build_survey_scope
from gable.core.queries import count_rows
from gable.features.surveys.schemas import SurveyHistoryEntry
from gable.models.accounts import User
from gable.models.surveys import Survey, SurveyEvent
from gable.schemas.pagination import Page, PageQuery


async def list_survey_history(
    session: AsyncSession, *, caller: Caller, survey_id: UUID, query: PageQuery
) -> Page[SurveyHistoryEntry]:
    """List events newest first, in the order received, which no device clock affects."""
    if not await session.scalar(
        select(exists().where(Survey.id == survey_id, build_survey_scope(caller)))
    ):
        raise build_survey_not_found_error()

    condition = SurveyEvent.survey_id == survey_id
    rows = await session.execute(
        select(SurveyEvent.__table__, User.display_name.label("actor_name"))
        .join(User)
        .where(condition)
        .order_by(SurveyEvent.id.desc())
        .offset(query.offset)
        .limit(query.page_size)
    )
    return Page(
        items=[SurveyHistoryEntry.model_validate(row) for row in rows],
        total_count=await count_rows(session, SurveyEvent, condition),
    )
