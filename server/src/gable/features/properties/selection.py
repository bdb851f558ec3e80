from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import match_any_id
from gable.features.properties.filters import PropertyFilter, build_property_conditions
from gable.models.properties import Property
from gable.schemas.selections import Selection


class PropertySelectionFilter(PropertyFilter, extra="forbid"):
    pass


class PropertySelection(Selection[PropertySelectionFilter]):
    """The properties in `ids`, or every property that matches `filter`."""


def build_selection_conditions(
    *, org_id: UUID, selection: PropertySelection
) -> list[ColumnElement[bool]]:
    """Match the selected properties that are not deleted."""
    conditions = build_property_conditions(
        org_id=org_id, property_filter=selection.filter or PropertyFilter()
    )
    if selection.ids is not None:
        conditions.append(match_any_id(Property.id, selection.ids))
    return [*conditions, ~Property.deleted]


async def lock_selected_properties(
    session: AsyncSession, *, org_id: UUID, selection: PropertySelection
) -> list[UUID]:
    property_ids = list(
        await session.scalars(
            select(Property.id)
            .where(*build_selection_conditions(org_id=org_id, selection=selection))
            .order_by(Property.id)
            .with_for_update(key_share=True)
        )
    )
    selection.check_ids_found(found_count=len(property_ids), noun="properties")
    return property_ids
