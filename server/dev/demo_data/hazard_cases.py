from datetime import timedelta

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data.organisation import DemoOrganisation
from dev.demo_data.row_buffer import RowBuffer
from gable.features.hazard_cases.finding_changes import list_finding_changes
from gable.features.hazard_cases.updates import update_hazard_cases
from gable.models.hazard_cases import HazardCase
from gable.models.records import DampFinding, Hazard

# Each column's delay after found_at, and the age from which a case has that column set.
PROGRESS_STEPS = (
    (HazardCase.opened_at, timedelta(), timedelta()),
    (HazardCase.summary_sent_at, timedelta(days=1), timedelta(days=4)),
    (HazardCase.made_safe_at, timedelta(hours=4), timedelta(days=9)),
    (HazardCase.preventative_work_begun_at, timedelta(days=4), timedelta(days=12)),
    (HazardCase.closed_at, timedelta(days=7), timedelta(days=12)),
)


async def open_hazard_cases(
    session: AsyncSession, organisation: DemoOrganisation, rows: RowBuffer
) -> None:
    findings = {row["id"]: row for row in rows.list_rows(Hazard) + rows.list_rows(DampFinding)}
    changes = list_finding_changes({}, findings)
    await update_hazard_cases(session, org_id=organisation.id, changes=changes)


async def record_case_progress(session: AsyncSession, organisation: DemoOrganisation) -> None:
    update_cases = update(HazardCase).where(HazardCase.org_id == organisation.id)
    for column, delay, min_age in PROGRESS_STEPS:
        await session.execute(
            update_cases.where(HazardCase.found_at <= func.now() - min_age).values(
                {column: HazardCase.found_at + delay}
            )
        )
    await session.execute(
        update_cases.where(HazardCase.closed_at.is_not(None)).values(
            closed_by_id=organisation.admin.id,
            closing_note="Work finished and checked with the tenant.",
        )
    )
