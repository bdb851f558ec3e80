from datetime import date

import pytest

from gable.core.errors import InvalidInputError
from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource
from tests.support.import_files import RATE_HEADER, build_workbook, serialize_workbook

HEADER_ROW = RATE_HEADER.split(",")


def parse_workbook(workbook, **source_options):
    return parse_rates(ImportSource(serialize_workbook(workbook), **source_options))


def parse_single_row(row):
    return parse_workbook(build_workbook(Rates=[HEADER_ROW, row]))


def test_line_number_counts_leading_blank_rows():
    workbook = build_workbook(Rates=[[], [], [None, *HEADER_ROW], [None, "A1", "Door", "NO", 10]])

    _, [rate] = parse_workbook(workbook)

    assert rate.line_number == 4


@pytest.mark.parametrize(
    ("value", "expected_pence"), [(1.005, 101), (1.15 * 0.1, 12), (1.125, 113), ("£12.50", 1250)]
)
def test_rate_is_the_amount_that_excel_shows(value, expected_pence):
    _, [rate] = parse_single_row(["A1", "Door", "NO", value])

    assert rate.rate_pence == expected_pence


def test_numeric_code_has_no_decimal_part():
    _, [rate] = parse_single_row([100023456789, "Door", "NO", 10])

    assert rate.code == "100023456789"


def test_numeric_code_has_a_notice_about_leading_zeros():
    report, _ = parse_single_row([1901, "Door", "NO", 10])

    assert "leading zeros" in report.notices[0]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (["A1", "Door", "NO", "#DIV/0!"], "spreadsheet error “#DIV/0!”"),
        (["A1", "Door", "NO", -5], "is negative"),
        (["A1", "Door", "NO", True], "is not a number"),
        ([date(2027, 2, 1), "Door", "NO", 10], "into a date"),
        ([1234567890123456789, "Door", "NO", 10], "has shortened the code"),
    ],
)
def test_invalid_cell_is_rejected_with_its_cause(row, expected_cause):
    report, _ = parse_single_row(row)

    assert expected_cause in report.rejected_rows[0].message


def test_sheet_with_matching_header_is_chosen():
    workbook = build_workbook(Cover=[["Contract"]], Rates=[HEADER_ROW, ["A1", "Door", "NO", 10]])

    report, _ = parse_workbook(workbook)

    assert (report.sheet_name, report.sheet_names) == ("Rates", ["Cover", "Rates"])


def test_requested_sheet_is_read():
    workbook = build_workbook(
        Old=[HEADER_ROW, ["A1", "Door", "NO", 10]], New=[HEADER_ROW, ["A1", "Door", "NO", 11]]
    )

    _, [rate] = parse_workbook(workbook, sheet_name="New")

    assert rate.rate_pence == 1100


def test_hidden_sheet_is_not_read():
    workbook = build_workbook(Old=[HEADER_ROW], New=[HEADER_ROW])
    workbook["Old"].sheet_state = "hidden"

    report, _ = parse_workbook(workbook)

    assert report.sheet_name == "New"


def test_missing_sheet_is_refused():
    with pytest.raises(InvalidInputError, match="no sheet named “New”"):
        parse_workbook(build_workbook(Old=[HEADER_ROW]), sheet_name="New")


def test_truncated_workbook_is_refused():
    content = serialize_workbook(build_workbook(Rates=[HEADER_ROW]))

    with pytest.raises(InvalidInputError, match="damaged"):
        parse_rates(ImportSource(content[:1000]))
