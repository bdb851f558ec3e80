from uuid import uuid4

import pytest

from tests.support.hazard_cases import (
    build_hazard_op,
    build_room_op,
    close_case,
    get_only_case,
    list_completed_steps,
    update_case,
)
from tests.support.sync_ops import build_record_op, push_ops

CASE_ROUTES = [
    ("GET", "/hazard-cases/{id}"),
    ("PATCH", "/hazard-cases/{id}"),
    ("POST", "/hazard-cases/{id}/close"),
]


@pytest.fixture
async def case(surveyor_client, admin_client, survey):
    await push_ops(surveyor_client, build_hazard_op(survey))
    return await get_only_case(admin_client)


async def test_detail_has_photos_of_the_hazard_and_its_room(surveyor_client, admin_client, survey):
    room_op = build_room_op(survey, "minor", room="Hall")
    hazard_op = build_hazard_op(survey, parentType="damp", parentId=room_op["entityId"])
    parents = {"hazard": hazard_op["entityId"], "damp": room_op["entityId"], "survey": None}
    photo_ops = [
        build_record_op(survey, "photo", parentType=parent_type, parentId=parent_id)
        for parent_type, parent_id in parents.items()
    ]
    await push_ops(surveyor_client, room_op, hazard_op, *photo_ops)
    case = await get_only_case(admin_client)

    detail = (await admin_client.get(f"/hazard-cases/{case['id']}")).json()

    assert sorted(photo["parentType"] for photo in detail["photos"]) == ["damp", "hazard"]


async def test_detail_names_the_room_of_the_hazard(surveyor_client, admin_client, survey):
    room_op = build_room_op(survey, "minor", room="Hall")
    hazard_op = build_hazard_op(survey, parentType="damp", parentId=room_op["entityId"])
    await push_ops(surveyor_client, room_op, hazard_op)
    case = await get_only_case(admin_client)

    detail = (await admin_client.get(f"/hazard-cases/{case['id']}")).json()

    assert detail["hazardLocation"] == "Hall"


@pytest.mark.parametrize("step_name", ["madeSafe", "summarySent", "preventativeWorkBegun"])
async def test_progress_records_one_step(admin_client, case, step_name):
    response = await update_case(admin_client, case, **{step_name: True})

    assert list_completed_steps(response.json()) == [step_name]


async def test_undoing_a_step_keeps_the_others(admin_client, case):
    await update_case(admin_client, case, madeSafe=True, summarySent=True)

    response = await update_case(admin_client, case, madeSafe=False)

    assert list_completed_steps(response.json()) == ["summarySent"]


async def test_repeated_step_keeps_its_first_time(admin_client, case):
    first_response = await update_case(admin_client, case, madeSafe=True)

    second_response = await update_case(admin_client, case, madeSafe=True)

    assert second_response.json()["steps"] == first_response.json()["steps"]


async def test_progress_rejects_a_value_that_is_not_boolean(admin_client, case):
    assert (await update_case(admin_client, case, madeSafe="soon")).status_code == 422


async def test_closure_stores_the_note_and_its_author(admin_client, case):
    detail = (await close_case(admin_client, case, note="Rewired")).json()

    assert (detail["closingNote"], detail["closedByName"]) == ("Rewired", "Asha Admin")


async def test_closure_requires_a_note(admin_client, case):
    response = await close_case(admin_client, case, note="  ")

    assert response.json()["fieldErrors"] == {"note": "This is required."}


async def test_closure_does_not_change_the_survey(admin_client, builder, survey, case):
    previous_sequence = (await builder.reload_row(survey)).change_sequence

    await close_case(admin_client, case)

    assert (await builder.reload_row(survey)).change_sequence == previous_sequence


@pytest.mark.parametrize("change_case", [update_case, close_case])
async def test_closed_case_rejects_changes(admin_client, case, change_case):
    await close_case(admin_client, case)

    assert (await change_case(admin_client, case)).status_code == 409


@pytest.mark.parametrize(
    ("method", "path"), [*CASE_ROUTES, ("GET", "/hazard-cases"), ("GET", "/hazard-cases/overview")]
)
async def test_surveyor_is_forbidden(surveyor_client, case, method, path):
    response = await surveyor_client.request(method, path.format(**case), json={"note": "Done"})

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), CASE_ROUTES)
async def test_missing_case_is_not_found(admin_client, method, path):
    response = await admin_client.request(method, path.format(id=uuid4()), json={"note": "Done"})

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), CASE_ROUTES)
async def test_case_of_another_organisation_is_not_found(
    other_builder, create_client, case, method, path
):
    client = await create_client(await other_builder.create_user(role="admin"))

    response = await client.request(method, path.format(**case), json={"note": "Done"})

    assert response.status_code == 404
