import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from threading import Thread

import uvicorn

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_error(response):
    return response.status_code, response.json()["errorCode"]


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def wait_until(get_value, timeout_seconds=60):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_value stayed falsy for {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def find_free_ports(port_count):
    with ExitStack() as stack:
        return [
            stack.enter_context(socket.create_server((LOOPBACK_HOST, 0))).getsockname()[1]
            for _ in range(port_count)
        ]


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind((LOOPBACK_HOST, 0))
        yield reservation.getsockname()[1]


@contextmanager
def serve_on_loopback(app):
    """Serve the ASGI `app` in a thread and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off", ws="none"))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
