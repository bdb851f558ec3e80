from datetime import date

import pytest

from gable.features.portfolio.repair_value import get_period_start
from tests.support.portfolio import get_past_time, get_repair_value


async def create_priced_survey(builder, status="approved", age_days=1, **fields):
    return await builder.create_survey(
        status=status,
        completed_at=get_past_time(age_days),
        repair_total_pence=4250,
        urgent_total_pence=250,
        routine_total_pence=4000,
        **fields,
    )


async def test_sums_each_priority(admin_client, builder):
    await create_priced_survey(builder)
    await create_priced_survey(builder)

    assert (await get_repair_value(admin_client))["priorities"] == [
        {"priority": "emergency", "totalPence": 0},
        {"priority": "urgent", "totalPence": 500},
        {"priority": "routine", "totalPence": 8000},
        {"priority": "planned", "totalPence": 0},
    ]


async def test_shows_the_part_that_awaits_review(admin_client, builder):
    await create_priced_survey(builder, status="approved")
    await create_priced_survey(builder, status="completed")

    repair_value = await get_repair_value(admin_client)

    assert (repair_value["totalPence"], repair_value["awaitingReviewPence"]) == (8500, 4250)


async def test_omits_a_returned_survey(admin_client, builder):
    await create_priced_survey(builder, status="returned")

    assert (await get_repair_value(admin_client))["totalPence"] == 0


async def test_omits_a_cancelled_survey(admin_client, builder):
    await create_priced_survey(builder, status="completed", cancelled_at=get_past_time(1))

    assert (await get_repair_value(admin_client))["totalPence"] == 0


@pytest.mark.parametrize(
    ("params", "survey_count"),
    [
        ({"period": "last_30_days"}, 1),
        ({"period": "last_90_days"}, 2),
        ({}, 3),
        ({"period": "all_time"}, 4),
    ],
)
async def test_includes_only_the_period(admin_client, builder, params, survey_count):
    for age_days in (1, 32, 362, 367):
        await create_priced_survey(builder, age_days=age_days)

    assert (await get_repair_value(admin_client, **params))["totalPence"] == survey_count * 4250


async def test_refuses_an_unknown_period(admin_client):
    response = await admin_client.get("/portfolio/summary", params={"period": "last_week"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2027, 3, 31), date(2026, 4, 1)), (date(2027, 4, 1), date(2027, 4, 1))],
)
def test_financial_year_starts_on_the_first_of_april(today, expected):
    assert get_period_start("financial_year", today) == expected
