"""Reads rates as exact amounts of pounds."""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from gable.spreadsheets.rows import RowError, parse_text, quote_cell
from gable.spreadsheets.sheets import Cell

MAX_AMOUNT_LENGTH = 50
CURRENCY_PATTERN = re.compile(r"^(£|GBP) ?| ?(£|GBP)$", re.IGNORECASE)
NEGATIVE_PATTERN = re.compile(r"£? ?[-−–(] ?£? ?[0-9][0-9., ]*\)?")
AMOUNT_PATTERNS_BY_SEPARATOR = {
    ".": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[, ][0-9]{3})+)(?:\.([0-9]+))?"),
    ",": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[. ][0-9]{3})+)(?:,([0-9]+))?"),
}
SEPARATOR_LABELS = {".": "point", ",": "comma"}


@dataclass(frozen=True)
class NumberFormat:
    decimal_separator: str
    # False when the file does not show whether 1.250 is 1.25 or 1250.
    is_certain: bool


def interpret_amount(text: str) -> dict[str, Decimal]:
    """Map each decimal separator with which `text` is a valid amount to that amount."""
    number = CURRENCY_PATTERN.sub("", text)
    amounts = {}
    for separator, pattern in AMOUNT_PATTERNS_BY_SEPARATOR.items():
        if number and (match := pattern.fullmatch(number)):
            pounds = re.sub("[^0-9]", "", match[1])
            amounts[separator] = Decimal(f"0{pounds}.{match[2] or 0}")
    return amounts


def detect_number_format(cells: Iterable[Cell], *, delimiter: str | None) -> NumberFormat:
    separator_counts: Counter[str] = Counter()
    for cell in cells:
        if isinstance(cell, str) and len(amounts := interpret_amount(cell)) == 1:
            separator_counts.update(amounts.keys())
    if not separator_counts:
        # A spreadsheet separates cells with commas only where decimals take a point.
        return NumberFormat(".", is_certain=delimiter == ",")
    separator, _count = separator_counts.most_common(1)[0]
    return NumberFormat(separator, is_certain=len(separator_counts) == 1)


def parse_amount(cell: Cell, number_format: NumberFormat) -> Decimal:
    if isinstance(cell, Decimal) and cell >= 0:
        return cell

    text = parse_text(cell, label="rate", max_length=MAX_AMOUNT_LENGTH, is_required=True)
    amounts = interpret_amount(text)
    separator = number_format.decimal_separator
    if NEGATIVE_PATTERN.fullmatch(text):
        raise RowError(f"The rate {quote_cell(text)} is negative.")
    if not amounts:
        raise RowError(f"The rate {quote_cell(text)} is not a number.")
    if separator not in amounts:
        raise RowError(
            f"The rate {quote_cell(text)} does not use a decimal {SEPARATOR_LABELS[separator]}, "
            "as the other rates do."
        )
    if len(set(amounts.values())) > 1 and not number_format.is_certain:
        smaller, larger = sorted(amounts.values())
        raise RowError(
            f"The rate {quote_cell(text)} is ambiguous: it could be £{smaller} or £{larger:.0f}. "
            "Write it with two decimal places."
        )
    return amounts[separator]
