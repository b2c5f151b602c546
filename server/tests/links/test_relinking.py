import pytest

from tests.support.fhir import build_coverage
from tests.support.links import link_member, log_in_at_insurer
from tests.support.scripted_insurer import DISCOVERY_PATH


@pytest.mark.parametrize("callback_overrides", [{"error": "access_denied"}, {"code": "other"}])
def test_failed_relink_leaves_the_previous_link(client, callback_overrides):
    previous_login = link_member(client)

    log_in_at_insurer(client, "unmet").complete_link(client, **callback_overrides)

    assert client.get("/benefits").json["linkId"] == previous_login.link_id


def test_relink_discards_the_cached_benefits(client):
    link_member(client)
    client.get("/benefits")

    link_member(client, "unmet")

    assert client.get("/benefits").json["deductibleRemaining"] == "2000.00"


def test_relink_as_another_patient_revokes_only_the_previous_grant(client):
    previous_login = link_member(client)

    new_login = link_member(client, "unmet")

    assert previous_login.grant_state.is_revoked
    assert not new_login.grant_state.is_revoked


def test_relink_as_the_same_patient_sends_no_revocation(client, insurer):
    insurer.link_member(client)

    response = insurer.link_member(client)

    assert response.status_code == 200
    assert insurer.get_requests("revoke") == []


def test_failed_link_revokes_its_unused_grant(client, insurer):
    insurer.set_coverages(build_coverage(status="cancelled"))

    insurer.link_member(client)

    assert [fields["token"] for fields in insurer.get_requests("revoke")] == ["refresh-token-1"]


def test_failed_relink_as_the_same_patient_sends_no_revocation(client, insurer):
    insurer.link_member(client)
    insurer.set_replies("Coverage", ("", 503))

    response = insurer.link_member(client)

    assert response.status_code == 503
    assert insurer.get_requests("revoke") == []


def test_relink_replaces_an_expired_link(client):
    link_member(client).set_fault("rejected")
    client.get("/benefits")

    link_member(client)

    assert client.get("/benefits").status_code == 200


def test_token_of_the_current_link_is_accepted(client):
    headers = {"X-Link-Token": link_member(client).link["linkToken"]}

    assert client.get("/benefits", headers=headers).status_code == 200


def test_token_of_an_earlier_link_gets_link_changed(client):
    headers = {"X-Link-Token": link_member(client).link["linkToken"]}
    link_member(client)

    response = client.get("/benefits", headers=headers)

    assert (response.status_code, response.json["code"]) == (409, "link_changed")


def test_unlink_locks_the_plan_routes(client):
    link_member(client)
    client.get("/benefits")

    client.delete("/links/current")

    assert client.get("/benefits").json["code"] == "link_required"


def test_unlink_revokes_the_grant(client):
    login = link_member(client)

    client.delete("/links/current")

    assert login.grant_state.is_revoked


def test_unlink_succeeds_during_an_outage(client):
    link_member(client).set_fault("outage")

    response = client.delete("/links/current")

    assert response.status_code == 204
    assert client.get("/links/current").status_code == 404


def test_unlink_succeeds_without_a_revocation_endpoint(client, insurer):
    endpoints = {"authorization_endpoint": "authorize", "token_endpoint": "token"}
    insurer.set_replies(DISCOVERY_PATH, endpoints)
    insurer.link_member(client)

    assert client.delete("/links/current").status_code == 204


def test_link_and_unlink_each_publish_link_changed(client, events):
    link_member(client)
    client.delete("/links/current")

    assert events == ["link_changed", "link_changed"]
