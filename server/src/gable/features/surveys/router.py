from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.authorization.dependencies import AdminCaller, AuthenticatedCaller
from gable.core.dependencies import DatabaseSession, SnapshotSession
from gable.features.surveys import assignment, cancellation, creation, history, listing
from gable.features.surveys.details import get_survey_detail
from gable.features.surveys.schemas import (
    NewSurvey,
    SurveyCancellation,
    SurveyHistoryEntry,
    SurveyListItem,
    SurveyListQuery,
    SurveyReinstatement,
    SurveyUpdate,
)
from gable.features.surveys.updates import lock_survey, reload_survey_detail
from gable.schemas.pagination import Page, PageQuery
from gable.schemas.surveys import SurveyDetail

router = APIRouter(prefix="/surveys", tags=["surveys"])


@router.get("")
async def list_surveys(
    caller: AuthenticatedCaller,
    session: SnapshotSession,
    query: Annotated[SurveyListQuery, Query()],
) -> Page[SurveyListItem]:
    return await listing.list_surveys(session, caller=caller, query=query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_survey(
    caller: AdminCaller, session: DatabaseSession, body: NewSurvey
) -> SurveyDetail:
    survey_id = await creation.create_survey(session, caller=caller, new_survey=body)
    return await get_survey_detail(session, caller=caller, survey_id=survey_id)


@router.get("/{id}")
async def get_survey(
    caller: AuthenticatedCaller, session: SnapshotSession, id: UUID
) -> SurveyDetail:
    return await get_survey_detail(session, caller=caller, survey_id=id)


@router.patch("/{id}")
async def update_survey(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: SurveyUpdate
) -> SurveyDetail:
    survey = await lock_survey(session, caller=caller, survey_id=id)
    await assignment.update_assignments(session, caller=caller, surveys=[survey], changes=body)
    return await reload_survey_detail(session, caller=caller, survey_id=id)


@router.post("/{id}/cancel")
async def cancel_survey(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: SurveyCancellation
) -> SurveyDetail:
    survey = await lock_survey(session, caller=caller, survey_id=id)
    await cancellation.cancel_surveys(session, caller=caller, surveys=[survey], reason=body.reason)
    return await reload_survey_detail(session, caller=caller, survey_id=id)


@router.post("/{id}/reinstate")
async def reinstate_survey(
    caller: AdminCaller,
    session: DatabaseSession,
    id: UUID,
    body: SurveyReinstatement | None = None,
) -> SurveyDetail:
    reason = body.reason if body else ""
    await cancellation.reinstate_survey(session, caller=caller, survey_id=id, reason=reason)
    return await reload_survey_detail(session, caller=caller, survey_id=id)


@router.get("/{id}/history")
async def list_survey_history(
    caller: AuthenticatedCaller,
    session: SnapshotSession,
    id: UUID,
    query: Annotated[PageQuery, Query()],
) -> Page[SurveyHistoryEntry]:
    return await history.list_survey_history(session, caller=caller, survey_id=id, query=query)
