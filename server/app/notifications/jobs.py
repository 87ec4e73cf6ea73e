from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.base import BaseScheduler

from app.core.database import open_session
from app.core.dependencies import AppContext
from app.models.enums import Channel
from app.notifications.alerts import send_gateway_alert
from app.notifications.channels import get_available_channels
from app.notifications.delivery import deliver_next_message
from app.notifications.push import delete_expired_inbox_messages

THREADS_PER_CHANNEL = 6


def deliver_due_messages(scheduler: BaseScheduler, context: AppContext, channel: Channel) -> None:
    while scheduler.running:
        if not deliver_next_message(context, channel):
            return


def purge_inbox(context: AppContext) -> None:
    with open_session(context.engine) as session, session.begin():
        delete_expired_inbox_messages(session)


def schedule_notification_jobs(scheduler: BaseScheduler, context: AppContext) -> None:
    for channel in get_available_channels(context.gateways):
        # Each channel has its own threads, so a slow gateway delays no other channel. While
        # earlier runs are busy, each interval starts one more, up to `max_instances`.
        scheduler.add_executor(ThreadPoolExecutor(THREADS_PER_CHANNEL), alias=channel.value)
        scheduler.add_job(
            deliver_due_messages,
            "interval",
            seconds=context.settings.notification_poll_seconds,
            args=[scheduler, context, channel],
            name=f"deliver_due_messages({channel})",
            executor=channel.value,
            max_instances=THREADS_PER_CHANNEL,
        )
    scheduler.add_job(send_gateway_alert, "interval", minutes=1, args=[context])
    scheduler.add_job(purge_inbox, "interval", hours=1, args=[context])
