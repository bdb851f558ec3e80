from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from gable.schemas.base import ApiModel
from gable.schemas.fields import RequiredShortText, ShortText
from gable.schemas.pagination import Page, PageQuery, SortDirection
from gable.spreadsheets.schemas import ImportForm, ImportReport

# Above -100 and below 1000.
ADJUSTMENT_PERCENT_PATTERN = r"^(\+?[0-9]{1,3}|-[0-9]{1,2})(\.[0-9]{1,4})?$"


class RateSetSummary(ApiModel):
    id: UUID
    name: str
    imported_at: datetime
    activated_at: datetime | None
    active: bool
    item_count: int


class RateItemSummary(ApiModel):
    id: UUID
    code: str
    description: str
    unit: str
    rate_pence: int


class RateItemPage(Page[RateItemSummary]):
    rate_set: RateSetSummary


class RateItemQuery(PageQuery):
    search: ShortText = ""
    sort: Literal["code", "description", "ratePence"] = "code"
    direction: SortDirection = "asc"


class RateImportForm(ImportForm):
    name: RequiredShortText
    adjustment_percent: str = Field(default="0", pattern=ADJUSTMENT_PERCENT_PATTERN)


class RatePreviewRow(ApiModel):
    line_number: int
    code: str
    description: str
    unit: str
    rate_pence: int
    current_rate_pence: int | None


class RateImportReport(ImportReport):
    preview_rows: list[RatePreviewRow]
    rounded_count: int
    # Codes of the active set that the new set lacks.
    removed_count: int
    # None after a dry run, or when every row is rejected.
    rate_set: RateSetSummary | None
