import pytest
from sqlmodel import select

from app.accounts.jobs import delete_expired_sign_in_rows
from app.models.account import AuthSession, OtpChallenge, RateLimitCounter
from tests.fixtures.accounts import UNKNOWN_PHONE
from tests.support import get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("no_resend_interval")


@pytest.fixture
def phone(staff):
    return staff.member.phone


def get_incorrect_code(otp_code):
    return f"{(int(otp_code) + 1) % 1_000_000:06}"


def receive_code_and_fail(auth, phone, failure_count):
    otp_code = auth.receive_code(phone)
    for _ in range(failure_count):
        auth.verify_code(phone, get_incorrect_code(otp_code))
    return otp_code


def test_incorrect_code_is_refused(auth, phone):
    response = auth.verify_code(phone, get_incorrect_code(auth.receive_code(phone)))

    assert get_error(response) == (400, "otp_incorrect")


def test_code_of_another_number_is_refused(auth, phone):
    response = auth.verify_code(phone, auth.receive_code(UNKNOWN_PHONE))

    assert get_error(response) == (400, "otp_expired")


def test_fifth_attempt_is_accepted(auth, phone):
    otp_code = receive_code_and_fail(auth, phone, 4)

    assert auth.verify_code(phone, otp_code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_correct_code(auth, phone):
    otp_code = receive_code_and_fail(auth, phone, 5)

    assert get_error(auth.verify_code(phone, otp_code)) == (400, "otp_attempts_exceeded")


def test_concurrent_guesses_get_five_attempts_in_total(auth, phone):
    incorrect_code = get_incorrect_code(auth.receive_code(phone))

    responses = run_concurrently(lambda code: auth.verify_code(phone, code), [incorrect_code] * 9)

    assert sorted(response.json()["errorCode"] for response in responses) == (
        ["otp_attempts_exceeded"] * 4 + ["otp_incorrect"] * 5
    )


def test_new_code_works_after_the_previous_one_ran_out_of_attempts(auth, phone):
    receive_code_and_fail(auth, phone, 5)

    assert auth.try_sign_in(phone).status_code == 200


def test_resend_does_not_reset_the_failure_count_of_the_number(auth, phone):
    receive_code_and_fail(auth, phone, 4)
    receive_code_and_fail(auth, phone, 4)
    otp_code = receive_code_and_fail(auth, phone, 2)

    assert get_error(auth.verify_code(phone, otp_code)) == (429, "rate_limited")


def test_locked_number_gets_no_code(auth, phone, settings):
    settings.otp_hourly_failure_limit = 1
    receive_code_and_fail(auth, phone, 1)

    assert get_error(auth.request_code(phone)) == (429, "rate_limited")


def test_locked_number_signs_in_after_an_hour(auth, phone, settings, advance_expiry_times):
    settings.otp_hourly_failure_limit = 1
    receive_code_and_fail(auth, phone, 1)
    advance_expiry_times(hours=1)

    assert auth.try_sign_in(phone).status_code == 200


def test_code_is_valid_after_nine_minutes(auth, phone, advance_expiry_times):
    otp_code = auth.receive_code(phone)
    advance_expiry_times(minutes=9)

    assert auth.verify_code(phone, otp_code).status_code == 200


def test_code_expires_after_ten_minutes(auth, phone, advance_expiry_times):
    otp_code = auth.receive_code(phone)
    advance_expiry_times(minutes=10)

    assert get_error(auth.verify_code(phone, otp_code)) == (400, "otp_expired")


def test_code_is_accepted_once_even_when_submitted_concurrently(auth, phone):
    otp_code = auth.receive_code(phone)

    responses = run_concurrently(lambda code: auth.verify_code(phone, code), [otp_code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_unknown_number_is_not_invited(auth):
    assert get_error(auth.try_sign_in(UNKNOWN_PHONE)) == (403, "not_invited")


def test_incorrect_code_does_not_reveal_that_a_number_is_unknown(auth):
    response = auth.verify_code(UNKNOWN_PHONE, get_incorrect_code(auth.receive_code(UNKNOWN_PHONE)))

    assert get_error(response) == (400, "otp_incorrect")


def test_uninvited_number_can_reuse_its_code_as_a_new_owner(auth):
    otp_code = auth.receive_code(UNKNOWN_PHONE)
    auth.verify_code(UNKNOWN_PHONE, otp_code)

    assert auth.verify_code(UNKNOWN_PHONE, otp_code, is_new_owner=True).status_code == 200


@pytest.mark.usefixtures("new_owner_token")
@pytest.mark.parametrize("model", [OtpChallenge, RateLimitCounter, AuthSession])
def test_cleanup_deletes_expired_rows(auth, engine, session, advance_expiry_times, model):
    auth.request_code(UNKNOWN_PHONE)
    advance_expiry_times(days=1)

    delete_expired_sign_in_rows(engine)

    assert session.exec(select(model)).all() == []


def test_cleanup_keeps_an_unexpired_code(auth, engine, phone):
    otp_code = auth.receive_code(phone)

    delete_expired_sign_in_rows(engine)

    assert auth.verify_code(phone, otp_code).status_code == 200
