import asyncio

from sqlalchemy import text

LOCK_TIMEOUT_SECONDS = 30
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
    blocked_count = 0
    async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        while blocked_count < expected_count:
            # pg_stat_activity is constant within a transaction.
            async with session_factory() as session:
                blocked_count = await session.scalar(BLOCKED_COUNT_QUERY)
