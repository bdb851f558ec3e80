from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.errors import NotFoundError
from gable.features.rates.schemas import RateItemPage
from gable.models.enums import Role
from gable.models.rates import RateItem, RateSet


async def get_rate_set(session: AsyncSession, *, caller: Caller, rate_set_id: UUID) -> RateSet:
    statement = select(RateSet).where(RateSet.id == rate_set_id, RateSet.org_id == caller.org_id)
    if caller.role == Role.SURVEYOR:
        statement = statement.where(RateSet.activated_at.is_not(None))
    rate_set = await session.scalar(statement)
    if rate_set is None:
        raise NotFoundError("not_found", "This rate set could not be found.")
    return rate_set


async def list_rate_items(
    session: AsyncSession, *, caller: Caller, rate_set_id: UUID
) -> RateItemPage:
    rate_set = await get_rate_set(session, caller=caller, rate_set_id=rate_set_id)
    result = await session.execute(
        select(RateItem.__table__)
        .where(RateItem.rate_set_id == rate_set.id)
        .order_by(RateItem.code)
    )
    return RateItemPage(
        items=result.mappings().all(), total_count=rate_set.item_count, rate_set=rate_set
    )
