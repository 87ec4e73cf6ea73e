"""Runs `app.serve` and `dev.server` as processes."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest
from sqlalchemy import inspect

from tests.fixtures.accounts import UNKNOWN_PHONE
from tests.support import create_headers, find_free_ports, run_concurrently, wait_until

ROOT_DIRECTORY = Path(__file__).parents[3]
PYTHON_PATH = os.pathsep.join([str(ROOT_DIRECTORY / "server"), str(ROOT_DIRECTORY)])


@pytest.fixture
def port():
    return find_free_ports(1)[0]


@pytest.fixture
def http_client(port):
    with httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output.txt"


@pytest.fixture
def start_process(tmp_path, output_path):
    def start(command, **environment):
        with output_path.open("w") as output:
            return subprocess.Popen(
                [sys.executable, "-m", *command.split()],
                cwd=tmp_path,
                env={**os.environ, "PYTHONPATH": PYTHON_PATH, **environment},
                stdout=output,
                stderr=subprocess.STDOUT,
            )

    return start


@pytest.fixture
def run_server(start_process, http_client, output_path):
    """Serve until the `with` block ends, then send SIGTERM and wait for the exit."""

    def is_healthy(process):
        assert process.poll() is None, output_path.read_text()
        try:
            return http_client.get("/health").is_success
        except httpx.ConnectError:
            return False

    @contextmanager
    def run(command, **environment):
        with start_process(command, **environment) as process:
            try:
                wait_until(lambda: is_healthy(process), timeout_seconds=180)
                yield
            finally:
                process.terminate()

    return run


def test_production_log_holds_no_secret_or_phone_number(
    engine, run_server, http_client, output_path, port, production_environment
):
    with run_server("app.serve", LISTEN_PORT=str(port), **production_environment):
        http_client.post("/auth/code?key=query-secret", json={"phone": UNKNOWN_PHONE})

    output = output_path.read_text()
    private_values = ["query-secret", UNKNOWN_PHONE[3:], production_environment["KANNEL_PASSWORD"]]
    assert "POST /auth/code 503" in output
    assert [value for value in private_values if value in output] == []


def test_every_dev_worker_lists_the_same_messages(run_server, http_client, port):
    with run_server(f"dev.server --port {port} --temporary-database --no-seed --workers 2"):
        http_client.post("/auth/code", json={"phone": UNKNOWN_PHONE})
        responses = run_concurrently(http_client.get, ["/dev/messages"] * 30)

    assert {len(response.json()) for response in responses} == {1}


def test_dev_token_is_valid_after_a_restart(engine, run_server, http_client, port, database_url):
    command = f"dev.server --port {port}"
    with run_server(command, DATABASE_URL=database_url):
        phone = http_client.get("/dev/logins").json()[0]["phone"]
        http_client.post("/auth/code", json={"phone": phone})
        otp_code = http_client.get("/dev/messages").json()[0]["text"][:6]
        body = {"phone": phone, "otpCode": otp_code, "deviceId": "device-1"}
        token = http_client.post("/auth/verify", json=body).json()["token"]

    with run_server(command, DATABASE_URL=database_url):
        assert http_client.get("/members", headers=create_headers(token)).status_code == 200


def test_dev_server_drops_its_temporary_database(engine, run_server, output_path, port):
    with run_server(f"dev.server --port {port} --temporary-database --no-seed"):
        running_names = inspect(engine).get_schema_names()

    (database_name,) = set(running_names) & set(output_path.read_text().split())
    assert database_name not in inspect(engine).get_schema_names()


def test_dev_server_names_a_busy_port(start_process, output_path, port):
    with socket.create_server(("127.0.0.1", port)):
        start_process(f"dev.server --port {port}").wait()

    assert output_path.read_text() == (
        f"Cannot listen on 127.0.0.1:{port}: stop the program that uses it, or pass --port.\n"
    )


def test_dev_server_names_an_unreachable_database(
    start_process, output_path, port, unreachable_database_url
):
    start_process(f"dev.server --port {port}", DATABASE_URL=unreachable_database_url).wait()

    (line,) = output_path.read_text().splitlines()
    assert line.startswith("Cannot use the database server at mysql+pymysql://elakka:***@")
