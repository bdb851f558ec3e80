from uuid import uuid4

import pytest

SHARED_ROUTES = [("GET", "", None), ("GET", "/history", None)]
ADMIN_ROUTES = [
    ("PATCH", "", {"dueDate": "2027-02-01"}),
    ("POST", "/cancel", {"reason": "Void"}),
    ("POST", "/reinstate", {}),
    ("GET", "/review", None),
    ("POST", "/approve", {"version": 1}),
    ("POST", "/return", {"version": 1, "comment": "Recheck roof"}),
    ("POST", "/rejected-work/dismiss", {"surveyorId": str(uuid4()), "recordIds": [str(uuid4())]}),
]


@pytest.mark.parametrize(("method", "suffix", "body"), SHARED_ROUTES + ADMIN_ROUTES)
async def test_other_organisation_survey_equals_a_missing_survey(
    admin_client, other_builder, method, suffix, body
):
    survey = await other_builder.create_survey(status="completed")

    foreign = await admin_client.request(method, f"/surveys/{survey.id}{suffix}", json=body)
    missing = await admin_client.request(method, f"/surveys/{uuid4()}{suffix}", json=body)

    assert (foreign.status_code, foreign.json()) == (404, missing.json())


@pytest.mark.parametrize(("method", "suffix", "body"), ADMIN_ROUTES)
async def test_assignee_cannot_call_an_admin_route(surveyor_client, builder, method, suffix, body):
    survey = await builder.create_survey(status="completed")

    response = await surveyor_client.request(method, f"/surveys/{survey.id}{suffix}", json=body)

    assert response.status_code == 403


@pytest.mark.parametrize("suffix", ["", "/history"])
async def test_surveyor_reads_their_own_survey(surveyor_client, builder, suffix):
    survey = await builder.create_survey()

    response = await surveyor_client.get(f"/surveys/{survey.id}{suffix}")

    assert response.status_code == 200


@pytest.mark.parametrize("suffix", ["", "/history"])
async def test_surveyor_cannot_read_another_surveyors_survey(surveyor_client, builder, suffix):
    survey = await builder.create_survey(surveyor_id=(await builder.create_user()).id)

    response = await surveyor_client.get(f"/surveys/{survey.id}{suffix}")

    assert response.status_code == 404
