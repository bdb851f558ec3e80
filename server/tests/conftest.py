from contextlib import AsyncExitStack

import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.databases import create_temporary_database
from gable.app import create_app
from gable.authorization.tokens import issue_session_token
from gable.core.settings import Settings
from gable.models.base import Base
from gable.models.enums import Role
from tests.support.builders import OrganisationBuilder


class FakeMailSender:
    def __init__(self):
        self.messages = []

    async def __call__(self, message):
        self.messages.append(message)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="a-test-secret-key-of-at-least-32-bytes",
            public_url="http://gable.test",
            photo_directory=tmp_path_factory.mktemp("photos"),
        )


@pytest.fixture(scope="session")
def mail_sender():
    return FakeMailSender()


@pytest.fixture(scope="session")
async def shared_app(settings, mail_sender):
    """The app without its lifespan, so no scheduled job runs during a test."""
    app = create_app(settings, mail_sender)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def app(shared_app, mail_sender):
    yield shared_app
    mail_sender.messages.clear()
    async with shared_app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def builder(session_factory):
    return await OrganisationBuilder.create(session_factory)


@pytest.fixture
async def other_builder(session_factory):
    """Builds rows in a second organisation."""
    return await OrganisationBuilder.create(session_factory)


@pytest.fixture
async def create_client(app, settings, session_factory):
    """Returns a function that opens a client, signed in as `user` when one is given."""
    async with AsyncExitStack() as exit_stack:

        async def create_user_client(user=None):
            client = AsyncClient(transport=ASGITransport(app), base_url=settings.public_origin)
            if user is not None:
                async with session_factory.begin() as session:
                    token = await issue_session_token(session, user=user, settings=settings)
                client.headers["Authorization"] = f"Bearer {token}"
            return await exit_stack.enter_async_context(client)

        yield create_user_client


@pytest.fixture
async def admin(builder):
    return await builder.create_user(role=Role.ADMIN, display_name="Asha Admin")


@pytest.fixture
def surveyor(builder):
    return builder.surveyor


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
async def surveyor_client(create_client, surveyor):
    return await create_client(surveyor)
