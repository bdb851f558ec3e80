import json
from pathlib import Path

from gable.core.database import SessionFactory
from gable.models.accounts import Organisation, User
from gable.models.enums import Role

ACCOUNTS = json.loads((Path(__file__).parents[3] / "dev" / "accounts.json").read_text())


async def load_demo_data(session_factory: SessionFactory, *, photo_directory: Path) -> None:
    """Fill an empty, migrated database with the organisation and logins of dev/accounts.json."""
    async with session_factory.begin() as session:
        organisation = Organisation(name=ACCOUNTS["organisationName"])
        session.add(organisation)
        await session.flush()
        session.add_all(
            User(
                org_id=organisation.id,
                email=ACCOUNTS[role]["email"],
                display_name=ACCOUNTS[role]["displayName"],
                role=role,
            )
            for role in Role
        )
