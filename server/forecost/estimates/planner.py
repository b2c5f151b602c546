"""Estimates a list of planned care against one running deductible and maximum."""

from decimal import Decimal
from typing import NamedTuple

from forecost.benefits.member_plan import Balances, MemberPlan, TierBalances
from forecost.estimates.alternatives import list_alternatives
from forecost.estimates.formula import ZERO, convert_cents
from forecost.estimates.planner_schemas import (
    ItemStatus,
    PlannerEstimate,
    PlannerItem,
    PlannerItemEstimate,
    PlannerResponse,
    Progress,
)
from forecost.estimates.visits import VisitSequence, sum_member_cost
from forecost.providers.queries import find_prices, find_providers
from forecost.providers.records import Price


class PricedItem(NamedTuple):
    item: PlannerItem
    is_in_network: bool
    price: Price | None


def load_item_prices(items: list[PlannerItem], network_id: int) -> list[PricedItem]:
    providers = find_providers(network_id, {item.provider_id for item in items})
    prices = find_prices(network_id, providers, {item.service_code for item in items})
    return [
        PricedItem(
            item, item.provider_id in providers, prices.get((item.provider_id, item.service_code))
        )
        for item in items
    ]


def estimate_planned_care(items: list[PricedItem], member_plan: MemberPlan) -> PlannerResponse:
    benefits, reset_balances = member_plan.benefits, member_plan.balances_after_reset
    totals = Balances(benefits.deductible_total, benefits.oop_max_total)
    return PlannerResponse(
        **dict(_estimate_plan_year(items, member_plan, member_plan.balances, totals)),
        after_reset=_estimate_plan_year(
            items, member_plan, reset_balances, reset_balances.first_tier
        ),
        benefits=benefits,
    )


def _estimate_plan_year(
    items: list[PricedItem], member_plan: MemberPlan, balances: TierBalances, totals: Balances
) -> PlannerEstimate:
    """`totals` holds the deductible and the maximum with nothing met."""
    sequence = VisitSequence(member_plan, balances)
    estimates = [_estimate_item(item, sequence) for item in items]
    visit_prices = [
        price
        for (item, _, price), estimate in zip(items, estimates, strict=True)
        if price and estimate.status is ItemStatus.ESTIMATED
        for _ in range(item.quantity)
    ]
    total_price = convert_cents(sum(price.total_cents for price in visit_prices))
    your_cost = sum((estimate.your_cost for estimate in estimates if estimate.your_cost), ZERO)
    deductible_after, oop_max_after = map(_build_progress, totals, sequence.balances)
    return PlannerEstimate(
        items=estimates,
        your_cost=your_cost,
        plan_pays=total_price - your_cost,
        total_price=total_price,
        excluded_item_count=sum(item.status is not ItemStatus.ESTIMATED for item in estimates),
        alternatives=list_alternatives(visit_prices, your_cost, member_plan, balances),
        deductible_after=deductible_after,
        oop_max_after=oop_max_after,
    )


def _estimate_item(priced_item: PricedItem, sequence: VisitSequence) -> PlannerItemEstimate:
    item, is_in_network, price = priced_item
    if not is_in_network:
        return PlannerItemEstimate(**dict(item), status=ItemStatus.OUT_OF_NETWORK)
    if price is None:
        return PlannerItemEstimate(**dict(item), status=ItemStatus.NO_PRICE)
    balances_before = sequence.balances
    estimates = sequence.add_visits(price, item.quantity)
    if estimates is None:
        return PlannerItemEstimate(**dict(item), status=ItemStatus.MISSING_FIGURE)

    meets_deductible, meets_oop_max = map(_is_newly_met, balances_before, sequence.balances)
    uncovered_charge_count = sum(not estimate.rule.is_covered for estimate in estimates)
    charges_per_visit = len(estimates) // item.quantity
    return PlannerItemEstimate(
        **dict(item),
        status=ItemStatus.ESTIMATED,
        total_price=convert_cents(price.total_cents * item.quantity),
        your_cost=sum_member_cost(estimates),
        plan_pays=sum(estimate.share.plan_pays for estimate in estimates),
        meets_deductible=meets_deductible,
        meets_oop_max=meets_oop_max,
        uncovered_visit_count=uncovered_charge_count // charges_per_visit,
    )


def _is_newly_met(balance_before: Decimal | None, balance_after: Decimal | None) -> bool:
    return balance_before != 0 and balance_after == 0


def _build_progress(total: Decimal | None, remaining: Decimal | None) -> Progress | None:
    if total is None or remaining is None:
        return None
    return Progress(total=total, met=total - remaining, remaining=remaining)
