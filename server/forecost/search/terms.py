"""Matches a search term to the catalog's services and specialties."""

from forecost.catalog.lookup import find_service, find_specialty, list_group_services
from forecost.catalog.matching import (
    resolve_service,
    resolve_specialty,
    suggest_services,
    suggest_specialties,
)
from forecost.catalog.models import Service, ServiceGroup, Specialty
from forecost.search.schemas import CatalogItem, ProviderSearchQuery, SearchKind

# Synonyms are stored in lowercase, so an abbreviation such as "ob gyn" cannot be displayed.
MAXIMUM_ABBREVIATION_LENGTH = 6


def resolve_term(query: ProviderSearchQuery) -> Service | Specialty | None:
    """Prefer `term_code`, which a bookmark can hold after the catalog has dropped it."""
    code = query.term_code or ""
    match query.kind:
        case SearchKind.SERVICE:
            most_common_member = next(iter(list_group_services(code)), None)
            return find_service(code) or most_common_member or resolve_service(query.term)
        case SearchKind.SPECIALTY:
            return find_specialty(code) or resolve_specialty(query.term)
        case SearchKind.DOCTOR:
            return None


def suggest_terms(kind: SearchKind, text: str, limit: int) -> list[CatalogItem]:
    """Return the completions of `text` or, when it has none, its near matches."""
    match kind:
        case SearchKind.SERVICE:
            return [build_service_item(match) for match in suggest_services(text, limit)]
        case SearchKind.SPECIALTY:
            return [build_specialty_item(match) for match in suggest_specialties(text, limit)]
        case SearchKind.DOCTOR:
            return []


def build_service_item(item: Service | ServiceGroup) -> CatalogItem:
    service = item if isinstance(item, Service) else list_group_services(item.code)[0]
    return CatalogItem(
        kind=SearchKind.SERVICE,
        code=item.code,
        label=item.label,
        description=item.description,
        synonyms=item.synonyms,
        category=service.category,
        provider_type=None,
    )


def build_specialty_item(specialty: Specialty) -> CatalogItem:
    names = (name for name in specialty.synonyms if len(name) > MAXIMUM_ABBREVIATION_LENGTH)
    return CatalogItem(
        kind=SearchKind.SPECIALTY,
        code=specialty.code,
        label=specialty.label,
        description=next(names, "").capitalize(),
        synonyms=specialty.synonyms,
        category=None,
        provider_type=None,
    )
