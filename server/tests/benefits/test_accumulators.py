import pytest
from hypothesis import given
from hypothesis import strategies as st

from forecost.benefits.accumulators import Figure, LimitFigures, calculate_progress
from forecost.benefits.schemas import CoverageType
from forecost.plans.terms import CostLimit

SELF, FAMILY = CoverageType.SELF, CoverageType.FAMILY
EMBEDDED = CostLimit(individual=2000, family_per_person=2000, family_per_group=4000)
HIGHER_PER_PERSON = CostLimit(individual=2000, family_per_person=3400, family_per_group=4000)
AGGREGATE = CostLimit(individual=2000, family_per_group=4000)
NO_DEDUCTIBLE = CostLimit(individual=0, family_per_person=0, family_per_group=0)

amounts = st.none() | st.sampled_from([0, 500, 2000, 4000])
limits = st.builds(CostLimit, individual=amounts, familyPerPerson=amounts, familyPerGroup=amounts)


def get_remaining(limit, coverage_type, member_met=None, family_met=None, corrected_total=None):
    figures = LimitFigures(limit, corrected_total, Figure(member_met), Figure(family_met))
    return calculate_progress(figures, coverage_type).effective.remaining


def test_self_coverage_ignores_the_family_amounts():
    assert get_remaining(EMBEDDED, SELF, member_met=1500, family_met=4000) == 500


def test_remaining_amount_is_never_negative():
    assert get_remaining(EMBEDDED, SELF, member_met=2500) == 0


def test_unknown_amount_met_gives_an_unknown_remainder():
    assert get_remaining(EMBEDDED, SELF) is None


def test_unknown_total_gives_an_unknown_remainder():
    assert get_remaining(CostLimit(), SELF, member_met=0) is None


@pytest.mark.parametrize("coverage_type", [SELF, FAMILY, None])
def test_zero_limit_has_nothing_remaining_with_unknown_claims(coverage_type):
    assert get_remaining(NO_DEDUCTIBLE, coverage_type) == 0


@pytest.mark.parametrize(
    ("member_met", "family_met", "expected_remaining"),
    [(1500, 3800, 200), (1500, 2000, 500), (1500, None, 500), (None, 3800, None), (None, 4000, 0)],
)
def test_embedded_limit_uses_the_lower_remainder(member_met, family_met, expected_remaining):
    assert get_remaining(EMBEDDED, FAMILY, member_met, family_met) == expected_remaining


def test_family_coverage_uses_the_per_person_amount():
    assert get_remaining(HIGHER_PER_PERSON, FAMILY, member_met=1500) == 1900


def test_family_coverage_uses_the_individual_amount_when_the_plan_has_no_other():
    assert get_remaining(CostLimit(individual=2000), FAMILY, member_met=1500) == 500


@pytest.mark.parametrize(
    ("member_met", "family_met", "expected_remaining"),
    [(2500, 3000, 1000), (2500, None, None), (4000, None, 0)],
)
def test_aggregate_limit_uses_the_family_remainder(member_met, family_met, expected_remaining):
    assert get_remaining(AGGREGATE, FAMILY, member_met, family_met) == expected_remaining


@pytest.mark.parametrize(
    ("limit", "expected_remaining"), [(EMBEDDED, 500), (HIGHER_PER_PERSON, None), (AGGREGATE, None)]
)
def test_unknown_coverage_type_needs_equal_remainders(limit, expected_remaining):
    assert get_remaining(limit, None, member_met=1500) == expected_remaining


@pytest.mark.parametrize("limit", [EMBEDDED, AGGREGATE])
@pytest.mark.parametrize("coverage_type", [SELF, FAMILY])
def test_corrected_total_replaces_the_limit_that_applies(limit, coverage_type):
    assert get_remaining(limit, coverage_type, 1500, 1500, corrected_total=3000) == 1500


@given(limit=limits, member_met=amounts, family_met=amounts)
def test_coverage_type_never_changes_a_known_remainder(limit, member_met, family_met):
    unanswered, as_self, as_family = (
        get_remaining(limit, coverage_type, member_met, family_met)
        for coverage_type in (None, SELF, FAMILY)
    )

    assert unanswered is None or unanswered == as_self == as_family
