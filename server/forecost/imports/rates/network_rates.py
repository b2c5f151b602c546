"""Turns a network's rate files into a price for each provider and service."""

import tempfile
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import date
from typing import IO

from forecost.catalog.lookup import list_services
from forecost.catalog.models import Service
from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.clients.scratch_files import report_file_errors
from forecost.errors import SourceError
from forecost.imports.rates.contracts import ContractReader
from forecost.imports.rates.documents import read_document
from forecost.imports.rates.provider_table import ProviderTable
from forecost.imports.rates.rate_store import RateStore
from forecost.imports.rates.service_pricer import PricedProviders, ServicePricer
from forecost.imports.rates.table_of_contents import select_file_urls
from forecost.providers.records import PricingProfile, ProviderPrice

MAXIMUM_LINKED_FILE_COUNT = 5_000
# Rate files were first published in 2022. An earlier date is a leftover from the schema's example.
EARLIEST_FILE_DATE = date(2022, 1, 1)


class NetworkRates:
    def __init__(
        self,
        scratch_file: IO[bytes],
        services: list[Service],
        downloader: Downloader,
        discards: Counter[str],
    ) -> None:
        # The in-network files that tables of contents named.
        self.linked_urls: set[str] = set()
        self._store = RateStore(scratch_file, {service.billing_code for service in services})
        self._services = services
        self._downloader = downloader
        self._discards = discards

    @property
    def last_updated_on(self) -> date | None:
        """The date of the oldest file, so that no price appears more recent than it is."""
        file_dates = filter(None, (file.last_updated_on for file in self._store.files))
        return min((day for day in file_dates if day >= EARLIEST_FILE_DATE), default=None)

    def read_sources(self, sources: Iterable[Source], plan_ids: Collection[str]) -> None:
        configured_sources = dict.fromkeys(sources)
        for source in configured_sources:
            self._read_configured_source(source, plan_ids)
        for url in sorted(self.linked_urls.difference(configured_sources)):
            self._read_linked_file(url)

    def calculate_prices(self, profiles: Iterable[PricingProfile]) -> Iterator[ProviderPrice]:
        """Consume `profiles` at once, and return an iterator over their prices."""
        return (
            ProviderPrice(provider_id, service.code, price)
            for service, (provider_ids, _, price) in self.price_services(ProviderTable(profiles))
            if price
            for provider_id in provider_ids
        )

    def price_services(self, providers: ProviderTable) -> Iterator[tuple[Service, PricedProviders]]:
        """Only the rates of one billing code are in memory at a time."""
        reader = ContractReader(self._store, providers.find_providers)
        services_by_code = defaultdict(list)
        for service in self._services:
            services_by_code[service.billing_code, service.pricing_type].append(service)
        for (billing_code, pricing_type), services in services_by_code.items():
            if not (contracts := reader.read_contracts(billing_code, pricing_type, self._discards)):
                continue
            for service in services:
                pricer = ServicePricer(service, contracts, providers)
                for result in pricer.price_providers(self._discards):
                    yield service, result

    def _read_configured_source(self, source: Source, plan_ids: Collection[str]) -> None:
        document = read_document(source, self._downloader)
        if document.reporting_structure is None:
            self._store.add_file(source, document, self._downloader, self._discards)
            return
        self.linked_urls |= select_file_urls(source, document.reporting_structure, plan_ids)
        if len(self.linked_urls) > MAXIMUM_LINKED_FILE_COUNT:
            cause = f"the network has more than {MAXIMUM_LINKED_FILE_COUNT:,} in-network files"
            raise SourceError(describe_source(source), cause)

    def _read_linked_file(self, url: str) -> None:
        document = read_document(url, self._downloader)
        if document.reporting_structure is not None:
            cause = "a table of contents links to another table of contents"
            raise SourceError(describe_source(url), cause)
        self._store.add_file(url, document, self._downloader, self._discards)


@contextmanager
def open_network_rates(
    sources: Iterable[Source],
    plan_ids: Collection[str],
    downloader: Downloader,
    discards: Counter[str],
    services: list[Service] | None = None,
) -> Iterator[NetworkRates]:
    """Read in-network files and tables of contents. `services` defaults to the whole catalog."""
    with report_file_errors(str(downloader.scratch_directory or tempfile.gettempdir())):
        scratch_file = tempfile.TemporaryFile(dir=downloader.scratch_directory)  # noqa: SIM115
    try:
        rates = NetworkRates(scratch_file, services or list_services(), downloader, discards)
        rates.read_sources(sources, plan_ids)
        yield rates
    finally:
        # On a full disk, closing repeats the failed write, whose error is already being raised.
        with suppress(OSError):
            scratch_file.close()
