"""Reads the NUCC taxonomy codes of a role or an affiliation, primary first."""

from collections.abc import Collection
from functools import lru_cache

from forecost.catalog.taxonomy import find_taxonomy_code
from forecost.imports.directories.fields import deduplicate_values, parse_specialties
from forecost.imports.directories.plan_net.datatypes import CodeableConcept
from forecost.imports.directories.plan_net.resources import (
    HealthcareService,
    Membership,
    Organization,
    Practitioner,
)

_GENERAL_HOSPITAL_CODE = "282N00000X"
_HOSPITAL_CODE_PREFIX = "28"
_TAXONOMY_CODE_BY_CATEGORY = {"lab": "291U00000X", "pharm": "333600000X", "urg": "261QU0200X"}


def read_taxonomy_codes(
    membership: Membership,
    provider: Practitioner | Organization,
    services: Collection[HealthcareService],
) -> tuple[str, ...]:
    stated_codes = _get_specialty_codes(membership.specialty)
    if isinstance(provider, Organization):
        return _get_facility_codes(stated_codes, services)
    # A service describes the practitioner's workplace: a doctor at a hospital is not a hospital.
    return stated_codes or deduplicate_values(
        code
        for qualification in provider.qualification
        for code in _list_nucc_codes(qualification.code)
    )


def _get_facility_codes(
    stated_codes: tuple[str, ...], services: Collection[HealthcareService]
) -> tuple[str, ...]:
    codes = list(stated_codes) or [
        code for service in services for code in _get_specialty_codes(service.specialty)
    ]
    categories = [
        code for service in services for concept in service.category for code in concept.codes
    ]
    if "hosp" in categories and not any(code.startswith(_HOSPITAL_CODE_PREFIX) for code in codes):
        codes.insert(0, _GENERAL_HOSPITAL_CODE)
    return deduplicate_values([*codes, *map(_TAXONOMY_CODE_BY_CATEGORY.get, categories)])


@lru_cache(maxsize=16_384)
def _get_specialty_codes(specialties: tuple[CodeableConcept, ...]) -> tuple[str, ...]:
    """Return each specialty's NUCC codes, or else the codes that its labels name."""
    return deduplicate_values(
        code
        for specialty in specialties
        for code in _list_nucc_codes(specialty) or parse_specialties(tuple(specialty.labels))
    )


def _list_nucc_codes(concept: CodeableConcept) -> list[str]:
    return [code for code in concept.codes if find_taxonomy_code(code) == code]
