from uuid import uuid4

import pytest

from gable.models.records import Hazard, Photo
from tests.support.sync_ops import (
    ONE_HOUR_LATER,
    RECORDED_AT,
    build_edit_op,
    build_record_op,
    list_outcomes,
    pull_survey,
    push_ops,
)


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="in_progress")


@pytest.mark.parametrize(
    ("entity", "field_name"),
    [
        ("element_finding", "elementFindings"),
        ("damp_finding", "dampFindings"),
        ("hazard", "hazards"),
        ("photo", "photos"),
        ("no_access_visit", "noAccessVisits"),
    ],
)
async def test_pushed_record_is_pulled_unchanged(surveyor_client, survey, entity, field_name):
    op = build_record_op(survey, entity)

    await push_ops(surveyor_client, op)

    [record] = (await pull_survey(surveyor_client))[field_name]
    assert record.items() >= op["payload"].items()


async def test_later_write_wins_whatever_the_arrival_order(surveyor_client, survey):
    earlier_op = build_record_op(survey, "element_finding", grade=1)
    await push_ops(surveyor_client, build_edit_op(earlier_op, grade=4))

    await push_ops(surveyor_client, earlier_op)

    assert (await pull_survey(surveyor_client))["elementFindings"][0]["grade"] == 4


async def test_edit_keeps_first_recorded_at(surveyor_client, survey):
    op = build_record_op(survey, "hazard")
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, recordedAt=ONE_HOUR_LATER))

    assert (await pull_survey(surveyor_client))["hazards"][0]["recordedAt"] == RECORDED_AT


async def test_replayed_upsert_does_not_restore_deleted_record(surveyor_client, survey):
    op = build_record_op(survey, "hazard")
    await push_ops(surveyor_client, build_edit_op(op, op="delete"))

    await push_ops(surveyor_client, op)

    assert (await pull_survey(surveyor_client))["hazards"][0]["deleted"] is True


@pytest.mark.parametrize(
    ("entity", "field_name", "value"),
    [
        ("repair_line", "quantity", "0"),
        ("repair_line", "quantity", "10000.01"),
        ("repair_line", "quantity", "1.234"),
        ("repair_line", "quantity", "abc"),
        ("damp_finding", "humidityPct", 101),
        ("element_finding", "remainingLifeYears", 61),
        ("element_finding", "notes", "a\x00b"),
        ("hazard", "category", "dragons"),
        ("hazard", "recordedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
async def test_invalid_field_is_named(surveyor_client, survey, entity, field_name, value):
    op = build_record_op(survey, entity, rateItemId=str(uuid4()), **{field_name: value})

    [result] = await push_ops(surveyor_client, op)

    assert list(result["error"]["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("invalid_op", [None, "text", {}, {"id": 7, "payload": []}])
async def test_invalid_op_does_not_fail_its_batch(surveyor_client, survey, invalid_op):
    results = await push_ops(surveyor_client, invalid_op, build_record_op(survey, "hazard"))

    assert list_outcomes(results) == ["rejected", "applied"]


async def test_required_element_cannot_be_not_present(surveyor_client, survey):
    op = build_record_op(survey, "element_finding", element="kitchen", grade=None, notPresent=True)

    assert list_outcomes(await push_ops(surveyor_client, op)) == ["rejected"]


async def test_element_finding_needs_its_derived_id(surveyor_client, survey):
    op = build_record_op(survey, "element_finding", entity_id=uuid4())

    assert list_outcomes(await push_ops(surveyor_client, op)) == ["rejected"]


@pytest.mark.parametrize("status", ["completed", "approved"])
async def test_read_only_survey_rejects_record(builder, surveyor_client, status):
    survey = await builder.create_survey(status=status)

    [result] = await push_ops(surveyor_client, build_record_op(survey, "hazard"))

    assert result["error"]["code"] == "survey_read_only"


async def test_record_id_of_other_organisation_is_rejected(other_builder, surveyor_client, survey):
    hazard = await other_builder.create_record(Hazard, await other_builder.create_survey())
    op = build_record_op(survey, "hazard", entity_id=hazard.id, updatedAt="2030-01-01T00:00:00Z")

    assert list_outcomes(await push_ops(surveyor_client, op)) == ["rejected"]


@pytest.mark.parametrize(
    ("remote_key", "expected_outcome"), [("a1", "rejected"), (None, "applied")]
)
async def test_former_assignees_photo_is_deletable_only_without_bytes(
    builder, surveyor_client, survey, remote_key, expected_outcome
):
    former_assignee = await builder.create_user()
    photo = await builder.create_record(
        Photo, survey, surveyor_id=former_assignee.id, remote_key=remote_key
    )
    op = build_record_op(survey, "photo", "delete", photo.id, updatedAt="2030-01-01T00:00:00Z")

    assert list_outcomes(await push_ops(surveyor_client, op)) == [expected_outcome]


async def test_server_prices_line_from_its_own_rate(builder, surveyor_client, survey):
    rate_item = await builder.create_rate_item(rate_pence=1250)
    op = build_record_op(
        survey, "repair_line", rateItemId=str(rate_item.id), quantity="3.4", unitRatePence=1
    )

    await push_ops(surveyor_client, op)

    assert (await pull_survey(surveyor_client))["repairTotalPence"] == 4250


async def test_deleted_line_leaves_survey_total(builder, surveyor_client, survey):
    rate_item = await builder.create_rate_item()
    op = build_record_op(survey, "repair_line", rateItemId=str(rate_item.id))
    await push_ops(surveyor_client, op)

    await push_ops(surveyor_client, build_edit_op(op, op="delete"))

    assert (await pull_survey(surveyor_client))["repairTotalPence"] == 0


async def test_first_line_pins_rate_set(builder, surveyor_client, survey):
    rate_item = await builder.create_rate_item()

    await push_ops(
        surveyor_client, build_record_op(survey, "repair_line", rateItemId=str(rate_item.id))
    )

    assert (await builder.reload_row(survey)).rate_set_id == rate_item.rate_set_id


async def test_item_of_draft_rate_set_is_rejected(builder, surveyor_client, survey):
    draft_set = await builder.create_rate_set(active=False, activated_at=None)
    rate_item = await builder.create_rate_item(draft_set)
    op = build_record_op(survey, "repair_line", rateItemId=str(rate_item.id))

    assert list_outcomes(await push_ops(surveyor_client, op)) == ["rejected"]


async def test_no_access_visit_is_counted_without_starting_survey(builder, surveyor_client):
    survey = await builder.create_survey()

    await push_ops(surveyor_client, build_record_op(survey, "no_access_visit"))

    stored_survey = await builder.reload_row(survey)
    assert (stored_survey.no_access_count, stored_survey.status) == (1, "assigned")
