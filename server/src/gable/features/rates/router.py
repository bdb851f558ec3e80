from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from gable.authorization.dependencies import AdminCaller, AuthenticatedCaller
from gable.core.dependencies import DatabaseSession
from gable.core.multipart_forms import describe_multipart_form
from gable.features.rates import importing, queries, service
from gable.features.rates.schemas import (
    RateImportForm,
    RateImportReport,
    RateItemPage,
    RateItemQuery,
    RateSetSummary,
)
from gable.schemas.pagination import Page, PageQuery
from gable.spreadsheets.uploads import (
    MAX_IMPORT_BODY_BYTES,
    read_import_form,
)

router = APIRouter(prefix="/rate-sets", tags=["rates"])


@router.get("")
async def list_rate_sets(
    caller: AdminCaller, session: DatabaseSession, query: Annotated[PageQuery, Query()]
) -> Page[RateSetSummary]:
    return await queries.list_rate_sets(session, org_id=caller.org_id, query=query)


@router.post(
    "", max_body_size=MAX_IMPORT_BODY_BYTES, openapi_extra=describe_multipart_form(RateImportForm)
)
async def import_rate_set(
    caller: AdminCaller, session: DatabaseSession, request: Request
) -> RateImportReport:
    form, source = await read_import_form(request, RateImportForm)
    return await importing.import_rate_set(
        session,
        org_id=caller.org_id,
        source=source,
        name=form.name,
        adjustment_percent=form.adjustment_percent,
    )


@router.get("/{id}/items")
async def list_rate_items(
    caller: AuthenticatedCaller,
    session: DatabaseSession,
    request: Request,
    id: UUID,
    query: Annotated[RateItemQuery, Query()],
) -> RateItemPage:
    """Return the whole set unless `page` is given."""
    return await queries.list_rate_items(
        session,
        caller=caller,
        rate_set_id=id,
        query=query,
        is_paginated="page" in request.query_params,
    )


@router.post("/{id}/activate")
async def activate_rate_set(
    caller: AdminCaller, session: DatabaseSession, id: UUID
) -> RateSetSummary:
    rate_set = await service.activate_rate_set(session, caller=caller, rate_set_id=id)
    return RateSetSummary.model_validate(rate_set)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_rate_set(caller: AdminCaller, session: DatabaseSession, id: UUID) -> None:
    await service.delete_rate_set(session, caller=caller, rate_set_id=id)
