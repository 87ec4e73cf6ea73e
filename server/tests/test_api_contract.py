"""Sends generated valid and invalid requests to every operation in openapi.json."""

from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from app.models.base import generate_id
from tests.fixtures.sync_items import format_relative_time
from tests.support import create_headers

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


bounded_generation = hypothesis_settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def check_response(case, app, token):
    response = case.call(app=app, base_url="http://testserver", headers=create_headers(token))
    case.validate_response(response, checks=CHECKS)


@schema.parametrize()
@bounded_generation
def test_response_matches_the_schema_and_is_no_server_error(case, app, owner, new_owner_token):
    check_response(case, app, new_owner_token if case.path == "/facilities" else owner.token)


@given(case=schema["/sync/push"]["POST"].as_strategy(GenerationMode.POSITIVE))
@hypothesis_settings(bounded_generation, max_examples=80)
def test_generated_items_for_existing_rows_cause_no_server_error(
    app, owner, facility, customer_id, lot_id, case
):
    """Generated ids name no row, so alone they would never get past the check for a parent."""
    row_ids = {"facilities": facility.id, "customers": customer_id, "lots": lot_id}
    valid_fields = {"customerId": customer_id, "lotId": lot_id, "at": format_relative_time()}
    items = [
        {
            **item,
            "id": generate_id(),
            "op": "upsert",
            "rowId": row_ids.get(item["table"], generate_id()),
            "payload": item["payload"] | valid_fields,
        }
        for item in case.body["items"]
        if "payload" in item
    ]
    case.body = {"sentAt": format_relative_time(), "items": items}

    check_response(case, app, owner.token)
