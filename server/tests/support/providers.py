from datetime import date
from decimal import Decimal

from forecost.catalog.models import BenefitCategory
from forecost.extensions import db
from forecost.imports.network_tables.loading import replace_network_data
from forecost.providers.identifiers import derive_provider_id, format_provider_id
from forecost.providers.models import Review
from forecost.providers.records import (
    DirectoryEntry,
    Price,
    PriceStructure,
    ProviderPrice,
    ProviderType,
)

AUSTIN = {"lat": 30.2711, "lng": -97.7437}
PRICES_AS_OF = date(2026, 1, 1)

CARDIOLOGY = "207RC0000X"
FAMILY_MEDICINE = "207Q00000X"
GASTROENTEROLOGY = "207RG0100X"
HOSPITAL = "282N00000X"
IMAGING_CENTER = "261QR0200X"
LABORATORY = "291U00000X"
ORTHOPEDICS = "207X00000X"
PHYSICAL_THERAPIST = "225100000X"
PSYCHIATRY = "2084P0800X"
RADIOLOGIST = "2085R0202X"
SURGERY_CENTER = "261QA1903X"
URGENT_CARE = "261QU0200X"


def build_entry(**overrides):
    """Return an imaging center in downtown Austin."""
    defaults = {
        "npi": 1000000001,
        "type": ProviderType.FACILITY,
        "name": "Lakeside Imaging",
        "taxonomy_codes": (IMAGING_CENTER,),
        "street": "1200 W 38th St",
        "city": "Austin",
        "state": "TX",
        "zip_code": "78701",
        **AUSTIN,
        "is_position_approximate": False,
        "phone": "+1-512-555-0142",
        "gender": None,
        "languages": (),
        "accepts_new_patients": None,
        "updated_on": None,
    }
    return DirectoryEntry(**defaults | overrides)


def build_price(dollars, **overrides):
    """Return an imaging price that is billed in one part."""
    cents = int(Decimal(str(dollars)) * 100)
    defaults = {
        "structure": PriceStructure.SINGLE,
        "benefit_category": BenefitCategory.IMAGING,
        "total_cents": cents,
        "professional_cents": 0,
        "typical_side": None,
        "minimum_cents": cents,
        "maximum_cents": cents,
    }
    return Price(**defaults | overrides)


def get_provider_id(entry):
    """Return the id under which the API serves `entry`."""
    return format_provider_id(derive_provider_id(entry))


def load_network(network, entries, prices=None, prices_as_of=PRICES_AS_OF):
    """Replace the data of `network`. `prices` maps (npi, service_code) to a `Price`."""
    prices_by_npi = {}
    for (npi, service_code), price in (prices or {}).items():
        prices_by_npi.setdefault(npi, []).append((service_code, price))

    def calculate_prices(profiles):
        for profile in profiles:
            for service_code, price in prices_by_npi.get(profile.npi, []):
                yield ProviderPrice(profile.provider_id, service_code, price)

    return replace_network_data(
        network, entries, calculate_prices, prices_as_of, requires_prices=False
    )


def create_reviews(insurer_id, npi, star_counts, review_date=date(2026, 1, 1)):
    """Call this before `load_network`, which calculates the ratings."""
    db.session.add_all(
        Review(insurer_id=insurer_id, npi=npi, stars=stars, text="On time.", date=review_date)
        for stars in star_counts
    )
    db.session.commit()
