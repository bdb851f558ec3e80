import math
from fractions import Fraction
from functools import partial
from typing import NamedTuple

from gable.features.rates.amounts import NumberFormat, detect_number_format, parse_amount
from gable.schemas.fields import MAX_LONG_TEXT_LENGTH, MAX_RATE_PENCE
from gable.spreadsheets.headers import ImportField
from gable.spreadsheets.pipeline import read_rows, validate_rows
from gable.spreadsheets.rows import Row, RowError, parse_text
from gable.spreadsheets.schemas import ImportReport, ImportSource

MAX_RATE_COUNT = 50_000
MAX_UNIT_LENGTH = 50

CODE_ALIASES = ("code", "document code", "sor code", "nhf code", "item code", "rate code", "sor")
DESCRIPTION_ALIASES = (
    "description",
    "short description",
    "sor description",
    "item description",
    "desc",
    "medium description",
    "long description",
)
UNIT_ALIASES = ("unit", "uom", "unit of measure", "units")
RATE_ALIASES = ("rate", "sor rate", "unit rate", "rate gbp", "price", "unit price", "unit cost")

CODE_FIELD = ImportField("code", "code", CODE_ALIASES, is_required=True)
RATE_FIELDS = (
    CODE_FIELD,
    ImportField("description", "description", DESCRIPTION_ALIASES, is_required=True),
    ImportField("unit", "unit", UNIT_ALIASES, is_required=True),
    ImportField("rate", "rate", RATE_ALIASES, is_required=True),
)


class ParsedRate(NamedTuple):
    line_number: int
    code: str
    description: str
    unit: str
    rate_pence: int
    is_rounded: bool


def parse_rates(
    source: ImportSource, adjustment_percent: Fraction = Fraction(0)
) -> tuple[ImportReport, list[ParsedRate]]:
    report, rows = read_rows(source, RATE_FIELDS, max_row_count=MAX_RATE_COUNT)
    rows = list(rows)
    number_format = detect_number_format(
        (row.cells["rate"] for row in rows), delimiter=report.delimiter
    )
    parse_row = partial(parse_rate, number_format, adjustment_percent)
    rates = validate_rows(report, rows, identifier_field=CODE_FIELD, parse_row=parse_row)
    return report, list(rates)


def parse_rate(
    number_format: NumberFormat,
    adjustment_percent: Fraction,
    row: Row,
    code: str,
    warnings: list[str],
) -> ParsedRate:
    pounds = Fraction(parse_amount(row.cells["rate"], number_format))
    exact_pence = pounds * (100 + adjustment_percent)
    rate_pence = math.floor(exact_pence + Fraction(1, 2))
    if rate_pence > MAX_RATE_PENCE:
        raise RowError(f"The rate is above the limit of £{MAX_RATE_PENCE // 100:,}.")

    description = parse_text(
        row.cells["description"],
        label="description",
        max_length=MAX_LONG_TEXT_LENGTH,
        is_required=True,
    )
    unit = parse_text(row.cells["unit"], label="unit", max_length=MAX_UNIT_LENGTH)
    if not unit:
        warnings.append("The unit is missing.")
    return ParsedRate(
        row.line_number, code, description, unit, rate_pence, is_rounded=rate_pence != exact_pence
    )
