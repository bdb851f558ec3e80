"""Decides which surveys a property has: about 30 findings and 5 repair lines for each."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dev.demo_data.organisation import DemoOrganisation
from dev.demo_data.random_source import RandomSource
from gable.models.accounts import User
from gable.models.enums import HazardUrgency, SurveyStatus, SurveyType

# Type, probability, and minimum and maximum age in days.
APPROVED_SURVEY_DISTRIBUTION = (
    (SurveyType.STOCK_CONDITION, 0.47, 1900, 3000),
    (SurveyType.STOCK_CONDITION, 0.78, 8, 1800),
    (SurveyType.REPAIRS, 0.25, 8, 1100),
    (SurveyType.DAMP_MOULD, 0.1, 8, 1100),
)
UNAPPROVED_SURVEY_PROBABILITY = 0.08
UNAPPROVED_STATUS_WEIGHTS = {
    SurveyStatus.ASSIGNED: 142,
    SurveyStatus.IN_PROGRESS: 18,
    SurveyStatus.COMPLETED: 27,
    SurveyStatus.RETURNED: 4,
}
UNAPPROVED_TYPE_WEIGHTS = {
    SurveyType.STOCK_CONDITION: 5,
    SurveyType.REPAIRS: 2,
    SurveyType.DAMP_MOULD: 3,
}
INSTRUCTIONS = {
    SurveyType.STOCK_CONDITION: "Check the kitchen and bathroom for next year's programme.",
    SurveyType.REPAIRS: "Price everything needed before the next tenancy.",
    SurveyType.DAMP_MOULD: "The tenant reports mould that comes back after cleaning.",
}


@dataclass(frozen=True)
class SurveyPlan:
    type: SurveyType
    status: SurveyStatus
    surveyor: User
    # When the survey starts. Its assignment and no-access visits precede this.
    visit_time: datetime
    due_date: date
    instructions: str = ""
    no_access_count: int = 0
    is_cancelled: bool = False
    was_returned: bool = False
    has_severe_room: bool = False
    # Poor elements are priced as whole renewals, which gives a large total.
    needs_refurbishment: bool = False
    # Adds an electrical hazard to the survey itself.
    hazard_urgency: HazardUrgency | None = None


def plan_approved_surveys(
    random: RandomSource, organisation: DemoOrganisation
) -> Iterator[SurveyPlan]:
    for survey_type, probability, min_age_days, max_age_days in APPROVED_SURVEY_DISTRIBUTION:
        if random.choose_boolean(probability):
            visit_time = random.choose_working_time(min_age_days, max_age_days)
            yield plan_approved_survey(random, organisation, survey_type, visit_time)


def plan_previous_stock_survey(random: RandomSource, organisation: DemoOrganisation) -> SurveyPlan:
    visit_time = random.choose_working_time(1500, 1950)
    return plan_approved_survey(random, organisation, SurveyType.STOCK_CONDITION, visit_time)


def plan_approved_survey(
    random: RandomSource,
    organisation: DemoOrganisation,
    survey_type: SurveyType,
    visit_time: datetime,
) -> SurveyPlan:
    surveyor = random.choice(organisation.other_surveyors)
    if (random.current_time - visit_time).days > 600 and random.choose_boolean(0.02):
        surveyor = organisation.deactivated_surveyor
    return SurveyPlan(
        type=survey_type,
        status=SurveyStatus.APPROVED,
        surveyor=surveyor,
        visit_time=visit_time,
        due_date=visit_time.date() + timedelta(days=random.randint(-2, 7)),
        no_access_count=random.choose_weighted({0: 90, 1: 8, 2: 2}),
        was_returned=random.choose_boolean(0.06),
    )


def plan_unapproved_surveys(
    random: RandomSource, organisation: DemoOrganisation
) -> Iterator[SurveyPlan]:
    if not random.choose_boolean(UNAPPROVED_SURVEY_PROBABILITY):
        return
    survey_type = random.choose_weighted(UNAPPROVED_TYPE_WEIGHTS)
    status = random.choose_weighted(UNAPPROVED_STATUS_WEIGHTS)
    is_assigned = status == SurveyStatus.ASSIGNED
    yield SurveyPlan(
        type=survey_type,
        status=status,
        surveyor=random.choice(organisation.other_surveyors),
        visit_time=random.choose_working_time(1, 7),
        due_date=random.get_relative_date(random.randint(-4, 42 if is_assigned else 7)),
        instructions=INSTRUCTIONS[survey_type] if random.choose_boolean(0.3) else "",
        no_access_count=random.choose_weighted({0: 86, 1: 9, 2: 4, 3: 1}),
        is_cancelled=is_assigned and random.choose_boolean(0.04),
        was_returned=status == SurveyStatus.COMPLETED and random.choose_boolean(0.2),
        has_severe_room=random.choose_boolean(0.35),
    )
