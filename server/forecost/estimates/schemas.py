from datetime import date, datetime
from enum import StrEnum, auto

from forecost.api import ApiModel, Money, Page, Percent, TextInput
from forecost.benefits.schemas import BenefitsResponse
from forecost.catalog.models import BenefitCategory, PricingType, ServiceCategory
from forecost.providers.schemas import ProviderResponse


class ServiceResponse(ApiModel):
    code: str
    billing_code: str
    label: str
    short_label: str
    description: str
    category: ServiceCategory
    pricing_type: PricingType
    """The price of a procedure excludes anesthesia and pathology."""
    units_per_visit: int
    needs_prior_authorization: bool
    preventive_condition: str | None
    """The condition under which a preventive service is free."""
    counterpart_code: str | None
    """The diagnostic version of a screening, or the screening version of a diagnostic."""


class PartKind(StrEnum):
    COMPLETE = auto()
    BUNDLE = auto()
    SCAN = auto()
    INTERPRETATION = auto()
    FACILITY = auto()
    PHYSICIAN = auto()


class PricePart(ApiModel):
    """A part of the price that is billed separately."""

    kind: PartKind
    amount: Money
    is_typical: bool
    """The amount is the median of other providers in the state."""


class MissingFigure(StrEnum):
    RULE = auto()
    COVERAGE_TYPE = auto()
    DEDUCTIBLE = auto()


class PriceQuote(ApiModel):
    provider_id: str
    service_code: str
    average_price: Money
    minimum_price: Money
    maximum_price: Money
    parts: list[PricePart]
    may_add_facility_fee: bool
    prices_as_of: date | None
    benefit_category: BenefitCategory
    """For a procedure billed in two parts, this and the three fields below are the facility's."""
    copay: Money | None
    """The copay that the plan states."""
    coinsurance_pct: Percent | None
    deductible_applies: bool | None
    needs_referral: bool
    missing_figure: MissingFigure | None
    """What the member must supply before there is an estimate."""
    fetched_at: datetime


class LineKind(StrEnum):
    DEDUCTIBLE = auto()
    COPAY = auto()
    COINSURANCE = auto()
    OOP_MAX = auto()
    NOT_COVERED = auto()


class EstimateLine(ApiModel):
    kind: LineKind
    benefit_category: BenefitCategory
    amount: Money
    """Negative for the out-of-pocket cap."""
    base_amount: Money
    """By kind: the deductible left, the stated copay, the amount that coinsurance applies to,
    the amount left to the maximum, or the uncovered price."""
    coinsurance_pct: Percent | None = None


class AlternativeCondition(StrEnum):
    SECOND_TIER = auto()
    FIRST_VISITS = auto()


class AlternativeCost(ApiModel):
    """The cost if the provider is in the plan's second tier, or if first visits remain."""

    condition: AlternativeCondition
    visit_count: int | None
    your_cost: Money


class CostEstimate(ApiModel):
    """Assumes the plan's first tier, and that its cheaper first visits are used up."""

    provider_id: str
    service_code: str
    is_covered: bool
    deductible_portion: Money
    copay: Money
    """The part of the copay that is charged."""
    coinsurance_portion: Money
    your_cost: Money
    plan_pays: Money
    lines: list[EstimateLine]
    """The nonzero lines. They add up to `yourCost`."""
    alternatives: list[AlternativeCost]
    deductible_remaining_after: Money | None


class QuoteQuery(ApiModel):
    service: TextInput


class QuotedService(ApiModel):
    service: ServiceResponse
    quote: PriceQuote | None
    """Null when the provider has no price."""
    estimate: CostEstimate | None
    """Null without a price, or when the quote names a missing figure."""


class QuoteResponse(QuotedService):
    provider: ProviderResponse
    benefits: BenefitsResponse
    cost_after_reset: Money | None
    counterpart: QuotedService | None
    """The diagnostic or screening version at the same provider."""


class ProviderServicesQuery(ApiModel):
    q: TextInput = ""
    cursor: TextInput | None = None


class ProviderServicePage(Page):
    items: list[QuotedService]
    total_count: int
