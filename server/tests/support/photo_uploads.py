from io import BytesIO

from PIL import Image

from tests.support.sync_ops import RECORDED_AT


def build_jpeg(size=(800, 600), shade=128, exif=b""):
    output = BytesIO()
    Image.new("L", size, shade).save(output, "JPEG", exif=exif)
    return output.getvalue()


async def upload_photo(client, photo, jpeg_bytes, **form_fields):
    form = {
        "photoId": str(photo.id),
        "surveyId": str(photo.survey_id),
        "takenAt": RECORDED_AT,
        "byteCount": len(jpeg_bytes),
    }
    files = {"file": ("photo.jpg", jpeg_bytes, "image/jpeg")}
    return await client.post("/photos", data=form | form_fields, files=files)
