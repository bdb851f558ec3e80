"""Embeds photos, because expo-print on iOS loads no external resource."""

import logging
from base64 import b64encode
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from gable.core.errors import InvalidInputError
from gable.features.photos.images import resize_jpeg
from gable.features.photos.storage import get_photo_path
from gable.schemas.records import PhotoRecord

# About 250 dots an inch in the report's 57 mm frame.
PHOTO_LONG_EDGE = 560
PHOTO_QUALITY = 70
RESIZE_THREAD_COUNT = 4

logger = logging.getLogger(__name__)


def load_photo_url(photo_directory: Path, remote_key: str) -> str | None:
    """Return a reduced copy of the photo, or None if its file is missing or corrupt."""
    try:
        original = get_photo_path(photo_directory, remote_key).read_bytes()
        reduced = resize_jpeg(original, long_edge=PHOTO_LONG_EDGE, quality=PHOTO_QUALITY)
    except (OSError, InvalidInputError):
        logger.exception("The file of remote_key %s is unreadable", remote_key)
        return None
    return f"data:image/jpeg;base64,{b64encode(reduced).decode()}"


def load_photo_urls(photo_directory: Path, photos: Sequence[PhotoRecord]) -> dict[str, str | None]:
    remote_keys = [photo.remote_key for photo in photos if photo.remote_key]
    with ThreadPoolExecutor(RESIZE_THREAD_COUNT) as executor:
        urls = executor.map(partial(load_photo_url, photo_directory), remote_keys)
        return dict(zip(remote_keys, urls, strict=True))
