"""Reads the cells of one row. Messages are shown to the administrator."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

from gable.spreadsheets.sheets import Cell

MAX_QUOTED_LENGTH = 60
ZERO_WIDTH_PATTERN = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|[A-Z/0]+[!?]|##+)")


class RowError(Exception):
    """Rejects one row."""


@dataclass(slots=True)
class Row:
    line_number: int
    # The value of each field, by field name. An unmapped field is "".
    cells: dict[str, Cell]
    # Set when the cells do not line up with the header.
    alignment_error: str | None


def clean_text(text: str) -> str:
    if not text.isascii():
        text = unicodedata.normalize("NFC", ZERO_WIDTH_PATTERN.sub("", text))
    return " ".join(text.split())


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


def quote_cell(cell: Cell) -> str:
    return f"“{shorten_text(str(cell))}”"


def parse_text(cell: Cell, *, label: str, max_length: int, is_required: bool = False) -> str:
    if not isinstance(cell, (str, Decimal)):
        raise RowError(
            f"The spreadsheet has turned the {label} into a date. "
            "Format the column as text and enter it again."
        )
    text = str(cell)
    if is_required and not text:
        raise RowError(f"The {label} is missing.")
    if "#" in text and SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise RowError(f"The {label} is the spreadsheet error {quote_cell(text)}.")
    if len(text) > max_length:
        raise RowError(f"The {label} is longer than {max_length:,} characters.")
    if "\x00" in text:
        raise RowError(f"The {label} has a character that cannot be saved.")
    return text
