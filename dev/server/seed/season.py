"""Plans six weeks of work: 40 customers and 150 lots."""

from datetime import datetime, timedelta
from decimal import Decimal

from app.lots.rules import calculate_charge
from app.models.enums import Stage, SyncTable
from dev.server.logins import CUSTOMER_LOGIN
from dev.server.seed.customers import SampleCustomer, add_customer, add_customers
from dev.server.seed.history import History
from dev.server.seed.lots import SampleLot, receive_lot

# With the 7 lots of `add_login_customer` and `add_corrections`, these add up to 150.
EARLIER_LOT_COUNT = 85
LAST_WEEK_STAGES_BY_DAYS_AGO = {
    6: [Stage.PICKED_UP] * 7,
    5: [Stage.PICKED_UP] * 11 + [Stage.READY],
    4: [Stage.PICKED_UP] * 7 + [Stage.READY] * 2,
    3: [Stage.PICKED_UP] * 5 + [Stage.READY] * 3,
    2: [Stage.READY] * 4 + [Stage.DRIED] * 5,
    1: [Stage.DRYING] * 7,
}
LATEST_STAGES_BY_MINUTES_AGO = {
    290: Stage.DRYING,
    220: Stage.DRYING,
    150: Stage.RECEIVED,
    95: Stage.RECEIVED,
    40: Stage.RECEIVED,
    12: Stage.RECEIVED,
}
PAYMENT_METHODS = ["cash"] * 9 + ["upi"] * 8 + ["bank"] * 2 + ["other"]


def add_entry(
    history: History,
    customer: SampleCustomer,
    at: datetime,
    kind: str,
    amount: Decimal | int,
    **fields: object,
) -> str:
    return history.add_write(
        SyncTable.LEDGER_ENTRIES,
        at,
        {"customer_id": customer.id, "kind": kind, "amount": amount, **fields},
        needs_owner=kind == "adjustment" or "reversed_entry_id" in fields,
    )


def add_pickup_payment(history: History, lot: SampleLot, paid_share: Decimal) -> None:
    charge = calculate_charge(lot.raw_kg, lot.customer.rate_per_kg)
    amount = charge if paid_share == 1 else charge * paid_share // 50 * 50
    if amount > 0:
        method = history.random.choice(PAYMENT_METHODS)
        add_entry(history, lot.customer, lot.updated_at, "payment", -amount, method=method)


def add_routine_lots(history: History, customers: list[SampleCustomer]) -> None:
    random = history.random
    arrivals = [
        (history.choose_working_time(random.randint(7, 41)), Stage.PICKED_UP)
        for _ in range(EARLIER_LOT_COUNT)
    ]
    for days_ago, stages in LAST_WEEK_STAGES_BY_DAYS_AGO.items():
        arrivals += [(history.choose_working_time(days_ago), stage) for stage in stages]
    for minutes_ago, stage in LATEST_STAGES_BY_MINUTES_AGO.items():
        arrivals.append((history.now - timedelta(minutes=minutes_ago), stage))

    for received_at, stage in arrivals:
        lot = receive_lot(history, random.choice(customers), received_at)
        lot.advance_to_stage(stage)
        if stage == Stage.PICKED_UP:
            (paid_share,) = random.choices(["1", "0.6", "0"], weights=[86, 9, 5])
            add_pickup_payment(history, lot, Decimal(paid_share))


def add_login_customer(history: History) -> None:
    """Add a customer with a Picked up, a Ready and a Drying lot, who owes 350.00."""
    customer = add_customer(
        history, CUSTOMER_LOGIN.name, phone=CUSTOMER_LOGIN.phone, preferred_channel="sms"
    )
    picked_up_lot = receive_lot(history, customer, history.choose_working_time(19), Decimal(180))
    picked_up_lot.advance_to_stage(Stage.PICKED_UP, Decimal("37.5"))
    add_pickup_payment(history, picked_up_lot, Decimal(1))

    ready_lot = receive_lot(history, customer, history.choose_working_time(3), Decimal(250))
    ready_lot.advance_to_stage(Stage.READY, Decimal(52))

    visited_at = history.choose_working_time(1)
    add_entry(history, customer, visited_at, "payment", -600, method="upi")
    add_entry(history, customer, visited_at, "adjustment", -50, reason="Regular customer discount")
    receive_lot(history, customer, visited_at, Decimal(210)).advance_to_stage(Stage.DRYING)


def add_corrections(history: History, customers: list[SampleCustomer]) -> None:
    reweighed_lot = receive_lot(history, customers[3], history.choose_working_time(5), Decimal(250))
    reweighed_lot.advance_to_stage(Stage.READY, Decimal("42.4"))
    history.add_write(
        SyncTable.LOTS,
        history.choose_working_time(3),
        {"raw_kg": 205},
        row_id=reweighed_lot.id,
        needs_owner=True,
    )

    damp_lot = receive_lot(history, customers[22], history.choose_working_time(4), Decimal(320))
    damp_lot.advance_to_stage(Stage.DRIED, Decimal(78))
    damp_lot.updated_at += timedelta(minutes=40)
    damp_lot.add_event(
        "rollback",
        Stage.DRYING,
        undone_event_ids=[damp_lot.last_event_id],
        reason="Still damp inside",
    )
    damp_lot.updated_at += timedelta(hours=2)
    damp_lot.add_event("weight", Stage.DRYING, weight_kg="72.5")
    damp_lot.advance_to_stage(Stage.READY, Decimal("65.8"))

    for customer, days_ago in ((customers[9], 6), (customers[33], 23)):
        cancelled_lot = receive_lot(history, customer, history.choose_working_time(days_ago))
        cancelled_lot.enter_stage(Stage.CANCELLED, reason="Sold green to a trader")

    payer, paid_at = reweighed_lot.customer, history.choose_working_time(2)
    mistyped_entry_id = add_entry(history, payer, paid_at, "payment", -5000, method="cash")
    voided_at = paid_at + timedelta(minutes=5)
    add_entry(
        history,
        payer,
        voided_at,
        "payment",
        5000,
        reversed_entry_id=mistyped_entry_id,
        reason="Typed 5000 for 500",
    )
    add_entry(history, payer, voided_at, "payment", -500, method="cash")


def add_adjustments(history: History, customers: list[SampleCustomer]) -> None:
    opened_at = history.choose_working_time(44)
    add_entry(history, customers[13], opened_at, "adjustment", 2400, is_opening_balance=True)
    for customer, days_ago, amount, reason in (
        (customers[1], 16, 350, "Jeep from the estate"),
        (customers[24], 9, 120, "Six new sacks"),
        (customers[31], 4, -100, "Delay during the power cut"),
    ):
        adjusted_at = history.choose_working_time(days_ago)
        add_entry(history, customer, adjusted_at, "adjustment", amount, reason=reason)


def add_advance_payment(history: History, customer: SampleCustomer) -> None:
    paid_at = history.choose_working_time(8)
    add_entry(history, customer, paid_at, "payment", -3000, method="bank", note="Season advance")


def plan_season(now: datetime) -> History:
    history = History(now)
    customers = add_customers(history)
    add_routine_lots(history, customers)
    add_login_customer(history)
    add_corrections(history, customers)
    add_adjustments(history, customers)
    add_advance_payment(history, customers[4])
    return history
