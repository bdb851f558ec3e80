"""The columns of each export. Other systems load them by header, so headers are an interface."""

from sqlalchemy import case

from gable.features.exports.cells import Columns, convert_to_pounds, map_to_label
from gable.models.accounts import User
from gable.models.enums import DampSeverity
from gable.models.hazard_cases import HazardCase
from gable.models.properties import Property
from gable.models.records import DampFinding, ElementFinding, Hazard, RepairLine
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENTS
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS
from gable.reference_data.labels import GRADE_LABELS

ELEMENT_LABELS = {element.key: element.label for element in ELEMENTS}

PROPERTY_IDENTITY_COLUMNS: Columns = {
    "Property reference": Property.reference,
    "Address": Property.address,
    "Postcode": Property.postcode,
}

SURVEY_IDENTITY_COLUMNS: Columns = {
    "Survey type": Survey.type,
    "Survey status": Survey.status,
    "Property ID": Property.id,
    "Survey ID": Survey.id,
}

PROPERTY_COLUMNS: Columns = {
    "Property type": Property.property_type,
    "Build year": Property.build_year,
    "Bedrooms": Property.bedrooms,
    "Last stock survey at": Property.last_stock_survey_at,
    "Property ID": Property.id,
}

SURVEY_COLUMNS: Columns = {
    "Surveyor": User.display_name,
    "Due date": Survey.due_date,
    "Started at": Survey.started_at,
    "Completed at": Survey.completed_at,
    "Approved at": Survey.approved_at,
    "Cancelled at": Survey.cancelled_at,
    "No-access visits": Survey.no_access_count,
    "Repair total": convert_to_pounds(Survey.repair_total_pence),
}

REPAIR_COLUMNS: Columns = {
    "Code": RepairLine.code,
    "Description": RepairLine.description,
    "Quantity": RepairLine.quantity,
    "Unit": RepairLine.unit,
    "Unit rate": convert_to_pounds(RepairLine.unit_rate_pence),
    "Line total": convert_to_pounds(RepairLine.line_total_pence),
    "Priority": RepairLine.priority,
    "Location": RepairLine.location,
    "Notes": RepairLine.notes,
}

ELEMENT_COLUMNS: Columns = {
    "Element": map_to_label(ElementFinding.element, ELEMENT_LABELS),
    "Grade": ElementFinding.grade,
    "Condition": case(
        (ElementFinding.not_present, "Not present"),
        else_=map_to_label(ElementFinding.grade, GRADE_LABELS),
    ),
    "Remaining life (years)": ElementFinding.remaining_life_years,
    "Renewal year": ElementFinding.renewal_year,
    "Notes": ElementFinding.notes,
}

DAMP_COLUMNS: Columns = {
    "Room": DampFinding.room,
    "Severity": DampFinding.severity,
    "Suspected cause": case((DampFinding.severity != DampSeverity.NONE, DampFinding.cause)),
    "Area (m2)": DampFinding.area_m2,
    "Humidity (%)": DampFinding.humidity_pct,
    "Notes": DampFinding.notes,
}

HAZARD_COLUMNS: Columns = {
    "Hazard": map_to_label(Hazard.category, HAZARD_CATEGORY_LABELS),
    "Urgency": Hazard.urgency,
    "Likelihood": Hazard.likelihood,
    "Description": Hazard.description,
}

HAZARD_CASE_COLUMNS: Columns = {
    "Kind": HazardCase.kind,
    **HAZARD_COLUMNS,
    "Found at": HazardCase.found_at,
    "Make safe target": HazardCase.make_safe_due_at,
    "Summary target": HazardCase.tenant_summary_due_date,
    "Safety work target": HazardCase.safety_work_due_date,
    "Made safe at": HazardCase.made_safe_at,
    "Summary sent at": HazardCase.summary_sent_at,
    "Preventative work begun at": HazardCase.preventative_work_begun_at,
    "Closed at": HazardCase.closed_at,
    "Closing note": HazardCase.closing_note,
    "Case ID": HazardCase.id,
}
