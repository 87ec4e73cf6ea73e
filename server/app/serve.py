"""The production entry point: `python -m app.serve`."""

import sys

from fastapi import FastAPI

from app.gateways.factory import create_gateways
from app.main import create_app
from app.operations.log_config import configure_logging
from app.operations.startup import (
    StartupError,
    load_settings,
    require_migrated_database,
    require_writable_photo_directory,
    run_uvicorn,
)

ENV_FILE = ".env"


def create_worker_app() -> FastAPI:
    settings = load_settings(ENV_FILE)
    configure_logging(settings.log_level)
    return create_app(settings, create_gateways(settings))


def main() -> None:
    # Checked here, so that a mistake prints one sentence and not a traceback from each worker.
    try:
        settings = load_settings(ENV_FILE)
        create_gateways(settings)
        require_migrated_database(settings.database_url.get_secret_value())
        require_writable_photo_directory(settings.photo_directory)
    except (StartupError, ValueError) as error:
        sys.exit(str(error))
    configure_logging(settings.log_level)
    print(f"Serving on {settings.listen_host}:{settings.listen_port}", file=sys.stderr)
    run_uvicorn(
        "app.serve:create_worker_app",
        host=settings.listen_host,
        port=settings.listen_port,
        worker_count=settings.worker_count,
        trusted_proxy_addresses=settings.trusted_proxy_addresses,
    )


if __name__ == "__main__":
    main()
