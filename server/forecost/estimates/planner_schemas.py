from enum import StrEnum, auto

from pydantic import Field

from forecost.api import ApiModel, Money, TextInput
from forecost.benefits.schemas import BenefitsResponse
from forecost.estimates.schemas import AlternativeCost

MAXIMUM_ITEM_COUNT = 50
MAXIMUM_QUANTITY = 99


class PlannerItem(ApiModel):
    provider_id: TextInput
    service_code: TextInput
    quantity: int = Field(default=1, ge=1, le=MAXIMUM_QUANTITY)


class PlannerRequest(ApiModel):
    items: list[PlannerItem] = Field(max_length=MAXIMUM_ITEM_COUNT)


class ItemStatus(StrEnum):
    ESTIMATED = auto()
    NO_PRICE = auto()
    OUT_OF_NETWORK = auto()
    MISSING_FIGURE = auto()


class PlannerItemEstimate(ApiModel):
    provider_id: str
    service_code: str
    quantity: int
    status: ItemStatus
    total_price: Money | None = None
    your_cost: Money | None = None
    plan_pays: Money | None = None
    meets_deductible: bool = False
    meets_oop_max: bool = False
    uncovered_visit_count: int = 0
    """Visits at full price: the service is not covered, or they exceed the plan's visit limit."""


class Progress(ApiModel):
    total: Money
    met: Money
    remaining: Money


class PlannerEstimate(ApiModel):
    """The totals cover the items whose status is estimated."""

    items: list[PlannerItemEstimate]
    your_cost: Money
    plan_pays: Money
    total_price: Money
    excluded_item_count: int
    alternatives: list[AlternativeCost]
    deductible_after: Progress | None
    oop_max_after: Progress | None


class PlannerResponse(PlannerEstimate):
    after_reset: PlannerEstimate
    """The same care in a new plan year with the same terms."""
    benefits: BenefitsResponse
