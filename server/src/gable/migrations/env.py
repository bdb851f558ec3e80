import asyncio

from alembic import context
from sqlalchemy import Connection

from gable.core.database import create_database_engine
from gable.core.settings import DatabaseSettings
from gable.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
asyncio.run(connect_and_migrate(database_url))
