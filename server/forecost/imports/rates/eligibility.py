"""The pricing rule's view of a provider's taxonomy codes."""

from dataclasses import dataclass, field
from functools import lru_cache
from typing import NamedTuple

from forecost.catalog.models import BenefitCategory, Service
from forecost.catalog.taxonomy import (
    get_benefit_category,
    get_specialties,
    is_eligible,
    is_hospital,
)
from forecost.imports.rates.components import (
    HOSPITAL,
    LABORATORY,
    OFFICE,
    SURGERY_CENTER,
    URGENT_CARE,
)
from forecost.imports.rates.totals import IMAGING_TYPES

RADIOLOGIST_TAXONOMY_PREFIXES = ("2085", "207U")
# The first match applies.
PLACE_OF_SERVICE_BY_SPECIALTY = {
    "surgery_center": SURGERY_CENTER,
    "laboratory": LABORATORY,
    "urgent_care": URGENT_CARE,
}


@dataclass(frozen=True)
class ProviderKind:
    """Equal for all taxonomy codes that the pricing rule treats alike."""

    specialty_codes: tuple[str, ...]
    is_radiologist: bool
    taxonomy_codes: tuple[str, ...] = field(compare=False)


class Delivery(NamedTuple):
    """How one kind of provider delivers one service."""

    place_of_service: str
    benefit_category: BenefitCategory


@lru_cache(maxsize=65_536)
def classify_provider(taxonomy_codes: tuple[str, ...]) -> ProviderKind:
    return ProviderKind(
        tuple(specialty.code for specialty in get_specialties(taxonomy_codes)),
        any(code.startswith(RADIOLOGIST_TAXONOMY_PREFIXES) for code in taxonomy_codes),
        taxonomy_codes,
    )


def find_delivery(service: Service, kind: ProviderKind) -> Delivery | None:
    """Return None if `kind` does not plausibly perform `service`."""
    if not is_eligible(service, kind.taxonomy_codes):
        return None
    benefit_category = get_benefit_category(service, kind.taxonomy_codes)
    return Delivery(_get_place_of_service(service, kind), benefit_category)


def is_interpreter(service: Service, kind: ProviderKind) -> bool:
    """A radiologist is not listed for a scan, but contributes to its typical interpretation fee."""
    return kind.is_radiologist and service.pricing_type in IMAGING_TYPES


def _get_place_of_service(service: Service, kind: ProviderKind) -> str:
    if is_hospital(kind.taxonomy_codes):
        return HOSPITAL
    # An imaging center that is also a laboratory does not perform its scans as a laboratory.
    performing_specialties = service.specialty_codes.intersection(kind.specialty_codes)
    for specialty_code, place_of_service in PLACE_OF_SERVICE_BY_SPECIALTY.items():
        if specialty_code in performing_specialties:
            return place_of_service
    return OFFICE
