import pytest

from gable.core.errors import InvalidInputError
from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource
from tests.support.import_files import RATE_HEADER, build_csv, list_messages, parse_rate_lines


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_encoding(encoding):
    content = build_csv(RATE_HEADER, "A1,Tenant’s wall,m²,£12.50", encoding=encoding)

    _, [rate] = parse_rates(ImportSource(content))

    assert (rate.description, rate.unit, rate.rate_pence) == ("Tenant’s wall", "m²", 1250)


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_reads_quoted_cells_with_delimiter(delimiter):
    rows = [RATE_HEADER.split(","), ["A1", "Patch, skim; paint", "SM", "10"]]

    _, [rate] = parse_rate_lines(*(delimiter.join(f'"{cell}"' for cell in row) for row in rows))

    assert rate.description == "Patch, skim; paint"


def test_line_number_counts_title_and_blank_rows():
    _, [rate] = parse_rate_lines("Contract 2027,,,", "", RATE_HEADER, ",,,", "A1,Door,NO,10")

    assert rate.line_number == 5


def test_multi_line_cell_counts_as_one_line():
    _, rates = parse_rate_lines(RATE_HEADER, 'A1,"Two\nlines",NO,10', "A2,Door,NO,10")

    assert [rate.line_number for rate in rates] == [2, 3]


def test_repeated_header_is_skipped():
    report, rates = parse_rate_lines(RATE_HEADER, "A1,Door,NO,10", RATE_HEADER, "A2,Tap,NO,5")

    assert (len(rates), report.rejected_rows) == (2, [])


def test_unclosed_quote_refuses_file_with_its_line():
    with pytest.raises(InvalidInputError, match="Line 3 has a quotation mark"):
        parse_rate_lines(RATE_HEADER, "A1,Door,NO,10", 'A2,"Tap,NO,11', "A3,Sink,NO,12")


def test_rows_merged_by_a_later_quote_are_rejected():
    report, rates = parse_rate_lines(RATE_HEADER, 'A1,"Tap,NO,11', 'A2,Pipe 4",NO,12')

    assert rates == []
    assert "quotation mark" in report.rejected_rows[0].message


@pytest.mark.parametrize(
    ("header", "line"),
    [(RATE_HEADER, "A1,Door,NO,1,250.00"), (f"{RATE_HEADER},notes", "A1,Door,NO,1,250.00,")],
)
def test_unquoted_delimiter_rejects_row(header, line):
    report, _ = parse_rate_lines(header, line, "A2,Tap,NO,5,")

    assert [row.line_number for row in report.rejected_rows] == [2]


def test_trailing_delimiter_on_every_row_is_ignored():
    _, rates = parse_rate_lines(RATE_HEADER, "A1,Door,NO,10,", "A2,Tap,NO,5,")

    assert len(rates) == 2


@pytest.mark.parametrize("content", [b"", b"\r\n\r\n", bytes(range(256)) * 4])
def test_unreadable_file_is_refused(content):
    with pytest.raises(InvalidInputError, match="unreadable_file"):
        parse_rates(ImportSource(content))


@pytest.mark.parametrize("code", ["001901", '="001901"', "'001901", " 001901\u00a0"])
def test_code_keeps_leading_zeros(code):
    _, [rate] = parse_rate_lines(RATE_HEADER, f"{code},Door,NO,10")

    assert rate.code == "001901"


@pytest.mark.parametrize(
    ("code", "expected_cause"),
    [
        ("", "The code is missing."),
        ("1.00023E+11", "has shortened the code"),
        ("#N/A", "spreadsheet error"),
        ("A" * 51, "longer than 50 characters"),
        ("A\x001", "cannot be saved"),
    ],
)
def test_invalid_code_is_rejected_with_its_cause(code, expected_cause):
    report, _ = parse_rate_lines(RATE_HEADER, f"{code},Door,NO,10")

    assert expected_cause in report.rejected_rows[0].message


@pytest.mark.parametrize("duplicate_code", ["01A", "01a", "1A"])
def test_duplicate_names_line_of_first_row(duplicate_code):
    report, _ = parse_rate_lines(RATE_HEADER, "01A,Door,NO,10", f"{duplicate_code},Tap,NO,5")

    assert list_messages(report.rejected_rows) == [(3, "This code is already on line 2.")]
