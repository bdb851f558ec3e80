from collections.abc import Collection
from uuid import UUID

from gable.core.errors import InvalidInputError, NotFoundError
from gable.features.bulk_work.schemas import MAX_BULK_SURVEYS


def check_survey_count(survey_count: int) -> None:
    if survey_count > MAX_BULK_SURVEYS:
        raise InvalidInputError(
            "too_many_surveys",
            f"Nothing was changed. The limit is {MAX_BULK_SURVEYS:,} surveys at a time, "
            f"and this is {survey_count:,}. Narrow the filter.",
        )


def check_all_found(selected_ids: Collection[UUID] | None, *, found_count: int, noun: str) -> None:
    if selected_ids and (missing_count := len(set(selected_ids)) - found_count):
        raise NotFoundError(
            "not_found",
            f"Nothing was changed, because {missing_count:,} of the selected {noun} "
            "could not be found.",
        )
