from datetime import timedelta
from itertools import permutations

import pytest
from sqlmodel import SQLModel, update

from app.accounts.device_suffixes import assign_device_suffix
from app.core.clock import get_current_time
from app.models.account import AuthSession
from app.models.sync import FacilityCounter
from app.sync import restore
from tests.fixtures.sync_items import (
    build_adjustment,
    build_customer,
    build_edit,
    build_lot,
    build_payment,
    build_review,
    build_rollback,
    build_transition,
    build_transitions,
    format_relative_time,
    mark_replay,
)


@pytest.fixture
def run_restore_command(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return restore.main


@pytest.fixture
def restore_backup(engine, run_restore_command, owner, staff, lot_id):
    """Restore the database to its state at set-up, and stand in for the new sign-ins."""
    tables = SQLModel.metadata.sorted_tables
    with engine.connect() as connection:
        backup = {table: connection.execute(table.select()).mappings().all() for table in tables}

    def restore_tables():
        with engine.begin() as connection:
            for table in reversed(tables):
                connection.execute(table.delete())
            for table in filter(backup.get, tables):
                connection.execute(table.insert(), backup[table])
        run_restore_command()
        with engine.begin() as connection:
            tomorrow = get_current_time() + timedelta(days=1)
            connection.execute(update(AuthSession).values(expires_at=tomorrow))

    return restore_tables


def test_restore_expires_every_session(owner_device, run_restore_command):
    run_restore_command()

    assert owner_device.send_pull().json()["errorCode"] == "session_expired"


def test_pull_with_a_cursor_from_before_the_restore_fails(owner_device, restore_backup):
    owner_device.pull_tables()
    restore_backup()

    response = owner_device.send_pull()

    assert (response.status_code, response.json()["errorCode"]) == (409, "epoch_changed")


def test_push_with_a_cursor_from_before_the_restore_fails(owner_device, restore_backup):
    owner_device.pull_tables()
    restore_backup()

    response = owner_device.send_push(build_customer(), cursor=owner_device.cursor)

    assert (response.status_code, response.json()["errorCode"]) == (409, "epoch_changed")


def test_new_lot_does_not_take_a_code_assigned_after_the_backup(
    owner_device, customer_id, restore_backup
):
    restore_backup()

    [result] = owner_device.push_items(build_lot(customer_id, assignCode=True))

    assert result["row"]["code"] == "L-3002"


def test_suffix_issued_after_the_backup_is_not_reissued(session, facility, restore_backup):
    lost_suffix = assign_device_suffix(session, facility_id=facility.id, device_id="first")
    session.commit()

    restore_backup()

    assert assign_device_suffix(session, facility_id=facility.id, device_id="second") != lost_suffix


def test_messages_queued_in_the_backup_are_cancelled(owner_device, restore_backup):
    restore_backup()

    assert owner_device.pull_values("notificationLogs", "error") == ["cancelled"]


def test_replay_brings_back_the_work_done_after_the_backup(
    owner_device, customer_id, lot_id, restore_backup
):
    items = [*build_transitions(lot_id, "ready"), build_payment(customer_id)]
    owner_device.apply_items(*items)
    restore_backup()

    owner_device.apply_items(*map(mark_replay, items))

    assert owner_device.pull_balance(customer_id) == 400


def test_replay_queues_no_message(owner_device, lot_id, restore_backup):
    restore_backup()

    owner_device.apply_items(*map(mark_replay, build_transitions(lot_id, "ready")))

    assert owner_device.pull_values("notificationLogs", "stage") == ["received"]


def test_replay_keeps_both_codes(owner_device, customer_id, restore_backup):
    restore_backup()
    lot = build_lot(customer_id, code="L-0002", alternateCode="L-0002-B")

    [result] = owner_device.push_items(mark_replay(lot))

    assert (result["row"]["code"], result["row"]["alternateCode"]) == ("L-0002", "L-0002-B")


@pytest.mark.parametrize("table", ["facilities", "customers"])
def test_replay_keeps_a_rate_that_the_owner_has_replaced_twice(
    owner_device, staff_device, facility, customer_id, lot_id, restore_backup, table
):
    restore_backup()
    row_id = facility.id if table == "facilities" else customer_id
    edits = [build_edit(table, row_id, ratePerKg=rate) for rate in ("6", "7", "8")]
    owner_device.apply_items(*map(mark_replay, edits))
    events = [build_transition(lot_id, "drying"), build_transition(lot_id, "dried", ratePerKg="6")]

    staff_device.apply_items(*map(mark_replay, events))

    assert staff_device.pull_values("lots", "charge") == ["1500.00"]


@pytest.mark.parametrize("is_replay", [True, False])
def test_dried_event_waits_until_an_owner_has_set_its_rate(
    staff_device, lot_id, restore_backup, is_replay
):
    restore_backup()
    staff_device.apply_items(build_transition(lot_id, "drying"))
    event = {**build_transition(lot_id, "dried", ratePerKg="6"), "isReplay": is_replay}

    assert staff_device.push_item(event) == ("blocked", "rate_unknown")


def test_replay_that_needs_another_device_is_blocked(staff_device, lot_id, restore_backup):
    restore_backup()
    event = mark_replay(build_transition(lot_id, "dried"))

    assert staff_device.push_item(event) == ("blocked", "stage_conflict")


def test_new_event_waits_for_the_replay_of_the_previous_stage(staff_device, lot_id, restore_backup):
    restore_backup()
    event = build_transition(lot_id, "dried")

    assert staff_device.push_item(event) == ("blocked", "stage_conflict")


def test_new_rollback_waits_for_the_replay_of_its_event(owner_device, lot_id, restore_backup):
    drying_id = owner_device.apply_items(build_transition(lot_id, "drying"))
    restore_backup()
    rollback = build_rollback(lot_id, "received", [drying_id])

    assert owner_device.push_item(rollback) == ("blocked", "stage_conflict")


def test_new_event_after_an_undone_stage_is_still_rejected(owner_device, lot_id, restore_backup):
    restore_backup()
    drying_id = owner_device.apply_items(build_transition(lot_id, "drying"))
    owner_device.apply_items(build_rollback(lot_id, "received", [drying_id]))
    event = build_transition(lot_id, "dried")

    assert owner_device.push_item(event) == ("rejected", "stage_conflict")


def test_replayed_import_completes_a_customer_whose_rename_came_first(
    owner_device, staff_device, restore_backup
):
    imported = build_customer(createOnly=True, updatedAt=format_relative_time(hours=-1))
    restore_backup()
    staff_device.apply_items(mark_replay(build_edit("customers", imported["rowId"], name="Ravi")))

    owner_device.apply_items(mark_replay(imported))

    customer = owner_device.pull_row("customers", imported["rowId"])
    assert (customer["name"], customer["phone"]) == ("Ravi", imported["payload"]["phone"])


@pytest.mark.parametrize("device_order", list(permutations(range(3))))
def test_replays_converge_in_any_order_of_devices(
    owner_device, facility, customer_id, lot_id, restore_backup, device_order
):
    drying = build_transition(lot_id, "drying")
    dried = build_transition(lot_id, "dried", ratePerKg="4", at=format_relative_time(hours=-1))
    correction = build_edit("lots", lot_id, rawKg="2500")
    rollback = build_rollback(lot_id, "drying", [dried["rowId"]])
    dried_again = build_transition(lot_id, "dried", weightKg="520", ratePerKg="5")
    rate_change = build_edit("facilities", facility.id, ratePerKg="5")
    outboxes = [[drying], [dried, dried_again], [correction, rollback, rate_change]]
    restore_backup()

    for index in device_order:
        owner_device.push_items(*map(mark_replay, outboxes[index]))
    for index in device_order:
        owner_device.apply_items(*map(mark_replay, outboxes[index]))

    assert owner_device.pull_balance(customer_id) == 12_500


def test_replayed_edit_does_not_undo_an_anonymisation(owner_device, customer_id, restore_backup):
    restore_backup()
    owner_device.apply_items(mark_replay(build_edit("customers", customer_id, anonymised=True)))

    owner_device.apply_items(mark_replay(build_customer(customer_id)))

    assert owner_device.pull_values("customers", "name") == [""]


def test_replayed_acceptance_of_a_payment_already_in_the_ledger_adds_nothing(
    owner_device, staff_device, facility, customer_id, restore_backup
):
    restore_backup()
    owner_device.apply_items(build_edit("facilities", facility.id, staffCanTakePayments=True))
    payment_id = staff_device.apply_items(mark_replay(build_payment(customer_id)))

    owner_device.apply_items(mark_replay(build_review(payment_id, "accepted")))

    assert owner_device.pull_balance(customer_id) == -600


def test_dismissed_payment_stays_out_of_the_ledger_after_a_replay(
    owner_device, staff_device, facility, customer_id, restore_backup
):
    restore_backup()
    owner_device.apply_items(build_edit("facilities", facility.id, staffCanTakePayments=True))
    payment_id = staff_device.apply_items(mark_replay(build_payment(customer_id, isHeld=True)))

    owner_device.apply_items(mark_replay(build_review(payment_id, "dismissed")))

    assert owner_device.pull_balance(customer_id) == 0


def test_only_a_payment_can_be_held(owner_device, customer_id):
    adjustment = build_adjustment(customer_id, isHeld=True)

    assert owner_device.push_item(adjustment) == ("rejected", "invalid_payload")


def test_replay_flag_is_ignored_without_a_restore(staff_device, lot_id):
    event = mark_replay(build_transition(lot_id, "drying", weightKg="260"))

    assert staff_device.push_item(event) == ("rejected", "weight_above_raw")


def test_replay_flag_is_ignored_long_after_a_restore(staff_device, session, lot_id):
    restored_at = get_current_time() - timedelta(days=31)
    session.exec(update(FacilityCounter).values(restored_at=restored_at))
    session.commit()
    event = mark_replay(build_transition(lot_id, "drying", weightKg="260"))

    assert staff_device.push_item(event) == ("rejected", "weight_above_raw")
