import base64
import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import ANY

import pytest

from dev.fakes.google import issue_id_token


def post_token(client, token):
    return client.post("/auth/google", json={"token": token})


def assert_refused(response):
    assert (response.status_code, response.json["code"]) == (401, "sign_in_refused")


def test_valid_token_returns_a_session_and_the_user(anonymous_client):
    response = post_token(anonymous_client, issue_id_token("subject-1"))

    assert response.json == {
        "sessionToken": ANY,
        "user": {
            "id": ANY,
            "authProvider": "google",
            "displayName": "Sample Member",
            "email": "member@example.com",
            "createdAt": ANY,
        },
    }


def test_concurrent_first_sign_ins_create_one_account(app):
    token = issue_id_token("subject-1")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_token(app.test_client(), token), range(6)))

    assert len({response.json["user"]["id"] for response in responses}) == 1


def test_unverified_email_is_not_stored(anonymous_client):
    response = post_token(anonymous_client, issue_id_token("subject-1", email_verified=False))

    assert response.json["user"]["email"] is None


def test_issuer_without_a_scheme_is_accepted(anonymous_client):
    response = post_token(anonymous_client, issue_id_token("subject-1", iss="accounts.google.com"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"iss": "https://issuer.example"}, {"exp": int(time.time()) - 3600}],
    ids=["audience", "issuer", "expiry"],
)
def test_token_with_an_invalid_claim_is_refused(anonymous_client, claims):
    assert_refused(post_token(anonymous_client, issue_id_token("subject-1", **claims)))


def test_token_with_an_altered_payload_is_refused(anonymous_client):
    header, _, signature = issue_id_token("subject-1").split(".")
    _, other_payload, _ = issue_id_token("subject-2").split(".")

    assert_refused(post_token(anonymous_client, f"{header}.{other_payload}.{signature}"))


def test_unsigned_token_is_refused(anonymous_client):
    header = base64.urlsafe_b64encode(b'{"alg":"none"}').decode().rstrip("=")
    _, payload, _ = issue_id_token("subject-1").split(".")

    assert_refused(post_token(anonymous_client, f"{header}.{payload}."))


def test_sign_in_is_refused_without_a_client_id(anonymous_client, settings):
    settings.google_client_ids = []

    assert_refused(post_token(anonymous_client, issue_id_token("subject-1")))


def test_google_outage_is_not_reported_as_a_refusal(anonymous_client, settings, httpserver):
    httpserver.expect_request("/keys").respond_with_data(status=503)
    settings.google_jwks_url = httpserver.url_for("/keys")

    response = post_token(anonymous_client, issue_id_token("subject-1"))

    assert (response.status_code, response.json["code"]) == (503, "sign_in_unavailable")
