from collections.abc import Sequence
from functools import partial
from itertools import islice
from uuid import UUID

from anyio import to_thread
from sqlalchemy import ARRAY, Integer, Text, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import enable_plan_reuse
from gable.features.properties.import_plan import (
    ImportPlan,
    PlannedProperty,
    StoredProperty,
    plan_import,
)
from gable.features.properties.import_schemas import PropertyImportReport, PropertyPreviewRow
from gable.features.properties.parsing import PropertyValues, parse_properties
from gable.features.properties.service import lock_references, publish_property_changes
from gable.models.properties import Property
from gable.spreadsheets.identifiers import build_identifier_key
from gable.spreadsheets.pipeline import MAX_PREVIEW_ROW_COUNT
from gable.spreadsheets.schemas import ImportSource
from gable.spreadsheets.worker import run_parser

# Other requests run between batches.
BATCH_ROW_COUNT = 5000
VALUE_COLUMNS = [Property.__table__.c[name] for name in PropertyValues._fields]


async def import_properties(
    session: AsyncSession, *, org_id: UUID, source: ImportSource, update_existing: bool
) -> PropertyImportReport:
    report, rows = await run_parser(partial(parse_properties, source, update_existing))
    if not source.dry_run:
        await lock_references(session, org_id=org_id)
    stored_by_key = await load_stored_properties(
        session, org_id=org_id, lock=update_existing and not source.dry_run
    )
    plan = await to_thread.run_sync(plan_import, report, rows, stored_by_key, update_existing)
    if not source.dry_run:
        await apply_plan(session, org_id=org_id, plan=plan)

    return PropertyImportReport(
        **dict(report),
        preview_rows=build_preview_rows(plan),
        created_count=len(plan["create"]),
        updated_count=len(plan["update"]),
    )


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


async def apply_plan(session: AsyncSession, *, org_id: UUID, plan: ImportPlan) -> None:
    await enable_plan_reuse(session)
    properties = plan["update"] + plan["create"]
    for start in range(0, len(properties), BATCH_ROW_COUNT):
        batch = properties[start : start + BATCH_ROW_COUNT]
        await upsert_properties(session, org_id=org_id, properties=batch)
    updated_ids = [planned.stored.id for planned in plan["update"] if planned.stored]
    await publish_property_changes(session, org_id=org_id, property_ids=updated_ids)


async def upsert_properties(
    session: AsyncSession, *, org_id: UUID, properties: Sequence[PlannedProperty]
) -> None:
    """Write `properties` in one statement that binds one array for each column."""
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
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Property.org_id, Property.reference_key],
            set_={**new_values, "updated_at": func.now()},
        )
    )


def build_preview_rows(plan: ImportPlan) -> list[PropertyPreviewRow]:
    rows = (
        PropertyPreviewRow(
            **planned.values._asdict(),
            line_number=planned.line_number,
            reference=planned.reference,
            action=action,
            current_values=planned.stored.values._asdict() if planned.stored else None,
        )
        for action, properties in plan.items()
        for planned in properties
    )
    return list(islice(rows, MAX_PREVIEW_ROW_COUNT))
