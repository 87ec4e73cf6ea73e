"""Sends generated valid and invalid requests to every operation in openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.fixtures.accounts import create_headers

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json",
    # The coverage phase enumerates thousands of cases for the push items' union.
    config=schemathesis.Config.from_dict(
        {"generation": {"deterministic": True}, "phases": {"coverage": {"enabled": False}}}
    ),
)


def use_existing_parents(value, parent_ids):
    """Replace generated parent ids, so that a push item gets past the check for its parent."""
    if isinstance(value, list):
        return [use_existing_parents(element, parent_ids) for element in value]
    if isinstance(value, dict):
        return {
            name: parent_ids.get(name) or use_existing_parents(element, parent_ids)
            for name, element in value.items()
        }
    return value


@schema.parametrize()
@hypothesis_settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_matches_the_schema_and_is_no_server_error(
    case, app, owner, new_owner_token, customer_id, lot_id
):
    token = new_owner_token if case.path == "/facilities" else owner.token
    case.body = use_existing_parents(case.body, {"customerId": customer_id, "lotId": lot_id})

    response = case.call(app=app, base_url="http://testserver", headers=create_headers(token))

    case.validate_response(response, checks=CHECKS)
