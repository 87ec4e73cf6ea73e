"""Emails the operator when a gateway keeps failing."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from sqlmodel import Session, select

from app.core.clock import get_current_time
from app.core.database import open_session
from app.core.dependencies import AppContext
from app.core.settings import Settings
from app.models.notification import GatewayHealth

# More than the three attempts of one message, so that one bad number raises no alert.
ALERT_FAILURE_COUNT = 5
ALERT_INTERVAL = timedelta(hours=1)
SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


def claim_failing_gateways(session: Session) -> list[GatewayHealth]:
    """Mark and return the gateways to report. The row locks let only one worker have them."""
    now = get_current_time()
    rows = session.exec(select(GatewayHealth).with_for_update()).all()
    if any(row.alerted_at and now - row.alerted_at < ALERT_INTERVAL for row in rows):
        return []
    failing_rows = [
        row
        for row in rows
        if row.failure_count >= ALERT_FAILURE_COUNT
        and (row.alerted_at is None or row.last_failure_at > row.alerted_at)
    ]
    for row in failing_rows:
        row.alerted_at = now
    return failing_rows


def build_alert_email(settings: Settings, failing_rows: Sequence[GatewayHealth]) -> EmailMessage:
    email = EmailMessage()
    email["From"] = settings.smtp_sender
    email["To"] = settings.operator_email
    email["Date"] = formatdate()
    email["Message-ID"] = make_msgid(domain=settings.smtp_host)
    email["Subject"] = f"Elakka gateway failing: {', '.join(row.channel for row in failing_rows)}"
    paragraphs = [
        f"The {row.channel} gateway has failed {row.failure_count} consecutive calls.\n"
        f"Last failure, at {row.last_failure_at:%Y-%m-%d %H:%M} UTC: {row.last_failure_reason}"
        for row in failing_rows
    ]
    email.set_content("\n\n".join([*paragraphs, "See Troubleshooting in docs/notifications.md."]))
    return email


def send_email(settings: Settings, email: EmailMessage) -> None:
    asyncio.run(
        aiosmtplib.send(
            email,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )


def send_gateway_alert(context: AppContext) -> None:
    if context.settings.smtp_host is None:
        return
    with open_session(context.engine) as session:
        failing_rows = claim_failing_gateways(session)
        session.commit()
        if not failing_rows:
            return
        try:
            send_email(context.settings, build_alert_email(context.settings, failing_rows))
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("alert email was not sent and will be retried: %r", error)
            for row in failing_rows:
                row.alerted_at = None
            session.commit()
