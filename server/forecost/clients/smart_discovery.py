"""Finds the OAuth endpoints of a SMART on FHIR server."""

from functools import partial
from threading import Lock
from urllib.parse import urljoin, urlsplit

import requests
from cachetools import TTLCache, cached
from pydantic import BaseModel

from forecost.clients.fhir_resources import FhirModel
from forecost.clients.insurer_http import Deadline, InsurerUnavailableError, parse_response

CACHE_SECONDS = 3600
OAUTH_URIS_URL = "http://fhir-registry.smarthealthit.org/StructureDefinition/oauth-uris"


class SmartConfiguration(BaseModel):
    authorization_endpoint: str
    token_endpoint: str
    revocation_endpoint: str | None = None


class Extension(FhirModel):
    url: str
    value_uri: str | None = None
    extension: tuple["Extension", ...] = ()


class Security(FhirModel):
    extension: tuple[Extension, ...] = ()


class RestCapability(FhirModel):
    security: Security = Security()


class CapabilityStatement(FhirModel):
    rest: tuple[RestCapability, ...]


@cached(TTLCache(maxsize=1024, ttl=CACHE_SECONDS), key=lambda base_url, _: base_url, lock=Lock())
def discover_endpoints(base_url: str, deadline: Deadline, /) -> SmartConfiguration:
    """Return the absolute endpoint URLs of the FHIR server at `base_url`."""
    directory_url = f"{base_url.rstrip('/')}/"
    response = _fetch_document(f"{directory_url}.well-known/smart-configuration", deadline)
    try:
        configuration = parse_response(response, SmartConfiguration)
    except InsurerUnavailableError:
        response = _fetch_document(f"{directory_url}metadata", deadline)
        configuration = _read_legacy_configuration(parse_response(response, CapabilityStatement))
    endpoints = configuration.model_dump(exclude_none=True)
    return SmartConfiguration(
        **{name: _resolve_endpoint(directory_url, url) for name, url in endpoints.items()}
    )


def _fetch_document(url: str, deadline: Deadline) -> requests.Response:
    return deadline.send_request(partial(requests.get, url, headers={"Accept": "application/json"}))


def _read_legacy_configuration(statement: CapabilityStatement) -> SmartConfiguration:
    urls = {
        endpoint.url: endpoint.value_uri
        for rest in statement.rest
        for extension in rest.security.extension
        if extension.url == OAUTH_URIS_URL
        for endpoint in extension.extension
        if endpoint.value_uri
    }
    if "authorize" not in urls or "token" not in urls:
        raise InsurerUnavailableError("the CapabilityStatement names no OAuth endpoints")
    return SmartConfiguration(
        authorization_endpoint=urls["authorize"],
        token_endpoint=urls["token"],
        revocation_endpoint=urls.get("revoke"),
    )


def _resolve_endpoint(directory_url: str, endpoint: str) -> str:
    url = urljoin(directory_url, endpoint)
    if urlsplit(url).scheme not in ("https", urlsplit(directory_url).scheme):
        raise InsurerUnavailableError("an OAuth endpoint does not use HTTPS")
    return url
