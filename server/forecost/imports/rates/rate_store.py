"""Keeps the parts of in-network files that the catalog needs, indexed by billing code.

Each file can be deleted once it is added, so scratch space holds one whole file at a time.
"""

import mmap
import pickle
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from datetime import date
from typing import IO, NamedTuple

import msgspec

from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.clients.scratch_files import report_file_errors
from forecost.imports.json_files import report_json_errors
from forecost.imports.rates.field_values import WILDCARD_CODE, normalize_date
from forecost.imports.rates.file_schema import GroupId, InNetworkItem, RateDocument
from forecost.imports.rates.provider_groups import PackedNpis, resolve_references

SUPPORTED_CODE_TYPES = ("cpt", "hcpcs")
OTHER_CODE_REASON = "billing code: not in the catalog"


class StoredFile(NamedTuple):
    source: Source
    last_updated_on: date | None
    references_range: range


class StoredRates(NamedTuple):
    """The rates of one billing code and arrangement in one file."""

    file: StoredFile
    arrangement: str
    # A JSON array that holds the negotiated_rates array of each item.
    byte_range: range


class RateStore:
    def __init__(self, scratch_file: IO[bytes], billing_codes: Collection[str]) -> None:
        self.files: list[StoredFile] = []
        self.rates_by_code: defaultdict[str, list[StoredRates]] = defaultdict(list)
        self._scratch_file = scratch_file
        self._billing_codes = billing_codes

    def add_file(
        self, source: Source, document: RateDocument, downloader: Downloader, discards: Counter[str]
    ) -> None:
        with report_json_errors(source):
            selected_rates = self._select_rates(document.in_network or [], discards)
            if not selected_rates:
                return
            npis = resolve_references(document.provider_references or [], downloader, discards)
        with report_file_errors(describe_source(source)):
            references_range = self._append_chunks([pickle.dumps(npis)])
            file = StoredFile(source, normalize_date(document.last_updated_on), references_range)
            self.files.append(file)
            for (code, arrangement), arrays in selected_rates.items():
                byte_range = self._append_chunks(_join_json_values(arrays))
                self.rates_by_code[code].append(StoredRates(file, arrangement, byte_range))

    def read_references(self, file: StoredFile) -> dict[GroupId, PackedNpis]:
        npis: dict[GroupId, PackedNpis] = pickle.loads(self.map_range(file.references_range))
        return npis

    def map_range(self, byte_range: range) -> memoryview:
        content = mmap.mmap(self._scratch_file.fileno(), 0, access=mmap.ACCESS_READ)
        return memoryview(content)[byte_range.start : byte_range.stop]

    def _select_rates(
        self, items: list[InNetworkItem], discards: Counter[str]
    ) -> dict[tuple[str, str], list[msgspec.Raw]]:
        selected_rates = defaultdict(list)
        for item in items:
            code = str(item.billing_code)
            if code == WILDCARD_CODE:
                discards[f"billing code: {WILDCARD_CODE}"] += 1
            elif code not in self._billing_codes:
                discards[OTHER_CODE_REASON] += 1
            elif item.billing_code_type not in SUPPORTED_CODE_TYPES:
                discards["billing code: type other than CPT or HCPCS"] += 1
            else:
                selected_rates[code, str(item.negotiation_arrangement)].append(
                    item.negotiated_rates
                )
        return selected_rates

    def _append_chunks(self, chunks: Iterable[bytes]) -> range:
        start = self._scratch_file.tell()
        self._scratch_file.writelines(chunks)
        self._scratch_file.flush()
        return range(start, self._scratch_file.tell())


def _join_json_values(values: list[msgspec.Raw]) -> Iterable[bytes]:
    for index, value in enumerate(values):
        yield b"," if index else b"["
        yield value
    yield b"]"
