from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev import organisations
from dev.inbox import DevInbox
from gable.app import create_app
from gable.core.settings import Settings

# Metro's origin: localhost or a private network address, on any port.
LOCAL_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2[0-9]|3[01]))(\.[0-9]+)+)(:[0-9]+)?"
)

# Node reuses an idle socket for 5 seconds, which races with Uvicorn's default of 5.
KEEP_ALIVE_TIMEOUT_SECONDS = 120


def create_dev_app(settings: Settings) -> ASGIApp:
    inbox = DevInbox()
    app = create_app(settings, inbox.send_message)
    app.include_router(inbox.router, include_in_schema=False)
    app.include_router(organisations.router, include_in_schema=False)
    # Wrapping the app gives a 500 response its CORS headers too, which add_middleware does not.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
