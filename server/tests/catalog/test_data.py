from collections import Counter

from forecost.catalog.loading import load_services, load_specialties
from forecost.catalog.lookup import (
    find_service,
    list_group_services,
    list_groups,
    list_services,
    list_specialties,
)
from forecost.catalog.models import BenefitCategory, ServiceCategory


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_catalog_has_at_least_60_specialties():
    assert len(list_specialties()) >= 60


def test_service_codes_are_unique():
    assert find_duplicates(service.code for service in load_services()) == []


def test_service_labels_are_unique():
    assert find_duplicates(service.label for service in list_services()) == []


def test_specialty_codes_are_unique():
    assert find_duplicates(specialty.code for specialty in load_specialties()) == []


def test_services_name_only_known_specialties():
    known_codes = {specialty.code for specialty in list_specialties()}

    used_codes = {code for service in list_services() for code in service.specialty_codes}

    assert used_codes - known_codes == set()


def test_services_name_exactly_the_known_groups():
    used_codes = {service.group_code for service in list_services() if service.group_code}

    assert used_codes == {group.code for group in list_groups()}


def test_members_of_a_group_have_distinct_variant_labels():
    for group in list_groups():
        labels = [service.variant_label for service in list_group_services(group.code)]

        assert len(set(labels) - {None}) == len(labels), group.code


def test_knee_mri_leads_its_group():
    assert list_group_services("mri")[0].code == "73721"


def test_counterparts_name_each_other():
    counterparts = {
        service.code: service.counterpart_code
        for service in list_services()
        if service.counterpart_code
    }

    assert counterparts == {counterpart: code for code, counterpart in counterparts.items()}


def test_exactly_the_preventive_services_state_a_condition():
    for service in list_services():
        is_preventive = service.category is ServiceCategory.PREVENTIVE

        assert (service.benefit_category is BenefitCategory.PREVENTIVE) == is_preventive
        assert bool(service.preventive_condition) == is_preventive


def test_screening_and_diagnostic_colonoscopy_share_a_billing_code():
    services = [service for service in list_services() if service.billing_code == "45378"]

    assert [(service.code, service.benefit_category) for service in services] == [
        ("45378-screening", BenefitCategory.PREVENTIVE),
        ("45378", BenefitCategory.SURGERY_PHYSICIAN),
    ]


def test_physical_therapy_visit_has_three_units():
    assert find_service("97110").units_per_visit == 3


def test_short_label_ends_at_the_first_comma():
    assert find_service("73721").short_label == "Knee MRI"


def test_anesthesia_and_global_maternity_codes_are_left_out():
    codes = [service.billing_code for service in list_services()]

    assert [code for code in codes if code < "02000" or "59400" <= code <= "59622"] == []
