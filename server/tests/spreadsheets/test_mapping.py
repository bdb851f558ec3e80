import pytest

from gable.core.errors import InvalidInputError
from tests.support.import_files import RATE_HEADER, parse_rate_lines


def test_aliases_match_in_any_order_and_case():
    _, [rate] = parse_rate_lines(
        "Long Description, SOR RATE (£) ,UOM,Trade,short_description,Document Code",
        "Remove and fit,10,NO,CR,Door,A1",
    )

    assert (rate.code, rate.description, rate.unit, rate.rate_pence) == ("A1", "Door", "NO", 1000)


def test_requested_mapping_replaces_matched_column():
    _, [rate] = parse_rate_lines(
        f"{RATE_HEADER},2028", "A1,Door,NO,10,11", column_mapping={"rate": ["2028"]}
    )

    assert rate.rate_pence == 1100


def test_dry_run_names_unmapped_fields():
    report, _ = parse_rate_lines("code,description,per,amount", "A1,Door,NO,10", dry_run=True)

    assert report.mapping_error == "Choose the columns that hold the unit and rate."


def test_import_with_unmapped_field_is_refused():
    with pytest.raises(InvalidInputError, match="holds the rate"):
        parse_rate_lines("code,description,unit", "A1,Door,NO")


def test_columns_with_same_name_are_not_guessed():
    report, _ = parse_rate_lines(f"{RATE_HEADER},rate", "A1,Door,NO,10,11", dry_run=True)

    assert report.column_mapping["rate"] == []
    assert report.column_names[-2:] == ["rate", "rate (column 5)"]


def test_unrecognised_header_has_a_notice():
    report, _ = parse_rate_lines("Contract", "A1;Door;NO;10", "A2;Tap;NO;5", dry_run=True)

    assert "Line 2 is treated as the header" in report.notices[0]


@pytest.mark.parametrize(
    "column_mapping", [{"rate": ["cost"]}, {"colour": ["rate"]}, {"rate": ["rate", "unit"]}]
)
def test_invalid_mapping_is_refused(column_mapping):
    with pytest.raises(InvalidInputError, match="invalid_column_mapping"):
        parse_rate_lines(RATE_HEADER, "A1,Door,NO,10", column_mapping=column_mapping)
