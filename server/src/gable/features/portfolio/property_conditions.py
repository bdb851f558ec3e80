"""SQL conditions on Property that select the properties behind a portfolio figure."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select

from gable.core.clock import get_current_time, get_uk_date
from gable.models.portfolio import ElementCondition
from gable.models.properties import Property
from gable.reference_data.elements import ELEMENTS_BY_KEY

COVERAGE_PERIOD_YEARS = 5


def get_first_forecast_year() -> int:
    return get_uk_date(get_current_time()).year


def build_element_condition(
    *, org_id: UUID, element: str, grade: int | None = None, renewal_year: int | None = None
) -> ColumnElement[bool]:
    """Match properties whose `element` is graded, has `grade` and is due in `renewal_year`.

    `renewal_year` is a calendar year of the forecast. A parameter that is None matches any value.
    """
    matching_condition = exists().where(
        ElementCondition.property_id == Property.id,
        ElementCondition.org_id == org_id,
        ElementCondition.element == element,
    )
    if grade is not None:
        matching_condition = matching_condition.where(ElementCondition.grade == grade)
    if renewal_year is not None:
        first_due_year = func.greatest(ElementCondition.renewal_year, get_first_forecast_year())
        planning_life_years = ELEMENTS_BY_KEY[element].planning_life_years
        matching_condition = matching_condition.where(
            first_due_year <= renewal_year,
            (renewal_year - first_due_year) % planning_life_years == 0,
        )
    return matching_condition


def build_not_surveyed_condition() -> ColumnElement[bool]:
    """Match properties with no approved stock survey completed in COVERAGE_PERIOD_YEARS."""
    # As a subquery, the date arithmetic runs once and not for each row.
    period_start = select(func.now() - func.make_interval(COVERAGE_PERIOD_YEARS)).scalar_subquery()
    return or_(
        Property.last_stock_survey_at.is_(None), Property.last_stock_survey_at < period_start
    )
