from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.queries import match_any_id
from gable.features.review.schemas import RejectedWork, RejectedWorkDismissal
from gable.features.surveys.updates import lock_survey
from gable.models.accounts import User
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.models.sync import RejectedRecord
from gable.schemas.pagination import Page, PageQuery


def build_rejected_work_query(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select RejectedWork rows: those with a safety summary first, then the newest."""
    summary = RejectedRecord.safety_summary
    summaries = func.array_agg(aggregate_order_by(summary, summary))
    rejected_at = func.max(RejectedRecord.rejected_at).label("rejected_at")
    return (
        select(
            RejectedRecord.survey_id,
            RejectedRecord.surveyor_id,
            Property.address,
            User.display_name.label("surveyor_name"),
            func.array_agg(RejectedRecord.record_id).label("record_ids"),
            func.array_remove(summaries, None).label("safety_summaries"),
            rejected_at,
        )
        .join(Survey, Survey.id == RejectedRecord.survey_id)
        .join(Property, Property.id == Survey.property_id)
        .join(User, User.id == RejectedRecord.surveyor_id)
        .where(build_survey_scope(caller), ~RejectedRecord.dismissed)
        .group_by(RejectedRecord.survey_id, RejectedRecord.surveyor_id, Property.id, User.id)
        .order_by(func.count(summary) == 0, rejected_at.desc(), RejectedRecord.survey_id)
    )


async def list_rejected_work(
    session: AsyncSession, *, caller: Caller, query: PageQuery
) -> Page[RejectedWork]:
    statement = build_rejected_work_query(caller)
    rows = await session.execute(statement.offset(query.offset).limit(query.page_size))
    return Page(
        items=[RejectedWork.model_validate(row) for row in rows],
        total_count=await session.scalar(select(func.count()).select_from(statement.subquery())),
    )


async def list_survey_rejected_work(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> list[RejectedWork]:
    rows = await session.execute(build_rejected_work_query(caller).where(Survey.id == survey_id))
    return [RejectedWork.model_validate(row) for row in rows]


async def dismiss_rejected_work(
    session: AsyncSession, *, caller: Caller, survey_id: UUID, dismissal: RejectedWorkDismissal
) -> None:
    await lock_survey(session, caller=caller, survey_id=survey_id)
    await session.execute(
        update(RejectedRecord)
        .where(
            RejectedRecord.survey_id == survey_id,
            RejectedRecord.surveyor_id == dismissal.surveyor_id,
            match_any_id(RejectedRecord.record_id, dismissal.record_ids),
        )
        .values(dismissed=True)
        .execution_options(synchronize_session=False)
    )
    await publish_update(session, topic=UpdateTopic.SURVEYS, org_id=caller.org_id)
