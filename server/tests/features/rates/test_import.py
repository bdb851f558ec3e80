import pytest

from gable.models.rates import RateItem, RateSet
from tests.support.import_files import RATE_HEADER, build_csv, upload_rates

RATE_FILE = build_csv(RATE_HEADER, "1901,Patch plaster,SM,20.004", "1903,Reseal joint,NO,abc")


async def test_import_reports_rejected_row(admin_client):
    response = await upload_rates(admin_client, RATE_FILE)

    assert response.json()["rejectedRows"] == [
        {"lineNumber": 3, "identifier": "1903", "message": "The rate “abc” is not a number."}
    ]


async def test_import_stores_valid_rows(admin_client, builder):
    await upload_rates(admin_client, RATE_FILE)

    [item] = await builder.list_rows(RateItem)
    assert (item.code, item.rate_pence) == ("1901", 2000)


async def test_imported_set_is_inactive(admin_client):
    response = await upload_rates(admin_client, RATE_FILE)

    assert response.json()["rateSet"]["active"] is False


async def test_dry_run_stores_nothing(admin_client, builder):
    await upload_rates(admin_client, RATE_FILE, dryRun="true")

    assert await builder.list_rows(RateSet) == []


async def test_file_with_no_valid_row_creates_no_set(admin_client):
    response = await upload_rates(admin_client, build_csv(RATE_HEADER, "A1,Door,NO,TBA"))

    assert response.json()["rateSet"] is None


async def test_preview_has_current_rate(admin_client, builder):
    await builder.create_rate_item(code="001901", rate_pence=1250)

    response = await upload_rates(admin_client, RATE_FILE, dryRun="true")

    assert response.json()["previewRows"][0]["currentRatePence"] == 1250


async def test_preview_omits_rate_of_other_organisation(admin_client, other_builder):
    await other_builder.create_rate_item(code="1901")

    response = await upload_rates(admin_client, RATE_FILE, dryRun="true")

    assert response.json()["previewRows"][0]["currentRatePence"] is None


async def test_preview_counts_removed_codes(admin_client, builder):
    await builder.create_rate_item(code="OLD")

    response = await upload_rates(admin_client, RATE_FILE, dryRun="true")

    assert response.json()["removedCount"] == 1


async def test_preview_counts_rounded_rates(admin_client):
    response = await upload_rates(admin_client, RATE_FILE, dryRun="true")

    assert response.json()["roundedCount"] == 1


async def test_import_applies_mapping_and_adjustment(admin_client):
    response = await upload_rates(
        admin_client,
        build_csv(f"{RATE_HEADER},2028", "A1,Door,NO,10,200"),
        columnMapping='{"rate": ["2028"]}',
        adjustmentPercent="-7.5",
    )

    assert response.json()["previewRows"][0]["ratePence"] == 18_500


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("adjustmentPercent", "-100"),
        ("adjustmentPercent", "1e3"),
        ("columnMapping", "{"),
    ],
)
async def test_import_refuses_invalid_field(admin_client, field_name, value):
    response = await upload_rates(admin_client, RATE_FILE, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_unreadable_file_names_the_cause(admin_client):
    response = await upload_rates(admin_client, build_csv(RATE_HEADER, 'A1,"Door,NO,10'))

    assert response.status_code == 422
    assert response.json()["message"].startswith("Line 2 has a quotation mark")


async def test_surveyor_cannot_import(surveyor_client):
    response = await upload_rates(surveyor_client, RATE_FILE)

    assert response.status_code == 403
