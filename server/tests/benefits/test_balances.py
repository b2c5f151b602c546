import pytest

from forecost.benefits.balances import calculate_tier_balances, collect_figures, reset_amounts_met
from forecost.benefits.claim_amounts import CostShares
from forecost.benefits.corrections import Corrections
from forecost.benefits.member_plan import Balances, TierBalances
from forecost.plans.terms import CostLimit, TierLimits
from tests.support.plans import build_plan_terms

COST_SHARES = CostShares(medical_deductible=1400, drug_deductible=100, out_of_pocket=1860)
SECOND_TIER_LIMITS = TierLimits(
    deductible=CostLimit(individual=5000), oop_max=CostLimit(individual=9000)
)
AGGREGATE_DEDUCTIBLE_LIMITS = TierLimits(
    deductible=CostLimit(individual=3000, family_per_group=6000),
    oop_max=CostLimit(individual=7000, family_per_person=8000, family_per_group=14000),
)


def build_figures(coverage_type="self", cost_shares=COST_SHARES, **terms_overrides):
    corrections = Corrections(coverage_type=coverage_type)
    return collect_figures(build_plan_terms(**terms_overrides), cost_shares, corrections)


def test_plan_with_one_tier_has_the_same_balances_in_both():
    balances = calculate_tier_balances(build_figures())

    assert balances == TierBalances(Balances(500, 5640), Balances(500, 5640))


def test_second_tier_uses_its_own_limits():
    balances = calculate_tier_balances(build_figures(second_tier_limits=SECOND_TIER_LIMITS))

    assert balances == TierBalances(Balances(500, 5640), Balances(3500, 7140))


@pytest.mark.parametrize(("is_separate", "expected_deductible"), [(False, 500), (True, 600)])
def test_separate_drug_deductible_counts_only_toward_the_maximum(is_separate, expected_deductible):
    figures = build_figures(has_separate_drug_deductible=is_separate)

    assert calculate_tier_balances(figures).first_tier == Balances(expected_deductible, 5640)


def test_deductible_and_maximum_are_classified_separately():
    figures = build_figures("family", limits=AGGREGATE_DEDUCTIBLE_LIMITS)

    assert calculate_tier_balances(figures).first_tier == Balances(None, 6140)


def test_reversals_cannot_raise_a_balance_above_its_limit():
    figures = build_figures(cost_shares=CostShares(medical_deductible=-50, out_of_pocket=-50))

    assert calculate_tier_balances(figures).first_tier == Balances(2000, 7500)


def test_reset_restores_the_limits_of_both_tiers_even_with_unknown_claims():
    figures = build_figures(cost_shares=None, second_tier_limits=SECOND_TIER_LIMITS)

    balances = calculate_tier_balances(reset_amounts_met(figures))

    assert balances == TierBalances(Balances(2000, 7500), Balances(5000, 9000))


@pytest.mark.parametrize(
    ("coverage_type", "expected_balances"),
    [("self", (3000, 7000)), ("family", (6000, 8000)), (None, (None, None))],
)
def test_reset_uses_the_limits_of_the_coverage_type(coverage_type, expected_balances):
    figures = build_figures(coverage_type, limits=AGGREGATE_DEDUCTIBLE_LIMITS)

    assert calculate_tier_balances(reset_amounts_met(figures)).first_tier == expected_balances
