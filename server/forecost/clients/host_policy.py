"""Decides which hosts an import may request, and which one receives credentials."""

from collections.abc import Iterable
from fnmatch import fnmatchcase
from typing import Any

from requests import PreparedRequest, RequestException, Response
from requests.adapters import HTTPAdapter
from requests.auth import AuthBase
from urllib3.connection import port_by_scheme
from urllib3.util import Retry, parse_url

RETRY_POLICY = Retry(
    total=3,
    backoff_factor=0.5,
    status_forcelist=(429, 500, 502, 503, 504),
    raise_on_status=False,
    retry_after_max=300,
)


class HostNotAllowedError(RequestException):
    def __init__(self, host: str) -> None:
        super().__init__(f"the host {host} is not in the insurer's allowed_hosts")


def get_host(url: str) -> str:
    """Return the lowercase host name of `url`, with its port unless that is the default."""
    # requests uses the same parser, so both read the same host from an unusual URL.
    parts = parse_url(url)
    if parts.port in (None, port_by_scheme.get(parts.scheme or "")):
        return parts.host or ""
    return f"{parts.host}:{parts.port}"


def get_origin(url: str) -> str:
    return f"{parse_url(url).scheme}://{get_host(url)}"


class HostPolicyAdapter(HTTPAdapter):
    """Applies the policy in the transport, through which each redirect also passes."""

    def __init__(
        self, allowed_hosts: Iterable[str], auth: AuthBase | None, auth_url: str | None
    ) -> None:
        super().__init__(max_retries=RETRY_POLICY)
        self._host_patterns = [get_host(f"https://{host}") for host in allowed_hosts]
        self._auth = auth
        self._auth_origin = auth_url and get_origin(auth_url)

    def send(self, request: PreparedRequest, *args: Any, **kwargs: Any) -> Response:
        url = str(request.url)
        host = get_host(url)
        if not any(fnmatchcase(host, pattern) for pattern in self._host_patterns):
            raise HostNotAllowedError(host)
        if self._auth and get_origin(url) == self._auth_origin:
            # A redirect reuses the original request, so only a copy may hold the credentials.
            request = self._auth(request.copy())
        return super().send(request, *args, **kwargs)
