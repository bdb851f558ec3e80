from datetime import timedelta

import pytest

from tests.support.builders import RECORDED_AT


@pytest.fixture
async def queued_surveys(builder):
    return [
        await builder.create_survey(status="completed", completed_at=RECORDED_AT + timedelta(days))
        for days in range(3)
    ]


async def get_review(client, survey):
    return (await client.get(f"/surveys/{survey.id}/review")).json()


async def test_queue_is_in_completion_order(admin_client, queued_surveys):
    review = await get_review(admin_client, queued_surveys[1])

    expected = {"position": 2, "totalCount": 3, "nextSurveyId": str(queued_surveys[2].id)}
    assert review["queue"] == expected


async def test_first_survey_follows_the_last(admin_client, queued_surveys):
    review = await get_review(admin_client, queued_surveys[2])

    assert review["queue"]["nextSurveyId"] == str(queued_surveys[0].id)


@pytest.mark.parametrize("fields", [{"status": "approved"}, {"cancelled_at": RECORDED_AT}])
async def test_survey_that_left_the_queue_keeps_its_successor(
    admin_client, builder, queued_surveys, fields
):
    await builder.update_row(queued_surveys[1], **fields)

    review = await get_review(admin_client, queued_surveys[1])

    expected = {"position": None, "totalCount": 2, "nextSurveyId": str(queued_surveys[2].id)}
    assert review["queue"] == expected


async def test_queue_omits_other_organisations(admin_client, builder, other_builder):
    await other_builder.create_survey(status="completed", completed_at=RECORDED_AT)

    review = await get_review(admin_client, await builder.create_survey())

    assert review["queue"] == {"position": None, "totalCount": 0, "nextSurveyId": None}


async def test_review_names_the_current_and_former_surveyors(admin_client, builder):
    survey = await builder.create_survey()
    assignee = await builder.create_user(display_name="Priya Shah")
    await admin_client.patch(f"/surveys/{survey.id}", json={"surveyorId": str(assignee.id)})

    review = await get_review(admin_client, survey)

    assert review["surveyor"]["displayName"] == "Priya Shah"
    assert [user["displayName"] for user in review["formerSurveyors"]] == ["Sam Surveyor"]


async def test_review_names_the_pinned_rate_set(admin_client, builder):
    rate_set = await builder.create_rate_set(name="Rates 2026", active=False)
    await builder.create_rate_set(name="Rates 2027")

    review = await get_review(admin_client, await builder.create_survey(rate_set_id=rate_set.id))

    assert review["rateSetName"] == "Rates 2026"
