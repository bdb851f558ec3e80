import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gable.core.logging import current_request_id

logger = logging.getLogger(__name__)


def log_request(scope: Scope, *, status_code: int, start_time: float) -> None:
    fields = {
        "method": scope["method"],
        # The route's template, because a path or query string can hold text from users.
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})


class RequestLoggingMiddleware:
    """Gives each request an id, which its log lines and its X-Request-ID header carry."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not reset, because Uvicorn logs an unhandled exception after this call ends.
        current_request_id.set(request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
                log_request(scope, status_code=message["status"], start_time=start_time)
            await send(message)

        await self.app(scope, receive, send_and_log)
