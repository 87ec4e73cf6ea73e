from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from app.accounts.jobs import schedule_account_jobs
from app.accounts.router import router as accounts_router
from app.core.database import create_database_engine
from app.core.dependencies import AppContext
from app.core.error_handlers import add_error_handlers
from app.core.schemas import ErrorResponse
from app.core.settings import Settings
from app.facilities.router import router as facilities_router
from app.gateways.protocols import Gateways
from app.notifications.jobs import schedule_notification_jobs
from app.notifications.router import router as notifications_router
from app.operations.cache_control import CacheControlMiddleware
from app.operations.request_limits import RequestLimitMiddleware
from app.operations.request_log import RequestLogMiddleware
from app.operations.router import router as operations_router
from app.photos.router import router as photos_router
from app.sync.jobs import schedule_sync_jobs
from app.sync.router import router as sync_router

ROUTERS: list[APIRouter] = [
    accounts_router,
    facilities_router,
    sync_router,
    photos_router,
    notifications_router,
    operations_router,
]


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    # By default a run that is one second late is skipped, which costs an hourly job its hour.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    if context.settings.run_jobs:
        schedule_account_jobs(scheduler, context)
        schedule_sync_jobs(scheduler, context)
        schedule_notification_jobs(scheduler, context)
    return scheduler


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    yield
    scheduler.shutdown()
    context.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Elakka API",
        version="0.1.0",
        lifespan=run_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    engine = create_database_engine(settings.database_url.get_secret_value())
    app.state.context = AppContext(settings, gateways, engine)
    app.state.semaphores_by_route_name = {}
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(RequestLimitMiddleware, settings=settings)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CacheControlMiddleware)
    add_error_handlers(app)
    return app
