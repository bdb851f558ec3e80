import asyncio

import pytest

from tests.support.api_requests import approve_survey, count_list_items, get_json
from tests.support.portfolio import (
    NOT_PRESENT,
    create_completed_survey,
    get_grade_counts,
    get_past_time,
)

SUMMARY_PATH = "/portfolio/summary"
READ_PATHS = [SUMMARY_PATH, "/portfolio/renewals", "/renewal-costs"]


async def get_status_counts(client):
    counts = (await get_json(client, SUMMARY_PATH))["statusCounts"]
    return {count["status"]: count["surveyCount"] for count in counts if count["surveyCount"]}


@pytest.mark.parametrize("path", READ_PATHS)
async def test_requires_a_session(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 401


@pytest.mark.parametrize("path", READ_PATHS)
async def test_refuses_a_surveyor(surveyor_client, path):
    assert (await surveyor_client.get(path)).status_code == 403


@pytest.mark.parametrize("path", READ_PATHS)
async def test_ignores_another_organisation(admin_client, other_builder, create_client, path):
    expected = await get_json(admin_client, path)
    other_client = await create_client(await other_builder.create_user(role="admin"))
    survey = await create_completed_survey(other_builder, kitchen={"grade": 4})
    await other_builder.update_row(survey, repair_total_pence=100, urgent_total_pence=100)
    await other_builder.create_rate_set()
    await approve_survey(other_client, survey)
    await other_client.put("/renewal-costs", json={"unitCostsPence": {"kitchen": 100}})

    assert await get_json(admin_client, path) == expected


async def test_counts_surveys_by_status(admin_client, builder):
    for status in ("assigned", "assigned", "returned"):
        await builder.create_survey(status=status)

    assert await get_status_counts(admin_client) == {"assigned": 2, "returned": 1}


async def test_status_counts_omit_a_cancelled_survey(admin_client, builder):
    await builder.create_survey(cancelled_at=get_past_time(1))

    assert await get_status_counts(admin_client) == {}


async def test_status_counts_omit_an_approved_survey_of_a_deleted_property(admin_client, builder):
    await builder.create_survey(await builder.create_property(deleted=True), status="approved")

    assert await get_status_counts(admin_client) == {}


async def test_grades_omit_an_unapproved_survey(admin_client, builder, approve_findings):
    property_ = await builder.create_property()
    await create_completed_survey(builder, property_, age_days=1, kitchen={"grade": 4})
    await approve_findings(property_, age_days=9, kitchen={"grade": 2})

    assert await get_grade_counts(admin_client) == {("kitchen", 2): 1}


async def test_grades_follow_completion_order_not_approval_order(
    admin_client, builder, approve_findings
):
    property_ = await builder.create_property()
    await approve_findings(property_, age_days=1, kitchen={"grade": 1})
    await approve_findings(property_, age_days=9, kitchen={"grade": 4})

    assert await get_grade_counts(admin_client) == {("kitchen", 1): 1}


async def test_not_present_clears_an_older_grade(admin_client, builder, approve_findings):
    property_ = await builder.create_property()
    await approve_findings(property_, age_days=9, chimney={"grade": 4})
    await approve_findings(property_, age_days=1, chimney=NOT_PRESENT)

    assert (await get_json(admin_client, SUMMARY_PATH))["conditions"] == []


async def test_concurrent_approvals_count_each_property_once(admin_client, builder):
    surveys = []
    for older_grade, newer_grade in [(1, 4), (4, 1)] * 3:
        property_ = await builder.create_property()
        for age_days, grade in ((9, older_grade), (1, newer_grade)):
            surveys.append(
                await create_completed_survey(
                    builder, property_, age_days, kitchen={"grade": grade}
                )
            )

    await asyncio.gather(*(approve_survey(admin_client, survey) for survey in surveys))

    assert await get_grade_counts(admin_client) == {("kitchen", 1): 3, ("kitchen", 4): 3}


async def test_coverage_counts_a_survey_for_five_years(admin_client, builder, approve_findings):
    await approve_findings(age_days=1820)
    await approve_findings(age_days=1830)
    await builder.create_property()
    await builder.create_property(deleted=True)

    summary = await get_json(admin_client, SUMMARY_PATH)

    assert summary["coverage"] == {"propertyCount": 3, "gradedCount": 2, "notSurveyedCount": 2}
    assert await count_list_items(admin_client, "/properties", notSurveyed=True) == 2


async def test_setup_reports_the_finished_steps(admin_client, builder):
    await builder.create_property()
    await builder.create_rate_set(active=False)

    summary = await get_json(admin_client, SUMMARY_PATH)

    assert summary["setup"] == {
        "hasProperty": True,
        "hasActiveRateSet": False,
        "hasSurveyor": True,
        "hasSurvey": False,
    }
