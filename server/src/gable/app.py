from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from gable.core.database import create_database_engine, create_session_factory
from gable.core.settings import Settings
from gable.mail.message import MailSender
from gable.web.error_responses import register_error_handlers
from gable.web.routes import create_api_router


def create_app(settings: Settings, mail_sender: MailSender) -> FastAPI:
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Gable",
        version=version("gable"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load third-party scripts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    app.state.mail_sender = mail_sender
    app.add_middleware(GZipMiddleware, compresslevel=4)
    register_error_handlers(app)
    app.include_router(create_api_router())
    return app
