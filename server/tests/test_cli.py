import pytest
from anyio import to_thread
from typer.testing import CliRunner

from dev.databases import build_temporary_database_url, create_database, drop_database
from gable.cli import cli
from gable.core.settings import ProductionSettings
from gable.models.accounts import Organisation, User
from tests.support.server_process import build_environment
from tests.support.sync_ops import pull_changes

EMPTY_ENVIRONMENT = {name.upper(): None for name in ProductionSettings.model_fields}


async def run_command(*arguments, **environment):
    # Commands call asyncio.run, which needs a thread with no running loop.
    return await to_thread.run_sync(
        lambda: CliRunner().invoke(cli, arguments, env=EMPTY_ENVIRONMENT | environment)
    )


async def create_organisation(settings, admin_email):
    arguments = ("--name", "Calder Homes", "--admin-email", admin_email)
    return await run_command("create-organisation", *arguments, DATABASE_URL=settings.database_url)


@pytest.fixture
async def empty_database_url():
    database_url = build_temporary_database_url()
    await create_database(database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
def run_serve(settings, monkeypatch):
    monkeypatch.setattr("uvicorn.run", lambda *_args, **_options: pytest.fail("serve started"))
    environment = build_environment(settings, smtp_port=2525)
    return lambda **overrides: run_command("serve", **environment | overrides)


async def test_migrate_needs_only_database_url(empty_database_url):
    result = await run_command("migrate", DATABASE_URL=empty_database_url)

    assert (result.exit_code, result.output) == (0, "The database schema is up to date.\n")


async def test_missing_database_is_reported_in_one_line():
    result = await run_command("migrate", DATABASE_URL=build_temporary_database_url())

    [line] = result.output.splitlines()
    assert line.startswith("The database at DATABASE_URL failed:")


async def test_create_organisation_adds_administrator(settings, builder):
    await create_organisation(settings, "Asha@Example.org")

    [admin] = [user for user in await builder.list_rows(User) if user.role == "admin"]
    assert admin.email == "asha@example.org"


async def test_create_organisation_with_used_email_changes_nothing(settings, builder):
    result = await create_organisation(settings, builder.surveyor.email)

    assert result.output == "This email address already has a Gable account.\n"
    assert len(await builder.list_rows(Organisation)) == 1


async def test_create_organisation_refuses_invalid_email(settings):
    result = await create_organisation(settings, "asha")

    assert result.exit_code == 2
    assert "Enter a valid email address." in result.output


async def test_serve_names_every_missing_setting():
    result = await run_command("serve")

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        "DATABASE_URL is not set",
        "SECRET_KEY is not set",
        "PUBLIC_URL is not set",
        "PHOTO_DIRECTORY is not set",
        "SMTP_HOST is not set",
        "MAIL_FROM is not set",
    ]


async def test_serve_refuses_short_secret_without_printing_it(run_serve):
    result = await run_serve(SECRET_KEY="too-short")

    assert result.output.startswith("SECRET_KEY is invalid")
    assert "too-short" not in result.output


async def test_serve_refuses_unmigrated_database(run_serve, empty_database_url):
    result = await run_serve(DATABASE_URL=empty_database_url)

    assert "Run `gable migrate`." in result.output


async def test_serve_refuses_web_directory_without_index(run_serve, tmp_path):
    result = await run_serve(WEB_DIRECTORY=str(tmp_path))

    assert result.output.startswith("WEB_DIRECTORY has no index.html")


async def test_reset_sync_cursors_resends_surveys_behind_a_cursor(
    settings, builder, surveyor_client
):
    cursor_issued_after_backup = 2
    await builder.create_survey()

    await run_command("reset-sync-cursors", DATABASE_URL=settings.database_url)
    await builder.create_survey()

    changes = await pull_changes(surveyor_client, since=cursor_issued_after_backup)
    assert len(changes["surveys"]) == 2
