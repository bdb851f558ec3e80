"""Production logs: one JSON object a line, with no sign-in code, token or address."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def omit_empty_values(entry: dict[str, object]) -> dict[str, object]:
    return {key: value for key, value in entry.items() if value not in (None, [])}


def list_causes(error: BaseException) -> list[BaseException]:
    if isinstance(error, BaseExceptionGroup):
        return list(error.exceptions)
    return [error.__cause__] if error.__cause__ else []


def describe_exception(error: BaseException, max_depth: int = 4) -> dict[str, object]:
    """Describe `error` without its message, in which PostgreSQL and Pydantic quote row values."""
    causes = list_causes(error) if max_depth else []
    frames = traceback.extract_tb(error.__traceback__)
    return omit_empty_values(
        {
            "type": type(error).__name__,
            "sqlstate": getattr(error, "sqlstate", None),
            "errno": getattr(error, "errno", None),
            "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
            "causes": [describe_exception(cause, max_depth - 1) for cause in causes],
        }
    )


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "pid": record.process,
            "requestId": current_request_id.get(),
            "message": record.getMessage().strip(),
            **getattr(record, "fields", {}),
            "exception": describe_exception(error) if error else None,
        }
        return json.dumps(omit_empty_values(entry))


def exclude_socket_handshakes(record: logging.LogRecord) -> bool:
    """Uvicorn logs each handshake with the client's IP address, even with its access log off."""
    return '"WebSocket %s"' not in str(record.msg)


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "stream": "ext://sys.stdout",
            "formatter": "json",
            "filters": [exclude_socket_handshakes],
        }
    },
    "root": {"handlers": ["stdout"], "level": "ERROR"},
    "loggers": {"gable": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}
