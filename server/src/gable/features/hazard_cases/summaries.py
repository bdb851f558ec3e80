from collections.abc import Sequence

from sqlalchemy import ColumnElement, join, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import match_any_id
from gable.features.hazard_cases.finding_changes import FindingRow, get_case_kind
from gable.features.hazard_cases.schemas import FindingState, HazardCaseFields, HazardCaseSummary
from gable.features.hazard_cases.steps import build_next_deadline, find_next_step, list_steps
from gable.models.hazard_cases import HazardCase, HazardCaseKind
from gable.models.properties import Property
from gable.models.records import DampFinding, Hazard
from gable.models.surveys import Survey
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS

CASES_WITH_PROPERTIES = join(HazardCase, Survey).join(Property)
CASE_ORDER = (
    HazardCase.closed_at.desc(),
    build_next_deadline(),
    HazardCase.found_at,
    HazardCase.id,
)


async def load_case_summaries(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int, offset: int = 0
) -> list[HazardCaseSummary]:
    """Load open cases by nearest target, and closed cases by latest closure."""
    result = await session.execute(
        select(HazardCase, Property, Hazard)
        .select_from(CASES_WITH_PROPERTIES)
        .outerjoin(Hazard, Hazard.id == HazardCase.hazard_id)
        .where(*conditions)
        .order_by(*CASE_ORDER)
        .offset(offset)
        .limit(limit)
    )
    rows = result.all()
    finding_ids = [finding_id for case, _, _ in rows for finding_id in case.damp_finding_ids]
    findings = await session.scalars(
        select(DampFinding).where(match_any_id(DampFinding.id, finding_ids))
    )
    findings_by_id = {finding.id: finding for finding in findings}
    return [
        build_case_summary(
            case, property_, hazard, [findings_by_id[id_] for id_ in case.damp_finding_ids]
        )
        for case, property_, hazard in rows
    ]


def build_case_summary(
    case: HazardCase, property_: Property, hazard: Hazard | None, damp_findings: list[DampFinding]
) -> HazardCaseSummary:
    steps = list_steps(case)
    finding_rows = [vars(hazard)] if hazard else [vars(finding) for finding in damp_findings]
    return HazardCaseSummary(
        **dict(HazardCaseFields.model_validate(case)),
        title=HAZARD_CATEGORY_LABELS[hazard.category] if hazard else "Severe damp",
        property=property_,
        hazard=hazard,
        damp_findings=damp_findings,
        finding_state=get_finding_state(case.kind, finding_rows),
        steps=steps,
        next_step=None if case.closed_at else find_next_step(steps),
    )


def get_finding_state(kind: HazardCaseKind, rows: Sequence[FindingRow]) -> FindingState:
    if any(get_case_kind(row) == kind for row in rows):
        return "current"
    if any(get_case_kind(row) == HazardCaseKind.EMERGENCY for row in rows):
        return "escalated"
    return "deleted" if all(row["deleted"] for row in rows) else "downgraded"
