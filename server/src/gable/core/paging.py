from collections.abc import Sequence
from typing import Any, NamedTuple, TypeVar

from sqlalchemy import ColumnElement, Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession

ItemT = TypeVar("ItemT")


class SortKey(NamedTuple):
    column: SQLColumnExpression[Any]
    is_descending: bool = False
    is_null_lowest: bool = False

    def build_ordering(self, *, is_reversed: bool) -> ColumnElement[Any]:
        is_descending = self.is_descending != is_reversed
        ordering = self.column.desc() if is_descending else self.column.asc()
        is_null_last = self.is_null_lowest == is_descending
        return ordering.nulls_last() if is_null_last else ordering.nulls_first()


async def load_page(
    session: AsyncSession,
    statement: Select[ItemT],
    sort_keys: Sequence[SortKey],
    *,
    offset: int,
    page_size: int,
    total_count: int,
) -> Sequence[ItemT]:
    """Read a page from the nearer end of the list, because a large OFFSET is slow.

    `sort_keys` must end with a unique column, and `total_count` come from the same snapshot.
    """
    row_count = min(page_size, total_count - offset)
    if row_count <= 0:
        return []

    reversed_offset = total_count - offset - row_count
    is_reversed = reversed_offset < offset
    orderings = [key.build_ordering(is_reversed=is_reversed) for key in sort_keys]
    result = await session.scalars(
        statement.order_by(*orderings).offset(min(offset, reversed_offset)).limit(row_count)
    )
    items = result.all()
    return items[::-1] if is_reversed else items
