"""Tells administrators about work that a device holds and the server cannot accept."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.change_tracking.survey_history import NewSurveyEvent, append_survey_events
from gable.core.queries import match_any_id
from gable.features.sync.schemas import DampFindingOp, HazardOp, RecordOp
from gable.models.enums import DampSeverity, SurveyEventKind
from gable.models.sync import RejectedRecord
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS


def build_safety_summary(op: RecordOp) -> str | None:
    match op:
        case HazardOp(op="upsert"):
            return f"{HAZARD_CATEGORY_LABELS[op.payload.category]} ({op.payload.urgency})"
        case DampFindingOp(op="upsert") if op.payload.severity == DampSeverity.SEVERE:
            return f"Severe damp in {op.payload.room}"
    return None


def build_rejection_event(survey_id: UUID, ops: Sequence[RecordOp]) -> NewSurveyEvent:
    survey_ops = [op for op in ops if op.payload.survey_id == survey_id]
    count_text = "1 item is" if len(survey_ops) == 1 else f"{len(survey_ops)} items are"
    summaries = filter(None, map(build_safety_summary, survey_ops))
    comment = ". ".join([f"{count_text} still on their phone", *summaries]) + "."
    return NewSurveyEvent(survey_id, SurveyEventKind.RECORDS_REJECTED, comment)


async def report_rejected_records(
    session: AsyncSession, *, caller: Caller, ops: Sequence[RecordOp]
) -> None:
    """Store each op in `ops` that is new or has a new safety summary. A repeat changes nothing."""
    if not ops:
        return

    result = await session.execute(
        select(RejectedRecord.record_id, RejectedRecord.safety_summary).where(
            RejectedRecord.surveyor_id == caller.user_id,
            match_any_id(RejectedRecord.survey_id, {op.payload.survey_id for op in ops}),
        )
    )
    reported = {(row.record_id, row.safety_summary) for row in result}
    new_ops = [op for op in ops if (op.entity_id, build_safety_summary(op)) not in reported]
    if not new_ops:
        return

    statement = insert(RejectedRecord)
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_rejected_records",
            set_={"safety_summary": statement.excluded.safety_summary, "dismissed": False},
        ).execution_options(render_nulls=True),
        [
            {
                "survey_id": op.payload.survey_id,
                "surveyor_id": caller.user_id,
                "record_id": op.entity_id,
                "safety_summary": build_safety_summary(op),
            }
            for op in new_ops
        ],
    )
    survey_ids = {op.payload.survey_id for op in new_ops}
    events = [build_rejection_event(survey_id, ops) for survey_id in survey_ids]
    await append_survey_events(session, actor_id=caller.user_id, events=events)
    await publish_update(session, topic=UpdateTopic.SURVEYS, org_id=caller.org_id)


async def clear_rejected_records(
    session: AsyncSession, *, caller: Caller, survey_ids: Collection[UUID], record_ids: list[UUID]
) -> None:
    await session.execute(
        delete(RejectedRecord).where(
            RejectedRecord.surveyor_id == caller.user_id,
            match_any_id(RejectedRecord.survey_id, survey_ids),
            match_any_id(RejectedRecord.record_id, record_ids),
        )
    )
