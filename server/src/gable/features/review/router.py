from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import DatabaseSession, SnapshotSession
from gable.features.review import decisions, rejected_work, service
from gable.features.review.schemas import (
    RejectedWork,
    RejectedWorkDismissal,
    SurveyApproval,
    SurveyReturn,
    SurveyReview,
)
from gable.features.surveys.updates import reload_survey_detail
from gable.schemas.pagination import Page, PageQuery
from gable.schemas.surveys import SurveyDetail

router = APIRouter(tags=["review"])


@router.get("/surveys/{id}/review")
async def get_survey_review(
    caller: AdminCaller, session: SnapshotSession, id: UUID
) -> SurveyReview:
    return await service.get_survey_review(session, caller=caller, survey_id=id)


@router.post("/surveys/{id}/approve")
async def approve_survey(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: SurveyApproval
) -> SurveyDetail:
    await decisions.approve_survey(session, caller=caller, survey_id=id, version=body.version)
    return await reload_survey_detail(session, caller=caller, survey_id=id)


@router.post("/surveys/{id}/return")
async def return_survey(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: SurveyReturn
) -> SurveyDetail:
    await decisions.return_survey(
        session, caller=caller, survey_id=id, version=body.version, comment=body.comment
    )
    return await reload_survey_detail(session, caller=caller, survey_id=id)


@router.get("/rejected-work")
async def list_rejected_work(
    caller: AdminCaller, session: SnapshotSession, query: Annotated[PageQuery, Query()]
) -> Page[RejectedWork]:
    return await rejected_work.list_rejected_work(session, caller=caller, query=query)


@router.post("/surveys/{id}/rejected-work/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_rejected_work(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: RejectedWorkDismissal
) -> None:
    await rejected_work.dismiss_rejected_work(session, caller=caller, survey_id=id, dismissal=body)
