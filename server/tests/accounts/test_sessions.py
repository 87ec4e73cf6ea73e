import pytest
from jose import jwt

from app.models.enums import Role
from tests.support import create_headers, get_error

pytestmark = pytest.mark.usefixtures("no_resend_interval")


@pytest.fixture
def second_member(staff, create_facility, create_member_client):
    """The membership that the staff member's number has in another facility."""
    facility = create_facility("Hill Top Dryers")
    return create_member_client(facility, Role.STAFF, phone=staff.member.phone).member


def test_request_without_a_token_is_refused(client):
    assert get_error(client.get("/auth/memberships")) == (401, "session_expired")


def test_token_signed_with_another_secret_is_refused(auth, staff):
    token = jwt.encode(jwt.get_unverified_claims(staff.token), "another secret")

    assert get_error(auth.list_memberships(token)) == (401, "session_expired")


def test_token_without_an_expiry_is_refused(auth, staff, settings):
    claims = {"sub": jwt.get_unverified_claims(staff.token)["sub"]}
    token = jwt.encode(claims, settings.token_secret.get_secret_value())

    assert get_error(auth.list_memberships(token)) == (401, "session_expired")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_session_lasts_90_days(auth, staff, advance_expiry_times, age_days, expected_status):
    token = auth.sign_in(staff.member.phone)["token"]

    advance_expiry_times(days=age_days)

    assert auth.list_memberships(token).status_code == expected_status


@pytest.mark.parametrize("path", ["/sync/pull", "/members", "/auth/memberships"])
def test_new_owner_token_reads_nothing(client, new_owner_token, path):
    assert client.get(path, headers=create_headers(new_owner_token)).status_code == 401


def test_switch_returns_a_token_for_the_other_facility(auth, client, staff, second_member):
    token = auth.switch_member(staff.token, second_member.id).json()["token"]

    changes = client.get("/sync/pull", headers=create_headers(token)).json()["changes"]

    assert [facility["name"] for facility in changes["facilities"]] == ["Hill Top Dryers"]


def test_repeated_switch_returns_the_same_session(auth, staff, second_member):
    first_response = auth.switch_member(staff.token, second_member.id).raise_for_status()

    assert auth.switch_member(staff.token, second_member.id).json() == first_response.json()


def test_switch_does_not_extend_the_sign_in(auth, staff, second_member):
    first_token = auth.sign_in(staff.member.phone)["token"]

    second_token = auth.switch_member(first_token, second_member.id).json()["token"]

    expected_expiry = jwt.get_unverified_claims(first_token)["exp"]
    assert jwt.get_unverified_claims(second_token)["exp"] == expected_expiry


def test_new_owner_token_cannot_switch_to_an_existing_membership(auth, staff):
    token = auth.sign_in(staff.member.phone, is_new_owner=True)["token"]

    assert get_error(auth.switch_member(token, staff.member.id)) == (401, "session_expired")


def test_switch_to_the_member_of_another_number_is_refused(auth, staff, owner):
    assert get_error(auth.switch_member(staff.token, owner.member.id)) == (404, "not_found")


def test_switch_to_a_removed_membership_is_refused(auth, owner, staff, second_member):
    token = auth.switch_member(staff.token, second_member.id).json()["token"]
    owner.request("DELETE", f"/members/{staff.member.id}")

    assert get_error(auth.switch_member(token, staff.member.id)) == (404, "not_found")


def test_revoked_token_cannot_switch(auth, owner, staff, second_member):
    owner.post(f"/members/{staff.member.id}/sign-out")

    assert get_error(auth.switch_member(staff.token, second_member.id)) == (401, "session_revoked")


def test_revoked_device_cannot_return_from_another_facility(auth, owner, staff, second_member):
    token = auth.switch_member(staff.token, second_member.id).json()["token"]
    owner.post(f"/members/{staff.member.id}/sign-out")

    assert get_error(auth.switch_member(token, staff.member.id)) == (403, "sign_in_required")


def test_sign_out_ends_the_session(auth, staff):
    auth.sign_out(staff.token)

    assert get_error(auth.list_memberships(staff.token)) == (401, "session_expired")


def test_sign_out_ends_the_session_from_before_a_switch(auth, staff, second_member):
    auth.sign_out(auth.switch_member(staff.token, second_member.id).json()["token"])

    assert get_error(auth.list_memberships(staff.token)) == (401, "session_expired")


def test_sign_out_leaves_other_devices_signed_in(auth, staff):
    auth.sign_out(auth.sign_in(staff.member.phone, device_id="second")["token"])

    assert auth.list_memberships(staff.token).status_code == 200
