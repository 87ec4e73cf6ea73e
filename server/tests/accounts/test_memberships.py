import pytest

from app.accounts.device_suffixes import format_device_suffix
from app.models.customer import Customer
from app.models.enums import Role
from app.models.facility import Member
from tests.fixtures.accounts import UNKNOWN_PHONE
from tests.fixtures.sync_items import build_edit
from tests.support import get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("no_resend_interval")


def test_sign_in_returns_the_membership(auth, staff, facility):
    assert auth.sign_in(staff.member.phone)["member"] == {
        "id": staff.member.id,
        "facilityId": facility.id,
        "facilityName": "Green Valley Dryers",
        "facilityPlace": "Vandanmedu",
        "authUserId": staff.member.auth_user_id,
        "name": "Staff",
        "phone": staff.member.phone,
        "role": "staff",
        "customerId": None,
        "active": True,
    }


def test_customer_signs_in_with_the_number_on_the_customer_record(auth, invited_customer):
    member = auth.sign_in(invited_customer.phone)["member"]

    assert (member["role"], member["customerId"]) == ("customer", invited_customer.id)


def test_customer_keeps_one_membership_across_sign_ins(auth, invited_customer):
    first_member = auth.sign_in(invited_customer.phone)["member"]

    assert auth.sign_in(invited_customer.phone)["memberships"] == [first_member]


def test_customer_membership_follows_a_rename(auth, invited_customer, save_row):
    token = auth.sign_in(invited_customer.phone)["token"]

    save_row(invited_customer.sqlmodel_update({"name": "രവി"}))

    assert auth.list_memberships(token).json()[0]["name"] == "രവി"


@pytest.mark.parametrize(
    "change", [{"phone": UNKNOWN_PHONE}, {"deleted": True}, {"anonymised": True}], ids=str
)
def test_former_customer_number_is_not_invited(auth, invited_customer, save_row, change):
    former_phone = invited_customer.phone
    auth.sign_in(former_phone)

    save_row(invited_customer.sqlmodel_update(change))

    assert get_error(auth.try_sign_in(former_phone)) == (403, "not_invited")


class TestAfterACustomerLinkEnded:
    @pytest.fixture(autouse=True)
    def former_session(self, no_resend_interval, auth, invited_customer, session, save_row):
        former_session = auth.sign_in(invited_customer.phone)
        member = session.get_one(Member, former_session["member"]["id"])
        save_row(member.sqlmodel_update({"active": False}))
        return former_session

    def test_matching_number_gets_the_same_member_again(
        self, auth, invited_customer, former_session
    ):
        assert auth.sign_in(invited_customer.phone)["member"] == former_session["member"]

    def test_sign_in_with_the_new_number_does_not_revive_the_old_token(
        self, auth, invited_customer, save_row, former_session
    ):
        save_row(invited_customer.sqlmodel_update({"phone": UNKNOWN_PHONE}))

        auth.sign_in(UNKNOWN_PHONE)

        assert get_error(auth.list_memberships(former_session["token"])) == (401, "member_removed")


def test_customer_signs_in_after_the_number_is_changed_back(auth, invited_customer, owner_device):
    auth.sign_in(invited_customer.phone)
    for phone in (UNKNOWN_PHONE, invited_customer.phone):
        owner_device.apply_items(build_edit("customers", invited_customer.id, phone=phone))

    token = auth.sign_in(invited_customer.phone)["token"]

    assert auth.list_memberships(token).status_code == 200


def test_relatives_who_share_a_number_get_one_membership_each(auth, invited_customer, save_row):
    phone = invited_customer.phone
    save_row(Customer(facility_id=invited_customer.facility_id, name="Suma T.", phone=phone))

    memberships = auth.sign_in(phone)["memberships"]

    assert sorted(membership["name"] for membership in memberships) == ["Ravi T.", "Suma T."]


def test_token_is_for_the_most_privileged_membership(
    auth, invited_customer, create_facility, create_member_client
):
    auth.sign_in(invited_customer.phone)
    for role in (Role.STAFF, Role.OWNER):
        create_member_client(create_facility(), role, phone=invited_customer.phone)

    response = auth.sign_in(invited_customer.phone)

    roles = [membership["role"] for membership in response["memberships"]]
    assert (response["member"]["role"], roles) == ("owner", ["owner", "staff", "customer"])


def test_list_includes_a_membership_added_after_sign_in(auth, staff, create_facility, save_row):
    other_facility = create_facility("Hill Top Dryers")
    save_row(Customer(facility_id=other_facility.id, name="Biju", phone=staff.member.phone))

    memberships = auth.list_memberships(staff.token).json()

    assert [membership["facilityName"] for membership in memberships] == [
        "Green Valley Dryers",
        "Hill Top Dryers",
    ]


def test_concurrent_requests_link_a_customer_once(auth, staff, facility, save_row):
    save_row(Customer(facility_id=facility.id, name="Biju", phone=staff.member.phone))

    responses = run_concurrently(auth.list_memberships, [staff.token] * 6)

    assert [len(response.json()) for response in responses] == [2] * 6


def test_new_owner_has_no_member_but_sees_existing_memberships(auth, staff):
    response = auth.sign_in(staff.member.phone, is_new_owner=True)

    assert response["member"] is None
    assert [membership["id"] for membership in response["memberships"]] == [staff.member.id]


def test_devices_that_sign_in_concurrently_get_distinct_suffixes(
    auth, facility, create_member_client
):
    phones = [create_member_client(facility, Role.STAFF).member.phone for _ in range(4)]

    responses = run_concurrently(lambda phone: auth.sign_in(phone, device_id=phone), phones)

    assert sorted(response["deviceSuffix"] for response in responses) == ["A", "B", "C", "D"]


def test_device_keeps_its_suffix(auth, staff):
    suffixes = [
        auth.sign_in(staff.member.phone, device_id=device_id)["deviceSuffix"]
        for device_id in ("first", "second", "first")
    ]

    assert suffixes == ["A", "B", "A"]


def test_each_facility_counts_its_own_suffixes(auth, owner, other_owner):
    auth.sign_in(owner.member.phone, device_id="first")

    assert auth.sign_in(other_owner.member.phone, device_id="second")["deviceSuffix"] == "A"


def test_customer_device_gets_no_suffix(auth, invited_customer):
    assert auth.sign_in(invited_customer.phone)["deviceSuffix"] is None


@pytest.mark.parametrize(
    ("device_index", "expected"),
    [(0, "A"), (8, "J"), (23, "Z"), (24, "AA"), (599, "ZZ"), (600, "AAA")],
)
def test_suffixes_count_like_spreadsheet_columns_without_i_and_o(device_index, expected):
    assert format_device_suffix(device_index) == expected
