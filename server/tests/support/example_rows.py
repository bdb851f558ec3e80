"""One row of each kind that a request can name, for tests that cover every route."""

from dataclasses import dataclass, fields
from uuid import UUID, uuid4

from sqlalchemy import select

from gable.core.clock import get_current_time
from gable.features.photos.storage import get_photo_path, write_atomically
from gable.features.portfolio.conditions import refresh_property_condition
from gable.models.accounts import UserSession
from gable.models.base import Base
from gable.models.hazard_cases import HazardCase
from gable.models.portfolio import RenewalCost
from gable.models.records import DampFinding, ElementFinding, Hazard, Photo, RepairLine
from gable.models.sync import RejectedRecord
from tests.support.builders import RECORDED_AT
from tests.support.photo_uploads import build_jpeg


@dataclass(frozen=True)
class ExampleIds:
    surveyor: str
    property: str
    deleted_property: str
    open_survey: str
    completed_survey: str
    cancelled_survey: str
    active_rate_set: str
    draft_rate_set: str
    hazard_case: str
    pending_photo: str
    photo_key: str
    rejected_record: str


def generate_ids():
    return ExampleIds(*(str(uuid4()) for _ in fields(ExampleIds)))


async def create_findings(builder, survey, ids):
    await builder.create_record(ElementFinding, survey)
    await builder.create_record(DampFinding, survey, severity="severe")
    await builder.create_record(RepairLine, survey)
    await builder.create_record(Photo, survey, id=UUID(ids.pending_photo))
    await builder.create_record(Photo, survey, remote_key=ids.photo_key)
    hazard = await builder.create_record(Hazard, survey, urgency="emergency")
    await builder.insert_row(
        HazardCase(
            id=UUID(ids.hazard_case),
            org_id=survey.org_id,
            survey_id=survey.id,
            hazard_id=hazard.id,
            kind="emergency",
            found_at=RECORDED_AT,
            make_safe_due_at=RECORDED_AT,
            tenant_summary_due_date=RECORDED_AT.date(),
        )
    )
    await builder.insert_row(
        RejectedRecord(
            survey_id=survey.id, surveyor_id=survey.surveyor_id, record_id=UUID(ids.rejected_record)
        )
    )


async def create_surveys(builder, property_, ids):
    def create_survey(survey_id, **survey_fields):
        return builder.create_survey(
            property_, id=UUID(survey_id), surveyor_id=UUID(ids.surveyor), **survey_fields
        )

    completion = {"completed_at": get_current_time(), "routine_total_pence": 1250}
    await create_findings(builder, await create_survey(ids.open_survey, status="in_progress"), ids)
    await create_survey(ids.completed_survey, status="completed", **completion)
    await create_survey(ids.cancelled_survey, type="damp_mould", cancelled_at=RECORDED_AT)
    approved_survey = await create_survey(str(uuid4()), status="approved", **completion)
    await builder.create_record(ElementFinding, approved_survey)
    async with builder.session_factory.begin() as session:
        await refresh_property_condition(session, property_id=property_.id)


async def create_surveyor_rows(builder, ids, *, photo_directory):
    surveyor = await builder.create_user(id=UUID(ids.surveyor))
    await builder.create_property(id=UUID(ids.deleted_property), deleted=True)
    await create_surveys(builder, await builder.create_property(id=UUID(ids.property)), ids)
    await write_atomically(get_photo_path(photo_directory, ids.photo_key), build_jpeg())
    return surveyor


async def create_example_rows(builder, ids, *, photo_directory):
    """Create the rows that `ids` names, and return the surveyor who holds the surveys."""
    surveyor = await create_surveyor_rows(builder, ids, photo_directory=photo_directory)
    await builder.create_rate_item(await builder.create_rate_set(id=UUID(ids.active_rate_set)))
    await builder.create_rate_set(id=UUID(ids.draft_rate_set), active=False, activated_at=None)
    await builder.insert_row(
        RenewalCost(org_id=surveyor.org_id, element="kitchen", unit_cost_pence=500_000)
    )
    return surveyor


async def dump_rows(session_factory):
    """Return every row except sessions, in a form that compares by value."""
    tables = set(Base.metadata.sorted_tables) - {UserSession.__table__}
    async with session_factory() as session:
        return {
            (table.name, repr(row))
            for table in tables
            for row in await session.execute(select(table))
        }
