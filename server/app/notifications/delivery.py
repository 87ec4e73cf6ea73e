"""Sends queued messages. No transaction is open while a gateway is called."""

import logging
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlmodel import Session, col, func, select

from app.core.clock import get_current_time
from app.core.database import open_session
from app.core.dependencies import AppContext
from app.gateways.protocols import GatewayError
from app.models.customer import Customer
from app.models.enums import Channel, NotificationError
from app.models.facility import Facility
from app.models.lot import Lot
from app.models.notification import NotificationLog
from app.notifications.attempts import Attempt, call_gateway
from app.notifications.channels import ChannelSelector, accepts_messages
from app.notifications.gateway_health import monitor_gateway
from app.notifications.leases import claim_due_log, lock_leased_log
from app.notifications.logs import LockedLog, is_message_obsolete
from app.notifications.outcomes import (
    MAX_ATTEMPT_COUNT,
    is_newest_log,
    record_failed_attempt,
    record_failure,
    record_success,
    reschedule_log,
)
from app.notifications.templates import get_whatsapp_parameters, render_message

PAID_CHANNELS = [Channel.WHATSAPP, Channel.SMS]

logger = logging.getLogger(__name__)


def deliver_next_message(context: AppContext, channel: Channel) -> bool:
    """Handle one due row of `channel`. Return False if there was none."""
    with open_session(context.engine) as session, session.begin():
        lease = claim_due_log(session, channel)
    if lease is None:
        return False

    with open_session(context.engine) as session, session.begin():
        locked = lock_leased_log(session, lease)
        attempt = None if locked is None else start_attempt(context, locked)
    if attempt is None:
        return True

    gateway_error = run_attempt(context, attempt)

    with open_session(context.engine) as session, session.begin():
        locked = lock_leased_log(session, lease)
        if locked is not None:
            finish_attempt(context, locked, gateway_error)
    return True


def start_attempt(context: AppContext, locked: LockedLog) -> Attempt | None:
    """Count and return the row's next attempt, or fail the row if it must have none."""
    session, log = locked.session, locked.log
    # Read for every attempt, so that a number that the customer no longer has gets nothing.
    facility, lot, customer = session.exec(
        select(Facility, Lot, Customer)
        .join_from(Facility, Lot)
        .join_from(Facility, Customer)
        .where(Lot.id == log.lot_id, Customer.id == log.customer_id)
    ).one()
    selector = ChannelSelector(session, facility, context.gateways)

    if customer.phone is None or is_cancelled(locked, customer):
        error = NotificationError.CANCELLED
    elif log.is_awaiting_acknowledgement:
        error = NotificationError.NOT_ACKNOWLEDGED
    elif log.channel not in selector.get_usable_channels(customer):
        error = NotificationError.NO_USABLE_CHANNEL
    elif log.attempt_count >= MAX_ATTEMPT_COUNT:  # A worker stopped during the last attempt.
        error = NotificationError.GATEWAY_REFUSED
    elif exceeds_daily_limit(locked, facility, context.settings.daily_message_limit):
        error = NotificationError.DAILY_LIMIT_REACHED
    else:
        log.attempt_count += 1
        log.first_attempt_at = log.first_attempt_at or get_current_time()
        # A weight or a name may have been corrected since the message was queued.
        log.text = render_message(facility, lot, customer, log.stage)
        locked.counter.stamp_row(log)
        return Attempt(
            log_id=log.id,
            number=log.attempt_count,
            channel=log.channel,
            phone=customer.phone,
            push_member_id=selector.find_push_member_id(customer),
            title=facility.name,
            text=log.text,
            stage=log.stage,
            language=customer.language,
            whatsapp_parameters=get_whatsapp_parameters(lot, customer, log.stage),
        )
    record_failure(context, locked, error)
    return None


def is_cancelled(locked: LockedLog, customer: Customer) -> bool:
    return (
        not accepts_messages(customer)
        or not is_newest_log(locked)
        or is_message_obsolete(locked.session, locked.log)
    )


def exceeds_daily_limit(locked: LockedLog, facility: Facility, daily_limit: int) -> bool:
    if locked.log.channel not in PAID_CHANNELS or locked.log.first_attempt_at is not None:
        return False
    return count_paid_messages_today(locked.session, facility) >= daily_limit


def count_paid_messages_today(session: Session, facility: Facility) -> int:
    time_zone = ZoneInfo(facility.time_zone)
    today = get_current_time().astimezone(time_zone).date()
    return session.exec(
        select(func.count()).where(
            NotificationLog.facility_id == facility.id,
            col(NotificationLog.first_attempt_at) >= datetime.combine(today, time.min, time_zone),
            col(NotificationLog.channel).in_(PAID_CHANNELS),
        )
    ).one()


def run_attempt(context: AppContext, attempt: Attempt) -> GatewayError | None:
    try:
        with monitor_gateway(context.engine, attempt.channel):
            call_gateway(context, attempt)
    except GatewayError as error:
        logger.warning("%s attempt %s failed: %s", attempt.channel, attempt.id, error)
        return error
    return None


def finish_attempt(
    context: AppContext, locked: LockedLog, gateway_error: GatewayError | None
) -> None:
    if gateway_error is not None:
        record_failed_attempt(
            context,
            locked,
            NotificationError.GATEWAY_REFUSED,
            is_retryable=gateway_error.is_retryable,
        )
    elif locked.log.channel == Channel.PUSH:
        locked.log.is_awaiting_acknowledgement = True
        reschedule_log(locked.log, context.settings.push_acknowledgement_timeout_seconds)
    else:
        record_success(locked)
