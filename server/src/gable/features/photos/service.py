import logging
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_scope
from gable.change_tracking.survey_changes import lock_surveys, mark_surveys_changed
from gable.core.database import SessionFactory
from gable.core.errors import InvalidInputError, NotFoundError, TooLargeError, UnavailableError
from gable.features.photos.schemas import PhotoSize, PhotoUploadForm
from gable.features.photos.storage import read_photo, store_photo
from gable.models.records import Photo
from gable.models.surveys import Survey

MAX_PHOTO_BYTES = 10_000_000

logger = logging.getLogger(__name__)


def build_photo_not_found_error() -> NotFoundError:
    return NotFoundError("not_found", "This photo could not be found.")


async def upload_photo(
    session_factory: SessionFactory, *, caller: Caller, form: PhotoUploadForm, photo_directory: Path
) -> str:
    """Return the photo's remote key. No connection is held while the file is written."""
    async with session_factory() as session:
        photo = await session.get(Photo, form.photo_id)
    if photo is None or (photo.surveyor_id, photo.survey_id) != (caller.user_id, form.survey_id):
        raise build_photo_not_found_error()
    if photo.remote_key is not None:
        return photo.remote_key

    jpeg_bytes = await read_upload(form)
    try:
        remote_key = await store_photo(photo_directory, photo_id=photo.id, jpeg_bytes=jpeg_bytes)
    except OSError as error:
        logger.exception("Writing to PHOTO_DIRECTORY failed")
        raise UnavailableError("storage_failed", "The server could not store the photo.") from error

    async with session_factory.begin() as session:
        await lock_surveys(session, Survey.id == form.survey_id)
        photo = await session.get_one(Photo, form.photo_id)
        if photo.remote_key is None:
            photo.remote_key = remote_key
            await mark_surveys_changed(session, org_id=caller.org_id, survey_ids=[form.survey_id])
        return photo.remote_key


async def read_upload(form: PhotoUploadForm) -> bytes:
    jpeg_bytes = await form.file.read()
    if len(jpeg_bytes) > MAX_PHOTO_BYTES:
        raise TooLargeError("too_large", "A photo can be at most 10 MB.")
    if len(jpeg_bytes) != form.byte_count:
        raise InvalidInputError("incomplete_photo", "Only part of this photo arrived.")
    return jpeg_bytes


async def check_photo_access(session: AsyncSession, *, caller: Caller, remote_key: str) -> None:
    photo_id = await session.scalar(
        select(Photo.id)
        .join(Survey)
        .where(Photo.remote_key == remote_key, ~Photo.deleted, build_survey_scope(caller))
    )
    if photo_id is None:
        raise build_photo_not_found_error()


async def load_photo(photo_directory: Path, *, remote_key: str, size: PhotoSize) -> bytes:
    try:
        return await read_photo(photo_directory, remote_key=remote_key, size=size)
    except FileNotFoundError as error:
        logger.error("PHOTO_DIRECTORY has no %s file for remote_key %s", size, remote_key)
        raise NotFoundError(
            "photo_file_missing", "This photo's file is missing from the server's storage."
        ) from error
