"""Finds a file's header row, and matches its columns to the fields of an import."""

import re
from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice

from gable.core.errors import InvalidInputError
from gable.spreadsheets.rows import clean_text, shorten_text
from gable.spreadsheets.sheets import Cell, Sheet

MAX_HEADER_LINE_NUMBER = 100
MAX_COLUMN_COUNT = 1000
# One match can be a title or a value that happens to equal an alias.
MIN_MATCHED_FIELD_COUNT = 2

# The names of the columns that each field reads, by field name.
ColumnMapping = dict[str, list[str]]


@dataclass(frozen=True)
class ImportField:
    name: str
    label: str
    # Column names in order of preference, or in joining order if is_multi_column.
    aliases: tuple[str, ...]
    is_required: bool = False
    is_multi_column: bool = False


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    line_number: int
    cells: list[Cell]
    column_names: list[str]
    column_mapping: ColumnMapping

    @property
    def matched_field_count(self) -> int:
        count = sum(bool(names) for names in self.column_mapping.values())
        return count if count >= MIN_MATCHED_FIELD_COUNT else 0


def find_header(sheets: Iterable[Sheet], fields: Sequence[ImportField]) -> Header | None:
    """Return the first row that matches the most `fields`, or else the first widest row."""
    headers = (header for sheet in sheets for header in list_candidate_headers(sheet, fields))
    return max(headers, key=score_header, default=None)


def score_header(header: Header) -> tuple[int, int]:
    if header.matched_field_count:
        return header.matched_field_count, 0
    return 0, sum(cell != "" for cell in header.cells)


def list_candidate_headers(sheet: Sheet, fields: Sequence[ImportField]) -> list[Header]:
    headers = []
    # The wrong delimiter makes valid quoting look invalid. A real fault recurs on the full read.
    with suppress(InvalidInputError):
        for line_number, cells in enumerate(islice(sheet.read_rows(), MAX_HEADER_LINE_NUMBER), 1):
            titles = [shorten_text(clean_text(str(cell))) for cell in cells[:MAX_COLUMN_COUNT]]
            if any(titles):
                names = build_column_names(titles)
                mapping = match_columns(titles, names, fields)
                headers.append(Header(sheet, line_number, cells, names, mapping))
    return headers


def build_column_names(titles: Sequence[str]) -> list[str]:
    """Give each column a unique name, up to the last column that has a title."""
    column_count = max(number for number, title in enumerate(titles, 1) if title)
    names: list[str] = []
    for number, title in enumerate(titles[:column_count], 1):
        name = title or f"Column {number}"
        names.append(f"{name} (column {number})" if name in names else name)
    return names


@lru_cache(maxsize=1024)
def normalize_title(title: str) -> str:
    return re.sub(r"[\W_]", "", title.casefold())


def match_columns(
    titles: Sequence[str], names: Sequence[str], fields: Sequence[ImportField]
) -> ColumnMapping:
    names_by_title: dict[str, list[str]] = {}
    for title, name in zip(titles, names, strict=False):
        names_by_title.setdefault(normalize_title(title), []).append(name)

    mapping = {}
    for field in fields:
        matches = [names_by_title.get(normalize_title(alias), []) for alias in field.aliases]
        if field.is_multi_column:
            mapping[field.name] = [name for match in matches for name in match]
        else:
            mapping[field.name] = next((match for match in matches if match), [])
    return mapping
