import csv
import io
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gable.core.errors import ApiError
from gable.features.properties.parsing import parse_properties
from gable.features.properties.schemas import PropertyUpdate
from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource
from tests.support.import_files import PROPERTY_HEADER, RATE_HEADER

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)

delimiters = st.sampled_from([",", ";", "\t"])
cell_texts = st.text("0123456789.,;-+£Eaß\"' \t\n%<&ŵ²’🏠", max_size=12)
amounts = st.decimals(min_value=0, max_value=400_000, places=4)


def write_source(header, rows, delimiter=",", encoding="utf-8"):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows([header.split(","), *rows])
    return ImportSource(buffer.getvalue().encode(encoding))


@seeded
@given(
    amount=amounts,
    adjustment=st.decimals(min_value=-99, max_value=100, places=2),
    template=st.sampled_from(["{:f}", "{:,f}", "£{:,f}"]),
    separators=st.sampled_from([",.", ".,"]),
    delimiter=delimiters,
)
def test_rate_equals_exact_decimal_arithmetic(amount, adjustment, template, separators, delimiter):
    text = template.format(amount).translate(str.maketrans(",.", separators))
    source = write_source(RATE_HEADER, [["A1", "Door", "NO", text]], delimiter)

    _, [rate] = parse_rates(source, Fraction(adjustment))

    assert rate.rate_pence == (amount * (100 + adjustment)).quantize(Decimal(1), ROUND_HALF_UP)


@seeded
@given(
    words=st.lists(
        st.sampled_from(["Tŷ", "Ŵyn", "🏠", "<b>", "&", "5%", "≤5m", "£", "m²", '4"']), min_size=1
    ),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
)
def test_description_is_unchanged(words, encoding):
    source = write_source(RATE_HEADER, [["A1", " ".join(words), "NO", "1"]], encoding=encoding)

    _, [rate] = parse_rates(source)

    assert rate.description == " ".join(words)


@pytest.mark.parametrize(
    ("header", "parse_file"), [(RATE_HEADER, parse_rates), (PROPERTY_HEADER, parse_properties)]
)
@seeded
@given(rows=st.lists(st.lists(cell_texts, max_size=7), max_size=6), delimiter=delimiters)
def test_every_row_is_accepted_or_rejected(header, parse_file, rows, delimiter):
    report, items = parse_file(write_source(header, rows, delimiter))

    assert sorted(row.line_number for row in [*items, *report.rejected_rows]) == [
        line_number for line_number, row in enumerate(rows, 2) if "".join(row).strip()
    ]


@seeded
@given(rows=st.lists(st.lists(cell_texts, min_size=6, max_size=6), max_size=6))
def test_imported_property_is_valid_in_the_form(rows):
    _, properties = parse_properties(write_source(PROPERTY_HEADER, rows))

    for parsed in properties:
        values = {name: value for name, value in parsed.values._asdict().items() if value}
        assert PropertyUpdate(**values).model_dump(by_alias=False) == values


def get_refusal_code(source):
    try:
        parse_rates(source)
    except ApiError as error:
        return error.code
    return None


@seeded
@given(prefix=st.sampled_from([b"", b"PK\x03\x04", RATE_HEADER.encode()]), content=st.binary())
def test_arbitrary_bytes_are_parsed_or_refused(prefix, content):
    code = get_refusal_code(ImportSource(prefix + content))

    assert code in (None, "unreadable_file", "invalid_column_mapping")
