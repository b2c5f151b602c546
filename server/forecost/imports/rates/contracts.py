"""Decodes the stored rates of one billing code into each provider group's usable prices."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from functools import lru_cache, partial
from itertools import chain

import msgspec

from forecost.catalog.models import PricingType
from forecost.imports.json_files import report_json_errors
from forecost.imports.rates.file_schema import GroupId, NegotiatedPrice, NegotiatedRate
from forecost.imports.rates.price_rows import DiscardReason, PriceRow, parse_price
from forecost.imports.rates.provider_groups import PackedNpis, pack_npis
from forecost.imports.rates.provider_table import PackedProviders
from forecost.imports.rates.rate_store import RateStore, StoredFile, StoredRates

PRICE_ARRAY_CACHE_SIZE = 16_384
UNLISTED_PROVIDERS_REASON = "rate: none of its providers is in the directory"

Contracts = dict[PackedProviders, set[PriceRow]]

_RATES_DECODER = msgspec.json.Decoder(list[list[NegotiatedRate] | None])
_PRICES_DECODER = msgspec.json.Decoder(list[NegotiatedPrice] | None)


class ContractReader:
    def __init__(
        self, store: RateStore, find_providers: Callable[[PackedNpis], PackedProviders]
    ) -> None:
        self._store = store
        self._find_providers = find_providers
        # Group ids are local to a file. A group that recurs in many files is kept once.
        self._groups_by_file: dict[StoredFile, dict[GroupId, PackedProviders]] = {}
        distinct_groups: dict[PackedProviders, PackedProviders] = {}
        for file in store.files:
            self._groups_by_file[file] = {
                group_id: distinct_groups.setdefault(group, group)
                for group_id, npis in store.read_references(file).items()
                if (group := find_providers(npis))
            }

    def read_contracts(
        self, billing_code: str, pricing_type: PricingType, discards: Counter[str]
    ) -> Contracts:
        """Return the rows of `billing_code` in all files."""
        contracts: Contracts = defaultdict(set)
        for stored_rates in self._store.rates_by_code.get(billing_code, ()):
            with report_json_errors(stored_rates.file.source):
                for groups, rows in self._read_rates(stored_rates, pricing_type, discards):
                    for group in groups:
                        contracts[group].update(rows)
        return contracts

    def _read_rates(
        self, stored_rates: StoredRates, pricing_type: PricingType, discards: Counter[str]
    ) -> Iterator[tuple[list[PackedProviders], set[PriceRow]]]:
        groups_by_id = self._groups_by_file[stored_rates.file]
        # Contracts share fee schedules, so the same array of prices recurs.
        parse_prices = lru_cache(PRICE_ARRAY_CACHE_SIZE)(
            partial(_parse_prices, stored_rates, pricing_type)
        )
        rate_arrays = _RATES_DECODER.decode(self._store.map_range(stored_rates.byte_range))
        for rate in chain.from_iterable(filter(None, rate_arrays)):
            groups = list(filter(None, map(groups_by_id.get, rate.provider_references or ())))
            if rate.provider_groups and (
                inline_group := self._find_providers(pack_npis(rate.provider_groups))
            ):
                groups.append(inline_group)
            if not groups:
                discards[UNLISTED_PROVIDERS_REASON] += 1
                continue
            rows, reasons = parse_prices(bytes(rate.negotiated_prices))
            for reason in reasons:
                discards[reason] += 1
            if rows:
                yield groups, rows


def _parse_prices(
    stored_rates: StoredRates, pricing_type: PricingType, content: bytes
) -> tuple[set[PriceRow], list[DiscardReason]]:
    file, arrangement, _ = stored_rates
    rows, reasons = set(), []
    for price in _PRICES_DECODER.decode(content) or ():
        result = parse_price(price, arrangement, pricing_type, file.last_updated_on)
        if isinstance(result, PriceRow):
            rows.add(result)
        else:
            reasons.append(result)
    return rows, reasons
