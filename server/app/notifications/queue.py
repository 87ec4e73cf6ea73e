"""Queues and cancels messages inside a transaction that holds the facility lock."""

from collections.abc import Iterable

from sqlmodel import Session, select

from app.core.clock import get_current_time
from app.gateways.protocols import Gateways
from app.lots.rules import NOTIFYING_STAGES
from app.models.customer import Customer
from app.models.enums import Channel, NotificationError, NotificationStatus, Stage, StageEventKind
from app.models.facility import Facility
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.models.sync import FacilityCounter
from app.notifications.channels import ChannelSelector, accepts_messages
from app.notifications.logs import delete_inbox_messages, finish_log
from app.notifications.templates import render_message


class NotificationQueue:
    """Builds the stamped log rows of one transaction. The caller inserts them."""

    def __init__(
        self, session: Session, counter: FacilityCounter, facility: Facility, gateways: Gateways
    ) -> None:
        self._counter = counter
        self._facility = facility
        self._channel_selector = ChannelSelector(session, facility, gateways)

    def build_stage_log(
        self, event: StageEvent, lot: Lot, customer: Customer
    ) -> NotificationLog | None:
        """Return the first row of the message for `event`, or None if it sends no message.

        `lot` must already have its final code and the dry weight that `event` gives it.
        """
        if event.kind != StageEventKind.TRANSITION or event.stage not in NOTIFYING_STAGES:
            return None
        log = self._build_log(event.id, event.stage, lot, customer)
        if log is not None:
            log.message_sequence = log.change_sequence
        return log

    def build_resend_log(
        self, log_id: str, message_logs: Iterable[NotificationLog], lot: Lot, customer: Customer
    ) -> NotificationLog | None:
        """Return a new row with `log_id`, or None unless the newest of `message_logs` failed.

        `message_logs` are the rows of one stage event. Channel and text are chosen afresh.
        """
        newest_log = max(message_logs, key=lambda log: log.delivery_index, default=None)
        if newest_log is None or newest_log.status != NotificationStatus.FAILED:
            return None
        log = self._build_log(newest_log.stage_event_id, newest_log.stage, lot, customer)
        if log is not None:
            log.id = log_id
            log.message_sequence = newest_log.message_sequence
            log.delivery_index = newest_log.delivery_index + 1
        return log

    def _build_log(
        self, stage_event_id: str, stage: Stage, lot: Lot, customer: Customer
    ) -> NotificationLog | None:
        if not accepts_messages(customer) or not any(self._facility.channels.values()):
            return None
        channel = self._channel_selector.choose_first_channel(customer)
        now = get_current_time()
        log = NotificationLog(
            facility_id=self._facility.id,
            lot_id=lot.id,
            customer_id=customer.id,
            stage_event_id=stage_event_id,
            stage=stage,
            message_sequence=0,
            channel=channel or Channel(customer.preferred_channel),
            text=render_message(self._facility, lot, customer, stage),
            at=now,
            due_at=now,
        )
        if channel is None:
            finish_log(self._counter, log, NotificationError.NO_USABLE_CHANNEL)
        else:
            self._counter.stamp_row(log)
        return log


def scrub_customer_messages(session: Session, counter: FacilityCounter, customer_id: str) -> None:
    """Erase the text of every message to `customer_id` and cancel the queued ones."""
    logs = session.exec(
        select(NotificationLog).where(NotificationLog.customer_id == customer_id)
    ).all()
    delete_inbox_messages(session, logs)
    for log in logs:
        log.text = None
        if log.status == NotificationStatus.QUEUED:
            finish_log(counter, log, NotificationError.CANCELLED)
        else:
            counter.stamp_row(log)
