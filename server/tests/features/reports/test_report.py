import re
from decimal import Decimal
from html import unescape
from unittest.mock import patch
from uuid import uuid4

import pytest

from gable.core.errors import UnavailableError
from gable.features.photos.storage import get_photo_path, store_photo
from gable.features.reports.pdf_rendering import render_pdf
from gable.models.records import (
    DampFinding,
    ElementFinding,
    Hazard,
    NoAccessVisit,
    Photo,
    RepairLine,
)
from tests.support.photo_uploads import build_jpeg

USER_TEXT = "<b>Tŷ Gŵyr</b> & 50% a_b {{ 7 * 7 }} 🏠"


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="completed")


@pytest.fixture
async def uploaded_photo(builder, settings, survey):
    remote_key = await store_photo(
        settings.photo_directory, photo_id=uuid4(), jpeg_bytes=build_jpeg((1600, 1200))
    )
    return await builder.create_record(Photo, survey, remote_key=remote_key)


async def get_report_html(client, survey):
    response = await client.get(f"/surveys/{survey.id}/report.html")
    return response.raise_for_status().text


async def get_report_text(client, survey):
    body = (await get_report_html(client, survey)).partition("<body>")[2]
    return " ".join(unescape(re.sub("<[^>]+>", " ", body)).split())


@pytest.mark.parametrize(
    ("survey_type", "expected_title"),
    [
        ("stock_condition", "Stock condition"),
        ("repairs", "Repairs"),
        ("damp_mould", "Damp and mould"),
    ],
)
async def test_report_names_organisation_kind_and_address(
    admin_client, builder, survey_type, expected_title
):
    text = await get_report_text(admin_client, await builder.create_survey(type=survey_type))

    assert text.startswith(f"Aire Valley Homes Gable {expected_title} survey report 14 Alder Close")


@pytest.mark.parametrize(("status", "is_draft"), [("completed", True), ("approved", False)])
async def test_report_is_a_draft_until_approved(admin_client, builder, status, is_draft):
    html = await get_report_html(admin_client, await builder.create_survey(status=status))

    assert ("Draft" in html) == is_draft


async def test_report_omits_notes_about_access(admin_client, builder):
    property_ = await builder.create_property(access_notes="Key safe 4821")
    survey = await builder.create_survey(property_, instructions="Key safe by the bins")
    await builder.create_record(NoAccessVisit, survey, notes="Key safe was empty")

    assert "Key safe" not in await get_report_html(admin_client, survey)


@pytest.mark.parametrize(
    ("model", "field_name"),
    [
        (ElementFinding, "notes"),
        (DampFinding, "room"),
        (Hazard, "description"),
        (RepairLine, "notes"),
        (Photo, "caption"),
    ],
)
async def test_user_text_stays_text(admin_client, builder, survey, model, field_name):
    await builder.create_record(model, survey, **{field_name: USER_TEXT})

    assert USER_TEXT in await get_report_text(admin_client, survey)


async def test_report_omits_deleted_records(admin_client, builder, survey):
    await builder.create_record(Hazard, survey, description="Entered by mistake", deleted=True)

    assert "Entered by mistake" not in await get_report_text(admin_client, survey)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"grade": 4, "remaining_life_years": 0}, "Chimney 4 Very poor 0 years"),
        ({"grade": None, "not_present": True}, "Chimney Not present"),
        ({"grade": None}, "Chimney Not graded"),
    ],
)
async def test_element_shows_its_condition(admin_client, builder, survey, fields, expected_text):
    await builder.create_record(ElementFinding, survey, element="chimney", **fields)

    assert expected_text in await get_report_text(admin_client, survey)


async def test_repairs_show_quantity_rate_and_totals(admin_client, builder):
    survey = await builder.create_survey(type="repairs", repair_total_pence=4250)
    await builder.create_record(RepairLine, survey, quantity=Decimal("3.4"), line_total_pence=4250)

    text = await get_report_text(admin_client, survey)

    assert "3.4 m² £12.50 £42.50 Kitchen Total, excluding VAT £42.50" in text


async def test_record_names_both_surveyors_where_they_differ(admin_client, builder, survey):
    former_surveyor = await builder.create_user(display_name="Nia Rees")
    await builder.create_record(ElementFinding, survey, surveyor_id=former_surveyor.id)

    text = await get_report_text(admin_client, survey)

    assert "Surveyed by Sam Surveyor and Nia Rees" in text
    assert "Nia Rees Edited by Sam Surveyor" in text


async def test_photo_without_bytes_is_labelled_under_its_finding(admin_client, builder, survey):
    hazard = await builder.create_record(Hazard, survey)
    await builder.create_record(Photo, survey, parent_type="hazard", parent_id=hazard.id)

    text = await get_report_text(admin_client, survey)

    assert "Exposed cable Photo not yet received" in text


async def test_missing_photo_file_is_unavailable(admin_client, settings, survey, uploaded_photo):
    get_photo_path(settings.photo_directory, uploaded_photo.remote_key).unlink()

    assert "Photo unavailable" in await get_report_text(admin_client, survey)


async def test_corrupt_photo_file_is_unavailable(admin_client, settings, survey, uploaded_photo):
    get_photo_path(settings.photo_directory, uploaded_photo.remote_key).write_bytes(b"")

    assert "Photo unavailable" in await get_report_text(admin_client, survey)


async def test_photo_of_a_missing_parent_is_a_general_photo(admin_client, builder, survey):
    await builder.create_record(Photo, survey, parent_type="hazard", parent_id=uuid4())

    assert "General photos" in await get_report_text(admin_client, survey)


@pytest.mark.usefixtures("uploaded_photo")
async def test_html_embeds_every_resource(admin_client, survey):
    html = await get_report_html(admin_client, survey)

    sources = re.findall(r'(?:src=|href=|url\()"([^";]*)', html)
    assert set(sources) == {"data:image/jpeg"}


@pytest.mark.usefixtures("uploaded_photo")
async def test_pdf_embeds_a_reduced_photo(admin_client, survey):
    response = await admin_client.get(f"/surveys/{survey.id}/report.pdf")

    assert response.content.startswith(b"%PDF")
    assert b"/Width 560" in response.content


async def test_pdf_file_name_has_only_safe_characters(admin_client, builder):
    survey = await builder.create_survey(await builder.create_property('Tŷ "1"/2'))

    response = await admin_client.get(f"/surveys/{survey.id}/report.pdf")

    assert response.headers["Content-Disposition"].endswith('filename="survey-report-T-1-2.pdf"')


async def test_pdf_that_exceeds_the_timeout_is_refused(admin_client, survey, monkeypatch):
    monkeypatch.setattr("gable.features.reports.pdf_rendering.RENDER_TIMEOUT_SECONDS", 0)

    response = await admin_client.get(f"/surveys/{survey.id}/report.pdf")

    assert (response.status_code, response.json()["code"]) == (503, "pdf_timeout")


def test_pdf_error_names_pango_when_it_cannot_load():
    with (
        pytest.raises(UnavailableError, match="Pango"),
        patch("builtins.__import__", side_effect=OSError("cannot load library")),
    ):
        render_pdf("<p>Report</p>")


@pytest.mark.parametrize("extension", ["html", "pdf"])
class TestAccess:
    async def test_anonymous_caller_is_refused(self, anonymous_client, survey, extension):
        response = await anonymous_client.get(f"/surveys/{survey.id}/report.{extension}")

        assert response.status_code == 401

    async def test_other_surveyor_gets_not_found(self, builder, create_client, survey, extension):
        client = await create_client(await builder.create_user())

        assert (await client.get(f"/surveys/{survey.id}/report.{extension}")).status_code == 404

    async def test_other_organisation_gets_not_found(self, admin_client, other_builder, extension):
        survey = await other_builder.create_survey()

        response = await admin_client.get(f"/surveys/{survey.id}/report.{extension}")

        assert response.status_code == 404

    async def test_malformed_id_is_invalid(self, admin_client, extension):
        assert (await admin_client.get(f"/surveys/1/report.{extension}")).status_code == 422
