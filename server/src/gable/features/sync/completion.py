from collections.abc import Mapping, Sequence
from typing import Any

from gable.models.enums import DampSeverity, PhotoParentType, RecordEntity, SurveyType
from gable.reference_data.elements import ELEMENTS_BY_KEY

RecordsByEntity = Mapping[RecordEntity, Sequence[Mapping[str, Any]]]

SEVERITIES_REQUIRING_PHOTO = (DampSeverity.MODERATE, DampSeverity.SEVERE)


def list_completion_issues(
    *, survey_type: SurveyType, element_keys: Sequence[str], records: RecordsByEntity
) -> list[str]:
    """Return a message for each rule that blocks completion. `records` holds no tombstones."""
    match survey_type:
        case SurveyType.STOCK_CONDITION:
            return list_element_issues(element_keys, records)
        case SurveyType.DAMP_MOULD:
            return list_room_issues(records)
        case SurveyType.REPAIRS:
            return [] if records[RecordEntity.REPAIR_LINE] else ["Add at least one repair"]


def list_element_issues(element_keys: Sequence[str], records: RecordsByEntity) -> list[str]:
    assessed_keys = {
        finding["element"]
        for finding in records[RecordEntity.ELEMENT_FINDING]
        if finding["grade"] is not None or finding["not_present"]
    }
    return [
        f"{ELEMENTS_BY_KEY[key].label} not graded"
        for key in element_keys
        if key not in assessed_keys
    ]


def list_room_issues(records: RecordsByEntity) -> list[str]:
    findings = records[RecordEntity.DAMP_FINDING]
    if not findings:
        return ["Add at least one room"]

    photographed_ids = {
        photo["parent_id"]
        for photo in records[RecordEntity.PHOTO]
        if photo["parent_type"] == PhotoParentType.DAMP
    }
    return [
        f"{finding['room']} needs a photo"
        for finding in findings
        if finding["severity"] in SEVERITIES_REQUIRING_PHOTO
        and finding["id"] not in photographed_ids
    ]
