"""The steps that every import shares: read, find the header, map columns, validate rows."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from decimal import Decimal
from typing import TypeVar

from gable.spreadsheets.body_rows import read_body_rows
from gable.spreadsheets.headers import ImportField, find_header
from gable.spreadsheets.identifiers import build_identifier_key, parse_identifier
from gable.spreadsheets.mapping import build_mapping_error, create_report
from gable.spreadsheets.rows import Row, RowError, shorten_text
from gable.spreadsheets.schemas import ImportReport, ImportSource, RowMessage
from gable.spreadsheets.sheets import build_unreadable_error, read_candidate_sheets

MAX_ROW_COUNT = 250_000
MAX_PREVIEW_ROW_COUNT = 5000

ItemT = TypeVar("ItemT")


def read_rows(
    source: ImportSource, fields: Sequence[ImportField], *, max_row_count: int = MAX_ROW_COUNT
) -> tuple[ImportReport, Iterable[Row]]:
    sheets = read_candidate_sheets(source.content, sheet_name=source.sheet_name)
    header = find_header(sheets, fields)
    if header is None:
        raise build_unreadable_error(
            "No column names were found. The file or sheet is empty, or its first line has a "
            "quotation mark that is not closed."
        )
    report = create_report(header, fields, source.column_mapping or {})
    if report.mapping_error:
        if source.dry_run:
            return report, []
        raise build_mapping_error(report.mapping_error)

    return report, read_body_rows(header, report.column_mapping, max_row_count=max_row_count)


def validate_rows(
    report: ImportReport,
    rows: Iterable[Row],
    *,
    identifier_field: ImportField,
    parse_row: Callable[[Row, str, list[str]], ItemT],
) -> Iterator[ItemT]:
    """Yield the item of each valid row, and record the other rows in `report`.

    `parse_row` takes a row, its identifier and a list to append warnings to. It raises RowError.
    """
    label = identifier_field.label
    line_numbers_by_key: dict[str, int] = {}
    has_numeric_identifier = False
    for row in rows:
        cell = row.cells[identifier_field.name]
        has_numeric_identifier |= isinstance(cell, Decimal)
        warnings: list[str] = []
        try:
            if row.alignment_error:
                raise RowError(row.alignment_error)
            identifier = parse_identifier(cell, label=label)
            key = build_identifier_key(identifier)
            if key in line_numbers_by_key:
                raise RowError(f"This {label} is already on line {line_numbers_by_key[key]:,}.")
            item = parse_row(row, identifier, warnings)
        except RowError as error:
            report.rejected_rows.append(
                RowMessage(row.line_number, shorten_text(str(cell)), str(error))
            )
        else:
            line_numbers_by_key[key] = row.line_number
            report.warnings.extend(
                RowMessage(row.line_number, identifier, text) for text in warnings
            )
            yield item

    report.accepted_count = len(line_numbers_by_key)
    if not (report.accepted_count or report.rejected_rows or report.mapping_error):
        report.notices.append("There are no rows below the header.")
    if has_numeric_identifier:
        report.notices.append(
            f"Some {label}s are stored as numbers, which have no leading zeros. "
            "If yours need them, format the column as text or save the sheet as CSV."
        )
