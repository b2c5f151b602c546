import re
from uuid import uuid4

import jwt
import pytest

from tests.support.accounts import get_session_token
from tests.support.sessions import sign_in

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/links/callback"),
    ("POST", "/auth/facebook"),
    ("POST", "/auth/google"),
}


def request_every_route(client):
    """Map each (method, path) of the route table to its response."""
    routes = [
        (method, re.sub(r"<.+?>", str(uuid4()), rule.rule))
        for rule in client.application.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]
    return {(method, path): client.open(path, method=method) for method, path in routes}


def test_every_route_except_the_public_ones_needs_a_session(anonymous_client):
    responses = request_every_route(anonymous_client)

    open_routes = {route for route, response in responses.items() if response.status_code != 401}

    assert open_routes == PUBLIC_ROUTES


def test_no_anonymous_response_is_cacheable(anonymous_client):
    responses = request_every_route(anonymous_client).values()

    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


def test_member_data_is_not_cacheable(client, login):
    assert client.get("/benefits").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("key", "algorithm"), [(None, "none"), ("another-secret-0123456789-abcdefghij", "HS256")]
)
def test_session_token_without_our_signature_is_refused(client, key, algorithm):
    claims = jwt.decode(get_session_token(client), options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json["code"]) == (401, "session_expired")


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_link_token_gives_another_user_no_access_to_benefits(app, login, method):
    headers = {"X-Link-Token": login.link["linkToken"]}

    response = sign_in(app).open("/benefits", method=method, headers=headers, json={})

    assert (response.status_code, response.json["code"]) == (403, "link_required")
