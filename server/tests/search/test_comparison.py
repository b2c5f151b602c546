import pytest

from forecost.catalog.models import BenefitCategory
from tests.support.providers import FAMILY_MEDICINE, build_price, get_provider_id
from tests.support.search import KNEE_MRI, NEW_PATIENT_VISIT, build_doctor, build_facility

URL = f"/providers/{get_provider_id(build_facility(1))}/comparison"


def compare_first_provider(member, service=KNEE_MRI, **parameters):
    return member.get(URL, query_string={"service": service, **parameters}).json


def test_cheapest_provider_nearby_is_offered(member, load_mri_prices):
    load_mri_prices(1200, 450, 400)

    option = compare_first_provider(member)["cheaperOption"]

    assert (option["provider"]["npi"], option["saving"]) == ("3", "280.00")


@pytest.mark.parametrize(
    ("price", "other_price", "is_offered"),
    [(100, 75, True), (100, 75.01, False), (400, 360, True), (400, 360.01, False)],
)
def test_saving_must_reach_25_dollars_and_10_percent(
    member, load_mri_prices, price, other_price, is_offered
):
    load_mri_prices(price, other_price)

    assert bool(compare_first_provider(member)["cheaperOption"]) is is_offered


def test_provider_outside_the_members_radius_is_not_offered(member, load_mri_prices):
    load_mri_prices(1200, 400)

    assert compare_first_provider(member, lat=32.78, lng=-96.8)["cheaperOption"] is None


def test_visit_to_another_specialty_is_not_offered(member, load_providers):
    load_providers(
        [build_doctor(1), build_doctor(2, taxonomy_codes=(FAMILY_MEDICINE,))],
        {
            (1, NEW_PATIENT_VISIT): build_price(200, benefit_category=BenefitCategory.SPECIALIST),
            (2, NEW_PATIENT_VISIT): build_price(90, benefit_category=BenefitCategory.PRIMARY_CARE),
        },
    )

    assert compare_first_provider(member, NEW_PATIENT_VISIT)["cheaperOption"] is None


def test_price_level_compares_with_the_median_nearby(member, load_mri_prices):
    load_mri_prices(1200, 400, 500, 600, 700)

    assert compare_first_provider(member)["priceLevel"] == "high"


def test_unpriced_provider_has_no_comparison(member, load_mri_prices):
    load_mri_prices(None, 400)

    assert compare_first_provider(member) == {"priceLevel": None, "cheaperOption": None}


def test_unknown_service_is_not_found(member, load_mri_prices):
    load_mri_prices(1200)

    assert compare_first_provider(member, "00000")["code"] == "service_not_found"
