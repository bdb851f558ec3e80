"""Cancelling changes neither `status` nor `version`, so a device's pending ops still apply."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.change_tracking.survey_changes import lock_surveys, mark_surveys_changed
from gable.core.errors import ConflictError
from gable.core.queries import match_any_id
from gable.features.surveys.updates import (
    check_property_not_deleted,
    check_survey_states,
    lock_survey,
    lock_survey_property,
    update_surveys_with_event,
)
from gable.models.enums import OPEN_STATUSES, SurveyEventKind, SurveyStatus
from gable.models.surveys import Survey


async def cancel_surveys(
    session: AsyncSession, *, caller: Caller, surveys: Sequence[Survey], reason: str
) -> None:
    """Cancel all of the locked `surveys`, or none if any is approved or already cancelled."""
    check_survey_states(surveys, refused_statuses=[SurveyStatus.APPROVED])
    survey_ids = [survey.id for survey in surveys]
    await write_cancellation(session, caller, survey_ids, reason)
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=survey_ids)


async def cancel_property_surveys(
    session: AsyncSession, *, caller: Caller, property_ids: Collection[UUID]
) -> None:
    """Cancel the open surveys of locked, deleted properties, and mark all their surveys changed."""
    surveys = await lock_surveys(
        session, match_any_id(Survey.property_id, property_ids), build_survey_scope(caller)
    )
    open_ids = [
        survey.id
        for survey in surveys
        if survey.status in OPEN_STATUSES and not survey.cancelled_at
    ]
    await write_cancellation(session, caller, open_ids, "The property was deleted.")
    await mark_surveys_changed(
        session, org_id=caller.org_id, survey_ids=[survey.id for survey in surveys]
    )


async def write_cancellation(
    session: AsyncSession, caller: Caller, survey_ids: Collection[UUID], reason: str
) -> None:
    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=survey_ids,
        values={"cancelled_at": func.now()},
        event_kind=SurveyEventKind.CANCELLED,
        comment=reason,
    )


async def reinstate_survey(
    session: AsyncSession, *, caller: Caller, survey_id: UUID, reason: str
) -> None:
    property_ = await lock_survey_property(session, caller=caller, survey_id=survey_id)
    survey = await lock_survey(session, caller=caller, survey_id=survey_id)
    if survey.cancelled_at is None:
        raise ConflictError("invalid_state", "This survey is not cancelled.")
    check_property_not_deleted(property_)

    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=[survey_id],
        values={"cancelled_at": None},
        event_kind=SurveyEventKind.REINSTATED,
        comment=reason,
    )
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=[survey_id])
