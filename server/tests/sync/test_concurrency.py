from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import httpx
import pytest
from sqlmodel import func, select

from app.models.account import AuthSession
from app.models.enums import Role
from app.models.ledger import LedgerEntry
from tests.fixtures.devices import SyncDevice
from tests.fixtures.sync_items import build_lot, build_payment, build_transitions
from tests.support import wait_until
from tests.sync.server_process import ServerProcess

WRITER_COUNT = 8
PUSH_COUNT = 10
TIMEOUT_SECONDS = 60


@pytest.fixture
def start_server(request, engine, settings):
    def start():
        server = ServerProcess(settings)
        request.addfinalizer(server.kill_workers)
        return server

    return start


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def http_client(server):
    with httpx.Client(
        base_url=server.url,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
        limits=httpx.Limits(max_keepalive_connections=0),
    ) as client:
        yield client


@pytest.fixture
def create_device(http_client, facility, create_member_client):
    def create():
        return SyncDevice(replace(create_member_client(facility, Role.OWNER), client=http_client))

    return create


@pytest.fixture
def writers(create_device):
    return [create_device() for _ in range(WRITER_COUNT)]


@pytest.fixture
def executor():
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        yield executor


def build_paid_lot(customer_id, **lot_fields):
    lot = build_lot(customer_id, **lot_fields)
    return [lot, *build_transitions(lot["rowId"], "dried"), build_payment(customer_id)]


def push_paid_lots(device, customer_id):
    """Alternate between assigned codes and offline codes that collide with other writers'."""
    for index in range(PUSH_COUNT):
        items = build_paid_lot(customer_id, code=f"L-{index:04}-A", assignCode=index % 2 == 0)
        device.apply_items(*items)


def wait_for_uncommitted_entries(engine):
    with engine.connect().execution_options(isolation_level="READ UNCOMMITTED") as connection:
        wait_until(lambda: connection.scalar(select(func.count(LedgerEntry.id))))


def test_puller_misses_no_row_of_concurrent_writers(create_device, writers, executor, customer_id):
    puller = create_device()

    futures = [executor.submit(push_paid_lots, writer, customer_id) for writer in writers]
    while not all(future.done() for future in futures):
        puller.pull_page()

    assert [future.exception() for future in futures] == [None] * WRITER_COUNT
    assert puller.pull_rows("lots") == writers[0].pull_rows("lots")
    assert len(puller.pull_rows("stageEvents")) == 2 * WRITER_COUNT * PUSH_COUNT
    assert puller.pull_balance(customer_id) == 400 * WRITER_COUNT * PUSH_COUNT


def test_concurrent_writers_get_unique_codes(writers, executor, customer_id):
    list(executor.map(lambda writer: push_paid_lots(writer, customer_id), writers))

    assert len(set(writers[0].pull_values("lots", "code"))) == WRITER_COUNT * PUSH_COUNT


def test_concurrent_dried_transitions_charge_once(writers, executor, lot_id):
    def mark_dried(writer):
        writer.apply_items(*build_transitions(lot_id, "dried"))

    list(executor.map(mark_dried, writers))

    assert writers[0].pull_values("ledgerEntries", "amount") == ["1000.00"]


def test_push_interrupted_by_a_server_kill_is_applied_once_on_retry(
    server, start_server, http_client, create_device, executor, engine, session, customer_id
):
    device = create_device()
    items = build_paid_lot(customer_id)
    # A push updates its session last, so this lock holds it between its writes and its commit.
    session.exec(select(AuthSession).with_for_update()).all()
    interrupted_push = executor.submit(device.push_items, *items)
    wait_for_uncommitted_entries(engine)
    server.kill_workers()
    session.rollback()
    assert isinstance(interrupted_push.exception(), httpx.TransportError)

    http_client.base_url = start_server().url
    device.apply_items(*items)

    assert device.pull_values("ledgerEntries", "amount") == ["1000.00", "-600.00"]
