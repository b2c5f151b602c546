"""Matches what a member types to services and specialties."""

from forecost.catalog.lookup import (
    find_group,
    find_service,
    list_group_services,
    list_groups,
    list_services,
    list_specialties,
)
from forecost.catalog.models import PricingType, Service, ServiceGroup, Specialty
from forecost.catalog.term_index import Entry, TermIndex

# Words that people add to a name without changing its meaning: "knee MRI scan".
_GENERIC_SERVICE_WORDS = {
    PricingType.ADVANCED_IMAGING: "scan imaging left right",
    PricingType.IMAGING: "scan imaging left right",
    PricingType.LAB: "lab test",
    PricingType.VISIT: "visit appointment",
    PricingType.PROCEDURE: "procedure left right",
    PricingType.THERAPY: "visit session",
    PricingType.OTHER: "",
}
_GENERIC_SPECIALTY_WORDS = (
    "center certified clinic doctor dr facility general licensed medicine outpatient physician "
    "provider registered service specialist"
)


def _build_group_entry(group: ServiceGroup) -> Entry[Service | ServiceGroup]:
    return Entry(group, names=[group.label, *group.synonyms], context=[])


def _build_service_entry(service: Service) -> Entry[Service | ServiceGroup]:
    names = [service.label, service.short_label, service.billing_code, *service.synonyms]
    context = [service.description, _GENERIC_SERVICE_WORDS[service.pricing_type]]
    if service.group_code and (group := find_group(service.group_code)):
        context += [group.label, *group.synonyms]
    return Entry(service, names, context)


def _build_specialty_entry(specialty: Specialty) -> Entry[Specialty]:
    return Entry(specialty, [specialty.label, *specialty.synonyms], [_GENERIC_SPECIALTY_WORDS])


_SERVICE_INDEX = TermIndex(
    [*map(_build_group_entry, list_groups()), *map(_build_service_entry, list_services())]
)
_SPECIALTY_INDEX = TermIndex([*map(_build_specialty_entry, list_specialties())])


def suggest_services(text: str, limit: int) -> list[Service | ServiceGroup]:
    """Return the completions of `text` or, when it has none, its near matches."""
    matches = _SERVICE_INDEX.search(text) or _SERVICE_INDEX.search_approximately(text)
    # A group can have the label of its first member, and both lead to the same results.
    matches_by_label: dict[str, Service | ServiceGroup] = {}
    for match in matches:
        matches_by_label.setdefault(match.label, match)
    return list(matches_by_label.values())[:limit]


def suggest_specialties(text: str, limit: int) -> list[Specialty]:
    """Return the completions of `text` or, when it has none, its near matches."""
    matches = _SPECIALTY_INDEX.search(text) or _SPECIALTY_INDEX.search_approximately(text)
    return matches[:limit]


def resolve_service(term: str) -> Service | None:
    """Return the service that `term` names, or the first member of the group that it names."""
    # A billing code alone does not establish a free screening, so it gives the diagnostic service.
    match = find_service(term.strip()) or _SERVICE_INDEX.resolve(term)
    return list_group_services(match.code)[0] if isinstance(match, ServiceGroup) else match


def resolve_specialty(term: str) -> Specialty | None:
    return _SPECIALTY_INDEX.resolve(term)


def filter_services(text: str) -> list[Service]:
    """Return every service that matches `text`, best first. Blank text matches all."""
    if not text.strip():
        return list_services()
    return [match for match in _SERVICE_INDEX.search(text) if isinstance(match, Service)]
