"""What a provider's NUCC taxonomy codes imply. The primary code comes first in each tuple."""

import re
from functools import lru_cache

from forecost.catalog.lookup import list_specialties
from forecost.catalog.matching import resolve_specialty
from forecost.catalog.models import BenefitCategory, Service, Specialty

_TAXONOMY_CODE_PATTERN = re.compile(r"\b\d{3}[0-9A-Z]{6}X\b")
# The parent specialty in "Internal Medicine - Nephrology" or "Sleep Medicine (Neurology)".
_PARENT_SPECIALTY_PATTERN = re.compile(r"^.*( - |:)|\(.*\)")


@lru_cache(maxsize=65_536)
def get_specialties(taxonomy_codes: tuple[str, ...]) -> tuple[Specialty, ...]:
    """Return the distinct specialties of `taxonomy_codes`, the primary one first."""
    matches = (specialty for code in taxonomy_codes for specialty in _match_longest_prefix(code))
    return tuple(dict.fromkeys(matches))


def is_eligible(service: Service, taxonomy_codes: tuple[str, ...]) -> bool:
    """Return whether such a provider plausibly performs `service`, whatever its contract lists."""
    return any(
        specialty.code in service.specialty_codes for specialty in get_specialties(taxonomy_codes)
    )


def is_hospital(taxonomy_codes: tuple[str, ...]) -> bool:
    return any(specialty.code == "hospital" for specialty in get_specialties(taxonomy_codes))


def get_benefit_category(service: Service, taxonomy_codes: tuple[str, ...]) -> BenefitCategory:
    """Return the category of `service`. An office visit takes that of the primary specialty."""
    if service.benefit_category:
        return service.benefit_category
    specialties = get_specialties(taxonomy_codes)
    return specialties[0].visit_category if specialties else BenefitCategory.SPECIALIST


@lru_cache(maxsize=4096)
def find_taxonomy_code(free_text: str) -> str | None:
    """Return a taxonomy code for a specialty or facility type as a directory spells it."""
    if code_match := _TAXONOMY_CODE_PATTERN.search(free_text.upper()):
        return code_match[0]
    subspecialty_text = _PARENT_SPECIALTY_PATTERN.sub("", free_text)
    specialty = resolve_specialty(free_text) or resolve_specialty(subspecialty_text)
    return specialty.taxonomy_code if specialty else None


def _match_longest_prefix(taxonomy_code: str) -> list[Specialty]:
    specialties = list_specialties()
    for length in range(len(taxonomy_code), 0, -1):
        prefix = taxonomy_code[:length]
        matches = [specialty for specialty in specialties if prefix in specialty.taxonomy_prefixes]
        if matches:
            return matches
    return []
