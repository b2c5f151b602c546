from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

import pytest

from dev.sample_data.insurers import INSURERS
from tests.support.links import link_member, log_in_at_insurer, parse_query
from tests.support.plans import STANDARD_PLAN_ID, create_insurer, create_network, create_plan
from tests.support.sessions import sign_in


def test_login_url_has_the_smart_parameters_and_the_insurer_scopes(
    client, fakes_url, update_insurer
):
    update_insurer(scopes="profile patient/Coverage.rs")

    started = client.post("/links", json={"insurerId": "larkspur"}).json

    assert parse_query(started["url"]) == {
        "response_type": "code",
        "client_id": "forecost",
        "redirect_uri": started["redirectUrl"],
        "scope": "profile patient/Coverage.rs",
        "aud": f"{fakes_url}/insurers/larkspur/fhir",
        "state": ANY,
        "code_challenge": ANY,
        "code_challenge_method": "S256",
    }


def test_unknown_insurer_is_not_found(client):
    response = client.post("/links", json={"insurerId": "unknown"})

    assert (response.status_code, response.json["code"]) == (404, "insurer_not_found")


def test_completed_login_returns_the_link(client):
    login = log_in_at_insurer(client)

    response = login.complete_link(client)

    assert response.json == {
        "id": login.link_id,
        "userId": ANY,
        "insurerId": "larkspur",
        "insurerName": "Larkspur Health",
        "hasActiveCoverage": True,
        "planId": STANDARD_PLAN_ID,
        "planName": "Larkspur Silver PPO",
        "memberIdLast4": "4821",
        "planYear": datetime.now(UTC).year,
        "status": "linked",
        "linkToken": ANY,
        "linkedAt": ANY,
        "expiresAt": None,
    }


@pytest.mark.parametrize("insurer_id", sorted(INSURERS.keys() - {"larkspur"}))
def test_standard_member_links_at_the_other_insurers(app, client, fakes_url, insurer_id):
    plan_id = INSURERS[insurer_id].standard_plan_id
    with app.app_context():
        create_plan(create_network(create_insurer(fakes_url, insurer_id)), plan_id)

    login = link_member(client, insurer_id=insurer_id)

    assert login.link["planId"] == plan_id


def test_current_link_has_the_link_token(client):
    login = link_member(client)

    assert client.get("/links/current").json["linkToken"] == login.link["linkToken"]


def test_pending_login_is_not_a_current_link(client):
    log_in_at_insurer(client)

    response = client.get("/links/current")

    assert (response.status_code, response.json["code"]) == (404, "link_not_found")


def test_denied_login_gets_link_denied(client):
    response = log_in_at_insurer(client, deny="").complete_link(client)

    assert (response.status_code, response.json["code"]) == (400, "link_denied")


@pytest.mark.parametrize(
    "callback_overrides",
    [{"state": "other"}, {"code": "other"}, {"code": None}, {"error": "server_error"}],
)
def test_invalid_callback_gets_link_failed(client, callback_overrides):
    response = log_in_at_insurer(client).complete_link(client, **callback_overrides)

    assert (response.status_code, response.json["code"]) == (400, "link_failed")


def test_wrong_state_does_not_use_up_the_login(client):
    login = log_in_at_insurer(client)

    login.complete_link(client, state="other")

    assert login.complete_link(client).status_code == 200


def test_replayed_state_is_refused_without_breaking_the_link(client):
    login = link_member(client)

    response = login.complete_link(client)

    assert (response.status_code, response.json["code"]) == (400, "link_failed")
    assert client.get("/benefits").status_code == 200


def test_state_expires_after_30_minutes(client, time_machine):
    login = log_in_at_insurer(client)
    time_machine.shift(timedelta(minutes=31))

    response = login.complete_link(client)

    assert response.json["message"] == "state was already used or has expired."


def test_repeated_start_returns_the_same_login(client):
    first, second = (client.post("/links", json={"insurerId": "larkspur"}) for _ in range(2))

    assert first.json == second.json


def test_only_one_of_two_concurrent_completions_links(client):
    login = log_in_at_insurer(client)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(login.complete_link, [client, client]))

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_another_user_cannot_complete_a_login(app, client):
    login = log_in_at_insurer(client)

    response = login.complete_link(sign_in(app))

    assert (response.status_code, response.json["code"]) == (404, "link_not_found")


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_link_token_gives_another_user_no_access_to_the_link(app, client, method):
    headers = {"X-Link-Token": link_member(client).link["linkToken"]}

    response = sign_in(app).open(
        "/links/current", method=method, headers=headers, json={"planId": STANDARD_PLAN_ID}
    )

    assert (response.status_code, response.json["code"]) == (404, "link_not_found")


def test_callback_page_does_not_depend_on_its_query(anonymous_client):
    response = anonymous_client.get("/links/callback?code=<b>&state=1")

    assert response.status_code == 200
    assert response.text == anonymous_client.get("/links/callback").text
