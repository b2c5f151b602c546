import statistics

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.support.providers import HOSPITAL, IMAGING_CENTER, LABORATORY, PSYCHIATRY, RADIOLOGIST
from tests.support.rates import (
    NPI,
    build_facility_fee,
    build_fee,
    build_item,
    build_mri_file,
    build_profile,
    build_rate,
    build_rate_file,
)


@pytest.mark.parametrize("taxonomy", [PSYCHIATRY, RADIOLOGIST, "unknown"])
def test_provider_type_that_does_not_perform_the_service_has_no_price(price_fees, taxonomy):
    network = price_fees(build_fee(400), taxonomy=taxonomy)

    assert network.prices == {}
    assert network.discards == {"total: provider type does not perform the service": 1}


def test_secondary_taxonomy_makes_a_provider_eligible(price_files):
    network = price_files(build_mri_file(400), profiles=[build_profile(PSYCHIATRY, IMAGING_CENTER)])

    assert network.get_dollars() == 400


def test_place_of_service_follows_the_taxonomy_that_performs_the_service(price_files):
    rate_file = build_rate_file(build_item(build_rate(build_fee(400, service_code=["11"]))))

    network = price_files(rate_file, profiles=[build_profile(LABORATORY, IMAGING_CENTER)])

    assert network.get_dollars() == 400


def test_each_location_of_an_npi_is_priced_by_its_own_type(price_files):
    rate = build_rate(build_fee(400), build_facility_fee(1000), build_fee(90, "26"))
    profiles = [build_profile(HOSPITAL, provider_id=1), build_profile(provider_id=2)]

    network = price_files(build_rate_file(build_item(rate)), profiles=profiles)

    assert [network.get_dollars(provider_id=1), network.get_dollars(provider_id=2)] == [1090, 400]


NPIS = strategies.integers(NPI, NPI + 8)
CONTRACTS = strategies.tuples(strategies.lists(NPIS, max_size=5), strategies.integers(100, 105))


@settings(max_examples=50, suppress_health_check=list(HealthCheck))
@given(strategies.lists(CONTRACTS, max_size=8), strategies.lists(NPIS, min_size=1, max_size=12))
def test_shared_computation_equals_pricing_each_provider_alone(price_files, contracts, npis):
    rates = [build_rate(build_fee(dollars), npis=group) for group, dollars in contracts]
    profiles = [build_profile(npi=npi, provider_id=index) for index, npi in enumerate(npis, 1)]

    network = price_files(build_rate_file(build_item(*rates)), profiles=profiles)

    for profile in profiles:
        amounts = {dollars for group, dollars in contracts if profile.npi in group}
        expected_dollars = statistics.median(amounts) if amounts else None
        assert network.get_dollars(provider_id=profile.provider_id) == expected_dollars
