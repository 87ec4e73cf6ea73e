from collections import Counter
from datetime import datetime, timedelta
from decimal import Decimal

import pytest
from sqlmodel import func, select

from app.accounts.memberships import link_memberships
from app.core.clock import get_current_time
from app.core.database import create_database_engine, open_session
from app.models.customer import Customer
from app.models.enums import NotificationStatus, Stage
from app.models.facility import Facility
from app.models.ledger import LedgerEntry
from app.models.lot import Lot
from app.models.notification import NotificationLog
from dev.server.databases import create_temporary_database
from dev.server.logins import CUSTOMER_LOGIN, LOGINS
from dev.server.seed.facility import seed_database
from dev.server.seed.history import TIME_ZONE
from dev.server.seed.season import plan_season


@pytest.fixture(scope="module")
def seeded_session():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        with open_session(engine) as session:
            seed_database(session, get_current_time())
            yield session
        engine.dispose()


@pytest.fixture
def login_customer(seeded_session):
    return seeded_session.exec(select(Customer).where(Customer.phone == CUSTOMER_LOGIN.phone)).one()


def test_lots_are_numbered_from_1_to_150_in_order_of_arrival(seeded_session):
    codes = seeded_session.exec(select(Lot.code).order_by(Lot.created_at, Lot.code)).all()

    assert codes == [f"L-{number:04}" for number in range(1, 151)]


def test_every_stage_has_a_lot(seeded_session):
    assert set(seeded_session.exec(select(Lot.stage))) == set(Stage)


def test_two_messages_failed_and_none_is_queued(seeded_session):
    counts = Counter(seeded_session.exec(select(NotificationLog.status)))

    assert (counts[NotificationStatus.FAILED], counts[NotificationStatus.QUEUED]) == (2, 0)


@pytest.mark.parametrize("login", LOGINS, ids=lambda login: login.role)
def test_login_has_one_membership_with_its_name_and_role(seeded_session, login):
    (membership,) = link_memberships(seeded_session, login.phone)

    assert (membership.name, membership.role) == (login.name, login.role)


def test_login_customer_has_a_ready_a_drying_and_a_picked_up_lot(seeded_session, login_customer):
    stages = seeded_session.exec(select(Lot.stage).where(Lot.customer_id == login_customer.id))

    assert sorted(stages) == [Stage.DRYING, Stage.PICKED_UP, Stage.READY]


def test_login_customer_owes_350(seeded_session, login_customer):
    balance = seeded_session.exec(
        select(func.sum(LedgerEntry.amount)).where(LedgerEntry.customer_id == login_customer.id)
    ).one()

    assert balance == Decimal("350.00")


def test_second_run_adds_nothing(seeded_session):
    seed_database(seeded_session, get_current_time())

    assert len(seeded_session.exec(select(Facility)).all()) == 1


@pytest.mark.parametrize("hour", [0, 6, 12, 23])
def test_latest_write_is_in_the_last_hour_at_any_time_of_day(hour):
    now = datetime(2026, 9, 14, hour, 1, tzinfo=TIME_ZONE)

    latest_time = max(write.at for write in plan_season(now).writes)

    assert now - timedelta(hours=1) < latest_time < now
