import pytest

from tests.support.builders import RECORDED_AT
from tests.support.sync_ops import pull_changes


async def cancel_survey(client, survey, reason="Tenant moved out"):
    return await client.post(f"/surveys/{survey.id}/cancel", json={"reason": reason})


@pytest.mark.parametrize("status", ["assigned", "in_progress", "completed", "returned"])
async def test_cancellation_keeps_status_and_version(admin_client, builder, status):
    survey = await builder.create_survey(status=status)

    cancelled = (await cancel_survey(admin_client, survey)).json()

    assert cancelled["cancelledAt"] is not None
    assert (cancelled["status"], cancelled["version"]) == (status, survey.version)


async def test_cancelled_survey_leaves_the_device(admin_client, surveyor_client, builder):
    await cancel_survey(admin_client, await builder.create_survey())

    assert (await pull_changes(surveyor_client))["visibleSurveyIds"] == []


async def test_history_holds_the_reason(admin_client, builder):
    survey = await builder.create_survey()

    await cancel_survey(admin_client, survey, "Tenant moved out")

    [event] = (await admin_client.get(f"/surveys/{survey.id}/history")).json()["items"]
    assert (event["kind"], event["comment"]) == ("cancelled", "Tenant moved out")


async def test_cancellation_requires_a_reason(admin_client, builder):
    response = await cancel_survey(admin_client, await builder.create_survey(), "  ")

    assert response.json()["fieldErrors"] == {"reason": "This is required."}


@pytest.mark.parametrize("fields", [{"status": "approved"}, {"cancelled_at": RECORDED_AT}])
async def test_approved_or_cancelled_survey_is_refused(admin_client, builder, fields):
    response = await cancel_survey(admin_client, await builder.create_survey(**fields))

    assert response.status_code == 409


async def test_reinstated_survey_is_pulled_again(admin_client, surveyor_client, builder):
    survey = await builder.create_survey(cancelled_at=RECORDED_AT)
    cursor = (await pull_changes(surveyor_client))["cursor"]

    await admin_client.post(f"/surveys/{survey.id}/reinstate")

    [pulled] = (await pull_changes(surveyor_client, cursor))["surveys"]
    assert pulled["id"] == str(survey.id)


async def test_reinstatement_requires_a_cancelled_survey(admin_client, builder):
    survey = await builder.create_survey()

    response = await admin_client.post(f"/surveys/{survey.id}/reinstate")

    assert response.status_code == 409


async def test_survey_of_a_deleted_property_is_not_reinstated(admin_client, builder):
    property_ = await builder.create_property(deleted=True)
    survey = await builder.create_survey(property_, cancelled_at=RECORDED_AT)

    response = await admin_client.post(f"/surveys/{survey.id}/reinstate")

    assert (response.status_code, response.json()["code"]) == (409, "property_deleted")
