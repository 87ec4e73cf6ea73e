import secrets

import pytest

from tests.support import reserve_closed_port


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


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
