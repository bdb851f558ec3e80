from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from gable.features.properties.filters import PropertyFilter
from gable.features.properties.limits import BEDROOM_COUNTS, BUILD_YEARS, MAX_POSTCODE_LENGTH
from gable.features.properties.postcodes import normalize_postcode
from gable.models.enums import PropertyType, SurveyStatus, SurveyType
from gable.schemas.base import ApiModel
from gable.schemas.fields import LongText, RequiredShortText, constrain_text
from gable.schemas.pagination import PageQuery, SortDirection
from gable.schemas.properties import PropertySummary
from gable.spreadsheets.identifiers import MAX_IDENTIFIER_LENGTH

Reference = Annotated[str, constrain_text(MAX_IDENTIFIER_LENGTH, is_required=True)]
Postcode = Annotated[str, constrain_text(MAX_POSTCODE_LENGTH), AfterValidator(normalize_postcode)]
BuildYear = Annotated[int, Field(ge=BUILD_YEARS[0], le=BUILD_YEARS[-1])]
BedroomCount = Annotated[int, Field(ge=BEDROOM_COUNTS[0], le=BEDROOM_COUNTS[-1])]

PropertySortKey = Literal[
    "reference", "address", "postcode", "propertyType", "buildYear", "bedrooms", "lastStockSurveyAt"
]


class PropertyListQuery(PropertyFilter, PageQuery):
    sort: PropertySortKey = "reference"
    direction: SortDirection = "asc"


class PropertyCreate(ApiModel):
    reference: Reference
    address: RequiredShortText
    postcode: Postcode = ""
    property_type: PropertyType
    build_year: BuildYear | None = None
    bedrooms: BedroomCount | None = None
    access_notes: LongText = ""


class PropertyUpdate(ApiModel):
    reference: Reference | MISSING = MISSING
    address: RequiredShortText | MISSING = MISSING
    postcode: Postcode | MISSING = MISSING
    property_type: PropertyType | MISSING = MISSING
    build_year: BuildYear | MISSING | None = MISSING
    bedrooms: BedroomCount | MISSING | None = MISSING
    access_notes: LongText | MISSING = MISSING


class LatestCondition(ApiModel):
    element: str
    grade: int
    renewal_year: int
    is_estimated: bool
    survey_id: UUID
    completed_at: datetime


class PropertySurvey(ApiModel):
    id: UUID
    type: SurveyType
    status: SurveyStatus
    address: str
    surveyor_name: str
    due_date: date | None
    completed_at: datetime | None
    cancelled_at: datetime | None
    repair_total_pence: int


class PropertyDetail(PropertySummary):
    conditions: list[LatestCondition]
    surveys: list[PropertySurvey]


class PropertyDeletionPreview(ApiModel):
    property_count: int
    open_survey_count: int
    # At most MAX_LISTED_OPEN_SURVEYS of open_survey_count.
    open_surveys: list[PropertySurvey]


class PropertyDeletionResult(ApiModel):
    deleted_count: int
