from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from forecost.api import ApiModel, Money, MoneyInput
from forecost.catalog.models import BenefitCategory
from forecost.plans.terms import BenefitTerms


class FigureSource(StrEnum):
    PLAN = auto()
    CLAIMS = auto()
    MEMBER = auto()


class CoverageType(StrEnum):
    SELF = auto()
    FAMILY = auto()


class Accumulator(ApiModel):
    """Progress toward a deductible or an out-of-pocket maximum. Null means unknown."""

    total: Money | None
    total_source: FigureSource | None
    met: Money | None
    met_source: FigureSource | None
    met_entered_on: date | None
    """The date of the member's correction."""
    remaining: Money | None


class Accumulators(ApiModel):
    deductible: Accumulator
    oop_max: Accumulator


class CategoryBenefit(BenefitTerms):
    category: BenefitCategory
    source: FigureSource | None


class BenefitsResponse(ApiModel):
    """The deductible and oopMax fields hold the figures that estimates use."""

    link_id: UUID
    plan_id: str
    plan_name: str
    plan_year: int
    resets_on: date
    coverage_type: CoverageType | None
    """Null until the member says whom the plan covers."""
    deductible_total: Money | None
    deductible_met: Money | None
    deductible_remaining: Money | None
    oop_max_total: Money | None
    oop_max_met: Money | None
    oop_max_remaining: Money | None
    member: Accumulators
    family: Accumulators
    """Used by estimates only when `coverageType` is family."""
    is_family_deductible_aggregate: bool
    rules: list[CategoryBenefit]
    """One entry for every benefit category, in display order."""
    is_referral_required: bool
    latest_claim_date: date | None
    fetched_at: datetime
    is_stale: bool
    """The insurer could not be reached, so the figures may be out of date."""


class BenefitsQuery(ApiModel):
    refresh: bool = False
    """Read the claims again, although the cached figures are under 24 hours old."""


class RuleCorrection(ApiModel):
    is_covered: bool
    copay: MoneyInput
    coinsurance_pct: Decimal = Field(ge=0, le=100, decimal_places=2)
    deductible_applies: bool


class BenefitsPatch(ApiModel):
    """An absent field is unchanged. Null returns to the insurer's figure."""

    coverage_type: CoverageType | None = None
    deductible_total: MoneyInput | None = None
    deductible_met: MoneyInput | None = None
    oop_max_total: MoneyInput | None = None
    oop_max_met: MoneyInput | None = None
    family_deductible_met: MoneyInput | None = None
    family_oop_max_met: MoneyInput | None = None
    rules: dict[BenefitCategory, RuleCorrection | None] = Field(default_factory=dict)
