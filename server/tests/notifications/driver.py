from datetime import timedelta
from decimal import Decimal
from itertools import count

from sqlmodel import select, update

from app.core.clock import get_current_time
from app.models.customer import Customer
from app.models.enums import Channel, PreferredChannel, Role, Stage, StageEventKind
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.notifications.delivery import deliver_next_message
from app.notifications.queue import NotificationQueue
from app.sync.counter import lock_facility

PHONE = "+919000000163"
OTHER_PHONE = "+919000000164"
READY_TEXT = "Hello Ravi T., your cardamom lot L-0001 is ready for pickup. Dry weight 52 kg."


class NotificationDriver:
    """Sets up one facility's messages and runs their delivery without a scheduler."""

    def __init__(self, context, session, facility, owner, save_row, create_member_client):
        self.context = context
        self.session = session
        self.facility = facility
        self._owner = owner
        self._save_row = save_row
        self._create_member_client = create_member_client
        self._lot_numbers = count(1)

    def update_row(self, row, **fields):
        return self._save_row(row.sqlmodel_update(fields))

    def update_facility(self, **fields):
        self.facility.sqlmodel_update(fields)
        self.session.commit()

    def enable_channels(self, *channels):
        self.update_facility(channels={channel: channel in channels for channel in Channel})

    def create_customer(self, **fields):
        defaults = {"name": "Ravi T.", "phone": PHONE, "preferred_channel": PreferredChannel.SMS}
        return self._save_row(Customer(facility_id=self.facility.id, **defaults | fields))

    def create_lot(self, customer):
        lot = Lot(
            facility_id=self.facility.id,
            code=f"L-{next(self._lot_numbers):04}",
            customer_id=customer.id,
            raw_kg=Decimal("250.000"),
            dry_kg=Decimal("52.000"),
            created_by=self._owner.member.id,
        )
        return self._save_row(lot)

    def register_device(self, customer):
        device = self._create_member_client(
            self.facility, Role.CUSTOMER, customer.id, customer.phone
        )
        device.post("/push/registrations", json={"token": "device-1"}).raise_for_status()
        return device

    def create_event(self, lot, stage, kind=StageEventKind.TRANSITION, **fields):
        event = StageEvent(
            facility_id=self.facility.id,
            lot_id=lot.id,
            kind=kind,
            stage=stage,
            at=get_current_time(),
            by_member_id=self._owner.member.id,
            **fields,
        )
        return self._save_row(event)

    def queue_message(self, lot, stage=Stage.READY, kind=StageEventKind.TRANSITION):
        event = self.create_event(lot, stage, kind)
        customer = self.session.get_one(Customer, lot.customer_id)
        return self._commit_log(self._open_queue().build_stage_log(event, lot, customer))

    def resend_message(self, lot, log_id):
        logs = self.get_logs()
        customer = self.session.get_one(Customer, lot.customer_id)
        return self._commit_log(self._open_queue().build_resend_log(log_id, logs, lot, customer))

    def deliver_due_messages(self):
        while any(deliver_next_message(self.context, channel) for channel in Channel):
            pass

    def expire_delays(self):
        """End every retry delay, lease and acknowledgement timeout. Return the row count."""
        result = self.session.exec(
            update(NotificationLog)
            .where(NotificationLog.due_at.is_not(None))
            .values(due_at=get_current_time() - timedelta(seconds=1))
        )
        self.session.commit()
        return result.rowcount

    def drain_queue(self):
        while self.expire_delays():
            self.deliver_due_messages()

    def get_logs(self):
        return self.session.exec(
            select(NotificationLog)
            .order_by(NotificationLog.message_sequence, NotificationLog.delivery_index)
            .execution_options(populate_existing=True)
        ).all()

    def get_outcomes(self):
        """Return `(channel, error or status)` for each row, in the order that devices use."""
        return [(log.channel, log.error or log.status) for log in self.get_logs()]

    def _open_queue(self):
        counter = lock_facility(self.session, self.facility.id)
        return NotificationQueue(self.session, counter, self.facility, self.context.gateways)

    def _commit_log(self, log):
        if log is not None:
            self.session.add(log)
        self.session.commit()
        return log
