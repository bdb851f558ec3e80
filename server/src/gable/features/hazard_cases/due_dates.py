"""Target periods modelled on England's Awaab's Law. Meeting them does not prove compliance."""

from datetime import UTC, date, datetime, timedelta

from holidays import country_holidays

from gable.core.clock import get_uk_date

MAKE_SAFE_HOURS = 24
TENANT_SUMMARY_WORKING_DAYS = 3
SAFETY_WORK_WORKING_DAYS = 5

BANK_HOLIDAYS = country_holidays("GB", subdiv="ENG")


def calculate_make_safe_due_time(found_at: datetime) -> datetime:
    return found_at.astimezone(UTC) + timedelta(hours=MAKE_SAFE_HOURS)


def calculate_tenant_summary_due_date(found_at: datetime) -> date:
    return BANK_HOLIDAYS.get_nth_working_day(get_uk_date(found_at), TENANT_SUMMARY_WORKING_DAYS)


def calculate_safety_work_due_date(found_at: datetime) -> date:
    return BANK_HOLIDAYS.get_nth_working_day(get_uk_date(found_at), SAFETY_WORK_WORKING_DAYS)
