"""The routes that Kannel and WhatsApp call. They are no part of the app's API."""

import hmac
import logging
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request, status
from fastapi.responses import PlainTextResponse
from pydantic import ValidationError

from app.core.database import open_session
from app.core.dependencies import ContextDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.gateways import kannel, whatsapp
from app.notifications.attempts import KANNEL_REPORT_PATH, sign_attempt_id
from app.notifications.reports import apply_failure_report, apply_success_report

WHATSAPP_WEBHOOK_PATH = "/webhooks/whatsapp"

logger = logging.getLogger(__name__)
router = APIRouter(include_in_schema=False)


def verify_secret(parameter_name: str, received: str, expected: str | None) -> None:
    """Raise 403 unless `received` equals `expected`, which is None when it is not configured."""
    if expected is None or not hmac.compare_digest(received.encode(), expected.encode()):
        raise ApiError(
            status.HTTP_403_FORBIDDEN, ErrorCode.FORBIDDEN, f"{parameter_name} is not valid"
        )


@router.get(KANNEL_REPORT_PATH)
def receive_kannel_report(
    attempt_id: Annotated[str, Query(alias="attemptId")],
    signature: str,
    report_type: Annotated[int, Query(alias="type")],
    session: SessionDep,
    context: ContextDep,
) -> None:
    verify_secret("signature", signature, sign_attempt_id(context.settings, attempt_id))
    if report_type == kannel.REPORT_DELIVERED:
        apply_success_report(session, attempt_id=attempt_id)
    elif report_type in (kannel.REPORT_UNDELIVERED, kannel.REPORT_REJECTED):
        logger.warning("sms attempt %s failed with report type %s", attempt_id, report_type)
        # Kannel and the carrier have already retried for as long as the message was valid.
        apply_failure_report(session, context, attempt_id=attempt_id, is_retryable=False)
    session.commit()


@router.get(WHATSAPP_WEBHOOK_PATH, response_class=PlainTextResponse)
def confirm_whatsapp_subscription(
    verify_token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
    context: ContextDep,
) -> str:
    secret = context.settings.whatsapp_verify_token
    verify_secret("hub.verify_token", verify_token, secret.get_secret_value() if secret else None)
    return challenge


async def read_signed_statuses(
    request: Request, context: ContextDep, x_hub_signature_256: Annotated[str, Header()] = ""
) -> list[whatsapp.MessageStatus]:
    body = await request.body()
    expected_signature = None
    if app_secret := context.settings.whatsapp_app_secret:
        digest = hmac.new(app_secret.get_secret_value().encode(), body, "sha256").hexdigest()
        expected_signature = f"sha256={digest}"
    verify_secret("X-Hub-Signature-256", x_hub_signature_256, expected_signature)
    try:
        return whatsapp.parse_statuses(body)
    except ValidationError:
        raise ApiError(
            status.HTTP_422_UNPROCESSABLE_CONTENT,
            ErrorCode.INVALID_REQUEST,
            "body is not a WhatsApp webhook payload",
        ) from None


@router.post(WHATSAPP_WEBHOOK_PATH)
def receive_whatsapp_statuses(
    statuses: Annotated[list[whatsapp.MessageStatus], Depends(read_signed_statuses)],
    context: ContextDep,
) -> None:
    for message_status in statuses:
        attempt_id = message_status.biz_opaque_callback_data
        if attempt_id is None:
            continue
        # One transaction a status: holding the locks of two facilities could deadlock.
        with open_session(context.engine) as session, session.begin():
            if message_status.status in ("delivered", "read"):
                apply_success_report(session, attempt_id=attempt_id)
            elif message_status.status == "failed":
                error_codes = [error.code for error in message_status.errors]
                logger.warning("whatsapp attempt %s failed with codes %s", attempt_id, error_codes)
                is_retryable = any(code in whatsapp.RETRYABLE_ERROR_CODES for code in error_codes)
                apply_failure_report(
                    session, context, attempt_id=attempt_id, is_retryable=is_retryable
                )
