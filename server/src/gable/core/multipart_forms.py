"""FastAPI reads a declared body before it authenticates, so upload routes parse their own."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

FormT = TypeVar("FormT", bound=BaseModel)


def describe_multipart_form(form_type: type[BaseModel]) -> dict[str, Any]:
    """Build the `openapi_extra` of a route that calls open_multipart_form."""
    content = {"multipart/form-data": {"schema": form_type.model_json_schema()}}
    return {"requestBody": {"required": True, "content": content}}


@asynccontextmanager
async def open_multipart_form(request: Request, form_type: type[FormT]) -> AsyncIterator[FormT]:
    """Yield the validated form, and close its files afterwards."""
    async with request.form() as form_data:
        try:
            form = form_type.model_validate(dict(form_data))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        yield form
