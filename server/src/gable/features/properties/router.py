from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import DatabaseSession
from gable.features.properties import queries, service
from gable.features.properties.schemas import (
    PropertyCreate,
    PropertyDetail,
    PropertyListQuery,
    PropertyUpdate,
)
from gable.schemas.pagination import Page
from gable.schemas.properties import PropertySummary

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(
    caller: AdminCaller, session: DatabaseSession, query: Annotated[PropertyListQuery, Query()]
) -> Page[PropertySummary]:
    return await queries.list_properties(session, org_id=caller.org_id, query=query)


@router.post("", status_code=201)
async def create_property(
    caller: AdminCaller, session: DatabaseSession, body: PropertyCreate
) -> PropertySummary:
    property_ = await service.create_property(session, org_id=caller.org_id, fields=body)
    return PropertySummary.model_validate(property_)


@router.get("/{id}")
async def get_property(caller: AdminCaller, session: DatabaseSession, id: UUID) -> PropertyDetail:
    return await queries.get_property_detail(session, org_id=caller.org_id, property_id=id)


@router.patch("/{id}")
async def update_property(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: PropertyUpdate
) -> PropertySummary:
    property_ = await service.update_property(
        session, org_id=caller.org_id, property_id=id, changes=body
    )
    return PropertySummary.model_validate(property_)
