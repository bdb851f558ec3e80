from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.authorization.dependencies import AdminCaller
from gable.core.dependencies import DatabaseSession, SnapshotSession
from gable.features.hazard_cases import queries, service
from gable.features.hazard_cases.schemas import (
    HazardCaseClosure,
    HazardCaseDetail,
    HazardCaseListQuery,
    HazardCaseOverview,
    HazardCaseProgress,
    HazardCaseSummary,
)
from gable.schemas.pagination import Page

router = APIRouter(prefix="/hazard-cases", tags=["hazard cases"])


@router.get("")
async def list_hazard_cases(
    caller: AdminCaller, session: SnapshotSession, query: Annotated[HazardCaseListQuery, Query()]
) -> Page[HazardCaseSummary]:
    return await queries.list_hazard_cases(session, org_id=caller.org_id, query=query)


@router.get("/overview")
async def get_hazard_case_overview(
    caller: AdminCaller, session: SnapshotSession
) -> HazardCaseOverview:
    return await queries.get_overview(session, org_id=caller.org_id)


@router.get("/{id}")
async def get_hazard_case(
    caller: AdminCaller, session: SnapshotSession, id: UUID
) -> HazardCaseDetail:
    return await service.get_case_detail(session, caller=caller, case_id=id)


@router.patch("/{id}")
async def update_hazard_case(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: HazardCaseProgress
) -> HazardCaseDetail:
    await service.update_progress(session, caller=caller, case_id=id, progress=body)
    return await service.get_case_detail(session, caller=caller, case_id=id)


@router.post("/{id}/close")
async def close_hazard_case(
    caller: AdminCaller, session: DatabaseSession, id: UUID, body: HazardCaseClosure
) -> HazardCaseDetail:
    await service.close_case(session, caller=caller, case_id=id, note=body.note)
    return await service.get_case_detail(session, caller=caller, case_id=id)
