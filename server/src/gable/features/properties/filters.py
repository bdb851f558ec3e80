from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement

from gable.features.hazard_cases.severe_damp import build_severe_damp_condition
from gable.features.portfolio.property_conditions import (
    build_element_condition,
    build_not_surveyed_condition,
)
from gable.models.enums import PropertyType
from gable.models.properties import Property, match_property_search
from gable.schemas.base import ApiModel
from gable.schemas.fields import SUPPORTED_YEARS, ElementKey, Grade, ShortText


class PropertyFilter(ApiModel):
    search: ShortText = ""
    property_type: PropertyType | None = None
    element: ElementKey | None = None
    grade: Grade | None = None
    renewal_year: int | None = Field(default=None, ge=SUPPORTED_YEARS[0], le=SUPPORTED_YEARS[-1])
    severe_damp: bool = False
    not_surveyed: bool = False
    deleted: bool = False

    @model_validator(mode="after")
    def check_element_given(self) -> Self:
        if self.element is None and (self.grade or self.renewal_year):
            raise ValueError("Choose an element to filter by grade or renewal year.")
        return self


def build_property_conditions(
    *, org_id: UUID, property_filter: PropertyFilter
) -> list[ColumnElement[bool]]:
    conditions = [
        Property.org_id == org_id,
        Property.deleted == property_filter.deleted,
        match_property_search(property_filter.search),
    ]
    if property_filter.property_type:
        conditions.append(Property.property_type == property_filter.property_type)
    if property_filter.element:
        conditions.append(
            build_element_condition(
                org_id=org_id,
                element=property_filter.element,
                grade=property_filter.grade,
                renewal_year=property_filter.renewal_year,
            )
        )
    if property_filter.severe_damp:
        conditions.append(build_severe_damp_condition())
    if property_filter.not_surveyed:
        conditions.append(build_not_surveyed_condition())
    return conditions
