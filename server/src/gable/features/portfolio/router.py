from fastapi import APIRouter

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import DatabaseSession, SnapshotSession
from gable.features.portfolio.renewal_costs import get_unit_costs, replace_unit_costs
from gable.features.portfolio.renewals import get_forecast
from gable.features.portfolio.schemas import (
    PortfolioSummary,
    RenewalCosts,
    RenewalForecast,
    RepairPeriod,
)
from gable.features.portfolio.summary import get_summary

router = APIRouter(tags=["portfolio"])


@router.get("/portfolio/summary")
async def get_portfolio_summary(
    caller: AdminCaller,
    session: SnapshotSession,
    period: RepairPeriod = RepairPeriod.LAST_12_MONTHS,
) -> PortfolioSummary:
    return await get_summary(session, caller=caller, period=period)


@router.get("/portfolio/renewals")
async def get_renewal_forecast(caller: AdminCaller, session: SnapshotSession) -> RenewalForecast:
    return await get_forecast(session, org_id=caller.org_id)


@router.get("/renewal-costs")
async def get_renewal_costs(caller: AdminCaller, session: DatabaseSession) -> RenewalCosts:
    return RenewalCosts(unit_costs_pence=await get_unit_costs(session, org_id=caller.org_id))


@router.put("/renewal-costs")
async def replace_renewal_costs(
    caller: AdminCaller, session: DatabaseSession, body: RenewalCosts
) -> RenewalCosts:
    await replace_unit_costs(session, org_id=caller.org_id, unit_costs_pence=body.unit_costs_pence)
    return body
