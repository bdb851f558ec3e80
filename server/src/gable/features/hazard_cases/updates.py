from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.clock import get_current_time
from gable.core.queries import match_any_id
from gable.features.hazard_cases.due_dates import (
    calculate_make_safe_due_time,
    calculate_safety_work_due_date,
    calculate_tenant_summary_due_date,
)
from gable.features.hazard_cases.finding_changes import FindingChange
from gable.models.hazard_cases import HazardCase, HazardCaseKind

# survey_id and hazard_id.
CaseKey = tuple[UUID, UUID | None]


async def update_hazard_cases(
    session: AsyncSession, *, org_id: UUID, changes: Sequence[FindingChange]
) -> list[UUID]:
    """Open or update a case for each of `changes`, whose surveys the caller has locked.

    Returns the ids of the cases that became emergencies.
    """
    if not changes:
        return []

    stored_cases = await lock_open_cases(session, {change.survey_id for change in changes})
    changed_cases: dict[CaseKey, HazardCase] = {}
    emergency_case_ids = []
    for change in sorted(changes, key=lambda change: change.changed_at):
        key = (change.survey_id, change.hazard_id)
        if key not in stored_cases and not change.is_escalation:
            continue
        case = stored_cases.get(key) or changed_cases.get(key) or build_case(org_id, change)
        if key in stored_cases and change.is_escalation:
            case.escalated_at = change.changed_at
            # The recorded safety work did not cover the escalation.
            case.made_safe_at = None
        if change.kind == HazardCaseKind.EMERGENCY and case.make_safe_due_at is None:
            emergency_case_ids.append(case.id)
        apply_change(case, change)
        changed_cases[key] = case

    if changed_cases:
        await upsert_cases(session, list(changed_cases.values()))
        await publish_update(session, topic=UpdateTopic.HAZARD_CASES, org_id=org_id)
    return emergency_case_ids


def build_case(org_id: UUID, change: FindingChange) -> HazardCase:
    return HazardCase(
        id=uuid4(),
        org_id=org_id,
        survey_id=change.survey_id,
        hazard_id=change.hazard_id,
        damp_finding_ids=[],
        kind=change.kind,
        found_at=change.changed_at,
        opened_at=get_current_time(),
    )


def apply_change(case: HazardCase, change: FindingChange) -> None:
    """Add the targets that `change.kind` requires. No existing target moves later."""
    case.found_at = min(case.found_at, change.changed_at)
    case.tenant_summary_due_date = calculate_tenant_summary_due_date(case.found_at)
    if change.kind == HazardCaseKind.EMERGENCY:
        case.kind = HazardCaseKind.EMERGENCY
        due_at = calculate_make_safe_due_time(change.changed_at)
        case.make_safe_due_at = case.make_safe_due_at or due_at
    else:
        case.safety_work_due_date = calculate_safety_work_due_date(case.found_at)
    if change.hazard_id is None and change.finding_id not in case.damp_finding_ids:
        case.damp_finding_ids.append(change.finding_id)


async def lock_open_cases(
    session: AsyncSession, survey_ids: set[UUID]
) -> dict[CaseKey, HazardCase]:
    rows = await session.execute(
        select(HazardCase.__table__)
        .where(match_any_id(HazardCase.survey_id, survey_ids), HazardCase.closed_at.is_(None))
        .with_for_update()
    )
    # Transient instances: the session would flush tracked ones with an UPDATE for each.
    return {(row["survey_id"], row["hazard_id"]): HazardCase(**row) for row in rows.mappings()}


async def upsert_cases(session: AsyncSession, cases: Sequence[HazardCase]) -> None:
    column_names = HazardCase.__table__.columns.keys()
    statement = insert(HazardCase)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[HazardCase.id], set_=statement.excluded
        ).execution_options(render_nulls=True),
        [{name: getattr(case, name) for name in column_names} for case in cases],
    )
