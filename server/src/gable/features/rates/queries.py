import re
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.errors import NotFoundError
from gable.core.queries import count_rows
from gable.features.rates.schemas import RateItemPage, RateItemQuery, RateSetSummary
from gable.models.enums import Role
from gable.models.rates import RateItem, RateSet
from gable.schemas.pagination import Page, PageQuery
from gable.spreadsheets.identifiers import build_identifier_key

SORT_COLUMNS = {
    "code": RateItem.code,
    "description": RateItem.description,
    "ratePence": RateItem.rate_pence,
}


async def get_rate_set(session: AsyncSession, *, caller: Caller, rate_set_id: UUID) -> RateSet:
    statement = select(RateSet).where(RateSet.id == rate_set_id, RateSet.org_id == caller.org_id)
    if caller.role == Role.SURVEYOR:
        statement = statement.where(RateSet.activated_at.is_not(None))
    rate_set = await session.scalar(statement)
    if rate_set is None:
        raise NotFoundError("not_found", "This rate set could not be found.")
    return rate_set


async def list_rate_sets(
    session: AsyncSession, *, org_id: UUID, query: PageQuery
) -> Page[RateSetSummary]:
    rate_sets = await session.scalars(
        select(RateSet)
        .where(RateSet.org_id == org_id)
        .order_by(RateSet.active.desc(), RateSet.imported_at.desc(), RateSet.id)
        .offset(query.offset)
        .limit(query.page_size)
    )
    total_count = await count_rows(session, RateSet, RateSet.org_id == org_id)
    return Page[RateSetSummary](items=rate_sets.all(), total_count=total_count)


def match_exact_code(text: str) -> ColumnElement[bool]:
    return func.ltrim(func.lower(RateItem.code), "0") == build_identifier_key(text)


async def list_rate_items(
    session: AsyncSession,
    *,
    caller: Caller,
    rate_set_id: UUID,
    query: RateItemQuery,
    is_paginated: bool,
) -> RateItemPage:
    rate_set = await get_rate_set(session, caller=caller, rate_set_id=rate_set_id)
    conditions = [RateItem.rate_set_id == rate_set.id]
    for word in re.findall(r"[^\s,:;/()-]+", query.search):
        search_text = RateItem.code + " " + RateItem.description
        conditions.append(or_(search_text.icontains(word, autoescape=True), match_exact_code(word)))

    statement = select(RateItem.__table__).where(*conditions)
    if query.search:
        statement = statement.order_by(match_exact_code(query.search.strip()).desc())
    column = SORT_COLUMNS[query.sort]
    order = column.asc() if query.direction == "asc" else column.desc()
    statement = statement.order_by(order, RateItem.code)
    if is_paginated:
        statement = statement.offset(query.offset).limit(query.page_size)

    result = await session.execute(statement)
    return RateItemPage(
        items=result.mappings().all(),
        total_count=await count_rows(session, RateItem, *conditions),
        rate_set=rate_set,
    )
