"""Creates and drops the databases of development, tests and benchmarks."""

import os
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from anyio import to_thread

from gable.migrations.runner import upgrade_schema


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///gable_dev")


def replace_database_name(database_url: str, database_name: str) -> str:
    return re.sub(r"(://[^/?]*)[^?]*", rf"\1/{database_name}", database_url, count=1)


def build_temporary_database_url() -> str:
    return replace_database_name(get_dev_database_url(), f"gable_test_{uuid4().hex}")


def quote_database_name(database_url: str) -> str:
    database_name = urlsplit(database_url).path.removeprefix("/")
    return '"' + database_name.replace('"', '""') + '"'


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    await execute_on_server(
        database_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8"
    )


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    name = quote_database_name(database_url)
    await execute_on_server(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the DATABASE_URL server, then drop it."""
    database_url = build_temporary_database_url()
    await create_database(database_url)
    try:
        await to_thread.run_sync(upgrade_schema, database_url)
        yield database_url
    finally:
        await drop_database(database_url)
