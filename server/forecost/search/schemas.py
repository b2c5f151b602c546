from datetime import datetime
from enum import IntEnum, StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

from forecost.api import ApiModel, Money, Page, TextInput
from forecost.catalog.models import ServiceCategory
from forecost.estimates.schemas import CostEstimate, PriceQuote, ServiceResponse
from forecost.providers.records import Gender, ProviderType
from forecost.providers.schemas import ProviderResponse

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
SearchTerm = Annotated[TextInput, StringConstraints(min_length=2, max_length=80)]


class SearchKind(StrEnum):
    SERVICE = auto()
    SPECIALTY = auto()
    DOCTOR = auto()


class Radius(IntEnum):
    MILES_5 = 5
    MILES_10 = 10
    MILES_25 = 25
    MILES_50 = 50


class SortOrder(StrEnum):
    COST = auto()
    DISTANCE = auto()
    RATING = auto()


class CatalogQuery(ApiModel):
    q: SearchTerm | None = None
    kind: SearchKind | None = None
    """Without it, every kind is suggested."""
    category: ServiceCategory | None = None
    """Lists every service of the category, or those that match `q`."""
    lat: Latitude | None = None
    """Provider names are suggested within 50 miles of `lat` and `lng`."""
    lng: Longitude | None = None


class CatalogItem(ApiModel):
    kind: SearchKind
    code: str
    """The `termCode` of a service, a service group or a specialty; or a provider's id."""
    label: str
    description: str
    synonyms: list[str]
    category: ServiceCategory | None
    provider_type: ProviderType | None


class CatalogPage(Page):
    items: list[CatalogItem]


class SearchFilters(ApiModel):
    provider_type: ProviderType | None = None
    is_hospital: bool | None = None
    min_rating: float | None = Field(default=None, ge=1, le=5)
    accepts_new_patients: bool | None = None
    language: TextInput | None = None
    """An English name: Spanish."""
    gender: Gender | None = None


class ProviderSearchQuery(SearchFilters):
    kind: SearchKind
    term: SearchTerm
    term_code: TextInput | None = None
    lat: Latitude
    lng: Longitude
    radius: Radius = Radius.MILES_25
    sort: SortOrder | None = None
    """Defaults to cost, which only a service allows, and otherwise to distance."""
    cursor: TextInput | None = None


class PriceLevel(StrEnum):
    LOW = auto()
    TYPICAL = auto()
    HIGH = auto()


class ProviderRow(ProviderResponse):
    distance_miles: float
    quote: PriceQuote | None
    estimate: CostEstimate | None
    price_level: PriceLevel | None


class CostBin(ApiModel):
    lowest_cost: Money
    highest_cost: Money
    provider_count: int
    is_below_typical: bool


class UniformCostReason(StrEnum):
    PREVENTIVE = auto()
    OOP_MAX_REACHED = auto()
    COPAY = auto()
    OTHER = auto()


class CostSummary(ApiModel):
    """The member's cost over all matches that have an estimate."""

    provider_count: int
    lowest_cost: Money
    typical_cost: Money
    highest_cost: Money
    saving: Money
    """The typical cost minus the lowest."""
    bins: list[CostBin]
    """Twelve bins of equal width. Empty when the cost is uniform."""
    uniform_reason: UniformCostReason | None
    """Set when every provider costs the member the same."""


class GroupMember(ApiModel):
    code: str
    label: str
    variant_label: str


class SearchSummary(ApiModel):
    is_term_matched: bool
    """False when the term is no known service or specialty, or no name in the network."""
    term_code: str | None
    label: str
    """The matched service or specialty, or else the term."""
    near_matches: list[CatalogItem]
    service: ServiceResponse | None
    group_members: list[GroupMember]
    total_count: int
    cost_summary: CostSummary | None
    benefits_fetched_at: datetime
    is_stale: bool


class ProviderPage(Page):
    items: list[ProviderRow]
    summary: SearchSummary | None
    """Present on the first page."""


class ComparisonQuery(ApiModel):
    service: TextInput
    lat: Latitude | None = None
    """Defaults, with `lng`, to the provider's position."""
    lng: Longitude | None = None
    radius: Radius = Radius.MILES_25


class CheaperOption(ApiModel):
    provider: ProviderRow
    saving: Money


class ComparisonResponse(ApiModel):
    """How one provider's price compares with those nearby."""

    price_level: PriceLevel | None
    cheaper_option: CheaperOption | None
    """Present when another provider saves the member at least $25 and 10%."""
