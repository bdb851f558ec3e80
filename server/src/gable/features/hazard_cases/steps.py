"""The three steps of a case, and the order in which their targets expire."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, case, cast, func

from gable.core.clock import UK_TIME_ZONE, get_uk_date, get_uk_day_start
from gable.features.hazard_cases.schemas import HazardCaseStep
from gable.models.hazard_cases import HazardCase


def list_steps(hazard_case: HazardCase) -> list[HazardCaseStep]:
    due_at, due_date = hazard_case.make_safe_due_at, hazard_case.safety_work_due_date
    # A hazard that has been both significant and an emergency keeps the earlier target.
    if due_at and due_date and due_date < get_uk_date(due_at):
        due_at = None
    return [
        HazardCaseStep(
            name="madeSafe",
            due_at=due_at,
            due_date=None if due_at else due_date,
            completed_at=hazard_case.made_safe_at,
        ),
        HazardCaseStep(
            name="summarySent",
            due_at=None,
            due_date=hazard_case.tenant_summary_due_date,
            completed_at=hazard_case.summary_sent_at,
        ),
        HazardCaseStep(
            name="preventativeWorkBegun",
            due_at=None,
            due_date=due_date,
            completed_at=hazard_case.preventative_work_begun_at,
        ),
    ]


def get_deadline(step: HazardCaseStep) -> datetime | None:
    return get_uk_day_start(step.due_date + timedelta(days=1)) if step.due_date else step.due_at


def find_next_step(steps: Sequence[HazardCaseStep]) -> HazardCaseStep | None:
    deadlines = [
        (deadline, index)
        for index, step in enumerate(steps)
        if step.completed_at is None and (deadline := get_deadline(step))
    ]
    return steps[min(deadlines)[1]] if deadlines else None


def build_day_end(day: SQLColumnExpression[date | None]) -> ColumnElement[datetime]:
    return func.timezone(UK_TIME_ZONE.key, cast(day, DateTime) + timedelta(days=1))


def build_next_deadline() -> ColumnElement[datetime]:
    """Build the SQL sort key that equals the deadline of find_next_step."""
    summary_deadline = build_day_end(HazardCase.tenant_summary_due_date)
    work_deadline = build_day_end(HazardCase.safety_work_due_date)
    make_safe_deadline = func.least(HazardCase.make_safe_due_at, work_deadline)
    return func.least(
        case((HazardCase.made_safe_at.is_(None), make_safe_deadline)),
        case((HazardCase.summary_sent_at.is_(None), summary_deadline)),
        case((HazardCase.preventative_work_begun_at.is_(None), work_deadline)),
    )
