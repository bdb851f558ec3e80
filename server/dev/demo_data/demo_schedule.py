"""The demo surveyor's surveys, which tables/schedule.csv fixes for every seed."""

from collections.abc import Iterator
from datetime import timedelta

from pydantic import BaseModel, ConfigDict, TypeAdapter

from dev.demo_data.properties import PropertyFields
from dev.demo_data.random_source import RandomSource
from dev.demo_data.source_tables import read_table
from dev.demo_data.survey_plans import SurveyPlan
from gable.models.accounts import User
from gable.models.enums import HazardUrgency, SurveyStatus, SurveyType


class ScheduleRow(BaseModel):
    # The extra columns are PropertyFields.
    model_config = ConfigDict(extra="allow")

    type: SurveyType
    status: SurveyStatus
    due_in_days: int
    visit_age_days: int
    instructions: str = ""
    no_access_count: int = 0
    has_severe_room: bool = False
    needs_refurbishment: bool = False
    hazard_urgency: HazardUrgency | None = None


def plan_demo_schedule(
    random: RandomSource, surveyor: User
) -> Iterator[tuple[PropertyFields, SurveyPlan]]:
    for row in read_table("schedule.csv", ScheduleRow):
        if row.visit_age_days == 0:
            visit_time = random.current_time - timedelta(hours=3)
        else:
            visit_time = random.choose_working_time(row.visit_age_days, row.visit_age_days)
        plan = SurveyPlan(
            type=row.type,
            status=row.status,
            surveyor=surveyor,
            visit_time=visit_time,
            due_date=random.get_relative_date(row.due_in_days),
            instructions=row.instructions,
            no_access_count=row.no_access_count,
            has_severe_room=row.has_severe_room,
            needs_refurbishment=row.needs_refurbishment,
            hazard_urgency=row.hazard_urgency,
        )
        yield TypeAdapter(PropertyFields).validate_python(row.model_extra), plan
