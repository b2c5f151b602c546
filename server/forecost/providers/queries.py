"""Looks up providers and prices by id.

Each function holds the read lock of `locking` until the transaction ends; a query of `provider`
acquires it implicitly. Call an outside service before these functions, not after them.
"""

from collections.abc import Iterable
from datetime import date

from sqlalchemy import BigInteger, RowMapping, Text, any_, bindparam, exists, select
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.catalog.taxonomy import get_specialties
from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.plans.models import Network
from forecost.providers.identifiers import format_provider_id, parse_provider_id
from forecost.providers.locking import acquire_read_lock
from forecost.providers.records import Price
from forecost.providers.schemas import ProviderResponse
from forecost.providers.tables import price_table, provider_table

_PROVIDERS_QUERY = select(provider_table).where(
    provider_table.c.network_id == bindparam("network_id"),
    provider_table.c.provider_id == any_(bindparam("provider_ids", type_=ARRAY(BigInteger))),
)
_PRICES_QUERY = select(*price_table.c["provider_id", "service_code", *Price._fields]).where(
    price_table.c.network_id == bindparam("network_id"),
    price_table.c.provider_id == any_(bindparam("provider_ids", type_=ARRAY(BigInteger))),
    price_table.c.service_code == any_(bindparam("service_codes", type_=ARRAY(Text))),
)
_HAS_PROVIDERS_QUERY = select(
    exists().where(provider_table.c.network_id == bindparam("network_id"))
)
_PRICES_AS_OF_QUERY = select(Network.prices_as_of).filter_by(id=bindparam("network_id"))


def get_provider(network_id: int, provider_id: str) -> ProviderResponse:
    provider = find_providers(network_id, [provider_id]).get(provider_id)
    if provider is None:
        raise NotFoundError("provider")
    return provider


def find_providers(network_id: int, provider_ids: Iterable[str]) -> dict[str, ProviderResponse]:
    """Return those of `provider_ids` that are in the network, by id."""
    rows = db.session.execute(
        _PROVIDERS_QUERY, {"network_id": network_id, "provider_ids": _parse_ids(provider_ids)}
    )
    return {provider.id: provider for provider in map(_build_provider, rows.mappings().all())}


def find_prices(
    network_id: int, provider_ids: Iterable[str], service_codes: Iterable[str]
) -> dict[tuple[str, str], Price]:
    """Return the price of every priced combination, by provider id and service code."""
    acquire_read_lock()
    parameters = {
        "network_id": network_id,
        "provider_ids": _parse_ids(provider_ids),
        "service_codes": list(service_codes),
    }
    rows = db.session.execute(_PRICES_QUERY, parameters).all()
    return {
        (format_provider_id(provider_id), service_code): Price(*price_fields)
        for provider_id, service_code, *price_fields in rows
    }


def has_providers(network_id: int) -> bool:
    return bool(db.session.scalar(_HAS_PROVIDERS_QUERY, {"network_id": network_id}))


def get_prices_as_of(network_id: int) -> date | None:
    """Return the date of the prices that the rest of this transaction reads."""
    acquire_read_lock()
    return db.session.scalar(_PRICES_AS_OF_QUERY, {"network_id": network_id})


def _parse_ids(provider_ids: Iterable[str]) -> list[int]:
    parsed_ids = map(parse_provider_id, provider_ids)
    return [provider_id for provider_id in parsed_ids if provider_id is not None]


def _build_provider(row: RowMapping) -> ProviderResponse:
    address_parts = (row["street"], row["city"], f"{row['state']} {row['zip_code']}".strip())
    specialties = get_specialties(row["taxonomy_codes"])
    return ProviderResponse.model_validate(
        {
            **row,
            "id": format_provider_id(row["provider_id"]),
            "npi": str(row["npi"]),
            "specialties": [specialty.label for specialty in specialties],
            "address": ", ".join(part for part in address_parts if part),
            "in_network": True,
        }
    )
