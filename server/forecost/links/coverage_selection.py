"""Selects the member's active medical coverage from the insurer's Coverage resources."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta

from forecost.clients.fhir_resources import Coding, Coverage, CoverageClass, Period

MAXIMUM_BENEFIT_PERIOD = timedelta(days=366)
NON_MEDICAL_TYPES = {"dental", "dentprg", "drugpol", "vispol"}
MEDICARE_DRUG_PLAN = "Part D"
SELF_PAY_CODINGS = {
    Coding(system="http://terminology.hl7.org/CodeSystem/coverage-selfpay", code="pay"),
    Coding(system="https://nahdo.org/sopt", code="81"),
}
ABSENT_MEMBER_IDS = {"", "unknown"}


@dataclass(frozen=True)
class SelectedCoverage:
    patient_id: str = field(repr=False)
    coverage_id: str | None = field(repr=False)
    # The ids of this Coverage and of the member's other enrollments in the same plan.
    same_plan_coverage_ids: frozenset[str] = field(repr=False)
    plan: CoverageClass
    member_id_last4: str | None
    starts_on: date
    resets_on: date


def select_coverage(
    coverages: Sequence[Coverage], patient_id: str, today: date
) -> SelectedCoverage | None:
    medical_coverages = [
        coverage
        for coverage in coverages
        if coverage.beneficiary.get_id("Patient") == patient_id and _is_medical(coverage)
    ]
    active_coverages = [coverage for coverage in medical_coverages if _is_active(coverage, today)]
    if not active_coverages:
        return None
    selected = min(active_coverages, key=_get_priority)
    starts_on, resets_on = _get_benefit_period(selected.period, today)
    return SelectedCoverage(
        patient_id=patient_id,
        coverage_id=selected.id,
        same_plan_coverage_ids=frozenset(
            other.id for other in medical_coverages if other.id and _is_same_plan(other, selected)
        ),
        plan=selected.plan,
        member_id_last4=_get_member_id_last4(selected),
        starts_on=starts_on,
        resets_on=resets_on,
    )


def _is_medical(coverage: Coverage) -> bool:
    return (
        coverage.type.codes.isdisjoint(NON_MEDICAL_TYPES)
        and coverage.plan.value != MEDICARE_DRUG_PLAN
        and SELF_PAY_CODINGS.isdisjoint(coverage.type.coding)
        and not any(payor.get_id("Patient") for payor in coverage.payor)
    )


def _is_active(coverage: Coverage, today: date) -> bool:
    # Insurers leave the status of an ended coverage as active.
    start, end = coverage.period.start or date.min, coverage.period.end or date.max
    return coverage.status == "active" and start <= today <= end


def _get_priority(coverage: Coverage) -> tuple[float, int, str]:
    """Sort by lowest order, then latest start. The id makes every read select the same one."""
    order = math.inf if coverage.order is None else coverage.order
    return order, -(coverage.period.start or date.min).toordinal(), coverage.id or ""


def _is_same_plan(first: Coverage, second: Coverage) -> bool:
    return first is second or (first.plan.value != "" and first.plan.value == second.plan.value)


def _get_benefit_period(enrollment: Period, today: date) -> tuple[date, date]:
    """Return the first day of the plan year, and the first day of the next one."""
    start, end = enrollment.start, enrollment.end
    if start and end and end - start < MAXIMUM_BENEFIT_PERIOD:
        return start, end + timedelta(days=1)
    return date(today.year, 1, 1), date(today.year + 1, 1, 1)


def _get_member_id_last4(coverage: Coverage) -> str | None:
    member_ids = [item.value for item in coverage.identifier if "mb" in item.type.codes]
    for member_id in [*member_ids, coverage.subscriber_id]:
        characters = "".join(filter(str.isalnum, member_id))
        if characters.lower() not in ABSENT_MEMBER_IDS:
            return characters[-4:]
    return None
