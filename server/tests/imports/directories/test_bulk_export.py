import time
from functools import partial

import pytest
from pytest_httpserver import HTTPServer

from forecost.errors import SourceError
from tests.support.directories import build_doctor_directory, format_ndjson

API_KEY_TABLE = {"header": "X-APIKEY", "key_variable": "DIRECTORY_KEY"}


@pytest.fixture
def read_export(read_entries, httpserver):
    httpserver.expect_request("/data").respond_with_data(format_ndjson(build_doctor_directory()))
    return partial(read_entries, format="plan-net-export", sources=[httpserver.url_for("/fhir/")])


@pytest.fixture
def poll_intervals(monkeypatch):
    intervals = []
    monkeypatch.setattr(time, "sleep", intervals.append)
    return intervals


def accept_export(httpserver, method="GET"):
    request = httpserver.expect_request(
        "/fhir/$export", method, headers={"Prefer": "respond-async"}
    )
    request.respond_with_data(status=202, headers={"Content-Location": httpserver.url_for("/job")})


def serve_manifest(httpserver, **overrides):
    manifest = {"output": [{"type": "PractitionerRole", "url": httpserver.url_for("/data")}]}
    httpserver.expect_request("/job").respond_with_json(manifest | overrides)


def test_export_is_polled_at_the_interval_that_the_server_asks_for(
    read_export, httpserver, poll_intervals
):
    accept_export(httpserver)
    pending_request = httpserver.expect_oneshot_request("/job")
    pending_request.respond_with_data(status=202, headers={"Retry-After": "120"})
    serve_manifest(httpserver)

    [entry] = read_export()

    assert entry.name == "Dr. Ana Ruiz"
    assert poll_intervals == [120]


def test_export_starts_with_post_when_get_is_not_allowed(read_export, httpserver):
    httpserver.expect_request("/fhir/$export", "GET").respond_with_data(status=405)
    accept_export(httpserver, "POST")
    serve_manifest(httpserver)

    assert len(read_export()) == 1


@pytest.mark.usefixtures("poll_intervals")
def test_export_that_never_finishes_times_out(read_export, httpserver):
    accept_export(httpserver)
    httpserver.expect_request("/job").respond_with_data(status=202)

    with pytest.raises(SourceError, match="did not finish in 21,600 seconds"):
        read_export()


def test_partial_export_is_refused(read_export, httpserver):
    issue = {"severity": "error", "diagnostics": "Location export failed"}
    outcome = {"resourceType": "OperationOutcome", "issue": [issue]}
    httpserver.expect_request("/errors").respond_with_data(format_ndjson([outcome]))
    accept_export(httpserver)
    serve_manifest(httpserver, error=[{"type": "OperationOutcome", "url": "/errors"}])

    with pytest.raises(SourceError, match="Location export failed"):
        read_export()


@pytest.mark.parametrize(("requires_token", "expected_key"), [(True, "secret"), (False, None)])
def test_files_receive_credentials_only_if_the_manifest_requires_them(
    read_export, httpserver, monkeypatch, requires_token, expected_key
):
    monkeypatch.setenv("DIRECTORY_KEY", "secret")
    accept_export(httpserver)
    serve_manifest(httpserver, requiresAccessToken=requires_token)

    read_export(api_key=API_KEY_TABLE)

    keys = {request.path: request.headers.get("X-APIKEY") for request, _ in httpserver.log}
    assert keys == {"/fhir/$export": "secret", "/job": "secret", "/data": expected_key}


def test_file_on_an_unlisted_host_is_not_requested(read_export, httpserver):
    with HTTPServer() as other_server:
        accept_export(httpserver)
        serve_manifest(httpserver, output=[{"type": "Location", "url": other_server.url_for("/")}])

        with pytest.raises(SourceError, match="not in the insurer's allowed_hosts"):
            read_export()

    assert other_server.log == []
