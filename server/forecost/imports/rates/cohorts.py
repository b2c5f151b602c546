"""Groups the providers that have the same prices for a billing code."""

from collections import defaultdict
from itertools import chain, pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from forecost.imports.rates.contracts import Contracts
from forecost.imports.rates.price_rows import PriceRow
from forecost.imports.rates.provider_table import INDEX_TYPE


class Cohort(NamedTuple):
    row_sets: list[frozenset[PriceRow]]
    provider_indexes: list[int]

    def list_rows(self) -> list[PriceRow]:
        return list(chain.from_iterable(self.row_sets))


def list_memberships(contracts: Contracts) -> NDArray[np.int32]:
    """Return the provider indexes of all groups. A provider recurs for each of its groups."""
    return np.frombuffer(b"".join(contracts), INDEX_TYPE)


def build_cohorts(contracts: Contracts, is_included: NDArray[np.bool_]) -> list[Cohort]:
    """Partition the providers for which `is_included` is true by the contracts that they have."""
    id_by_row_set: dict[frozenset[PriceRow], int] = {}
    group_row_set_ids = [
        id_by_row_set.setdefault(frozenset(rows), len(id_by_row_set)) for rows in contracts.values()
    ]
    group_sizes = [len(group) // INDEX_TYPE.itemsize for group in contracts]
    providers = list_memberships(contracts)
    row_set_ids = np.array(group_row_set_ids, INDEX_TYPE).repeat(group_sizes)
    mask = is_included[providers]
    row_sets = list(id_by_row_set)
    return [
        Cohort([row_sets[row_set_id] for row_set_id in key], indexes)
        for key, indexes in _group_providers(providers[mask], row_set_ids[mask]).items()
    ]


def _group_providers(
    providers: NDArray[np.int32], row_set_ids: NDArray[np.int32]
) -> dict[tuple[int, ...], list[int]]:
    """Given (provider, row set) pairs, map each combination of row sets to its providers."""
    order = np.lexsort((row_set_ids, providers))
    distinct_providers, starts = np.unique(providers[order], return_index=True)
    # A memoryview yields plain integers one at a time, where tolist() would hold millions.
    sorted_ids = row_set_ids[order].data
    boundaries = pairwise(np.append(starts, len(order)).data)
    providers_by_key = defaultdict(list)
    for provider, (start, end) in zip(distinct_providers.data, boundaries, strict=True):
        providers_by_key[tuple(sorted_ids[start:end])].append(provider)
    return providers_by_key
