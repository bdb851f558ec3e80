from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_uk_date(timestamp: datetime) -> date:
    return timestamp.astimezone(UK_TIME_ZONE).date()


def get_uk_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, UK_TIME_ZONE)
