import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from gable.core.database import create_database_engine, create_session_factory
from gable.core.garbage_collection import reduce_collection_frequency
from gable.core.settings import ProductionSettings, Settings
from gable.features.auth.code_mail import CodeMailer
from gable.features.events.broker import UpdateBroker
from gable.features.events.listener import listen_for_updates
from gable.features.events.router import message_documentation
from gable.features.exports.streaming import MAX_CONCURRENT_EXPORT_COUNT
from gable.jobs import create_scheduler, run_scheduler
from gable.mail.message import MailSender
from gable.mail.smtp import create_smtp_sender
from gable.web.body_limit import AnonymousUploadMiddleware, TooLargeResponseMiddleware
from gable.web.error_responses import register_error_handlers
from gable.web.request_logging import RequestLoggingMiddleware
from gable.web.response_headers import ResponseHeadersMiddleware
from gable.web.routes import create_api_router


def create_app(settings: Settings, mail_sender: MailSender) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    scheduler = create_scheduler(session_factory, mail_sender)
    update_broker = UpdateBroker()

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Otherwise each full collection scans every imported object, which takes over 100 ms.
        gc.freeze()
        reduce_collection_frequency()
        async with (
            run_scheduler(scheduler),
            listen_for_updates(settings.database_url, update_broker),
        ):
            yield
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
    app.state.code_mailer = CodeMailer(session_factory, mail_sender, scheduler)
    app.state.update_broker = update_broker
    app.state.export_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EXPORT_COUNT)

    # Each middleware wraps those added before it.
    register_error_handlers(app)
    app.add_middleware(AnonymousUploadMiddleware)
    app.add_middleware(TooLargeResponseMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(ResponseHeadersMiddleware, settings=settings)
    app.add_middleware(RequestLoggingMiddleware)

    app.include_router(create_api_router())
    if settings.web_directory is not None:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    return app


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(settings, create_smtp_sender(settings))
