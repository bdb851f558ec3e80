"""Decides what each parsed row does to the stored properties."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from gable.features.properties.import_schemas import ImportAction
from gable.features.properties.parsing import ParsedProperty, PropertyValues
from gable.models.enums import PropertyType
from gable.spreadsheets.identifiers import build_identifier_key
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


ImportPlan = dict[ImportAction, list[PlannedProperty]]


def plan_import(
    report: ImportReport,
    rows: Sequence[ParsedProperty],
    stored_by_key: Mapping[str, StoredProperty],
    update_existing: bool,
) -> ImportPlan:
    """Group `rows` by action, and add those that cannot be applied to `report`."""
    plan: ImportPlan = {"update": [], "create": [], "none": []}
    is_type_mapped = bool(report.column_mapping["propertyType"])
    for row in rows:
        stored = stored_by_key.get(build_identifier_key(row.reference))
        if message := describe_rejection(row, stored, update_existing):
            report.rejected_rows.append(RowMessage(row.line_number, row.reference, message))
        elif stored:
            values = merge_values(stored.values, row.values)
            action: ImportAction = "none" if values == stored.values else "update"
            plan[action].append(PlannedProperty(row.line_number, stored.reference, values, stored))
        else:
            values = merge_values(DEFAULT_VALUES, row.values)
            plan["create"].append(PlannedProperty(row.line_number, row.reference, values, None))
            if is_type_mapped and row.values.property_type is None:
                message = "The type is missing, so it is imported as Other."
                report.warnings.append(RowMessage(row.line_number, row.reference, message))

    if plan["create"] and not is_type_mapped:
        report.notices.append("No column holds the property type, so new properties are Other.")
    report.accepted_count = sum(len(properties) for properties in plan.values())
    sort_row_messages(report)
    return plan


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


def sort_row_messages(report: ImportReport) -> None:
    """Order messages by line, without the warnings of rejected rows."""
    rejected_line_numbers = {row.line_number for row in report.rejected_rows}
    report.rejected_rows.sort(key=lambda row: row.line_number)
    report.warnings = sorted(
        (row for row in report.warnings if row.line_number not in rejected_line_numbers),
        key=lambda row: row.line_number,
    )
