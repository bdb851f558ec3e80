"""Changes the surveyor and due date of open surveys."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.core.errors import InvalidInputError, NotFoundError
from gable.features.surveys.schemas import SurveyUpdate
from gable.features.surveys.updates import check_survey_states, update_surveys_with_event
from gable.models.accounts import User
from gable.models.enums import Role, SurveyEventKind, SurveyStatus
from gable.models.surveys import Survey
from gable.reference_data.labels import format_date


async def get_active_surveyor(session: AsyncSession, *, caller: Caller, surveyor_id: UUID) -> User:
    user = await session.scalar(
        select(User).where(User.id == surveyor_id, User.org_id == caller.org_id)
    )
    if user is None:
        raise NotFoundError("not_found", "This surveyor could not be found.")
    if not user.active or user.role != Role.SURVEYOR:
        message = f"{user.display_name} is not an active surveyor."
        raise InvalidInputError("invalid_input", message, {"surveyorId": message})
    return user


async def update_assignments(
    session: AsyncSession, *, caller: Caller, surveys: Sequence[Survey], changes: SurveyUpdate
) -> int:
    """Apply `changes` to all of the locked `surveys`, or to none. Return how many differed."""
    check_survey_states(surveys, refused_statuses=[SurveyStatus.COMPLETED, SurveyStatus.APPROVED])
    changed_ids: set[UUID] = set()
    if changes.surveyor_id is not None:
        changed_ids |= await reassign_surveys(session, caller, surveys, changes.surveyor_id)
    if "due_date" in changes.model_fields_set:
        changed_ids |= await reschedule_surveys(session, caller, surveys, changes.due_date)
    await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=changed_ids)
    return len(changed_ids)


async def reassign_surveys(
    session: AsyncSession, caller: Caller, surveys: Sequence[Survey], surveyor_id: UUID
) -> set[UUID]:
    changed_surveys = [survey for survey in surveys if survey.surveyor_id != surveyor_id]
    if not changed_surveys:
        return set()

    surveyor = await get_active_surveyor(session, caller=caller, surveyor_id=surveyor_id)
    survey_ids = {survey.id for survey in changed_surveys}
    former_surveyor_ids = func.array_remove(Survey.former_surveyor_ids, surveyor_id)
    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=survey_ids,
        values={
            "surveyor_id": surveyor_id,
            "former_surveyor_ids": func.array_append(former_surveyor_ids, Survey.surveyor_id),
        },
        event_kind=SurveyEventKind.REASSIGNED,
        comment=f"To {surveyor.display_name}",
    )
    # mark_surveys_changed notifies only the new assignee.
    await publish_update(
        session,
        topic=UpdateTopic.SURVEYS,
        org_id=caller.org_id,
        user_ids={survey.surveyor_id for survey in changed_surveys},
    )
    return survey_ids


async def reschedule_surveys(
    session: AsyncSession, caller: Caller, surveys: Sequence[Survey], due_date: date | None
) -> set[UUID]:
    survey_ids = {survey.id for survey in surveys if survey.due_date != due_date}
    await update_surveys_with_event(
        session,
        caller=caller,
        survey_ids=survey_ids,
        values={"due_date": due_date},
        event_kind=SurveyEventKind.RESCHEDULED,
        comment=f"Due {format_date(due_date)}" if due_date else "No due date",
    )
    return survey_ids
