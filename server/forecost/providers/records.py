"""Providers and prices as importers produce them and estimates read them."""

from datetime import date
from enum import StrEnum, auto
from typing import NamedTuple

from forecost.catalog.models import BenefitCategory


class ProviderType(StrEnum):
    DOCTOR = auto()
    FACILITY = auto()


class Gender(StrEnum):
    FEMALE = auto()
    MALE = auto()


class DirectoryEntry(NamedTuple):
    """One NPI at one address, as a network's directory lists it."""

    npi: int
    type: ProviderType
    name: str
    # NUCC codes, primary first.
    taxonomy_codes: tuple[str, ...]
    street: str
    city: str
    state: str
    zip_code: str
    lat: float
    lng: float
    # The position is the center of the ZIP code.
    is_position_approximate: bool
    # An RFC 3966 number without the scheme: +1-512-555-0142 or +1-512-555-0142;ext=12.
    phone: str | None
    gender: Gender | None
    # English names: "Spanish".
    languages: tuple[str, ...]
    accepts_new_patients: bool | None
    updated_on: date | None


class PricingProfile(NamedTuple):
    """What the pricing rule needs to know about a provider."""

    npi: int
    state: str
    taxonomy_codes: tuple[str, ...]
    provider_id: int


class PriceStructure(StrEnum):
    SINGLE = auto()
    BUNDLE = auto()
    SCAN_AND_INTERPRETATION = auto()
    FACILITY_AND_PHYSICIAN = auto()


class BillingSide(StrEnum):
    FACILITY = auto()
    PROFESSIONAL = auto()


class Price(NamedTuple):
    """A provider's expected total for one visit of a service."""

    structure: PriceStructure
    benefit_category: BenefitCategory
    total_cents: int
    # The interpretation or physician's fee within a two-part total. Otherwise 0.
    professional_cents: int
    # The side that is a median of other providers' prices.
    typical_side: BillingSide | None
    minimum_cents: int
    maximum_cents: int


class ProviderPrice(NamedTuple):
    provider_id: int
    service_code: str
    price: Price
