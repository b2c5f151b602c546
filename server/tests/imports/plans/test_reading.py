import pytest

from forecost.errors import SourceError
from forecost.imports.plans.reading import read_plans
from forecost.plans.terms import NO_CHARGE, NOT_COVERED, FirstVisits
from tests.support.plan_files import PLAN_ID, PRIMARY_CARE, write_plan_files
from tests.support.plans import build_rule


@pytest.fixture
def read_terms(tmp_path, discards):
    def read_written_terms(attributes=None, benefit=None):
        paths = write_plan_files(tmp_path, attributes, benefit)
        return read_plans(*paths, (PLAN_ID,), discards)[2026, PLAN_ID].terms

    return read_written_terms


def test_medical_deductible_is_read_when_drugs_have_their_own(read_terms):
    terms = read_terms({"TEHBDedInnTier1Individual": "", "MEHBDedInnTier1Individual": "$900"})

    assert terms.limits.deductible.individual == 900


def test_unreadable_deductible_is_unknown(read_terms):
    terms = read_terms({"TEHBDedInnTier1Individual": "see brochure"})

    assert terms.limits.deductible.individual is None


def test_second_tier_shares_the_maximum_that_it_does_not_state(read_terms):
    terms = read_terms(
        {"TEHBDedInnTier2Individual": "$3000", "TEHBInnTier1IndividualMOOP": "$8000"}
    )

    limits = terms.second_tier_limits
    assert (limits.deductible.individual, limits.oop_max.individual) == (3000, 8000)


def test_second_tier_rule_is_read(read_terms):
    terms = read_terms(benefit={"CopayInnTier2": "$90.00"})

    assert terms.benefits["imaging"].second_tier_rule.copay == 90


def test_uncovered_benefit_is_not_free(read_terms):
    terms = read_terms(benefit={"IsCovered": "Not Covered", "CopayInnTier1": ""})

    assert terms.benefits["imaging"].rule == NOT_COVERED


def test_unreadable_benefit_is_unknown_and_reported(read_terms, discards):
    terms = read_terms(benefit={"CopayInnTier1": "Varies"})

    assert (terms.benefits, discards) == ({}, {"benefit left unknown: Varies": 1})


def test_benefit_can_be_outside_the_maximum(read_terms):
    terms = read_terms(benefit={"IsExclFromInnMOOP": "Yes"})

    assert terms.benefits["imaging"].rule.oop_max_applies is False


@pytest.mark.parametrize(
    ("unit", "expected"), [("Visit(s) per Year", 35), ("Hours per Year", None)]
)
def test_only_a_yearly_number_of_visits_is_a_visit_limit(read_terms, unit, expected):
    terms = read_terms(benefit={"LimitQty": "35.0", "LimitUnit": unit})

    assert terms.benefits["imaging"].visit_limit == expected


def test_free_first_visits_precede_the_stated_rule(read_terms):
    terms = read_terms(
        {"BeginPrimaryCareCostSharingAfterNumberOfVisits": "2"}, {"BenefitName": PRIMARY_CARE}
    )

    assert terms.benefits["primary_care"].first_visits == FirstVisits(visit_count=2, rule=NO_CHARGE)


def test_first_visit_copay_is_not_added_to_later_coinsurance(read_terms):
    terms = read_terms(
        {"BeginPrimaryCareDeductibleCoinsuranceAfterNumberOfCopays": "3"},
        {"BenefitName": PRIMARY_CARE, "CoinsInnTier1": "20.00% Coinsurance after deductible"},
    )

    primary_care = terms.benefits["primary_care"]
    assert primary_care.first_visits.rule == build_rule(copay=50, deductible_applies=False)
    assert primary_care.rule == build_rule(coinsurance_pct=20)


def test_file_that_ends_within_a_row_is_refused(tmp_path, discards):
    benefit = {"CopayInnTier1": "$50.00 Copay after deductible"}
    attribute_paths, [benefit_path] = write_plan_files(tmp_path, benefit=benefit)
    benefit_path.write_text(benefit_path.read_text().partition(" after deductible")[0])

    with pytest.raises(SourceError, match=r"benefits\.csv: line 2 is incomplete"):
        read_plans(attribute_paths, [benefit_path], (PLAN_ID,), discards)
