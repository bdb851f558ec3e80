from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.clock import get_current_time
from gable.core.queries import count_rows, match_any_id
from gable.features.portfolio.conditions import adjust_condition_counts
from gable.features.properties.queries import get_property, list_property_surveys
from gable.features.properties.schemas import PropertyDeletionPreview
from gable.features.properties.selection import (
    PropertySelection,
    build_selection_conditions,
    lock_selected_properties,
)
from gable.features.properties.service import lock_property_surveys, publish_property_changes
from gable.features.surveys.cancellation import cancel_property_surveys
from gable.features.surveys.filters import build_open_condition
from gable.models.properties import Property
from gable.models.surveys import Survey

MAX_LISTED_OPEN_SURVEYS = 5


async def preview_deletion(
    session: AsyncSession, *, org_id: UUID, selection: PropertySelection
) -> PropertyDeletionPreview:
    conditions = build_selection_conditions(org_id=org_id, selection=selection)
    survey_conditions = [*conditions, build_open_condition()]
    return PropertyDeletionPreview(
        property_count=await count_rows(session, Property, *conditions),
        open_survey_count=await session.scalar(
            select(func.count()).select_from(Survey).join(Property).where(*survey_conditions)
        ),
        open_surveys=await list_property_surveys(
            session, *survey_conditions, limit=MAX_LISTED_OPEN_SURVEYS
        ),
    )


async def delete_property(session: AsyncSession, *, caller: Caller, property_id: UUID) -> None:
    property_ = await get_property(
        session, org_id=caller.org_id, property_id=property_id, lock=True
    )
    if not property_.deleted:
        await delete_locked_properties(session, caller=caller, property_ids=[property_id])


async def delete_selected_properties(
    session: AsyncSession, *, caller: Caller, selection: PropertySelection
) -> int:
    property_ids = await lock_selected_properties(
        session, org_id=caller.org_id, selection=selection
    )
    await delete_locked_properties(session, caller=caller, property_ids=property_ids)
    return len(property_ids)


async def delete_locked_properties(
    session: AsyncSession, *, caller: Caller, property_ids: list[UUID]
) -> None:
    await session.execute(
        update(Property)
        .where(match_any_id(Property.id, property_ids))
        .values(deleted=True, updated_at=func.now())
        .execution_options(synchronize_session=False)
    )
    # Lock order: surveys, condition counts, then change counters.
    await lock_property_surveys(session, property_ids=property_ids)
    await adjust_condition_counts(
        session, org_id=caller.org_id, property_ids=property_ids, delta=-1
    )
    await cancel_property_surveys(session, caller=caller, property_ids=property_ids)
    await publish_update(session, topic=UpdateTopic.PROPERTIES, org_id=caller.org_id)


async def restore_property(session: AsyncSession, *, org_id: UUID, property_id: UUID) -> Property:
    property_ = await get_property(session, org_id=org_id, property_id=property_id, lock=True)
    if property_.deleted:
        property_.deleted = False
        property_.updated_at = get_current_time()
        await lock_property_surveys(session, property_ids=[property_id])
        await adjust_condition_counts(session, org_id=org_id, property_ids=[property_id], delta=1)
        await publish_property_changes(session, org_id=org_id, property_ids=[property_id])
    return property_
