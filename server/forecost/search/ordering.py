"""Selects one page of matches in a sort order.

Equal costs order by price, and equal ratings by review count. Distance and then provider id break
the remaining ties, so every match has a distinct sort key, and appears on exactly one page.
"""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from forecost.providers.cursors import SortKey
from forecost.providers.identifiers import format_provider_id
from forecost.search.area import FEET_PER_MILE
from forecost.search.arrays import IntegerArray
from forecost.search.cost_series import UNKNOWN_CENTS, CostSeries
from forecost.search.matches import Matches
from forecost.search.schemas import SortOrder


class PageRequest(NamedTuple):
    sort: SortOrder
    size: int
    # The sort key of the previous page's last match.
    after: SortKey | None = None


class MatchPage(NamedTuple):
    # By provider id, in sort order.
    distances_miles: dict[str, float]
    # None on the last page.
    last_key: SortKey | None


def select_page(
    matches: Matches, request: PageRequest, all_series: Sequence[CostSeries] = ()
) -> MatchPage:
    tie_breakers = [matches.distances_feet, matches.provider_ids]
    match request.sort:
        case SortOrder.COST:
            key_columns = _build_cost_keys(tie_breakers, all_series, request)
        case SortOrder.DISTANCE:
            key_columns = tie_breakers
        case SortOrder.RATING:
            key_columns = [-matches.ratings_tenths, -matches.review_counts, *tie_breakers]
    # One extra key shows whether another page follows.
    keys = _select_lowest_keys(key_columns, request.after, request.size + 1)
    return MatchPage(
        distances_miles={
            format_provider_id(provider_id): round(distance_feet / FEET_PER_MILE, 2)
            for *_, distance_feet, provider_id in keys[: request.size]
        },
        last_key=keys[request.size - 1] if len(keys) > request.size else None,
    )


def _build_cost_keys(
    tie_breakers: list[IntegerArray], all_series: Sequence[CostSeries], request: PageRequest
) -> list[IntegerArray]:
    """Return key columns without the priced matches that cannot be on the requested page."""
    match_count = len(tie_breakers[0])
    costs = np.full(match_count, UNKNOWN_CENTS)
    prices = np.full(match_count, UNKNOWN_CENTS)
    is_candidate = np.full(match_count, True)
    last_cost_and_price = request.after[:2] if request.after else (0, 0)
    for series in all_series:
        window = series.find_window(last_cost_and_price, request.size + 1)
        candidates = series.match_indexes[window]
        is_candidate[series.match_indexes] = False
        is_candidate[candidates] = True
        costs[candidates] = series.get_costs(window)
        prices[candidates] = series.total_cents[window]
    return [column[is_candidate] for column in (costs, prices, *tie_breakers)]


def _select_lowest_keys(
    key_columns: list[IntegerArray], after: SortKey | None, count: int
) -> list[SortKey]:
    """Narrow the rows column by column, which takes linear time even when most of them tie."""
    selected: list[int] = []
    tied = np.flatnonzero(_mark_keys_after(key_columns, after))
    for column in key_columns:
        missing_count = count - len(selected)
        if len(tied) <= missing_count:
            break
        values = column[tied]
        cutoff = np.partition(values, missing_count - 1)[missing_count - 1]
        selected.extend(tied[values < cutoff])
        tied = tied[values == cutoff]
    selected.extend(tied)
    return sorted(tuple(column.item(index) for column in key_columns) for index in selected)


def _mark_keys_after(key_columns: list[IntegerArray], after: SortKey | None) -> NDArray[np.bool_]:
    row_count = len(key_columns[0])
    if after is None:
        return np.full(row_count, True)
    is_after, is_tied = np.full(row_count, False), np.full(row_count, True)
    for column, value in zip(key_columns, after, strict=True):
        is_after |= is_tied & (column > value)
        is_tied &= column == value
    return is_after
