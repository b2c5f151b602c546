import pytest

from forecost.providers.records import BillingSide
from tests.support.providers import (
    GASTROENTEROLOGY,
    HOSPITAL,
    IMAGING_CENTER,
    PSYCHIATRY,
    RADIOLOGIST,
)
from tests.support.rates import (
    BRAIN_MRI,
    COLONOSCOPY,
    NPI,
    SECOND_NPI,
    THIRD_NPI,
    build_facility_fee,
    build_fee,
    build_item,
    build_profile,
    build_rate,
    build_rate_file,
)

HOSPITAL_SCAN_RATE = build_rate(build_facility_fee(1000))


@pytest.fixture
def price_hospital_scan(price_files):
    """Prices a $1,000 hospital scan, given (profile, interpretation fee) of other providers."""

    def price(*interpreters):
        rates = [
            build_rate(build_fee(dollars, "26"), npis=[profile.npi])
            for profile, dollars in interpreters
        ]
        profiles = [build_profile(HOSPITAL), *(profile for profile, _ in interpreters)]
        rate_file = build_rate_file(build_item(HOSPITAL_SCAN_RATE, *rates))
        return price_files(rate_file, profiles=profiles)

    return price


def test_typical_interpretation_is_the_median_across_providers(price_hospital_scan):
    network = price_hospital_scan(
        (build_profile(RADIOLOGIST, npi=SECOND_NPI), 80),
        (build_profile(IMAGING_CENTER, npi=THIRD_NPI), 80),
        (build_profile(RADIOLOGIST, npi=1000000004), 200),
    )

    price = network.prices[NPI, BRAIN_MRI]
    assert (price.total_cents, price.typical_side) == (1080_00, BillingSide.PROFESSIONAL)


def test_npi_with_several_locations_counts_once(price_hospital_scan):
    network = price_hospital_scan(
        (build_profile(RADIOLOGIST, npi=SECOND_NPI, provider_id=1), 80),
        (build_profile(RADIOLOGIST, npi=SECOND_NPI, provider_id=2), 80),
        (build_profile(RADIOLOGIST, npi=THIRD_NPI), 200),
    )

    assert network.get_dollars() == 1140


def test_provider_in_another_state_supplies_no_typical_fee(price_hospital_scan):
    network = price_hospital_scan((build_profile(RADIOLOGIST, npi=SECOND_NPI, state="OK"), 80))

    assert network.prices == {}
    assert network.discards["total: no professional fee to add"] == 1


def test_ineligible_provider_supplies_no_typical_fee(price_hospital_scan):
    network = price_hospital_scan((build_profile(PSYCHIATRY, npi=SECOND_NPI), 80))

    assert network.prices == {}


def test_typical_physician_fee_is_the_one_paid_in_a_facility(price_files):
    physician_fees = build_fee(440, service_code=["11"]), build_fee(240, service_code=["22"])
    item = build_item(
        build_rate(build_facility_fee(900)),
        build_rate(*physician_fees, npis=[SECOND_NPI]),
        code=COLONOSCOPY,
    )
    profiles = [build_profile(HOSPITAL), build_profile(GASTROENTEROLOGY, npi=SECOND_NPI)]

    network = price_files(build_rate_file(item), profiles=profiles)

    assert network.get_dollars(COLONOSCOPY) == 1140
