"""Runs the application in two real uvicorn workers on a loopback port."""

import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

from app.core.settings import Settings
from app.gateways.protocols import Gateways
from app.main import create_app
from dev.server.fake_gateways import FakeSmsGateway

SERVER_DIRECTORY = Path(__file__).parents[2]


def create_worker_app():
    return create_app(Settings(_env_file=None), Gateways(sms=FakeSmsGateway()))


class ServerProcess:
    """Owns the listening socket, so that a request sent during a start waits for a worker."""

    def __init__(self, settings):
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self.listener.getsockname()[1]}"
        self.environment = os.environ | {
            "PYTHONPATH": str(SERVER_DIRECTORY.parent),
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "TOKEN_SECRET": settings.token_secret.get_secret_value(),
            "PHOTO_DIRECTORY": str(settings.photo_directory),
            "REQUEST_LIMIT_PER_MINUTE": "1000000",
            # The delivery job then competes with the pushes for the facility lock.
            "NOTIFICATION_POLL_SECONDS": "0.25",
        }

    def start_workers(self):
        descriptor = self.listener.fileno()
        options = f"--factory --workers 2 --fd {descriptor} --log-level warning".split()
        self.process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", f"{__name__}:create_worker_app", *options],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            pass_fds=[descriptor],
            start_new_session=True,
        )

    def kill_workers(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
