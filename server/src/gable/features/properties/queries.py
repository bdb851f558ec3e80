from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.errors import NotFoundError
from gable.core.paging import SortKey, load_page
from gable.core.queries import count_rows
from gable.features.properties.filters import build_property_conditions
from gable.features.properties.schemas import PropertyDetail, PropertyListQuery, PropertySurvey
from gable.models.accounts import User
from gable.models.portfolio import ElementCondition
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.reference_data.elements import ALL_KEYS
from gable.schemas.pagination import Page
from gable.schemas.properties import PropertySummary

SORT_COLUMNS = {
    "reference": Property.reference,
    "address": Property.address,
    "postcode": Property.postcode,
    "propertyType": Property.property_type,
    "buildYear": Property.build_year,
    "bedrooms": Property.bedrooms,
    "lastStockSurveyAt": Property.last_stock_survey_at,
}


async def list_properties(
    session: AsyncSession, *, org_id: UUID, query: PropertyListQuery
) -> Page[PropertySummary]:
    conditions = build_property_conditions(org_id=org_id, property_filter=query)
    column = SORT_COLUMNS[query.sort]
    # NULL sorts as the lowest value, so "never surveyed" precedes the oldest survey.
    sort_key = SortKey(column, query.direction == "desc", is_null_lowest=column.nullable)
    total_count = await count_rows(session, Property, *conditions)
    properties = await load_page(
        session,
        select(Property).where(*conditions),
        [sort_key, SortKey(Property.reference)],
        offset=query.offset,
        page_size=query.page_size,
        total_count=total_count,
    )
    return Page[PropertySummary](items=properties, total_count=total_count)


async def get_property(
    session: AsyncSession, *, org_id: UUID, property_id: UUID, lock: bool = False
) -> Property:
    statement = select(Property).where(Property.id == property_id, Property.org_id == org_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    property_ = await session.scalar(statement)
    if property_ is None:
        raise NotFoundError("not_found", "This property could not be found.")
    return property_


async def list_property_surveys(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[PropertySurvey]:
    result = await session.execute(
        select(Survey.__table__, Property.address, User.display_name.label("surveyor_name"))
        .join(Property, Property.id == Survey.property_id)
        .join(User, User.id == Survey.surveyor_id)
        .where(*conditions)
        .order_by(Survey.created_at.desc(), Survey.id)
        .limit(limit)
    )
    return [PropertySurvey.model_validate(row) for row in result]


async def get_property_detail(
    session: AsyncSession, *, org_id: UUID, property_id: UUID
) -> PropertyDetail:
    property_ = await get_property(session, org_id=org_id, property_id=property_id)
    conditions = await session.scalars(
        select(ElementCondition).where(ElementCondition.property_id == property_id)
    )
    return PropertyDetail(
        **dict(PropertySummary.model_validate(property_)),
        conditions=sorted(conditions, key=lambda condition: ALL_KEYS.index(condition.element)),
        surveys=await list_property_surveys(session, Survey.property_id == property_id),
    )
