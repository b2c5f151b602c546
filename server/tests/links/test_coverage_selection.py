from datetime import date

import pytest

from forecost.clients.fhir_resources import Coverage
from forecost.links.coverage_selection import select_coverage
from tests.support.fhir import PATIENT_ID, build_concept, build_coverage

TODAY = date(2026, 3, 15)
SELF_PAY_TYPE = build_concept("81", system="https://nahdo.org/sopt")


def select_from_resources(*resources):
    return select_coverage([Coverage.model_validate(item) for item in resources], PATIENT_ID, TODAY)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"status": "cancelled"}, id="cancelled"),
        pytest.param({"period": {"end": "2026-03-14"}}, id="ended"),
        pytest.param({"period": {"start": "2026-03-16"}}, id="not started"),
        pytest.param({"type": build_concept("DENTAL")}, id="dental"),
        pytest.param({"type": build_concept("PPO", "VISPOL")}, id="vision"),
        pytest.param({"plan_id": "Part D"}, id="drug plan"),
        pytest.param({"type": SELF_PAY_TYPE}, id="self-pay type"),
        pytest.param({"payor": [{"reference": f"Patient/{PATIENT_ID}"}]}, id="self-pay payor"),
        pytest.param({"beneficiary": {"reference": "Patient/spouse"}}, id="another patient"),
    ],
)
def test_ineligible_coverage_is_not_selected(overrides):
    assert select_from_resources(build_coverage(**overrides)) is None


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"period": {"end": "2026-03-15T00:00:00-06:00"}}, id="ends today"),
        pytest.param({"period": {"start": "2026", "end": "2026-03"}}, id="partial dates"),
        pytest.param({"period": None, "type": None}, id="null elements"),
        pytest.param({"relationship": build_concept("child")}, id="dependent"),
        pytest.param(
            {"beneficiary": {"reference": f"https://fhir.example/Patient/{PATIENT_ID}/_history/2"}},
            id="absolute reference",
        ),
    ],
)
def test_eligible_coverage_is_selected(overrides):
    assert select_from_resources(build_coverage(**overrides)).coverage_id == "coverage-1"


def test_lowest_order_is_preferred_to_a_later_start():
    secondary = build_coverage(id="a", order=2, period={"start": "2026-02-01"})
    primary = build_coverage(id="b", order=1, period={"start": "2026-01-01"})

    assert select_from_resources(secondary, primary).coverage_id == "b"


def test_latest_start_is_preferred_without_an_order():
    earlier = build_coverage(id="a", period={"start": "2024-01-01"})
    later = build_coverage(id="b", period={"start": "2026-01-01"})

    assert select_from_resources(earlier, later).coverage_id == "b"


def test_earlier_enrollment_in_the_same_plan_belongs_to_the_selection():
    same_plan = build_coverage(id="same-plan", status="cancelled")
    other_plan = build_coverage(id="other-plan", status="cancelled", plan_id="GRP-2")

    selected = select_from_resources(build_coverage(), same_plan, other_plan)

    assert selected.same_plan_coverage_ids == {"coverage-1", "same-plan"}


def test_enrollment_of_one_year_is_the_benefit_period():
    coverage = build_coverage(period={"start": "2025-07-01", "end": "2026-06-30"})

    selected = select_from_resources(coverage)

    assert (selected.starts_on, selected.resets_on) == (date(2025, 7, 1), date(2026, 7, 1))


@pytest.mark.parametrize(
    "period", [{}, {"start": "2021-07-01"}, {"start": "2025-07-01", "end": "9999-12-31"}]
)
def test_longer_or_absent_enrollment_gives_the_calendar_year(period):
    selected = select_from_resources(build_coverage(period=period))

    assert (selected.starts_on, selected.resets_on) == (date(2026, 1, 1), date(2027, 1, 1))


@pytest.mark.parametrize(
    ("member_id", "subscriber_id", "expected_last4"),
    [
        ("102345672-02", "102345672-01", "7202"),
        ("unknown", "888009335", "9335"),
        (None, None, None),
    ],
)
def test_member_id_falls_back_to_the_subscriber_id(member_id, subscriber_id, expected_last4):
    identifier = {"type": build_concept("mb"), "value": member_id}
    coverage = build_coverage(identifier=[identifier], subscriberId=subscriber_id)

    assert select_from_resources(coverage).member_id_last4 == expected_last4
