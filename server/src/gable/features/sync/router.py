from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from gable.authorization.dependencies import SurveyorCaller
from gable.core.dependencies import AppSessionFactory, AppSettings, DatabaseSession, SnapshotSession
from gable.features.sync import pull, push
from gable.features.sync.schemas import OpOutcome, PullResponse, PushRequest, PushResponse

MAX_PUSH_BYTES = 10_000_000

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post(
    "/push",
    max_body_size=MAX_PUSH_BYTES,
    responses={HTTPStatus.CONFLICT.value: {"model": PushResponse}},
)
async def push_ops(
    caller: SurveyorCaller,
    session: DatabaseSession,
    settings: AppSettings,
    body: PushRequest,
    response: Response,
) -> PushResponse:
    results = await push.push_ops(
        session, caller=caller, raw_ops=body.ops, public_origin=settings.public_origin
    )
    if any(result.outcome == OpOutcome.CONFLICT for result in results):
        response.status_code = HTTPStatus.CONFLICT
    return PushResponse(results=results)


async def record_sync_time(caller: SurveyorCaller, session_factory: AppSessionFactory) -> None:
    # Inside the pull's snapshot, this write would fail when two devices pull at once.
    async with session_factory.begin() as session:
        await pull.update_last_synced_time(session, user_id=caller.user_id)


@router.get("/pull", dependencies=[Depends(record_sync_time)])
async def pull_changes(
    caller: SurveyorCaller, session: SnapshotSession, since: Annotated[int, Query(ge=0)] = 0
) -> PullResponse:
    return await pull.pull_changes(session, caller=caller, since=since)
