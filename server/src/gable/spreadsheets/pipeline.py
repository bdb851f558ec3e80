"""The steps that every import shares: read, find the header, map columns, validate rows."""

from collections.abc import Callable, Iterable, Sequence
from decimal import Decimal
from typing import TypeVar

from gable.core.errors import TooLargeError
from gable.spreadsheets.headers import Header, ImportField, find_header
from gable.spreadsheets.identifiers import build_identifier_key, parse_identifier
from gable.spreadsheets.mapping import build_mapping_error, create_report
from gable.spreadsheets.rows import Row, RowError, clean_text, shorten_text
from gable.spreadsheets.schemas import ImportReport, ImportSource, RowMessage
from gable.spreadsheets.sheets import Cell, build_unreadable_error, read_candidate_sheets

MAX_ROW_COUNT = 250_000
# Excel's last row. It bounds the blank rows, which do not count towards max_row_count.
MAX_LINE_NUMBER = 1_048_576
MAX_PREVIEW_ROW_COUNT = 5000

ItemT = TypeVar("ItemT")


def read_rows(
    source: ImportSource, fields: Sequence[ImportField], *, max_row_count: int = MAX_ROW_COUNT
) -> tuple[ImportReport, list[Row]]:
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

    column_indexes = {
        field_name: [header.column_names.index(name) for name in column_names]
        for field_name, column_names in report.column_mapping.items()
    }
    header_cells = map_cells(header.cells, column_indexes)
    rows: list[Row] = []
    for line_number, raw_cells in enumerate(header.sheet.read_rows(), 1):
        if line_number > header.line_number and has_content(raw_cells):
            cells = map_cells(raw_cells, column_indexes)
            # A paginated export repeats its header.
            if cells != header_cells:
                rows.append(Row(line_number, cells, has_excess_cells(raw_cells, header)))
        if len(rows) > max_row_count or line_number > MAX_LINE_NUMBER:
            raise TooLargeError(
                "too_many_rows", f"This file has more than the limit of {max_row_count:,} rows."
            )
    if not rows:
        report.notices.append("There are no rows below the header.")
    return report, rows


def has_content(cells: Iterable[Cell]) -> bool:
    return any(str(cell).strip() for cell in cells)


def has_excess_cells(cells: Sequence[Cell], header: Header) -> bool:
    return header.sheet.delimiter is not None and has_content(cells[len(header.cells) :])


def map_cells(cells: Sequence[Cell], column_indexes: dict[str, list[int]]) -> dict[str, Cell]:
    values: dict[str, Cell] = {}
    for field_name, indexes in column_indexes.items():
        parts = [cells[index] for index in indexes if index < len(cells)]
        value = parts[0] if len(parts) == 1 else ", ".join(str(part) for part in parts)
        values[field_name] = clean_text(value) if isinstance(value, str) else value
    return values


def validate_rows(
    report: ImportReport,
    rows: Sequence[Row],
    *,
    identifier_field: ImportField,
    parse_row: Callable[[Row, str, list[str]], ItemT],
) -> list[ItemT]:
    """Return the item of each valid row, and record the other rows in `report`.

    `parse_row` takes a row, its identifier and a list to append warnings to. It raises RowError.
    """
    label = identifier_field.label
    items = []
    line_numbers_by_key: dict[str, int] = {}
    for row in rows:
        identifier = shorten_text(str(row.cells[identifier_field.name]))
        warnings: list[str] = []
        try:
            if row.has_excess_cells:
                raise RowError(
                    "This row has more cells than the header. "
                    "Put quotation marks round any value that contains the separator."
                )
            identifier = parse_identifier(row.cells[identifier_field.name], label=label)
            key = build_identifier_key(identifier)
            if key in line_numbers_by_key:
                raise RowError(f"This {label} is already on line {line_numbers_by_key[key]:,}.")
            items.append(parse_row(row, identifier, warnings))
        except RowError as error:
            report.rejected_rows.append(RowMessage(row.line_number, identifier, str(error)))
        else:
            line_numbers_by_key[key] = row.line_number
            report.warnings.extend(
                RowMessage(row.line_number, identifier, text) for text in warnings
            )

    if any(isinstance(row.cells[identifier_field.name], Decimal) for row in rows):
        report.notices.append(
            f"Some {label}s are stored as numbers, which have no leading zeros. "
            "If yours need them, format the column as text or save the sheet as CSV."
        )
    report.accepted_count = len(items)
    return items
