"""The quote and the estimate for one visit of one service at one provider."""

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.models import BenefitCategory, PricingType, Service
from forecost.estimates.alternatives import list_alternatives
from forecost.estimates.breakdown import list_estimate_lines, list_price_parts
from forecost.estimates.charges import list_charges
from forecost.estimates.formula import convert_cents
from forecost.estimates.schemas import CostEstimate, MissingFigure, PriceQuote
from forecost.estimates.visits import VisitSequence, get_stated_rule, sum_member_cost
from forecost.providers.records import Price
from forecost.providers.schemas import ProviderResponse

# A hospital's price for these is the clinician's, and the hospital may bill its own fee too.
FACILITY_FEE_PRICING_TYPES = (PricingType.VISIT, PricingType.THERAPY, PricingType.OTHER)
REFERRAL_CATEGORIES = (BenefitCategory.SPECIALIST, BenefitCategory.SURGERY_PHYSICIAN)


def quote_service(
    provider: ProviderResponse, service: Service, price: Price | None, member_plan: MemberPlan
) -> tuple[PriceQuote | None, CostEstimate | None]:
    if price is None:
        return None, None
    estimate = _build_estimate(provider, service, price, member_plan)
    missing_figure = None if estimate else _identify_missing_figure(price, member_plan)
    return _build_quote(provider, service, price, member_plan, missing_figure), estimate


def _build_quote(
    provider: ProviderResponse,
    service: Service,
    price: Price,
    member_plan: MemberPlan,
    missing_figure: MissingFigure | None,
) -> PriceQuote:
    category = list_charges(price)[0].category
    rule = get_stated_rule(category, member_plan)
    benefits = member_plan.benefits
    return PriceQuote(
        provider_id=provider.id,
        service_code=service.code,
        average_price=convert_cents(price.total_cents),
        minimum_price=convert_cents(price.minimum_cents),
        maximum_price=convert_cents(price.maximum_cents),
        parts=list_price_parts(price),
        may_add_facility_fee=(
            provider.is_hospital and service.pricing_type in FACILITY_FEE_PRICING_TYPES
        ),
        prices_as_of=member_plan.prices_as_of,
        benefit_category=category,
        copay=rule.copay if rule else None,
        coinsurance_pct=rule.coinsurance_pct if rule else None,
        deductible_applies=rule.deductible_applies if rule else None,
        needs_referral=(
            benefits.is_referral_required and price.benefit_category in REFERRAL_CATEGORIES
        ),
        missing_figure=missing_figure,
        fetched_at=benefits.fetched_at,
    )


def _build_estimate(
    provider: ProviderResponse, service: Service, price: Price, member_plan: MemberPlan
) -> CostEstimate | None:
    sequence = VisitSequence(member_plan, member_plan.balances)
    estimates = sequence.add_visits(price)
    if estimates is None:
        return None
    shares = [estimate.share for estimate in estimates]
    your_cost = sum_member_cost(estimates)
    return CostEstimate(
        provider_id=provider.id,
        service_code=service.code,
        is_covered=any(estimate.rule.is_covered for estimate in estimates),
        deductible_portion=sum(share.deductible_portion for share in shares),
        copay=sum(share.copay_portion for share in shares),
        coinsurance_portion=sum(share.coinsurance_portion for share in shares),
        your_cost=your_cost,
        plan_pays=sum(share.plan_pays for share in shares),
        lines=list_estimate_lines(estimates),
        alternatives=list_alternatives([price], your_cost, member_plan, member_plan.balances),
        deductible_remaining_after=sequence.balances.deductible_remaining,
    )


def _identify_missing_figure(price: Price, member_plan: MemberPlan) -> MissingFigure:
    if any(get_stated_rule(charge.category, member_plan) is None for charge in list_charges(price)):
        return MissingFigure.RULE
    benefits = member_plan.benefits
    if benefits.coverage_type is None and benefits.member.deductible.met is not None:
        return MissingFigure.COVERAGE_TYPE
    return MissingFigure.DEDUCTIBLE
