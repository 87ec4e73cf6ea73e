"""Creates the sample facility by pushing its history through the real sync service."""

from datetime import datetime, timedelta
from itertools import groupby

from sqlmodel import Session, col, select, update

from app.core.clock import get_current_time
from app.facilities.schemas import CreateFacilityRequest
from app.facilities.service import insert_facility
from app.models.account import AuthSession
from app.models.base import generate_id
from app.models.enums import Channel, NotificationError, Role, Stage
from app.models.facility import Facility, Member
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.notifications.logs import finish_log
from app.sync.counter import lock_facility
from app.sync.push import apply_push
from app.sync.schemas import PushRequest
from dev.server.fake_gateways import create_fake_gateways
from dev.server.logins import OWNER_LOGIN, STAFF_LOGIN
from dev.server.seed.customers import FACILITY_RATE_PER_KG
from dev.server.seed.history import History
from dev.server.seed.season import plan_season

UNDELIVERED_MESSAGE_COUNT = 2


def insert_sample_facility(session: Session) -> Member:
    """Return the facility's owner."""
    request = CreateFacilityRequest(
        name="Green Valley Dryers",
        place="Vandanmedu",
        rate_per_kg=FACILITY_RATE_PER_KG,
        currency="INR",
        owner_name=OWNER_LOGIN.name,
    )
    owner = insert_facility(session, request, OWNER_LOGIN.phone)
    owner.auth_user_id = generate_id()
    facility = session.get_one(Facility, owner.facility_id)
    facility.channels = dict.fromkeys(Channel, True)
    facility.staff_can_take_payments = True
    # No bank has this handle, so a scanned sample code cannot pay anyone.
    facility.upi_id = "greenvalley@example"
    return owner


def insert_staff_member(session: Session, facility_id: str, now: datetime) -> Member:
    """Add the staff login, with an ended session that gives it a last sync."""
    staff = Member(
        facility_id=facility_id,
        auth_user_id=generate_id(),
        phone=STAFF_LOGIN.phone,
        name=STAFF_LOGIN.name,
        role=Role.STAFF,
    )
    lock_facility(session, facility_id).stamp_row(staff)
    session.add(staff)
    session.flush()
    session.add(
        AuthSession(
            phone=STAFF_LOGIN.phone,
            device_id=generate_id(),
            member_id=staff.id,
            expires_at=now,
            last_synced_at=now - timedelta(minutes=10),
        )
    )
    return staff


def push_history(session: Session, history: History, authors: dict[Role, Member]) -> None:
    gateways = create_fake_gateways()
    ordered_writes = sorted(history.writes, key=lambda write: write.at)
    for role, writes in groupby(ordered_writes, key=lambda write: write.author_role):
        items = [write.item for write in writes]
        request = PushRequest(sent_at=get_current_time(), items=items)
        response = apply_push(session, gateways=gateways, member=authors[role], request=request)
        for item, result in zip(items, response.results, strict=True):
            if result.status != "applied":
                raise RuntimeError(f"seed item was {result.status} ({result.error_code}): {item}")
        session.flush()


def finish_queued_messages(session: Session, facility_id: str) -> None:
    """Date each message by its event. All were sent, except the last SMS of two Ready lots."""
    counter = lock_facility(session, facility_id)
    rows = session.exec(
        select(NotificationLog, StageEvent.at, Lot.stage)
        .join(StageEvent, col(StageEvent.id) == NotificationLog.stage_event_id)
        .join(Lot, col(Lot.id) == NotificationLog.lot_id)
        .where(NotificationLog.facility_id == facility_id)
        .order_by(col(StageEvent.at).desc())
    ).all()
    ready_sms_ids = [
        log.id
        for log, _, lot_stage in rows
        if log.channel == Channel.SMS and log.stage == lot_stage == Stage.READY
    ]
    for log, event_time, _ in rows:
        is_undelivered = log.id in ready_sms_ids[:UNDELIVERED_MESSAGE_COUNT]
        finish_log(counter, log, NotificationError.GATEWAY_REFUSED if is_undelivered else None)
        log.attempt_count = 3 if is_undelivered else 1
        log.at = event_time


def seed_database(session: Session, now: datetime) -> None:
    """Add the sample facility in one transaction, unless its owner already exists."""
    if session.exec(select(Member).where(Member.phone == OWNER_LOGIN.phone)).first():
        return
    owner = insert_sample_facility(session)
    staff = insert_staff_member(session, owner.facility_id, now)
    push_history(session, plan_season(now), {Role.OWNER: owner, Role.STAFF: staff})
    # Every planned lot has the same provisional code, which no sack ever carried.
    session.exec(
        update(Lot).where(col(Lot.facility_id) == owner.facility_id).values(alternate_code=None)
    )
    finish_queued_messages(session, owner.facility_id)
    session.commit()
