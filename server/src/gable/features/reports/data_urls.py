"""Embeds photos and fonts, because expo-print on iOS loads no external resource."""

from base64 import b64encode
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from importlib.resources import files
from pathlib import Path

from gable.features.photos.images import resize_jpeg
from gable.features.photos.storage import get_photo_path
from gable.schemas.records import PhotoRecord

# About 250 dots an inch in the report's 57 mm frame.
PHOTO_LONG_EDGE = 560
PHOTO_QUALITY = 70
RESIZE_THREAD_COUNT = 4


def build_data_url(media_type: str, content: bytes) -> str:
    return f"data:{media_type};base64,{b64encode(content).decode()}"


@cache
def load_font_url(file_name: str) -> str:
    font_file = files("gable.features.reports") / "fonts" / file_name
    return build_data_url("font/ttf", font_file.read_bytes())


def load_photo_urls(photo_directory: Path, photos: Sequence[PhotoRecord]) -> dict[str, str]:
    """Map the remote_key of each uploaded photo to a reduced copy."""

    def load_photo_url(remote_key: str) -> str:
        original = get_photo_path(photo_directory, remote_key).read_bytes()
        reduced = resize_jpeg(original, long_edge=PHOTO_LONG_EDGE, quality=PHOTO_QUALITY)
        return build_data_url("image/jpeg", reduced)

    remote_keys = [photo.remote_key for photo in photos if photo.remote_key]
    with ThreadPoolExecutor(RESIZE_THREAD_COUNT) as executor:
        return dict(zip(remote_keys, executor.map(load_photo_url, remote_keys), strict=True))
