from apscheduler.schedulers.base import BaseScheduler

from app.core.dependencies import AppContext
from app.sync.purge import purge_applied_items, purge_deleted_rows


def schedule_sync_jobs(scheduler: BaseScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_deleted_rows, "interval", hours=1, args=[context])
    scheduler.add_job(purge_applied_items, "interval", hours=1, args=[context])
