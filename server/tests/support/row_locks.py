import asyncio

from sqlalchemy import text

from tests.support.waiting import wait_until

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def queue_on_row_lock(builder, row, *requests):
    """Lock `row`, start each request until it blocks, then unlock. Return the requests' results.

    The transactions overlap, and acquire the lock in the order of `requests`.
    """
    tasks = []
    async with builder.session_factory.begin() as session:
        await session.get(type(row), row.id, with_for_update={"key_share": True})
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked(builder.session_factory, len(tasks))
    return await asyncio.gather(*tasks)


async def wait_until_blocked(session_factory, expected_count):
    async def has_expected_count():
        # pg_stat_activity is constant within a transaction.
        async with session_factory() as session:
            return await session.scalar(BLOCKED_COUNT_QUERY) >= expected_count

    await wait_until(has_expected_count)
