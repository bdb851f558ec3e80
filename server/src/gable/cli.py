import asyncio
import os
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from gable.change_tracking.cursor_reset import advance_change_sequences
from gable.core.database import CONNECTION_ERRORS, run_transaction
from gable.core.errors import ApiError
from gable.core.logging import LOGGING_CONFIG
from gable.core.settings import DatabaseSettings, ProductionSettings, Settings
from gable.features.users.schemas import UserInvitation
from gable.features.users.service import create_organisation
from gable.migrations.runner import is_schema_current, upgrade_schema
from gable.models.enums import Role
from gable.schemas.errors import describe_validation_error
from gable.schemas.fields import EmailAddress, RequiredShortText

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

# The only message that a client sends is its token.
MAX_SOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 30
# Uvicorn's default of 5 seconds kills a worker that is still importing on a busy host.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as validation_error:
        problems = []
        for error in validation_error.errors():
            problem = "is not set" if error["type"] == "missing" else f"is invalid: {error['msg']}"
            problems.append(f"{str(error['loc'][0]).upper()} {problem}")
        raise SystemExit("\n".join(problems)) from None


def create_validator(adapter: TypeAdapter[str]) -> Callable[[str], str]:
    def validate_option(value: str) -> str:
        try:
            return adapter.validate_python(value)
        except ValidationError as error:
            raise typer.BadParameter(describe_validation_error(error.errors()[0])) from None

    return validate_option


NameOption = Annotated[str, typer.Option(callback=create_validator(TypeAdapter(RequiredShortText)))]
EmailOption = Annotated[str, typer.Option(callback=create_validator(TypeAdapter(EmailAddress)))]


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except CONNECTION_ERRORS as error:
        cause = getattr(error, "orig", error)
        raise SystemExit(f"The database at DATABASE_URL failed: {cause}") from None


def check_schema(database_url: str) -> None:
    with exit_on_database_error():
        if not asyncio.run(is_schema_current(database_url)):
            raise SystemExit(
                "The database schema does not match this version. Run `gable migrate`."
            )


def run_database_command(operation: Callable[[AsyncSession], Awaitable[object]]) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    check_schema(database_url)
    try:
        run_transaction(database_url, operation)
    except ApiError as error:
        raise SystemExit(error.message) from None


def prepare_directories(settings: Settings) -> None:
    if settings.web_directory and not (settings.web_directory / "index.html").is_file():
        raise SystemExit(f"WEB_DIRECTORY has no index.html: {settings.web_directory}")
    try:
        settings.photo_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise SystemExit(f"PHOTO_DIRECTORY cannot be created: {error}") from None
    if not os.access(settings.photo_directory, os.W_OK):
        raise SystemExit(f"PHOTO_DIRECTORY is not writable: {settings.photo_directory}")


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with exit_on_database_error():
        upgrade_schema(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@cli.command("create-organisation")
def add_organisation(
    name: NameOption, admin_email: EmailOption, admin_name: NameOption = "Administrator"
) -> None:
    """Create an organisation and its first administrator."""
    admin = UserInvitation(email=admin_email, display_name=admin_name, role=Role.ADMIN)
    run_database_command(lambda session: create_organisation(session, name=name, admin=admin))
    typer.echo(f"Created {name}. {admin_email} can now sign in.")


@cli.command("reset-sync-cursors")
def reset_sync_cursors() -> None:
    """Make every device download its surveys again. Run it after a restore, before serving."""
    run_database_command(advance_change_sequences)
    typer.echo("Every device will download its surveys at its next sync.")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API, and the web build at WEB_DIRECTORY."""
    settings = load_settings(ProductionSettings)
    prepare_directories(settings)
    check_schema(settings.database_url)
    uvicorn.run(
        "gable.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOGGING_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )
