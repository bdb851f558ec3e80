import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from gable.features.properties.importing import BATCH_ROW_COUNT
from gable.models.properties import Property
from tests.support.import_files import PROPERTY_HEADER, build_csv, upload_properties

PROPERTY_FILE = build_csv(PROPERTY_HEADER, "00104,2 Tŷ Gwyn,ls73pd,Bedsit,1964,0")


def list_rejections(response):
    return [(row["lineNumber"], row["message"]) for row in response.json()["rejectedRows"]]


async def test_import_stores_every_field(admin_client):
    await upload_properties(admin_client, PROPERTY_FILE)

    [stored] = (await admin_client.get("/properties")).json()["items"]
    expected_fields = {
        "reference": "00104",
        "address": "2 Tŷ Gwyn",
        "postcode": "LS7 3PD",
        "propertyType": "flat",
        "buildYear": 1964,
        "bedrooms": 0,
    }
    assert stored.items() >= expected_fields.items()


def build_property_file(row_count):
    return build_csv(
        PROPERTY_HEADER, *(f"P{index},{index} Mill Road" for index in range(row_count))
    )


async def test_import_stores_every_batch(admin_client):
    await upload_properties(admin_client, build_property_file(BATCH_ROW_COUNT + 1))

    assert (await admin_client.get("/properties")).json()["totalCount"] == BATCH_ROW_COUNT + 1


@pytest.fixture
async def failing_second_batch(session_factory):
    constraint = f"CONSTRAINT second_batch CHECK (reference <> 'P{BATCH_ROW_COUNT}')"
    async with session_factory.begin() as session:
        await session.execute(text(f"ALTER TABLE properties ADD {constraint}"))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE properties DROP CONSTRAINT second_batch"))


async def test_failed_batch_undoes_the_earlier_ones(admin_client, builder, failing_second_batch):
    with pytest.raises(IntegrityError):
        await upload_properties(admin_client, build_property_file(BATCH_ROW_COUNT + 1))

    assert await builder.list_rows(Property) == []


async def test_dry_run_stores_nothing(admin_client, builder):
    response = await upload_properties(admin_client, PROPERTY_FILE, dryRun="true")

    assert response.json()["createdCount"] == 1
    assert await builder.list_rows(Property) == []


async def test_rejected_rows_are_in_line_order(admin_client):
    content = build_csv(PROPERTY_HEADER, "P1,", ",2 Alder Close", "P3,4 Alder Close")

    response = await upload_properties(admin_client, content)

    assert list_rejections(response) == [
        (2, "The address is missing."),
        (3, "The reference is missing."),
    ]


async def test_existing_reference_is_rejected(admin_client, builder):
    await builder.create_property("104", address="9 Kiln Lane")

    response = await upload_properties(admin_client, PROPERTY_FILE)

    assert list_rejections(response) == [(2, "9 Kiln Lane already has this reference.")]


async def test_deleted_property_is_not_updated(admin_client, builder):
    await builder.create_property("104", deleted=True)

    response = await upload_properties(admin_client, PROPERTY_FILE, updateExisting="true")

    assert "deleted property" in response.json()["rejectedRows"][0]["message"]


async def test_property_of_other_organisation_is_not_updated(admin_client, other_builder):
    property_ = await other_builder.create_property("00104")

    await upload_properties(admin_client, PROPERTY_FILE, updateExisting="true")

    assert (await other_builder.reload_row(property_)).address == property_.address


@pytest.mark.parametrize("lines", [(PROPERTY_HEADER, "104,,,,,0"), ("uprn,beds", "104,0")])
async def test_update_overwrites_only_mapped_non_blank_cells(admin_client, builder, lines):
    property_ = await builder.create_property("00104", build_year=1964, bedrooms=3)

    await upload_properties(admin_client, build_csv(*lines), updateExisting="true")

    stored = await builder.reload_row(property_)
    assert (stored.reference, stored.address) == ("00104", property_.address)
    assert (stored.property_type, stored.build_year, stored.bedrooms) == ("house", 1964, 0)


async def test_preview_shows_current_and_new_values(admin_client, builder):
    await builder.create_property("00104", bedrooms=3)

    response = await upload_properties(
        admin_client, PROPERTY_FILE, updateExisting="true", dryRun="true"
    )

    [row] = response.json()["previewRows"]
    assert (row["action"], row["currentValues"]["bedrooms"], row["bedrooms"]) == ("update", 3, 0)


async def test_repeated_import_updates_nothing(admin_client):
    await upload_properties(admin_client, PROPERTY_FILE)

    response = await upload_properties(admin_client, PROPERTY_FILE, updateExisting="true")

    assert (response.json()["acceptedCount"], response.json()["updatedCount"]) == (1, 0)


async def test_exported_properties_import_unchanged(admin_client, builder):
    await builder.create_property("00104", build_year=1964, bedrooms=3)
    export = await admin_client.get("/exports/properties.csv")

    response = await upload_properties(admin_client, export.content, updateExisting="true")

    assert [row["action"] for row in response.json()["previewRows"]] == ["none"]


async def test_update_reaches_device(admin_client, surveyor_client, builder):
    await builder.create_survey(await builder.create_property("00104"))
    cursor = (await surveyor_client.get("/sync/pull")).json()["cursor"]

    await upload_properties(admin_client, PROPERTY_FILE, updateExisting="true")

    response = await surveyor_client.get("/sync/pull", params={"since": cursor})
    assert response.json()["surveys"][0]["property"]["address"] == "2 Tŷ Gwyn"


async def test_concurrent_imports_create_property_once(admin_client):
    responses = await asyncio.gather(
        upload_properties(admin_client, PROPERTY_FILE),
        upload_properties(admin_client, PROPERTY_FILE),
    )

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 1]


async def test_surveyor_cannot_import(surveyor_client):
    response = await upload_properties(surveyor_client, PROPERTY_FILE)

    assert response.status_code == 403
