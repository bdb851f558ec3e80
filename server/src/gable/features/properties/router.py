from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import AppSettings, DatabaseSession, SnapshotSession
from gable.core.multipart_forms import describe_multipart_form
from gable.features.properties import deletion, importing, queries, service
from gable.features.properties.import_schemas import PropertyImportForm, PropertyImportReport
from gable.features.properties.schemas import (
    PropertyCreate,
    PropertyDeletionPreview,
    PropertyDeletionResult,
    PropertyDetail,
    PropertyListQuery,
    PropertyUpdate,
)
from gable.features.properties.selection import PropertySelection
from gable.schemas.pagination import Page
from gable.schemas.properties import PropertySummary
from gable.spreadsheets.uploads import MAX_IMPORT_BODY_BYTES, read_import_form

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(
    caller: AdminCaller, session: SnapshotSession, query: Annotated[PropertyListQuery, Query()]
) -> Page[PropertySummary]:
    return await queries.list_properties(session, org_id=caller.org_id, query=query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_property(
    caller: AdminCaller, session: DatabaseSession, body: PropertyCreate
) -> PropertySummary:
    property_ = await service.create_property(session, org_id=caller.org_id, fields=body)
    return PropertySummary.model_validate(property_)


@router.post(
    "/import",
    max_body_size=MAX_IMPORT_BODY_BYTES,
    openapi_extra=describe_multipart_form(PropertyImportForm),
)
async def import_properties(
    caller: AdminCaller, settings: AppSettings, request: Request
) -> PropertyImportReport:
    form, source = await read_import_form(request, PropertyImportForm)
    return await importing.import_properties(
        settings.database_url,
        org_id=caller.org_id,
        source=source,
        update_existing=form.update_existing,
    )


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


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_property(caller: AdminCaller, session: DatabaseSession, id: UUID) -> None:
    await deletion.delete_property(session, caller=caller, property_id=id)


@router.post("/{id}/restore")
async def restore_property(
    caller: AdminCaller, session: DatabaseSession, id: UUID
) -> PropertySummary:
    property_ = await deletion.restore_property(session, org_id=caller.org_id, property_id=id)
    return PropertySummary.model_validate(property_)


@router.post("/bulk-delete/preview")
async def preview_property_deletion(
    caller: AdminCaller, session: DatabaseSession, body: PropertySelection
) -> PropertyDeletionPreview:
    return await deletion.preview_deletion(session, org_id=caller.org_id, selection=body)


@router.post("/bulk-delete")
async def delete_properties(
    caller: AdminCaller, session: DatabaseSession, body: PropertySelection
) -> PropertyDeletionResult:
    deleted_count = await deletion.delete_selected_properties(
        session, caller=caller, selection=body
    )
    return PropertyDeletionResult(deleted_count=deleted_count)
