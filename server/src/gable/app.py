from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from gable.core.database import create_database_engine, create_session_factory
from gable.core.settings import Settings
from gable.features.events.broker import UpdateBroker
from gable.features.events.listener import listen_for_updates
from gable.features.events.router import message_documentation
from gable.jobs import create_scheduler
from gable.mail.message import MailSender
from gable.web.error_responses import register_error_handlers
from gable.web.routes import create_api_router


def create_app(settings: Settings, mail_sender: MailSender) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    scheduler = create_scheduler(session_factory, mail_sender)
    update_broker = UpdateBroker()

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler.start()
        async with listen_for_updates(settings.database_url, update_broker):
            yield
        scheduler.shutdown()
        await engine.dispose()

    app = FastAPI(
        title="Gable",
        version=version("gable"),
        lifespan=manage_lifespan,
        webhooks=message_documentation,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load third-party scripts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.scheduler = scheduler
    app.state.update_broker = update_broker
    app.state.mail_sender = mail_sender
    app.add_middleware(GZipMiddleware, compresslevel=4)
    register_error_handlers(app)
    app.include_router(create_api_router())
    if settings.web_directory is not None:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    return app
