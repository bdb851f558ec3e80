from datetime import date
from enum import StrEnum, auto

from gable.models.enums import RepairPriority, SurveyStatus
from gable.schemas.base import ApiModel
from gable.schemas.fields import ElementKey, RatePence


class RepairPeriod(StrEnum):
    LAST_30_DAYS = auto()
    LAST_90_DAYS = auto()
    LAST_12_MONTHS = auto()
    FINANCIAL_YEAR = auto()
    ALL_TIME = auto()


class Coverage(ApiModel):
    property_count: int
    # With an approved stock survey of any age.
    graded_count: int
    # With no approved stock survey completed in the last five years.
    not_surveyed_count: int


class StatusCount(ApiModel):
    status: SurveyStatus
    survey_count: int


class GradeCount(ApiModel):
    grade: int
    property_count: int


class GradeDistribution(ApiModel):
    element: str
    label: str
    property_count: int
    grades: list[GradeCount]


class PriorityValue(ApiModel):
    priority: RepairPriority
    total_pence: int


class RepairValue(ApiModel):
    # The period's first day, as the survey filter takes it. None for all time.
    completed_from: date | None
    total_pence: int
    awaiting_review_pence: int
    priorities: list[PriorityValue]


class SetupProgress(ApiModel):
    has_property: bool
    has_active_rate_set: bool
    has_surveyor: bool
    has_survey: bool


class PortfolioSummary(ApiModel):
    coverage: Coverage
    status_counts: list[StatusCount]
    conditions: list[GradeDistribution]
    repair_value: RepairValue
    setup: SetupProgress


class RenewalTotal(ApiModel):
    """Costs omit the elements that have no unit cost."""

    renewal_count: int
    cost_pence: int
    # The parts whose renewal year comes from the suggested life.
    estimated_count: int
    estimated_cost_pence: int


class RenewalYear(RenewalTotal):
    year: int


class RenewalSeries(ApiModel):
    years: list[RenewalYear]
    total: RenewalTotal


class ElementRenewals(RenewalSeries):
    element: str
    label: str
    section: str
    planning_life_years: int
    unit_cost_pence: int | None


class RenewalForecast(RenewalSeries):
    coverage: Coverage
    elements: list[ElementRenewals]


class RenewalCosts(ApiModel):
    """The cost of one renewal, by element key. An omitted element has no cost."""

    unit_costs_pence: dict[ElementKey, RatePence]
