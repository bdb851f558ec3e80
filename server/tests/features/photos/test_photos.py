import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from gable.features.photos.storage import get_photo_path
from gable.models.records import Photo
from tests.support.photo_uploads import build_jpeg, upload_photo


@pytest.fixture
async def photo(builder):
    return await builder.create_record(Photo, await builder.create_survey())


async def download_photo(client, upload_response, **parameters):
    return await client.get(f"/photos/{upload_response.json()['remoteKey']}", params=parameters)


async def test_photos_uploaded_twice_after_completion_are_stored_once(
    builder, surveyor_client, admin_client
):
    survey = await builder.create_survey(status="completed")
    uploads = [(await builder.create_record(Photo, survey), build_jpeg(shade=n)) for n in range(40)]
    uploads += uploads[:10]

    responses = await asyncio.gather(*(upload_photo(surveyor_client, *item) for item in uploads))

    contents = [(await download_photo(admin_client, response)).content for response in responses]
    assert contents == [jpeg_bytes for _, jpeg_bytes in uploads]
    assert len({response.json()["remoteKey"] for response in responses}) == 40


async def test_stored_bytes_are_never_replaced(surveyor_client, photo):
    await upload_photo(surveyor_client, photo, build_jpeg(shade=0))

    response = await upload_photo(surveyor_client, photo, build_jpeg(shade=255))

    assert (await download_photo(surveyor_client, response)).content == build_jpeg(shade=0)


async def test_thumbnail_is_reduced(surveyor_client, photo):
    response = await upload_photo(surveyor_client, photo, build_jpeg((1600, 1200)))

    thumbnail = await download_photo(surveyor_client, response, size="thumbnail")

    assert Image.open(BytesIO(thumbnail.content)).size == (320, 240)


async def test_photo_with_malformed_exif_is_stored_upright(surveyor_client, photo):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Maker"})
    # Changes the type of the Make tag from ASCII to FLOAT.
    malformed_exif = exif.tobytes().replace(
        bytes.fromhex("010f 0002 00000006"), bytes.fromhex("010f 000b 00000001")
    )
    response = await upload_photo(surveyor_client, photo, build_jpeg(exif=malformed_exif))

    thumbnail = await download_photo(surveyor_client, response, size="thumbnail")

    assert Image.open(BytesIO(thumbnail.content)).size == (240, 320)


async def test_download_names_a_missing_file(surveyor_client, settings, photo):
    upload_response = await upload_photo(surveyor_client, photo, build_jpeg())
    get_photo_path(settings.photo_directory, upload_response.json()["remoteKey"]).unlink()

    response = await download_photo(surveyor_client, upload_response)

    assert (response.status_code, response.json()["code"]) == (404, "photo_file_missing")


async def test_deleted_photo_is_not_served(builder, surveyor_client, photo):
    upload_response = await upload_photo(surveyor_client, photo, build_jpeg())
    await builder.update_row(photo, deleted=True)

    assert (await download_photo(surveyor_client, upload_response)).status_code == 404


async def test_former_assignee_can_upload_own_photo(builder, surveyor, surveyor_client):
    survey = await builder.create_survey(surveyor_id=(await builder.create_user()).id)
    photo = await builder.create_record(Photo, survey, surveyor_id=surveyor.id)

    response = await upload_photo(surveyor_client, photo, build_jpeg())

    assert response.status_code == 200


@pytest.mark.parametrize(
    "content", [b"", b"<html>", build_jpeg()[:2000]], ids=["empty", "html", "truncated"]
)
async def test_unreadable_jpeg_is_refused(surveyor_client, photo, content):
    response = await upload_photo(surveyor_client, photo, content)

    assert response.json()["code"] == "invalid_photo"


async def test_wrong_byte_count_is_refused(surveyor_client, photo):
    response = await upload_photo(surveyor_client, photo, build_jpeg(), byteCount=5)

    assert response.json()["code"] == "incomplete_photo"


async def test_invalid_form_field_is_named(surveyor_client, photo):
    response = await upload_photo(surveyor_client, photo, build_jpeg(), photoId="1")

    assert list(response.json()["fieldErrors"]) == ["photoId"]
