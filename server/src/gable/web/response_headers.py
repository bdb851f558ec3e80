from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gable.core.settings import Settings

# `expo export` puts a content hash in the name of each file under these paths.
HASHED_ASSET_PREFIXES = ("/_expo/static/", "/assets/")
ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def build_security_headers(settings: Settings) -> dict[str, str]:
    policy_directives = (
        "default-src 'self'",
        # react-native-web inserts its style sheets at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data: blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    )
    headers = {
        "Content-Security-Policy": "; ".join(policy_directives),
        "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
        "Referrer-Policy": "same-origin",
        "X-Content-Type-Options": "nosniff",
        "X-Frame-Options": "DENY",
    }
    if settings.public_url.scheme == "https":
        headers["Strict-Transport-Security"] = f"max-age={ONE_YEAR_SECONDS}"
    return headers


def choose_cache_control(*, path: str, status_code: int, content_type: str) -> str:
    is_hashed_asset = (
        path.startswith(HASHED_ASSET_PREFIXES)
        and status_code < HTTPStatus.BAD_REQUEST
        # A missing asset can be answered with index.html.
        and not content_type.startswith("text/html")
    )
    return f"public, max-age={ONE_YEAR_SECONDS}, immutable" if is_hashed_asset else "no-store"


class ResponseHeadersMiddleware:
    """Adds the security and cache headers that a route has not set itself."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.security_headers = build_security_headers(settings)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                cache_control = choose_cache_control(
                    path=scope["path"],
                    status_code=message["status"],
                    content_type=headers.get("content-type", ""),
                )
                headers.setdefault("Cache-Control", cache_control)
                for name, value in self.security_headers.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)
