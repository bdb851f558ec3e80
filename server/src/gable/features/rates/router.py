from uuid import UUID

from fastapi import APIRouter

from gable.authorization.dependencies import AuthenticatedCaller
from gable.core.dependencies import DatabaseSession
from gable.features.rates import service
from gable.features.rates.schemas import RateItemPage

router = APIRouter(prefix="/rate-sets", tags=["rates"])


@router.get("/{id}/items")
async def list_rate_items(
    caller: AuthenticatedCaller, session: DatabaseSession, id: UUID
) -> RateItemPage:
    return await service.list_rate_items(session, caller=caller, rate_set_id=id)
