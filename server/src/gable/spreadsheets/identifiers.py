"""Rate codes and property references."""

import re

from gable.spreadsheets.rows import RowError, parse_text, quote_cell
from gable.spreadsheets.sheets import Cell

MAX_IDENTIFIER_LENGTH = 50
# "12E3" is a plausible code, so a match needs a decimal separator or a plus sign.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+E[+-]?|E\+)[0-9]+", re.IGNORECASE)
# Other systems export ="001901" or '001901 to stop Excel dropping the zeros.
FORCED_TEXT_PATTERN = re.compile(r"""="(.*)"|'([^']*)""")


def build_identifier_key(identifier: str) -> str:
    """Drop letter case and leading zeros, which spreadsheets change automatically."""
    return identifier.casefold().lstrip("0")


def parse_identifier(cell: Cell, *, label: str) -> str:
    if isinstance(cell, str) and (match := FORCED_TEXT_PATTERN.fullmatch(cell)):
        cell = match.expand(r"\1\2").strip()
    identifier = parse_text(cell, label=label, max_length=MAX_IDENTIFIER_LENGTH, is_required=True)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(identifier):
        raise RowError(
            f"The spreadsheet has shortened the {label} to {quote_cell(identifier)}. "
            "Format the column as text and enter it again."
        )
    return identifier
