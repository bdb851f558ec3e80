from datetime import UTC, date, datetime

import pytest

from gable.core.clock import UK_TIME_ZONE
from gable.features.hazard_cases.due_dates import (
    calculate_make_safe_due_time,
    calculate_safety_work_due_date,
    calculate_tenant_summary_due_date,
)


@pytest.mark.parametrize(
    ("visit_time", "expected_summary_date", "expected_work_date"),
    [
        pytest.param("2026-12-23T10:00Z", date(2026, 12, 30), date(2027, 1, 4), id="Christmas"),
        pytest.param("2027-03-25T10:00Z", date(2027, 4, 1), date(2027, 4, 5), id="Easter"),
        pytest.param("2027-01-09T10:00Z", date(2027, 1, 13), date(2027, 1, 15), id="Saturday"),
        pytest.param("2026-06-08T23:30Z", date(2026, 6, 12), date(2026, 6, 16), id="00:30 BST"),
    ],
)
def test_due_dates_count_english_working_days(
    visit_time, expected_summary_date, expected_work_date
):
    found_at = datetime.fromisoformat(visit_time)

    assert calculate_tenant_summary_due_date(found_at) == expected_summary_date
    assert calculate_safety_work_due_date(found_at) == expected_work_date


def test_make_safe_period_is_24_elapsed_hours_when_clocks_go_back():
    found_at = datetime(2026, 10, 24, 12, tzinfo=UK_TIME_ZONE)

    assert calculate_make_safe_due_time(found_at) == datetime(2026, 10, 25, 11, tzinfo=UTC)
