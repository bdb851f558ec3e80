from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from gable.models.sync import RejectedRecord
from tests.support.builders import RECORDED_AT

PAST_DATE = date(2020, 1, 1)
FUTURE_DATE = date(2999, 1, 1)
# 23:30 on 30 June and 00:30 on 1 July, in British Summer Time.
LATE_ON_30_JUNE = datetime(2026, 6, 30, 22, 30, tzinfo=UTC)
EARLY_ON_1_JULY = datetime(2026, 6, 30, 23, 30, tzinfo=UTC)


async def list_survey_ids(client, **params):
    response = await client.get("/surveys", params=params)
    return [item["id"] for item in response.json()["items"]]


async def test_item_names_its_property_and_surveyor(admin_client, builder):
    await builder.create_survey(await builder.create_property(address="7 Mill Road"))

    [item] = (await admin_client.get("/surveys")).json()["items"]

    assert (item["property"]["address"], item["surveyorName"]) == ("7 Mill Road", "Sam Surveyor")


async def test_list_omits_other_organisations(admin_client, other_builder):
    await other_builder.create_survey()

    assert (await admin_client.get("/surveys")).json() == {"items": [], "totalCount": 0}


async def test_surveyor_lists_only_their_own_surveys(surveyor_client, builder):
    own_survey = await builder.create_survey()
    await builder.create_survey(surveyor_id=(await builder.create_user()).id)

    assert await list_survey_ids(surveyor_client) == [str(own_survey.id)]


@pytest.mark.parametrize(
    ("params", "matching_fields", "other_fields"),
    [
        ({}, {}, {"cancelled_at": RECORDED_AT}),
        ({"cancelled": True}, {"cancelled_at": RECORDED_AT}, {}),
        ({"type": "repairs"}, {"type": "repairs"}, {}),
        ({"status": ["completed", "returned"]}, {"status": "returned"}, {}),
        ({"dueFrom": "2999-01-01"}, {"due_date": FUTURE_DATE}, {"due_date": PAST_DATE}),
        ({"dueTo": "2020-01-01"}, {"due_date": PAST_DATE}, {"due_date": FUTURE_DATE}),
        (
            {"completedFrom": "2026-07-01"},
            {"completed_at": EARLY_ON_1_JULY},
            {"completed_at": LATE_ON_30_JUNE},
        ),
        (
            {"completedTo": "2026-06-30"},
            {"completed_at": LATE_ON_30_JUNE},
            {"completed_at": EARLY_ON_1_JULY},
        ),
        ({"repairPriority": "urgent"}, {"urgent_total_pence": 0}, {"routine_total_pence": 100}),
        ({"noAccess": True}, {"no_access_count": 1}, {}),
        ({"overdue": True}, {"due_date": PAST_DATE}, {"due_date": FUTURE_DATE}),
        (
            {"overdue": True},
            {"due_date": PAST_DATE},
            {"due_date": PAST_DATE, "status": "completed"},
        ),
    ],
)
async def test_filter_selects_only_matching_surveys(
    admin_client, builder, params, matching_fields, other_fields
):
    matching_survey = await builder.create_survey(**matching_fields)
    await builder.create_survey(**other_fields)

    assert await list_survey_ids(admin_client, **params) == [str(matching_survey.id)]


async def test_filter_by_surveyor(admin_client, builder):
    survey = await builder.create_survey(surveyor_id=(await builder.create_user()).id)
    await builder.create_survey()

    assert await list_survey_ids(admin_client, surveyorId=str(survey.surveyor_id)) == [
        str(survey.id)
    ]


async def test_filter_by_property(admin_client, builder):
    survey = await builder.create_survey()
    await builder.create_survey()

    assert await list_survey_ids(admin_client, propertyId=str(survey.property_id)) == [
        str(survey.id)
    ]


@pytest.mark.parametrize("search", ["GWYN tŷ", "cf10 1aa", "w_7", "%"])
async def test_search_matches_the_property_literally(admin_client, builder, search):
    property_ = await builder.create_property("W_7", address="100% Tŷ Gwyn", postcode="CF10 1AA")
    survey = await builder.create_survey(property_)
    await builder.create_survey(await builder.create_property("W-7"))

    assert await list_survey_ids(admin_client, search=search) == [str(survey.id)]


async def test_list_omits_deleted_properties(admin_client, builder):
    await builder.create_survey(await builder.create_property(deleted=True), status="approved")

    assert (await admin_client.get("/surveys")).json() == {"items": [], "totalCount": 0}


async def test_rejected_records_filter_includes_cancelled_surveys(admin_client, builder):
    survey = await builder.create_survey(cancelled_at=RECORDED_AT)
    await builder.insert_row(
        RejectedRecord(survey_id=survey.id, surveyor_id=survey.surveyor_id, record_id=uuid4())
    )
    await builder.create_survey()

    assert await list_survey_ids(admin_client, hasRejectedRecords=True) == [str(survey.id)]


async def test_address_sort_is_natural(admin_client, builder):
    tenth = await builder.create_survey(await builder.create_property(address="10 Kiln Lane"))
    second = await builder.create_survey(await builder.create_property(address="2 Kiln Lane"))

    survey_ids = await list_survey_ids(admin_client, sort="address", direction="asc")

    assert survey_ids == [str(second.id), str(tenth.id)]


@pytest.mark.parametrize("direction", ["asc", "desc"])
async def test_null_due_date_sorts_last(admin_client, builder, direction):
    undated = await builder.create_survey()
    dated = await builder.create_survey(due_date=PAST_DATE)

    survey_ids = await list_survey_ids(admin_client, sort="dueDate", direction=direction)

    assert survey_ids == [str(dated.id), str(undated.id)]


async def test_pages_partition_surveys_with_equal_sort_values(admin_client, builder):
    expected_ids = sorted([str((await builder.create_survey()).id) for _ in range(3)])

    first_page = await list_survey_ids(admin_client, sort="surveyor", pageSize=2)
    second_page = await list_survey_ids(admin_client, sort="surveyor", pageSize=2, page=2)

    assert first_page + second_page == expected_ids


@pytest.mark.parametrize(
    "params", [{"status": "lost"}, {"sort": "orgId"}, {"pageSize": 201}, {"search": "\0"}]
)
async def test_invalid_query_is_refused(admin_client, params):
    response = await admin_client.get("/surveys", params=params)

    assert response.status_code == 422
