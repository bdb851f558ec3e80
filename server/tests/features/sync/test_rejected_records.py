import pytest

from gable.models.surveys import SurveyEvent
from gable.models.sync import RejectedRecord
from tests.support.sync_ops import build_record_op, push_ops


@pytest.fixture
async def reassigned_survey(builder, surveyor):
    new_assignee = await builder.create_user()
    return await builder.create_survey(
        status="in_progress", surveyor_id=new_assignee.id, former_surveyor_ids=[surveyor.id]
    )


async def test_former_assignee_is_told_of_reassignment(surveyor_client, reassigned_survey):
    [result] = await push_ops(surveyor_client, build_record_op(reassigned_survey, "hazard"))

    assert result["error"]["code"] == "survey_reassigned"


async def test_history_names_hazard_held_on_device(builder, surveyor_client, reassigned_survey):
    await push_ops(surveyor_client, build_record_op(reassigned_survey, "hazard"))

    [event] = await builder.list_rows(SurveyEvent)
    assert event.comment == "1 item is still on their phone. Electrical hazards (significant)."


async def test_repeated_rejection_adds_no_history(builder, surveyor_client, reassigned_survey):
    op = build_record_op(reassigned_survey, "element_finding")

    await push_ops(surveyor_client, op)
    await push_ops(surveyor_client, op)

    assert len(await builder.list_rows(SurveyEvent)) == 1


async def test_delivery_clears_rejected_record(
    builder, surveyor, surveyor_client, reassigned_survey
):
    op = build_record_op(reassigned_survey, "hazard")
    await push_ops(surveyor_client, op)
    await builder.update_row(reassigned_survey, surveyor_id=surveyor.id)

    await push_ops(surveyor_client, op)

    assert await builder.list_rows(RejectedRecord) == []


async def test_surveyor_who_never_held_survey_leaves_no_trace(builder, surveyor_client):
    survey = await builder.create_survey(surveyor_id=(await builder.create_user()).id)

    await push_ops(surveyor_client, build_record_op(survey, "hazard"))

    assert await builder.list_rows(RejectedRecord) == []
