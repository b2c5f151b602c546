"""Follows the pages of a FHIR search."""

import time
from collections.abc import Iterator
from urllib.parse import urljoin

import msgspec

from forecost.clients.downloads import describe_source
from forecost.errors import SourceError
from forecost.imports.directories.plan_net.datatypes import FhirElement
from forecost.imports.directories.plan_net.resources import (
    OperationOutcome,
    OutcomeError,
    raise_for_outcome,
)
from forecost.imports.directories.plan_net.server import PlanNetServer

EMPTY_PAGE_RETRY_DELAYS_SECONDS = (0.5, 2)


class _Link(FhirElement, frozen=True):
    relation: str = ""
    url: str = ""


class _Entry(FhirElement, frozen=True):
    resource: msgspec.Raw


class Bundle(FhirElement, frozen=True, tag_field="resourceType"):
    link: tuple[_Link, ...] = ()
    entry: tuple[_Entry, ...] = ()

    @property
    def next_url(self) -> str:
        return next((link.url for link in self.link if link.relation == "next"), "")


_PAGE_DECODER: msgspec.json.Decoder[Bundle | OperationOutcome] = msgspec.json.Decoder(
    Bundle | OperationOutcome
)


def iterate_search_results(server: PlanNetServer, url: str) -> Iterator[msgspec.Raw]:
    """Yield the matched and included resources of every page."""
    visited_urls = set()
    while url not in visited_urls:
        visited_urls.add(url)
        page = _fetch_page_with_retries(server, url)
        yield from (entry.resource for entry in page.entry)
        if not page.next_url:
            return
        url = urljoin(url, page.next_url)
    raise SourceError(describe_source(url), "the next link of a page leads to an earlier page")


def _fetch_page_with_retries(server: PlanNetServer, url: str) -> Bundle:
    """Some servers end a search with a transient empty page, which would drop providers."""
    page = _fetch_page(server, url)
    for delay_seconds in EMPTY_PAGE_RETRY_DELAYS_SECONDS:
        if page.entry or page.next_url:
            break
        time.sleep(delay_seconds)
        page = _fetch_page(server, url)
    return page


def _fetch_page(server: PlanNetServer, url: str) -> Bundle:
    page = server.fetch_document(url, _PAGE_DECODER)
    if isinstance(page, OperationOutcome):
        raise_for_outcome(page, describe_source(url))
        raise OutcomeError(describe_source(url), "the FHIR server sent no Bundle")
    return page
