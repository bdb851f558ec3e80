from uuid import UUID

from gable.reference_data.elements import ELEMENTS_BY_KEY
from gable.schemas.surveys import SurveyDetail


def build_finding_labels(survey: SurveyDetail) -> dict[UUID | None, str]:
    """Map each possible parent_id of a hazard or repair line to its element or room name."""
    return {
        **{row.id: ELEMENTS_BY_KEY[row.element].label for row in survey.element_findings},
        **{row.id: row.room for row in survey.damp_findings},
    }
