"""Applies the pricing rule to every provider of one service."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from functools import partial
from typing import NamedTuple

import numpy as np

from forecost.catalog.models import Service
from forecost.imports.rates.cohorts import Cohort, build_cohorts, list_memberships
from forecost.imports.rates.components import Component, calculate_median, reduce_component
from forecost.imports.rates.contracts import Contracts
from forecost.imports.rates.eligibility import Delivery, find_delivery, is_interpreter
from forecost.imports.rates.provider_table import ProviderTable
from forecost.imports.rates.totals import Bill, build_bill, calculate_price, complete_bill
from forecost.providers.records import Price


class PricedProviders(NamedTuple):
    provider_ids: list[int]
    bill: Bill
    # None when the bill has a missing component.
    price: Price | None


class ServicePricer:
    def __init__(self, service: Service, contracts: Contracts, providers: ProviderTable) -> None:
        self._service = service
        self._providers = providers
        self._deliveries = [find_delivery(service, kind) for kind in providers.kinds]
        self._typical_cents: dict[Component, dict[str, int]] = {}

        kind_indexes = np.asarray(providers.kind_indexes)
        is_eligible = np.array([bool(delivery) for delivery in self._deliveries])
        interprets = np.array([is_interpreter(service, kind) for kind in providers.kinds])
        self._cohorts = build_cohorts(contracts, (is_eligible | interprets)[kind_indexes])

        has_contract = np.zeros(len(kind_indexes), bool)
        has_contract[list_memberships(contracts)] = True
        self._ineligible_count = int(np.count_nonzero(has_contract & ~is_eligible[kind_indexes]))

    def price_providers(self, discards: Counter[str]) -> Iterator[PricedProviders]:
        """Yield one result for each set of providers with equal rows, delivery and state."""
        if self._ineligible_count:
            discards["total: provider type does not perform the service"] += self._ineligible_count
        for cohort in self._cohorts:
            rows = cohort.list_rows()
            for (delivery, state), provider_ids in self._split_cohort(cohort).items():
                bill = build_bill(rows, self._service, delivery.place_of_service)
                if bill is None:
                    discards["total: no price applies to the provider type"] += len(provider_ids)
                    continue
                bill = complete_bill(bill, partial(self._find_typical_cents, state))
                if missing := bill.missing_component:
                    discards[f"total: no {missing.billing_class} fee to add"] += len(provider_ids)
                    yield PricedProviders(provider_ids, bill, None)
                else:
                    price = calculate_price(bill, self._service, delivery.benefit_category)
                    yield PricedProviders(provider_ids, bill, price)

    def _split_cohort(self, cohort: Cohort) -> dict[tuple[Delivery, str], list[int]]:
        providers = self._providers
        provider_ids = defaultdict(list)
        for index in cohort.provider_indexes:
            if delivery := self._deliveries[providers.kind_indexes[index]]:
                key = (delivery, providers.states[index])
                provider_ids[key].append(providers.provider_ids[index])
        return provider_ids

    def _find_typical_cents(self, state: str, component: Component) -> int | None:
        if component not in self._typical_cents:
            self._typical_cents[component] = self._calculate_state_medians(component)
        return self._typical_cents[component].get(state)

    def _calculate_state_medians(self, component: Component) -> dict[str, int]:
        """Return each state's median of `component`, in which an NPI counts once."""
        states, npis = self._providers.states, self._providers.npis
        cents_by_state: defaultdict[str, dict[int, int]] = defaultdict(dict)
        for cohort in self._cohorts:
            if part := reduce_component(cohort.list_rows(), component):
                for index in cohort.provider_indexes:
                    cents_by_state[states[index]][npis[index]] = part.cents
        return {
            state: calculate_median(sorted(cents_by_npi.values()))
            for state, cents_by_npi in cents_by_state.items()
        }
