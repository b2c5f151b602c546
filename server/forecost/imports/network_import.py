"""Imports a network's providers and prices."""

from collections import Counter

from forecost.errors import SourceError
from forecost.imports.configuration.schema import NetworkConfig
from forecost.imports.directories.entries import ReadContext
from forecost.imports.directories.entry_file import EntryFile, write_entry_file
from forecost.imports.directories.reading import (
    create_read_context,
    list_directory_files,
    read_directory,
)
from forecost.imports.fingerprints import calculate_fingerprint
from forecost.imports.insurer_import import REVIEWS_DATASET, get_network
from forecost.imports.network_tables.loading import replace_network_data
from forecost.imports.rates.network_rates import open_network_rates
from forecost.imports.runs import ImportResult, ImportRun, describe_sources, get_or_create_status

ENTRY_COUNT_KEY = "directory entries"
# A directory of this size that loses half of its entries is more likely incomplete than correct.
LARGE_DIRECTORY_ENTRY_COUNT = 1000


def get_dataset_name(network: NetworkConfig) -> str:
    return f"network {network.id}"


def import_network(network: NetworkConfig, run: ImportRun) -> ImportResult | None:
    fingerprint = _calculate_file_fingerprint(network, run)
    if run.is_unchanged(fingerprint):
        return None

    run.start_step("reading the directory", network.directory.sources)
    context = create_read_context(run.downloader, run.discards)
    with write_entry_file(read_directory(run.insurer, network, context)) as entry_file:
        _require_complete_directory(network, run, entry_file.entry_count)
        # Only its content shows whether the directory of a FHIR server changed.
        if fingerprint and network.directory.format.is_fhir_server:
            fingerprint += entry_file.digest
            if run.is_unchanged(fingerprint):
                return None
        return _store_network(network, run, entry_file, context, fingerprint)


def _calculate_file_fingerprint(network: NetworkConfig, run: ImportRun) -> str | None:
    # Ratings are stored with the providers.
    reviews_imported_at = get_or_create_status(run.insurer.id, REVIEWS_DATASET).imported_at
    parameters = (network, reviews_imported_at and reviews_imported_at.timestamp())
    files = network.rate_files + list_directory_files(network.directory)
    return calculate_fingerprint(run.downloader, files, parameters)


def _require_complete_directory(network: NetworkConfig, run: ImportRun, entry_count: int) -> None:
    previous_count = 0 if run.is_forced else run.status.kept_counts.get(ENTRY_COUNT_KEY, 0)
    if entry_count == 0:
        cause = "the directory lists no current provider of this network"
    elif previous_count >= LARGE_DIRECTORY_ENTRY_COUNT and entry_count < previous_count / 2:
        cause = (
            f"the directory shrank from {previous_count:,} to {entry_count:,} entries;"
            " if that is correct, sync with --force"
        )
    else:
        return
    raise SourceError(
        describe_sources(network.directory.sources), cause + _describe_discards(run.discards)
    )


def _describe_discards(discards: Counter[str]) -> str:
    reasons = "; ".join(f"{reason}: {count:,}" for reason, count in discards.most_common(3))
    return f" (discarded {reasons})" if reasons else ""


def _store_network(
    network: NetworkConfig,
    run: ImportRun,
    entry_file: EntryFile,
    context: ReadContext,
    fingerprint: str | None,
) -> ImportResult:
    run.start_step("calculating prices from", network.rate_files)
    with open_network_rates(
        network.rate_files, network.plan_ids, run.downloader, run.discards
    ) as rates:
        linked_urls = [*context.linked_urls, *rates.linked_urls]
        linked_fingerprints = {url: run.downloader.get_fingerprint(url) for url in linked_urls}
        counts = replace_network_data(
            get_network(run.insurer.id, network.id),
            entry_file.read_entries(),
            rates.calculate_prices,
            rates.last_updated_on,
            requires_prices=bool(network.rate_files),
        )
    kept_counts = {
        ENTRY_COUNT_KEY: entry_file.entry_count,
        "providers": counts.provider_count,
        "prices": counts.price_count,
    }
    return ImportResult(
        fingerprint, kept_counts, linked_fingerprints, context.validity.valid_through
    )
