from collections.abc import Iterable, Mapping
from typing import Any

from gable.schemas.base import ApiModel
from gable.schemas.fields import AREA_PATTERN, QUANTITY_PATTERN, STORABLE_TEXT_PATTERN

DEFAULT_MESSAGE = "This value is not valid."

# Templates are filled from the Pydantic error's context.
MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use {max_length:,} characters or fewer.",
    "string_unicode": "This has a character that cannot be saved.",
    "too_short": "Choose at least {min_length:,}.",
    "too_long": "The limit is {max_length:,} at a time.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "int_from_float": "Enter a whole number.",
    "int_parsing": "Enter a whole number.",
    "int_type": "Enter a whole number.",
    "enum": "Choose {expected}.",
    "literal_error": "Choose {expected}.",
}

MESSAGES_BY_PATTERN = {
    STORABLE_TEXT_PATTERN: "This has a character that cannot be saved.",
    QUANTITY_PATTERN: "Enter a quantity above 0 and up to 10,000, with up to 2 decimal places.",
    AREA_PATTERN: "Enter an area from 0 to 9,999.99, with up to 2 decimal places.",
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


def describe_validation_error(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    if error["type"] == "string_pattern_mismatch":
        return MESSAGES_BY_PATTERN.get(context["pattern"], DEFAULT_MESSAGE)
    if error["type"] == "value_error":
        # EmailStr is the one validator whose context holds no ValueError.
        return str(context.get("error", "Enter a valid email address."))
    return MESSAGES_BY_ERROR_TYPE.get(error["type"], DEFAULT_MESSAGE).format(**context)


def build_field_errors(errors: Iterable[Mapping[str, Any]]) -> dict[str, str]:
    """Map the innermost field name of each Pydantic error to a message for users."""
    field_errors = {}
    for error in errors:
        field_names = [part for part in error["loc"] if isinstance(part, str)] or ["body"]
        field_errors[field_names[-1]] = describe_validation_error(error)
    return field_errors
