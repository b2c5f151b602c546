from datetime import timedelta

import pytest

from forecost.errors import SourceError
from forecost.imports.configuration.loading import load_insurers
from forecost.imports.directories.reading import create_server
from tests.support.insurers_file import (
    build_directory_table,
    build_insurer_table,
    build_network_table,
    write_insurers_file,
)


@pytest.fixture
def server(app_context, httpserver, tmp_path, monkeypatch):
    """A Plan-Net server that is configured with OAuth client credentials."""
    monkeypatch.setenv("DIRECTORY_SECRET", "secret")
    httpserver.expect_request("/fhir/metadata").respond_with_json({"rest": []})
    oauth = {
        "token_url": httpserver.url_for("/token"),
        "client_id": "forecost",
        "client_secret_variable": "DIRECTORY_SECRET",
        "scopes": ["Public", "NonPII"],
    }
    directory = build_directory_table(
        format="plan-net-api", sources=[httpserver.url_for("/fhir")], oauth=oauth
    )
    table = build_insurer_table(networks=[build_network_table(directory=directory)])
    [insurer] = load_insurers(write_insurers_file(tmp_path, table))
    return create_server(insurer, insurer.networks[0].directory)


def issue_tokens(httpserver, *tokens):
    for token in tokens:
        reply = {"access_token": token, "token_type": "bearer", "expires_in": 3600}
        httpserver.expect_oneshot_request("/token", "POST").respond_with_json(reply)


def test_token_request_holds_the_client_credentials_and_scopes(server, httpserver):
    issue_tokens(httpserver, "first")

    server.fetch_resource_type_names()

    request, _ = httpserver.log[0]
    assert request.authorization.parameters == {"username": "forecost", "password": "secret"}
    assert request.form.to_dict() == {"grant_type": "client_credentials", "scope": "Public NonPII"}


def test_token_is_used_until_it_expires(server, httpserver, time_machine):
    issue_tokens(httpserver, "first", "second")
    time_machine.move_to("2026-06-15")

    server.fetch_resource_type_names()
    server.fetch_resource_type_names()
    time_machine.shift(timedelta(hours=1))
    server.fetch_resource_type_names()

    requests = [request for request, _ in httpserver.log if request.method == "GET"]
    assert [request.authorization.token for request in requests] == ["first", "first", "second"]


def test_refused_credentials_are_reported(server, httpserver):
    httpserver.expect_request("/token").respond_with_json({"error": "invalid_client"}, status=401)

    with pytest.raises(SourceError, match="/token: the server refused the credentials"):
        server.fetch_resource_type_names()


@pytest.mark.parametrize("body", ['{"message": "Forbidden"}', "<html></html>"])
def test_reply_without_a_token_is_reported(server, httpserver, body):
    httpserver.expect_request("/token").respond_with_data(body, status=403)

    with pytest.raises(SourceError, match="/token: "):
        server.fetch_resource_type_names()


def test_unset_variable_is_named(server, monkeypatch):
    monkeypatch.delenv("DIRECTORY_SECRET")

    with pytest.raises(SourceError, match="DIRECTORY_SECRET: the environment variable is not set"):
        server.fetch_resource_type_names()
