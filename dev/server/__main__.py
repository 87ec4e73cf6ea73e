"""Serves the API on 127.0.0.1 with fake gateways and a sample facility."""

import os
import shutil
import signal
import socket
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack
from pathlib import Path
from tempfile import gettempdir

from sqlalchemy import make_url

from app.core.clock import get_current_time
from app.core.database import create_database_engine, open_session
from app.operations.startup import StartupError, load_settings, run_uvicorn
from dev.server.application import HUB_ADDRESS_VARIABLE
from dev.server.databases import create_temporary_database, get_database_url, prepare_database
from dev.server.gateway_hub import GatewayHub, serve_hub
from dev.server.logins import LOGINS
from dev.server.seed.facility import seed_database

HOST = "127.0.0.1"
APP_FACTORY = "dev.server.application:create_worker_app"
SIMULATION_APP_FACTORY = "dev.server.simulation:create_simulation_app"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)
LOOSE_LIMIT = "1000000"

# A variable that is already set keeps its value.
DEFAULT_ENVIRONMENT = {
    # Constant, so that a token stays valid across a restart.
    "TOKEN_SECRET": "development-only-secret-for-a-loopback-server",
    "PHOTO_DIRECTORY": str(Path(__file__).parents[2] / "var" / "dev-photos"),
    "LOG_LEVEL": "WARNING",
    "ALLOWED_PHONE_PREFIXES": "+",
    "OTP_RESEND_INTERVAL_SECONDS": "0",
    "OTP_HOURLY_LIMIT_PER_PHONE": LOOSE_LIMIT,
    "OTP_HOURLY_LIMIT_PER_ADDRESS": LOOSE_LIMIT,
    "OTP_HOURLY_LIMIT_FOR_UNKNOWN_PHONES": LOOSE_LIMIT,
    "OTP_HOURLY_FAILURE_LIMIT": LOOSE_LIMIT,
    "REQUEST_LIMIT_PER_MINUTE": LOOSE_LIMIT,
    "DAILY_MESSAGE_LIMIT": LOOSE_LIMIT,
    "NOTIFICATION_POLL_SECONDS": "0.25",
    "NOTIFICATION_RETRY_DELAYS_SECONDS": "[1, 2]",
    "PUSH_ACKNOWLEDGEMENT_TIMEOUT_SECONDS": "10",
}


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1)
    parser.add_argument("--no-seed", action="store_true", help="do not add the sample facility")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    parser.add_argument(
        "--instance-id",
        help="name the temporary database and photo directory, so that a killed server can resume",
    )
    parser.add_argument(
        "--simulation", action="store_true", help="let test/simulation control the server"
    )
    arguments = parser.parse_args()
    if (arguments.instance_id or arguments.simulation) and not arguments.temporary_database:
        parser.error("--instance-id and --simulation require --temporary-database")
    return arguments


def exit_on_signal(_signal_number: int, _frame: object) -> None:
    """Unwind the stack. Ctrl+C under npm sends two signals, so the second one is ignored."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def require_free_port(port: int) -> None:
    try:
        socket.create_server((HOST, port)).close()
    except (OSError, OverflowError) as error:
        raise StartupError(
            f"Cannot listen on {HOST}:{port}: stop the program that uses it, or pass --port."
        ) from error


def add_sample_data(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with open_session(engine) as session:
        seed_database(session, get_current_time())
    engine.dispose()
    print("Test logins:")
    for login in LOGINS:
        print(f"  {login.role:<9}{login.phone}  {login.name}")


def run_dev_server(arguments: Namespace) -> None:
    require_free_port(arguments.port)
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)

    with ExitStack() as stack:
        if arguments.temporary_database:
            database_url = stack.enter_context(create_temporary_database(arguments.instance_id))
            photo_directory = Path(gettempdir(), f"{make_url(database_url).database}_photos")
            photo_directory.mkdir(mode=0o700, exist_ok=True)
            stack.callback(shutil.rmtree, photo_directory)
            os.environ["PHOTO_DIRECTORY"] = str(photo_directory)
        else:
            database_url = get_database_url()
            prepare_database(database_url)
        os.environ["DATABASE_URL"] = database_url
        os.environ[HUB_ADDRESS_VARIABLE] = serve_hub(GatewayHub())
        # Checked here, so that a mistake prints one sentence and not a worker's traceback.
        load_settings(env_file=None)
        if not arguments.no_seed:
            add_sample_data(database_url)

        print(f"Database: {make_url(database_url).database}")
        print(f"Elakka server: http://{HOST}:{arguments.port} (sign-in codes are printed here)")
        run_uvicorn(
            SIMULATION_APP_FACTORY if arguments.simulation else APP_FACTORY,
            host=HOST,
            port=arguments.port,
            worker_count=arguments.workers,
        )


def main() -> None:
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    try:
        run_dev_server(parse_arguments())
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
