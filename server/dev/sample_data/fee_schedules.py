"""What each sample provider charges, in the components that insurers publish.

`base_prices.csv` holds rounded commercial-level amounts, scaled from Medicare's 2026 fee schedules:
the whole service in an office, the physician's part at a facility, and a hospital's facility fee.
"""

from collections import defaultdict
from functools import cache
from typing import NamedTuple

from dev.sample_data.files import read_csv
from forecost.catalog.lookup import list_services
from forecost.catalog.models import PricingType, Service, Specialty
from forecost.catalog.taxonomy import is_eligible

ANY_PLACE_OF_SERVICE = ("CSTM-00",)
NON_FACILITY_PLACES_OF_SERVICE = ("11", "20", "81")
FACILITY_PLACES_OF_SERVICE = ("19", "22", "24")
IMAGING_TYPES = (PricingType.ADVANCED_IMAGING, PricingType.IMAGING)
BASE_PRICES = {row["billing_code"]: row for row in read_csv("base_prices.csv")}


class Fee(NamedTuple):
    billing_class: str
    amount: float
    modifier: str = ""
    places_of_service: tuple[str, ...] = ANY_PLACE_OF_SERVICE


FeeSchedule = dict[str, tuple[Fee, ...]]


@cache
def build_base_schedule(specialty: Specialty) -> FeeSchedule:
    """Return the fees of `specialty` by billing code, before a provider's price factor."""
    return {
        service.billing_code: fees
        for service in list_services()
        if (fees := tuple(fee for fee in _list_fees(service, specialty) if fee.amount))
    }


def read_fixed_schedules() -> dict[str, FeeSchedule]:
    """Return, by provider name, the exact fees that replace the scaled ones."""
    schedules: dict[str, FeeSchedule] = defaultdict(lambda: defaultdict(tuple))
    for row in read_csv("austin_prices.csv"):
        fee = Fee(row["billing_class"], float(row["amount"]), row["modifier"])
        schedules[row["name"]][row["billing_code"]] += (fee,)
    return schedules


def _list_fees(service: Service, specialty: Specialty) -> list[Fee]:
    office, professional, facility = (
        float(BASE_PRICES[service.billing_code][column] or 0)
        for column in ("office", "professional", "facility")
    )
    is_imaging = service.pricing_type in IMAGING_TYPES
    interpretation_fee = Fee("professional", professional, modifier="26")
    office_fee = Fee("professional", office, places_of_service=NON_FACILITY_PLACES_OF_SERVICE)
    if is_imaging and specialty.code == "radiology":
        return [interpretation_fee]
    if not is_eligible(service, (specialty.taxonomy_code,)):
        return []
    if specialty.code in ("hospital", "surgery_center"):
        return [Fee("institutional", facility)]
    if is_imaging:
        return [office_fee, interpretation_fee]
    return [
        office_fee,
        Fee("professional", professional, places_of_service=FACILITY_PLACES_OF_SERVICE),
    ]
