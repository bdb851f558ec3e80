class ApiError(Exception):
    """A refusal with a stable `code` and a `message` that users read."""

    status_code = 400

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        # Passing every argument keeps the error picklable across worker processes.
        super().__init__(code, message, field_errors)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
