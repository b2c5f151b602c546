from dataclasses import replace

import pytest

from forecost.catalog.models import BenefitCategory
from forecost.plans.terms import NO_CHARGE, NOT_COVERED, BenefitTerms, FirstVisits
from forecost.providers.records import BillingSide, PriceStructure
from tests.support.member_plans import build_balances, build_member_plan
from tests.support.plans import build_rule
from tests.support.providers import build_price
from tests.support.quotes import build_procedure_price, quote_price

TWO_PART_SCAN = build_price(
    1200,
    structure=PriceStructure.SCAN_AND_INTERPRETATION,
    professional_cents=16000,
    typical_side=BillingSide.PROFESSIONAL,
)
SCREENING = build_procedure_price(1800, 400, benefit_category=BenefitCategory.PREVENTIVE)
PRIMARY_CARE_VISIT = build_price(180, benefit_category=BenefitCategory.PRIMARY_CARE)
TIERED_TERMS = BenefitTerms(
    rule=build_rule(coinsurance_pct=20), second_tier_rule=build_rule(coinsurance_pct=50)
)


def list_lines(estimate):
    return [(line.kind, line.amount) for line in estimate.lines]


def list_alternatives(estimate):
    return [tuple(dict(alternative).values()) for alternative in estimate.alternatives]


def test_out_of_pocket_cap_is_a_line_of_its_own():
    _, estimate = quote_price(build_price(1200), build_member_plan(oop_max_remaining=300))

    expected = [("deductible", 500), ("copay", 50), ("coinsurance", 130), ("oop_max", -380)]
    assert list_lines(estimate) == expected


def test_quote_states_the_copay_and_estimate_charges_the_part_that_fits():
    quote, estimate = quote_price(build_price(520), build_member_plan())

    assert (quote.copay, estimate.copay) == (50, 20)


def test_scan_with_two_bills_takes_one_copay():
    _, estimate = quote_price(TWO_PART_SCAN, build_member_plan())

    assert estimate.your_cost == 680


def test_quote_marks_the_part_that_is_typical():
    quote, _ = quote_price(TWO_PART_SCAN, build_member_plan())

    parts = [(part.kind, part.amount, part.is_typical) for part in quote.parts]
    assert parts == [("scan", 1040, False), ("interpretation", 160, True)]


def test_procedure_parts_take_their_own_rules_and_one_deductible():
    _, estimate = quote_price(build_procedure_price(3000, 1000), build_member_plan())

    assert list_lines(estimate) == [("deductible", 500), ("coinsurance", 500), ("coinsurance", 400)]


def test_bundle_takes_the_facility_rule():
    bundle = build_procedure_price(4000, 0, structure=PriceStructure.BUNDLE)

    _, estimate = quote_price(bundle, build_member_plan(deductible_remaining=0))

    assert estimate.your_cost == 800


@pytest.mark.parametrize("rule", [NO_CHARGE, None], ids=["filed", "omitted from the filing"])
def test_screening_is_free_in_all_its_parts(rule):
    _, estimate = quote_price(SCREENING, build_member_plan(preventive=BenefitTerms(rule=rule)))

    assert (estimate.your_cost, estimate.plan_pays) == (0, 2200)


def test_uncovered_service_is_labelled():
    member_plan = build_member_plan(imaging=BenefitTerms(rule=NOT_COVERED))

    _, estimate = quote_price(build_price(900), member_plan)

    assert (estimate.is_covered, list_lines(estimate)) == (False, [("not_covered", 900)])


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [({"deductible_remaining": None}, "deductible"), ({"imaging": BenefitTerms()}, "rule")],
)
def test_unknown_figure_gives_a_price_without_an_estimate(overrides, expected):
    quote, estimate = quote_price(build_price(1200), build_member_plan(**overrides))

    assert (quote.average_price, quote.missing_figure, estimate) == (1200, expected, None)


def test_tiered_plan_shows_the_second_tier_amount():
    _, estimate = quote_price(build_price(1500), build_member_plan(imaging=TIERED_TERMS))

    assert (estimate.your_cost, list_alternatives(estimate)) == (700, [("second_tier", None, 1000)])


def test_second_tier_amount_uses_the_second_tier_deductible():
    member_plan = build_member_plan(imaging=TIERED_TERMS)
    balances = replace(member_plan.balances, second_tier=build_balances(1300, 5640))

    _, estimate = quote_price(build_price(1500), replace(member_plan, balances=balances))

    assert list_alternatives(estimate) == [("second_tier", None, 1400)]


def test_alternative_with_the_same_cost_is_omitted():
    _, estimate = quote_price(build_price(400), build_member_plan(imaging=TIERED_TERMS))

    assert estimate.alternatives == []


def test_cheaper_first_visits_are_shown_as_an_alternative():
    terms = BenefitTerms(rule=build_rule(), first_visits=FirstVisits(visit_count=3, rule=NO_CHARGE))

    _, estimate = quote_price(PRIMARY_CARE_VISIT, build_member_plan(primary_care=terms))

    assert (estimate.your_cost, list_alternatives(estimate)) == (180, [("first_visits", 3, 0)])


@pytest.mark.parametrize("is_hospital", [True, False])
def test_only_a_hospital_visit_warns_of_a_facility_fee(is_hospital):
    quote, _ = quote_price(PRIMARY_CARE_VISIT, build_member_plan(), "99213", is_hospital)

    assert quote.may_add_facility_fee is is_hospital
