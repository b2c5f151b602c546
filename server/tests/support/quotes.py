from forecost.catalog.lookup import find_service
from forecost.catalog.models import BenefitCategory
from forecost.estimates.quotes import quote_service
from forecost.providers.records import PriceStructure
from forecost.providers.schemas import ProviderResponse
from tests.support.providers import build_price


def build_procedure_price(facility_dollars, physician_dollars, **overrides):
    fields = {
        "structure": PriceStructure.FACILITY_AND_PHYSICIAN,
        "benefit_category": BenefitCategory.SURGERY_PHYSICIAN,
        "professional_cents": int(physician_dollars * 100),
    }
    return build_price(facility_dollars + physician_dollars, **fields | overrides)


def quote_price(price, member_plan, service_code="73721", is_hospital=False):
    provider = ProviderResponse.model_construct(id="provider-1", is_hospital=is_hospital)
    return quote_service(provider, find_service(service_code), price, member_plan)
