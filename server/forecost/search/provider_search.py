"""Searches the member's network by service, specialty or name."""

from collections.abc import Iterable
from typing import NamedTuple

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.lookup import list_group_services
from forecost.catalog.models import Service, Specialty
from forecost.errors import InvalidFieldsError
from forecost.estimates.schemas import ServiceResponse
from forecost.providers.cursors import SortKey, decode_cursor, encode_cursor
from forecost.search.area import SearchArea
from forecost.search.area_prices import AreaPrices
from forecost.search.cost_series import CostSeries
from forecost.search.cost_summary import summarize_costs
from forecost.search.matches import Matches, find_specialty_matches, prepare_search_transaction
from forecost.search.name_search import find_name_matches
from forecost.search.ordering import PageRequest, select_page
from forecost.search.rows import load_rows
from forecost.search.schemas import (
    GroupMember,
    ProviderPage,
    ProviderRow,
    ProviderSearchQuery,
    SearchKind,
    SearchSummary,
    SortOrder,
)
from forecost.search.terms import resolve_term, suggest_terms

PAGE_SIZE = 25
NEAR_MATCH_COUNT = 5


class _Results(NamedTuple):
    rows: list[ProviderRow]
    last_key: SortKey | None
    total_count: int
    all_series: Iterable[CostSeries] = ()
    is_term_matched: bool = True


_UNMATCHED_TERM = _Results(rows=[], last_key=None, total_count=0, is_term_matched=False)


def search_providers(query: ProviderSearchQuery, member_plan: MemberPlan) -> ProviderPage:
    list_name = query.model_dump_json(exclude={"cursor"})
    request = PageRequest(_get_sort_order(query), PAGE_SIZE, decode_cursor(query.cursor, list_name))
    area = SearchArea(member_plan.network_id, query.lat, query.lng, query.radius)
    subject = resolve_term(query)
    prepare_search_transaction(area.network_id)
    match subject:
        case Service():
            results = _search_service(subject, query, area, request, member_plan)
        case Specialty():
            results = _search_specialty(subject, query, area, request)
        case None if query.kind is SearchKind.DOCTOR:
            matches = find_name_matches(query.term, area, query)
            results = _UNMATCHED_TERM if matches is None else _load_page(matches, area, request)
        case None:
            results = _UNMATCHED_TERM
    return ProviderPage(
        items=results.rows,
        next_cursor=encode_cursor(results.last_key, list_name),
        summary=None if request.after else _build_summary(query, subject, results, member_plan),
    )


def _get_sort_order(query: ProviderSearchQuery) -> SortOrder:
    if query.kind is SearchKind.SERVICE:
        return query.sort or SortOrder.COST
    if query.sort is SortOrder.COST:
        raise InvalidFieldsError({"sort": "sort=cost requires kind=service."})
    return query.sort or SortOrder.DISTANCE


def _search_service(
    service: Service,
    query: ProviderSearchQuery,
    area: SearchArea,
    request: PageRequest,
    member_plan: MemberPlan,
) -> _Results:
    matches = find_specialty_matches(service.specialty_codes, area, query)
    prices = AreaPrices(service, area, member_plan)
    needs_costs = request.after is None or request.sort is SortOrder.COST
    all_series = prices.build_cost_series(matches) if needs_costs else []
    page = select_page(matches, request, all_series)
    rows = prices.load_quoted_rows(page)
    return _Results(rows, page.last_key, len(matches.provider_ids), all_series)


def _search_specialty(
    specialty: Specialty, query: ProviderSearchQuery, area: SearchArea, request: PageRequest
) -> _Results:
    results = _load_page(find_specialty_matches([specialty.code], area, query), area, request)
    for row in results.rows:
        row.specialties.sort(key=lambda label: label != specialty.label)
    return results


def _load_page(matches: Matches, area: SearchArea, request: PageRequest) -> _Results:
    page = select_page(matches, request)
    return _Results(load_rows(page, area.network_id), page.last_key, len(matches.provider_ids))


def _build_summary(
    query: ProviderSearchQuery,
    subject: Service | Specialty | None,
    results: _Results,
    member_plan: MemberPlan,
) -> SearchSummary:
    service = subject if isinstance(subject, Service) else None
    members = list_group_services(service.group_code) if service and service.group_code else []
    return SearchSummary(
        is_term_matched=results.is_term_matched,
        term_code=subject.code if subject else None,
        label=subject.label if subject else query.term,
        near_matches=[] if subject else suggest_terms(query.kind, query.term, NEAR_MATCH_COUNT),
        service=ServiceResponse.model_validate(service) if service else None,
        group_members=[GroupMember.model_validate(member) for member in members],
        total_count=results.total_count,
        cost_summary=summarize_costs(results.all_series, member_plan),
        benefits_fetched_at=member_plan.benefits.fetched_at,
        is_stale=member_plan.benefits.is_stale,
    )
