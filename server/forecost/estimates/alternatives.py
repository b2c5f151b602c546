"""The cost under conditions that no data source reveals: the tier, and first visits left."""

from collections.abc import Sequence
from decimal import Decimal

from forecost.benefits.member_plan import MemberPlan, TierBalances
from forecost.estimates.charges import list_charges
from forecost.estimates.formula import ZERO
from forecost.estimates.schemas import AlternativeCondition, AlternativeCost
from forecost.estimates.visits import VisitSequence, sum_member_cost
from forecost.providers.records import Price


def list_alternatives(
    visit_prices: Sequence[Price],
    default_cost: Decimal,
    member_plan: MemberPlan,
    balances: TierBalances,
) -> list[AlternativeCost]:
    """Return each condition under which the visits together do not cost `default_cost`."""
    alternatives = []
    for condition, visit_count in _find_conditions(visit_prices, member_plan).items():
        cost = _calculate_total_cost(visit_prices, VisitSequence(member_plan, balances, condition))
        if cost is not None and cost != default_cost:
            alternatives.append(
                AlternativeCost(condition=condition, visit_count=visit_count, your_cost=cost)
            )
    return alternatives


def _find_conditions(
    visit_prices: Sequence[Price], member_plan: MemberPlan
) -> dict[AlternativeCondition, int | None]:
    """Map each condition that the plan states for these visits to its visit count, if any."""
    conditions: dict[AlternativeCondition, int | None] = {}
    for price in visit_prices:
        for charge in list_charges(price):
            terms = member_plan.terms_by_category[charge.category]
            if terms.second_tier_rule:
                conditions[AlternativeCondition.SECOND_TIER] = None
            if terms.first_visits:
                conditions[AlternativeCondition.FIRST_VISITS] = terms.first_visits.visit_count
    return conditions


def _calculate_total_cost(visit_prices: Sequence[Price], sequence: VisitSequence) -> Decimal | None:
    total_cost = ZERO
    for price in visit_prices:
        estimates = sequence.add_visits(price)
        if estimates is None:
            return None
        total_cost += sum_member_cost(estimates)
    return total_cost
