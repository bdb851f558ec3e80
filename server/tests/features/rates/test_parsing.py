from fractions import Fraction

import pytest

from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource
from tests.support.import_files import RATE_HEADER, build_csv, list_messages, parse_rate_lines


def parse_amounts(*amounts, delimiter=",", adjustment_percent="0"):
    lines = [f'A{index}|Door|NO|"{amount}"' for index, amount in enumerate(amounts)]
    content = build_csv("code|description|unit|rate", *lines).replace(b"|", delimiter.encode())
    report, rates = parse_rates(ImportSource(content), Fraction(adjustment_percent))
    return [rate.rate_pence for rate in rates], [row.message for row in report.rejected_rows]


@pytest.mark.parametrize(
    ("amount", "expected_pence"),
    [
        ("12.5", 1250),
        ("0", 0),
        (".5", 50),
        ("£ 1,250.00", 125_000),
        ("1,250", 125_000),
        ("12,50", 1250),
        ("1.250,00", 125_000),
        ("1\u00a0250,00 £", 125_000),
        ("12.495", 1250),
        ("12.4949", 1249),
        ("19.989999999999998", 1999),
        ("1,000,000.00", 100_000_000),
    ],
)
def test_amount_is_read_to_the_penny(amount, expected_pence):
    assert parse_amounts(amount) == ([expected_pence], [])


@pytest.mark.parametrize(
    ("amount", "expected_cause"),
    [
        *((amount, "is not a number") for amount in ("abc", "NaN", "1e3", "TBA", "£", "€5", "5%")),
        ("1,25,0.00", "is not a number"),
        *((amount, "is negative") for amount in ("-5", "−5", "-£5.00", "(5.00)")),
        ("", "The rate is missing."),
        ("1,000,000.01", "limit of £1,000,000"),
    ],
)
def test_invalid_amount_is_rejected_with_its_cause(amount, expected_cause):
    _, [message] = parse_amounts(amount)

    assert expected_cause in message


def test_amount_with_unknown_decimal_separator_is_ambiguous():
    _, [message] = parse_amounts("1.250", "10", delimiter=";")

    assert "“1.250” is ambiguous" in message


@pytest.mark.parametrize(("other_amount", "expected_pence"), [("9,99", 125_000), ("9.99", 125)])
def test_other_rates_settle_the_decimal_separator(other_amount, expected_pence):
    rates, _ = parse_amounts("1.250", other_amount, delimiter=";")

    assert rates == [expected_pence, 999]


def test_second_decimal_separator_is_rejected():
    _, [message] = parse_amounts("12,50", "9.99", "4.50")

    assert "“12,50” does not use a decimal point" in message


def test_adjustment_applies_before_rounding():
    rates, _ = parse_amounts("10.005", adjustment_percent="-7.5")

    assert rates == [925]


def test_missing_description_is_rejected():
    report, _ = parse_rate_lines(RATE_HEADER, "Total,,,1250")

    assert list_messages(report.rejected_rows) == [(2, "The description is missing.")]


def test_missing_unit_has_a_warning():
    report, _ = parse_rate_lines(RATE_HEADER, "A1,Door,,10")

    assert list_messages(report.warnings) == [(2, "The unit is missing.")]
