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
APP_FACTORY = f"{__name__}:create_worker_app"


def create_worker_app():
    return create_app(Settings(_env_file=None), Gateways(sms=FakeSmsGateway(recorded_messages=[])))


class ServerProcess:
    def __init__(self, settings):
        environment = os.environ | {
            "PYTHONPATH": str(SERVER_DIRECTORY.parent),
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "TOKEN_SECRET": settings.token_secret.get_secret_value(),
            "PHOTO_DIRECTORY": str(settings.photo_directory),
            "REQUEST_LIMIT_PER_MINUTE": "1000000",
            # The delivery job then competes with the pushes for the facility lock.
            "NOTIFICATION_POLL_SECONDS": "0.25",
        }
        # The socket listens before the workers start, so the first request waits for one.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            options = f"--factory --workers 2 --fd {listener.fileno()} --log-level warning"
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", APP_FACTORY, *options.split()],
                cwd=SERVER_DIRECTORY,
                env=environment,
                pass_fds=[listener.fileno()],
                start_new_session=True,
            )

    def kill_workers(self):
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
