import pytest
from sqlmodel import select

from app.models.account import AuthSession
from app.sync import pull
from app.sync.schemas import PullResponse
from tests.fixtures.sync_items import (
    build_customer,
    build_edit,
    build_lot,
    build_payment,
    build_rollback,
)

PAGE_SIZE = 10


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", PAGE_SIZE)


def count_rows(page):
    return sum(len(rows) for rows in page["changes"].values())


def test_pull_requires_a_token(client):
    assert client.get("/sync/pull").status_code == 401


def test_every_table_is_serialised_as_the_response_schema_would(
    owner_device, staff_device, facility, customer_id, lot_id, dried_event_id, lot_photo
):
    staff_device.apply_items(build_payment(customer_id))
    owner_device.apply_items(
        build_edit("facilities", facility.id, templates={"ready": '{name}, "{code}" തയ്യാർ'}),
        build_rollback(lot_id, "drying", [dried_event_id]),
    )

    response = owner_device.send_pull()

    validated_page = PullResponse.model_validate_json(response.content, strict=True)
    assert response.json() == validated_page.model_dump(mode="json", by_alias=True)
    assert all(response.json()["changes"].values())


@pytest.mark.parametrize("notes", ["രവി ரவி 🌿", 'a "b" \\ \n\t\x00 %s {c}', '"' * 500, "[1]", ""])
def test_text_is_returned_unchanged(owner_device, notes):
    owner_device.apply_items(build_customer(notes=notes))

    assert owner_device.pull_values("customers", "notes") == [notes]


def test_timestamp_on_a_whole_second_keeps_its_milliseconds(owner_device, customer_id):
    owner_device.apply_items(build_payment(customer_id, at="2026-04-01T00:10:00+05:30"))

    assert owner_device.pull_values("ledgerEntries", "at") == ["2026-03-31T18:40:00.000Z"]


def test_pull_returns_only_rows_changed_since_the_cursor(owner_device, lot_id):
    owner_device.pull_tables()
    customer_id = owner_device.apply_items(build_customer())

    page = owner_device.pull_page()

    assert [row["id"] for rows in page["changes"].values() for row in rows] == [customer_id]


def test_page_that_lost_a_row_to_a_concurrent_edit_is_not_the_last(
    session, owner, staff_device, lot_id
):
    page = pull.PullPage(session, owner.member, since=None)

    staff_device.apply_items(build_edit("lots", lot_id, rawKg="205"))

    assert PullResponse.model_validate_json(page.read_response_body([])).has_more


def test_pull_without_changes_is_under_one_kilobyte(owner_device, lot_id):
    owner_device.pull_tables()

    assert len(owner_device.send_pull().content) < 1000


def test_pull_without_changes_runs_two_statements(owner_device, lot_id, executed_statements):
    owner_device.pull_tables()
    executed_statements.clear()

    owner_device.pull_page()

    assert len(executed_statements) == 2


def test_pull_records_the_last_sync(owner_device, session):
    owner_device.pull_page()

    assert session.exec(select(AuthSession.last_synced_at)).one() is not None


def test_pull_reports_the_last_lot_number(owner_device, customer_id):
    owner_device.apply_items(build_lot(customer_id, code="L-0142-B"))

    assert owner_device.pull_page()["lastLotNumber"] == 142


def test_pages_cover_every_row(owner_device, small_pages):
    owner_device.apply_items(*(build_customer() for _ in range(35)))

    assert len(owner_device.pull_rows("customers")) == 35


def test_progress_rises_to_one(owner_device, small_pages):
    owner_device.apply_items(*(build_customer() for _ in range(18)))

    assert [owner_device.pull_page()["progress"] for _ in range(2)] == [0.5, 1]


def test_row_edited_between_pages_arrives_in_a_later_page(owner_device, customer_id, small_pages):
    owner_device.apply_items(*(build_customer() for _ in range(15)))
    owner_device.pull_page()

    owner_device.apply_items(build_edit("customers", customer_id, name="Ravi Thomas"))

    assert owner_device.pull_row("customers", customer_id)["name"] == "Ravi Thomas"


def test_customer_pull_skips_other_customers_windows(owner_device, customer_device, small_pages):
    owner_device.apply_items(*(build_customer() for _ in range(50)))

    assert customer_device.pull_page()["hasMore"] is False


def test_customer_pages_are_filled_up_to_the_page_size(
    owner_device, customer_device, customer_id, small_pages
):
    for _ in range(12):
        owner_device.apply_items(build_customer(), build_payment(customer_id))

    assert [count_rows(customer_device.pull_page()) for _ in range(2)] == [PAGE_SIZE, 5]


@pytest.mark.parametrize("cursor", ["yesterday", "abc:-1", "abc:" + "9" * 5000])
def test_malformed_cursor_is_refused(owner, cursor):
    assert owner.get("/sync/pull", params={"since": cursor}).status_code == 422


def test_cursor_ahead_of_the_server_is_treated_as_a_restore(owner_device):
    owner_device.pull_page()
    owner_device.cursor += "000"

    assert owner_device.send_pull().json()["errorCode"] == "epoch_changed"
