import pytest

from forecost.catalog.lookup import find_service, list_services, list_specialties
from forecost.catalog.models import BenefitCategory
from forecost.catalog.taxonomy import (
    find_taxonomy_code,
    get_benefit_category,
    get_specialties,
    is_eligible,
    is_hospital,
)
from tests.support.providers import (
    CARDIOLOGY,
    FAMILY_MEDICINE,
    HOSPITAL,
    IMAGING_CENTER,
    PSYCHIATRY,
    RADIOLOGIST,
    SURGERY_CENTER,
    URGENT_CARE,
)

INTERNIST = "207R00000X"
MRI_CENTER = "261QM1200X"
PEDIATRIC_CARDIOLOGY = "2080P0202X"

BRAIN_MRI = find_service("70551")
HEAD_CT = find_service("70450")
OFFICE_VISIT = find_service("99213")


def list_specialty_codes(*taxonomy_codes):
    return [specialty.code for specialty in get_specialties(taxonomy_codes)]


def test_primary_specialty_comes_first():
    codes = list_specialty_codes(CARDIOLOGY, INTERNIST)

    assert codes == ["cardiology", "internal_medicine", "primary_care"]


def test_longest_prefix_wins():
    assert list_specialty_codes(PEDIATRIC_CARDIOLOGY) == ["pediatric_cardiology"]


def test_specialty_of_two_codes_is_listed_once():
    assert list_specialty_codes(CARDIOLOGY, "207RI0011X") == ["cardiology"]


def test_unknown_taxonomy_code_has_no_specialty():
    assert list_specialty_codes("174M00000X", "") == []


@pytest.mark.parametrize("taxonomy_code", [HOSPITAL, IMAGING_CENTER, MRI_CENTER, "293D00000X"])
def test_imaging_facility_is_eligible_for_mri(taxonomy_code):
    assert is_eligible(BRAIN_MRI, (taxonomy_code,))


@pytest.mark.parametrize("taxonomy_code", [PSYCHIATRY, RADIOLOGIST])
def test_doctor_is_not_eligible_for_mri(taxonomy_code):
    assert not is_eligible(BRAIN_MRI, (taxonomy_code,))


def test_mri_center_is_not_eligible_for_ct():
    assert not is_eligible(HEAD_CT, (MRI_CENTER,))


def test_secondary_taxonomy_code_makes_a_provider_eligible():
    assert is_eligible(BRAIN_MRI, (URGENT_CARE, IMAGING_CENTER))


def test_services_of_a_cardiologist_start_with_the_new_patient_visit():
    services = [service for service in list_services() if is_eligible(service, (CARDIOLOGY,))]

    assert services[0].label == "New patient visit"


@pytest.mark.parametrize(
    ("taxonomy_code", "expected"), [(HOSPITAL, True), ("282NC2000X", True), (SURGERY_CENTER, False)]
)
def test_only_acute_care_hospitals_are_hospitals(taxonomy_code, expected):
    assert is_hospital((taxonomy_code,)) is expected


@pytest.mark.parametrize(
    ("taxonomy_codes", "expected"),
    [
        ((FAMILY_MEDICINE,), BenefitCategory.PRIMARY_CARE),
        ((CARDIOLOGY, INTERNIST), BenefitCategory.SPECIALIST),
        ((PEDIATRIC_CARDIOLOGY,), BenefitCategory.SPECIALIST),
        ((PSYCHIATRY,), BenefitCategory.MENTAL_HEALTH),
        ((URGENT_CARE,), BenefitCategory.URGENT_CARE),
    ],
)
def test_office_visit_takes_the_category_of_the_primary_specialty(taxonomy_codes, expected):
    assert get_benefit_category(OFFICE_VISIT, taxonomy_codes) is expected


def test_other_service_keeps_its_own_category():
    assert get_benefit_category(BRAIN_MRI, (HOSPITAL,)) is BenefitCategory.IMAGING


@pytest.mark.parametrize(
    ("free_text", "expected"),
    [
        ("CARDIOVASCULAR DISEASE", CARDIOLOGY),
        ("Internal Medicine - Cardiovascular Disease", CARDIOLOGY),
        ("Pediatrics: Cardiology", PEDIATRIC_CARDIOLOGY),
        ("Hematology (Internal Medicine) Physician", "207RH0000X"),
        ("Family Practice", FAMILY_MEDICINE),
        ("Obstetrics & Gynecology", "207V00000X"),
        ("Surgery, Orthopaedic", "207X00000X"),
        ("Diagnostic Radiology", RADIOLOGIST),
        ("Radiology Clinic/Center", IMAGING_CENTER),
        ("General Acute Care Hospital", HOSPITAL),
        ("Acute Care Hospital", HOSPITAL),
        ("Ambulatory Surgical Center", SURGERY_CENTER),
        ("Urgent Care Center", URGENT_CARE),
        ("207rc0000x", CARDIOLOGY),
    ],
)
def test_directory_text_maps_to_a_taxonomy_code(free_text, expected):
    assert find_taxonomy_code(free_text) == expected


@pytest.mark.parametrize(
    "free_text", ["Psychiatric Hospital", "Hospitalist", "Other", "Clinic", ""]
)
def test_unknown_directory_text_has_no_taxonomy_code(free_text):
    assert find_taxonomy_code(free_text) is None


def test_label_of_every_specialty_maps_back_to_it():
    for specialty in list_specialties():
        assert specialty.code in list_specialty_codes(find_taxonomy_code(specialty.label))
