import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.settings import Settings
from app.gateways.protocols import Gateways
from app.main import create_app
from app.operations.log_config import configure_logging
from dev.server.gateway_hub import GatewayHub, HubPushTransport, connect_to_hub
from dev.server.router import create_dev_router

HUB_ADDRESS_VARIABLE = "GATEWAY_HUB_ADDRESS"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"


def create_dev_app(settings: Settings, hub: GatewayHub) -> FastAPI:
    app = create_app(settings, Gateways(sms=hub, whatsapp=hub, push=HubPushTransport(hub)))
    app.include_router(create_dev_router(hub))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-ID"],
    )
    return app


def create_worker_app() -> FastAPI:
    """Build one worker's application from the environment that `__main__` prepared."""
    settings = Settings(_env_file=None)
    configure_logging(settings.log_level)
    return create_dev_app(settings, connect_to_hub(os.environ[HUB_ADDRESS_VARIABLE]))
