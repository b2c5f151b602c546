from urllib.parse import urljoin, urlsplit

import requests

from dev.fakes.insurer import grants
from dev.fakes.insurer.members import MEMBERS
from tests.support.links import link_member, log_in_at_insurer, parse_query
from tests.support.sessions import sign_in


def get_login_url(client):
    return client.post("/links", json={"insurerId": "larkspur"}).json["url"]


def request_tokens(login, **form):
    return requests.post(urljoin(login.url, "token"), data={"client_id": "forecost", **form})


def test_authorization_endpoint_uses_dev_host(fakes_url, fakes_port, monkeypatch):
    monkeypatch.setattr("dev.fakes.insurer.fhir.DEV_HOST", "laptop.example")

    response = requests.get(f"{fakes_url}/insurers/alder/fhir/.well-known/smart-configuration")

    endpoint = urlsplit(response.json()["authorization_endpoint"])
    assert (endpoint.hostname, endpoint.port) == ("laptop.example", fakes_port)


def test_login_form_names_the_insurer_and_its_members(client):
    page = requests.get(get_login_url(client)).text

    assert all(text in page for text in ["Larkspur Health", *MEMBERS])


def test_wrong_password_shows_the_form_with_an_error(client):
    form = {"username": "standard", "password": "wrong"}

    response = requests.post(get_login_url(client), data=form, allow_redirects=False)

    assert "That username or password isn’t right." in response.text


def test_login_without_pkce_is_refused(client):
    assert requests.get(get_login_url(client).replace("=S256", "=plain")).status_code == 400


def test_wrong_code_verifier_is_refused(client):
    login = log_in_at_insurer(client)

    response = request_tokens(
        login,
        grant_type="authorization_code",
        code=login.callback["code"],
        redirect_uri=parse_query(login.url)["redirect_uri"],
        code_verifier="x" * 43,
    )

    assert response.json() == {"error": "invalid_grant"}


def test_refresh_token_is_single_use(client):
    login = log_in_at_insurer(client)
    token = grants.issue_token(grants.load_grant(login.callback["code"]), "refresh")
    form = {"grant_type": "refresh_token", "refresh_token": token}

    statuses = [request_tokens(login, **form).status_code for _ in range(2)]

    assert statuses == [200, 400]


def test_link_survives_a_restart(client):
    link_member(client)

    grants._states.clear()

    assert client.get("/benefits").json["isStale"] is False


def test_fault_affects_only_its_own_grant(app, client):
    link_member(client)

    link_member(sign_in(app)).set_fault("outage")

    assert client.get("/benefits").json["isStale"] is False
