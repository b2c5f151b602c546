from dataclasses import dataclass

from forecost.catalog.lookup import list_specialties
from forecost.catalog.models import Specialty

SPECIALTIES = {specialty.code: specialty for specialty in list_specialties()}


@dataclass(frozen=True)
class Address:
    street: str
    city: str
    state: str
    zip_code: str
    lat: float
    lng: float


@dataclass(frozen=True)
class Person:
    given_name: str
    family_name: str
    credential: str
    gender: str
    languages: tuple[str, ...]

    @property
    def name(self) -> str:
        return f"{self.given_name} {self.family_name}"


@dataclass(frozen=True)
class SampleProvider:
    npi: str
    name: str
    # None for a facility.
    person: Person | None
    specialty: Specialty
    address: Address
    phone: str | None
    is_accepting_patients: bool
    # The insurers whose network includes the provider.
    insurer_ids: frozenset[str]
    # Scales the base prices. None for a provider that the rate files omit.
    price_factor: float | None
    rating: float
    review_count: int
