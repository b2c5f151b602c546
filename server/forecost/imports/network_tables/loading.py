"""Replaces a network's providers and prices.

The new partitions are created, filled and attached in one transaction. After any failure, a killed
worker included, PostgreSQL discards them and the previous partitions keep serving.
"""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import date
from typing import NamedTuple

import psycopg
from sqlalchemy import Connection, text, update
from sqlalchemy.exc import DBAPIError

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.network_tables.partitions import (
    create_staging_tables,
    index_staging_tables,
    swap_partitions,
    vacuum_partitions,
)
from forecost.imports.network_tables.prices import PricingProfiles, load_prices
from forecost.imports.network_tables.providers import load_providers
from forecost.imports.network_tables.search_indexes import load_search_indexes
from forecost.plans.models import Network
from forecost.providers.records import DirectoryEntry, PricingProfile, ProviderPrice
from forecost.providers.tables import price_table, provider_table


class NetworkCounts(NamedTuple):
    provider_count: int
    price_count: int


def replace_network_data(
    network: Network,
    entries: Iterable[DirectoryEntry],
    calculate_prices: Callable[[Iterable[PricingProfile]], Iterable[ProviderPrice]],
    prices_as_of: date | None,
    *,
    requires_prices: bool = True,
) -> NetworkCounts:
    """Commit the session, and then replace the data of `network` or raise `SourceError`."""
    source = f"Network {network.insurer_id}/{network.key}"
    # The swap would otherwise wait for the locks of this process's own session.
    db.session.commit()
    with _begin_transaction(source) as connection:
        staging_tables = create_staging_tables(connection, network.id)
        providers = staging_tables[provider_table]
        provider_count = load_providers(connection, providers, network, entries)
        if provider_count == 0:
            raise SourceError(source, "the directory lists no provider of this network")
        prices = calculate_prices(PricingProfiles(connection, providers))
        price_count = load_prices(connection, staging_tables[price_table], network.id, prices)
        if price_count == 0 and requires_prices:
            raise SourceError(source, "the rate files price no provider of the directory")
        load_search_indexes(connection, staging_tables)
        index_staging_tables(connection, staging_tables)
        connection.execute(
            update(Network).filter_by(id=network.id).values(prices_as_of=prices_as_of)
        )
        swap_partitions(connection, staging_tables, network.id)
    vacuum_partitions(network.id)
    db.session.expire_all()
    return NetworkCounts(provider_count, price_count)


@contextmanager
def _begin_transaction(source: str) -> Iterator[Connection]:
    """Begin a transaction apart from the session, which the callers' iterators can commit."""
    try:
        with db.engine.begin() as connection:
            connection.execute(text("SET LOCAL work_mem = '128MB'"))
            connection.execute(text("SET LOCAL maintenance_work_mem = '256MB'"))
            yield connection
    except (DBAPIError, psycopg.Error) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SourceError(source, f"the database could not store the data: {cause}") from error
