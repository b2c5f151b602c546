"""The figures that a member enters in place of the insurer's."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from pydantic import BaseModel

from forecost.benefits.claim_amounts import CostShares, CountedClaim, sum_cost_shares
from forecost.benefits.schemas import BenefitsPatch, CoverageType, RuleCorrection
from forecost.catalog.models import BenefitCategory

AMOUNT_MET_FIELDS = {"deductible_met", "oop_max_met", "family_deductible_met", "family_oop_max_met"}


class CorrectedAmount(BaseModel):
    amount: Decimal
    entered_on: date
    # The sum of the claims whose service date is after entered_on, as of the latest read.
    later_cost_shares: CostShares = CostShares()


class Corrections(BaseModel):
    coverage_type: CoverageType | None = None
    deductible_total: Decimal | None = None
    deductible_met: CorrectedAmount | None = None
    oop_max_total: Decimal | None = None
    oop_max_met: CorrectedAmount | None = None
    family_deductible_met: CorrectedAmount | None = None
    family_oop_max_met: CorrectedAmount | None = None
    rules: dict[BenefitCategory, RuleCorrection] = {}


def apply_patch(corrections: Corrections, patch: BenefitsPatch, today: date) -> Corrections:
    changes = {name: getattr(patch, name) for name in patch.model_fields_set}
    for name in AMOUNT_MET_FIELDS:
        if changes.get(name) is not None:
            changes[name] = CorrectedAmount(amount=changes[name], entered_on=today)
    rules = corrections.rules | patch.rules
    changes["rules"] = {category: rule for category, rule in rules.items() if rule}
    return corrections.model_copy(update=changes)


def apply_later_claims(corrections: Corrections, claims: Sequence[CountedClaim]) -> Corrections:
    """Recalculate `later_cost_shares` of each amount met, so that no claim has to be stored."""
    changes = {}
    for name in AMOUNT_MET_FIELDS:
        if corrected := getattr(corrections, name):
            later_claims = [claim for claim in claims if claim.service_date > corrected.entered_on]
            cost_shares = sum_cost_shares(later_claims) or CostShares()
            changes[name] = corrected.model_copy(update={"later_cost_shares": cost_shares})
    return corrections.model_copy(update=changes)
