"""Supplies the pricing rule with providers, and stores its prices."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from sqlalchemy import Column, Connection, Table, select

from forecost.imports.network_tables.bulk import (
    copy_rows,
    create_temporary_table,
    insert_rows,
    select_columns,
    stream_rows,
)
from forecost.imports.network_tables.partitions import StagingTables
from forecost.providers.records import Price, PricingProfile, ProviderPrice
from forecost.providers.tables import price_table, provider_table


@dataclass(frozen=True)
class PricingProfiles:
    """The staged providers, ordered by state and NPI. Each iteration reads them again."""

    connection: Connection
    providers: Table

    def __iter__(self) -> Iterator[PricingProfile]:
        query = select(*self.providers.c[PricingProfile._fields]).order_by("state", "npi")
        return map(PricingProfile._make, stream_rows(self.connection, query))


def load_prices(
    connection: Connection, staging_tables: StagingTables, prices: Iterable[ProviderPrice]
) -> int:
    """Store `prices` with their providers' positions, in search order, and count them."""
    providers, target = staging_tables[provider_table], staging_tables[price_table]
    columns = target.c["provider_id", "service_code", *Price._fields]
    unsorted_prices = create_temporary_table(
        connection, "unsorted_price", *(Column(column.name, column.type) for column in columns)
    )
    rows = ((provider_id, service_code, *price) for provider_id, service_code, price in prices)
    price_count = copy_rows(connection, unsorted_prices, rows)
    query = (
        select_columns(target, providers, **unsorted_prices.c)
        .where(providers.c.provider_id == unsorted_prices.c.provider_id)
        .order_by("service_code", "latitude_band", "lng")
    )
    insert_rows(connection, target, query)
    return price_count
