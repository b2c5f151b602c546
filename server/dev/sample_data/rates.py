"""Builds an insurer's Transparency in Coverage in-network rate file."""

from collections import defaultdict
from datetime import date
from random import Random
from typing import NamedTuple

from dev.sample_data.fee_schedules import Fee, build_base_schedule, read_fixed_schedules
from dev.sample_data.files import Json
from dev.sample_data.insurers import LARKSPUR, SampleInsurer
from dev.sample_data.models import SampleProvider
from forecost.catalog.lookup import list_services

PLACEHOLDER_AMOUNTS = (0.01, 9_999_999.99)
PLACEHOLDER_PROBABILITY = 0.02
# Only Larkspur prices the whole catalog, which keeps the import quick.
COMMON_BILLING_CODES = {service.billing_code for service in list_services()[:200]}


class Contract(NamedTuple):
    """Providers with an equal contract for a billing code share one rate."""

    fees: tuple[Fee, ...]
    # None for fees that are published exactly.
    price_factor: float | None


def build_rate_file(insurer: SampleInsurer, providers: list[SampleProvider], as_of: date) -> Json:
    random = Random(insurer.id)
    priced_providers = [
        provider
        for provider in providers
        if provider.price_factor and insurer.id in provider.insurer_ids
    ]
    return {
        "reporting_entity_name": insurer.name,
        "reporting_entity_type": "health insurance issuer",
        "last_updated_on": as_of,
        "version": "1.3.1" if insurer.has_version_1_rates else "2.0.0",
        "provider_references": [
            _build_reference(insurer, group_id, provider)
            for group_id, provider in enumerate(priced_providers, start=1)
        ],
        "in_network": [
            _build_item(insurer, billing_code, contracts, random)
            for billing_code, contracts in _group_by_contract(priced_providers).items()
            if insurer == LARKSPUR or billing_code in COMMON_BILLING_CODES
        ],
    }


def _group_by_contract(providers: list[SampleProvider]) -> dict[str, dict[Contract, list[int]]]:
    """Return provider group ids by billing code and contract."""
    fixed_schedules = read_fixed_schedules()
    group_ids: dict[str, dict[Contract, list[int]]] = defaultdict(lambda: defaultdict(list))
    for group_id, provider in enumerate(providers, start=1):
        fixed_schedule = fixed_schedules.get(provider.name, {})
        for billing_code, fees in build_base_schedule(provider.specialty).items():
            if billing_code in fixed_schedule:
                contract = Contract(fixed_schedule[billing_code], price_factor=None)
            else:
                contract = Contract(fees, provider.price_factor)
            group_ids[billing_code][contract].append(group_id)
    return group_ids


def _build_reference(insurer: SampleInsurer, group_id: int, provider: SampleProvider) -> Json:
    group = {"npi": [int(provider.npi)], "tin": {"type": "npi", "value": provider.npi}}
    reference: Json = {"provider_group_id": group_id, "provider_groups": [group]}
    if not insurer.has_version_1_rates:
        reference["network_name"] = [f"{insurer.brand} PPO"]
    return reference


def _build_item(
    insurer: SampleInsurer, billing_code: str, contracts: dict[Contract, list[int]], random: Random
) -> Json:
    label = next(
        service.label for service in list_services() if service.billing_code == billing_code
    )
    return {
        "negotiation_arrangement": "ffs",
        "name": label,
        "description": label,
        "billing_code_type": "CPT" if billing_code.isdigit() else "HCPCS",
        "billing_code_type_version": "2026",
        "billing_code": billing_code,
        "negotiated_rates": [
            {
                "provider_references": group_ids,
                "negotiated_prices": [
                    _build_price(insurer, fee) for fee in _draw_fees(contract, random)
                ],
            }
            for contract, group_ids in contracts.items()
        ],
    }


def _draw_fees(contract: Contract, random: Random) -> list[Fee]:
    if contract.price_factor is None:
        return list(contract.fees)
    factor = contract.price_factor * random.uniform(0.92, 1.08)
    fees = [fee._replace(amount=round(fee.amount * factor, 2)) for fee in contract.fees]
    if random.random() < PLACEHOLDER_PROBABILITY:
        fees.append(fees[0]._replace(amount=random.choice(PLACEHOLDER_AMOUNTS)))
    return fees


def _build_price(insurer: SampleInsurer, fee: Fee) -> Json:
    price: Json = {
        "negotiated_type": "negotiated",
        "negotiated_rate": fee.amount,
        "expiration_date": "9999-12-31",
        "billing_class": fee.billing_class,
        "service_code": fee.places_of_service,
    }
    if fee.modifier:
        price["billing_code_modifier"] = [fee.modifier]
    if not insurer.has_version_1_rates:
        price["setting"] = "outpatient"
    return price
