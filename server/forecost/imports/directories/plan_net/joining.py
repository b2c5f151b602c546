"""Joins each role and affiliation with its provider, services and locations."""

from collections.abc import Iterator
from functools import lru_cache, partial
from itertools import chain

from forecost.imports.directories.addresses import normalize_address
from forecost.imports.directories.entries import (
    DiscardedRecordError,
    DiscardReason,
    ReadContext,
    build_entry,
)
from forecost.imports.directories.fields import deduplicate_values, parse_update_date
from forecost.imports.directories.plan_net import elements
from forecost.imports.directories.plan_net.identities import read_identity
from forecost.imports.directories.plan_net.resources import (
    HealthcareService,
    Location,
    Organization,
    OrganizationAffiliation,
    Practitioner,
    PractitionerRole,
)
from forecost.imports.directories.plan_net.specialties import read_taxonomy_codes
from forecost.imports.directories.plan_net.store import ResourceStore
from forecost.imports.directories.sites import Site
from forecost.providers.records import DirectoryEntry

_CACHE_SIZE = 4096

RoleOrAffiliation = PractitionerRole | OrganizationAffiliation


class ResourceJoiner:
    def __init__(self, store: ResourceStore, context: ReadContext) -> None:
        self._store = store
        self._context = context
        self._find_service = lru_cache(_CACHE_SIZE)(partial(store.find_resource, HealthcareService))
        self._find_site = lru_cache(_CACHE_SIZE)(self._load_site)

    def iterate_entries(self) -> Iterator[DirectoryEntry]:
        memberships: Iterator[RoleOrAffiliation] = chain(
            self._store.iterate_memberships(PractitionerRole),
            self._store.iterate_memberships(OrganizationAffiliation),
        )
        for membership in memberships:
            try:
                self._require_current(membership)
                yield from self._build_entries(membership, self._get_provider(membership))
            except DiscardedRecordError as error:
                self._context.discards[error.reason] += 1

    def _require_current(self, membership: RoleOrAffiliation) -> None:
        if not membership.active:
            raise DiscardedRecordError(DiscardReason.INACTIVE)
        period = membership.period
        if period and not self._context.validity.check_period(*elements.parse_period(period)):
            raise DiscardedRecordError(DiscardReason.NOT_CURRENT)

    def _get_provider(self, membership: RoleOrAffiliation) -> Practitioner | Organization:
        provider = (
            self._store.find_resource(Practitioner, membership.practitioner.id)
            if isinstance(membership, PractitionerRole)
            else self._store.find_resource(Organization, membership.participating_organization.id)
        )
        if provider is None:
            raise DiscardedRecordError(DiscardReason.UNRESOLVED)
        if not provider.active:
            raise DiscardedRecordError(DiscardReason.INACTIVE)
        return provider

    def _build_entries(
        self, membership: RoleOrAffiliation, provider: Practitioner | Organization
    ) -> Iterator[DirectoryEntry]:
        identity = read_identity(provider)
        services = self._list_active_services(membership)
        for location, site in self._list_sites(membership, services):
            local_services = [service for service in services if _is_offered_at(service, location)]
            # The most specific resource comes first.
            resources = (membership, location, *local_services, provider)
            yield build_entry(
                identity,
                site,
                taxonomy_codes=read_taxonomy_codes(membership, provider, local_services),
                phone=elements.find_phone(resources),
                accepts_new_patients=elements.find_new_patient_status(
                    resources, self._store.network_ids
                ),
                updated_on=parse_update_date(membership.meta.last_updated.partition("T")[0]),
            )

    def _list_active_services(self, membership: RoleOrAffiliation) -> list[HealthcareService]:
        services = [self._find_service(reference.id) for reference in membership.healthcare_service]
        return [service for service in services if service and service.active]

    def _list_sites(
        self, membership: RoleOrAffiliation, services: list[HealthcareService]
    ) -> list[tuple[Location, Site]]:
        references = membership.location or [
            reference for service in services for reference in service.location
        ]
        location_ids = deduplicate_values([reference.id for reference in references])
        if sites := list(filter(None, map(self._find_site, location_ids))):
            return sites
        raise DiscardedRecordError(DiscardReason.NO_ADDRESS)

    def _load_site(self, location_id: str) -> tuple[Location, Site] | None:
        location = self._store.find_resource(Location, location_id)
        if location is None or location.status.lower() in ("inactive", "suspended"):
            return None
        address = location.address
        site = self._context.locator.locate_address(
            normalize_address(address.line, address.city, address.state, address.postal_code),
            location.position.parse_position(),
        )
        if site is None:
            self._context.discards[DiscardReason.UNKNOWN_ADDRESS] += 1
            return None
        return location, site


def _is_offered_at(service: HealthcareService, location: Location) -> bool:
    location_ids = [reference.id for reference in service.location]
    return not location_ids or str(location.id) in location_ids
