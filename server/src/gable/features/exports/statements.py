from gable.authorization.caller import Caller
from gable.features.exports.cells import Columns, ExportStatement, select_cells
from gable.features.exports.columns import (
    HAZARD_CASE_COLUMNS,
    PROPERTY_COLUMNS,
    PROPERTY_IDENTITY_COLUMNS,
    REPAIR_COLUMNS,
    SURVEY_COLUMNS,
    SURVEY_IDENTITY_COLUMNS,
)
from gable.features.hazard_cases.queries import build_case_conditions
from gable.features.hazard_cases.schemas import HazardCaseFilter
from gable.features.hazard_cases.summaries import CASE_ORDER, CASES_WITH_PROPERTIES
from gable.features.properties.filters import PropertyFilter, build_property_conditions
from gable.features.surveys.filters import SurveyFilter, build_reporting_conditions
from gable.models.accounts import User
from gable.models.enums import SurveyStatus
from gable.models.hazard_cases import HazardCase
from gable.models.properties import Property
from gable.models.records import Hazard, RepairLine, SurveyRecord
from gable.models.surveys import Survey


def select_from_surveys(
    columns: Columns, caller: Caller, survey_filter: SurveyFilter
) -> ExportStatement:
    return (
        select_cells(PROPERTY_IDENTITY_COLUMNS | columns | SURVEY_IDENTITY_COLUMNS)
        .select_from(Property)
        .join(Survey, Survey.property_id == Property.id)
        # Property.org_id lets the (org_id, reference) index return the first rows without a sort.
        .where(Property.org_id == caller.org_id, *build_reporting_conditions(caller, survey_filter))
        .order_by(Property.reference, Survey.created_at, Survey.id)
    )


def select_surveys(caller: Caller, survey_filter: SurveyFilter) -> ExportStatement:
    statement = select_from_surveys(SURVEY_COLUMNS, caller, survey_filter)
    return statement.join(User, User.id == Survey.surveyor_id)


def select_records(
    model: type[SurveyRecord], columns: Columns, caller: Caller, survey_filter: SurveyFilter
) -> ExportStatement:
    author_columns: Columns = {"Surveyor": User.display_name, "Recorded at": model.recorded_at}
    return (
        select_from_surveys(columns | author_columns, caller, survey_filter)
        .add_columns(model.id.label("Record ID"))
        .join(model, model.survey_id == Survey.id)
        .join(User, User.id == model.surveyor_id)
        .where(~model.deleted)
        .order_by(model.recorded_at, model.id)
    )


def select_repairs(caller: Caller, survey_filter: SurveyFilter) -> ExportStatement:
    statement = select_records(RepairLine, REPAIR_COLUMNS, caller, survey_filter)
    if not survey_filter.status:
        statement = statement.where(Survey.status == SurveyStatus.APPROVED)
    if survey_filter.repair_priority:
        statement = statement.where(RepairLine.priority == survey_filter.repair_priority)
    return statement


def select_properties(caller: Caller, property_filter: PropertyFilter) -> ExportStatement:
    return (
        select_cells(PROPERTY_IDENTITY_COLUMNS | PROPERTY_COLUMNS)
        .where(*build_property_conditions(org_id=caller.org_id, property_filter=property_filter))
        .order_by(Property.reference)
    )


def select_hazard_cases(caller: Caller, case_filter: HazardCaseFilter) -> ExportStatement:
    return (
        select_cells(PROPERTY_IDENTITY_COLUMNS | HAZARD_CASE_COLUMNS | SURVEY_IDENTITY_COLUMNS)
        .select_from(CASES_WITH_PROPERTIES)
        .outerjoin(Hazard, Hazard.id == HazardCase.hazard_id)
        .where(*build_case_conditions(org_id=caller.org_id, case_filter=case_filter))
        .order_by(*CASE_ORDER)
    )
