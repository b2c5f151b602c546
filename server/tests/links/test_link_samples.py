import json
from datetime import date

import pytest

from forecost.clients.fhir_resources import Coverage
from forecost.clients.insurer_http import Deadline
from forecost.clients.smart_discovery import discover_endpoints
from forecost.links.coverage_selection import select_coverage
from tests.support.fhir import build_bundle, build_coverage, load_sample_resources
from tests.support.scripted_insurer import DISCOVERY_PATH

# File name: (a date within its period, the expected plan id and last four characters).
EXPECTED_SELECTIONS = {
    "bcda3-Coverage.ndjson.gz": ("2026-06-01", ("Part C", "AA71")),
    "bluebutton2-coverage-bundle.json": ("2026-06-01", ("Part A", "AA00")),
    "bluebutton3-insurance-card-bundle.json": ("2020-06-01", ("Part B", "QC20")),
    "carin2-Coverage1.json": ("2026-06-01", ("GR5", "3501")),
    "carin2-Coverage2.json": ("2017-06-01", ("GI8", "3501")),
    "carin2-Coverage3.json": ("2019-06-01", ("XYZ123", "8901")),
    "carin2-CoverageDental1.json": ("2021-06-01", None),
    "formulary-Coverage.json": ("2026-06-01", ("gold", "3501")),
    "insurance-card1-Coverage1.json": ("2026-06-01", ("11461128", "7202")),
    "insurance-card2-Coverage1.json": ("2026-06-01", ("11461128", "7202")),
    "r4-Coverage-7546D.json": ("2011-06-01", ("BG4352", "9876")),
    "r4-Coverage-SP1234.json": ("2011-06-01", None),
}


@pytest.fixture
def load_sample(public_samples):
    return lambda name: json.loads((public_samples / f"fhir/smart/{name}.json").read_bytes())


def test_every_file_with_a_coverage_has_an_expected_selection(public_samples):
    paths = (public_samples / "fhir/coverage").iterdir()

    file_names = {path.name for path in paths if load_sample_resources(path, Coverage)}

    assert file_names == EXPECTED_SELECTIONS.keys()


@pytest.mark.parametrize("file_name", EXPECTED_SELECTIONS)
def test_sample_coverage_gives_its_plan_and_member_id(public_samples, file_name):
    today, expected_selection = EXPECTED_SELECTIONS[file_name]
    coverages = load_sample_resources(public_samples / "fhir/coverage" / file_name, Coverage)
    patient_id = coverages[0].beneficiary.get_id("Patient")

    selected = select_coverage(coverages, patient_id, date.fromisoformat(today))

    assert (selected and (selected.plan.value, selected.member_id_last4)) == expected_selection


@pytest.mark.parametrize(
    ("path", "sample_name", "expected_suffix"),
    [
        (DISCOVERY_PATH, "guide-smart-configuration", "ehr.example.com/auth/token"),
        (DISCOVERY_PATH, "cerner-smart-configuration", "/smart-v1/token"),
        ("metadata", "bluebutton2-capability-statement", "/v1/o/token/"),
    ],
)
def test_sample_names_a_token_endpoint(insurer, load_sample, path, sample_name, expected_suffix):
    insurer.set_replies(DISCOVERY_PATH, ("", 404))
    insurer.set_replies(path, load_sample(sample_name))

    endpoints = discover_endpoints(insurer.base_url, Deadline(10))

    assert endpoints.token_endpoint.endswith(expected_suffix)


def test_medicare_token_reply_gives_the_grant_expiry(client, insurer, load_sample):
    insurer.set_replies("token", load_sample("bluebutton-token-response"))

    assert insurer.link_member(client).json["expiresAt"] == "2025-09-05T19:17:53Z"


@pytest.mark.parametrize(
    ("sample_name", "http_status", "expected_link_status"),
    [
        ("bluebutton-refresh-response", 200, "linked"),
        ("bluebutton-error-invalid-client", 401, "linked"),
        ("bluebutton-error-refresh-reused", 400, "expired"),
        ("bluebutton-error-grant-expired", 400, "expired"),
    ],
)
def test_medicare_refresh_reply_decides_the_link_status(
    client, insurer, load_sample, sample_name, http_status, expected_link_status
):
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", 401), build_bundle(build_coverage()))
    insurer.set_replies("token", (load_sample(sample_name), http_status))

    client.get("/benefits")

    assert client.get("/links/current").json["status"] == expected_link_status
