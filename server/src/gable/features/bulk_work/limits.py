from gable.core.errors import InvalidInputError

MAX_BULK_SURVEY_COUNT = 5000


def check_survey_count(survey_count: int) -> None:
    if survey_count > MAX_BULK_SURVEY_COUNT:
        raise InvalidInputError(
            "too_many_surveys",
            f"Nothing was changed. The limit is {MAX_BULK_SURVEY_COUNT:,} surveys at a time, "
            f"and this is {survey_count:,}. Narrow the filter.",
        )
