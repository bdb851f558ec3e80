from typing import Annotated

from fastapi import APIRouter, Query, Response

from gable.authorization.dependencies import AdminCaller
from gable.features.exports import statements
from gable.features.exports.columns import DAMP_COLUMNS, ELEMENT_COLUMNS, HAZARD_COLUMNS
from gable.features.exports.streaming import StreamingSession, stream_csv
from gable.features.hazard_cases.schemas import HazardCaseFilter
from gable.features.properties.filters import PropertyFilter
from gable.features.surveys.filters import SurveyFilter
from gable.models.records import DampFinding, ElementFinding, Hazard
from gable.schemas.files import describe_file_response

SurveyQuery = Annotated[SurveyFilter, Query()]

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=Response,
    responses=describe_file_response("text/csv"),
)


@router.get("/repairs.csv")
async def export_repairs(
    caller: AdminCaller, session: StreamingSession, query: SurveyQuery
) -> Response:
    return await stream_csv(session, statements.select_repairs(caller, query), name="repairs")


@router.get("/elements.csv")
async def export_elements(
    caller: AdminCaller, session: StreamingSession, query: SurveyQuery
) -> Response:
    statement = statements.select_records(ElementFinding, ELEMENT_COLUMNS, caller, query)
    return await stream_csv(session, statement, name="elements")


@router.get("/damp.csv")
async def export_damp(
    caller: AdminCaller, session: StreamingSession, query: SurveyQuery
) -> Response:
    statement = statements.select_records(DampFinding, DAMP_COLUMNS, caller, query)
    return await stream_csv(session, statement, name="damp")


@router.get("/hazards.csv")
async def export_hazards(
    caller: AdminCaller, session: StreamingSession, query: SurveyQuery
) -> Response:
    statement = statements.select_records(Hazard, HAZARD_COLUMNS, caller, query)
    return await stream_csv(session, statement, name="hazards")


@router.get("/surveys.csv")
async def export_surveys(
    caller: AdminCaller, session: StreamingSession, query: SurveyQuery
) -> Response:
    return await stream_csv(session, statements.select_surveys(caller, query), name="surveys")


@router.get("/properties.csv")
async def export_properties(
    caller: AdminCaller, session: StreamingSession, query: Annotated[PropertyFilter, Query()]
) -> Response:
    return await stream_csv(session, statements.select_properties(caller, query), name="properties")


@router.get("/hazard-cases.csv")
async def export_hazard_cases(
    caller: AdminCaller, session: StreamingSession, query: Annotated[HazardCaseFilter, Query()]
) -> Response:
    statement = statements.select_hazard_cases(caller, query)
    return await stream_csv(session, statement, name="hazard-cases")
