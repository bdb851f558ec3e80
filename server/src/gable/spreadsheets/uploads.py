from typing import TypeVar

from fastapi import Request

from gable.core.errors import TooLargeError
from gable.core.multipart_forms import open_multipart_form
from gable.spreadsheets.schemas import ImportForm, ImportSource

MAX_FILE_BYTES = 50_000_000
MAX_IMPORT_BODY_BYTES = MAX_FILE_BYTES + 100_000

FormT = TypeVar("FormT", bound=ImportForm)


async def read_import_form(request: Request, form_type: type[FormT]) -> tuple[FormT, ImportSource]:
    async with open_multipart_form(request, form_type) as form:
        content = await form.file.read()
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", "This file is larger than the limit of 50 MB.")
    return form, ImportSource(content, form.column_mapping, form.sheet_name, form.dry_run)
