"""Imports a network's providers and prices."""

from forecost.imports.completeness import get_entry_counts, require_complete_directory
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
from forecost.imports.runs import ImportResult, ImportRun, get_or_create_status


def get_dataset_name(network: NetworkConfig) -> str:
    return f"network {network.id}"


def import_network(network: NetworkConfig, run: ImportRun) -> ImportResult | None:
    fingerprint = _calculate_file_fingerprint(network, run)
    if run.is_unchanged(fingerprint):
        return None

    run.start_step("reading the directory", network.directory.sources)
    context = create_read_context(run.downloader, run.discards)
    with write_entry_file(read_directory(run.insurer, network, context)) as entry_file:
        require_complete_directory(network.directory, entry_file, run)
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
        **get_entry_counts(entry_file),
        "providers": counts.provider_count,
        "prices": counts.price_count,
    }
    return ImportResult(
        fingerprint, kept_counts, linked_fingerprints, context.validity.valid_through
    )
