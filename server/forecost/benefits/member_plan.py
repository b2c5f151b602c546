"""Everything about one member that an estimate needs."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple

from forecost.benefits.schemas import BenefitsResponse
from forecost.catalog.models import BenefitCategory
from forecost.plans.terms import BenefitTerms


class Balances(NamedTuple):
    """None means unknown."""

    deductible_remaining: Decimal | None
    oop_max_remaining: Decimal | None


@dataclass(frozen=True)
class TierBalances:
    first_tier: Balances
    # Equals first_tier unless the plan's second tier has limits of its own.
    second_tier: Balances


@dataclass(frozen=True)
class MemberPlan:
    network_id: int
    prices_as_of: date | None
    benefits: BenefitsResponse
    balances: TierBalances
    balances_after_reset: TierBalances

    @cached_property
    def terms_by_category(self) -> Mapping[BenefitCategory, BenefitTerms]:
        return {benefit.category: benefit for benefit in self.benefits.rules}
