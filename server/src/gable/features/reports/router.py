import re
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Depends, Response
from fastapi.responses import HTMLResponse

from gable.authorization.dependencies import AuthenticatedCaller
from gable.core.dependencies import AppSessionFactory, AppSettings, begin_snapshot
from gable.features.reports.content import ReportContent, load_report_content
from gable.features.reports.html_rendering import render_html
from gable.features.reports.pdf_rendering import render_pdf_in_worker
from gable.schemas.files import describe_file_response

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
)

router = APIRouter(prefix="/surveys/{id}", tags=["reports"])


async def get_report_content(
    caller: AuthenticatedCaller, session_factory: AppSessionFactory, id: UUID
) -> ReportContent:
    # A separate short transaction, so rendering holds no connection.
    async with session_factory.begin() as session:
        await begin_snapshot(session)
        return await load_report_content(session, caller=caller, survey_id=id)


RequestedReport = Annotated[ReportContent, Depends(get_report_content)]


@router.get("/report.html", response_class=HTMLResponse)
async def get_report_html(content: RequestedReport, settings: AppSettings) -> HTMLResponse:
    html = await to_thread.run_sync(render_html, content, settings.photo_directory)
    return HTMLResponse(html, headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY})


@router.get(
    "/report.pdf", response_class=Response, responses=describe_file_response("application/pdf")
)
async def get_report_pdf(content: RequestedReport, settings: AppSettings) -> Response:
    html = await to_thread.run_sync(render_html, content, settings.photo_directory)
    reference = re.sub("[^A-Za-z0-9]+", "-", content.survey.property.reference)
    return Response(
        await render_pdf_in_worker(html),
        media_type="application/pdf",
        headers={"Content-Disposition": f'attachment; filename="survey-report-{reference}.pdf"'},
    )
