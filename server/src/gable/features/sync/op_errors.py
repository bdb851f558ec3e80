from gable.models.enums import SurveyStatus
from gable.schemas.errors import ErrorResponse


class OpError(Exception):
    """Refuses one op. The rest of its batch still commits."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.response = ErrorResponse(code=code, message=message)


class OpConflictError(OpError):
    """Refuses a status op, and tells the device to take the server's survey row."""


class SurveyReassignedError(OpError):
    def __init__(self) -> None:
        super().__init__(
            "survey_reassigned",
            "This survey is now assigned to someone else. Your administrator has been told.",
        )


class SurveyReadOnlyError(OpError):
    def __init__(self, status: SurveyStatus) -> None:
        super().__init__("survey_read_only", f"This survey has already been {status}.")
