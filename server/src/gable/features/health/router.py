from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from gable.core.database import CONNECTION_ERRORS
from gable.core.dependencies import DatabaseSession
from gable.core.errors import UnavailableError
from gable.schemas.base import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    try:
        await session.execute(select(1))
    except CONNECTION_ERRORS as error:
        raise UnavailableError("database_unavailable", "The database is not answering.") from error
    return Health(status="ok")
