"""SQL expressions that format cells. PostgreSQL does the work, so the event loop stays free."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    select,
)

from gable.core.clock import UK_TIME_ZONE

# Column expressions by header.
Columns = dict[str, SQLColumnExpression[Any]]
ExportStatement = Select[*tuple[Any, ...]]

FORMULA_PREFIXES = ("=", "+", "-", "@")


def select_cells(columns: Columns) -> ExportStatement:
    return select(
        *(format_cell(column.label(header)).label(header) for header, column in columns.items())
    )


def format_cell(column: ColumnElement[Any]) -> ColumnElement[str]:
    match column.type:
        case Text():
            return escape_formula(column)
        case DateTime():
            return func.to_char(func.timezone(UK_TIME_ZONE.key, column), "YYYY-MM-DD HH24:MI:SS")
    return cast(column, Text)


def escape_formula(column: ColumnElement[str]) -> ColumnElement[str]:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    first_character = func.left(func.ltrim(column, " \t\r\n"), 1)
    return case((first_character.in_(FORMULA_PREFIXES), "'" + column), else_=column)


def convert_to_pounds(pence: SQLColumnExpression[int]) -> SQLColumnExpression[Decimal]:
    return func.round(cast(pence, Numeric) / 100, 2)


def map_to_label(key: SQLColumnExpression[Any], labels: Mapping[Any, str]) -> ColumnElement[str]:
    return case(labels, value=key)
