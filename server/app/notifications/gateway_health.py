from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, update

from app.core.clock import get_current_time
from app.gateways.protocols import GatewayError
from app.models.enums import Channel
from app.models.notification import GatewayHealth


def increment_failure_count(engine: Engine, channel: Channel, reason: str) -> None:
    failure = {"last_failure_reason": reason, "last_failure_at": get_current_time()}
    with engine.begin() as connection:
        connection.execute(
            insert(GatewayHealth)
            .values(channel=channel, failure_count=1, **failure)
            .on_duplicate_key_update(failure_count=GatewayHealth.failure_count + 1, **failure)
        )


def reset_failure_count(engine: Engine, channel: Channel) -> None:
    with engine.begin() as connection:
        connection.execute(
            update(GatewayHealth)
            .where(col(GatewayHealth.channel) == channel)
            .values(failure_count=0)
        )


@contextmanager
def monitor_gateway(engine: Engine, channel: Channel) -> Iterator[None]:
    """Count the outcome of the enclosed gateway call towards the operator's alert."""
    try:
        yield
    except GatewayError as error:
        increment_failure_count(engine, channel, str(error))
        raise
    reset_failure_count(engine, channel)
