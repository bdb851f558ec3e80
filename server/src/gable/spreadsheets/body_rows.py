"""Reads the rows below the header, keeping only mapped columns."""

import re
from collections.abc import Iterable, Iterator, Sequence
from statistics import multimode

from gable.core.errors import TooLargeError
from gable.spreadsheets.headers import ColumnMapping, Header
from gable.spreadsheets.rows import Row, clean_text
from gable.spreadsheets.sheets import Cell

# Excel's last row. It bounds the blank rows, which do not count towards max_row_count.
MAX_LINE_NUMBER = 1_048_576


def read_body_rows(header: Header, mapping: ColumnMapping, *, max_row_count: int) -> Iterator[Row]:
    cell_counts = (len(cells) for _, cells in iterate_body(header, max_row_count))
    modal_cell_count = min(multimode(cell_counts), default=0)
    column_indexes = {
        field_name: [header.column_names.index(name) for name in column_names]
        for field_name, column_names in mapping.items()
    }
    header_values = map_cells(header.cells, column_indexes)

    for line_number, cells in iterate_body(header, max_row_count):
        cells.extend([""] * (len(header.column_names) - len(cells)))
        values = map_cells(cells, column_indexes)
        # A paginated export repeats its header.
        if values != header_values:
            alignment_error = describe_misalignment(cells, header, modal_cell_count)
            yield Row(line_number, values, alignment_error)


def iterate_body(header: Header, max_row_count: int) -> Iterator[tuple[int, list[Cell]]]:
    """Yield the line number and cells of each row that is not blank."""
    row_count = 0
    for line_number, cells in enumerate(header.sheet.read_rows(), 1):
        if line_number > header.line_number and has_content(cells):
            row_count += 1
            yield line_number, cells
        if row_count > max_row_count or line_number > MAX_LINE_NUMBER:
            raise TooLargeError(
                "too_many_rows", f"This file has more than the limit of {max_row_count:,} rows."
            )


def has_content(cells: Iterable[Cell]) -> bool:
    return any(map(str.strip, map(str, cells)))


def map_cells(cells: Sequence[Cell], column_indexes: dict[str, list[int]]) -> dict[str, Cell]:
    values: dict[str, Cell] = {}
    for field_name, indexes in column_indexes.items():
        if len(indexes) == 1:
            value = cells[indexes[0]]
        else:
            value = ", ".join([str(cells[index]) for index in indexes])
        values[field_name] = clean_text(value) if value and isinstance(value, str) else value
    return values


def describe_misalignment(
    cells: Sequence[Cell], header: Header, modal_cell_count: int
) -> str | None:
    """Detect the two CSV quoting faults that parse without an error."""
    delimiter = header.sheet.delimiter
    column_count = len(header.cells)
    if delimiter is None:
        return None
    # An unquoted delimiter shifts the cells after it: 1,250.00 would be read as 1.
    if len(cells) > max(column_count, modal_cell_count) or has_content(cells[column_count:]):
        return (
            "This row has more cells than the header. "
            "Put quotation marks round any value that contains the separator."
        )
    # An inch mark on a later line closes an unclosed quote, which merges the rows between them.
    for text in map(str, cells):
        if "\n" in text and count_delimiters(text, delimiter) >= column_count - 1:
            return (
                "This row runs into the next line. Check for a quotation mark that is not closed."
            )
    return None


def count_delimiters(text: str, delimiter: str) -> int:
    """Count the delimiters in `text` that are not punctuation, which a space follows."""
    return len(re.findall(rf"{delimiter}(?![ \r\n])", text))
