from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error
from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.change_tracking.survey_history import append_survey_events
from gable.core.queries import enable_index_plan_reuse
from gable.features.hazard_cases.emergency_mail import enqueue_emergency_mail
from gable.features.hazard_cases.finding_changes import FindingChange, list_finding_changes
from gable.features.hazard_cases.updates import update_hazard_cases
from gable.features.sync.op_errors import (
    OpConflictError,
    OpError,
    SurveyReadOnlyError,
    SurveyReassignedError,
)
from gable.features.sync.op_parsing import InvalidOp, parse_op
from gable.features.sync.pull import KnownRecordIds, SurveyRevision
from gable.features.sync.push_reads import load_push_state
from gable.features.sync.push_state import PushState, RecordRow, get_survey_id
from gable.features.sync.push_writes import write_rows
from gable.features.sync.record_ops import apply_record_op
from gable.features.sync.rejected_records import clear_rejected_records, report_rejected_records
from gable.features.sync.schemas import OpOutcome, OpResult, SyncOp
from gable.features.sync.status_ops import apply_status_op
from gable.models.enums import RecordEntity
from gable.schemas.errors import ErrorResponse


async def push_ops(
    session: AsyncSession, *, caller: Caller, raw_ops: Sequence[object], public_origin: str
) -> tuple[list[OpResult], KnownRecordIds]:
    ops = [parse_op(raw_op) for raw_op in raw_ops]
    valid_ops = [op for op in ops if not isinstance(op, InvalidOp)]
    await enable_index_plan_reuse(session)
    state = await load_push_state(session, caller=caller, ops=valid_ops)
    previous_findings = index_safety_findings(state)
    results = [apply_op(state, op) for op in ops]
    finding_changes = list_finding_changes(previous_findings, index_safety_findings(state))
    change_sequences = await save_push_state(session, state, finding_changes, public_origin)
    return results, {
        SurveyRevision(survey_id, change_sequence): state.surveys[survey_id].verbatim_record_ids
        for survey_id, change_sequence in change_sequences.items()
    }


def index_safety_findings(state: PushState) -> dict[UUID, RecordRow]:
    return {
        record_id: row
        for survey in state.surveys.values()
        for entity in (RecordEntity.DAMP_FINDING, RecordEntity.HAZARD)
        for record_id, row in survey.records[entity].items()
    }


def apply_op(state: PushState, op: SyncOp | InvalidOp) -> OpResult:
    if isinstance(op, InvalidOp):
        if op.survey_id in state.surveys:
            state.surveys[op.survey_id].has_rejected_op = True
        return build_rejection(op, op.error)

    survey = state.surveys.get(get_survey_id(op))
    if survey is None:
        return build_rejection(op, ErrorResponse.model_validate(build_survey_not_found_error()))

    try:
        if op.entity == "survey":
            apply_status_op(state, survey, op)
        else:
            apply_record_op(state, survey, op)
    except OpConflictError as error:
        # survey.row is shared, so the response shows it as the whole batch leaves it.
        return OpResult(
            id=op.id, outcome=OpOutcome.CONFLICT, error=error.response, current_survey=survey.row
        )
    except OpError as error:
        survey.has_rejected_op = True
        is_survey_closed = isinstance(error, SurveyReassignedError | SurveyReadOnlyError)
        if is_survey_closed and op.entity != "survey":
            state.undeliverable_ops.append(op)
        return build_rejection(op, error.response)

    survey.applied_entity_ids.append(op.entity_id)
    return OpResult(id=op.id, outcome=OpOutcome.APPLIED, error=None, current_survey=None)


def build_rejection(op: SyncOp | InvalidOp, error: ErrorResponse) -> OpResult:
    return OpResult(id=op.id, outcome=OpOutcome.REJECTED, error=error, current_survey=None)


async def save_push_state(
    session: AsyncSession,
    state: PushState,
    finding_changes: Sequence[FindingChange],
    public_origin: str,
) -> dict[UUID, int]:
    """Return the new change_sequence of each survey that has an applied op."""
    caller = state.caller
    # A replay also marks its survey changed, so the next pull repairs any row that one skipped.
    surveys = [survey for survey in state.surveys.values() if survey.applied_entity_ids]
    survey_ids = [survey.row.id for survey in surveys]

    if surveys:
        await write_rows(session, surveys, state.changed_records)
    await append_survey_events(session, actor_id=caller.user_id, events=state.events)
    if state.has_rejected_records:
        record_ids = [id_ for survey in surveys for id_ in survey.applied_entity_ids]
        await clear_rejected_records(
            session, caller=caller, survey_ids=survey_ids, record_ids=record_ids
        )
    await report_rejected_records(session, caller=caller, ops=state.undeliverable_ops)
    case_ids = await update_hazard_cases(session, org_id=caller.org_id, changes=finding_changes)
    await enqueue_emergency_mail(session, case_ids=case_ids, public_origin=public_origin)
    return await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=survey_ids)
