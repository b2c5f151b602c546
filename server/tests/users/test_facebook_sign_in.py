import pytest

from dev.fakes.facebook import issue_access_token


def post_token(client, token):
    return client.post("/auth/facebook", json={"token": token})


def test_user_without_an_email_can_sign_in(anonymous_client):
    user = post_token(anonymous_client, issue_access_token("subject-1")).json["user"]

    assert (user["authProvider"], user["email"]) == ("facebook", None)


@pytest.mark.parametrize(
    "token",
    [
        pytest.param(issue_access_token("subject-1", app_id="2"), id="another app"),
        pytest.param(issue_access_token("subject-1", expires_at=1), id="expired"),
        pytest.param(issue_access_token("subject-1", is_valid=False), id="invalidated"),
        pytest.param(issue_access_token("subject-1", type="PAGE"), id="page token"),
        pytest.param("unknown", id="unknown"),
    ],
)
def test_invalid_token_is_refused(anonymous_client, token):
    response = post_token(anonymous_client, token)

    assert (response.status_code, response.json["code"]) == (401, "sign_in_refused")


def test_sign_in_is_refused_without_an_app_id(anonymous_client, settings):
    settings.facebook_app_id = None

    response = post_token(anonymous_client, issue_access_token("subject-1"))

    assert response.status_code == 401
