"""Reads one row of the plan attributes file: a plan variant's name and limits."""

from collections import Counter
from collections.abc import Mapping
from decimal import Decimal

from forecost.imports.plans.cost_sharing import UnreadableTermError, parse_amount
from forecost.plans.terms import CostLimit, PlanTerms, TierLimits

LEVELS = {
    "individual": "Individual",
    "family_per_person": "FamilyPerPerson",
    "family_per_group": "FamilyPerGroup",
}
# A plan fills TEHB when one limit covers medical care and drugs, and MEHB otherwise.
SCOPES = ("TEHB", "MEHB")
DEDUCTIBLE_COLUMN = "{scope}DedInnTier{tier}{level}"
OOP_MAX_COLUMN = "{scope}InnTier{tier}{level}MOOP"

REQUIRED_COLUMNS = ("BusinessYear", "PlanId", "PlanMarketingName")
OPTIONAL_COLUMNS = (
    "BeginPrimaryCareCostSharingAfterNumberOfVisits",
    "BeginPrimaryCareDeductibleCoinsuranceAfterNumberOfCopays",
    "DentalOnlyPlan",
    "IsReferralRequiredForSpecialist",
    "MedicalDrugDeductiblesIntegrated",
    "PlanVariantMarketingName",
    *(
        template.format(scope=scope, tier=tier, level=level)
        for template in (DEDUCTIBLE_COLUMN, OOP_MAX_COLUMN)
        for scope in SCOPES
        for tier in (1, 2)
        for level in LEVELS.values()
    ),
)


def parse_flag(text: str) -> bool | None:
    """Return None for a cell that is neither yes nor no."""
    flags = {"yes": True, "y": True, "true": True, "no": False, "n": False, "false": False}
    return flags.get(text.lower())


def parse_plan_terms(cells: Mapping[str, str], discards: Counter[str]) -> PlanTerms:
    """Return the plan's terms without its benefits, which are in the other file."""
    limits, second_tier_limits = (
        TierLimits(
            deductible=_parse_limit(cells, DEDUCTIBLE_COLUMN, tier, discards),
            oop_max=_parse_limit(cells, OOP_MAX_COLUMN, tier, discards),
        )
        for tier in (1, 2)
    )
    # A second tier shares each limit that it does not state.
    stated_limits = {name: limit for name, limit in second_tier_limits if limit != CostLimit()}
    second_tier_limits = limits.model_copy(update=stated_limits)
    return PlanTerms(
        limits=limits,
        second_tier_limits=None if second_tier_limits == limits else second_tier_limits,
        is_referral_required=parse_flag(cells["IsReferralRequiredForSpecialist"]) is True,
        has_separate_drug_deductible=parse_flag(cells["MedicalDrugDeductiblesIntegrated"]) is False,
        benefits={},
    )


def _parse_limit(
    cells: Mapping[str, str], template: str, tier: int, discards: Counter[str]
) -> CostLimit:
    amounts = {}
    for field, level in LEVELS.items():
        texts = [cells[template.format(scope=scope, tier=tier, level=level)] for scope in SCOPES]
        try:
            amounts[field] = _parse_first_amount(texts)
        except UnreadableTermError as error:
            discards[f"plan limit left unknown: {error}"] += 1
    return CostLimit(**amounts)


def _parse_first_amount(texts: list[str]) -> Decimal | None:
    return next((amount for amount in map(parse_amount, texts) if amount is not None), None)
