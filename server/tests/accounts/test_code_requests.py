import re

import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from app.models.account import OtpChallenge
from dev.server.fake_gateways import GatewayMode
from tests.fixtures.accounts import UNKNOWN_PHONE, AuthApi
from tests.support import get_error, run_concurrently

OTHER_UNKNOWN_PHONE = "+919000000002"


def test_sms_holds_a_six_digit_code(auth, sms_gateway):
    auth.request_code(UNKNOWN_PHONE)

    (message,) = sms_gateway.messages
    assert re.match(r"[0-9]{6} is your Elakka sign-in code", message.text)


def test_sms_is_not_delivered_after_the_code_expires(auth, sms_gateway):
    auth.request_code(UNKNOWN_PHONE)

    assert sms_gateway.messages[0].validity_minutes == 10


def test_code_is_stored_as_a_hash(auth, session):
    auth.request_code(UNKNOWN_PHONE)

    assert session.get_one(OtpChallenge, UNKNOWN_PHONE).code_hash.startswith("$pbkdf2-sha256$")


def test_known_and_unknown_numbers_get_the_same_response(auth, owner):
    responses = [auth.request_code(phone) for phone in (owner.member.phone, UNKNOWN_PHONE)]

    expected = {"expiresInSeconds": 600, "resendAfterSeconds": 60}
    assert [response.json() for response in responses] == [expected, expected]


def test_number_outside_the_allowed_countries_is_refused(auth):
    assert get_error(auth.request_code("+447700900123")) == (422, "country_not_supported")


@pytest.mark.parametrize("phone", ["9000000163", "+91 90000 00163", "+919000000163\n", "+91", None])
def test_number_that_is_not_e164_is_refused(auth, phone):
    assert get_error(auth.request_code(phone)) == (422, "invalid_request")


def test_second_code_within_a_minute_is_refused_with_the_remaining_time(auth):
    auth.request_code(UNKNOWN_PHONE)

    response = auth.request_code(UNKNOWN_PHONE)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) in range(1, 61)


def test_sixth_code_within_an_hour_is_refused(auth, advance_expiry_times):
    status_codes = []
    for _ in range(6):
        status_codes.append(auth.request_code(UNKNOWN_PHONE).status_code)
        advance_expiry_times(minutes=1)

    assert status_codes == [200] * 5 + [429]


def test_refused_requests_do_not_count_against_the_hourly_limit(auth, advance_expiry_times):
    for _ in range(6):
        auth.request_code(UNKNOWN_PHONE)
    advance_expiry_times(minutes=1)

    assert auth.request_code(UNKNOWN_PHONE).status_code == 200


def test_concurrent_requests_for_one_number_send_one_code(auth):
    responses = run_concurrently(auth.request_code, [UNKNOWN_PHONE] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [429] * 7


def test_limit_holds_across_workers(auth, settings, gateways):
    auth.request_code(UNKNOWN_PHONE)

    with TestClient(create_app(settings, gateways)) as second_worker:
        response = AuthApi(second_worker, gateways.sms).request_code(UNKNOWN_PHONE)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_address_limit_counts_each_subscriber(
    app, settings, first_address, second_address, expected_status
):
    settings.otp_hourly_limit_per_address = 1
    TestClient(app, client=(first_address, 1)).post("/auth/code", json={"phone": UNKNOWN_PHONE})

    second_client = TestClient(app, client=(second_address, 1))
    response = second_client.post("/auth/code", json={"phone": OTHER_UNKNOWN_PHONE})

    assert response.status_code == expected_status


class TestPastTheLimitForUnknownNumbers:
    @pytest.fixture(autouse=True)
    def exhaust_limit(self, auth, settings, sms_gateway):
        settings.otp_hourly_limit_for_unknown_phones = 1
        auth.request_code(UNKNOWN_PHONE)
        sms_gateway.messages.clear()

    def test_unknown_number_gets_the_usual_response_and_no_sms(self, auth, sms_gateway):
        response = auth.request_code(OTHER_UNKNOWN_PHONE)

        assert (response.status_code, sms_gateway.messages) == (200, [])

    def test_member_still_signs_in(self, auth, staff):
        assert auth.try_sign_in(staff.member.phone).status_code == 200

    def test_customer_still_signs_in(self, auth, invited_customer):
        assert auth.try_sign_in(invited_customer.phone).status_code == 200


def test_gateway_refusal_is_reported(auth, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)

    assert get_error(auth.request_code(UNKNOWN_PHONE)) == (503, "sms_unavailable")


def test_gateway_refusals_do_not_count_against_the_number(auth, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    for _ in range(5):
        auth.request_code(UNKNOWN_PHONE)
    sms_gateway.set_mode(GatewayMode.NORMAL)

    assert auth.request_code(UNKNOWN_PHONE).status_code == 200
