"""Reads a network's directory in the format that its configuration names."""

from collections import Counter
from collections.abc import Iterator
from contextlib import closing
from datetime import UTC, datetime

from forecost.clients.downloads import Downloader, Source
from forecost.imports.configuration.schema import (
    DirectoryConfig,
    DirectoryFormat,
    InsurerConfig,
    NetworkConfig,
)
from forecost.imports.directories.entries import ReadContext
from forecost.imports.directories.geocoding_cache import CachingGeocoder
from forecost.imports.directories.marketplace.reader import MarketplaceReader
from forecost.imports.directories.plan_net.bulk_export import read_bulk_export
from forecost.imports.directories.plan_net.joining import ResourceJoiner
from forecost.imports.directories.plan_net.ndjson import list_ndjson_files, read_ndjson
from forecost.imports.directories.plan_net.search import DirectorySearch
from forecost.imports.directories.plan_net.server import PlanNetServer
from forecost.imports.directories.plan_net.store import ResourceStore
from forecost.imports.directories.sites import SiteLocator
from forecost.imports.directories.validity import Validity
from forecost.imports.downloaders import create_directory_downloader
from forecost.providers.records import DirectoryEntry


def create_read_context(downloader: Downloader, discards: Counter[str]) -> ReadContext:
    validity = Validity(datetime.now(UTC).date())
    return ReadContext(downloader, SiteLocator(CachingGeocoder(validity)), validity, discards)


def create_server(insurer: InsurerConfig, directory: DirectoryConfig) -> PlanNetServer:
    base_url = str(directory.sources[0]).rstrip("/")
    return PlanNetServer(base_url, create_directory_downloader(insurer, directory))


def list_directory_files(directory: DirectoryConfig) -> list[Source]:
    if directory.format is DirectoryFormat.PLAN_NET_FILES:
        return list_ndjson_files(directory.sources)
    return [] if directory.format.is_fhir_server else directory.sources


def read_directory(
    insurer: InsurerConfig, network: NetworkConfig, context: ReadContext
) -> Iterator[DirectoryEntry]:
    """Yield the network's current entries. One NPI and address can occur more than once."""
    if network.directory.format.is_plan_net:
        with closing(ResourceStore(network.directory.network_ids, context.discards)) as store:
            _fill_store(store, insurer, network.directory, context)
            yield from ResourceJoiner(store, context).iterate_entries()
    else:
        reader = MarketplaceReader(network.plan_ids, context)
        for source in network.directory.sources:
            yield from reader.read_source(source)


def _fill_store(
    store: ResourceStore, insurer: InsurerConfig, directory: DirectoryConfig, context: ReadContext
) -> None:
    if directory.format is DirectoryFormat.PLAN_NET_API:
        DirectorySearch(
            create_server(insurer, directory), store, context.discards
        ).fetch_resources()
    elif directory.format is DirectoryFormat.PLAN_NET_EXPORT:
        store.add_resources(read_bulk_export(create_server(insurer, directory), context))
    else:
        for source in list_ndjson_files(directory.sources):
            store.add_resources(read_ndjson(source, context.downloader, context.discards))
