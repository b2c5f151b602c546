"""Quotes for the services of one provider."""

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.lookup import find_service, get_service, list_services
from forecost.catalog.matching import filter_services
from forecost.catalog.models import Service
from forecost.errors import InvalidFieldsError
from forecost.estimates.quotes import quote_service
from forecost.estimates.schemas import (
    ProviderServicePage,
    ProviderServicesQuery,
    QuotedService,
    QuoteResponse,
    ServiceResponse,
)
from forecost.estimates.visits import calculate_member_cost
from forecost.providers.queries import find_prices, get_provider
from forecost.providers.records import Price
from forecost.providers.schemas import ProviderResponse

PAGE_SIZE = 25


def get_service_quote(
    provider_id: str, service_code: str, member_plan: MemberPlan
) -> QuoteResponse:
    service = get_service(service_code)
    counterpart = find_service(service.counterpart_code) if service.counterpart_code else None
    provider = get_provider(member_plan.network_id, provider_id)
    services = [service, counterpart] if counterpart else [service]
    prices = _load_prices(provider, services, member_plan)

    price = prices.get(service.code)
    quoted_service = _build_quoted_service(provider, service, prices, member_plan)
    return QuoteResponse(
        **dict(quoted_service),
        provider=provider,
        benefits=member_plan.benefits,
        cost_after_reset=(
            price and calculate_member_cost(price, member_plan, member_plan.balances_after_reset)
        ),
        counterpart=(
            counterpart and _build_quoted_service(provider, counterpart, prices, member_plan)
        ),
    )


def list_priced_services(
    provider_id: str, query: ProviderServicesQuery, member_plan: MemberPlan
) -> ProviderServicePage:
    """Return one page. A cursor is the code of its page's first service."""
    provider = get_provider(member_plan.network_id, provider_id)
    candidates = filter_services(query.q) if query.q else list(list_services())
    prices = _load_prices(provider, candidates, member_plan)
    services = [service for service in candidates if service.code in prices]

    codes = [service.code for service in services]
    if query.cursor and query.cursor not in codes:
        raise InvalidFieldsError({"cursor": "The cursor does not belong to this list."})
    start_index = codes.index(query.cursor) if query.cursor else 0
    end_index = start_index + PAGE_SIZE
    return ProviderServicePage(
        items=[
            _build_quoted_service(provider, service, prices, member_plan)
            for service in services[start_index:end_index]
        ],
        next_cursor=codes[end_index] if end_index < len(codes) else None,
        total_count=len(codes),
    )


def _load_prices(
    provider: ProviderResponse, services: list[Service], member_plan: MemberPlan
) -> dict[str, Price]:
    codes = [service.code for service in services]
    prices = find_prices(member_plan.network_id, [provider.id], codes)
    return {service_code: price for (_, service_code), price in prices.items()}


def _build_quoted_service(
    provider: ProviderResponse, service: Service, prices: dict[str, Price], member_plan: MemberPlan
) -> QuotedService:
    quote, estimate = quote_service(provider, service, prices.get(service.code), member_plan)
    return QuotedService(
        service=ServiceResponse.model_validate(service), quote=quote, estimate=estimate
    )
