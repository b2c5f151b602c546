from collections import Counter

import pytest

from forecost.clients.downloads import Downloader
from forecost.imports.network_tables.loading import replace_network_data
from forecost.imports.rates.network_rates import open_network_rates
from forecost.providers.queries import find_prices, get_provider
from forecost.providers.records import BillingSide
from tests.support.plans import create_insurer, create_network
from tests.support.providers import (
    GASTROENTEROLOGY,
    HOSPITAL,
    PSYCHIATRY,
    build_entry,
    get_provider_id,
)
from tests.support.rates import (
    BRAIN_MRI,
    COLONOSCOPY,
    NPI,
    SECOND_NPI,
    build_facility_fee,
    build_fee,
    build_item,
    build_rate,
    build_rate_file,
    write_json,
)


@pytest.fixture
def import_network(app_context, fakes_url):
    """Imports rate files for `entries`, and returns the stored price of the first entry."""
    network = create_network(create_insurer(fakes_url))

    def import_files(paths, entries, service_code):
        with open_network_rates(paths, [], Downloader(), Counter()) as rates:
            replace_network_data(network, entries, rates.calculate_prices, rates.last_updated_on)
        provider = get_provider(network.id, get_provider_id(entries[0]))
        prices = find_prices(network.id, [provider.id], [service_code])
        return prices.get((provider.id, service_code))

    return import_files


@pytest.fixture
def import_mri_fees(import_network, tmp_path):
    """Imports a provider's fees beside an imaging center that charges $90 for an interpretation."""

    def import_fees(taxonomy, *fees):
        other_rate = build_rate(build_fee(400), build_fee(90, "26"), npis=[SECOND_NPI])
        rate_file = build_rate_file(build_item(build_rate(*fees), other_rate))
        entries = [build_entry(npi=NPI, taxonomy_codes=(taxonomy,)), build_entry(npi=SECOND_NPI)]
        return import_network([write_json(tmp_path / "rates.json", rate_file)], entries, BRAIN_MRI)

    return import_fees


def test_hospital_mri_includes_the_typical_interpretation(import_mri_fees):
    percentage = build_facility_fee(65, negotiated_type="percentage")

    price = import_mri_fees(HOSPITAL, *map(build_facility_fee, (0.01, 1100, 1300)), percentage)

    assert (price.total_cents, price.typical_side) == (1290_00, BillingSide.PROFESSIONAL)


def test_hospital_with_only_a_percentage_has_no_price(import_mri_fees):
    price = import_mri_fees(HOSPITAL, build_facility_fee(65, negotiated_type="percentage"))

    assert price is None


def test_psychiatrist_with_an_mri_rate_stays_in_network_without_that_price(import_mri_fees):
    price = import_mri_fees(PSYCHIATRY, build_fee(400))

    assert price is None


def test_published_colonoscopy_fee_gets_the_typical_facility_fee(
    import_network, public_samples, tmp_path
):
    facility_file = build_rate_file(build_item(build_rate(build_facility_fee(900)), code="45378"))
    paths = [
        public_samples / "rates/payers/healthscope_2023.json.gz",
        write_json(tmp_path / "facilities.json", facility_file),
    ]
    entries = [
        build_entry(npi=1194749101, taxonomy_codes=(GASTROENTEROLOGY,)),
        build_entry(npi=NPI, taxonomy_codes=(HOSPITAL,)),
    ]

    price = import_network(paths, entries, COLONOSCOPY)

    assert (price.total_cents, price.typical_side) == (1138_35, BillingSide.FACILITY)
