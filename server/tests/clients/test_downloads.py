import socket

import pytest
from pytest_httpserver import HTTPServer
from requests.auth import HTTPBasicAuth
from werkzeug import Response
from werkzeug.utils import redirect

from forecost.clients.downloads import USER_AGENT, Downloader, UrlNotAllowedError
from forecost.errors import SourceError
from tests.support.downloads import build_downloader

CREDENTIALS = HTTPBasicAuth("forecost", "secret")


@pytest.fixture
def other_server():
    with HTTPServer() as server:
        server.expect_request("/file").respond_with_data("other content")
        yield server


def download_content(downloader, url):
    with downloader.open_file(url) as file:
        return file.read()


def add_api_key(request):
    request.headers["X-Api-Key"] = "secret"
    return request


def build_short_response(declared_bytes):
    return Response(iter([b"partial"]), headers={"Content-Length": str(declared_bytes)})


def test_request_identifies_the_importer(httpserver):
    httpserver.expect_request("/file", headers={"User-Agent": USER_AGENT}).respond_with_data("ok")

    assert download_content(build_downloader(httpserver), httpserver.url_for("/file")) == b"ok"


def test_temporary_failure_is_retried(httpserver):
    httpserver.expect_oneshot_request("/file").respond_with_data(status=503)
    httpserver.expect_request("/file").respond_with_data("ok")

    assert download_content(build_downloader(httpserver), httpserver.url_for("/file")) == b"ok"


def test_truncated_download_is_named_without_its_query_and_is_deleted(httpserver, tmp_path):
    httpserver.expect_request("/file").respond_with_response(build_short_response(1000))
    url = httpserver.url_for("/file")

    with pytest.raises(SourceError) as raised:
        build_downloader(httpserver, scratch_directory=tmp_path).open_file(f"{url}?Signature=abc")

    assert str(raised.value) == f"{url}: the download is truncated"
    assert list(tmp_path.iterdir()) == []


def test_refused_connection_is_named_without_its_query():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        host = f"127.0.0.1:{unlistening_socket.getsockname()[1]}"

        with pytest.raises(SourceError) as raised:
            Downloader([host]).open_file(f"http://user:password@{host}/file?Signature=abc")

    assert str(raised.value) == f"http://{host}/file: the connection failed or timed out"


def test_declared_size_past_the_limit_is_refused(httpserver):
    httpserver.expect_request("/file").respond_with_response(build_short_response(10**12))

    with pytest.raises(SourceError, match="size limit of 500,000,000,000 bytes"):
        build_downloader(httpserver).open_file(httpserver.url_for("/file"))


def test_undeclared_size_past_the_limit_is_refused(httpserver, monkeypatch):
    monkeypatch.setattr("forecost.clients.downloads.MAXIMUM_BUFFERED_BYTES", 100)
    httpserver.expect_request("/page").respond_with_response(Response(iter([b"x" * 101])))

    with pytest.raises(SourceError, match="size limit of 100 bytes"):
        build_downloader(httpserver).send_request("GET", httpserver.url_for("/page"))


def test_redirect_to_another_host_is_not_followed(httpserver, other_server):
    response = redirect(other_server.url_for("/file"))
    httpserver.expect_request("/file").respond_with_response(response)

    with pytest.raises(UrlNotAllowedError, match=f"localhost:{other_server.port} is not in"):
        build_downloader(httpserver).open_file(httpserver.url_for("/file"))

    assert other_server.log == []


def test_allowed_host_as_user_information_does_not_allow_another(httpserver, other_server):
    url = f"http://localhost:{httpserver.port}@localhost:{other_server.port}/file"

    with pytest.raises(UrlNotAllowedError):
        build_downloader(httpserver).open_file(url)

    assert other_server.log == []


def test_host_pattern_allows_a_matching_host(other_server):
    downloader = Downloader([f"*.0.0.1:{other_server.port}"])

    content = download_content(downloader, f"http://127.0.0.1:{other_server.port}/file")

    assert content == b"other content"


def test_redirect_loop_is_refused(httpserver):
    httpserver.expect_request("/file").respond_with_response(redirect("/file"))

    with pytest.raises(SourceError, match="redirected more than 10 times"):
        build_downloader(httpserver).open_file(httpserver.url_for("/file"))


@pytest.mark.parametrize(
    ("auth", "header"), [(CREDENTIALS, "Authorization"), (add_api_key, "X-Api-Key")]
)
def test_credentials_do_not_follow_a_redirect(httpserver, other_server, auth, header):
    response = redirect(other_server.url_for("/file"))
    httpserver.expect_request("/file").respond_with_response(response)
    url = httpserver.url_for("/file")

    download_content(build_downloader(httpserver, other_server, auth=auth, auth_url=url), url)

    logs = httpserver.log + other_server.log
    assert [header in request.headers for request, _ in logs] == [True, False]


def test_credentials_are_not_sent_to_another_allowed_host(httpserver, other_server):
    downloader = build_downloader(other_server, auth=CREDENTIALS, auth_url=httpserver.url_for("/"))

    download_content(downloader, other_server.url_for("/file"))

    assert [request.authorization for request, _ in other_server.log] == [None]


@pytest.mark.parametrize("header", ["ETag", "Last-Modified"])
def test_url_fingerprint_changes_only_with_the_validator(httpserver, header):
    for value in ("a", "a", "b"):
        httpserver.expect_ordered_request("/file").respond_with_data(headers={header: value})
    downloader, url = build_downloader(httpserver), httpserver.url_for("/file")

    first, second, third = (downloader.get_fingerprint(url) for _ in range(3))

    assert first == second != third


def test_url_without_a_validator_has_no_fingerprint(httpserver):
    httpserver.expect_request("/file").respond_with_data("content")

    assert build_downloader(httpserver).get_fingerprint(httpserver.url_for("/file")) is None


def test_path_fingerprint_changes_with_the_file(tmp_path):
    path = tmp_path / "rates.json"
    path.write_text("first")
    first_fingerprint = Downloader().get_fingerprint(path)

    path.write_text("second")

    assert Downloader().get_fingerprint(path) != first_fingerprint
