from dataclasses import dataclass

from fastapi import UploadFile
from pydantic import Json

from gable.schemas.base import ApiModel
from gable.schemas.fields import ShortText
from gable.spreadsheets.headers import ColumnMapping


class ImportForm(ApiModel):
    file: UploadFile
    # Replaces the matched columns of each field that it names.
    column_mapping: Json[ColumnMapping] | None = None
    sheet_name: ShortText | None = None
    dry_run: bool = False


@dataclass(frozen=True)
class ImportSource:
    content: bytes
    column_mapping: ColumnMapping | None = None
    sheet_name: str | None = None
    dry_run: bool = False


# A dataclass, because a report can hold 250,000 of these and a model is five times the size.
@dataclass(slots=True)
class RowMessage:
    line_number: int
    # The row's code or reference.
    identifier: str
    message: str


class ImportReport(ApiModel):
    sheet_names: list[str]
    sheet_name: str | None
    delimiter: str | None
    header_line_number: int
    column_names: list[str]
    column_mapping: ColumnMapping
    # Set when a dry run's mapping lacks a required column. No row is read until it has one.
    mapping_error: str | None
    accepted_count: int
    rejected_rows: list[RowMessage]
    warnings: list[RowMessage]
    # Warnings about the whole file.
    notices: list[str]
