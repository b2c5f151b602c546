"""Explains the price that an import would give one provider for one service."""

from collections import Counter

from forecost.catalog.models import Service
from forecost.clients.downloads import Downloader, Source
from forecost.estimates.formula import convert_cents
from forecost.imports.rates.components import Component, Part
from forecost.imports.rates.contracts import UNLISTED_PROVIDERS_REASON
from forecost.imports.rates.network_rates import open_network_rates
from forecost.imports.rates.provider_table import ProviderTable
from forecost.imports.rates.rate_store import OTHER_CODE_REASON
from forecost.providers.records import PricingProfile


def inspect_price(
    source: Source,
    downloader: Downloader,
    service: Service,
    npi: int,
    taxonomy_codes: tuple[str, ...],
) -> dict[str, object]:
    """Price a network of one provider. It has no other providers to supply a typical fee."""
    discards: Counter[str] = Counter()
    profile = PricingProfile(npi, state="", taxonomy_codes=taxonomy_codes, provider_id=0)
    with open_network_rates([source], [], downloader, discards, [service]) as rates:
        results = [result for _, result in rates.price_services(ProviderTable([profile]))]
    bill, price = (results[0].bill, results[0].price) if results else (None, None)
    # These count the file's other codes and other providers.
    del discards[OTHER_CODE_REASON], discards[UNLISTED_PROVIDERS_REASON]
    return {
        "service": service.label,
        "price": price and _format_cents(price.total_cents),
        "structure": bill and bill.structure,
        "unitsPerVisit": service.units_per_visit,
        "parts": [_describe_part(part) for part in bill.parts] if bill else [],
        "missingPart": _describe_component(bill.missing_component)
        if bill and bill.missing_component
        else None,
        "lastUpdatedOn": rates.last_updated_on and rates.last_updated_on.isoformat(),
        "discarded": dict(discards.most_common()),
    }


def _describe_part(part: Part) -> dict[str, object]:
    return {
        **_describe_component(part.component),
        "amount": _format_cents(part.cents),
        "minimum": _format_cents(part.minimum_cents),
        "maximum": _format_cents(part.maximum_cents),
    }


def _describe_component(component: Component) -> dict[str, object]:
    return {
        "billingClass": component.billing_class,
        "modifier": component.modifier or None,
        "placeOfService": component.place_of_service,
    }


def _format_cents(cents: int) -> str:
    return str(convert_cents(cents))
