"""Orders matches by the member's cost without applying the formula to each of them.

Under one benefit rule, the cost never falls as the price rises. Sorting by price therefore sorts
by cost, and a binary search finds any cost with a few calls of the formula.
"""

from bisect import bisect_left, bisect_right

import numpy as np

from forecost.benefits.member_plan import MemberPlan
from forecost.estimates.charges import list_charges
from forecost.estimates.visits import calculate_member_cost
from forecost.providers.cursors import SortKey
from forecost.providers.records import Price
from forecost.search.arrays import IntegerArray
from forecost.search.matches import Matches
from forecost.search.prices import PriceGroup

# Sorts after every real amount.
UNKNOWN_CENTS = 2**31


class CostSeries:
    """The matches that have a price in one `PriceGroup`, ordered by cost and then by price."""

    def __init__(self, group: PriceGroup, matches: Matches, member_plan: MemberPlan) -> None:
        self._group = group
        self._member_plan = member_plan
        self._costs: dict[tuple[int, int], int] = {}
        self.categories = [charge.category for charge in list_charges(self._build_price(0, 0))]

        price_indexes, match_indexes = _join_ids(group.provider_ids, matches.provider_ids)
        totals, fees = group.total_cents[price_indexes], group.professional_cents[price_indexes]
        if len(self.categories) == 1:
            order = np.argsort(totals)
        else:
            # With two rules, the cost also depends on how the total divides between them.
            order = np.lexsort((totals, self._calculate_costs(totals, fees)))
        self.match_indexes: IntegerArray = match_indexes[order]
        self.total_cents: IntegerArray = totals[order]
        self._professional_cents: IntegerArray = fees[order]

    def __len__(self) -> int:
        return len(self.match_indexes)

    def get_cost(self, index: int) -> int:
        """Return cents. Either every cost of a series is `UNKNOWN_CENTS`, or none is."""
        return self._calculate_cost(
            self.total_cents.item(index), self._professional_cents.item(index)
        )

    def get_costs(self, window: slice) -> IntegerArray:
        return self._calculate_costs(self.total_cents[window], self._professional_cents[window])

    def count_costs_below(self, cents: int) -> int:
        return bisect_left(range(len(self)), cents, key=self.get_cost)

    def find_window(self, cost_and_price: SortKey, count: int) -> slice:
        """Cover the ties of `cost_and_price`, the next `count` matches, and the last one's ties."""
        indexes = range(len(self))
        start = bisect_left(indexes, cost_and_price, key=self._get_sort_key)
        stop = bisect_right(indexes, cost_and_price, key=self._get_sort_key) + count
        if stop < len(self):
            stop = bisect_right(indexes, self._get_sort_key(stop - 1), key=self._get_sort_key)
        return slice(start, stop)

    def _get_sort_key(self, index: int) -> SortKey:
        return self.get_cost(index), self.total_cents.item(index)

    def _calculate_costs(self, totals: IntegerArray, fees: IntegerArray) -> IntegerArray:
        return np.fromiter(map(self._calculate_cost, totals.tolist(), fees.tolist()), np.int64)

    def _calculate_cost(self, total_cents: int, professional_cents: int) -> int:
        amounts = (total_cents, professional_cents)
        if amounts not in self._costs:
            cost = calculate_member_cost(self._build_price(*amounts), self._member_plan)
            self._costs[amounts] = UNKNOWN_CENTS if cost is None else int(cost * 100)
        return self._costs[amounts]

    def _build_price(self, total_cents: int, professional_cents: int) -> Price:
        return Price(
            structure=self._group.structure,
            benefit_category=self._group.benefit_category,
            total_cents=total_cents,
            professional_cents=professional_cents,
            typical_side=None,
            minimum_cents=total_cents,
            maximum_cents=total_cents,
        )


def _join_ids(ids: IntegerArray, sorted_ids: IntegerArray) -> tuple[IntegerArray, IntegerArray]:
    """Return the indexes, in `ids` and in `sorted_ids`, of the values that both contain."""
    # searchsorted is several times faster when the values that it looks up are sorted too.
    order = np.argsort(ids)
    positions = np.searchsorted(sorted_ids, ids[order])
    is_common = np.append(sorted_ids, -1)[positions] == ids[order]
    return order[is_common], positions[is_common]
