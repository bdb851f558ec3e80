from typing import Generic, Self, TypeVar
from uuid import UUID

from pydantic import Field, model_validator

from gable.core.errors import NotFoundError
from gable.schemas.base import ApiModel

MAX_SELECTED_ID_COUNT = 5000

FilterT = TypeVar("FilterT", bound=ApiModel)


# An ignored key would widen the selection, so FilterT must also forbid extra keys.
class Selection(ApiModel, Generic[FilterT], extra="forbid"):
    ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_SELECTED_ID_COUNT)
    filter: FilterT | None = None

    @model_validator(mode="after")
    def check_one_selector(self) -> Self:
        if (self.ids is None) == (self.filter is None):
            raise ValueError("Send exactly one of ids and filter.")
        return self

    def check_ids_found(self, *, found_count: int, noun: str) -> None:
        if self.ids and (missing_count := len(set(self.ids)) - found_count):
            raise NotFoundError(
                "not_found",
                f"Nothing was changed, because {missing_count:,} of the selected {noun} "
                "could not be found.",
            )
