from datetime import datetime
from uuid import UUID

from gable.change_tracking.survey_history import NewSurveyEvent
from gable.core.clock import get_current_time
from gable.features.sync.completion import list_completion_issues
from gable.features.sync.op_errors import OpConflictError, OpError
from gable.features.sync.push_state import PushState, SurveyState
from gable.features.sync.schemas import SurveyStatusOp
from gable.models.enums import RecordEntity, SurveyEventKind, SurveyStatus

CONFLICT_MESSAGES = {
    SurveyStatus.ASSIGNED: "The office has this survey as not started. Complete it again.",
    SurveyStatus.IN_PROGRESS: "This survey was also started on another device.",
    SurveyStatus.COMPLETED: "This survey was completed on another device.",
    SurveyStatus.RETURNED: "Your administrator has returned this survey.",
    SurveyStatus.APPROVED: "Your administrator has already approved this survey.",
}

PRECEDING_STATUSES = {
    SurveyStatus.IN_PROGRESS: (SurveyStatus.ASSIGNED, SurveyStatus.RETURNED),
    SurveyStatus.COMPLETED: (SurveyStatus.IN_PROGRESS,),
}


def apply_status_op(state: PushState, survey: SurveyState, op: SurveyStatusOp) -> None:
    if op.id in state.applied_status_op_ids:
        return

    new_status = SurveyStatus(op.payload.status)
    survey.check_assignee(state.caller.user_id)
    if op.payload.version != survey.row.version:
        raise OpConflictError("version_conflict", CONFLICT_MESSAGES[survey.row.status])
    survey.check_editable()
    if survey.row.status not in PRECEDING_STATUSES[new_status]:
        raise OpConflictError("invalid_transition", CONFLICT_MESSAGES[survey.row.status])

    # A wrong device clock would misorder this survey among the other surveys of its property.
    changed_at = min(max(op.payload.status_changed_at, survey.row.created_at), get_current_time())
    if new_status == SurveyStatus.IN_PROGRESS:
        start_survey(state, survey, op.payload.rate_set_id, changed_at)
        event_kind = SurveyEventKind.STARTED
    else:
        complete_survey(state, survey, changed_at)
        event_kind = SurveyEventKind.COMPLETED

    survey.row.status = new_status
    survey.row.version += 1
    state.applied_status_op_ids.add(op.id)
    state.events.append(
        NewSurveyEvent(survey.row.id, event_kind, occurred_at=changed_at, op_id=op.id)
    )


def start_survey(
    state: PushState, survey: SurveyState, rate_set_id: UUID | None, started_at: datetime
) -> None:
    if rate_set_id is not None and rate_set_id not in state.activated_rate_set_ids:
        raise OpError("invalid_input", "This survey's schedule of rates could not be found.")
    survey.row.rate_set_id = survey.row.rate_set_id or rate_set_id
    survey.row.started_at = survey.row.started_at or started_at


def complete_survey(state: PushState, survey: SurveyState, completed_at: datetime) -> None:
    if survey.has_rejected_op:
        raise OpConflictError(
            "rejected_records",
            "This survey was not completed, because one of its items could not be sent. "
            "See Sync status, then complete it again.",
        )
    issues = list_completion_issues(
        survey_type=survey.row.type,
        element_keys=survey.element_list.keys,
        records={entity: survey.list_records(entity) for entity in RecordEntity},
    )
    if issues:
        raise OpConflictError("incomplete", f"This survey was not completed. {issues[0]}.")

    survey.row.completed_at = completed_at
    survey.row.return_comment = None
    if survey.row.cancelled_at is not None:
        survey.row.cancelled_at = None
        comment = "The surveyor completed it before the cancellation reached their phone."
        state.events.append(NewSurveyEvent(survey.row.id, SurveyEventKind.REINSTATED, comment))
