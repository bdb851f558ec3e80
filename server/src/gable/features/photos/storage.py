import hashlib
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

from gable.features.photos.images import resize_jpeg
from gable.features.photos.schemas import PhotoSize

THUMBNAIL_LONG_EDGE = 320


def get_photo_path(photo_directory: Path, remote_key: str, size: PhotoSize = "full") -> Path:
    return photo_directory / remote_key[:2] / f"{remote_key}.{size}.jpg"


async def store_photo(photo_directory: Path, *, photo_id: UUID, jpeg_bytes: bytes) -> str:
    """Store `jpeg_bytes` and its thumbnail durably, and return their key.

    The key is a hash of the content, so a file is only ever overwritten with the same bytes.
    """
    thumbnail_bytes = await to_thread.run_sync(
        lambda: resize_jpeg(jpeg_bytes, long_edge=THUMBNAIL_LONG_EDGE)
    )
    digest = await to_thread.run_sync(hashlib.sha256, photo_id.bytes + jpeg_bytes)
    remote_key = digest.hexdigest()[:32]
    await write_atomically(get_photo_path(photo_directory, remote_key), jpeg_bytes)
    await write_atomically(
        get_photo_path(photo_directory, remote_key, "thumbnail"), thumbnail_bytes
    )
    return remote_key


async def write_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await to_thread.run_sync(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(temporary_path)
    await to_thread.run_sync(sync_directory, path.parent)


def sync_directory(directory: Path) -> None:
    file_descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


async def read_photo(photo_directory: Path, *, remote_key: str, size: PhotoSize) -> bytes:
    async with aiofiles.open(get_photo_path(photo_directory, remote_key, size), "rb") as file:
        return await file.read()
