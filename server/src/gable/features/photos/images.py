import struct
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps, JpegImagePlugin

from gable.core.errors import InvalidInputError, TooLargeError

MAX_PIXEL_COUNT = 25_000_000
# Pillow raises these when it rewrites a malformed EXIF tag, after it has rotated the pixels.
EXIF_ERRORS = (struct.error, AttributeError, SyntaxError, TypeError, ValueError)


def resize_jpeg(jpeg_bytes: bytes, *, long_edge: int, quality: int = 75) -> bytes:
    """Return an upright JPEG within `long_edge` pixels. Decoding also validates `jpeg_bytes`."""
    output = BytesIO()
    try:
        with JpegImagePlugin.JpegImageFile(BytesIO(jpeg_bytes)) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooLargeError("too_large", "A photo can be at most 25 megapixels.")
            image.thumbnail((long_edge, long_edge), Image.Resampling.BICUBIC, reducing_gap=1)
            with suppress(*EXIF_ERRORS):
                ImageOps.exif_transpose(image, in_place=True)
            image.convert("RGB").save(output, "JPEG", quality=quality)
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("invalid_photo", "This photo is not a readable JPEG.") from error
    return output.getvalue()
