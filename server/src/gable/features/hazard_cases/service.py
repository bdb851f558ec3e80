from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.clock import get_current_time
from gable.core.errors import ConflictError, NotFoundError
from gable.core.queries import match_any_id
from gable.features.hazard_cases.schemas import HazardCaseDetail, HazardCaseProgress
from gable.features.hazard_cases.summaries import load_case_summaries
from gable.features.surveys.details import get_survey_detail
from gable.features.surveys.finding_labels import build_finding_labels
from gable.models.accounts import User
from gable.models.hazard_cases import HazardCase
from gable.schemas.records import BaseRecord


def build_case_not_found_error() -> NotFoundError:
    return NotFoundError("not_found", "This hazard case could not be found.")


async def get_case_detail(
    session: AsyncSession, *, caller: Caller, case_id: UUID
) -> HazardCaseDetail:
    summaries = await load_case_summaries(
        session, HazardCase.id == case_id, HazardCase.org_id == caller.org_id, limit=1
    )
    if not summaries:
        raise build_case_not_found_error()

    [case] = summaries
    survey = await get_survey_detail(session, caller=caller, survey_id=case.survey_id)
    findings: list[BaseRecord] = [case.hazard] if case.hazard else [*case.damp_findings]
    surveyor_ids = [id_ for row in findings for id_ in (row.surveyor_id, row.updated_by_id)]
    surveyor_names = await session.scalars(
        select(User.display_name)
        .where(match_any_id(User.id, surveyor_ids))
        .order_by(User.display_name)
    )
    closed_by_name = await session.scalar(
        select(User.display_name).join(HazardCase).where(HazardCase.id == case_id)
    )
    # The photos and repair lines of a hazard's element or room are its evidence too.
    parent_id = case.hazard.parent_id if case.hazard else None
    evidence_ids = {parent_id, *(row.id for row in findings)} - {None}
    return HazardCaseDetail(
        **dict(case),
        survey_type=survey.type,
        survey_status=survey.status,
        is_survey_cancelled=survey.cancelled_at is not None,
        surveyor_names=surveyor_names.all(),
        closed_by_name=closed_by_name,
        hazard_location=build_finding_labels(survey).get(parent_id),
        photos=[photo for photo in survey.photos if photo.parent_id in evidence_ids],
        repair_lines=[line for line in survey.repair_lines if line.parent_id in evidence_ids],
    )


async def lock_open_case(session: AsyncSession, *, org_id: UUID, case_id: UUID) -> HazardCase:
    case = await session.scalar(
        select(HazardCase)
        .where(HazardCase.id == case_id, HazardCase.org_id == org_id)
        .with_for_update()
    )
    if case is None:
        raise build_case_not_found_error()
    if case.closed_at is not None:
        raise ConflictError("case_closed", "This case has already been closed.")
    return case


def resolve_step_time(completed_at: datetime | None, is_completed: bool | None) -> datetime | None:
    if is_completed is None:
        return completed_at
    return (completed_at or get_current_time()) if is_completed else None


async def update_progress(
    session: AsyncSession, *, caller: Caller, case_id: UUID, progress: HazardCaseProgress
) -> None:
    case = await lock_open_case(session, org_id=caller.org_id, case_id=case_id)
    case.made_safe_at = resolve_step_time(case.made_safe_at, progress.made_safe)
    case.summary_sent_at = resolve_step_time(case.summary_sent_at, progress.summary_sent)
    case.preventative_work_begun_at = resolve_step_time(
        case.preventative_work_begun_at, progress.preventative_work_begun
    )
    await publish_update(session, topic=UpdateTopic.HAZARD_CASES, org_id=caller.org_id)


async def close_case(session: AsyncSession, *, caller: Caller, case_id: UUID, note: str) -> None:
    case = await lock_open_case(session, org_id=caller.org_id, case_id=case_id)
    case.closed_at = get_current_time()
    case.closed_by_id = caller.user_id
    case.closing_note = note
    await publish_update(session, topic=UpdateTopic.HAZARD_CASES, org_id=caller.org_id)
