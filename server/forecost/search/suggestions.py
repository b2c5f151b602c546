"""Autocomplete, and the lists that a member browses without typing."""

from forecost.catalog.lookup import list_services, list_specialties
from forecost.catalog.matching import filter_services
from forecost.search.area import SearchArea
from forecost.search.matches import prepare_search_transaction
from forecost.search.name_search import find_name_matches
from forecost.search.ordering import PageRequest, select_page
from forecost.search.rows import load_rows
from forecost.search.schemas import (
    CatalogItem,
    CatalogQuery,
    ProviderRow,
    Radius,
    SearchFilters,
    SearchKind,
    SortOrder,
)
from forecost.search.terms import build_service_item, build_specialty_item, suggest_terms

SUGGESTIONS_PER_KIND = 8
# One name can have many addresses, so more providers are read than names are suggested.
_NEAREST_PROVIDERS = PageRequest(SortOrder.DISTANCE, size=4 * SUGGESTIONS_PER_KIND)


def list_catalog_items(query: CatalogQuery, network_id: int) -> list[CatalogItem]:
    if query.category:
        services = filter_services(query.q or "")
        return [build_service_item(item) for item in services if item.category is query.category]
    kinds = [query.kind] if query.kind else list(SearchKind)
    if query.q is None:
        return [item for item in _list_all_items() if item.kind in kinds]
    items = [item for kind in kinds for item in suggest_terms(kind, query.q, SUGGESTIONS_PER_KIND)]
    if SearchKind.DOCTOR in kinds and query.lat is not None and query.lng is not None:
        items += _suggest_names(query.q, SearchArea(network_id, query.lat, query.lng, max(Radius)))
    return items


def _list_all_items() -> list[CatalogItem]:
    return [
        *map(build_service_item, list_services()),
        *map(build_specialty_item, list_specialties()),
    ]


def _suggest_names(text: str, area: SearchArea) -> list[CatalogItem]:
    prepare_search_transaction(area.network_id)
    matches = find_name_matches(text, area, SearchFilters())
    if matches is None:
        return []
    nearest_by_name: dict[str, ProviderRow] = {}
    for row in load_rows(select_page(matches, _NEAREST_PROVIDERS), area.network_id):
        nearest_by_name.setdefault(row.name, row)
    return [_build_provider_item(row) for row in nearest_by_name.values()][:SUGGESTIONS_PER_KIND]


def _build_provider_item(row: ProviderRow) -> CatalogItem:
    return CatalogItem(
        kind=SearchKind.DOCTOR,
        code=row.id,
        label=row.name,
        description=" · ".join([*row.specialties[:1], f"{row.city}, {row.state}"]),
        synonyms=[],
        category=None,
        provider_type=row.type,
    )
