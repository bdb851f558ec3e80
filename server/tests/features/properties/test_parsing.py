import pytest

from tests.support.import_files import parse_property_lines


def parse_cell(column_name, text):
    report, [parsed] = parse_property_lines(
        f"reference,address,{column_name}", f'P1,2 Alder Close,"{text}"'
    )
    return parsed.values, [warning.message for warning in report.warnings]


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("Mid Terrace House", "house"),
        ("semi-detached", "house"),
        ("Semi Detached Bungalow", "bungalow"),
        ("BEDSIT", "flat"),
        ("Flat in block", "flat"),
        ("Maisonette flat", "maisonette"),
        ("House with garage", "house"),
        ("Detached garage", "other"),
        ("Other", "other"),
    ],
)
def test_type_matches_whole_words_in_order(text, expected_type):
    values, warnings = parse_cell("type", text)

    assert (values.property_type, warnings) == (expected_type, [])


def test_unknown_type_is_other_with_a_warning():
    values, [warning] = parse_cell("type", "Warehouse")

    assert values.property_type == "other"
    assert "“Warehouse” is not recognised" in warning


@pytest.mark.parametrize("text", ["1964", "1964.0", "1,964"])
def test_build_year_is_read(text):
    values, _ = parse_cell("year built", text)

    assert values.build_year == 1964


@pytest.mark.parametrize("text", ["1945-64", "Pre 1919", "64", "9999"])
def test_invalid_build_year_is_omitted_with_a_warning(text):
    values, [warning] = parse_cell("year built", text)

    assert values.build_year is None
    assert f"“{text}”" in warning


def test_zero_bedrooms_is_valid():
    values, warnings = parse_cell("beds", "0")

    assert (values.bedrooms, warnings) == (0, [])


@pytest.mark.parametrize("text", ["ls73pd", "LS7  3PD", "ls 73 pd"])
def test_postcode_is_upper_case_with_one_space(text):
    values, _ = parse_cell("post code", text)

    assert values.postcode == "LS7 3PD"


def test_partial_postcode_has_a_warning():
    _, warnings = parse_cell("postcode", "LS7")

    assert warnings == ["The postcode “LS7” is not a full UK postcode."]


@pytest.mark.parametrize(
    ("column_names", "cells", "expected_address"),
    [
        ("Town,Address Line 2,Address Line 1", "Leeds,,2 Leeds Road", "2 Leeds Road, Leeds"),
        ("House No,Street,City", "2a,Alder Close,Leeds", "2a Alder Close, Leeds"),
        ("Address,Town", '"2 Alder Close, Leeds",Leeds', "2 Alder Close, Leeds"),
        ("House No,Address", "2,2 Alder Close", "2 Alder Close"),
    ],
)
def test_address_columns_are_joined(column_names, cells, expected_address):
    _, [parsed] = parse_property_lines(f"UPRN,{column_names}", f"100023,{cells}")

    assert parsed.values.address == expected_address


def test_town_alone_is_not_an_address():
    _, [parsed] = parse_property_lines("UPRN,Address Line 1,Town", "100023,,Leeds")

    assert parsed.values.address is None
