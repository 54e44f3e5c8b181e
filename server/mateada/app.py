from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from mateada.core.access_log import install_log_filter
from mateada.core.config import Settings
from mateada.core.database import create_engine
from mateada.core.error_responses import declare_errors, register_error_handlers
from mateada.core.rate_limits import RateLimiter
from mateada.jobs import create_scheduler
from mateada.realtime.dispatcher import run_dispatcher
from mateada.routers import ROUTERS
from mateada.services import Services

MAX_JSON_BODY_BYTES = 64 * 1024
RATE_LIMIT_POOL_SIZE = 4


def create_api() -> FastAPI:
    """The routes without settings or services, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Mateada",
        version="1.0.0",
        lifespan=lifespan,
        responses=declare_errors(409, 422, 503),
        generate_unique_id_function=lambda route: route.name,
        # Both pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    install_log_filter()
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    services: Services = app.state.services
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
    rate_limit_engine = create_engine(settings.database_url, pool_size=RATE_LIMIT_POOL_SIZE)
    app.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
    app.state.rate_limiter = RateLimiter(rate_limit_engine, services.clock)
    app.state.scheduler = create_scheduler(app.state.session_factory, settings, services.clock)
    app.state.scheduler.start()
    async with run_dispatcher(settings.database_url, services.push_sender) as dispatcher:
        app.state.dispatcher = dispatcher
        yield
    app.state.scheduler.shutdown()
    await rate_limit_engine.dispose()
    await engine.dispose()
