import pytest

from forecost.catalog.models import BenefitCategory
from forecost.providers.records import PriceStructure
from tests.support.providers import (
    CARDIOLOGY,
    FAMILY_MEDICINE,
    GASTROENTEROLOGY,
    HOSPITAL,
    LABORATORY,
    ORTHOPEDICS,
    PHYSICAL_THERAPIST,
    SURGERY_CENTER,
    build_price,
)
from tests.support.rates import (
    BLOOD_COUNT,
    BRAIN_MRI,
    COLONOSCOPY,
    JOINT_INJECTION,
    KNEE_REPLACEMENT,
    NPI,
    OFFICE_VISIT,
    PHYSICAL_THERAPY,
    build_facility_fee,
    build_fee,
    build_item,
    build_profile,
    build_rate,
    build_rate_file,
)


def test_global_price_is_not_added_to_its_components(price_fees):
    network = price_fees(build_fee(400), build_fee(310, "TC"), build_fee(100, "26"))

    assert network.get_dollars() == 400


def test_office_scan_without_a_global_price_adds_technical_and_interpretation(price_fees):
    network = price_fees(build_fee(300, "TC"), build_facility_fee(900), build_fee(80, "26"))

    assert network.get_dollars() == 380


def test_office_scan_without_a_technical_price_uses_the_institutional_one(price_fees):
    network = price_fees(build_facility_fee(900), build_fee(80, "26"))

    assert network.get_dollars() == 980


def test_hospital_scan_adds_the_interpretation_to_the_facility_fee(price_fees):
    fees = build_fee(400), build_facility_fee(1100), build_facility_fee(1300), build_fee(90, "26")

    network = price_fees(*fees, taxonomy=HOSPITAL)

    assert network.prices[NPI, BRAIN_MRI] == build_price(
        1290,
        structure=PriceStructure.SCAN_AND_INTERPRETATION,
        professional_cents=90_00,
        minimum_cents=1190_00,
        maximum_cents=1390_00,
    )


def test_hospital_scan_uses_a_technical_facility_fee_when_no_other_exists(price_fees):
    network = price_fees(build_facility_fee(700, "TC"), build_fee(90, "26"), taxonomy=HOSPITAL)

    assert network.get_dollars() == 790


def test_interpretation_alone_is_no_total(price_fees):
    network = price_fees(build_fee(90, "26"))

    assert network.prices == {}


@pytest.mark.parametrize(
    ("code", "taxonomy", "expected_dollars"),
    [
        (BLOOD_COUNT, LABORATORY, 60),
        (BLOOD_COUNT, HOSPITAL, 200),
        (OFFICE_VISIT, FAMILY_MEDICINE, 60),
        (OFFICE_VISIT, HOSPITAL, 60),
        (JOINT_INJECTION, ORTHOPEDICS, 60),
        (COLONOSCOPY, GASTROENTEROLOGY, 260),
        (COLONOSCOPY, HOSPITAL, 260),
    ],
)
def test_service_and_provider_type_select_the_fees(price_fees, code, taxonomy, expected_dollars):
    network = price_fees(build_fee(60), build_facility_fee(200), code=code, taxonomy=taxonomy)

    assert network.get_dollars(code) == expected_dollars


@pytest.mark.parametrize(
    ("code", "taxonomy"), [(BLOOD_COUNT, LABORATORY), (OFFICE_VISIT, FAMILY_MEDICINE)]
)
def test_institutional_price_replaces_a_missing_professional_one(price_fees, code, taxonomy):
    network = price_fees(build_facility_fee(80), code=code, taxonomy=taxonomy)

    assert network.get_dollars(code) == 80


def test_surgery_center_adds_the_physician_fee_for_its_place_of_service(price_fees):
    fees = build_fee(400, service_code=["11", "22"]), build_fee(250, service_code=["24"])

    network = price_fees(*fees, build_facility_fee(900), code=COLONOSCOPY, taxonomy=SURGERY_CENTER)

    assert network.prices[NPI, COLONOSCOPY] == build_price(
        1150,
        structure=PriceStructure.FACILITY_AND_PHYSICIAN,
        benefit_category=BenefitCategory.SURGERY_PHYSICIAN,
        professional_cents=250_00,
    )


@pytest.mark.parametrize("billing_class", ["professional", "institutional", "both"])
def test_bundle_of_any_class_is_the_total(price_files, billing_class):
    bundle_rate = build_rate(build_fee(22_000, billing_class=billing_class, service_code=["21"]))
    rate_file = build_rate_file(
        build_item(bundle_rate, code=KNEE_REPLACEMENT, negotiation_arrangement="bundle"),
        build_item(build_rate(build_fee(1500), build_facility_fee(9000)), code=KNEE_REPLACEMENT),
    )

    network = price_files(rate_file, profiles=[build_profile(SURGERY_CENTER)])

    price = network.prices[NPI, KNEE_REPLACEMENT]
    assert (price.structure, price.total_cents) == (PriceStructure.BUNDLE, 22_000_00)


@pytest.mark.parametrize(
    ("other_fees", "expected_dollars"),
    [([], 1000), ([build_fee(200)], 1200), ([build_facility_fee(3000)], 4000)],
)
def test_price_of_both_classes_counts_once(price_fees, other_fees, expected_dollars):
    fee = build_fee(1000, billing_class="both")

    network = price_fees(fee, *other_fees, code=COLONOSCOPY, taxonomy=HOSPITAL)

    assert network.get_dollars(COLONOSCOPY) == expected_dollars


def test_surgeon_with_a_price_of_both_classes_still_needs_a_facility_fee(price_fees):
    fee = build_fee(1500, billing_class="both")

    network = price_fees(fee, code=KNEE_REPLACEMENT, taxonomy=ORTHOPEDICS)

    assert network.discards == {"total: no institutional fee to add": 1}


def test_therapy_is_priced_for_all_units_of_a_visit(price_fees):
    network = price_fees(build_fee(30), code=PHYSICAL_THERAPY, taxonomy=PHYSICAL_THERAPIST)

    assert network.get_dollars(PHYSICAL_THERAPY) == 90


@pytest.mark.parametrize(
    ("taxonomy", "expected_category"),
    [(FAMILY_MEDICINE, BenefitCategory.PRIMARY_CARE), (CARDIOLOGY, BenefitCategory.SPECIALIST)],
)
def test_visit_takes_the_benefit_category_of_the_specialty(price_fees, taxonomy, expected_category):
    network = price_fees(build_fee(120), code=OFFICE_VISIT, taxonomy=taxonomy)

    assert network.prices[NPI, OFFICE_VISIT].benefit_category == expected_category


def test_one_billing_code_prices_the_screening_and_the_diagnostic(price_fees):
    fees = build_fee(250), build_facility_fee(900)

    network = price_fees(*fees, code=COLONOSCOPY, taxonomy=HOSPITAL)

    assert {code: price.benefit_category for (_, code), price in network.prices.items()} == {
        "45378": BenefitCategory.SURGERY_PHYSICIAN,
        "45378-screening": BenefitCategory.PREVENTIVE,
    }
