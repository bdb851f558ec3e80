from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from gable.core.errors import TooLargeError
from gable.spreadsheets.schemas import ImportForm, ImportSource

MAX_FILE_BYTES = 50_000_000
MAX_IMPORT_BODY_BYTES = MAX_FILE_BYTES + 100_000

FormT = TypeVar("FormT", bound=ImportForm)


def describe_import_form(form_type: type[ImportForm]) -> dict[str, Any]:
    """Build the `openapi_extra` of a route that calls read_import_form."""
    content = {"multipart/form-data": {"schema": form_type.model_json_schema()}}
    return {"requestBody": {"required": True, "content": content}}


async def read_import_form(request: Request, form_type: type[FormT]) -> tuple[FormT, ImportSource]:
    # FastAPI reads a declared body before it authenticates, so the form is parsed here.
    async with request.form() as form_data:
        try:
            form = form_type.model_validate(dict(form_data))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        content = await form.file.read()
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", "This file is larger than the limit of 50 MB.")
    return form, ImportSource(content, form.column_mapping, form.sheet_name, form.dry_run)
