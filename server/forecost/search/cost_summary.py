"""The distribution of the member's cost over all matches. Amounts are cents until the response."""

import math
from bisect import bisect_right
from collections.abc import Iterable
from itertools import pairwise

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.models import BenefitCategory
from forecost.estimates.formula import convert_cents
from forecost.estimates.visits import get_stated_rule
from forecost.search.cost_series import UNKNOWN_CENTS, CostSeries
from forecost.search.schemas import CostBin, CostSummary, UniformCostReason

BIN_COUNT = 12


class _CostDistribution:
    def __init__(self, all_series: list[CostSeries]) -> None:
        self._all_series = all_series
        self.categories = {category for series in all_series for category in series.categories}
        self.count = sum(map(len, all_series))
        self.lowest = min(series.get_cost(0) for series in all_series)
        self.highest = max(series.get_cost(-1) for series in all_series)

    def count_below(self, cost: int) -> int:
        return sum(series.count_costs_below(cost) for series in self._all_series)

    def calculate_median(self) -> int:
        middle_indexes = {(self.count - 1) // 2, self.count // 2}
        return math.ceil(sum(map(self._find_cost, middle_indexes)) / len(middle_indexes))

    def _find_cost(self, index: int) -> int:
        """Return the cost at `index` of the sorted costs of all series."""
        costs = range(self.lowest, self.highest + 1)
        return costs[bisect_right(costs, index, key=self.count_below) - 1]


def summarize_costs(
    all_series: Iterable[CostSeries], member_plan: MemberPlan
) -> CostSummary | None:
    """Return None when no match has an estimate."""
    estimated = [series for series in all_series if series and series.get_cost(0) != UNKNOWN_CENTS]
    if not estimated:
        return None
    distribution = _CostDistribution(estimated)
    typical_cost = distribution.calculate_median()
    is_uniform = distribution.lowest == distribution.highest
    return CostSummary(
        provider_count=distribution.count,
        lowest_cost=convert_cents(distribution.lowest),
        typical_cost=convert_cents(typical_cost),
        highest_cost=convert_cents(distribution.highest),
        saving=convert_cents(typical_cost - distribution.lowest),
        bins=[] if is_uniform else _build_bins(distribution, typical_cost),
        uniform_reason=_identify_uniform_reason(distribution, member_plan) if is_uniform else None,
    )


def _build_bins(distribution: _CostDistribution, typical_cost: int) -> list[CostBin]:
    """A cost on the boundary of two bins counts in the higher one."""
    lowest, highest = distribution.lowest, distribution.highest
    edges = [
        lowest + math.ceil((highest - lowest) * index / BIN_COUNT) for index in range(BIN_COUNT)
    ]
    edges.append(highest + 1)
    counts_below = {edge: distribution.count_below(edge) for edge in edges}
    return [
        CostBin(
            lowest_cost=convert_cents(start),
            highest_cost=convert_cents(min(stop, highest)),
            provider_count=counts_below[stop] - counts_below[start],
            is_below_typical=stop <= typical_cost,
        )
        for start, stop in pairwise(edges)
    ]


def _identify_uniform_reason(
    distribution: _CostDistribution, member_plan: MemberPlan
) -> UniformCostReason:
    cost = convert_cents(distribution.lowest)
    if cost == 0 and distribution.categories == {BenefitCategory.PREVENTIVE}:
        return UniformCostReason.PREVENTIVE
    rules = [get_stated_rule(category, member_plan) for category in distribution.categories]
    is_oop_max_reached = member_plan.balances.first_tier.oop_max_remaining == 0
    if cost == 0 and is_oop_max_reached and all(rule and rule.oop_max_applies for rule in rules):
        return UniformCostReason.OOP_MAX_REACHED
    if cost > 0 and all(rule and rule.is_covered and rule.copay == cost for rule in rules):
        return UniformCostReason.COPAY
    return UniformCostReason.OTHER
