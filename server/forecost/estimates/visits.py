"""Applies the cost formula to successive visits that share one running balance."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from forecost.benefits.member_plan import Balances, MemberPlan, TierBalances
from forecost.catalog.models import BenefitCategory
from forecost.estimates.charges import Charge, list_charges
from forecost.estimates.formula import ZERO, CostShare, calculate_cost_share
from forecost.estimates.schemas import AlternativeCondition
from forecost.plans.terms import NO_CHARGE, NOT_COVERED, BenefitRule
from forecost.providers.records import Price


class ChargeEstimate(NamedTuple):
    charge: Charge
    rule: BenefitRule
    balances_before: Balances
    share: CostShare


class VisitSequence:
    """Without `condition`, the provider is in the first tier and no first visits remain."""

    def __init__(
        self,
        member_plan: MemberPlan,
        opening_balances: TierBalances,
        condition: AlternativeCondition | None = None,
    ) -> None:
        self._member_plan = member_plan
        self._condition = condition
        self._visit_counts: dict[BenefitCategory, int] = defaultdict(int)
        self.balances = (
            opening_balances.second_tier
            if condition is AlternativeCondition.SECOND_TIER
            else opening_balances.first_tier
        )

    def add_visits(self, price: Price, quantity: int = 1) -> list[ChargeEstimate] | None:
        """Return None, and leave the balances unchanged, when a needed figure is unknown."""
        balances = self.balances
        estimates = []
        for charge in list_charges(price) * quantity:
            self._visit_counts[charge.category] += 1
            estimate = self._estimate_charge(charge, balances)
            if estimate is None:
                return None
            estimates.append(estimate)
            balances = estimate.share.balances_after
        self.balances = balances
        return estimates

    def _estimate_charge(self, charge: Charge, balances: Balances) -> ChargeEstimate | None:
        rule = self._select_rule(charge.category)
        if rule is None:
            return None
        share = calculate_cost_share(charge.amount, rule, balances)
        return None if share is None else ChargeEstimate(charge, rule, balances, share)

    def _select_rule(self, category: BenefitCategory) -> BenefitRule | None:
        terms = self._member_plan.terms_by_category[category]
        visit_number = self._visit_counts[category]
        if terms.visit_limit is not None and visit_number > terms.visit_limit:
            return NOT_COVERED
        if self._condition is AlternativeCondition.SECOND_TIER and terms.second_tier_rule:
            return terms.second_tier_rule
        if (
            self._condition is AlternativeCondition.FIRST_VISITS
            and terms.first_visits
            and visit_number <= terms.first_visits.visit_count
        ):
            return terms.first_visits.rule
        return get_stated_rule(category, self._member_plan)


def get_stated_rule(category: BenefitCategory, member_plan: MemberPlan) -> BenefitRule | None:
    rule = member_plan.terms_by_category[category].rule
    # Federal law makes in-network preventive care free, even where a filing omits its cost.
    if rule is None and category is BenefitCategory.PREVENTIVE:
        return NO_CHARGE
    return rule


def sum_member_cost(estimates: Iterable[ChargeEstimate]) -> Decimal:
    return sum((estimate.share.your_cost for estimate in estimates), ZERO)


def calculate_member_cost(
    price: Price, member_plan: MemberPlan, balances: TierBalances | None = None
) -> Decimal | None:
    """Return the cost of one visit. `balances` defaults to the member's current ones."""
    estimates = VisitSequence(member_plan, balances or member_plan.balances).add_visits(price)
    return None if estimates is None else sum_member_cost(estimates)
