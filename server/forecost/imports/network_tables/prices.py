"""Supplies the pricing rule with providers, and stores its prices."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from sqlalchemy import Connection, Table, select

from forecost.imports.network_tables.bulk import copy_rows, stream_rows
from forecost.providers.records import PricingProfile, ProviderPrice


@dataclass(frozen=True)
class PricingProfiles:
    """The staged providers, ordered by state and NPI. Each iteration reads them again."""

    connection: Connection
    providers: Table

    def __iter__(self) -> Iterator[PricingProfile]:
        query = select(*self.providers.c[PricingProfile._fields]).order_by("state", "npi")
        return map(PricingProfile._make, stream_rows(self.connection, query))


def load_prices(
    connection: Connection, table: Table, network_id: int, prices: Iterable[ProviderPrice]
) -> int:
    """Fill `table` and return its row count."""
    rows = ((provider_id, code, *price, network_id) for provider_id, code, price in prices)
    return copy_rows(connection, table, rows)
