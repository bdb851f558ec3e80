"""Detects the changes to hazards and damp findings that affect a hazard case."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from gable.core.clock import get_current_time
from gable.models.enums import DampSeverity, HazardUrgency
from gable.models.hazard_cases import HazardCaseKind

# A row of the hazards table or of the damp_findings table.
FindingRow = Mapping[str, Any]


@dataclass(frozen=True)
class FindingChange:
    survey_id: UUID
    finding_id: UUID
    kind: HazardCaseKind
    changed_at: datetime
    previous_kind: HazardCaseKind | None = None

    @property
    def hazard_id(self) -> UUID | None:
        return None if self.kind == HazardCaseKind.SEVERE_DAMP else self.finding_id

    @property
    def is_escalation(self) -> bool:
        return self.previous_kind != HazardCaseKind.EMERGENCY


def get_case_kind(row: FindingRow) -> HazardCaseKind | None:
    """Return the kind of case that `row` requires, or None if it requires no case."""
    match row:
        case {"deleted": False, "urgency": HazardUrgency.EMERGENCY}:
            return HazardCaseKind.EMERGENCY
        case {"deleted": False, "urgency": HazardUrgency.SIGNIFICANT}:
            return HazardCaseKind.SIGNIFICANT
        case {"deleted": False, "severity": DampSeverity.SEVERE}:
            return HazardCaseKind.SEVERE_DAMP
    return None


def list_finding_changes(
    previous_rows: Mapping[UUID, FindingRow], current_rows: Mapping[UUID, FindingRow]
) -> list[FindingChange]:
    received_at = get_current_time()
    changes = []
    for finding_id, row in current_rows.items():
        previous_row = previous_rows.get(finding_id)
        previous_kind = get_case_kind(previous_row) if previous_row else None
        kind = get_case_kind(row)
        if kind is None or kind == previous_kind:
            continue
        device_time = row["updated_at"] if previous_row else row["recorded_at"]
        # A fast device clock must not postpone a target.
        changed_at = min(device_time, received_at)
        changes.append(FindingChange(row["survey_id"], finding_id, kind, changed_at, previous_kind))
    return changes
