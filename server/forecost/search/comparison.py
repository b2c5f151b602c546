"""Compares one provider's price with those of the providers nearby."""

from decimal import Decimal

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.lookup import get_service, list_specialties
from forecost.catalog.models import PricingType, Service
from forecost.estimates.visits import calculate_member_cost
from forecost.providers.queries import find_prices, get_provider
from forecost.providers.schemas import ProviderResponse
from forecost.search.area import SearchArea
from forecost.search.area_prices import AreaPrices
from forecost.search.matches import find_specialty_matches, prepare_search_transaction
from forecost.search.ordering import PageRequest, select_page
from forecost.search.prices import classify_price
from forecost.search.schemas import (
    CheaperOption,
    ComparisonQuery,
    ComparisonResponse,
    ProviderRow,
    SearchFilters,
    SortOrder,
)

# A smaller saving is within an estimate's error, and not worth a change of provider.
MINIMUM_SAVING = Decimal(25)
MINIMUM_SAVING_FRACTION = Decimal("0.10")

_CHEAPEST_PROVIDER = PageRequest(SortOrder.COST, size=1)


def compare_provider(
    provider_id: str, query: ComparisonQuery, member_plan: MemberPlan
) -> ComparisonResponse:
    network_id = member_plan.network_id
    provider = get_provider(network_id, provider_id)
    service = get_service(query.service)
    price = find_prices(network_id, [provider.id], [service.code]).get((provider.id, service.code))
    if price is None:
        return ComparisonResponse(price_level=None, cheaper_option=None)

    area = _build_area(network_id, provider, query)
    prepare_search_transaction(area.network_id)
    matches = find_specialty_matches(
        _get_peer_specialties(provider, service), area, SearchFilters()
    )
    prices = AreaPrices(service, area, member_plan)
    page = select_page(matches, _CHEAPEST_PROVIDER, prices.build_cost_series(matches))
    cheapest_row = next(iter(prices.load_quoted_rows(page)), None)
    return ComparisonResponse(
        price_level=classify_price(price, prices.median_cents),
        cheaper_option=_build_option(cheapest_row, calculate_member_cost(price, member_plan)),
    )


def _build_area(network_id: int, provider: ProviderResponse, query: ComparisonQuery) -> SearchArea:
    if query.lat is None or query.lng is None:
        return SearchArea(network_id, provider.lat, provider.lng, query.radius)
    return SearchArea(network_id, query.lat, query.lng, query.radius)


def _get_peer_specialties(provider: ProviderResponse, service: Service) -> list[str]:
    """Any provider's scan is an alternative, but a pediatrician cannot replace a cardiologist."""
    if service.pricing_type is not PricingType.VISIT:
        return list(service.specialty_codes)
    # A provider lists its specialties by label, the primary one first. Labels are unique.
    codes_by_label = {specialty.label: specialty.code for specialty in list_specialties()}
    codes = [codes_by_label[label] for label in provider.specialties]
    return [code for code in codes if code in service.specialty_codes][:1]


def _build_option(row: ProviderRow | None, cost: Decimal | None) -> CheaperOption | None:
    if row is None or row.estimate is None or cost is None:
        return None
    saving = cost - row.estimate.your_cost
    if saving < max(MINIMUM_SAVING, cost * MINIMUM_SAVING_FRACTION):
        return None
    return CheaperOption(provider=row, saving=saving)
