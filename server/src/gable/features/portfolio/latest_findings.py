from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, case, cast, extract, func, or_, select
from sqlalchemy.dialects.postgresql import array

from gable.core.clock import UK_TIME_ZONE
from gable.core.queries import match_any_id
from gable.models.enums import SurveyStatus
from gable.models.records import ElementFinding
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENTS
from gable.reference_data.labels import GRADE_LABELS


def build_suggested_life() -> ColumnElement[int]:
    lives_by_element = {
        element.key: array([element.get_suggested_life(grade) for grade in GRADE_LABELS])
        for element in ELEMENTS
    }
    return case(
        {key: lives[ElementFinding.grade] for key, lives in lives_by_element.items()},
        value=ElementFinding.element,
    )


def select_latest_conditions(property_ids: Collection[UUID]) -> Select[*tuple[Any, ...]]:
    """Select the ElementCondition rows of `property_ids` from their approved surveys' findings."""
    survey_year = cast(
        extract("year", func.timezone(UK_TIME_ZONE.key, Survey.completed_at)), Integer
    )
    recorded_year = func.coalesce(
        ElementFinding.renewal_year, survey_year + ElementFinding.remaining_life_years
    )
    renewal_year = func.coalesce(recorded_year, survey_year + build_suggested_life())
    recency_rank = func.row_number().over(
        partition_by=(Survey.property_id, ElementFinding.element),
        order_by=(Survey.completed_at.desc(), Survey.id.desc()),
    )
    findings = (
        select(
            recency_rank.label("recency_rank"),
            Survey.property_id,
            Survey.org_id,
            Survey.completed_at,
            ElementFinding.survey_id,
            ElementFinding.element,
            ElementFinding.grade,
            renewal_year.label("renewal_year"),
            recorded_year.is_(None).label("is_estimated"),
        )
        .join_from(Survey, ElementFinding)
        .where(
            match_any_id(Survey.property_id, property_ids),
            Survey.status == SurveyStatus.APPROVED,
            ~ElementFinding.deleted,
            or_(ElementFinding.grade.is_not(None), ElementFinding.not_present),
        )
        .subquery()
    )
    rank_column, *condition_columns = findings.c
    # A Not present finding is ranked and then dropped, which clears an older grade.
    return select(*condition_columns).where(rank_column == 1, findings.c.grade.is_not(None))
