"""The arithmetic of one deductible or out-of-pocket maximum. None means unknown."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from forecost.benefits.claim_amounts import ZERO
from forecost.benefits.schemas import CoverageType, FigureSource
from forecost.plans.terms import CostLimit


class Figure(NamedTuple):
    amount: Decimal | None = None
    source: FigureSource | None = None
    entered_on: date | None = None


class Progress(NamedTuple):
    total: Figure
    met: Figure
    remaining: Decimal | None


class LimitProgress(NamedTuple):
    member: Progress
    family: Progress
    # The one that estimates use.
    effective: Progress


@dataclass(frozen=True)
class LimitFigures:
    limit: CostLimit
    corrected_total: Decimal | None
    member_met: Figure
    family_met: Figure


def calculate_progress(figures: LimitFigures, coverage_type: CoverageType | None) -> LimitProgress:
    if coverage_type is CoverageType.SELF:
        return _calculate_self_progress(figures)
    if coverage_type is CoverageType.FAMILY:
        return _calculate_family_progress(figures)
    as_self, as_family = _calculate_self_progress(figures), _calculate_family_progress(figures)
    return as_self._replace(effective=_keep_common_figures(as_self.effective, as_family.effective))


def is_shared_by_family(limit: CostLimit) -> bool:
    """Return whether `limit` is aggregate. A $0 limit has equal amounts but nothing to share."""
    return limit.is_aggregate and limit.family_per_group != 0


def _calculate_self_progress(figures: LimitFigures) -> LimitProgress:
    limit = figures.limit
    member = _build_progress(limit.individual, figures.corrected_total, figures.member_met)
    family = _build_progress(limit.family_per_group, None, figures.family_met)
    return LimitProgress(member, family, effective=member)


def _calculate_family_progress(figures: LimitFigures) -> LimitProgress:
    if is_shared_by_family(figures.limit):
        return _calculate_aggregate_progress(figures)
    return _calculate_embedded_progress(figures)


def _calculate_aggregate_progress(figures: LimitFigures) -> LimitProgress:
    shared_total = figures.limit.family_per_group
    member = _build_progress(shared_total, figures.corrected_total, figures.member_met)
    family = _build_progress(shared_total, figures.corrected_total, figures.family_met)
    # The member's own claims can meet the whole amount, whatever the relatives have paid.
    return LimitProgress(member, family, effective=member if member.remaining == 0 else family)


def _calculate_embedded_progress(figures: LimitFigures) -> LimitProgress:
    limit = figures.limit
    per_person = limit.individual if limit.family_per_person is None else limit.family_per_person
    member = _build_progress(per_person, figures.corrected_total, figures.member_met)
    family = _build_progress(limit.family_per_group, None, figures.family_met)
    if member.remaining is None or family.remaining is None:
        is_family_lower = family.remaining == 0
    else:
        is_family_lower = family.remaining < member.remaining
    return LimitProgress(member, family, effective=family if is_family_lower else member)


def _keep_common_figures(as_self: Progress, as_family: Progress) -> Progress:
    """Return what is known without the coverage type."""
    if as_self.remaining is not None and as_self.remaining == as_family.remaining:
        return as_self
    return Progress(
        total=as_self.total if as_self.total == as_family.total else Figure(),
        met=as_self.met if as_self.met == as_family.met else Figure(),
        remaining=None,
    )


def _build_progress(
    plan_total: Decimal | None, corrected_total: Decimal | None, met: Figure
) -> Progress:
    if corrected_total is not None:
        total = Figure(corrected_total, FigureSource.MEMBER)
    elif plan_total is not None:
        total = Figure(plan_total, FigureSource.PLAN)
    else:
        total = Figure()
    return Progress(total, met, _calculate_remaining(total.amount, met.amount))


def _calculate_remaining(total: Decimal | None, met: Decimal | None) -> Decimal | None:
    if total == 0:
        return ZERO
    if total is None or met is None:
        return None
    return max(total - met, ZERO)
