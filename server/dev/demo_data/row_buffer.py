from collections import defaultdict
from operator import itemgetter
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from gable.models.base import Base

Row = dict[str, Any]


class RowBuffer:
    """Collects rows for COPY. Every row of a table must have the same keys."""

    def __init__(self) -> None:
        self.rows_by_table: defaultdict[str, list[Row]] = defaultdict(list)

    def add_row(self, model: type[Base], **values: object) -> None:
        self.rows_by_table[model.__tablename__].append(values)

    def list_rows(self, model: type[Base]) -> list[Row]:
        return self.rows_by_table[model.__tablename__]

    async def copy_rows(self, session: AsyncSession) -> None:
        connection = await (await session.connection()).get_raw_connection()
        assert connection.driver_connection is not None
        for table in Base.metadata.sorted_tables:
            if rows := self.rows_by_table[table.name]:
                column_names = list(rows[0])
                await connection.driver_connection.copy_records_to_table(
                    table.name, columns=column_names, records=map(itemgetter(*column_names), rows)
                )
