from apscheduler.schedulers.base import BaseScheduler
from sqlalchemy import Engine
from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import open_session
from app.core.dependencies import AppContext
from app.models.account import AuthSession, OtpChallenge, RateLimitCounter

CLEANUP_INTERVAL_MINUTES = 5


def delete_expired_sign_in_rows(engine: Engine) -> None:
    """Delete expired codes, rate limit counters and new owners' sessions."""
    now = get_current_time()
    queries = (
        select(OtpChallenge).where(OtpChallenge.expires_at <= now),
        select(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        select(AuthSession).where(
            col(AuthSession.member_id).is_(None), AuthSession.expires_at <= now
        ),
    )
    with open_session(engine) as session:
        for query in queries:
            # SKIP LOCKED: every worker runs this job, and a sign-in may be renewing the row.
            for row in session.scalars(query.with_for_update(skip_locked=True)).all():
                session.delete(row)
            session.commit()


def schedule_account_jobs(scheduler: BaseScheduler, context: AppContext) -> None:
    scheduler.add_job(
        delete_expired_sign_in_rows,
        "interval",
        args=[context.engine],
        minutes=CLEANUP_INTERVAL_MINUTES,
    )
