"""Seeded requests from openapi.json get no server error and no response outside the schema."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.clients import create_vendor_client
from tests.contract.examples import list_socket_events

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ROUTES_NEEDING_A_SECRET = {
    "DELETE /me",
    "POST /auth/login",
    "POST /auth/password",
    "POST /auth/signup",
    "POST /payouts/onboarding-link",
    "POST /payouts/webhook",
}
"""Their examples have no valid code or signature, so their handlers refuse them."""

SEED = 1
GENERATION_SETTINGS = settings(
    max_examples=15,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

ANY_TEXT = st.text(st.characters(exclude_categories=[]))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda children: st.lists(children) | st.dictionaries(ANY_TEXT, children),
    max_leaves=5,
)


def get_credential_headers(examples):
    return {
        "Authorization": f"Bearer {create_vendor_client(examples.vendor).token}",
        "X-API-Key": examples.platform_client.secret,
    }


def mix_with_example(data, generated, example):
    """Keep at most one of generated's required values, so that the others pass validation."""
    if not isinstance(generated, dict) or not example:
        return generated
    generated_name = data.draw(st.sampled_from([None, *example]))
    return generated | {name: value for name, value in example.items() if name != generated_name}


def check_example(examples, operation):
    client = examples.platform_client if "/platform/" in operation.path else examples.client
    response = examples.send(client, operation.label)

    assert response.status_code < 300 or operation.label in ROUTES_NEEDING_A_SECRET, response.text
    operation.validate_response(response)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_schema(app, examples, operation):
    route = operation.label
    check_example(examples, operation)

    @seed(SEED)
    @settings(GENERATION_SETTINGS)
    @given(st.data(), st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def check_generated_case(data, case):
        case.path_parameters = examples.get_path_parameters(route)
        case.query = mix_with_example(data, case.query, examples.get_query(route))
        case.body = mix_with_example(data, case.body, examples.get_body(route))
        headers = get_credential_headers(examples)

        with app.app_context():
            response = case.call(app=app, headers=headers)

        case.validate_response(response, checks=CHECKS)

    check_generated_case()


def test_malformed_socket_payloads_are_acknowledged_without_a_server_error(
    examples, connect_socket
):
    auth = {"token": examples.client.token, "apiKey": examples.platform_client.secret}
    sockets = {event: connect_socket(namespace, auth) for namespace, event in list_socket_events()}

    @seed(SEED)
    @settings(GENERATION_SETTINGS, max_examples=200)
    @given(st.data(), st.sampled_from(list(sockets)))
    def check_payload(data, event):
        example = examples.get_socket_payload(event)
        field_names = st.sampled_from([*example, "occurredAt", "upToSequence"])
        changed_examples = st.builds(
            lambda name, value: example | {name: value}, field_names, ANY_JSON
        )
        payload = data.draw(changed_examples | ANY_JSON | st.binary())

        acknowledgement = sockets[event].emit(event, payload)

        if not acknowledgement["ok"]:
            assert acknowledgement["status"] in (404, 422)
            assert set(acknowledgement["error"]) == {"code", "message", "fields"}

    check_payload()
