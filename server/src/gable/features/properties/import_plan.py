"""Decides what each parsed row does to the stored properties."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from gable.features.properties.import_schemas import ImportAction
from gable.features.properties.parsing import ParsedProperty, PropertyValues
from gable.models.enums import PropertyType
from gable.spreadsheets.identifiers import build_identifier_key
from gable.spreadsheets.pipeline import MAX_PREVIEW_ROW_COUNT
from gable.spreadsheets.schemas import ImportReport, RowMessage

DEFAULT_VALUES = PropertyValues(
    address="",
    postcode="",
    property_type=PropertyType.OTHER,
    build_year=None,
    bedrooms=None,
    access_notes="",
)


class StoredProperty(NamedTuple):
    id: UUID
    reference: str
    deleted: bool
    values: PropertyValues


class PlannedProperty(NamedTuple):
    line_number: int
    reference: str
    values: PropertyValues
    stored: StoredProperty | None


@dataclass
class ImportPlan:
    report: ImportReport
    stored_by_key: Mapping[str, StoredProperty]
    update_existing: bool
    action_counts: Counter[ImportAction] = field(default_factory=Counter)
    updated_ids: list[UUID] = field(default_factory=list)
    # The first rows of each action, in the order of the preview.
    preview: dict[ImportAction, list[PlannedProperty]] = field(
        default_factory=lambda: {"update": [], "create": [], "none": []}
    )

    def add_row(self, row: ParsedProperty) -> PlannedProperty | None:
        """Return the property to write, or None if `row` is rejected or changes nothing."""
        stored = self.stored_by_key.get(build_identifier_key(row.reference))
        if message := describe_rejection(row, stored, self.update_existing):
            self.report.rejected_rows.append(RowMessage(row.line_number, row.reference, message))
            return None

        values = merge_values(stored.values if stored else DEFAULT_VALUES, row.values)
        planned = PlannedProperty(row.line_number, (stored or row).reference, values, stored)
        action: ImportAction = "none"
        if stored is None:
            action = "create"
            if self.is_type_mapped and row.values.property_type is None:
                message = "The type is missing, so it is imported as Other."
                self.report.warnings.append(RowMessage(row.line_number, row.reference, message))
        elif values != stored.values:
            action = "update"
            self.updated_ids.append(stored.id)

        self.action_counts[action] += 1
        if self.action_counts[action] <= MAX_PREVIEW_ROW_COUNT:
            self.preview[action].append(planned)
        return None if action == "none" else planned

    @property
    def is_type_mapped(self) -> bool:
        return bool(self.report.column_mapping["propertyType"])


def describe_rejection(
    row: ParsedProperty, stored: StoredProperty | None, update_existing: bool
) -> str | None:
    if stored is None:
        return None if row.values.address else "The address is missing."
    if stored.deleted:
        return "A deleted property has this reference. Restore it instead."
    if not update_existing:
        return f"{stored.values.address} already has this reference."
    return None


def merge_values(current: PropertyValues, imported: PropertyValues) -> PropertyValues:
    return PropertyValues._make(
        current_value if imported_value is None else imported_value
        for current_value, imported_value in zip(current, imported, strict=True)
    )
