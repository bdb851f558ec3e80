"""Steps that every administrator's change to a survey shares."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error, build_survey_scope
from gable.change_tracking.survey_changes import lock_surveys
from gable.core.errors import ConflictError
from gable.core.queries import match_any_id
from gable.features.surveys.details import get_survey_detail
from gable.models.enums import SurveyEventKind, SurveyStatus
from gable.models.properties import Property
from gable.models.surveys import Survey, SurveyEvent
from gable.schemas.surveys import SurveyDetail


def check_survey_states(
    surveys: Sequence[Survey], *, refused_statuses: Collection[SurveyStatus]
) -> None:
    """Raise ConflictError if any of `surveys` is cancelled or has one of `refused_statuses`."""
    refused_states = [
        "cancelled" if survey.cancelled_at else survey.status
        for survey in surveys
        if survey.cancelled_at or survey.status in refused_statuses
    ]
    if not refused_states:
        return

    states = " or ".join(sorted(set(refused_states)))
    if len(surveys) == 1:
        raise ConflictError("invalid_state", f"This survey has already been {states}.")
    verb = "has" if len(refused_states) == 1 else "have"
    raise ConflictError(
        "invalid_state",
        f"Nothing was changed, because {len(refused_states):,} of the {len(surveys):,} surveys "
        f"{verb} already been {states}.",
    )


def check_property_not_deleted(property_: Property) -> None:
    if property_.deleted:
        raise ConflictError(
            "property_deleted", f"{property_.address} has been deleted. Restore it first."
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
    await append_shared_event(
        session, caller=caller, survey_ids=survey_ids, kind=event_kind, comment=comment
    )


async def append_shared_event(
    session: AsyncSession,
    *,
    caller: Caller,
    survey_ids: Collection[UUID],
    kind: SurveyEventKind,
    comment: str,
) -> None:
    """Append the same event to the history of each survey in `survey_ids`, in one statement."""
    columns: dict[str, ColumnElement[Any]] = {
        "survey_id": func.unnest(literal(list(survey_ids), ARRAY(Uuid))),
        "actor_id": literal(caller.user_id),
        "kind": literal(kind.value),
        "comment": literal(comment),
        "occurred_at": func.now(),
    }
    await session.execute(insert(SurveyEvent).from_select(list(columns), select(*columns.values())))


async def reload_survey_detail(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> SurveyDetail:
    # Set-based updates bypass the identity map, so the locked instances are stale.
    session.expire_all()
    return await get_survey_detail(session, caller=caller, survey_id=survey_id)
