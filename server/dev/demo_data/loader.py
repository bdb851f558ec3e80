import asyncio
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from sqlalchemy import func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data.batch import PropertyBatch
from dev.demo_data.demo_schedule import plan_demo_schedule
from dev.demo_data.hazard_cases import open_hazard_cases, record_case_progress
from dev.demo_data.organisation import DemoOrganisation, create_organisation
from dev.demo_data.photos.photo_files import render_all_scenes, write_photo_files
from dev.demo_data.properties import PropertyFields, generate_properties
from dev.demo_data.random_source import RandomSource
from dev.demo_data.survey_plans import (
    SurveyPlan,
    plan_approved_surveys,
    plan_previous_stock_survey,
    plan_unapproved_surveys,
)
from gable.core.database import SessionFactory
from gable.core.queries import enable_plan_reuse
from gable.features.portfolio.conditions import adjust_condition_counts, insert_property_conditions
from gable.models.properties import Property
from gable.models.surveys import Survey
from gable.models.sync import ChangeCounter

BATCH_SIZE = 300
PROPERTIES_PER_SURVEYOR = 480
FIRST_REFERENCE_NUMBER = 10_001


async def load_demo_data(
    session_factory: SessionFactory,
    *,
    photo_directory: Path | None,
    property_count: int = 2400,
    seed: int = 1,
) -> None:
    """Fill an empty, migrated database with the organisation of dev/accounts.json.

    With no `photo_directory`, photos have rows and no files.
    """
    random = RandomSource(seed)
    async with session_factory.begin() as session, asyncio.TaskGroup() as tasks:
        if photo_directory is not None:
            tasks.create_task(to_thread.run_sync(render_all_scenes))
        await enable_plan_reuse(session)
        surveyor_count = max(property_count // PROPERTIES_PER_SURVEYOR, 2)
        organisation = await create_organisation(session, random, surveyor_count=surveyor_count)
        batches = generate_batches(random, organisation, property_count)
        scenes_by_remote_key = await insert_batches(session, batches)
        if photo_directory is not None:
            tasks.create_task(
                to_thread.run_sync(write_photo_files, photo_directory, scenes_by_remote_key)
            )
        await insert_derived_rows(session, organisation)


def plan_properties(
    random: RandomSource, organisation: DemoOrganisation
) -> Iterator[tuple[PropertyFields, list[SurveyPlan]]]:
    for property_, plan in plan_demo_schedule(random, organisation.demo_surveyor):
        yield property_, [plan_previous_stock_survey(random, organisation), plan]
    for property_ in generate_properties(random):
        approved_plans = plan_approved_surveys(random, organisation)
        yield property_, [*approved_plans, *plan_unapproved_surveys(random, organisation)]


def generate_batches(
    random: RandomSource, organisation: DemoOrganisation, property_count: int
) -> Iterator[PropertyBatch]:
    change_counters: Counter[UUID] = Counter()
    planned_properties = enumerate(
        islice(plan_properties(random, organisation), property_count), FIRST_REFERENCE_NUMBER
    )
    for _ in range(0, property_count, BATCH_SIZE):
        batch = PropertyBatch(random, organisation, change_counters)
        for reference_number, (property_, plans) in islice(planned_properties, BATCH_SIZE):
            batch.add_property(f"P-{reference_number}", property_, plans)
        yield batch


async def insert_batches(session: AsyncSession, batches: Iterator[PropertyBatch]) -> dict[str, str]:
    """Insert each batch while a thread generates the next. Return each remote key's scene."""
    scenes_by_remote_key: dict[str, str] = {}
    batch = next(batches, None)
    while batch is not None:
        next_batch = asyncio.create_task(to_thread.run_sync(lambda: next(batches, None)))
        await batch.rows.copy_rows(session)
        await open_hazard_cases(session, batch.organisation, batch.rows)
        scenes_by_remote_key |= batch.scenes_by_remote_key
        batch = await next_batch
    return scenes_by_remote_key


async def insert_derived_rows(session: AsyncSession, organisation: DemoOrganisation) -> None:
    await session.execute(text("ANALYZE surveys, element_findings"))
    properties = (await session.execute(select(Property.id, Property.deleted))).all()
    await insert_property_conditions(session, property_ids=[row.id for row in properties])
    counted_ids = [row.id for row in properties if not row.deleted]
    await adjust_condition_counts(
        session, org_id=organisation.id, property_ids=counted_ids, delta=1
    )
    await record_case_progress(session, organisation)
    last_sequences = select(Survey.surveyor_id, func.max(Survey.change_sequence))
    await session.execute(
        insert(ChangeCounter).from_select(
            ["surveyor_id", "value"], last_sequences.group_by(Survey.surveyor_id)
        )
    )
