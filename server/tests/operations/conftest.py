import secrets
import socket

import pytest


@pytest.fixture
def closed_port():
    """A port that this fixture holds without listening, so a connection is refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unreachable_database_url(closed_port):
    return f"mysql+pymysql://elakka:database-password@127.0.0.1:{closed_port}/elakka"


@pytest.fixture
def add_failing_route(app):
    def add(message):
        @app.get("/failure")
        def raise_error():
            raise RuntimeError(message)

        return "/failure"

    return add


@pytest.fixture
def production_environment(database_url, closed_port):
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "KANNEL_URL": f"http://127.0.0.1:{closed_port}",
        "KANNEL_USERNAME": "elakka",
        "KANNEL_PASSWORD": "kannel-password",
    }
