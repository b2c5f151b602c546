from datetime import timedelta

import pytest

from tests.support.sessions import sign_in


def assert_session_expired(response):
    assert (response.status_code, response.json["code"]) == (401, "session_expired")


def test_sign_out_revokes_the_session_token(client):
    client.delete("/auth/session")

    assert_session_expired(client.get("/insurers"))


def test_sign_out_keeps_the_users_other_session(app):
    first_client, second_client = sign_in(app, "subject-1"), sign_in(app, "subject-1")

    first_client.delete("/auth/session")

    assert second_client.get("/insurers").status_code == 200


def test_session_expires_after_30_days(client, time_machine):
    time_machine.move_to(timedelta(days=30, minutes=1))

    assert_session_expired(client.get("/insurers"))


@pytest.mark.parametrize("header", ["Bearer", "Bearer not.a.token", "Basic dXNlcjpwYXNz"])
def test_malformed_authorization_header_is_refused(anonymous_client, header):
    assert_session_expired(anonymous_client.get("/insurers", headers={"Authorization": header}))
