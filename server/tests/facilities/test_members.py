import pytest

from app.models.enums import Role
from tests.support import get_error, run_concurrently

INVITE = {"name": "Biju", "phone": "+919000000102", "role": "staff"}
MEMBER_ROUTES = [
    ("PATCH", "/members/{}"),
    ("DELETE", "/members/{}"),
    ("POST", "/members/{}/sign-out"),
]
ALL_ROUTES = [("GET", "/members"), ("POST", "/members"), *MEMBER_ROUTES]


def invite_member(caller, **fields):
    return caller.post("/members", json={**INVITE, **fields})


def update_member(caller, target, **fields):
    return caller.request("PATCH", f"/members/{target.member.id}", json=fields)


def remove_member(caller, target):
    return caller.request("DELETE", f"/members/{target.member.id}")


def sign_out_member(caller, target):
    return caller.post(f"/members/{target.member.id}/sign-out")


def get_members_by_name(caller):
    return {member["name"]: member for member in caller.get("/members").json()}


@pytest.mark.parametrize(("method", "path"), ALL_ROUTES)
def test_route_needs_a_token(client, staff, method, path):
    assert client.request(method, path.format(staff.member.id), json=INVITE).status_code == 401


@pytest.mark.parametrize("role", [Role.STAFF, Role.CUSTOMER])
@pytest.mark.parametrize(("method", "path"), ALL_ROUTES)
def test_route_needs_an_owner(facility, create_member_client, role, method, path):
    caller = create_member_client(facility, role)

    response = caller.request(method, path.format(caller.member.id), json=INVITE)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
def test_member_of_another_facility_is_not_found(other_owner, staff, method, path):
    response = other_owner.request(method, path.format(staff.member.id), json=INVITE)

    assert get_error(response) == (404, "not_found")


def test_customer_cannot_be_promoted(owner, facility, create_member_client):
    customer = create_member_client(facility, Role.CUSTOMER)

    assert get_error(update_member(owner, customer, role="owner")) == (404, "not_found")


@pytest.mark.usefixtures("staff", "other_owner")
def test_list_has_only_the_owners_and_staff_of_the_facility(owner, facility, create_member_client):
    create_member_client(facility, Role.CUSTOMER)

    assert sorted(member["name"] for member in owner.get("/members").json()) == ["Owner", "Staff"]


def test_last_sync_outlasts_a_sign_out(auth, owner, staff):
    staff.get("/sync/pull")
    auth.sign_out(staff.token)

    assert get_members_by_name(owner)["Staff"]["lastSyncedAt"] is not None


def test_invite_is_pending(owner):
    member = invite_member(owner).json()

    assert member == {**INVITE, "id": member["id"], "status": "pending", "lastSyncedAt": None}


def test_first_sign_in_activates_the_invite(auth, owner):
    invite_member(owner)

    auth.sign_in(INVITE["phone"])

    assert get_members_by_name(owner)["Biju"]["status"] == "active"


def test_second_invite_of_a_number_is_refused(owner):
    invite_member(owner)

    assert get_error(invite_member(owner, role="owner")) == (409, "member_exists")


def test_concurrent_invites_create_one_member(owner):
    responses = run_concurrently(invite_member, [owner] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_customer_of_the_facility_can_be_invited_as_staff(auth, owner, invited_customer):
    auth.sign_in(invited_customer.phone)

    assert invite_member(owner, phone=invited_customer.phone).status_code == 201


def test_invite_with_the_customer_role_is_refused(owner):
    assert get_error(invite_member(owner, role="customer")) == (422, "invalid_request")


def test_invite_of_a_number_that_cannot_get_a_code_is_refused(owner):
    assert get_error(invite_member(owner, phone="+447700900123")) == (422, "country_not_supported")


def test_rename_reaches_other_devices(owner, staff):
    cursor = staff.get("/sync/pull").json()["cursor"]

    update_member(owner, staff, name="ബിജു")

    (row,) = staff.get("/sync/pull", params={"since": cursor}).json()["changes"]["members"]
    assert (row["name"], row["role"]) == ("ബിജു", "staff")


def test_promotion_applies_to_the_existing_token(owner, staff):
    update_member(owner, staff, role="owner")

    assert staff.get("/members").status_code == 200


def test_removed_member_is_refused_at_once(owner, staff):
    remove_member(owner, staff)

    assert get_error(staff.get("/sync/pull")) == (401, "member_removed")


def test_removed_member_leaves_the_list(owner, staff):
    remove_member(owner, staff)

    assert list(get_members_by_name(owner)) == ["Owner"]


def test_removed_member_cannot_sign_in(auth, owner, staff):
    remove_member(owner, staff)

    assert get_error(auth.try_sign_in(staff.member.phone)) == (403, "not_invited")


def test_new_invite_reactivates_the_same_member(auth, owner, staff):
    remove_member(owner, staff)

    invite_member(owner, phone=staff.member.phone)

    assert auth.sign_in(staff.member.phone)["member"]["id"] == staff.member.id


def test_new_invite_does_not_revive_an_old_token(owner, staff):
    remove_member(owner, staff)

    invite_member(owner, phone=staff.member.phone)

    assert get_error(staff.get("/sync/pull")) == (401, "session_revoked")


def test_last_owner_cannot_be_removed(owner):
    assert get_error(remove_member(owner, owner)) == (409, "last_owner")


def test_last_owner_cannot_become_staff(owner):
    assert get_error(update_member(owner, owner, role="staff")) == (409, "last_owner")


def test_pending_owner_does_not_replace_the_last_owner(owner):
    invite_member(owner, role="owner")

    assert get_error(remove_member(owner, owner)) == (409, "last_owner")


def test_owner_can_leave_when_another_remains(owner, facility, create_member_client):
    create_member_client(facility, Role.OWNER)

    assert remove_member(owner, owner).status_code == 204


def test_two_owners_cannot_remove_each_other(owner, facility, create_member_client):
    second_owner = create_member_client(facility, Role.OWNER)

    responses = run_concurrently(
        lambda pair: remove_member(*pair), [(owner, second_owner), (second_owner, owner)]
    )

    assert sorted(response.is_success for response in responses) == [False, True]


def test_sign_out_revokes_the_lost_device(owner, staff):
    sign_out_member(owner, staff)

    assert get_error(staff.get("/sync/pull")) == (401, "session_revoked")


def test_signed_out_member_can_sign_in_on_a_new_device(auth, owner, staff):
    sign_out_member(owner, staff)

    token = auth.sign_in(staff.member.phone)["token"]

    assert auth.list_memberships(token).status_code == 200


def test_owner_signs_out_their_lost_device_and_keeps_the_current_one(auth, owner):
    lost_token = auth.sign_in(owner.member.phone)["token"]

    sign_out_member(owner, owner)

    assert get_error(auth.list_memberships(lost_token)) == (401, "session_revoked")
    assert auth.list_memberships(owner.token).status_code == 200
