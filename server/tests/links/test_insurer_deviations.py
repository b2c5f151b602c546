from base64 import b64encode

import pytest

from forecost.clients.smart_discovery import OAUTH_URIS_URL
from tests.support.fhir import (
    PATIENT_ID,
    build_bundle,
    build_claim,
    build_concept,
    build_coverage,
    build_outcome,
)
from tests.support.scripted_insurer import DISCOVERY_PATH, build_token_reply
from tests.support.sessions import sign_in


def start_login(client):
    return client.post("/links", json={"insurerId": "larkspur"})


def test_relative_endpoint_resolves_against_the_base_url(client, insurer):
    assert start_login(client).json["url"].startswith(f"{insurer.base_url}/authorize?")


@pytest.mark.parametrize("discovery_reply", [("", 404), "<html></html>"])
def test_discovery_falls_back_to_the_capability_statement(client, insurer, discovery_reply):
    endpoints = [{"url": "authorize", "valueUri": "legacy"}, {"url": "token", "valueUri": "token"}]
    security = {"extension": [{"url": OAUTH_URIS_URL, "extension": endpoints}]}
    insurer.set_replies(DISCOVERY_PATH, discovery_reply)
    insurer.set_replies("metadata", {"rest": [{"security": security}]})

    assert start_login(client).json["url"].startswith(f"{insurer.base_url}/legacy?")


@pytest.mark.parametrize(
    "discovery_reply",
    [("", 503), {"authorization_endpoint": "app://login", "token_endpoint": "token"}],
)
def test_unusable_discovery_gets_insurer_unavailable(client, insurer, discovery_reply):
    insurer.set_replies(DISCOVERY_PATH, discovery_reply)

    response = start_login(client)

    assert (response.status_code, response.json["code"]) == (503, "insurer_unavailable")


@pytest.mark.parametrize("value", ["secret", "secret\n"])
def test_client_secret_is_sent_as_http_basic(client, insurer, update_insurer, monkeypatch, value):
    update_insurer(client_secret_variable="LARKSPUR_CLIENT_SECRET")
    monkeypatch.setenv("LARKSPUR_CLIENT_SECRET", value)

    insurer.link_member(client)

    expected_header = f"Basic {b64encode(b'forecost:secret').decode()}"
    assert insurer.get_requests("token")[0]["authorization"] == expected_header


def test_missing_client_secret_is_logged_by_variable_name(client, update_insurer, caplog):
    update_insurer(client_secret_variable="UNSET_CLIENT_SECRET")

    response = start_login(client)

    assert response.status_code == 503
    assert "UNSET_CLIENT_SECRET is not set" in caplog.text


def test_token_reply_without_patient_uses_the_coverage_beneficiary(client, insurer):
    insurer.set_replies("token", build_token_reply(patient=None))
    insurer.link_member(client)

    client.get("/benefits")

    assert insurer.get_requests("ExplanationOfBenefit")[0]["patient"] == PATIENT_ID


def test_token_reply_without_patient_fails_with_several_beneficiaries(client, insurer):
    insurer.set_replies("token", build_token_reply(patient=None))
    spouse_coverage = build_coverage(beneficiary={"reference": "Patient/spouse"})
    insurer.set_coverages(build_coverage(), spouse_coverage)

    assert insurer.link_member(client).json["code"] == "link_failed"


def test_link_without_refresh_token_reports_the_access_token_expiry(app, insurer, time_machine):
    time_machine.move_to("2040-03-01T10:00:00Z", tick=False)
    insurer.set_replies("token", build_token_reply(refresh_token=None, expires_in=3600.5))

    assert insurer.link_member(sign_in(app)).json["expiresAt"] == "2040-03-01T11:00:00Z"


def test_blank_grant_expiry_is_unknown(client, insurer):
    insurer.set_replies("token", build_token_reply(access_grant_expiration=""))

    assert insurer.link_member(client).json["expiresAt"] is None


def test_unsupported_coverage_search_falls_back_to_the_claims(client, insurer):
    insurer.set_replies("Coverage", ("", 400))
    insurer.set_replies("ExplanationOfBenefit", build_bundle(build_claim(), build_coverage()))

    assert insurer.link_member(client).json["memberIdLast4"] == "7890"


@pytest.mark.parametrize("coverages", [[], [build_coverage(type=build_concept("DENTAL"))]])
def test_login_without_medical_coverage_gets_no_active_coverage(client, insurer, coverages):
    insurer.set_coverages(*coverages)

    response = insurer.link_member(client)

    assert (response.status_code, response.json["code"]) == (400, "no_active_coverage")


def test_refused_coverage_search_gets_link_failed(client, insurer):
    insurer.set_replies("Coverage", ("", 403))

    assert insurer.link_member(client).json["code"] == "link_failed"


@pytest.mark.parametrize("token_reply", [("", 503), ("<error/>", 400), "<html></html>", {}])
def test_unusable_token_reply_gets_insurer_unavailable(client, insurer, token_reply):
    insurer.set_replies("token", token_reply)

    assert insurer.link_member(client).json["code"] == "insurer_unavailable"


@pytest.mark.parametrize("severity", ["information", "warning", "error"])
def test_non_fatal_outcome_beside_the_matches_is_ignored(client, insurer, severity):
    outcome = build_outcome(severity, "not-supported")
    insurer.set_coverages(build_coverage(), outcome)
    insurer.set_claims(outcome, build_claim(100))

    insurer.link_member(client)

    assert client.get("/benefits").json["deductibleMet"] == "100.00"
