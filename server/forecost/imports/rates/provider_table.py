"""A network's providers in columns, since a national network has millions."""

import sys
from array import array
from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from forecost.imports.rates.eligibility import ProviderKind, classify_provider
from forecost.imports.rates.provider_groups import PackedNpis
from forecost.providers.records import PricingProfile

INDEX_TYPE = np.dtype(np.int32)

# Sorted indexes into a ProviderTable, as INDEX_TYPE. Bytes are compact and can be dict keys.
PackedProviders = bytes


class ProviderTable:
    def __init__(self, profiles: Iterable[PricingProfile]) -> None:
        self.npis = array("q")
        self.provider_ids = array("q")
        self.kind_indexes = array("i")
        self.states: list[str] = []
        index_by_kind: dict[ProviderKind, int] = {}
        for profile in profiles:
            kind = classify_provider(profile.taxonomy_codes)
            self.npis.append(profile.npi)
            self.provider_ids.append(profile.provider_id)
            self.kind_indexes.append(index_by_kind.setdefault(kind, len(index_by_kind)))
            self.states.append(sys.intern(profile.state))
        self.kinds = list(index_by_kind)
        self._indexes_by_npi = np.argsort(self.npis).astype(INDEX_TYPE)
        self._sorted_npis = np.sort(self.npis)

    def find_providers(self, packed_npis: PackedNpis) -> PackedProviders:
        """Return every location of each NPI. An NPI that the directory lacks has none."""
        npis = np.frombuffer(packed_npis, np.int64)
        ends = self._sorted_npis.searchsorted(npis, "right")
        counts = ends - self._sorted_npis.searchsorted(npis, "left")
        # Concatenates range(end - count, end) of each NPI.
        offsets = (ends - counts.cumsum()).repeat(counts)
        indexes: NDArray[np.int32] = self._indexes_by_npi[offsets + np.arange(len(offsets))]
        indexes.sort()
        return indexes.tobytes()
