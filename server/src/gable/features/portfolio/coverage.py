from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.features.portfolio.property_conditions import build_not_surveyed_condition
from gable.features.portfolio.schemas import Coverage
from gable.models.properties import Property


async def get_coverage(session: AsyncSession, *, org_id: UUID) -> Coverage:
    result = await session.execute(
        select(
            func.count().label("property_count"),
            func.count(Property.last_stock_survey_at).label("graded_count"),
            func.count().filter(build_not_surveyed_condition()).label("not_surveyed_count"),
        ).where(Property.org_id == org_id, ~Property.deleted)
    )
    return Coverage.model_validate(result.one())
