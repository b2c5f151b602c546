from decimal import Decimal

import pytest

from forecost.benefits.member_plan import Balances
from forecost.estimates.formula import calculate_cost_share
from forecost.plans.terms import NO_CHARGE, NOT_COVERED
from tests.support.member_plans import build_balances
from tests.support.plans import build_rule

IMAGING_RULE = build_rule(copay=50, coinsurance_pct=20)
COINSURANCE_RULE = build_rule(coinsurance_pct=30)
COPAY_RULE = build_rule(copay=30, deductible_applies=False)

# price, rule, deductible left, maximum left, your cost, plan payment
CASES = {
    "deductible, copay and coinsurance add up": ("1200", IMAGING_RULE, 500, None, "680", "520"),
    "deductible covers all": ("1200", IMAGING_RULE, 2000, None, "1200", "0"),
    "maximum caps the cost": ("1200", IMAGING_RULE, 500, 300, "300", "900"),
    "maximum is reached": ("1200", IMAGING_RULE, 0, 0, "0", "1200"),
    "copay only partly fits": ("520", IMAGING_RULE, 500, None, "520", "0"),
    "half a cent rounds up": ("100.05", COINSURANCE_RULE, 0, None, "30.02", "70.03"),
    "deductible does not apply": ("180", COPAY_RULE, 1000, None, "30", "150"),
    "price is below the copay": ("20", COPAY_RULE, 1000, None, "20", "0"),
    "preventive service is free": ("2200", NO_CHARGE, 1500, None, "0", "2200"),
    "uncovered service is not capped": ("900", NOT_COVERED, None, 300, "900", "0"),
}


@pytest.mark.parametrize("case", CASES.values(), ids=CASES)
def test_price_divides_between_member_and_plan(case):
    price, rule, deductible, oop_max, expected_cost, expected_payment = case

    share = calculate_cost_share(Decimal(price), rule, build_balances(deductible, oop_max))

    assert (share.your_cost, share.plan_pays) == (Decimal(expected_cost), Decimal(expected_payment))


def test_unknown_deductible_gives_no_result_when_it_applies():
    assert calculate_cost_share(Decimal(1200), IMAGING_RULE, build_balances(None, 5000)) is None


def test_unknown_deductible_does_not_affect_a_flat_copay():
    share = calculate_cost_share(Decimal(180), COPAY_RULE, build_balances(None, None))

    assert share.your_cost == 30


def test_deductible_falls_only_by_what_the_member_pays():
    share = calculate_cost_share(Decimal(1200), IMAGING_RULE, build_balances(500, 300))

    assert share.balances_after == Balances(deductible_remaining=200, oop_max_remaining=0)


def test_uncovered_care_changes_neither_balance():
    balances = build_balances(500, 300)

    assert calculate_cost_share(Decimal(900), NOT_COVERED, balances).balances_after == balances


def test_benefit_outside_the_maximum_is_charged_after_the_maximum_is_reached():
    rule = COPAY_RULE.model_copy(update={"oop_max_applies": False})

    assert calculate_cost_share(Decimal(180), rule, build_balances(0, 0)).your_cost == 30
