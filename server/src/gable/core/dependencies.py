from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.database import SessionFactory
from gable.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is a 5xx.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]


async def begin_snapshot(session: DatabaseSession) -> AsyncSession:
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return session


# For a read whose queries must agree with each other.
SnapshotSession = Annotated[AsyncSession, Depends(begin_snapshot)]
