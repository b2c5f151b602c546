"""Reads a directory through FHIR searches."""

from collections import Counter
from collections.abc import Iterable
from http import HTTPStatus
from string import digits
from urllib.parse import quote, urlencode

import msgspec

from forecost.clients.downloads import HttpStatusError
from forecost.errors import SourceError
from forecost.imports.directories.addresses import ZIP_CODE_LENGTH
from forecost.imports.directories.plan_net.datatypes import Reference
from forecost.imports.directories.plan_net.paging import iterate_search_results
from forecost.imports.directories.plan_net.resources import (
    HealthcareService,
    Location,
    Membership,
    Organization,
    OrganizationAffiliation,
    OutcomeError,
    Practitioner,
    PractitionerRole,
    Resource,
    decode_resource,
    read_type_name,
)
from forecost.imports.directories.plan_net.server import PlanNetServer
from forecost.imports.directories.plan_net.store import ResourceStore
from forecost.imports.json_files import report_json_errors

PAGE_SIZE = 100
# Some servers answer a larger page with an OperationOutcome.
REDUCED_PAGE_SIZE = 30
# Some servers end every search at this many matches, without saying so.
SEARCH_MATCH_LIMIT = 10_000

_INCLUDES_BY_TYPE: dict[type[Membership], tuple[str, ...]] = {
    PractitionerRole: ("practitioner", "location", "service"),
    OrganizationAffiliation: ("participating-organization", "location", "service"),
}


def require_network_roles(server: PlanNetServer, network_ids: Iterable[str]) -> None:
    """Raise SourceError unless each network has at least one PractitionerRole."""
    url = f"{server.base_url}/{PractitionerRole.__name__}"
    for network_id in network_ids:
        query = urlencode({"network": f"Organization/{network_id}", "_count": 1})
        if next(iterate_search_results(server, f"{url}?{query}"), None) is None:
            raise SourceError(url, f"no role belongs to the network {network_id}")


class DirectorySearch:
    """Fills `store` with the memberships of its networks and the resources that they reference."""

    def __init__(self, server: PlanNetServer, store: ResourceStore, discards: Counter[str]) -> None:
        self._server = server
        self._store = store
        self._discards = discards
        self._page_size = PAGE_SIZE

    def fetch_resources(self) -> None:
        for network_id in sorted(self._store.network_ids):
            self._search_partitions(PractitionerRole, network_id)
            self._search_affiliations(network_id)
        for role in self._store.iterate_memberships(PractitionerRole):
            self._fetch_missing(Practitioner, [role.practitioner])
            self._fetch_missing_locations(role)
        for affiliation in self._store.iterate_memberships(OrganizationAffiliation):
            self._fetch_missing(Organization, [affiliation.participating_organization])
            self._fetch_missing_locations(affiliation)

    def _search_affiliations(self, network_id: str) -> None:
        try:
            self._search_partitions(OrganizationAffiliation, network_id)
        except (HttpStatusError, OutcomeError):
            if OrganizationAffiliation.__name__ in self._server.fetch_resource_type_names():
                raise
            self._discards["search for facilities, which the server does not support"] += 1

    def _search_partitions(
        self, resource_type: type[Membership], network_id: str, zip_prefix: str = ""
    ) -> int:
        """Split a search by ZIP code prefix until no part ends at the limit. Count the matches."""
        criteria = {"network": f"Organization/{network_id}"}
        if zip_prefix:
            criteria["location.address-postalcode"] = zip_prefix
        match_count = self._search_pages(resource_type, criteria)
        if match_count != SEARCH_MATCH_LIMIT:
            return match_count
        if len(zip_prefix) < ZIP_CODE_LENGTH:
            match_count = sum(
                self._search_partitions(resource_type, network_id, zip_prefix + digit)
                for digit in digits
            )
            if match_count >= SEARCH_MATCH_LIMIT:
                return match_count
        raise SourceError(
            self._build_url(resource_type),
            f"the search ends at {SEARCH_MATCH_LIMIT:,} matches and cannot be split by ZIP code",
        )

    def _search_pages(self, resource_type: type[Membership], criteria: dict[str, str]) -> int:
        url = self._build_url(resource_type)
        includes = [f"{resource_type.__name__}:{name}" for name in _INCLUDES_BY_TYPE[resource_type]]
        query = urlencode({**criteria, "_include": includes, "_count": self._page_size}, doseq=True)
        match_count = 0
        try:
            for data in iterate_search_results(self._server, f"{url}?{query}"):
                self._store_resource(data, url)
                match_count += read_type_name(data) == resource_type.__name__
        except OutcomeError:
            if self._page_size == REDUCED_PAGE_SIZE:
                raise
            self._page_size = REDUCED_PAGE_SIZE
            return self._search_pages(resource_type, criteria)
        return match_count

    def _fetch_missing_locations(self, membership: Membership) -> None:
        self._fetch_missing(Location, membership.location)
        self._fetch_missing(HealthcareService, membership.healthcare_service)
        if not membership.location:
            for reference in membership.healthcare_service:
                if service := self._store.find_resource(HealthcareService, reference.id):
                    self._fetch_missing(Location, service.location)

    def _fetch_missing(
        self, resource_type: type[Resource], references: Iterable[Reference]
    ) -> None:
        """Read the resources that the server did not include with its matches."""
        for reference in references:
            if not reference.id or self._store.find_resource(resource_type, reference.id):
                continue
            url = f"{self._build_url(resource_type)}/{quote(reference.id, safe='')}"
            try:
                self._store_resource(self._server.fetch_content(url), url)
            except HttpStatusError as error:
                if error.status_code not in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
                    raise

    def _store_resource(self, data: bytes | msgspec.Raw, url: str) -> None:
        with report_json_errors(url):
            resource = decode_resource(data, url, self._discards)
        if resource:
            self._store.add_resources([resource])

    def _build_url(self, resource_type: type[Resource]) -> str:
        return f"{self._server.base_url}/{resource_type.__name__}"
