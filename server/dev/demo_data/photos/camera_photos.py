from io import BytesIO

from PIL import Image

from dev.demo_data.photos.canvas import Canvas
from dev.demo_data.photos.photo_files import SCENES

CAMERA_PHOTO_SIZE = (1600, 1200)


def render_camera_photo(index: int) -> bytes:
    """Return a scene with enough noise that it compresses no better than a real photograph."""
    canvas = Canvas(seed=str(index))
    list(SCENES.values())[index % len(SCENES)](canvas)
    noise = canvas.generate_noise(CAMERA_PHOTO_SIZE, 2).convert("RGB")
    output = BytesIO()
    Image.blend(canvas.image.resize(CAMERA_PHOTO_SIZE), noise, 0.12).save(
        output, "JPEG", quality=80
    )
    return output.getvalue()
