import typer

from gable.core.settings import DatabaseSettings
from gable.migrations.runner import upgrade_schema

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_schema(DatabaseSettings().database_url)
