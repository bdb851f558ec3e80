from http import HTTPStatus

from fastapi import APIRouter

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import DatabaseSession
from gable.features.bulk_work import assignment
from gable.features.bulk_work.schemas import (
    BulkAssignment,
    BulkAssignmentResult,
    BulkCancellation,
    BulkChangeResult,
    BulkSurveyUpdate,
)
from gable.features.bulk_work.selection import lock_selected_surveys
from gable.features.surveys import cancellation
from gable.features.surveys.assignment import update_assignments

# Include this before the surveys router, whose /surveys/{id} also matches this prefix.
router = APIRouter(prefix="/surveys/bulk", tags=["bulk work"])


@router.post("", status_code=HTTPStatus.CREATED)
async def assign_surveys(
    caller: AdminCaller, session: DatabaseSession, body: BulkAssignment
) -> BulkAssignmentResult:
    return await assignment.assign_surveys(session, caller=caller, assignment=body)


@router.patch("")
async def update_surveys(
    caller: AdminCaller, session: DatabaseSession, body: BulkSurveyUpdate
) -> BulkChangeResult:
    surveys = await lock_selected_surveys(session, caller=caller, selection=body.selection)
    changed_count = await update_assignments(session, caller=caller, surveys=surveys, changes=body)
    return BulkChangeResult(changed_count=changed_count)


@router.post("/cancel")
async def cancel_surveys(
    caller: AdminCaller, session: DatabaseSession, body: BulkCancellation
) -> BulkChangeResult:
    surveys = await lock_selected_surveys(session, caller=caller, selection=body.selection)
    await cancellation.cancel_surveys(session, caller=caller, surveys=surveys, reason=body.reason)
    return BulkChangeResult(changed_count=len(surveys))
