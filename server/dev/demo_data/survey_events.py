from datetime import timedelta

from dev.demo_data.record_writer import Parent, RecordWriter
from dev.demo_data.survey_plans import SurveyPlan
from gable.change_tracking.survey_history import NewSurveyEvent
from gable.models.enums import (
    NoAccessReason,
    PhotoParentType,
    SurveyEventKind,
    SurveyStatus,
    SurveyType,
)
from gable.models.records import NoAccessVisit
from gable.reference_data.labels import NO_ACCESS_REASON_LABELS

NO_ACCESS_NOTES = {
    NoAccessReason.NOBODY_HOME: "Left a card.",
    NoAccessReason.REFUSED: "The tenant is unwell and asked for another day.",
}
RETURN_COMMENTS = {
    SurveyType.STOCK_CONDITION: "Recheck roof. The grade does not match last year's repair.",
    SurveyType.REPAIRS: "Please check the quantities against your measurements.",
    SurveyType.DAMP_MOULD: "Please check the cause, and say whether the fans work.",
}
CANCELLATION_REASON = "The tenant is moving out. Survey it when it is empty."


def build_events_before_start(writer: RecordWriter, plan: SurveyPlan) -> list[NewSurveyEvent]:
    assigned_at = plan.visit_time - timedelta(weeks=plan.no_access_count + 1, minutes=35)
    comment = f"To {plan.surveyor.display_name}"
    events = [
        NewSurveyEvent(writer.survey_id, SurveyEventKind.ASSIGNED, comment, assigned_at),
        *add_no_access_visits(writer, plan),
    ]
    if plan.is_cancelled:
        kind = SurveyEventKind.CANCELLED
        events.append(NewSurveyEvent(writer.survey_id, kind, CANCELLATION_REASON, plan.visit_time))
    return events


def add_no_access_visits(writer: RecordWriter, plan: SurveyPlan) -> list[NewSurveyEvent]:
    """Add a visit in each of the weeks before plan.visit_time, and return their events."""
    events = []
    for week_count in range(plan.no_access_count, 0, -1):
        writer.record_time = plan.visit_time - timedelta(weeks=week_count)
        reason = writer.random.choose_weighted(
            {NoAccessReason.NOBODY_HOME: 4, NoAccessReason.REFUSED: 1}
        )
        visit_id = writer.add_record(NoAccessVisit, reason=reason, notes=NO_ACCESS_NOTES[reason])
        label = NO_ACCESS_REASON_LABELS[reason]
        events.append(
            NewSurveyEvent(writer.survey_id, SurveyEventKind.NO_ACCESS, label, writer.record_time)
        )
        if reason == NoAccessReason.NOBODY_HOME:
            parent = Parent(PhotoParentType.NO_ACCESS, visit_id)
            writer.add_optional_photo(parent, scene="front_door", caption="No answer")
    return events


def list_status_changes(plan: SurveyPlan) -> list[SurveyEventKind]:
    completion = [SurveyEventKind.STARTED, SurveyEventKind.COMPLETED]
    first_attempt = [*completion, SurveyEventKind.RETURNED] if plan.was_returned else []
    match plan.status:
        case SurveyStatus.ASSIGNED:
            return []
        case SurveyStatus.IN_PROGRESS:
            return [SurveyEventKind.STARTED]
        case SurveyStatus.RETURNED:
            return [*completion, SurveyEventKind.RETURNED]
        case SurveyStatus.COMPLETED:
            return [*first_attempt, *completion]
        case SurveyStatus.APPROVED:
            return [*first_attempt, *completion, SurveyEventKind.APPROVED]


def build_status_events(writer: RecordWriter, plan: SurveyPlan) -> list[NewSurveyEvent]:
    """Start the survey at plan.visit_time, and put each later change after its last record."""
    events: list[NewSurveyEvent] = []
    time = writer.record_time
    for kind in list_status_changes(plan):
        comment = RETURN_COMMENTS[plan.type] if kind == SurveyEventKind.RETURNED else ""
        events.append(
            NewSurveyEvent(writer.survey_id, kind, comment, time if events else plan.visit_time)
        )
        time += timedelta(minutes=writer.random.randint(5, 50))
    return events
