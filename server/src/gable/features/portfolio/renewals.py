from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.features.portfolio.coverage import get_coverage
from gable.features.portfolio.property_conditions import get_first_forecast_year
from gable.features.portfolio.renewal_costs import get_unit_costs
from gable.features.portfolio.schemas import (
    ElementRenewals,
    RenewalForecast,
    RenewalTotal,
    RenewalYear,
)
from gable.models.portfolio import ConditionCount
from gable.reference_data.elements import ELEMENTS, ELEMENTS_BY_KEY, Element

FORECAST_YEAR_COUNT = 30

# Properties due, by year and is_estimated.
DueCounts = Counter[tuple[int, bool]]


async def get_forecast(session: AsyncSession, *, org_id: UUID) -> RenewalForecast:
    first_year = get_first_forecast_year()
    years = range(first_year, first_year + FORECAST_YEAR_COUNT)
    unit_costs = await get_unit_costs(session, org_id=org_id)
    due_counts = await count_due_properties(session, org_id, years)
    elements = [
        build_element_renewals(element, years, due_counts[element.key], unit_costs.get(element.key))
        for element in ELEMENTS
    ]
    year_totals = [
        RenewalYear(year=year, **dict(sum_renewals([row.years[index] for row in elements])))
        for index, year in enumerate(years)
    ]
    return RenewalForecast(
        coverage=await get_coverage(session, org_id=org_id),
        elements=elements,
        years=year_totals,
        total=sum_renewals(year_totals),
    )


async def count_due_properties(
    session: AsyncSession, org_id: UUID, years: range
) -> defaultdict[str, DueCounts]:
    """An overdue renewal falls in the first of `years`, and each recurs by planning life."""
    key_columns = (ConditionCount.element, ConditionCount.renewal_year, ConditionCount.is_estimated)
    result = await session.execute(
        select(*key_columns, func.sum(ConditionCount.property_count))
        .where(ConditionCount.org_id == org_id)
        .group_by(*key_columns)
    )
    due_counts: defaultdict[str, DueCounts] = defaultdict(Counter)
    for element_key, renewal_year, is_estimated, property_count in result:
        planning_life_years = ELEMENTS_BY_KEY[element_key].planning_life_years
        for year in range(max(renewal_year, years.start), years.stop, planning_life_years):
            due_counts[element_key][year, is_estimated] += property_count
    return due_counts


def build_element_renewals(
    element: Element, years: range, due_counts: DueCounts, unit_cost_pence: int | None
) -> ElementRenewals:
    renewal_years = []
    for year in years:
        estimated_count = due_counts[year, True]
        renewal_count = due_counts[year, False] + estimated_count
        renewal_years.append(
            RenewalYear(
                year=year,
                renewal_count=renewal_count,
                cost_pence=renewal_count * (unit_cost_pence or 0),
                estimated_count=estimated_count,
                estimated_cost_pence=estimated_count * (unit_cost_pence or 0),
            )
        )
    return ElementRenewals(
        element=element.key,
        label=element.label,
        section=element.section,
        planning_life_years=element.planning_life_years,
        unit_cost_pence=unit_cost_pence,
        years=renewal_years,
        total=sum_renewals(renewal_years),
    )


def sum_renewals(totals: Sequence[RenewalTotal]) -> RenewalTotal:
    return RenewalTotal(
        renewal_count=sum(total.renewal_count for total in totals),
        cost_pence=sum(total.cost_pence for total in totals),
        estimated_count=sum(total.estimated_count for total in totals),
        estimated_cost_pence=sum(total.estimated_cost_pence for total in totals),
    )
