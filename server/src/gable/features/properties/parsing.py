import re
from collections.abc import Iterator
from typing import NamedTuple

from gable.features.properties.import_fields import REFERENCE_FIELD, list_property_fields
from gable.features.properties.limits import BEDROOM_COUNTS, BUILD_YEARS, MAX_POSTCODE_LENGTH
from gable.features.properties.postcodes import match_postcode, normalize_postcode
from gable.models.enums import PropertyType
from gable.schemas.fields import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from gable.spreadsheets.pipeline import read_rows, validate_rows
from gable.spreadsheets.rows import Row, parse_text, quote_cell
from gable.spreadsheets.schemas import ImportReport, ImportSource
from gable.spreadsheets.sheets import Cell

# The first match wins: a "semi detached bungalow" is a bungalow.
PROPERTY_TYPE_WORDS = (
    (PropertyType.MAISONETTE, {"maisonette"}),
    (PropertyType.BUNGALOW, {"bungalow"}),
    (PropertyType.FLAT, {"flat", "bedsit", "studio", "apartment"}),
    (PropertyType.HOUSE, {"house"}),
    (PropertyType.OTHER, {"other", "garage", "block", "communal"}),
    (PropertyType.HOUSE, {"terrace", "terraced", "semi", "detached"}),
)
WORD_PATTERN = re.compile("[a-z]+")
HOUSE_NUMBER_PATTERN = re.compile(r"[0-9]+[A-Za-z]?(-[0-9]+[A-Za-z]?)?")
# A number format can show 1964 as 1,964 or 1964.00.
INTEGER_PATTERN = re.compile(r"([0-9]{1,4}|[1-9],[0-9]{3})([.,]00?)?")


class PropertyValues(NamedTuple):
    """Columns of Property. None stands for a cell that is blank or not mapped."""

    address: str | None
    postcode: str | None
    property_type: PropertyType | None
    build_year: int | None
    bedrooms: int | None
    access_notes: str | None


class ParsedProperty(NamedTuple):
    line_number: int
    reference: str
    values: PropertyValues


def parse_properties(
    source: ImportSource, update_existing: bool = False
) -> tuple[ImportReport, Iterator[ParsedProperty]]:
    """The report is complete once the iterator is exhausted."""
    report, rows = read_rows(source, list_property_fields(is_address_required=not update_existing))
    return report, validate_rows(
        report, rows, identifier_field=REFERENCE_FIELD, parse_row=parse_property
    )


def parse_property(row: Row, reference: str, warnings: list[str]) -> ParsedProperty:
    cells = row.cells
    access_notes = parse_text(
        cells["accessNotes"], label="access note", max_length=MAX_LONG_TEXT_LENGTH
    )
    values = PropertyValues(
        address=parse_address(cells["address"], cells["town"]) or None,
        postcode=parse_postcode(cells["postcode"], warnings) or None,
        property_type=parse_property_type(cells["propertyType"], warnings),
        build_year=parse_integer(cells["buildYear"], "build year", BUILD_YEARS, warnings),
        bedrooms=parse_integer(cells["bedrooms"], "bedroom count", BEDROOM_COUNTS, warnings),
        access_notes=access_notes or None,
    )
    return ParsedProperty(row.line_number, reference, values)


def parse_address(address_cell: Cell, town_cell: Cell) -> str:
    """Join the distinct parts of both cells. A town alone is not an address."""
    street_parts = split_address(address_cell)
    if not street_parts:
        return ""
    address = ", ".join(dict.fromkeys(street_parts + split_address(town_cell)))
    return parse_text(address, label="address", max_length=MAX_SHORT_TEXT_LENGTH)


def split_address(cell: Cell) -> list[str]:
    """Split `cell` on commas, keeping a house number with its street."""
    if cell == "":
        return []
    parts: list[str] = []
    for text in parse_text(cell, label="address", max_length=MAX_LONG_TEXT_LENGTH).split(","):
        part = parse_text(text.strip(), label="address", max_length=MAX_SHORT_TEXT_LENGTH)
        if part and parts and HOUSE_NUMBER_PATTERN.fullmatch(parts[-1]):
            number = parts.pop()
            parts.append(f"{number} {part.removeprefix(f'{number} ')}")
        elif part:
            parts.append(part)
    return parts


def parse_postcode(cell: Cell, warnings: list[str]) -> str:
    text = parse_text(cell, label="postcode", max_length=MAX_POSTCODE_LENGTH)
    if text and not match_postcode(text):
        warnings.append(f"The postcode {quote_cell(text)} is not a full UK postcode.")
    return normalize_postcode(text)


def parse_property_type(cell: Cell, warnings: list[str]) -> PropertyType | None:
    if cell == "":
        return None
    words = set(WORD_PATTERN.findall(str(cell).lower()))
    for property_type, type_words in PROPERTY_TYPE_WORDS:
        if words & type_words:
            return property_type
    warnings.append(f"The type {quote_cell(cell)} is not recognised, so it is imported as Other.")
    return PropertyType.OTHER


def parse_integer(cell: Cell, label: str, valid_range: range, warnings: list[str]) -> int | None:
    if cell == "":
        return None
    match = INTEGER_PATTERN.fullmatch(str(cell))
    if match and (value := int(match[1].replace(",", ""))) in valid_range:
        return value
    warnings.append(
        f"The {label} {quote_cell(cell)} is not a whole number from {valid_range[0]} to "
        f"{valid_range[-1]}, so it is left out."
    )
    return None
