import pytest

from tests.support.fhir import build_bundle, build_claim, build_outcome
from tests.support.links import link_member
from tests.support.scripted_insurer import build_token_reply


@pytest.mark.parametrize(
    "refresh_reply",
    [
        pytest.param(build_token_reply(2), id="second 401"),
        pytest.param(({"error": "invalid_grant"}, 400), id="invalid_grant with 400"),
        pytest.param(({"error": "invalid_grant"}, 401), id="invalid_grant with 401"),
    ],
)
def test_rejection_expires_the_link(client, insurer, refresh_reply):
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", 401))
    insurer.set_replies("token", refresh_reply)

    response = client.get("/benefits")

    assert (response.status_code, response.json["code"]) == (401, "link_expired")
    assert client.get("/links/current").json["status"] == "expired"


@pytest.mark.parametrize(("status", "expires_in"), [(401, None), (403, -1)])
def test_refusal_without_a_refresh_token_expires_the_link(client, insurer, status, expires_in):
    insurer.set_replies("token", build_token_reply(refresh_token=None, expires_in=expires_in))
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", status))

    assert client.get("/benefits").json["code"] == "link_expired"


@pytest.mark.parametrize(
    "refresh_reply", [({"error": "invalid_client"}, 401), ("<error/>", 401), ("", 429), ("", 500)]
)
def test_failed_refresh_keeps_the_link(client, insurer, refresh_reply):
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", 401))
    insurer.set_replies("token", refresh_reply)

    assert client.get("/benefits").json["isStale"] is True


@pytest.mark.parametrize(
    "claims_reply",
    [
        pytest.param(("", 403), id="403 with a refreshed token"),
        pytest.param(("", 404), id="404 with a refreshed token"),
        pytest.param(("", 429), id="429"),
        pytest.param(("", 502), id="502"),
        pytest.param(("", 302, {"Location": "Coverage"}), id="redirect"),
        pytest.param("<html></html>", id="not JSON"),
        pytest.param(build_outcome("fatal"), id="OperationOutcome with 200"),
        pytest.param(build_bundle(build_outcome("fatal")), id="fatal issue alone"),
        pytest.param(build_bundle(build_outcome("error")), id="error issue alone"),
        pytest.param(build_bundle(build_claim(), build_outcome("fatal")), id="fatal issue"),
        pytest.param(
            build_bundle(build_claim(), build_outcome("error", "timeout")), id="timeout issue"
        ),
        pytest.param(build_bundle(build_claim(deductible="n/a")), id="invalid amount"),
        pytest.param(build_bundle(build_claim(service_date="9" * 20)), id="invalid date"),
    ],
)
def test_outage_serves_the_cached_figures(client, insurer, claims_reply):
    insurer.set_claims(build_claim(deductible=300))
    insurer.link_member(client)
    cached_benefits = client.get("/benefits").json
    insurer.set_replies("ExplanationOfBenefit", claims_reply)

    response = client.get("/benefits?refresh=true")

    assert response.json == cached_benefits | {"isStale": True}


def test_expiry_publishes_link_changed_once(client, events):
    link_member(client, "expired")
    events.clear()

    client.get("/benefits")
    client.get("/benefits")

    assert events == ["link_changed"]


def test_expired_link_does_not_serve_its_cached_figures(client):
    login = link_member(client)
    client.get("/benefits")
    login.set_fault("rejected")

    client.get("/benefits?refresh=true")

    assert client.get("/benefits").json["code"] == "link_expired"
