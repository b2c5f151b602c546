"""Reads one insurer's published files and directory APIs."""

import re
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import IO, NamedTuple

import requests
from requests import exceptions
from requests.auth import AuthBase

from forecost.clients.host_policy import HostNotAllowedError, HostPolicyAdapter
from forecost.clients.scratch_files import (
    CHUNK_BYTES,
    check_size,
    limit_size,
    report_file_errors,
    write_scratch_file,
)
from forecost.errors import SourceError

# A str is always a URL, so a location found inside a file can never name a local path.
Source = Path | str

MAXIMUM_DOWNLOAD_BYTES = 500 * 10**9
MAXIMUM_BUFFERED_BYTES = 256 * 10**6
MAXIMUM_REDIRECT_COUNT = 10
CONNECT_AND_READ_TIMEOUT_SECONDS = (15, 120)
# Some insurers answer 403 to a missing or default User-Agent.
USER_AGENT = "Forecost-Importer/1.0"

# The text of these exceptions holds the URL's signed query. The first matching class applies.
_CAUSE_BY_EXCEPTION = {
    exceptions.ChunkedEncodingError: "the download is truncated",
    exceptions.ContentDecodingError: "the response does not match its Content-Encoding",
    exceptions.TooManyRedirects: f"the server redirected more than {MAXIMUM_REDIRECT_COUNT} times",
    exceptions.SSLError: "the TLS connection failed",
    exceptions.RequestException: "the connection failed or timed out",
}


class UrlNotAllowedError(SourceError):
    """The URL, or the target of its redirect, was not requested."""


class HttpStatusError(SourceError):
    def __init__(self, source: str, status_code: int) -> None:
        super().__init__(source, f"the server answered HTTP {status_code}")
        self.status_code = status_code


class BufferedResponse(NamedTuple):
    status_code: int
    headers: Mapping[str, str]
    content: bytes


def describe_source(source: Source) -> str:
    """Return `source` for a message: a URL loses its query and user information."""
    if isinstance(source, Path):
        return str(source)
    return re.sub(r"(?<=//)[^/?#]*@|[?#].*", "", source, flags=re.DOTALL)


class Downloader:
    """Requests only `allowed_hosts`, and applies `auth` only to the origin of `auth_url`.

    An allowed host is a name, a name with a port, or a pattern such as `*.example.com`.
    Every failure raises SourceError.
    """

    def __init__(
        self,
        allowed_hosts: Iterable[str] = (),
        *,
        auth: AuthBase | None = None,
        auth_url: str | None = None,
        scratch_directory: Path | None = None,
    ) -> None:
        self.scratch_directory = scratch_directory
        self._session = requests.Session()
        self._session.headers["User-Agent"] = USER_AGENT
        self._session.max_redirects = MAXIMUM_REDIRECT_COUNT
        adapter = HostPolicyAdapter(allowed_hosts, auth, auth_url)
        self._session.mount("http://", adapter)
        self._session.mount("https://", adapter)

    def send_request(
        self, method: str, url: str, headers: Mapping[str, str] | None = None
    ) -> BufferedResponse:
        """Return a successful response of an API, with its body in memory."""
        with self._open_response(method, url, headers) as response:
            content = b"".join(_stream_body(url, response, MAXIMUM_BUFFERED_BYTES))
        return BufferedResponse(response.status_code, response.headers, content)

    def open_file(self, source: Source) -> IO[bytes]:
        """Open a path, or download a URL into a scratch file that is deleted when closed."""
        name = describe_source(source)
        if isinstance(source, Path):
            with report_file_errors(name):
                return source.open("rb")
        with self._open_response("GET", source) as response:
            chunks = _stream_body(source, response, MAXIMUM_DOWNLOAD_BYTES)
            return write_scratch_file(name, chunks, self.scratch_directory)

    def get_fingerprint(self, source: Source) -> str | None:
        """Return a value that changes with the content, or None if the server offers none."""
        if isinstance(source, Path):
            with report_file_errors(str(source)):
                file_status = source.stat()
            return f"{file_status.st_mtime_ns} {file_status.st_size}"
        # A signed URL is valid only for GET, not for HEAD. The body is left unread.
        with self._open_response("GET", source) as response:
            validator = response.headers.get("ETag") or response.headers.get("Last-Modified")
            return f"{validator} {response.headers.get('Content-Length')}" if validator else None

    def _open_response(
        self, method: str, url: str, headers: Mapping[str, str] | None = None
    ) -> requests.Response:
        with _report_request_errors(url):
            response = self._session.request(
                method, url, headers=headers, stream=True, timeout=CONNECT_AND_READ_TIMEOUT_SECONDS
            )
        if not response.ok:
            response.close()
            raise HttpStatusError(describe_source(url), response.status_code)
        return response


def _stream_body(url: str, response: requests.Response, maximum_bytes: int) -> Iterator[bytes]:
    name = describe_source(url)
    check_size(name, response.raw.length_remaining or 0, maximum_bytes)
    with _report_request_errors(url):
        yield from limit_size(name, response.iter_content(CHUNK_BYTES), maximum_bytes)


@contextmanager
def _report_request_errors(url: str) -> Iterator[None]:
    name = describe_source(url)
    try:
        yield
    except HostNotAllowedError as error:
        raise UrlNotAllowedError(name, str(error)) from None
    except exceptions.InvalidHeader:
        raise SourceError(name, "the request or response has an invalid header") from None
    except ValueError:
        raise UrlNotAllowedError(name, "the location is not a valid HTTP or HTTPS URL") from None
    except exceptions.RequestException as error:
        cause = next(text for kind, text in _CAUSE_BY_EXCEPTION.items() if isinstance(error, kind))
        raise SourceError(name, cause) from None
