from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.change_tracking.survey_changes import lock_surveys, mark_surveys_changed
from gable.core.errors import ConflictError
from gable.features.portfolio.conditions import refresh_property_condition
from gable.features.surveys.updates import (
    check_survey_states,
    lock_survey,
    lock_survey_property,
    update_surveys_with_event,
)
from gable.models.enums import SurveyEventKind, SurveyStatus, SurveyType
from gable.models.records import Photo
from gable.models.surveys import Survey


async def approve_survey(
    session: AsyncSession, *, caller: Caller, survey_id: UUID, version: int
) -> None:
    property_ = await lock_survey_property(session, caller=caller, survey_id=survey_id)
    # Each unapproved stock survey of the property carries its last approved grades to a device.
    has_previous_grades = and_(
        Survey.type == SurveyType.STOCK_CONDITION, Survey.status != SurveyStatus.APPROVED
    )
    surveys = await lock_surveys(
        session,
        Survey.property_id == property_.id,
        or_(Survey.id == survey_id, has_previous_grades),
    )
    surveys_by_id = {survey.id: survey for survey in surveys}
    check_awaiting_review(surveys_by_id[survey_id], version)
    await check_photos_received(session, survey_id)

    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=[survey_id],
        values={"status": SurveyStatus.APPROVED, "version": version + 1, "approved_at": func.now()},
        event_kind=SurveyEventKind.APPROVED,
    )
    if surveys_by_id[survey_id].type == SurveyType.STOCK_CONDITION:
        await refresh_property_condition(session, property_id=property_.id)
        await publish_update(session, topic=UpdateTopic.PROPERTIES, org_id=caller.org_id)
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=surveys_by_id.keys())


async def return_survey(
    session: AsyncSession, *, caller: Caller, survey_id: UUID, version: int, comment: str
) -> None:
    survey = await lock_survey(session, caller=caller, survey_id=survey_id)
    check_awaiting_review(survey, version)

    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=[survey_id],
        values={"status": SurveyStatus.RETURNED, "version": version + 1, "return_comment": comment},
        event_kind=SurveyEventKind.RETURNED,
        comment=comment,
    )
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=[survey_id])


def check_awaiting_review(survey: Survey, version: int) -> None:
    if survey.version != version:
        raise ConflictError(
            "version_conflict", "This survey has changed since you opened it. Review it again."
        )
    check_survey_states([survey], refused_statuses=[SurveyStatus.RETURNED, SurveyStatus.APPROVED])
    if survey.status != SurveyStatus.COMPLETED:
        raise ConflictError("invalid_state", "The surveyor has not completed this survey yet.")


async def check_photos_received(session: AsyncSession, survey_id: UUID) -> None:
    missing_count = await session.scalar(
        select(func.count()).where(
            Photo.survey_id == survey_id, ~Photo.deleted, Photo.remote_key.is_(None)
        )
    )
    if missing_count:
        subject = "1 photo has" if missing_count == 1 else f"{missing_count} photos have"
        raise ConflictError(
            "photos_missing",
            f"{subject} not arrived from the surveyor's phone, so this survey cannot be "
            "approved yet.",
        )
