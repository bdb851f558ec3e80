from datetime import datetime
from uuid import UUID

from gable.models.enums import PropertyType
from gable.schemas.base import ApiModel


class PropertySummary(ApiModel):
    id: UUID
    org_id: UUID
    reference: str
    address: str
    postcode: str
    property_type: PropertyType
    build_year: int | None
    bedrooms: int | None
    access_notes: str
    last_stock_survey_at: datetime | None
    updated_at: datetime
    deleted: bool
