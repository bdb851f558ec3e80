from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.live_updates import UpdateTopic, publish_update
from gable.core.clock import get_current_time
from gable.core.errors import ConflictError
from gable.features.rates.queries import get_rate_set
from gable.models.accounts import User
from gable.models.enums import Role
from gable.models.rates import RateSet


async def lock_rate_sets(session: AsyncSession, *, org_id: UUID) -> None:
    await session.execute(
        select(RateSet.id)
        .where(RateSet.org_id == org_id)
        .order_by(RateSet.id)
        .with_for_update(key_share=True)
    )


async def activate_rate_set(session: AsyncSession, *, caller: Caller, rate_set_id: UUID) -> RateSet:
    await lock_rate_sets(session, org_id=caller.org_id)
    rate_set = await get_rate_set(session, caller=caller, rate_set_id=rate_set_id)
    await session.execute(
        update(RateSet).where(RateSet.org_id == caller.org_id, RateSet.active).values(active=False)
    )
    rate_set.active = True
    rate_set.activated_at = rate_set.activated_at or get_current_time()

    surveyor_ids = await session.scalars(
        select(User.id).where(User.org_id == caller.org_id, User.role == Role.SURVEYOR, User.active)
    )
    await publish_update(
        session, topic=UpdateTopic.RATES, org_id=caller.org_id, user_ids=surveyor_ids
    )
    return rate_set


async def delete_rate_set(session: AsyncSession, *, caller: Caller, rate_set_id: UUID) -> None:
    await lock_rate_sets(session, org_id=caller.org_id)
    rate_set = await get_rate_set(session, caller=caller, rate_set_id=rate_set_id)
    if rate_set.activated_at is not None:
        raise ConflictError(
            "rate_set_activated", "This rate set has been activated, so it cannot be discarded."
        )
    await session.delete(rate_set)
    await publish_update(session, topic=UpdateTopic.RATES, org_id=caller.org_id)
