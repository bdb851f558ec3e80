"""Every kind of sync op in openapi.json against a surveyor who does not hold the survey."""

import pytest

from tests.support.example_requests import OPENAPI_DOCUMENT
from tests.support.example_rows import dump_rows
from tests.support.sync_ops import (
    build_edit_op,
    build_record_op,
    build_status_op,
    list_outcomes,
    push_ops,
)

OP_SCHEMA = OPENAPI_DOCUMENT["components"]["schemas"]["PushRequest"]["properties"]["ops"]["items"]
RECORD_ENTITIES = sorted(OP_SCHEMA["discriminator"]["mapping"].keys() - {"survey"})


async def build_record_ops(builder, survey):
    rate_item = await builder.create_rate_item()
    return [
        build_record_op(survey, entity, rateItemId=str(rate_item.id)) for entity in RECORD_ENTITIES
    ]


@pytest.fixture(params=["same_organisation", "other_organisation"])
def callers_builder(request, builder, other_builder):
    return builder if request.param == "same_organisation" else other_builder


@pytest.fixture
async def caller(callers_builder):
    return await callers_builder.create_user()


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="in_progress")


@pytest.fixture
async def applied_ops(builder, survey, surveyor_client):
    ops = await build_record_ops(builder, survey)
    assert set(list_outcomes(await push_ops(surveyor_client, *ops))) == {"applied"}
    return ops


@pytest.fixture
def assert_rejected(caller, create_client, session_factory):
    async def assert_ops_rejected(ops):
        original_rows = await dump_rows(session_factory)

        results = await push_ops(await create_client(caller), *ops)

        outcomes = [(result["outcome"], result["currentSurvey"]) for result in results]
        assert outcomes == [("rejected", None)] * len(ops)
        assert await dump_rows(session_factory) == original_rows

    return assert_ops_rejected


async def test_new_records_are_rejected(assert_rejected, callers_builder, survey):
    await assert_rejected(await build_record_ops(callers_builder, survey))


@pytest.mark.parametrize("op_kind", ["upsert", "delete"])
async def test_changes_to_records_are_rejected(assert_rejected, applied_ops, op_kind):
    await assert_rejected([build_edit_op(op, op_kind) for op in applied_ops])


@pytest.mark.parametrize("op_kind", ["upsert", "delete"])
async def test_records_cannot_be_reached_through_callers_own_survey(
    assert_rejected, applied_ops, callers_builder, caller, op_kind
):
    own_survey = await callers_builder.create_survey(surveyor_id=caller.id, status="in_progress")

    await assert_rejected(
        [build_edit_op(op, op_kind, surveyId=str(own_survey.id)) for op in applied_ops]
    )


@pytest.mark.usefixtures("applied_ops")
async def test_status_changes_are_rejected(assert_rejected, survey):
    await assert_rejected(
        [
            build_status_op(survey, "in_progress"),
            build_status_op(survey, "completed"),
            build_status_op(survey, "completed", version=0),
        ]
    )


async def test_rate_item_of_another_organisation_is_rejected(
    surveyor_client, survey, other_builder
):
    rate_item = await other_builder.create_rate_item()
    op = build_record_op(survey, "repair_line", rateItemId=str(rate_item.id))

    assert list_outcomes(await push_ops(surveyor_client, op)) == ["rejected"]
