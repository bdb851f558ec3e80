"""Writes the records and surveys of a push with one statement."""

from collections.abc import Sequence
from functools import cache
from typing import Any

import orjson
from sqlalchemy import (
    JSON,
    Select,
    TableValuedAlias,
    Text,
    Update,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.queries import execute_constant
from gable.features.sync.push_state import RecordRowsByEntity, SurveyState
from gable.models.base import Base
from gable.models.enums import RecordEntity
from gable.models.records import RECORD_MODELS, SurveyRecord
from gable.models.surveys import PRIORITY_TOTAL_COLUMNS, Survey

ColumnNames = tuple[str, ...]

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


async def write_rows(
    session: AsyncSession, surveys: Sequence[SurveyState], changed_records: RecordRowsByEntity
) -> None:
    for survey in surveys:
        update_totals(survey)
    rows_by_model: dict[type[Base], list[dict[str, Any]]] = {
        model: list(changed_records[entity].values())
        for entity, model in RECORD_MODELS.items()
        if changed_records[entity]
    }
    rows_by_model[Survey] = [build_survey_row(survey) for survey in surveys]
    statement = build_write_statement(
        *((model, tuple(rows[0])) for model, rows in rows_by_model.items())
    )
    parameters = {
        model.__tablename__: orjson.dumps(rows, default=str).decode()
        for model, rows in rows_by_model.items()
    }
    await execute_constant(session, statement, **parameters)


def update_totals(survey: SurveyState) -> None:
    lines = survey.list_records(RecordEntity.REPAIR_LINE)
    survey.row.repair_total_pence = sum(line["line_total_pence"] for line in lines)
    survey.row.no_access_count = len(survey.list_records(RecordEntity.NO_ACCESS_VISIT))


def build_survey_row(survey: SurveyState) -> dict[str, Any]:
    row = {name: getattr(survey.row, name) for name in PUSHED_SURVEY_FIELDS}
    lines = survey.list_records(RecordEntity.REPAIR_LINE)
    for priority, column in PRIORITY_TOTAL_COLUMNS.items():
        totals = [line["line_total_pence"] for line in lines if line["priority"] == priority]
        row[column.key] = sum(totals) if totals else None
    return row


@cache
def build_write_statement(*tables: tuple[type[Base], ColumnNames]) -> Select[None]:
    statements = (
        build_upsert(model, names)
        if issubclass(model, SurveyRecord)
        else build_survey_update(names)
        for model, names in tables
    )
    return select(null()).add_cte(*(statement.cte() for statement in statements))


def build_upsert(model: type[SurveyRecord], column_names: ColumnNames) -> Insert:
    statement = insert(model).from_select(column_names, select(bind_rows(model, column_names)))
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={name: statement.excluded[name] for name in column_names},
        where=model.survey_id == statement.excluded.survey_id,
    )


def build_survey_update(column_names: ColumnNames) -> Update:
    rows = bind_rows(Survey, column_names)
    values = {name: rows.c[name] for name in column_names if name != "id"}
    return update(Survey).where(Survey.id == rows.c.id).values(values)


def bind_rows(model: type[Base], column_names: ColumnNames) -> TableValuedAlias:
    """Read a JSON parameter with the name of the table, which is faster than binding each value."""
    table_name = model.__tablename__
    return func.json_populate_recordset(
        literal_column(f"NULL::{table_name}"), cast(bindparam(table_name, type_=Text), JSON)
    ).table_valued(*column_names)
