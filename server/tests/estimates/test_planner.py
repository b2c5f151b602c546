import pytest

from forecost.catalog.models import BenefitCategory
from forecost.estimates.planner import PricedItem, estimate_planned_care
from forecost.estimates.planner_schemas import PlannerItem, Progress
from forecost.plans.terms import NO_CHARGE, BenefitTerms, FirstVisits
from tests.support.member_plans import build_member_plan
from tests.support.plans import build_rule
from tests.support.providers import build_price

THERAPY_PRICE = build_price(100, benefit_category=BenefitCategory.PHYSICAL_THERAPY)
THERAPY_RULE = build_rule(copay=30, deductible_applies=False)


def build_item(price, quantity=1, is_in_network=True):
    item = PlannerItem(provider_id="provider-1", service_code="73721", quantity=quantity)
    return PricedItem(item, is_in_network, price)


MRI = build_item(build_price(1200))


def test_deductible_is_counted_once_across_items():
    result = estimate_planned_care([MRI, MRI], build_member_plan())

    assert ([item.your_cost for item in result.items], result.your_cost) == ([680, 280], 960)


def test_only_the_item_that_meets_the_deductible_is_marked():
    result = estimate_planned_care([MRI] * 3, build_member_plan(deductible_remaining=2000))

    assert [item.meets_deductible for item in result.items] == [False, True, False]


def test_every_visit_has_its_own_copay():
    result = estimate_planned_care([build_item(THERAPY_PRICE, quantity=8)], build_member_plan())

    assert (result.your_cost, result.plan_pays) == (240, 560)


def test_visits_beyond_the_limit_cost_the_full_price():
    terms = BenefitTerms(rule=THERAPY_RULE, visit_limit=5)
    items = [build_item(THERAPY_PRICE, quantity=4)] * 2

    second_item = estimate_planned_care(items, build_member_plan(physical_therapy=terms)).items[1]

    assert (second_item.your_cost, second_item.uncovered_visit_count) == (330, 3)


def test_first_visits_alternative_discounts_only_the_first_visits():
    terms = BenefitTerms(rule=THERAPY_RULE, first_visits=FirstVisits(visit_count=3, rule=NO_CHARGE))
    items = [build_item(THERAPY_PRICE, quantity=5)]

    result = estimate_planned_care(items, build_member_plan(physical_therapy=terms))

    assert [alternative.your_cost for alternative in result.alternatives] == [60]


def test_balance_afterwards_includes_the_planned_care():
    result = estimate_planned_care([MRI], build_member_plan())

    assert result.oop_max_after == Progress(total=7500, met=2540, remaining=4960)


def test_care_after_the_reset_starts_from_the_full_deductible():
    result = estimate_planned_care([MRI, MRI], build_member_plan())

    assert [item.your_cost for item in result.after_reset.items] == [1200, 920]


@pytest.mark.parametrize(
    ("item", "expected_status"),
    [
        (build_item(None), "no_price"),
        (build_item(None, is_in_network=False), "out_of_network"),
        (build_item(build_price(80, benefit_category=BenefitCategory.LAB)), "missing_figure"),
    ],
)
def test_item_without_an_estimate_is_marked_and_not_counted_as_zero(item, expected_status):
    result = estimate_planned_care([item, MRI], build_member_plan())

    assert (result.items[0].status, result.items[0].your_cost) == (expected_status, None)
    assert (result.excluded_item_count, result.your_cost) == (1, 680)
