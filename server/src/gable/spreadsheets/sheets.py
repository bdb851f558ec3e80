"""Reads a CSV file or a workbook as rows of cells."""

import csv
import io
import math
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from functools import partial

from bs4 import UnicodeDammit
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from gable.core.errors import InvalidInputError

DELIMITERS = (",", ";", "\t")
# A ZIP archive (.xlsx), and a compound file (.xls, or an encrypted .xlsx).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

Cell = str | Decimal | date | time | timedelta


@dataclass(frozen=True)
class Sheet:
    """A worksheet of a workbook, or a CSV file split on one delimiter."""

    read_rows: Callable[[], Iterator[list[Cell]]]
    delimiter: str | None = None
    name: str | None = None
    workbook_sheet_names: tuple[str, ...] = ()


def build_unreadable_error(message: str) -> InvalidInputError:
    return InvalidInputError("unreadable_file", message)


def read_candidate_sheets(content: bytes, *, sheet_name: str | None) -> Iterator[Sheet]:
    if not content:
        raise build_unreadable_error("This file is empty.")
    if content.startswith(WORKBOOK_SIGNATURES):
        return read_workbook_sheets(content, sheet_name=sheet_name)
    return read_csv_sheets(content)


def read_csv_sheets(content: bytes) -> Iterator[Sheet]:
    decoded = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"])
    if decoded.unicode_markup is None or decoded.contains_replacement_characters:
        raise build_unreadable_error("This is not a CSV or Excel (.xlsx) file.")
    for delimiter in DELIMITERS:
        yield Sheet(partial(read_csv_rows, decoded.unicode_markup, delimiter), delimiter=delimiter)


def read_csv_rows(text: str, delimiter: str) -> Iterator[list[Cell]]:
    lines = io.StringIO(text, newline="")
    # reader.line_num counts text lines, and a spreadsheet shows a multi-line row as one line.
    line_number = 1
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield list(row)
            line_number += 1
    except csv.Error as error:
        raise build_unreadable_error(
            f"Line {line_number:,} has a quotation mark that is not closed, or a cell that is "
            "too long. Correct it and choose the file again."
        ) from error


def read_workbook_sheets(content: bytes, *, sheet_name: str | None) -> Iterator[Sheet]:
    try:
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        names = tuple(
            sheet.name
            for sheet in workbook.sheets_metadata
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
        )
        if sheet_name is not None and sheet_name not in names:
            raise build_unreadable_error(f"This workbook has no sheet named “{sheet_name}”.")
        for name in names if sheet_name is None else [sheet_name]:
            worksheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
            read_rows = partial(read_worksheet_rows, worksheet)
            yield Sheet(read_rows, name=name, workbook_sheet_names=names)
    except CalamineError as error:
        raise build_unreadable_error(
            "This workbook is damaged or protected by a password. "
            "Save it again as an Excel (.xlsx) or CSV file."
        ) from error


def read_worksheet_rows(worksheet: CalamineSheet) -> Iterator[list[Cell]]:
    for row in worksheet.iter_rows(preserve_errors=True):
        yield [convert_worksheet_cell(value) for value in row]


def convert_worksheet_cell(value: object) -> Cell:
    if isinstance(value, (str, date, time, timedelta)):
        return value
    if isinstance(value, float) and math.isfinite(value):
        # Excel shows 15 significant digits. The remaining ones are binary rounding error.
        return Decimal(format(value, ".15g"))
    return value.value if isinstance(value, CellError) else str(value)
