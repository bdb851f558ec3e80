from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.models.accounts import Organisation
from gable.models.portfolio import RenewalCost


async def get_unit_costs(session: AsyncSession, *, org_id: UUID) -> dict[str, int]:
    costs = await session.scalars(select(RenewalCost).where(RenewalCost.org_id == org_id))
    return {cost.element: cost.unit_cost_pence for cost in costs}


async def replace_unit_costs(
    session: AsyncSession, *, org_id: UUID, unit_costs_pence: Mapping[str, int]
) -> None:
    # Without the lock, two concurrent replacements would insert the same keys.
    await session.get_one(Organisation, org_id, with_for_update={"key_share": True})
    await session.execute(delete(RenewalCost).where(RenewalCost.org_id == org_id))
    session.add_all(
        RenewalCost(org_id=org_id, element=element, unit_cost_pence=unit_cost_pence)
        for element, unit_cost_pence in unit_costs_pence.items()
    )
    await publish_update(session, topic=UpdateTopic.RENEWAL_COSTS, org_id=org_id)
