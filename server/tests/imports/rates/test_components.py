import pytest

from tests.support.providers import FAMILY_MEDICINE, HOSPITAL, LABORATORY, URGENT_CARE
from tests.support.rates import (
    BLOOD_COUNT,
    CHEST_XRAY,
    OFFICE_VISIT,
    PHYSICAL_THERAPY,
    build_facility_fee,
    build_fee,
)


def test_amount_is_the_median_of_distinct_amounts(price_fees):
    network = price_fees(*map(build_fee, (100, 100, 100, 200, 900)))

    assert network.get_dollars() == 200


def test_median_rounds_half_a_cent_up(price_fees):
    network = price_fees(build_fee(100.02), build_fee(100.03))

    assert network.get_dollars() == 100.03


def test_fractions_of_a_cent_are_rounded_only_after_the_median(price_fees):
    network = price_fees(build_fee(100.001), build_fee(100.005))

    assert network.get_dollars() == 100


@pytest.mark.parametrize(
    ("preferred_type", "other_type"), [("fee schedule", "negotiated"), ("negotiated", "derived")]
)
def test_only_the_preferred_negotiated_type_is_used(price_fees, preferred_type, other_type):
    network = price_fees(
        build_fee(900, negotiated_type=other_type), build_fee(400, negotiated_type=preferred_type)
    )

    assert network.get_dollars() == 400


def test_derived_price_is_used_when_it_is_the_only_one(price_fees):
    network = price_fees(build_fee(400, negotiated_type="derived"))

    assert network.get_dollars() == 400


@pytest.mark.parametrize(
    ("code", "taxonomy", "expected_dollars"),
    [
        (OFFICE_VISIT, FAMILY_MEDICINE, 111),
        (OFFICE_VISIT, URGENT_CARE, 120),
        (OFFICE_VISIT, HOSPITAL, 122),
        (BLOOD_COUNT, LABORATORY, 181),
    ],
)
def test_taxonomy_selects_the_place_of_service(price_fees, code, taxonomy, expected_dollars):
    fees = [build_fee(100 + number, service_code=[str(number)]) for number in (11, 20, 22, 81)]

    network = price_fees(*fees, code=code, taxonomy=taxonomy)

    assert network.get_dollars(code) == expected_dollars


@pytest.mark.parametrize("service_code", [["CSTM-00"], [], None, ["1", "11"], [11], "11"])
def test_professional_price_applies_to_the_office(price_fees, service_code):
    network = price_fees(build_fee(400, service_code=service_code))

    assert network.get_dollars() == 400


def test_professional_price_for_another_place_of_service_does_not_apply(price_fees):
    network = price_fees(build_fee(400, service_code=["22"]))

    assert network.prices == {}
    assert network.discards == {"total: no price applies to the provider type": 1}


def test_institutional_price_ignores_the_place_of_service(price_fees):
    fee = build_facility_fee(30, service_code=["19"])

    network = price_fees(fee, code=BLOOD_COUNT, taxonomy=HOSPITAL)

    assert network.get_dollars(BLOOD_COUNT) == 30


@pytest.mark.parametrize(
    ("code", "taxonomy", "expected_dollars"),
    [
        (BLOOD_COUNT, LABORATORY, 60),
        (OFFICE_VISIT, URGENT_CARE, 60),
        (CHEST_XRAY, URGENT_CARE, None),
        (PHYSICAL_THERAPY, HOSPITAL, None),
    ],
)
def test_only_labs_and_visits_fall_back_to_the_office(price_fees, code, taxonomy, expected_dollars):
    network = price_fees(build_fee(60, service_code=["11"]), code=code, taxonomy=taxonomy)

    assert network.get_dollars(code) == expected_dollars


def test_interpretation_falls_back_to_the_office(price_fees):
    fees = build_facility_fee(1000), build_fee(90, "26", service_code=["11"])

    network = price_fees(*fees, taxonomy=HOSPITAL)

    assert network.get_dollars() == 1090


def test_inpatient_price_yields_to_any_other(price_fees):
    network = price_fees(
        build_fee(900, setting="inpatient", service_code=["11"], negotiated_type="fee schedule"),
        build_fee(400, setting="both"),
    )

    assert network.get_dollars() == 400


@pytest.mark.parametrize(("service_code", "expected_dollars"), [("11", 400), ("CSTM-00", None)])
def test_inpatient_price_must_list_the_place_of_service(price_fees, service_code, expected_dollars):
    network = price_fees(build_fee(400, setting="inpatient", service_code=[service_code]))

    assert network.get_dollars() == expected_dollars
