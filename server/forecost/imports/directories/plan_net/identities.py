"""Reads who a Practitioner or an Organization is."""

from collections.abc import Iterable
from functools import lru_cache

from forecost.imports.directories.entries import ProviderIdentity, build_identity
from forecost.imports.directories.fields import (
    find_language_name,
    parse_gender,
    parse_languages,
    parse_npi,
)
from forecost.imports.directories.names import (
    format_facility_name,
    format_full_name,
    format_person_name,
    is_doctorate,
)
from forecost.imports.directories.plan_net.datatypes import (
    CodeableConcept,
    HumanName,
    Identifier,
    Qualification,
)
from forecost.imports.directories.plan_net.resources import Organization, Practitioner
from forecost.providers.records import ProviderType


def read_identity(provider: Practitioner | Organization) -> ProviderIdentity:
    npi = _find_npi(provider.identifier)
    if isinstance(provider, Organization):
        return build_identity(npi, ProviderType.FACILITY, format_facility_name(provider.name))
    return build_identity(
        npi,
        ProviderType.DOCTOR,
        _format_name(provider),
        parse_gender(provider.gender),
        _get_languages(provider.communication),
    )


def _find_npi(identifiers: Iterable[Identifier]) -> int | None:
    for identifier in identifiers:
        is_npi = identifier.system.endswith("us-npi") or "NPI" in identifier.type.codes
        if is_npi and identifier.use != "old" and (npi := parse_npi(identifier.value)):
            return npi
    return None


def _format_name(practitioner: Practitioner) -> str:
    current_names = [name for name in practitioner.name if name.use not in ("maiden", "old")]
    name = current_names[0] if current_names else HumanName()
    suffixes = ",".join(name.suffix + _get_doctorates(practitioner.qualification))
    if not name.family:
        return format_full_name(name.text, suffixes)
    return format_person_name(
        " ".join(name.prefix), " ".join(name.given[:1]), name.family, suffixes
    )


@lru_cache(maxsize=4096)
def _get_doctorates(qualifications: tuple[Qualification, ...]) -> tuple[str, ...]:
    concepts = [qualification.code for qualification in qualifications]
    return tuple(
        text
        for concept in concepts
        for text in concept.codes + concept.labels
        if is_doctorate(text)
    )


@lru_cache(maxsize=4096)
def _get_languages(concepts: tuple[CodeableConcept, ...]) -> tuple[str, ...]:
    return parse_languages(tuple(_get_language_text(concept) for concept in concepts))


def _get_language_text(concept: CodeableConcept) -> str:
    """Return the standard language tag of `concept`, or else its label."""
    tags = [code for code in concept.codes if find_language_name(code)]
    return next(filter(None, tags + concept.labels), "")
