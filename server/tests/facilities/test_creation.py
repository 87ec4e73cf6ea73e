from decimal import Decimal

import pytest
from sqlmodel import select

from app.models.facility import Facility
from tests.support import create_headers, get_error, run_concurrently


def get_only_facility(session):
    return session.exec(select(Facility)).one()


def test_invalid_token_is_refused(auth):
    assert get_error(auth.create_facility("invalid")) == (401, "session_expired")


def test_member_token_is_refused(auth, owner):
    assert get_error(auth.create_facility(owner.token)) == (403, "forbidden")


def test_creator_becomes_the_owner(auth, new_owner_token):
    member = auth.create_facility(new_owner_token, ownerName=" Latha ").json()["member"]

    assert (member["role"], member["name"]) == ("owner", "Latha")


def test_returned_token_pulls_the_facility_with_its_defaults(auth, client, new_owner_token):
    token = auth.create_facility(new_owner_token).json()["token"]

    changes = client.get("/sync/pull", headers=create_headers(token)).json()["changes"]

    expected = {
        "name": "Periyar Dryers",
        "ratePerKg": "4.00",
        "timeZone": "Asia/Kolkata",
        "channels": {"whatsapp": False, "sms": True, "push": False},
        "staffCanTakePayments": False,
    }
    assert {name: changes["facilities"][0][name] for name in expected} == expected


def test_repeat_returns_the_same_facility(auth, new_owner_token):
    first_response = auth.create_facility(new_owner_token).raise_for_status()

    assert auth.create_facility(new_owner_token).json() == first_response.json()


def test_concurrent_repeats_create_one_facility(auth, new_owner_token, session):
    responses = run_concurrently(auth.create_facility, [new_owner_token] * 5)

    facility_ids = {response.json()["member"]["facilityId"] for response in responses}
    assert facility_ids == {get_only_facility(session).id}


def test_repeat_applies_a_corrected_value(auth, new_owner_token, session):
    auth.create_facility(new_owner_token, ratePerKg="40.00")

    auth.create_facility(new_owner_token, ratePerKg="4.50")

    assert get_only_facility(session).rate_per_kg == Decimal("4.50")


def test_repeat_does_not_change_a_facility_that_is_in_use(auth, client, new_owner_token, session):
    token = auth.create_facility(new_owner_token).json()["token"]
    invite = {"name": "Biju", "phone": "+919000000102", "role": "staff"}
    client.post("/members", json=invite, headers=create_headers(token))

    auth.create_facility(new_owner_token, ratePerKg="9.00")

    assert get_only_facility(session).rate_per_kg == Decimal("4.00")


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"place": "x" * 81},
        {"ratePerKg": "0"},
        {"ratePerKg": "4.005"},
        {"ratePerKg": "NaN"},
        {"currency": "RUPEE"},
        {"timeZone": "Asia/Idukki"},
    ],
)
def test_invalid_field_is_named_in_the_error(auth, new_owner_token, fields):
    response = auth.create_facility(new_owner_token, **fields)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["detail"].startswith(f"body.{next(iter(fields))}:")
