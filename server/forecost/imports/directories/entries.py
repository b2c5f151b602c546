"""What the readers of all directory formats share: their context, and the entry they build."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from forecost.clients.downloads import Downloader
from forecost.imports.directories.sites import Site, SiteLocator
from forecost.imports.directories.validity import Validity
from forecost.providers.records import DirectoryEntry, Gender, ProviderType


class DiscardReason(StrEnum):
    OUT_OF_NETWORK = "provider in another network"
    INACTIVE = "inactive provider"
    NOT_CURRENT = "provider whose participation ended or has not begun"
    INVALID_PERIOD = "provider whose period is not written as YYYY-MM-DD"
    UNRESOLVED = "reference to a missing provider"
    NO_NPI = "provider without an NPI"
    NO_NAME = "provider without a name"
    NO_ADDRESS = "provider without an active address"
    UNKNOWN_ADDRESS = "address with an unknown ZIP code and city"


class DiscardedRecordError(Exception):
    """A directory record gives no entry."""

    def __init__(self, reason: DiscardReason) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class ReadContext:
    downloader: Downloader
    locator: SiteLocator
    validity: Validity
    discards: Counter[str]
    # The files that an index names, which the reader adds.
    linked_urls: list[str] = field(default_factory=list)


class ProviderIdentity(NamedTuple):
    """The fields of an entry that are equal at every address of a provider."""

    npi: int
    type: ProviderType
    name: str
    gender: Gender | None
    languages: tuple[str, ...]


def build_identity(
    npi: int | None,
    provider_type: ProviderType,
    name: str,
    gender: Gender | None = None,
    languages: tuple[str, ...] = (),
) -> ProviderIdentity:
    if npi is None:
        raise DiscardedRecordError(DiscardReason.NO_NPI)
    if not name:
        raise DiscardedRecordError(DiscardReason.NO_NAME)
    return ProviderIdentity(npi, provider_type, name, gender, languages)


def build_entry(
    identity: ProviderIdentity,
    site: Site,
    *,
    taxonomy_codes: tuple[str, ...],
    phone: str | None,
    accepts_new_patients: bool | None,
    updated_on: date | None,
) -> DirectoryEntry:
    return DirectoryEntry(
        npi=identity.npi,
        type=identity.type,
        name=identity.name,
        taxonomy_codes=taxonomy_codes,
        street=site.address.street,
        city=site.address.city,
        state=site.address.state,
        zip_code=site.address.zip_code,
        lat=site.position.lat,
        lng=site.position.lng,
        is_position_approximate=site.is_position_approximate,
        phone=phone,
        gender=identity.gender,
        languages=identity.languages,
        accepts_new_patients=accepts_new_patients,
        updated_on=updated_on,
    )
