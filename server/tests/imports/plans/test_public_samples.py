"""Terms and member costs of real 2026 marketplace plans."""

from collections import Counter
from decimal import Decimal

import pytest

from forecost.benefits.balances import calculate_tier_balances, collect_figures, reset_amounts_met
from forecost.benefits.corrections import Corrections
from forecost.estimates.formula import calculate_cost_share
from forecost.imports.plans.reading import read_plans

PLAN_IDS = (
    "40220TX0080024-01",
    "13262AR0230002-05",
    "76168DE0710003-01",
    "87571OK0350068-01",
    "46944AL0560001-01",
)
# One rule for each of PLAN_IDS. D means that the deductible applies.
DIAGNOSTIC_RULES = ["D 25%", "$5", "D $15", "D 30%", "D"]
VISIT_RULES = ["$30", "D $5", "D $15", "D 40%", "D"]
EXPECTED_RULES = {
    "imaging": ["D 25%", "$5", "D $175", "D 30%", "D"],
    "xray": DIAGNOSTIC_RULES,
    "lab": DIAGNOSTIC_RULES,
    "primary_care": VISIT_RULES,
    "specialist": ["$60", "D $5", "D $15", "D 40%", "D"],
    "preventive": ["free"] * 5,
    "surgery_facility": ["D 25%", "D $5", "D $130", "D $300 30%", "D"],
    "surgery_physician": ["D 25%", "D $5", "D $130", "D $200 40%", "D"],
    "physical_therapy": VISIT_RULES,
    "mental_health": VISIT_RULES,
    "urgent_care": ["$45", "D $5", "D $30", "D 40%", "D"],
    "emergency_room": ["D 25%", "D $100", "D $250", "D $950 40%", "D"],
    "inpatient": ["D 25%", "D $100", "D $450", "D $400 40%", "D"],
}


@pytest.fixture(scope="module")
def terms_by_plan_id(public_samples):
    directory = public_samples / "plans"
    attribute_paths = [directory / "plan-attributes-puf.csv"]
    benefit_paths = [directory / "benefits-and-cost-sharing-puf.csv"]
    plans = read_plans(attribute_paths, benefit_paths, ("",), Counter())
    return {key.plan_id: plan.terms for key, plan in plans.items()}


@pytest.fixture
def plans(terms_by_plan_id):
    return [terms_by_plan_id[plan_id] for plan_id in PLAN_IDS]


def describe_rule(rule):
    parts = [
        rule.deductible_applies and "D",
        rule.copay and f"${rule.copay:.0f}",
        rule.coinsurance_pct and f"{rule.coinsurance_pct:.0f}%",
    ]
    return " ".join(filter(None, parts)) or ("free" if rule.is_covered else "not covered")


def list_amounts(limit):
    return tuple(dict(limit).values())


def test_every_medical_variant_has_a_deductible_and_a_maximum(terms_by_plan_id):
    amounts = [limit.individual for terms in terms_by_plan_id.values() for _, limit in terms.limits]

    assert (len(terms_by_plan_id), None in amounts) == (88, False)


@pytest.mark.parametrize(("category", "expected"), EXPECTED_RULES.items())
def test_rules_match_the_filing(plans, category, expected):
    assert [describe_rule(plan.benefits[category].rule) for plan in plans] == expected


def test_deductibles_match_the_filing(plans):
    assert [list_amounts(plan.limits.deductible) for plan in plans] == [
        (2000, 2000, 4000),
        (2000, 2000, 4000),
        (1700, 3400, 3400),
        (4500, 4500, 9000),
        (7200, None, 14400),
    ]


def test_maximums_match_the_filing(plans):
    expected = [(amount, amount, 2 * amount) for amount in (8200, 2650, 7100, 8300, 7200)]

    assert [list_amounts(plan.limits.oop_max) for plan in plans] == expected


def test_aggregate_family_deductibles_are_recognized(plans):
    expected = [False, False, True, False, True]

    assert [plan.limits.deductible.is_aggregate for plan in plans] == expected


def test_referral_requirement_is_read(plans):
    assert [plan.is_referral_required for plan in plans] == [True, False, False, False, False]


def test_separate_drug_deductible_is_recognized(plans):
    expected = [False, True, False, False, False]

    assert [plan.has_separate_drug_deductible for plan in plans] == expected


def test_therapy_visit_limits_are_read(plans):
    assert [plan.benefits["physical_therapy"].visit_limit for plan in plans] == [35, 30, 30, 25, 30]


def test_inpatient_copay_units_are_read(plans):
    assert [plan.benefits["inpatient"].copay_unit for plan in plans[1:4]] == ["day", "stay", "stay"]


@pytest.mark.parametrize(
    ("category", "price", "coverage_type", "expected"),
    [
        ("imaging", 3000, "self", [2250, 5, 1875, 3000, 3000]),
        ("surgery_facility", 6000, "self", [3000, 2005, 1830, 5160, 6000]),
        ("surgery_facility", 20000, "family", [6500, 2005, 3530, 8300, 7200]),
    ],
)
def test_member_cost_with_nothing_met(plans, category, price, coverage_type, expected):
    def calculate_cost(terms):
        figures = collect_figures(terms, None, Corrections(coverage_type=coverage_type))
        balances = calculate_tier_balances(reset_amounts_met(figures)).first_tier
        return calculate_cost_share(
            Decimal(price), terms.benefits[category].rule, balances
        ).your_cost

    assert [calculate_cost(plan) for plan in plans] == expected


@pytest.mark.parametrize(
    ("plan_id", "category", "expected"),
    [
        ("40788TX0460014-01", "emergency_room", "D 25%"),
        ("38166WI0180008-01", "other_practitioner", "D"),
    ],
)
def test_deductible_named_in_one_cell_applies(terms_by_plan_id, plan_id, category, expected):
    assert describe_rule(terms_by_plan_id[plan_id].benefits[category].rule) == expected


def test_first_visit_copay_is_separate_from_later_visits(terms_by_plan_id):
    terms = terms_by_plan_id["36194FL0450003-01"].benefits["primary_care"]

    assert (terms.first_visits.visit_count, describe_rule(terms.first_visits.rule)) == (3, "$35")
    assert describe_rule(terms.rule) == "D"


def test_contradictory_benefit_is_unknown(terms_by_plan_id):
    assert "other_practitioner" not in terms_by_plan_id["74980IA0020029-01"].benefits


def test_benefit_without_a_stated_cost_is_unknown(terms_by_plan_id):
    assert terms_by_plan_id["71837TX0010001-01"].benefits["preventive"].rule is None


@pytest.mark.parametrize(
    ("plan_id", "expected"),
    [("97176LA0350004-01", (6100, 10600, 12200)), ("17091AL0010003-01", (0, 0, 0))],
)
def test_unusual_deductible_is_read_as_filed(terms_by_plan_id, plan_id, expected):
    assert list_amounts(terms_by_plan_id[plan_id].limits.deductible) == expected
