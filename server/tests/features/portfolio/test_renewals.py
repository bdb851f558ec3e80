import asyncio

import pytest

from tests.support.api_requests import get_json
from tests.support.portfolio import get_current_year, get_renewal_counts


async def list_year_offsets(client, field="renewalCount"):
    return [year - get_current_year() for _, year in await get_renewal_counts(client, field)]


async def replace_costs(client, **unit_costs_pence):
    return await client.put("/renewal-costs", json={"unitCostsPence": unit_costs_pence})


async def test_forecast_covers_thirty_years_from_this_year(admin_client):
    forecast = await get_json(admin_client, "/portfolio/renewals")

    assert [total["year"] - get_current_year() for total in forecast["years"]] == list(range(30))


async def test_renewal_recurs_by_planning_life(admin_client, approve_findings):
    await approve_findings(extractor_fans={"renewal_year": get_current_year() + 4})

    assert await list_year_offsets(admin_client) == [4, 14, 24]


async def test_overdue_renewal_falls_in_the_first_year(admin_client, approve_findings):
    await approve_findings(kitchen={"renewal_year": get_current_year() - 3})

    assert await list_year_offsets(admin_client) == [0, 20]


async def test_finding_with_no_year_is_estimated_from_its_grade(admin_client, approve_findings):
    await approve_findings(age_days=0, windows={"grade": 2})

    assert await list_year_offsets(admin_client, "estimatedCount") == [15]


async def test_remaining_life_alone_is_not_an_estimate(admin_client, approve_findings):
    await approve_findings(age_days=0, windows={"remaining_life_years": 7})

    assert await list_year_offsets(admin_client) == [7]
    assert await list_year_offsets(admin_client, "estimatedCount") == []


async def test_total_cost_omits_an_element_with_no_unit_cost(admin_client, approve_findings):
    due_next_year = {"renewal_year": get_current_year() + 1}
    await approve_findings(kitchen=due_next_year, windows=due_next_year)
    await replace_costs(admin_client, kitchen=560_050)

    total = (await get_json(admin_client, "/portfolio/renewals"))["total"]

    assert (total["renewalCount"], total["costPence"]) == (3, 1_120_100)


async def test_replacing_costs_removes_an_omitted_element(admin_client):
    await replace_costs(admin_client, kitchen=100, windows=200)

    await replace_costs(admin_client, kitchen=0)

    assert await get_json(admin_client, "/renewal-costs") == {"unitCostsPence": {"kitchen": 0}}


async def test_concurrent_replacements_all_succeed(admin_client):
    responses = await asyncio.gather(*(replace_costs(admin_client, kitchen=1) for _ in range(4)))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    "costs", [{"kitchen": -1}, {"kitchen": 100_000_001}, {"kitchen": 1.5}, {"moat": 100}]
)
async def test_invalid_costs_change_nothing(admin_client, costs):
    await replace_costs(admin_client, windows=200)

    response = await replace_costs(admin_client, **costs)

    assert response.status_code == 422
    assert await get_json(admin_client, "/renewal-costs") == {"unitCostsPence": {"windows": 200}}


async def test_surveyor_cannot_replace_costs(surveyor_client):
    assert (await replace_costs(surveyor_client, kitchen=100)).status_code == 403
