"""One call of a gateway, and the identifiers that its callbacks carry."""

import hmac
import re
from dataclasses import dataclass

from app.core.database import open_session
from app.core.dependencies import AppContext
from app.core.field_types import UUID_PATTERN
from app.core.settings import Settings
from app.gateways.kannel import REPORT_PLACEHOLDER
from app.gateways.protocols import SmsMessage, WhatsAppMessage
from app.models.enums import Channel, Language, Stage

KANNEL_REPORT_PATH = "/webhooks/kannel"


@dataclass(frozen=True)
class Attempt:
    """What a gateway call needs, read under the facility lock and used after its release."""

    log_id: str
    number: int
    channel: Channel
    phone: str
    push_member_id: str | None
    title: str
    text: str
    stage: Stage
    language: Language
    whatsapp_parameters: list[str]

    @property
    def id(self) -> str:
        return format_attempt_id(self.log_id, self.number)


def format_attempt_id(log_id: str, attempt_number: int) -> str:
    return f"{log_id}.{attempt_number}"


def extract_log_id(attempt_id: str) -> str | None:
    """Return None for callback data that another system chose."""
    log_id = attempt_id.partition(".")[0]
    return log_id if re.fullmatch(UUID_PATTERN, log_id) else None


def sign_attempt_id(settings: Settings, attempt_id: str) -> str:
    """Kannel does not sign its reports, so each report URL carries a secret of its own."""
    key = settings.token_secret.get_secret_value().encode()
    return hmac.new(key, f"kannel-report:{attempt_id}".encode(), "sha256").hexdigest()


def build_report_url(settings: Settings, attempt_id: str) -> str | None:
    if settings.kannel_report_base_url is None:
        return None
    # Not `urlencode`, which would escape the placeholder.
    return (
        f"{str(settings.kannel_report_base_url).rstrip('/')}{KANNEL_REPORT_PATH}"
        f"?attemptId={attempt_id}&signature={sign_attempt_id(settings, attempt_id)}"
        f"&type={REPORT_PLACEHOLDER}"
    )


def call_gateway(context: AppContext, attempt: Attempt) -> None:
    """Hand the message to the gateway of `attempt.channel`, or raise `GatewayError`."""
    gateways, settings = context.gateways, context.settings
    if attempt.channel == Channel.SMS:
        report_url = build_report_url(settings, attempt.id)
        gateways.sms.send_sms(
            SmsMessage(attempt.phone, attempt.text, settings.sms_validity_minutes, report_url)
        )
    elif attempt.channel == Channel.WHATSAPP and gateways.whatsapp:
        gateways.whatsapp.send_template(
            WhatsAppMessage(
                phone=attempt.phone,
                stage=attempt.stage,
                language=attempt.language,
                parameters=attempt.whatsapp_parameters,
                attempt_id=attempt.id,
            )
        )
    elif attempt.channel == Channel.PUSH and gateways.push and attempt.push_member_id:
        with open_session(context.engine) as session:
            gateways.push.send(
                attempt.push_member_id,
                attempt.title,
                attempt.text,
                session=session,
                log_id=attempt.log_id,
            )
    else:
        raise ValueError(f"channel {attempt.channel} is not usable for attempt {attempt.id}")
