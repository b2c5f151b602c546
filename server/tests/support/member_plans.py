from datetime import UTC, date, datetime
from decimal import Decimal

from forecost.benefits.member_plan import Balances, MemberPlan, TierBalances
from forecost.benefits.schemas import BenefitsResponse, CategoryBenefit
from forecost.catalog.models import BenefitCategory
from forecost.plans.terms import BenefitTerms
from tests.support.plans import build_plan_terms


def build_balances(deductible_remaining, oop_max_remaining):
    amounts = (deductible_remaining, oop_max_remaining)
    return Balances(*(None if amount is None else Decimal(amount) for amount in amounts))


def build_member_plan(deductible_remaining=500, oop_max_remaining=5640, **terms_by_category):
    """Return a member of the standard plan, with only the benefit fields that estimates read."""
    terms = build_plan_terms().benefits | terms_by_category
    benefits = BenefitsResponse.model_construct(
        rules=[
            CategoryBenefit(category=name, source="plan", **dict(terms.get(name, BenefitTerms())))
            for name in BenefitCategory
        ],
        coverage_type="self",
        deductible_total=Decimal(2000),
        oop_max_total=Decimal(7500),
        is_referral_required=False,
        fetched_at=datetime(2026, 3, 1, tzinfo=UTC),
    )
    balances = build_balances(deductible_remaining, oop_max_remaining)
    reset_balances = build_balances(2000, 7500)
    return MemberPlan(
        network_id=1,
        prices_as_of=date(2026, 3, 1),
        benefits=benefits,
        balances=TierBalances(balances, balances),
        balances_after_reset=TierBalances(reset_balances, reset_balances),
    )
