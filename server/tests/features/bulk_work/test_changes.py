from datetime import date

import pytest

from gable.models.surveys import Survey, SurveyEvent
from tests.support.row_locks import queue_on_row_lock
from tests.support.sync_ops import build_record_op, build_status_op, pull_changes, push_ops


def select_surveys(*surveys):
    return {"ids": [str(survey.id) for survey in surveys]}


async def reschedule_surveys(client, selection):
    return await client.patch(
        "/surveys/bulk", json={"selection": selection, "dueDate": "2027-03-01"}
    )


async def cancel_surveys(client, selection):
    return await client.post(
        "/surveys/bulk/cancel", json={"selection": selection, "reason": "Void"}
    )


for_each_change = pytest.mark.parametrize("send_change", [reschedule_surveys, cancel_surveys])


async def test_filter_reassigns_a_surveyors_open_surveys(
    admin_client, builder, create_client, surveyor
):
    open_survey = await builder.create_survey(status="returned")
    await builder.create_survey(status="completed")
    assignee = await builder.create_user()
    open_filter = {"surveyorId": str(surveyor.id), "status": ["assigned", "returned"]}

    await admin_client.patch(
        "/surveys/bulk", json={"selection": {"filter": open_filter}, "surveyorId": str(assignee.id)}
    )

    surveys = (await pull_changes(await create_client(assignee)))["surveys"]
    assert [survey["id"] for survey in surveys] == [str(open_survey.id)]


async def test_only_selected_surveys_are_rescheduled(admin_client, builder):
    first, second, unselected = [await builder.create_survey() for _ in range(3)]

    await reschedule_surveys(admin_client, select_surveys(first, second))

    due_dates = {survey.id: survey.due_date for survey in await builder.list_rows(Survey)}
    assert due_dates == {
        first.id: date(2027, 3, 1),
        second.id: date(2027, 3, 1),
        unselected.id: None,
    }


async def test_cancelled_surveys_leave_the_device(admin_client, surveyor_client, builder):
    await builder.create_survey(type="repairs")
    unselected = await builder.create_survey()

    await cancel_surveys(admin_client, {"filter": {"type": "repairs"}})

    assert (await pull_changes(surveyor_client))["visibleSurveyIds"] == [str(unselected.id)]


@for_each_change
async def test_each_survey_gets_one_history_event(admin_client, builder, send_change):
    surveys = [await builder.create_survey() for _ in range(2)]

    response = await send_change(admin_client, select_surveys(*surveys, surveys[0]))

    events = await builder.list_rows(SurveyEvent)
    assert response.json() == {"changedCount": 2}
    assert sorted(event.survey_id for event in events) == sorted(survey.id for survey in surveys)


@for_each_change
async def test_one_approved_survey_refuses_the_change(admin_client, builder, send_change):
    surveys = [await builder.create_survey(), await builder.create_survey(status="approved")]

    response = await send_change(admin_client, select_surveys(*surveys))

    assert response.json()["message"] == (
        "Nothing was changed, because 1 of the 2 surveys has already been approved."
    )
    assert await builder.list_rows(SurveyEvent) == []


@for_each_change
async def test_one_foreign_survey_refuses_the_change(
    admin_client, builder, other_builder, send_change
):
    surveys = [await builder.create_survey(), await other_builder.create_survey()]

    response = await send_change(admin_client, select_surveys(*surveys))

    assert response.status_code == 404
    assert await builder.list_rows(SurveyEvent) == []


async def test_concurrent_completion_refuses_the_change(admin_client, surveyor_client, builder):
    survey = await builder.create_survey(type="damp_mould", status="in_progress")
    ops = [build_record_op(survey, "damp_finding"), build_status_op(survey, "completed")]

    _, response = await queue_on_row_lock(
        builder,
        survey,
        push_ops(surveyor_client, *ops),
        reschedule_surveys(admin_client, select_surveys(survey)),
    )

    assert response.json()["message"] == "This survey has already been completed."


@for_each_change
@pytest.mark.parametrize(
    "selection",
    [{}, {"ids": []}, {"filter": {"surveyor": "Sam"}}, {"filter": {}, "type": "repairs"}],
)
async def test_malformed_selection_is_invalid(admin_client, send_change, selection):
    assert (await send_change(admin_client, selection)).status_code == 422


@for_each_change
async def test_surveyor_cannot_change_surveys(surveyor_client, send_change):
    assert (await send_change(surveyor_client, {"filter": {}})).status_code == 403
