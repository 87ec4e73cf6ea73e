from apscheduler.schedulers.base import BaseScheduler

from app.core.dependencies import AppContext


def schedule_account_jobs(scheduler: BaseScheduler, context: AppContext) -> None:
    """Register this package's periodic jobs."""
