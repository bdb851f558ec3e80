from sqlalchemy import func, select, text

from gable.core.database import open_autocommit_session
from gable.core.dependencies import begin_snapshot


async def test_pooled_connection_has_transactions_after_autocommit_use(session_factory):
    async with open_autocommit_session(session_factory) as session:
        await session.execute(select(1))

    async with session_factory.begin() as session:
        transaction_ids = {await session.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1


async def test_snapshot_is_repeatable_read(session_factory):
    async with session_factory() as session:
        await begin_snapshot(session)

        assert await session.scalar(text("SHOW transaction_isolation")) == "repeatable read"
