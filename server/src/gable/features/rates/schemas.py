from datetime import datetime
from uuid import UUID

from gable.schemas.base import ApiModel
from gable.schemas.pagination import Page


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
