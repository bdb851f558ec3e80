from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.core.clock import get_current_time
from gable.core.errors import ConflictError
from gable.core.queries import acquire_advisory_lock, match_any_id
from gable.features.properties.queries import get_property
from gable.features.properties.schemas import PropertyCreate, PropertyUpdate
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.spreadsheets.identifiers import build_identifier_key


async def lock_references(session: AsyncSession, *, org_id: UUID) -> None:
    """Serialize reference changes in `org_id`, so a duplicate check holds until commit."""
    await acquire_advisory_lock(session, f"property_references:{org_id}")


async def lock_property_surveys(
    session: AsyncSession, *, property_ids: Collection[UUID]
) -> Collection[UUID]:
    survey_ids = await session.scalars(
        select(Survey.id)
        .where(match_any_id(Survey.property_id, property_ids))
        .order_by(Survey.id)
        .with_for_update(key_share=True)
    )
    return survey_ids.all()


async def publish_property_changes(
    session: AsyncSession, *, org_id: UUID, property_ids: Collection[UUID]
) -> None:
    """Send the locked properties in `property_ids` to each device that holds their surveys."""
    survey_ids = await lock_property_surveys(session, property_ids=property_ids)
    await mark_surveys_changed(session, org_id=org_id, survey_ids=survey_ids)
    await publish_update(session, topic=UpdateTopic.PROPERTIES, org_id=org_id)


async def check_reference_unused(
    session: AsyncSession, *, org_id: UUID, reference_key: str, property_id: UUID | None = None
) -> None:
    owner = await session.scalar(
        select(Property).where(Property.org_id == org_id, Property.reference_key == reference_key)
    )
    if owner is None or owner.id == property_id:
        return
    message = (
        f"A deleted property, {owner.address}, has this reference. Restore it instead."
        if owner.deleted
        else f"{owner.address} already has this reference."
    )
    raise ConflictError("duplicate_reference", message, {"reference": message})


async def create_property(
    session: AsyncSession, *, org_id: UUID, fields: PropertyCreate
) -> Property:
    reference_key = build_identifier_key(fields.reference)
    await lock_references(session, org_id=org_id)
    await check_reference_unused(session, org_id=org_id, reference_key=reference_key)

    property_ = Property(
        org_id=org_id, reference_key=reference_key, **fields.model_dump(by_alias=False)
    )
    session.add(property_)
    await session.flush()
    await publish_update(session, topic=UpdateTopic.PROPERTIES, org_id=org_id)
    return property_


async def update_property(
    session: AsyncSession, *, org_id: UUID, property_id: UUID, changes: PropertyUpdate
) -> Property:
    values = changes.model_dump(by_alias=False)
    if "reference" in values:
        await lock_references(session, org_id=org_id)
    property_ = await get_property(session, org_id=org_id, property_id=property_id, lock=True)
    if "reference" in values:
        values["reference_key"] = build_identifier_key(values["reference"])
        await check_reference_unused(
            session, org_id=org_id, reference_key=values["reference_key"], property_id=property_id
        )

    # Writing reference_key blocks the foreign key check of a push that holds a survey lock.
    await lock_property_surveys(session, property_ids=[property_id])
    for name, value in values.items():
        setattr(property_, name, value)
    property_.updated_at = get_current_time()
    await publish_property_changes(session, org_id=org_id, property_ids=[property_id])
    return property_
