"""Builds small rate files, and prices them as an import does."""

import json
from collections import Counter

from forecost.clients.downloads import Downloader
from forecost.imports.rates.network_rates import open_network_rates
from forecost.providers.records import PricingProfile
from tests.support.providers import IMAGING_CENTER

NPI = 1000000001
SECOND_NPI = 1000000002
THIRD_NPI = 1000000003

BLOOD_COUNT = "85025"
BRAIN_MRI = "70551"
CHEST_XRAY = "71046"
COLONOSCOPY = "45378"
JOINT_INJECTION = "20610"
KNEE_REPLACEMENT = "27447"
OFFICE_VISIT = "99213"
PHYSICAL_THERAPY = "97110"


def build_fee(dollars, modifier=None, **overrides):
    """Return a negotiated professional price for any place of service."""
    return {
        "negotiated_type": "negotiated",
        "negotiated_rate": dollars,
        "expiration_date": "9999-12-31",
        "billing_class": "professional",
        "service_code": ["CSTM-00"],
        "billing_code_modifier": [modifier] if modifier else [],
    } | overrides


def build_facility_fee(dollars, modifier=None, **overrides):
    return build_fee(dollars, modifier, billing_class="institutional", **overrides)


def build_groups(*npis):
    return [{"npi": npis, "tin": {"type": "ein", "value": "11-1111111"}}]


def build_rate(*fees, npis=(NPI,)):
    return {"provider_groups": build_groups(*npis), "negotiated_prices": fees}


def build_referencing_rate(group_id, *fees):
    return {"provider_references": [group_id], "negotiated_prices": fees}


def build_reference(group_id, *npis):
    return {"provider_group_id": group_id, "provider_groups": build_groups(*npis)}


def build_item(*rates, code=BRAIN_MRI, **overrides):
    return {
        "negotiation_arrangement": "ffs",
        "name": "A service",
        "billing_code_type": "CPT",
        "billing_code": code,
        "negotiated_rates": rates,
    } | overrides


def build_rate_file(*items, **overrides):
    return {"last_updated_on": "2026-07-01", "version": "1.3.1", "in_network": items} | overrides


def build_mri_file(dollars, **overrides):
    """Return a file in which NPI has one global price for a brain MRI."""
    return build_rate_file(build_item(build_rate(build_fee(dollars))), **overrides)


def write_json(path, document):
    path.write_text(json.dumps(document))
    return path


def build_profile(*taxonomy_codes, npi=NPI, state="TX", provider_id=None):
    return PricingProfile(npi, state, taxonomy_codes or (IMAGING_CENTER,), provider_id or npi)


class PricedNetwork:
    def __init__(self, sources, profiles=None, plan_ids=(), downloader=None):
        self.discards = Counter()
        downloader = downloader or Downloader()
        with open_network_rates(sources, plan_ids, downloader, self.discards) as rates:
            results = list(rates.calculate_prices(profiles or [build_profile()]))
        self.last_updated_on = rates.last_updated_on
        self.prices = {(provider_id, code): price for provider_id, code, price in results}
        assert len(self.prices) == len(results), "a provider has two prices for one service"

    def get_dollars(self, service_code=BRAIN_MRI, provider_id=NPI):
        price = self.prices.get((provider_id, service_code))
        return price and price.total_cents / 100
