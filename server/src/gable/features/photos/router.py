from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from gable.authorization.dependencies import AuthenticatedCaller, SurveyorCaller
from gable.core.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from gable.core.multipart_forms import describe_multipart_form, open_multipart_form
from gable.features.photos import service
from gable.features.photos.schemas import PhotoSize, PhotoUploadForm, PhotoUploadResult
from gable.schemas.files import describe_file_response

MULTIPART_OVERHEAD_BYTES = 10_000

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post(
    "",
    max_body_size=service.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=describe_multipart_form(PhotoUploadForm),
)
async def upload_photo(
    caller: SurveyorCaller,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    request: Request,
) -> PhotoUploadResult:
    async with open_multipart_form(request, PhotoUploadForm) as form:
        remote_key = await service.upload_photo(
            session_factory, caller=caller, form=form, photo_directory=settings.photo_directory
        )
    return PhotoUploadResult(remote_key=remote_key)


@router.get("/{key}", response_class=Response, responses=describe_file_response("image/jpeg"))
async def get_photo(
    caller: AuthenticatedCaller,
    session: DatabaseSession,
    settings: AppSettings,
    key: Annotated[str, Path(pattern=r"^[\w.-]+$")],
    size: PhotoSize = "full",
) -> Response:
    await service.check_photo_access(session, caller=caller, remote_key=key)
    return Response(
        await service.load_photo(settings.photo_directory, remote_key=key, size=size),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=86400", "Vary": "Authorization, Cookie"},
    )
