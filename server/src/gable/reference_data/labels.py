"""Display text for reports, exports, mail and survey history."""

from datetime import date

from gable.models.enums import NoAccessReason, SurveyType

GRADE_LABELS = {1: "1 Good", 2: "2 Fair", 3: "3 Poor", 4: "4 Very poor"}

SURVEY_TYPE_LABELS = {
    SurveyType.STOCK_CONDITION: "Stock condition",
    SurveyType.REPAIRS: "Repairs",
    SurveyType.DAMP_MOULD: "Damp and mould",
}

NO_ACCESS_REASON_LABELS = {
    NoAccessReason.NOBODY_HOME: "Nobody home",
    NoAccessReason.REFUSED: "Refused",
    NoAccessReason.UNSAFE: "Unsafe",
    NoAccessReason.OTHER: "Other",
}

UNIT_LABELS = {"SM": "m²", "LM": "m", "CM": "m³", "NO": "each", "IT": "item", "HR": "hour"}


def format_unit(unit: str) -> str:
    return UNIT_LABELS.get(unit.upper(), unit)


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"
