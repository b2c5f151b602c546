import csv

import pytest

from forecost.catalog.lookup import list_services, list_specialties
from forecost.catalog.models import PricingType

PHYSICIAN_SCHEDULE = "medicare_physician_fee_schedule_2026"
FEE_SCHEDULES = (PHYSICIAN_SCHEDULE, "medicare_opps_2026", "medicare_lab_fee_schedule_2026")
CODE_LISTS = ("cms_500_shoppable_items", "aca_preventive_codes")
# Newer vaccines, and the flat urgent care fee that only commercial plans pay.
CODES_WITHOUT_MEDICARE_FEE = {"90651", "90677", "90678", "90750", "91320", "91322", "S9083"}
BILLING_CODES = {service.billing_code for service in list_services()}


@pytest.fixture
def read_rows(public_samples):
    def read_rows(name):
        with (public_samples / "codes" / f"{name}.csv").open(encoding="utf-8-sig") as file:
            return list(csv.DictReader(file))

    return read_rows


@pytest.fixture
def taxonomy_codes(read_rows):
    return {row["Code"] for row in read_rows("nucc_taxonomy_261")}


def test_billing_codes_were_current_in_2026(read_rows):
    priced_codes = {row["code"] for name in FEE_SCHEDULES for row in read_rows(name)}
    listed_rows = [row for name in CODE_LISTS for row in read_rows(name)]
    listed_codes = {row["code"] for row in listed_rows if row["in_2026_medicare_files"] == "1"}

    assert BILLING_CODES - priced_codes - listed_codes == CODES_WITHOUT_MEDICARE_FEE


def test_at_least_400_billing_codes_are_shoppable_items(read_rows):
    shoppable_codes = {row["code"] for row in read_rows("cms_500_shoppable_items")}

    assert len(BILLING_CODES & shoppable_codes) >= 400


def test_services_priced_as_imaging_have_an_interpretation_component(read_rows):
    rows = read_rows(PHYSICIAN_SCHEDULE)
    interpreted_codes = {row["code"] for row in rows if row["modifier"] == "26"}

    imaging_codes = {
        service.billing_code
        for service in list_services()
        if service.pricing_type in (PricingType.IMAGING, PricingType.ADVANCED_IMAGING)
    }

    assert imaging_codes - interpreted_codes == set()


def test_every_taxonomy_prefix_exists(taxonomy_codes):
    known_prefixes = {code[:length] for code in taxonomy_codes for length in range(11)}

    prefixes = {prefix for item in list_specialties() for prefix in item.taxonomy_prefixes}

    assert prefixes - known_prefixes == set()


def test_every_specialty_stands_for_a_real_taxonomy_code(taxonomy_codes):
    assert {specialty.taxonomy_code for specialty in list_specialties()} - taxonomy_codes == set()
