"""Sends and checks sign-in codes.

Both lock the number's failure counter first, which serialises all requests for one number.
"""

import logging
import secrets
from datetime import timedelta

from fastapi import status
from passlib.hash import pbkdf2_sha256
from sqlmodel import Session

from app.accounts.memberships import is_phone_invited
from app.accounts.rate_limits import RateLimit, lock_counter, refund_event, require_capacity
from app.accounts.schemas import CodeResponse
from app.core.clock import get_current_time
from app.core.dependencies import AppContext
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.gateways.protocols import GatewayError, SmsMessage
from app.models.account import OtpChallenge
from app.models.enums import Channel
from app.notifications.gateway_health import monitor_gateway

OTP_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5

logger = logging.getLogger(__name__)


def require_allowed_country(settings: Settings, phone: str) -> None:
    if not phone.startswith(settings.allowed_phone_prefixes):
        raise ApiError(
            status.HTTP_422_UNPROCESSABLE_CONTENT,
            ErrorCode.COUNTRY_NOT_SUPPORTED,
            f"phone must start with one of: {', '.join(settings.allowed_phone_prefixes)}",
        )


def get_failure_limit(settings: Settings, phone: str) -> RateLimit:
    return RateLimit("incorrect codes per phone", phone, settings.otp_hourly_failure_limit)


def get_phone_limits(settings: Settings, phone: str) -> list[RateLimit]:
    resend_interval = timedelta(seconds=settings.otp_resend_interval_seconds)
    return [
        RateLimit("code resends", phone, 1, resend_interval),
        RateLimit("codes per phone", phone, settings.otp_hourly_limit_per_phone),
    ]


def count_code_request(
    session: Session, settings: Settings, *, phone: str, client_address: str
) -> None:
    require_capacity(session, get_failure_limit(settings, phone))
    limits = [
        *get_phone_limits(settings, phone),
        RateLimit("codes per address", client_address, settings.otp_hourly_limit_per_address),
    ]
    # A request that one limit refuses does not count against the others.
    counters = [require_capacity(session, limit) for limit in limits]
    for counter in counters:
        counter.event_count += 1


def reserve_unknown_phone_sms(session: Session, settings: Settings) -> bool:
    limit = RateLimit("codes for unknown phones", "", settings.otp_hourly_limit_for_unknown_phones)
    counter = lock_counter(session, limit)
    if counter.event_count >= limit.max_count:
        logger.warning("Code not sent: OTP_HOURLY_LIMIT_FOR_UNKNOWN_PHONES=%d", limit.max_count)
        return False
    counter.event_count += 1
    return True


def create_otp_challenge(session: Session, phone: str) -> str:
    """Replace the challenge of `phone` and return its code."""
    otp_code = f"{secrets.randbelow(1_000_000):06}"
    session.merge(
        OtpChallenge(
            phone=phone,
            code_hash=pbkdf2_sha256.hash(otp_code),
            failure_count=0,
            expires_at=get_current_time() + timedelta(minutes=OTP_LIFETIME_MINUTES),
        )
    )
    return otp_code


def send_otp_code(
    session: Session, context: AppContext, *, phone: str, client_address: str
) -> CodeResponse:
    settings = context.settings
    require_allowed_country(settings, phone)
    count_code_request(session, settings, phone=phone, client_address=client_address)
    # Past the limit for unknown numbers only the SMS is skipped: a 429 would identify them.
    should_send = is_phone_invited(session, phone) or reserve_unknown_phone_sms(session, settings)
    otp_code = create_otp_challenge(session, phone)
    session.commit()

    if should_send:
        text = (
            f"{otp_code} is your Elakka sign-in code. "
            f"It is valid for {OTP_LIFETIME_MINUTES} minutes. Do not share it."
        )
        try:
            with monitor_gateway(context.engine, Channel.SMS):
                context.gateways.sms.send_sms(SmsMessage(phone, text, OTP_LIFETIME_MINUTES))
        except GatewayError as error:
            logger.warning("SMS gateway refused a sign-in code: %s", error)
            for limit in get_phone_limits(settings, phone):
                refund_event(session, limit)
            session.commit()
            raise ApiError(
                status.HTTP_503_SERVICE_UNAVAILABLE,
                ErrorCode.SMS_UNAVAILABLE,
                "SMS gateway did not accept the message",
            ) from error
    return CodeResponse(
        expires_in_seconds=OTP_LIFETIME_MINUTES * 60,
        resend_after_seconds=settings.otp_resend_interval_seconds,
    )


def check_otp_code(
    session: Session, settings: Settings, *, phone: str, otp_code: str
) -> OtpChallenge:
    """Return the challenge that `otp_code` answers. The caller deletes it to consume the code."""
    failure_counter = require_capacity(session, get_failure_limit(settings, phone))
    challenge = session.get(OtpChallenge, phone, with_for_update=True)
    if challenge is None or challenge.expires_at <= get_current_time():
        error_code, detail = ErrorCode.OTP_EXPIRED, "phone has no unexpired code"
    elif challenge.failure_count >= MAX_ATTEMPTS_PER_CODE:
        error_code, detail = ErrorCode.OTP_ATTEMPTS_EXCEEDED, "code has no attempts left"
    elif pbkdf2_sha256.verify(otp_code, challenge.code_hash):
        return challenge
    else:
        challenge.failure_count += 1
        failure_counter.event_count += 1
        error_code, detail = ErrorCode.OTP_INCORRECT, "otpCode is incorrect"
    session.commit()
    raise ApiError(status.HTTP_400_BAD_REQUEST, error_code, detail)
