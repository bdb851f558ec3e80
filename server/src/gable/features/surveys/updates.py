"""Steps that every administrator's change to a survey shares."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error, build_survey_scope
from gable.change_tracking.survey_changes import lock_surveys
from gable.change_tracking.survey_history import NewSurveyEvent, append_survey_events
from gable.core.database import match_any_id
from gable.core.errors import ConflictError
from gable.models.enums import OPEN_STATUSES, SurveyEventKind
from gable.models.properties import Property
from gable.models.surveys import Survey


def is_survey_open(survey: Survey) -> bool:
    return survey.status in OPEN_STATUSES and survey.cancelled_at is None


def build_state_error(*, state: str, refused_count: int, selected_count: int) -> ConflictError:
    """Build the error for a change that `refused_count` surveys in `state` prevent."""
    if selected_count == 1:
        return ConflictError("invalid_state", f"This survey has already been {state}.")
    verb = "has" if refused_count == 1 else "have"
    return ConflictError(
        "invalid_state",
        f"Nothing was changed, because {refused_count:,} of the {selected_count:,} surveys "
        f"{verb} already been {state}.",
    )


async def lock_survey(session: AsyncSession, *, caller: Caller, survey_id: UUID) -> Survey:
    surveys = await lock_surveys(session, Survey.id == survey_id, build_survey_scope(caller))
    if not surveys:
        raise build_survey_not_found_error()
    return surveys[0]


async def lock_survey_property(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> Property:
    property_ = await session.scalar(
        select(Property)
        .join(Survey)
        .where(Survey.id == survey_id, build_survey_scope(caller))
        .with_for_update(of=Property, key_share=True)
    )
    if property_ is None:
        raise build_survey_not_found_error()
    return property_


async def update_surveys_with_event(
    session: AsyncSession,
    *,
    caller: Caller,
    survey_ids: Collection[UUID],
    values: Mapping[str, Any],
    event_kind: SurveyEventKind,
    comment: str = "",
) -> None:
    """Write `values` to each locked survey in `survey_ids`, and append to its history."""
    await session.execute(
        update(Survey)
        .where(match_any_id(Survey.id, survey_ids))
        .values(**values)
        .execution_options(synchronize_session=False)
    )
    events = [NewSurveyEvent(survey_id, event_kind, comment) for survey_id in survey_ids]
    await append_survey_events(session, actor_id=caller.user_id, events=events)
