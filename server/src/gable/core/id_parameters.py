from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam


def match_id_parameter(column: SQLColumnExpression[UUID], name: str) -> ColumnElement[bool]:
    """Build `column = ANY(:name)`, for a statement that is built once and executed often."""
    return column == any_(bindparam(name, type_=ARRAY(Uuid)))
