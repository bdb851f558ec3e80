"""Prepares a database and settings for development, and serves the API on them."""

import asyncio
import secrets
import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import asyncpg
import typer
import uvicorn
from sqlalchemy import select

from dev.app import KEEP_ALIVE_TIMEOUT_SECONDS, create_dev_app
from dev.databases import (
    build_temporary_database_url,
    create_missing_database,
    drop_database,
    get_dev_database_url,
)
from dev.demo_data.loader import load_demo_data
from gable.core.database import open_session_factory
from gable.core.settings import Settings
from gable.migrations.runner import upgrade_schema
from gable.models.accounts import Organisation

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def load_secret_key(data_directory: Path) -> str:
    """Read the key, generating it on the first run, so that sessions survive a restart."""
    key_path = data_directory / "secret-key"
    if not key_path.exists():
        key_path.write_text(secrets.token_hex())
    return key_path.read_text()


def prepare_database(database_url: str) -> None:
    try:
        asyncio.run(create_missing_database(database_url))
    except OSError:
        raise SystemExit("PostgreSQL is not reachable. Start it, or set DATABASE_URL.") from None
    except asyncpg.PostgresError as error:
        raise SystemExit(
            f"PostgreSQL refused: {error}. Set DATABASE_URL to a role that can create databases."
        ) from None


async def populate_empty_database(settings: Settings) -> None:
    async with open_session_factory(settings.database_url) as session_factory:
        async with session_factory() as session:
            is_empty = await session.scalar(select(Organisation.id).limit(1)) is None
        if is_empty:
            print("Loading demo data…", flush=True)
            await load_demo_data(session_factory, photo_directory=settings.photo_directory)


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    public_url: Annotated[
        str | None,
        typer.Option(envvar="PUBLIC_URL", show_default="http://localhost:PORT"),
    ] = None,
    web_directory: Annotated[
        Path | None,
        typer.Option(envvar="WEB_DIRECTORY", exists=True, help="A web build to serve."),
    ] = None,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database and photo directory, and drop both on exit.")
    ] = False,
    demo_data: Annotated[bool, typer.Option(help="Load demo data into an empty database.")] = True,
) -> None:
    """Run the API for development, on the PostgreSQL server at DATABASE_URL."""
    # SIGTERM then unwinds the stack as Ctrl-C does, so the temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    database_url = build_temporary_database_url() if temporary else get_dev_database_url()
    data_directory = DATA_DIRECTORY

    with ExitStack() as exit_stack:
        prepare_database(database_url)
        if temporary:
            exit_stack.callback(lambda: asyncio.run(drop_database(database_url)))
            data_directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="gable-")))
        upgrade_schema(database_url)

        photo_directory = data_directory / "photos"
        photo_directory.mkdir(parents=True, exist_ok=True)
        settings = Settings(
            database_url=database_url,
            secret_key=load_secret_key(data_directory),
            public_url=public_url or f"http://localhost:{port}",
            photo_directory=photo_directory,
            web_directory=web_directory,
        )
        if demo_data:
            asyncio.run(populate_empty_database(settings))
        print(f"API: http://localhost:{port}", flush=True)
        uvicorn.run(
            create_dev_app(settings),
            host=host,
            port=port,
            log_level="warning",
            timeout_graceful_shutdown=2,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        )
