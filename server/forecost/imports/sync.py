"""Brings the database up to date with the insurers file. Commands and tasks both call this."""

from collections.abc import Iterable, Iterator
from functools import partial

from forecost.geocoding.places import load_places
from forecost.imports.configuration.schema import InsurerConfig, NetworkConfig
from forecost.imports.insurer_import import (
    PLANS_DATASET,
    REVIEWS_DATASET,
    import_plans,
    import_reviews,
    save_insurer,
)
from forecost.imports.network_import import get_dataset_name, import_network
from forecost.imports.runs import ImportReport, run_import


def sync_datasets(
    insurers: Iterable[InsurerConfig], is_forced: bool = False
) -> Iterator[ImportReport]:
    """Import the datasets of `insurers` in this process, and yield a report after each."""
    for insurer in insurers:
        yield from sync_shared_datasets(insurer, is_forced)
        for network in insurer.networks:
            yield sync_network(insurer, network, is_forced)


def sync_shared_datasets(insurer: InsurerConfig, is_forced: bool = False) -> list[ImportReport]:
    """Import what must exist before `sync_network` runs."""
    load_places()
    save_insurer(insurer)
    return [
        run_import(insurer, PLANS_DATASET, import_plans, is_forced),
        run_import(insurer, REVIEWS_DATASET, import_reviews, is_forced),
    ]


def sync_network(
    insurer: InsurerConfig, network: NetworkConfig, is_forced: bool = False
) -> ImportReport:
    importer = partial(import_network, network)
    return run_import(insurer, get_dataset_name(network), importer, is_forced)


def list_dataset_names(insurer: InsurerConfig) -> list[str]:
    return [PLANS_DATASET, REVIEWS_DATASET, *map(get_dataset_name, insurer.networks)]
