import asyncio
from datetime import timedelta

import pytest

from gable.change_tracking.survey_changes import mark_surveys_changed
from gable.core.clock import get_current_time
from gable.features.sync import pull
from tests.support.sync_ops import build_record_op, pull_changes, push_ops


def list_survey_ids(*pages):
    return [survey["id"] for page in pages for survey in page["surveys"]]


async def test_pull_omits_surveys_of_other_surveyors(builder, surveyor_client):
    own_survey = await builder.create_survey()
    await builder.create_survey(surveyor_id=(await builder.create_user()).id)

    assert list_survey_ids(await pull_changes(surveyor_client)) == [str(own_survey.id)]


async def test_pull_returns_only_surveys_changed_since_cursor(builder, surveyor_client):
    await builder.create_survey()
    cursor = (await pull_changes(surveyor_client))["cursor"]
    new_survey = await builder.create_survey()

    assert list_survey_ids(await pull_changes(surveyor_client, cursor)) == [str(new_survey.id)]


async def test_pages_return_each_survey_once(builder, surveyor_client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 2)
    survey_ids = [str((await builder.create_survey()).id) for _ in range(3)]

    first_page = await pull_changes(surveyor_client)
    second_page = await pull_changes(surveyor_client, first_page["cursor"])

    assert list_survey_ids(first_page, second_page) == survey_ids
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


async def test_cancelled_survey_is_not_visible(builder, surveyor_client):
    await builder.create_survey(cancelled_at=get_current_time())

    assert (await pull_changes(surveyor_client))["visibleSurveyIds"] == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_approved_survey_is_visible_for_30_days(
    builder, surveyor_client, age_days, expected_count
):
    approved_at = get_current_time() - timedelta(days=age_days)
    await builder.create_survey(status="approved", approved_at=approved_at)

    assert len((await pull_changes(surveyor_client))["visibleSurveyIds"]) == expected_count


async def test_cursor_ahead_of_counter_starts_again(builder, surveyor_client):
    survey = await builder.create_survey()

    assert list_survey_ids(await pull_changes(surveyor_client, 10**30)) == [str(survey.id)]


async def test_pull_records_last_sync_time(builder, surveyor, surveyor_client):
    await pull_changes(surveyor_client)

    assert (await builder.reload_row(surveyor)).last_synced_at is not None


async def test_change_that_commits_late_is_not_skipped(builder, session_factory, surveyor_client):
    slow_survey, fast_survey = await builder.create_survey(), await builder.create_survey()
    cursor = (await pull_changes(surveyor_client))["cursor"]

    async with session_factory.begin() as session:
        await mark_surveys_changed(session, org_id=slow_survey.org_id, survey_ids=[slow_survey.id])
        push = asyncio.create_task(push_ops(surveyor_client, build_record_op(fast_survey, "photo")))
        await asyncio.wait([push], timeout=0.5)
        first_page = await pull_changes(surveyor_client, cursor)
    await push
    second_page = await pull_changes(surveyor_client, first_page["cursor"])

    assert set(list_survey_ids(first_page, second_page)) == {
        str(slow_survey.id),
        str(fast_survey.id),
    }
