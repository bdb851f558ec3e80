from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.orm import Session

from gable.core.database import open_session_factory


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "gable:migrations")
    return config


def upgrade_schema(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def get_current_revision(session: Session) -> str | None:
    return MigrationContext.configure(session.connection()).get_current_revision()


async def is_schema_current(database_url: str) -> bool:
    async with open_session_factory(database_url) as session_factory, session_factory() as session:
        current_revision = await session.run_sync(get_current_revision)
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    return current_revision == scripts.get_current_head()
