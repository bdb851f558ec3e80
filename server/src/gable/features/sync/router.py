from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from gable.authorization.dependencies import SurveyorCaller
from gable.core.dependencies import AppSessionFactory, AppSettings
from gable.features.sync import pull, push
from gable.features.sync.gzip_route import GzipRoute
from gable.features.sync.schemas import OpOutcome, PullResponse, PushRequest, PushResponse

MAX_PUSH_BYTES = 10_000_000

router = APIRouter(prefix="/sync", tags=["sync"], route_class=GzipRoute)


@router.post(
    "/push",
    max_body_size=MAX_PUSH_BYTES,
    responses={HTTPStatus.CONFLICT.value: {"model": PushResponse}},
)
async def push_ops(
    caller: SurveyorCaller,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: PushRequest,
    response: Response,
    since: Annotated[int | None, Query(ge=0)] = None,
) -> PushResponse:
    """With `since`, the response also holds the first page of a pull, saving a round trip.

    That page can omit the records that this push created, except repair lines.
    """
    async with session_factory.begin() as session:
        results, known_record_ids = await push.push_ops(
            session, caller=caller, raw_ops=body.ops, public_origin=settings.public_origin
        )
    if any(result.outcome == OpOutcome.CONFLICT for result in results):
        response.status_code = HTTPStatus.CONFLICT
    if since is None:
        return PushResponse(results=results, changes=None)
    changes = await pull.pull_changes(
        session_factory, caller=caller, since=since, known_record_ids=known_record_ids
    )
    return PushResponse(results=results, changes=changes)


@router.get("/pull")
async def pull_changes(
    caller: SurveyorCaller,
    session_factory: AppSessionFactory,
    since: Annotated[int, Query(ge=0)] = 0,
) -> PullResponse:
    return await pull.pull_changes(session_factory, caller=caller, since=since, known_record_ids={})
