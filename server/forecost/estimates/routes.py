from flask import Blueprint

from forecost.api import api, declare_responses
from forecost.benefits.current import get_member_plan
from forecost.estimates.planner import estimate_planned_care, load_item_prices
from forecost.estimates.planner_schemas import PlannerRequest, PlannerResponse
from forecost.estimates.provider_services import get_service_quote, list_priced_services
from forecost.estimates.schemas import (
    ProviderServicePage,
    ProviderServicesQuery,
    QuoteQuery,
    QuoteResponse,
)

blueprint = Blueprint("estimates", __name__)


@blueprint.get("/providers/<provider_id>/quote")
@api.validate(resp=declare_responses(QuoteResponse))
def get_quote(provider_id: str, query: QuoteQuery) -> QuoteResponse:
    """Estimate the member's cost of one service at a provider."""
    return get_service_quote(provider_id, query.service, get_member_plan())


@blueprint.get("/providers/<provider_id>/services")
@api.validate(resp=declare_responses(ProviderServicePage))
def list_provider_services(provider_id: str, query: ProviderServicesQuery) -> ProviderServicePage:
    """List the services for which a provider has a price, the most common first."""
    return list_priced_services(provider_id, query, get_member_plan())


@blueprint.post("/estimates")
@api.validate(resp=declare_responses(PlannerResponse))
def create_estimate(json: PlannerRequest) -> PlannerResponse:
    """Estimate several services, in order, against one running balance."""
    member_plan = get_member_plan()
    return estimate_planned_care(load_item_prices(json.items, member_plan.network_id), member_plan)
