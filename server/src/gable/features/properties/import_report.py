from itertools import islice

from gable.features.properties.import_plan import ImportPlan
from gable.features.properties.import_schemas import PropertyImportReport, PropertyPreviewRow
from gable.spreadsheets.pipeline import MAX_PREVIEW_ROW_COUNT
from gable.spreadsheets.schemas import ImportReport


def build_import_report(plan: ImportPlan) -> PropertyImportReport:
    report = plan.report
    report.accepted_count = plan.action_counts.total()
    if plan.action_counts["create"] and not plan.is_type_mapped:
        report.notices.append("No column holds the property type, so new properties are Other.")
    sort_row_messages(report)
    return PropertyImportReport(
        **dict(report),
        preview_rows=build_preview_rows(plan),
        created_count=plan.action_counts["create"],
        updated_count=plan.action_counts["update"],
    )


def sort_row_messages(report: ImportReport) -> None:
    """Order messages by line, without the warnings of rejected rows."""
    rejected_line_numbers = {row.line_number for row in report.rejected_rows}
    report.rejected_rows.sort(key=lambda row: row.line_number)
    report.warnings = sorted(
        (row for row in report.warnings if row.line_number not in rejected_line_numbers),
        key=lambda row: row.line_number,
    )


def build_preview_rows(plan: ImportPlan) -> list[PropertyPreviewRow]:
    rows = (
        PropertyPreviewRow(
            **planned.values._asdict(),
            line_number=planned.line_number,
            reference=planned.reference,
            action=action,
            current_values=planned.stored.values._asdict() if planned.stored else None,
        )
        for action, properties in plan.preview.items()
        for planned in properties
    )
    return list(islice(rows, MAX_PREVIEW_ROW_COUNT))
