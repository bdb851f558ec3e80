from datetime import timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, exists
from sqlalchemy.sql.selectable import Exists

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.core.clock import get_current_time, get_uk_date, get_uk_day_start
from gable.models.enums import OPEN_STATUSES, RepairPriority, SurveyStatus, SurveyType
from gable.models.properties import Property, match_property_search
from gable.models.surveys import PRIORITY_TOTAL_COLUMNS, Survey
from gable.models.sync import RejectedRecord
from gable.schemas.base import ApiModel
from gable.schemas.fields import CalendarDate, ShortText


class SurveyFilter(ApiModel):
    """Date ranges include both ends, in UK time. An empty `status` matches every status."""

    search: ShortText = ""
    type: SurveyType | None = None
    status: list[SurveyStatus] = Field(default=[], max_length=len(SurveyStatus))
    surveyor_id: UUID | None = None
    property_id: UUID | None = None
    due_from: CalendarDate | None = None
    due_to: CalendarDate | None = None
    completed_from: CalendarDate | None = None
    completed_to: CalendarDate | None = None
    repair_priority: RepairPriority | None = None
    overdue: bool = False
    no_access: bool = False
    cancelled: bool = False
    has_rejected_records: bool = False

    @property
    def hides_deleted_properties(self) -> bool:
        return not (self.cancelled or self.has_rejected_records or self.property_id)


def build_open_condition() -> ColumnElement[bool]:
    return and_(Survey.status.in_(OPEN_STATUSES), Survey.cancelled_at.is_(None))


def build_rejected_records_condition() -> Exists:
    return exists().where(RejectedRecord.survey_id == Survey.id, ~RejectedRecord.dismissed)


def match_property(*conditions: ColumnElement[bool]) -> Exists:
    return exists().where(Property.id == Survey.property_id, *conditions).correlate(Survey)


def build_archived_condition() -> Exists:
    """Match the approved surveys of deleted properties. Any other survey still needs an action."""
    # With the status inside the subquery, its negation is still planned as an anti-join.
    return match_property(Property.deleted.expression, Survey.status == SurveyStatus.APPROVED)


def build_survey_conditions(
    caller: Caller, survey_filter: SurveyFilter
) -> list[ColumnElement[bool]]:
    """Build the conditions on Survey, including the scope of `caller`. They require no join."""
    conditions = build_filter_conditions(caller, survey_filter)
    if survey_filter.hides_deleted_properties:
        conditions.append(~build_archived_condition())
    return conditions


def build_reporting_conditions(
    caller: Caller, survey_filter: SurveyFilter
) -> list[ColumnElement[bool]]:
    """Build the conditions for figures and exports, which omit a deleted property in any status."""
    conditions = build_filter_conditions(caller, survey_filter)
    if survey_filter.hides_deleted_properties:
        conditions.append(~match_property(Property.deleted.expression))
    return conditions


def build_filter_conditions(
    caller: Caller, survey_filter: SurveyFilter
) -> list[ColumnElement[bool]]:
    """Build the same conditions as build_survey_conditions, but include deleted properties."""
    conditions = [
        build_survey_scope(caller),
        *build_cancellation_conditions(survey_filter),
        *build_date_conditions(survey_filter),
    ]
    if survey_filter.search:
        conditions.append(match_property(match_property_search(survey_filter.search)))
    if survey_filter.type:
        conditions.append(Survey.type == survey_filter.type)
    if survey_filter.status:
        conditions.append(Survey.status.in_(survey_filter.status))
    if survey_filter.surveyor_id:
        conditions.append(Survey.surveyor_id == survey_filter.surveyor_id)
    if survey_filter.property_id:
        conditions.append(Survey.property_id == survey_filter.property_id)
    if survey_filter.repair_priority:
        conditions.append(PRIORITY_TOTAL_COLUMNS[survey_filter.repair_priority].is_not(None))
    if survey_filter.no_access:
        conditions.append(Survey.no_access_count > 0)
    if survey_filter.has_rejected_records:
        conditions.append(build_rejected_records_condition())
    return conditions


def build_cancellation_conditions(survey_filter: SurveyFilter) -> list[ColumnElement[bool]]:
    if survey_filter.cancelled:
        return [Survey.cancelled_at.is_not(None)]
    # A rejected record can be a hazard, so no cancellation or deletion hides it.
    return [] if survey_filter.has_rejected_records else [Survey.cancelled_at.is_(None)]


def build_date_conditions(survey_filter: SurveyFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if survey_filter.due_from:
        conditions.append(Survey.due_date >= survey_filter.due_from)
    if survey_filter.due_to:
        conditions.append(Survey.due_date <= survey_filter.due_to)
    if survey_filter.completed_from:
        conditions.append(Survey.completed_at >= get_uk_day_start(survey_filter.completed_from))
    if survey_filter.completed_to:
        next_day = survey_filter.completed_to + timedelta(days=1)
        conditions.append(Survey.completed_at < get_uk_day_start(next_day))
    if survey_filter.overdue:
        conditions += [build_open_condition(), Survey.due_date < get_uk_date(get_current_time())]
    return conditions
