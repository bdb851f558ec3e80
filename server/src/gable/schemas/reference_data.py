from gable.reference_data.elements import ELEMENTS
from gable.reference_data.hazard_categories import HAZARD_CATEGORIES
from gable.reference_data.labels import GRADE_LABELS
from gable.schemas.base import ApiModel


class ElementDefinition(ApiModel):
    key: str
    label: str
    section: str
    planning_life_years: int
    suggested_life_by_grade: dict[int, int]


class HazardCategoryDefinition(ApiModel):
    key: str
    label: str
    group: str


class ReferenceData(ApiModel):
    elements: list[ElementDefinition]
    hazard_categories: list[HazardCategoryDefinition]


REFERENCE_DATA = ReferenceData(
    elements=[
        ElementDefinition(
            key=element.key,
            label=element.label,
            section=element.section,
            planning_life_years=element.planning_life_years,
            suggested_life_by_grade={
                grade: element.get_suggested_life(grade) for grade in GRADE_LABELS
            },
        )
        for element in ELEMENTS
    ],
    hazard_categories=[
        HazardCategoryDefinition.model_validate(category) for category in HAZARD_CATEGORIES
    ],
)
