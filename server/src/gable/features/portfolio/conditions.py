"""Maintains ElementCondition and ConditionCount.

Lock order: call these after locking properties and surveys, and before mark_surveys_changed.
"""

from collections.abc import Collection
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import acquire_advisory_lock, match_any_id
from gable.features.portfolio.latest_findings import select_latest_conditions
from gable.models.enums import SurveyStatus, SurveyType
from gable.models.portfolio import ConditionCount, ElementCondition
from gable.models.properties import Property
from gable.models.surveys import Survey


async def refresh_property_condition(session: AsyncSession, *, property_id: UUID) -> None:
    """Recompute the condition of the locked property `property_id` from its approved surveys."""
    result = await session.execute(
        select(Property.org_id, Property.deleted).where(Property.id == property_id)
    )
    org_id, is_deleted = result.one()
    counted_ids = [] if is_deleted else [property_id]

    await adjust_condition_counts(session, org_id=org_id, property_ids=counted_ids, delta=-1)
    await session.execute(
        delete(ElementCondition).where(ElementCondition.property_id == property_id)
    )
    await insert_property_conditions(session, property_ids=[property_id])
    await adjust_condition_counts(session, org_id=org_id, property_ids=counted_ids, delta=1)


async def insert_property_conditions(
    session: AsyncSession, *, property_ids: Collection[UUID]
) -> None:
    """Derive the condition of `property_ids`, which must have no ElementCondition rows."""
    conditions = select_latest_conditions(property_ids)
    await session.execute(
        insert(ElementCondition).from_select(conditions.selected_columns.keys(), conditions)
    )
    await session.execute(
        update(Property)
        .where(match_any_id(Property.id, property_ids))
        .values(last_stock_survey_at=select_last_stock_survey_time())
        .execution_options(synchronize_session=False)
    )


def select_last_stock_survey_time() -> ColumnElement[datetime | None]:
    return (
        select(func.max(Survey.completed_at))
        .where(
            Survey.property_id == Property.id,
            Survey.type == SurveyType.STOCK_CONDITION,
            Survey.status == SurveyStatus.APPROVED,
        )
        .scalar_subquery()
    )


async def adjust_condition_counts(
    session: AsyncSession, *, org_id: UUID, property_ids: Collection[UUID], delta: Literal[-1, 1]
) -> None:
    """Add `delta` to the count of each condition of `property_ids`: -1 on delete, 1 on restore.

    It does not read Property.deleted, so pass only properties whose flag changes.
    """
    # Two transactions that update overlapping counts in different orders would deadlock.
    await acquire_advisory_lock(session, f"condition_counts:{org_id}")

    key_names = ["org_id", "element", "grade", "renewal_year", "is_estimated"]
    key_columns = [getattr(ElementCondition, name) for name in key_names]
    statement = insert(ConditionCount).from_select(
        [*key_names, "property_count"],
        select(*key_columns, func.count() * delta)
        .where(match_any_id(ElementCondition.property_id, property_ids))
        .group_by(*key_columns),
    )
    new_count = ConditionCount.property_count + statement.excluded.property_count
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=key_names, set_={"property_count": new_count}
        )
    )
