import csv
from decimal import Decimal
from uuid import uuid5

import pytest
from sqlalchemy import select, text

from dev.demo_data.loader import load_demo_data
from dev.demo_data.photos.photo_files import SCENES
from dev.demo_data.source_tables import DEFECTS, RATES
from gable.features.photos.storage import get_photo_path
from gable.features.sync.completion import list_completion_issues
from gable.models.accounts import User
from gable.models.properties import Property
from gable.models.records import RECORD_MODELS, ElementFinding, Photo
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENT_LISTS
from tests.support.api_requests import get_json

PROPERTY_COUNT = 20


@pytest.fixture
async def demo_session(session_factory):
    await load_demo_data(session_factory, photo_directory=None, property_count=PROPERTY_COUNT)
    async with session_factory() as session:
        yield session


async def get_demo_user(session, role):
    return await session.scalar(select(User).where(User.email == f"{role}@example.org"))


def test_every_defect_has_a_rate():
    assert {defect.rate_code for defect in DEFECTS} <= {rate.code for rate in RATES}


def test_every_defect_has_a_scene():
    assert {defect.subject for defect in DEFECTS} <= SCENES.keys()


async def test_loads_the_requested_number_of_properties(demo_session):
    assert len(list(await demo_session.scalars(select(Property)))) == PROPERTY_COUNT


async def test_finding_ids_derive_from_the_survey_and_element(demo_session):
    findings = list(await demo_session.scalars(select(ElementFinding)))

    assert [row.id for row in findings] == [uuid5(row.survey_id, row.element) for row in findings]


async def test_completed_surveys_meet_the_completion_rules(demo_session):
    records = {
        entity: (await demo_session.execute(select(model.__table__))).mappings().all()
        for entity, model in RECORD_MODELS.items()
    }

    for survey in await demo_session.scalars(
        select(Survey).where(Survey.completed_at.is_not(None))
    ):
        assert not list_completion_issues(
            survey_type=survey.type,
            element_keys=ELEMENT_LISTS[survey.element_list_name].keys,
            records={
                entity: [row for row in rows if row["survey_id"] == survey.id]
                for entity, rows in records.items()
            },
        )


async def test_history_has_no_future_event(demo_session):
    assert await demo_session.scalar(text("SELECT max(occurred_at) < now() FROM survey_events"))


async def test_demo_surveyor_pulls_a_survey_of_every_status(demo_session, create_client):
    client = await create_client(await get_demo_user(demo_session, "surveyor"))

    surveys = (await get_json(client, "/sync/pull"))["surveys"]

    assert len({survey["status"] for survey in surveys}) == 5


async def test_repairs_export_sums_to_the_dashboard_total(demo_session, create_client):
    client = await create_client(await get_demo_user(demo_session, "admin"))
    repair_value = (await get_json(client, "/portfolio/summary"))["repairValue"]

    response = await client.get(
        "/exports/repairs.csv",
        params={
            "status": ["completed", "approved"],
            "completedFrom": repair_value["completedFrom"],
        },
    )

    line_totals = [Decimal(row["Line total"]) for row in csv.DictReader(response.text.splitlines())]
    assert sum(line_totals) * 100 == repair_value["totalPence"] > 0


async def test_every_photo_has_a_file(session_factory, builder, tmp_path):
    await load_demo_data(session_factory, photo_directory=tmp_path, property_count=8)

    expected_paths = {
        get_photo_path(tmp_path, photo.remote_key) for photo in await builder.list_rows(Photo)
    }
    assert set(tmp_path.rglob("*.full.jpg")) == expected_paths != set()
