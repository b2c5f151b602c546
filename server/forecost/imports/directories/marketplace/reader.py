"""Reads the providers.json files that insurers publish for HealthCare.gov plans."""

from collections.abc import Iterable, Iterator

import msgspec

from forecost.clients.downloads import Source
from forecost.imports.directories import fields
from forecost.imports.directories.addresses import normalize_address
from forecost.imports.directories.decoding import decode_record, describe_invalid_record
from forecost.imports.directories.entries import (
    DiscardedRecordError,
    DiscardReason,
    ProviderIdentity,
    ReadContext,
    build_entry,
    build_identity,
)
from forecost.imports.directories.marketplace.records import IndexFile, ProviderRecord
from forecost.imports.directories.names import format_facility_name, format_person_name
from forecost.imports.json_files import map_json_file, report_json_errors
from forecost.providers.records import DirectoryEntry, ProviderType

# The files name a plan by its HIOS id without the variant suffix.
_PLAN_ID_LENGTH = 14
_IS_ACCEPTING_BY_TEXT = {"accepting": True, "true": True, "not accepting": False, "false": False}

_FILE_DECODER: msgspec.json.Decoder[list[msgspec.Raw] | IndexFile] = msgspec.json.Decoder(
    list[msgspec.Raw] | IndexFile
)
_RECORD_DECODER = msgspec.json.Decoder(ProviderRecord, strict=False)


class MarketplaceReader:
    def __init__(self, plan_id_prefixes: Iterable[str], context: ReadContext) -> None:
        self._plan_id_prefixes = tuple(prefix[:_PLAN_ID_LENGTH] for prefix in plan_id_prefixes)
        self._context = context

    def read_source(self, source: Source) -> Iterator[DirectoryEntry]:
        """Read a provider file, or every provider file that an index names."""
        with report_json_errors(source):
            content = _FILE_DECODER.decode(map_json_file(source, self._context.downloader))
            if isinstance(content, IndexFile):
                yield from self._read_index(content)
            else:
                yield from self._read_records(content)

    def _read_index(self, index: IndexFile) -> Iterator[DirectoryEntry]:
        for url in index.provider_urls:
            self._context.linked_urls.append(url)
            with report_json_errors(url):
                data = map_json_file(url, self._context.downloader)
                yield from self._read_records(msgspec.json.decode(data, type=list[msgspec.Raw]))

    def _read_records(self, raw_records: list[msgspec.Raw]) -> Iterator[DirectoryEntry]:
        for raw_record in raw_records:
            try:
                record = decode_record(_RECORD_DECODER, raw_record)
                self._require_current_plan(record)
                yield from self._build_entries(record)
            except msgspec.ValidationError as error:
                self._context.discards[describe_invalid_record("provider", error)] += 1
            except DiscardedRecordError as error:
                self._context.discards[error.reason] += 1

    def _require_current_plan(self, record: ProviderRecord) -> None:
        reason = DiscardReason.OUT_OF_NETWORK
        for plan in record.plans:
            plan_id = plan.plan_id.strip().upper()
            if plan_id.startswith(self._plan_id_prefixes) and plan.is_in_network:
                if not plan.years or self._context.validity.today.year in plan.years:
                    return
                reason = DiscardReason.NOT_CURRENT
        raise DiscardedRecordError(reason)

    def _build_entries(self, record: ProviderRecord) -> Iterator[DirectoryEntry]:
        identity = _read_identity(record)
        if not record.addresses:
            raise DiscardedRecordError(DiscardReason.NO_ADDRESS)
        for office in record.addresses:
            lines = (office.address, str(office.address_2))
            address = normalize_address(lines, office.city, office.state, office.zip)
            site = self._context.locator.locate_address(address, stated_position=None)
            if site is None:
                self._context.discards[DiscardReason.UNKNOWN_ADDRESS] += 1
                continue
            yield build_entry(
                identity,
                site,
                taxonomy_codes=fields.parse_specialties(record.specialty_texts),
                phone=fields.parse_phone(str(office.phone)),
                accepts_new_patients=_IS_ACCEPTING_BY_TEXT.get(
                    str(record.accepting).strip().lower()
                ),
                updated_on=fields.parse_update_date(record.last_updated_on),
            )


def _read_identity(record: ProviderRecord) -> ProviderIdentity:
    npi = fields.parse_npi(record.npi)
    if record.type.strip().upper() != "INDIVIDUAL":
        facility_name = format_facility_name(record.facility_name or record.group_name)
        return build_identity(npi, ProviderType.FACILITY, facility_name)
    name = record.name
    return build_identity(
        npi,
        ProviderType.DOCTOR,
        format_person_name(name.prefix, name.first, name.last, name.suffix),
        fields.parse_gender(record.gender),
        fields.parse_languages(record.language_texts),
    )
