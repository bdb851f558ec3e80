from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field, OnErrorOmit, TypeAdapter, ValidationError
from typing_extensions import TypedDict

from gable.features.sync.schemas import SyncOp
from gable.schemas.errors import ErrorResponse, build_field_errors


@dataclass(frozen=True)
class InvalidOp:
    id: UUID | None
    survey_id: UUID | None
    error: ErrorResponse


class OpIdentifiers(TypedDict, total=False):
    """Whichever identifiers of an invalid op are readable."""

    id: OnErrorOmit[UUID]
    survey_id: Annotated[
        OnErrorOmit[UUID], Field(validation_alias=AliasPath("payload", "surveyId"))
    ]


op_adapter: TypeAdapter[SyncOp] = TypeAdapter(SyncOp)
identifiers_adapter = TypeAdapter(OpIdentifiers)


def parse_op(raw_op: object) -> SyncOp | InvalidOp:
    try:
        return op_adapter.validate_python(raw_op)
    except ValidationError as error:
        field_errors = build_field_errors(error.errors())

    identifiers = identifiers_adapter.validate_python(raw_op if isinstance(raw_op, dict) else {})
    return InvalidOp(
        id=identifiers.get("id"),
        survey_id=identifiers.get("survey_id"),
        error=ErrorResponse(
            code="invalid_input",
            message=next(iter(field_errors.values())),
            field_errors=field_errors,
        ),
    )
