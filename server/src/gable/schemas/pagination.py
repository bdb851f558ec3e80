from typing import Generic, Literal, TypeVar

from pydantic import Field

from gable.schemas.base import ApiModel

ItemT = TypeVar("ItemT")

SortDirection = Literal["asc", "desc"]


class PageQuery(ApiModel):
    page: int = Field(default=1, ge=1, le=1_000_000)
    page_size: int = Field(default=50, ge=1, le=200)

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.page_size


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
