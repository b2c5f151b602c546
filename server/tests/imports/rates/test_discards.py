import pytest

from forecost.catalog.lookup import find_service
from tests.support.providers import (
    FAMILY_MEDICINE,
    IMAGING_CENTER,
    LABORATORY,
    ORTHOPEDICS,
    PHYSICAL_THERAPIST,
)
from tests.support.rates import (
    BLOOD_COUNT,
    BRAIN_MRI,
    CHEST_XRAY,
    JOINT_INJECTION,
    NPI,
    OFFICE_VISIT,
    PHYSICAL_THERAPY,
    SECOND_NPI,
    build_fee,
    build_item,
    build_mri_file,
    build_profile,
    build_rate,
    build_rate_file,
)


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"negotiated_type": "percentage"}, "percentage"),
        ({"negotiated_type": "per diem"}, "per diem"),
        ({"negotiated_type": None}, "unknown negotiated_type"),
        ({"billing_class": "pharmacy"}, "unknown billing_class"),
        ({"billing_code_modifier": ["53"]}, "modifier other than 26 or TC"),
        ({"billing_code_modifier": ["26", "52"]}, "modifier other than 26 or TC"),
        ({"expiration_date": "2026-06-30"}, "expired"),
        ({"expiration_date": "06/30/2026"}, "expired"),
        ({"negotiated_rate": "N/A"}, "amount is not a number"),
        ({"negotiated_rate": None}, "amount is not a number"),
        ({"negotiated_rate": 0}, "amount outside the plausible bounds"),
        ({"negotiated_rate": 0.01}, "amount outside the plausible bounds"),
        ({"negotiated_rate": 9999999.99}, "amount outside the plausible bounds"),
    ],
)
def test_unusable_price_is_counted_by_reason_and_ignored(price_fees, overrides, reason):
    network = price_fees(build_fee(400), build_fee(900, **overrides))

    assert network.get_dollars() == 400
    assert network.discards == {f"price: {reason}": 1}


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"negotiation_arrangement": "capitation"}, "price: capitation"),
        ({"code": "CSTM-00"}, "billing code: CSTM-00"),
        ({"code": "00100"}, "billing code: not in the catalog"),
        ({"billing_code_type": "LOCAL"}, "billing code: type other than CPT or HCPCS"),
    ],
)
def test_unusable_item_is_counted_by_reason_and_ignored(price_fees, overrides, reason):
    network = price_fees(build_fee(400), **overrides)

    assert network.prices == {}
    assert network.discards == {reason: 1}


def test_identical_prices_of_two_rates_are_both_counted(price_files):
    rate = build_rate(build_fee(65, negotiated_type="percentage"))

    network = price_files(build_rate_file(build_item(rate, rate)))

    assert network.discards == {"price: percentage": 2}


def test_rate_of_providers_outside_the_directory_is_counted(price_files):
    network = price_files(build_mri_file(400), profiles=[build_profile(npi=SECOND_NPI)])

    assert network.discards == {"rate: none of its providers is in the directory": 1}


def test_price_that_expires_on_the_date_of_the_file_is_kept(price_fees):
    network = price_fees(build_fee(400, expiration_date="2026-07-01"))

    assert network.get_dollars() == 400


@pytest.mark.parametrize(
    ("code", "taxonomy", "minimum", "maximum"),
    [
        (BRAIN_MRI, IMAGING_CENTER, 50, 25_000),
        (CHEST_XRAY, IMAGING_CENTER, 10, 25_000),
        (OFFICE_VISIT, FAMILY_MEDICINE, 10, 5_000),
        (BLOOD_COUNT, LABORATORY, 1, 5_000),
        (JOINT_INJECTION, ORTHOPEDICS, 50, 250_000),
        (PHYSICAL_THERAPY, PHYSICAL_THERAPIST, 1, 25_000),
    ],
)
def test_bounds_are_inclusive(price_fees, code, taxonomy, minimum, maximum):
    amounts = (minimum - 0.01, minimum, maximum, maximum + 0.01)

    network = price_fees(*map(build_fee, amounts), code=code, taxonomy=taxonomy)

    price = network.prices[NPI, code]
    cents_per_dollar = 100 * find_service(code).units_per_visit
    assert price.minimum_cents == minimum * cents_per_dollar
    assert price.maximum_cents == maximum * cents_per_dollar


def test_minimum_for_an_interpretation_is_a_fifth(price_fees):
    network = price_fees(build_fee(300, "TC"), build_fee(9.99, "26"), build_fee(10, "26"))

    assert network.get_dollars() == 310
