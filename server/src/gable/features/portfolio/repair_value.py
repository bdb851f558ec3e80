from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.clock import get_current_time, get_uk_date
from gable.features.portfolio.schemas import PriorityValue, RepairPeriod, RepairValue
from gable.features.surveys.filters import SurveyFilter, build_reporting_conditions
from gable.models.enums import SurveyStatus
from gable.models.surveys import PRIORITY_TOTAL_COLUMNS, Survey

FINANCIAL_YEAR_START_MONTH = 4


def get_period_start(period: RepairPeriod, today: date) -> date | None:
    """Return the first day of `period`, whose last day is `today`."""
    match period:
        case RepairPeriod.LAST_30_DAYS:
            return today - timedelta(days=29)
        case RepairPeriod.LAST_90_DAYS:
            return today - timedelta(days=89)
        case RepairPeriod.LAST_12_MONTHS:
            return today - timedelta(days=364)
        case RepairPeriod.FINANCIAL_YEAR:
            start = date(today.year, FINANCIAL_YEAR_START_MONTH, 1)
            return start if start <= today else start.replace(year=today.year - 1)
        case RepairPeriod.ALL_TIME:
            return None


async def get_repair_value(
    session: AsyncSession, *, caller: Caller, period: RepairPeriod
) -> RepairValue:
    survey_filter = SurveyFilter(
        status=[SurveyStatus.COMPLETED, SurveyStatus.APPROVED],
        completed_from=get_period_start(period, get_uk_date(get_current_time())),
    )
    result = await session.execute(
        select(
            func.sum(Survey.repair_total_pence).filter(Survey.status == SurveyStatus.COMPLETED),
            *(func.sum(column) for column in PRIORITY_TOTAL_COLUMNS.values()),
        ).where(*build_reporting_conditions(caller, survey_filter))
    )
    awaiting_review_pence, *priority_totals = (int(total or 0) for total in result.one())
    return RepairValue(
        completed_from=survey_filter.completed_from,
        total_pence=sum(priority_totals),
        awaiting_review_pence=awaiting_review_pence,
        priorities=[
            PriorityValue(priority=priority, total_pence=total_pence)
            for priority, total_pence in zip(PRIORITY_TOTAL_COLUMNS, priority_totals, strict=True)
        ],
    )
