from typing import Literal

from gable.models.enums import PropertyType
from gable.schemas.base import ApiModel
from gable.spreadsheets.schemas import ImportForm, ImportReport

ImportAction = Literal["create", "update", "none"]


class PropertyImportForm(ImportForm):
    update_existing: bool = False


class PropertyPreviewValues(ApiModel):
    address: str
    postcode: str
    property_type: PropertyType
    build_year: int | None
    bedrooms: int | None
    access_notes: str


class PropertyPreviewRow(PropertyPreviewValues):
    line_number: int
    reference: str
    action: ImportAction
    current_values: PropertyPreviewValues | None


class PropertyImportReport(ImportReport):
    # Updates come first.
    preview_rows: list[PropertyPreviewRow]
    created_count: int
    updated_count: int
