"""Writes the outcome of a push with one statement for each table."""

from collections.abc import Collection
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.features.sync.push_state import RecordRowsByEntity, SurveyState
from gable.models.enums import RecordEntity
from gable.models.records import RECORD_MODELS
from gable.models.surveys import PRIORITY_TOTAL_COLUMNS, Survey

PUSHED_SURVEY_FIELDS = (
    "id",
    "status",
    "version",
    "rate_set_id",
    "return_comment",
    "started_at",
    "completed_at",
    "cancelled_at",
    "repair_total_pence",
    "no_access_count",
)


@cache
def build_upsert(entity: RecordEntity, column_names: tuple[str, ...]) -> Insert:
    """Build an upsert of the JSON array `:rows`, which is faster than binding each value."""
    model = RECORD_MODELS[entity]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    statement = insert(model).from_select(column_names, select(rows))
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={name: statement.excluded[name] for name in column_names},
        where=model.survey_id == statement.excluded.survey_id,
    )


async def upsert_records(session: AsyncSession, changed_records: RecordRowsByEntity) -> None:
    connection = await session.connection()
    for entity in RECORD_MODELS:
        if rows := list(changed_records[entity].values()):
            statement = build_upsert(entity, tuple(rows[0]))
            await connection.execute(statement, {"rows": to_json(rows).decode()})


def build_survey_row(survey: SurveyState) -> dict[str, Any]:
    row = {name: getattr(survey.row, name) for name in PUSHED_SURVEY_FIELDS}
    lines = survey.list_records(RecordEntity.REPAIR_LINE)
    for priority, column in PRIORITY_TOTAL_COLUMNS.items():
        totals = [line["line_total_pence"] for line in lines if line["priority"] == priority]
        row[column.key] = sum(totals) if totals else None
    return row


async def update_surveys(session: AsyncSession, surveys: Collection[SurveyState]) -> None:
    for survey in surveys:
        lines = survey.list_records(RecordEntity.REPAIR_LINE)
        survey.row.repair_total_pence = sum(line["line_total_pence"] for line in lines)
        survey.row.no_access_count = len(survey.list_records(RecordEntity.NO_ACCESS_VISIT))
    if surveys:
        await session.execute(update(Survey), [build_survey_row(survey) for survey in surveys])
