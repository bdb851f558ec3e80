from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.queries import count_rows, enable_plan_reuse, match_any_id
from gable.features.bulk_work.limits import MAX_BULK_SURVEY_COUNT, check_survey_count
from gable.features.bulk_work.schemas import BulkAssignment, BulkAssignmentResult
from gable.features.properties.selection import build_selection_conditions, lock_selected_properties
from gable.features.surveys.creation import insert_surveys
from gable.features.surveys.filters import build_open_condition
from gable.models.properties import Property
from gable.models.surveys import Survey


async def assign_surveys(
    session: AsyncSession, *, caller: Caller, assignment: BulkAssignment
) -> BulkAssignmentResult:
    conditions = build_selection_conditions(org_id=caller.org_id, selection=assignment.selection)
    has_open_survey = exists().where(
        Survey.property_id == Property.id, Survey.type == assignment.type, build_open_condition()
    )
    # Counting first refuses an oversized selection without locking it.
    check_survey_count(await count_rows(session, Property, *conditions, ~has_open_survey))

    locked_ids = await lock_selected_properties(
        session, org_id=caller.org_id, selection=assignment.selection
    )

    # Only a statement that starts after the lock sees the surveys of a concurrent assignment.
    locked = (
        select(Property).where(match_any_id(Property.id, locked_ids)).order_by(Property.reference)
    )
    skipped_properties = await session.scalars(
        locked.where(has_open_survey).limit(MAX_BULK_SURVEY_COUNT)
    )
    properties = await session.scalars(locked.where(~has_open_survey))
    await enable_plan_reuse(session)
    survey_ids = await insert_surveys(
        session, caller=caller, properties=properties.all(), assignment=assignment
    )
    return BulkAssignmentResult(
        created_count=len(survey_ids),
        skipped_count=len(locked_ids) - len(survey_ids),
        skipped_properties=skipped_properties.all(),
    )
