"""Fixed-window limits on sign-in. The counters are rows, so every worker sees the same counts."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from app.core.clock import get_current_time
from app.core.errors import RateLimitError
from app.models.account import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta = timedelta(hours=1)

    @property
    def key(self) -> str:
        return hashlib.sha256(f"{self.name}:{self.subject}".encode()).hexdigest()


def lock_counter(session: Session, limit: RateLimit) -> RateLimitCounter:
    """Return the counter of the current window, locked until the transaction ends."""
    now = get_current_time()
    session.exec(
        insert(RateLimitCounter)
        .values(key=limit.key, event_count=0, expires_at=now)
        .on_duplicate_key_update(key=limit.key)
    )
    counter = session.get_one(RateLimitCounter, limit.key, populate_existing=True)
    if counter.event_count == 0 or counter.expires_at <= get_current_time():
        counter.event_count = 0
        counter.expires_at = now + limit.window
    return counter


def require_capacity(session: Session, limit: RateLimit) -> RateLimitCounter:
    """Return the locked counter of `limit`, or end the transaction and raise if it is full."""
    counter = lock_counter(session, limit)
    if counter.event_count >= limit.max_count:
        # Rolling back a counter's insert would deadlock the requests that wait for its lock.
        session.commit()
        remaining_time = counter.expires_at - get_current_time()
        raise RateLimitError(limit.name, math.ceil(remaining_time.total_seconds()))
    return counter


def refund_event(session: Session, limit: RateLimit) -> None:
    counter = lock_counter(session, limit)
    counter.event_count = max(0, counter.event_count - 1)
