"""Applies a member's plan to the prices of one service in an area."""

from dataclasses import replace

from forecost.benefits.member_plan import MemberPlan
from forecost.catalog.models import Service
from forecost.estimates.quotes import quote_service
from forecost.providers.queries import find_prices, get_prices_as_of
from forecost.search.area import SearchArea
from forecost.search.cost_series import CostSeries
from forecost.search.matches import Matches
from forecost.search.ordering import MatchPage
from forecost.search.prices import calculate_median_cents, classify_price, find_price_groups
from forecost.search.rows import load_rows
from forecost.search.schemas import ProviderRow


class AreaPrices:
    def __init__(self, service: Service, area: SearchArea, member_plan: MemberPlan) -> None:
        self._service = service
        # An import can have finished since `member_plan` was read.
        self._member_plan = replace(member_plan, prices_as_of=get_prices_as_of(area.network_id))
        self._groups = find_price_groups(service.code, area)
        # The median covers the whole area, so that a filter changes no price level.
        self.median_cents = calculate_median_cents(self._groups)

    def build_cost_series(self, matches: Matches) -> list[CostSeries]:
        return [CostSeries(group, matches, self._member_plan) for group in self._groups]

    def load_quoted_rows(self, page: MatchPage) -> list[ProviderRow]:
        network_id = self._member_plan.network_id
        rows = load_rows(page, network_id)
        prices = find_prices(network_id, page.distances_miles, [self._service.code])
        for row in rows:
            price = prices.get((row.id, self._service.code))
            row.quote, row.estimate = quote_service(row, self._service, price, self._member_plan)
            row.price_level = classify_price(price, self.median_cents)
        return rows
