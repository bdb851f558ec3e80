import csv
from datetime import UTC, datetime
from decimal import Decimal
from io import StringIO

import pytest

from gable.features.exports import streaming
from gable.models.records import DampFinding, ElementFinding, Hazard, RepairLine
from tests.support.builders import RECORDED_AT
from tests.support.hazard_cases import build_hazard_op, build_room_op
from tests.support.sync_ops import push_ops

RECORD_EXPORTS = {
    "repairs": RepairLine,
    "elements": ElementFinding,
    "damp": DampFinding,
    "hazards": Hazard,
}
EXPORT_NAMES = [*RECORD_EXPORTS, "surveys", "properties", "hazard-cases"]


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(await builder.create_property("P-1"), status="approved")


async def export_rows(client, name, **params):
    response = await client.get(f"/exports/{name}.csv", params=params)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


async def export_column(client, name, header, **params):
    return [row[header] for row in await export_rows(client, name, **params)]


async def test_repair_row_has_what_a_repairs_system_loads(admin_client, builder, survey):
    line = await builder.create_record(
        RepairLine, survey, quantity=Decimal("3.4"), line_total_pence=4250
    )

    assert await export_rows(admin_client, "repairs") == [
        {
            "Property reference": "P-1",
            "Address": "14 Alder Close, Leeds",
            "Postcode": "LS7 3PD",
            "Code": "001901",
            "Description": "Patch plaster",
            "Quantity": "3.40",
            "Unit": "SM",
            "Unit rate": "12.50",
            "Line total": "42.50",
            "Priority": "routine",
            "Location": "Kitchen",
            "Notes": "",
            "Surveyor": "Sam Surveyor",
            "Recorded at": "2027-01-04 09:30:00",
            "Survey type": "stock_condition",
            "Survey status": "approved",
            "Property ID": str(survey.property_id),
            "Survey ID": str(survey.id),
            "Record ID": str(line.id),
        }
    ]


@pytest.mark.parametrize("text", ["=1+1", "+44 113", "-2+3", "@SUM(A1)", "\t=1", "\r\n =1"])
async def test_formula_is_escaped(admin_client, builder, survey, text):
    await builder.create_record(RepairLine, survey, notes=text)

    assert await export_column(admin_client, "repairs", "Notes") == [f"'{text}"]


async def test_every_text_column_is_escaped(admin_client, builder):
    surveyor = await builder.create_user(display_name="=1")
    property_ = await builder.create_property("=1", address="=1", postcode="=1")
    survey = await builder.create_survey(property_, status="approved", surveyor_id=surveyor.id)
    fields = dict.fromkeys(["code", "description", "unit", "location", "notes"], "=1")
    await builder.create_record(RepairLine, survey, **fields)

    [row] = await export_rows(admin_client, "repairs")

    assert list(row.values()).count("'=1") == 9


async def test_other_text_is_unchanged(admin_client, builder, survey):
    text = 'Tŷ Gŵyr, "£5" m² 🏠\nsecond line = 50%'
    await builder.create_record(RepairLine, survey, notes=text)

    assert await export_column(admin_client, "repairs", "Notes") == [text]


async def test_times_are_uk_times(admin_client, builder, survey):
    await builder.create_record(
        Hazard, survey, recorded_at=datetime(2026, 6, 8, 23, 30, tzinfo=UTC)
    )

    assert await export_column(admin_client, "hazards", "Recorded at") == ["2026-06-09 00:30:00"]


@pytest.mark.parametrize(
    ("fields", "expected_condition"),
    [
        ({"grade": 3}, "3 Poor"),
        ({"grade": None, "not_present": True}, "Not present"),
        ({"grade": None}, ""),
    ],
)
async def test_element_condition_is_labelled(
    admin_client, builder, survey, fields, expected_condition
):
    await builder.create_record(ElementFinding, survey, **fields)

    assert await export_column(admin_client, "elements", "Condition") == [expected_condition]


@pytest.mark.parametrize(
    ("params", "expected_status"), [({}, "approved"), ({"status": "completed"}, "completed")]
)
async def test_repairs_default_to_approved_surveys(admin_client, builder, params, expected_status):
    for status in ["completed", "approved"]:
        await builder.create_record(RepairLine, await builder.create_survey(status=status))

    statuses = await export_column(admin_client, "repairs", "Survey status", **params)

    assert statuses == [expected_status]


async def test_priority_filter_selects_lines_not_whole_surveys(admin_client, builder):
    survey = await builder.create_survey(status="approved", urgent_total_pence=1250)
    for priority in ["urgent", "routine"]:
        await builder.create_record(RepairLine, survey, priority=priority)

    priorities = await export_column(admin_client, "repairs", "Priority", repairPriority="urgent")

    assert priorities == ["urgent"]


@pytest.mark.parametrize(("name", "model"), list(RECORD_EXPORTS.items()))
async def test_export_has_only_visible_records(
    admin_client, builder, other_builder, survey, name, model
):
    record = await builder.create_record(model, survey)
    await builder.create_record(model, survey, deleted=True)
    cancelled_survey = await builder.create_survey(status="completed", cancelled_at=RECORDED_AT)
    await builder.create_record(model, cancelled_survey)
    await other_builder.create_record(model, await other_builder.create_survey(status="approved"))

    record_ids = await export_column(
        admin_client, name, "Record ID", status=["completed", "approved"]
    )

    assert record_ids == [str(record.id)]


@pytest.mark.parametrize("name", ["surveys", "properties", "hazard-cases"])
async def test_other_organisation_exports_no_row(
    surveyor_client, builder, other_builder, create_client, name
):
    await push_ops(surveyor_client, build_hazard_op(await builder.create_survey()))
    client = await create_client(await other_builder.create_user(role="admin"))

    assert await export_rows(client, name) == []


async def test_surveys_follow_the_list_filters(admin_client, builder, survey):
    await builder.create_survey(type="repairs")

    survey_ids = await export_column(
        admin_client, "surveys", "Survey ID", type="stock_condition", search="alder"
    )

    assert survey_ids == [str(survey.id)]


async def test_properties_follow_the_list_filters(admin_client, builder):
    await builder.create_property("P-1", property_type="flat")
    await builder.create_property("P-2")

    references = await export_column(
        admin_client, "properties", "Property reference", propertyType="flat"
    )

    assert references == ["P-1"]


async def test_hazard_cases_follow_the_list_filters(surveyor_client, admin_client, builder):
    survey = await builder.create_survey(type="damp_mould")
    await push_ops(surveyor_client, build_hazard_op(survey), build_room_op(survey))

    [row] = await export_rows(admin_client, "hazard-cases", kind="severe_damp")

    assert (row["Kind"], row["Safety work target"]) == ("severe_damp", "2026-11-09")


async def test_rows_keep_reference_order_across_chunks(admin_client, builder, monkeypatch):
    monkeypatch.setattr(streaming, "ROWS_PER_CHUNK", 2)
    for reference in ["P-10", "P-2", "P-1"]:
        await builder.create_property(reference)

    references = await export_column(admin_client, "properties", "Property reference")

    assert references == ["P-1", "P-2", "P-10"]


@pytest.mark.parametrize("name", ["surveys", "properties"])
async def test_export_omits_access_notes_and_instructions(admin_client, builder, name):
    property_ = await builder.create_property(access_notes="Key safe 4821")
    await builder.create_survey(property_, instructions="Key safe by the bins")

    [row] = await export_rows(admin_client, name)

    assert "Key safe" not in str(row)


@pytest.mark.parametrize("name", EXPORT_NAMES)
class TestEveryExport:
    async def test_empty_export_has_a_byte_order_mark_and_headers(self, admin_client, name):
        response = await admin_client.get(f"/exports/{name}.csv")

        assert response.content.startswith(b"\xef\xbb\xbfProperty reference,Address,")

    async def test_surveyor_is_forbidden(self, surveyor_client, name):
        assert (await surveyor_client.get(f"/exports/{name}.csv")).status_code == 403

    async def test_invalid_filter_is_refused(self, admin_client, name):
        response = await admin_client.get(f"/exports/{name}.csv", params={"search": "x" * 201})

        assert response.status_code == 422
