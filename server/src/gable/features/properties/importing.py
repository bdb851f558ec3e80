import asyncio
from collections.abc import Iterator, Sequence
from functools import partial
from itertools import islice
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Text, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.database import run_transaction
from gable.core.queries import enable_plan_reuse
from gable.features.properties.import_plan import ImportPlan, PlannedProperty, StoredProperty
from gable.features.properties.import_report import build_import_report
from gable.features.properties.import_schemas import PropertyImportReport
from gable.features.properties.parsing import ParsedProperty, PropertyValues, parse_properties
from gable.features.properties.service import lock_references, publish_property_changes
from gable.models.properties import Property
from gable.spreadsheets.identifiers import build_identifier_key
from gable.spreadsheets.schemas import ImportSource
from gable.spreadsheets.worker import PARSE_TIMEOUT_SECONDS, run_in_worker_process

# The dashboard waits 300 seconds for the response.
WRITE_TIMEOUT_SECONDS = 280
BATCH_ROW_COUNT = 5000
# The event loop sends the previous batch between chunks.
CHUNK_ROW_COUNT = 50
VALUE_COLUMNS = [Property.__table__.c[name] for name in PropertyValues._fields]


async def import_properties(
    database_url: str, *, org_id: UUID, source: ImportSource, update_existing: bool
) -> PropertyImportReport:
    """The worker process also writes the rows, so that they never enter the server's memory."""
    return await run_in_worker_process(
        partial(run_import, database_url, org_id, source, update_existing),
        timeout_seconds=PARSE_TIMEOUT_SECONDS if source.dry_run else WRITE_TIMEOUT_SECONDS,
    )


def run_import(
    database_url: str, org_id: UUID, source: ImportSource, update_existing: bool
) -> PropertyImportReport:
    return run_transaction(
        database_url, lambda session: import_rows(session, org_id, source, update_existing)
    )


async def import_rows(
    session: AsyncSession, org_id: UUID, source: ImportSource, update_existing: bool
) -> PropertyImportReport:
    report, rows = parse_properties(source, update_existing)
    if not source.dry_run:
        await lock_references(session, org_id=org_id)
    stored_by_key = await load_stored_properties(
        session, org_id=org_id, lock=update_existing and not source.dry_run
    )
    plan = ImportPlan(report, stored_by_key, update_existing)
    if source.dry_run:
        for row in rows:
            plan.add_row(row)
    else:
        await write_properties(session, org_id=org_id, plan=plan, rows=rows)
    return build_import_report(plan)


async def load_stored_properties(
    session: AsyncSession, *, org_id: UUID, lock: bool
) -> dict[str, StoredProperty]:
    statement = select(
        Property.reference_key, Property.id, Property.reference, Property.deleted, *VALUE_COLUMNS
    ).where(Property.org_id == org_id)
    if lock:
        statement = statement.order_by(Property.id).with_for_update(key_share=True)

    stored_by_key = {}
    result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    async for batch in result.partitions():
        for key, property_id, reference, deleted, *values in batch:
            stored_by_key[key] = StoredProperty(
                property_id, reference, deleted, PropertyValues._make(values)
            )
    return stored_by_key


async def write_properties(
    session: AsyncSession, *, org_id: UUID, plan: ImportPlan, rows: Iterator[ParsedProperty]
) -> None:
    """Parse each batch while PostgreSQL writes the previous one."""
    await enable_plan_reuse(session)
    upsert = await plan_next_upsert(org_id, plan, rows)
    while upsert is not None:
        write = asyncio.create_task(session.execute(upsert))
        try:
            upsert = await plan_next_upsert(org_id, plan, rows)
        finally:
            await write
    await publish_property_changes(session, org_id=org_id, property_ids=plan.updated_ids)


async def plan_next_upsert(
    org_id: UUID, plan: ImportPlan, rows: Iterator[ParsedProperty]
) -> Insert | None:
    batch: list[PlannedProperty] = []
    while len(batch) < BATCH_ROW_COUNT and (chunk := list(islice(rows, CHUNK_ROW_COUNT))):
        batch.extend(filter(None, map(plan.add_row, chunk)))
        await asyncio.sleep(0)
    return build_upsert(org_id, batch) if batch else None


def build_upsert(org_id: UUID, properties: Sequence[PlannedProperty]) -> Insert:
    """Build one statement that binds one array for each column."""
    columns = [Property.__table__.c.reference, Property.__table__.c.reference_key, *VALUE_COLUMNS]
    rows = [
        (planned.reference, build_identifier_key(planned.reference), *planned.values)
        for planned in properties
    ]
    arrays = [
        literal(list(values), ARRAY(Integer if isinstance(column.type, Integer) else Text))
        for column, values in zip(columns, zip(*rows, strict=True), strict=True)
    ]
    statement = insert(Property).from_select(
        ["id", "org_id", *(column.name for column in columns)],
        select(func.gen_random_uuid(), literal(org_id), *(func.unnest(array) for array in arrays)),
    )
    new_values = {name: statement.excluded[name] for name in PropertyValues._fields}
    return statement.on_conflict_do_update(
        index_elements=[Property.org_id, Property.reference_key],
        set_={**new_values, "updated_at": func.now()},
    )
