"""What a plan's public filing says that its members pay. None always means unknown."""

from enum import StrEnum, auto

from forecost.api import ApiModel, Money, Percent
from forecost.catalog.models import BenefitCategory


class BenefitRule(ApiModel):
    """The inputs that a plan supplies to the cost formula for one benefit category."""

    is_covered: bool
    copay: Money
    coinsurance_pct: Percent
    deductible_applies: bool
    oop_max_applies: bool = True


NO_CHARGE = BenefitRule(is_covered=True, copay=0, coinsurance_pct=0, deductible_applies=False)
NOT_COVERED = BenefitRule(is_covered=False, copay=0, coinsurance_pct=0, deductible_applies=False)


class CopayUnit(StrEnum):
    VISIT = auto()
    DAY = auto()
    STAY = auto()


class FirstVisits(ApiModel):
    """A cheaper rule for the first visits of a plan year."""

    visit_count: int
    rule: BenefitRule


class BenefitTerms(ApiModel):
    rule: BenefitRule | None = None
    """Null when the filing does not state the cost."""
    second_tier_rule: BenefitRule | None = None
    first_visits: FirstVisits | None = None
    copay_unit: CopayUnit = CopayUnit.VISIT
    visit_limit: int | None = None
    """The number of covered visits in a plan year."""


class CostLimit(ApiModel):
    """A deductible or an out-of-pocket maximum."""

    individual: Money | None = None
    family_per_person: Money | None = None
    family_per_group: Money | None = None

    @property
    def is_aggregate(self) -> bool:
        """Whether a family shares one amount, with no lower amount for each person."""
        if self.family_per_group is None:
            return False
        return self.family_per_person is None or self.family_per_person >= self.family_per_group


class TierLimits(ApiModel):
    deductible: CostLimit
    oop_max: CostLimit


class PlanTerms(ApiModel):
    limits: TierLimits
    second_tier_limits: TierLimits | None = None
    is_referral_required: bool = False
    has_separate_drug_deductible: bool = False
    benefits: dict[BenefitCategory, BenefitTerms]
    """A category that the filing omits is absent."""
