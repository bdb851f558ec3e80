"""Field types whose limits reach the app through the generated zod schemas."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)

from gable.reference_data.elements import ELEMENTS_BY_KEY

MAX_RATE_PENCE = 100_000_000
MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 4000
SUPPORTED_YEARS = range(1900, 3000)

# PostgreSQL cannot store NUL.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"
QUANTITY_PATTERN = r"^(10000(\.00?)?|[1-9][0-9]{0,3}(\.[0-9]{1,2})?|0\.([1-9][0-9]?|0[1-9]))$"
AREA_PATTERN = r"^[0-9]{1,4}(\.[0-9]{1,2})?$"


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError("Enter a date between 1900 and 2999.")
    return value


def normalize_timestamp(value: datetime) -> datetime:
    check_year(value)
    return value.astimezone(UTC)


def check_element_key(key: str) -> str:
    if key not in ELEMENTS_BY_KEY:
        raise ValueError("Choose an element from the list.")
    return key


def format_decimal(value: Decimal | str) -> str:
    """Format `value` with no exponent and no trailing zeros."""
    return format(Decimal(value).normalize(), "f")


def constrain_text(max_length: int, *, is_required: bool = False) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=is_required,
        min_length=1 if is_required else None,
        max_length=max_length,
        pattern=STORABLE_TEXT_PATTERN,
    )


ShortText = Annotated[str, constrain_text(MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[str, constrain_text(MAX_LONG_TEXT_LENGTH)]
RequiredShortText = Annotated[str, constrain_text(MAX_SHORT_TEXT_LENGTH, is_required=True)]
RequiredLongText = Annotated[str, constrain_text(MAX_LONG_TEXT_LENGTH, is_required=True)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
ElementKey = Annotated[str, AfterValidator(check_element_key)]
Grade = Annotated[int, Field(ge=1, le=4)]
SurveyVersion = Annotated[int, Field(ge=0, le=2**31 - 2)]
RatePence = Annotated[int, Field(ge=0, le=MAX_RATE_PENCE)]
Quantity = Annotated[str, Field(pattern=QUANTITY_PATTERN)]
Area = Annotated[str, Field(pattern=AREA_PATTERN)]
DecimalString = Annotated[str, BeforeValidator(format_decimal)]
