"""Decides which columns each field reads."""

from collections.abc import Sequence

from gable.core.errors import InvalidInputError
from gable.spreadsheets.headers import ColumnMapping, Header, ImportField
from gable.spreadsheets.rows import quote_cell
from gable.spreadsheets.schemas import ImportReport


def create_report(
    header: Header, fields: Sequence[ImportField], requested_mapping: ColumnMapping
) -> ImportReport:
    """Describe the file's layout, with `requested_mapping` applied over the matched columns."""
    check_requested_mapping(header, fields, requested_mapping)
    mapping = header.column_mapping | requested_mapping
    notices = list_layout_notices(header)
    for field in fields:
        if len(mapping[field.name]) > 1 and not field.is_multi_column:
            notices.append(
                f"More than one column is named {quote_cell(mapping[field.name][0])}. "
                f"Choose the one that holds the {field.label}."
            )
            mapping[field.name] = []

    return ImportReport(
        sheet_names=header.sheet.workbook_sheet_names,
        sheet_name=header.sheet.name,
        delimiter=header.sheet.delimiter,
        header_line_number=header.line_number,
        column_names=header.column_names,
        column_mapping=mapping,
        mapping_error=describe_unmapped_fields(fields, mapping),
        accepted_count=0,
        rejected_rows=[],
        warnings=[],
        notices=notices,
    )


def check_requested_mapping(
    header: Header, fields: Sequence[ImportField], requested_mapping: ColumnMapping
) -> None:
    fields_by_name = {field.name: field for field in fields}
    for field_name, column_names in requested_mapping.items():
        field = fields_by_name.get(field_name)
        if field is None:
            raise build_mapping_error(f"This import has no field named {quote_cell(field_name)}.")
        if len(column_names) > (len(header.column_names) if field.is_multi_column else 1):
            raise build_mapping_error(f"Too many columns are chosen for the {field.label}.")
        for name in column_names:
            if name not in header.column_names:
                raise build_mapping_error(f"This file has no column named {quote_cell(name)}.")


def build_mapping_error(message: str) -> InvalidInputError:
    return InvalidInputError("invalid_column_mapping", message)


def list_layout_notices(header: Header) -> list[str]:
    notices = []
    sheet_count = len(header.sheet.workbook_sheet_names)
    if sheet_count > 1:
        notices.append(
            f"This workbook has {sheet_count} sheets. Only “{header.sheet.name}” is read."
        )
    if not header.matched_field_count:
        notices.append(
            f"The column names were not recognised. Line {header.line_number} is treated as the "
            "header and is not imported."
        )
    return notices


def describe_unmapped_fields(fields: Sequence[ImportField], mapping: ColumnMapping) -> str | None:
    labels = [field.label for field in fields if field.is_required and not mapping[field.name]]
    if not labels:
        return None
    if len(labels) == 1:
        return f"Choose the column that holds the {labels[0]}."
    return f"Choose the columns that hold the {', '.join(labels[:-1])} and {labels[-1]}."
