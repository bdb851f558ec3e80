"""Writes openapi.json or, with --check, fails when it is out of date."""

import json
import secrets
from pathlib import Path

import typer

from dev.databases import get_dev_database_url
from gable.app import create_app
from gable.core.settings import Settings
from gable.mail.message import MailMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


async def discard_mail(_message: MailMessage) -> None:
    pass


def write_openapi_file(check: bool = False) -> None:
    settings = Settings(
        database_url=get_dev_database_url(),
        secret_key=secrets.token_hex(),
        public_url="http://localhost",
        photo_directory=Path(),
    )
    document = json.dumps(create_app(settings, discard_mail).openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("server/openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    typer.run(write_openapi_file)
