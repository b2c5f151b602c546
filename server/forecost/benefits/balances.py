"""Combines a plan's limits, the claims and the member's corrections into balances."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from decimal import Decimal
from operator import attrgetter

from forecost.benefits.accumulators import Figure, LimitFigures, calculate_progress
from forecost.benefits.claim_amounts import ZERO, CostShares
from forecost.benefits.corrections import CorrectedAmount, Corrections
from forecost.benefits.member_plan import Balances, TierBalances
from forecost.benefits.schemas import CoverageType, FigureSource
from forecost.plans.terms import CostLimit, PlanTerms, TierLimits

NOTHING_MET = Figure(ZERO, FigureSource.PLAN)


@dataclass(frozen=True)
class MemberFigures:
    coverage_type: CoverageType | None
    deductible: LimitFigures
    oop_max: LimitFigures
    second_tier_limits: TierLimits | None


def collect_figures(
    terms: PlanTerms, cost_shares: CostShares | None, corrections: Corrections
) -> MemberFigures:
    """`cost_shares` is the sum of the member's claims, or None when that is unknown."""

    def get_deductible(shares: CostShares) -> Decimal:
        drug_deductible = ZERO if terms.has_separate_drug_deductible else shares.drug_deductible
        return shares.medical_deductible + drug_deductible

    get_out_of_pocket = attrgetter("out_of_pocket")
    # Insurers do not show relatives' claims, so only the member can state a family amount.
    return MemberFigures(
        coverage_type=corrections.coverage_type,
        deductible=LimitFigures(
            limit=terms.limits.deductible,
            corrected_total=corrections.deductible_total,
            member_met=_get_amount_met(corrections.deductible_met, cost_shares, get_deductible),
            family_met=_get_amount_met(corrections.family_deductible_met, None, get_deductible),
        ),
        oop_max=LimitFigures(
            limit=terms.limits.oop_max,
            corrected_total=corrections.oop_max_total,
            member_met=_get_amount_met(corrections.oop_max_met, cost_shares, get_out_of_pocket),
            family_met=_get_amount_met(corrections.family_oop_max_met, None, get_out_of_pocket),
        ),
        second_tier_limits=terms.second_tier_limits,
    )


def reset_amounts_met(figures: MemberFigures) -> MemberFigures:
    """Return the figures of the first day of a plan year with the same terms."""
    return replace(
        figures,
        deductible=replace(figures.deductible, member_met=NOTHING_MET, family_met=NOTHING_MET),
        oop_max=replace(figures.oop_max, member_met=NOTHING_MET, family_met=NOTHING_MET),
    )


def calculate_tier_balances(figures: MemberFigures) -> TierBalances:
    first_tier = _calculate_balances(figures)
    if figures.second_tier_limits is None:
        return TierBalances(first_tier, first_tier)
    second_tier_figures = replace(
        figures,
        deductible=_replace_limit(figures.deductible, figures.second_tier_limits.deductible),
        oop_max=_replace_limit(figures.oop_max, figures.second_tier_limits.oop_max),
    )
    return TierBalances(first_tier, _calculate_balances(second_tier_figures))


def _get_amount_met(
    corrected: CorrectedAmount | None,
    cost_shares: CostShares | None,
    get_amount: Callable[[CostShares], Decimal],
) -> Figure:
    # Reversals are negative amounts, so a sum can be below zero.
    if corrected:
        amount = corrected.amount + get_amount(corrected.later_cost_shares)
        return Figure(max(amount, ZERO), FigureSource.MEMBER, corrected.entered_on)
    if cost_shares:
        return Figure(max(get_amount(cost_shares), ZERO), FigureSource.CLAIMS)
    return Figure()


def _replace_limit(figures: LimitFigures, limit: CostLimit) -> LimitFigures:
    """A corrected total applies to the second tier only if both tiers have the same limit."""
    if limit == figures.limit:
        return figures
    return replace(figures, limit=limit, corrected_total=None)


def _calculate_balances(figures: MemberFigures) -> Balances:
    deductible = calculate_progress(figures.deductible, figures.coverage_type)
    oop_max = calculate_progress(figures.oop_max, figures.coverage_type)
    return Balances(deductible.effective.remaining, oop_max.effective.remaining)
