import re
from pathlib import Path

import pytest
from sqlalchemy import make_url

from app import serve
from app.core.settings import Settings
from app.operations.startup import load_settings
from dev.server.databases import execute_on_server

SERVER_DIRECTORY = Path(__file__).parents[2]
SETTING_NAMES = {name.upper() for name in Settings.model_fields}


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, tmp_path, production_environment):
    monkeypatch.chdir(tmp_path)
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def unmigrated_database_url(database_url):
    url = make_url(database_url)
    unmigrated_url = url.set(database=f"{url.database}_empty").render_as_string(hide_password=False)
    execute_on_server(unmigrated_url, "CREATE DATABASE {}")
    yield unmigrated_url
    execute_on_server(unmigrated_url, "DROP DATABASE {}")


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        serve.main()
    return exit_info.value.code


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("TOKEN_SECRET", "", "TOKEN_SECRET: Field required"),
        ("TOKEN_SECRET", "changeme", "TOKEN_SECRET: must have at least 32 random characters"),
        ("TOKEN_SECRET", "a" * 64, "TOKEN_SECRET: must have at least 32 random characters"),
        ("DATABASE_URL", "", "DATABASE_URL: Field required"),
        ("DATABASE_URL", "mysql://root@127.0.0.1/elakka", "DATABASE_URL: must have the form"),
        ("DATABASE_URL", "mysql+pymysql://root@127.0.0.1", "DATABASE_URL: must have the form"),
        ("ALLOWED_PHONE_PREFIXES", "91", "ALLOWED_PHONE_PREFIXES: String should match"),
        ("KANNEL_PASSWORD", "", "KANNEL_PASSWORD must be set"),
    ],
)
def test_invalid_setting_stops_start_up(monkeypatch, name, value, expected):
    monkeypatch.setenv(name, value)

    assert expected in get_exit_message()


def test_missing_sms_gateway_stops_start_up(monkeypatch):
    for name in ("KANNEL_URL", "KANNEL_USERNAME", "KANNEL_PASSWORD"):
        monkeypatch.delenv(name)

    assert "sign-in codes are sent by SMS" in get_exit_message()


def test_unreachable_database_is_named_without_its_password(monkeypatch, unreachable_database_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    assert get_exit_message().startswith("Cannot connect to mysql+pymysql://elakka:***@127.0.0.1")


def test_unmigrated_database_stops_start_up(monkeypatch, unmigrated_database_url):
    monkeypatch.setenv("DATABASE_URL", unmigrated_database_url)

    assert "alembic upgrade head" in get_exit_message()


def test_unusable_photo_directory_stops_start_up(monkeypatch, tmp_path):
    (tmp_path / "photos").touch()
    monkeypatch.setenv("PHOTO_DIRECTORY", "photos")

    assert get_exit_message().startswith("Cannot write to photos")


def test_phone_prefixes_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("ALLOWED_PHONE_PREFIXES", "+91, +502")

    assert load_settings(env_file=None).allowed_phone_prefixes == ("+91", "+502")


def test_example_file_lists_every_setting():
    text = (SERVER_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"^(?:# )?([A-Z_]+)=", text, re.MULTILINE)) == SETTING_NAMES
