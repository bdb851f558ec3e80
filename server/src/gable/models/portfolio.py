from datetime import datetime

from sqlalchemy import Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, OrganisationId, Pence, PropertyId, SurveyId


class ElementCondition(Base):
    """An element's grade in the most recently completed, approved survey of its property."""

    __tablename__ = "element_conditions"
    __table_args__ = (
        Index(
            None,
            "org_id",
            "element",
            "grade",
            postgresql_include=["property_id", "renewal_year"],
        ),
    )

    property_id: Mapped[PropertyId] = mapped_column(primary_key=True)
    element: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[OrganisationId]
    survey_id: Mapped[SurveyId]
    completed_at: Mapped[datetime]
    grade: Mapped[int] = mapped_column(SmallInteger)
    renewal_year: Mapped[int] = mapped_column(SmallInteger)
    # True when renewal_year comes from the suggested life, not from the surveyor.
    is_estimated: Mapped[bool]


class ConditionCount(Base):
    """ElementCondition rows of properties that are not deleted, counted by group."""

    __tablename__ = "condition_counts"

    org_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    element: Mapped[str] = mapped_column(primary_key=True)
    grade: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    renewal_year: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    is_estimated: Mapped[bool] = mapped_column(primary_key=True)
    property_count: Mapped[int]


class RenewalCost(Base):
    __tablename__ = "renewal_costs"

    org_id: Mapped[OrganisationId] = mapped_column(primary_key=True)
    element: Mapped[str] = mapped_column(primary_key=True)
    unit_cost_pence: Mapped[Pence]
