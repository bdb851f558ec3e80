from sqlalchemy import ColumnElement, and_, any_, exists, select
from sqlalchemy.orm import aliased

from gable.models.enums import DampSeverity
from gable.models.hazard_cases import HazardCase, HazardCaseKind
from gable.models.properties import Property
from gable.models.records import DampFinding
from gable.models.surveys import Survey


def build_severe_damp_case_condition() -> ColumnElement[bool]:
    """Build the condition on HazardCase: it is open, and one of its rooms is still severe."""
    return and_(
        HazardCase.kind == HazardCaseKind.SEVERE_DAMP,
        HazardCase.closed_at.is_(None),
        exists().where(
            DampFinding.survey_id == HazardCase.survey_id,
            DampFinding.id == any_(HazardCase.damp_finding_ids),
            DampFinding.severity == DampSeverity.SEVERE,
            ~DampFinding.deleted,
        ),
    )


def build_severe_damp_condition() -> ColumnElement[bool]:
    """Build the condition on Property: it has a room now rated severe, whose case is open."""
    # The alias prevents correlation with an enclosing query that also selects from Survey.
    survey = aliased(Survey)
    return Property.id.in_(
        select(survey.property_id)
        .join(HazardCase, HazardCase.survey_id == survey.id)
        .where(build_severe_damp_case_condition())
    )
