import io

from alembic import command
from anyio import to_thread

from gable.migrations.runner import create_alembic_config


async def test_migrations_match_models(settings):
    config = create_alembic_config(settings.database_url)
    config.stdout = output = io.StringIO()

    await to_thread.run_sync(command.check, config)

    assert output.getvalue() == "No new upgrade operations detected.\n"
