"""The JSON objects of CMS's format for marketplace provider directories."""

import re

from forecost.imports.directories.decoding import Element

Texts = tuple[str, ...] | str

# Insurers name their own tiers. "NON-PREFERRED" is in network.
_OUT_OF_NETWORK_TIER_PATTERN = re.compile(r"out.?of.?network|non.?participating", re.IGNORECASE)


class IndexFile(Element, frozen=True):
    provider_urls: tuple[str, ...]


class PersonName(Element, frozen=True):
    prefix: str = ""
    first: str = ""
    last: str = ""
    suffix: str = ""


class Office(Element, frozen=True):
    address: str = ""
    address_2: str | int = ""
    city: str = ""
    state: str = ""
    zip: str | int = ""
    phone: str | int = ""


class PlanListing(Element, frozen=True):
    plan_id: str = ""
    network_tier: str | int = ""
    years: tuple[int, ...] = ()

    @property
    def is_in_network(self) -> bool:
        return not _OUT_OF_NETWORK_TIER_PATTERN.search(str(self.network_tier))


class ProviderRecord(Element, frozen=True):
    type: str
    npi: str | int = ""
    plans: tuple[PlanListing, ...] = ()
    addresses: tuple[Office, ...] = ()
    last_updated_on: str = ""
    name: PersonName = PersonName()
    facility_name: str = ""
    group_name: str = ""
    facility_type: Texts = ()
    specialty: Texts = ()
    # The spelling of the format's first version.
    speciality: Texts = ()
    accepting: str | bool = ""
    gender: str = ""
    languages: Texts = ()

    @property
    def specialty_texts(self) -> tuple[str, ...]:
        return _convert_to_tuple(self.facility_type) + _convert_to_tuple(
            self.specialty or self.speciality
        )

    @property
    def language_texts(self) -> tuple[str, ...]:
        return _convert_to_tuple(self.languages)


def _convert_to_tuple(texts: Texts) -> tuple[str, ...]:
    return (texts,) if isinstance(texts, str) else texts
