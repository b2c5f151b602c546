"""Schemathesis sends valid and invalid requests to every operation, as a linked member."""

import json
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from tests.support.accounts import get_session_token
from tests.support.providers import AUSTIN, build_entry, get_provider_id
from tests.support.search import KNEE_MRI

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]
# Random identifiers alone would never get past a lookup.
EXISTING_VALUES = {
    "insurerId": "larkspur",
    "insurer_id": "larkspur",
    "providerId": get_provider_id(build_entry()),
    "provider_id": get_provider_id(build_entry()),
    "service": KNEE_MRI,
    "serviceCode": KNEE_MRI,
    "term": KNEE_MRI,
    "termCode": KNEE_MRI,
    "cursor": "",
    **AUSTIN,
}


def insert_existing_values(data):
    if isinstance(data, list):
        return [insert_existing_values(item) for item in data]
    if isinstance(data, dict):
        return {
            name: EXISTING_VALUES.get(name, insert_existing_values(value))
            for name, value in data.items()
        }
    return data


def target_existing_data(case):
    case.headers.pop("X-Link-Token", None)
    for part in ("path_parameters", "query", "body"):
        setattr(case, part, insert_existing_values(getattr(case, part)))
    return case


@pytest.mark.usefixtures("login", "require_redis")
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_responses_conform_to_the_openapi_file(app, client, method, path):
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE)
    invalid_cases = operation.as_strategy(GenerationMode.NEGATIVE)
    headers = {"Authorization": f"Bearer {get_session_token(client)}"}

    @hypothesis.settings(max_examples=30, suppress_health_check=list(hypothesis.HealthCheck))
    @hypothesis.given(valid_cases.map(target_existing_data) | valid_cases | invalid_cases)
    def send_request(case):
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    send_request()
