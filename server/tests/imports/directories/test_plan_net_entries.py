from datetime import date

import pytest

from forecost.providers.records import Gender, ProviderType
from tests.support.directories import (
    NETWORK_ID,
    build_affiliation,
    build_facility_directory,
    build_location,
    build_network_extension,
    build_new_patient_extension,
    build_organization,
    build_practitioner,
    build_role,
    build_service,
)
from tests.support.fhir import build_concept
from tests.support.providers import CARDIOLOGY, HOSPITAL, IMAGING_CENTER, build_entry
from tests.support.rates import NPI

SERVICE_REFERENCES = [{"reference": "HealthcareService/service"}]


def test_role_gives_a_doctor(read_doctor):
    role = build_role(
        meta={"lastUpdated": "2026-03-04T10:03:10Z"},
        extension=[build_network_extension(), build_new_patient_extension("newpt")],
    )
    practitioner = build_practitioner(gender="female", communication=[build_concept("es")])

    assert read_doctor(role, practitioner) == [
        build_entry(
            type=ProviderType.DOCTOR,
            name="Dr. Ana Ruiz",
            taxonomy_codes=(CARDIOLOGY,),
            street="900 Congress Ave",
            gender=Gender.FEMALE,
            languages=("Spanish",),
            accepts_new_patients=True,
            updated_on=date(2026, 3, 4),
        )
    ]


def test_affiliation_gives_a_facility(read_resources):
    assert read_resources(*build_facility_directory(NPI)) == [
        build_entry(street="900 Congress Ave")
    ]


def test_each_location_gives_an_entry(read_doctor):
    address = build_location()["address"] | {"line": ["1 ELM ST", "STE 2"]}
    role = build_role(location=[{"reference": "Location/office"}, {"reference": "Location/annex"}])

    entries = read_doctor(role, build_location(id="annex", address=address))

    assert [entry.street for entry in entries] == ["900 Congress Ave", "1 Elm St, Ste 2"]


def test_facility_takes_missing_location_and_type_from_its_service(read_resources):
    affiliation = build_affiliation(location=[], specialty=[], healthcareService=SERVICE_REFERENCES)

    [entry] = read_resources(affiliation, build_organization(), build_service(), build_location())

    assert (entry.street, entry.taxonomy_codes) == ("900 Congress Ave", (HOSPITAL,))


def test_hospital_stays_a_hospital_when_it_lists_a_specialty(read_resources):
    affiliation = build_affiliation(healthcareService=SERVICE_REFERENCES)

    [entry] = read_resources(affiliation, build_organization(), build_service(), build_location())

    assert entry.taxonomy_codes == (HOSPITAL, IMAGING_CENTER)


def test_doctor_takes_missing_specialty_from_qualifications_not_from_the_workplace(read_doctor):
    role = build_role(specialty=[], healthcareService=SERVICE_REFERENCES)
    practitioner = build_practitioner(qualification=[{"code": build_concept(CARDIOLOGY)}])

    [entry] = read_doctor(role, practitioner, build_service())

    assert entry.taxonomy_codes == (CARDIOLOGY,)


def test_proprietary_specialty_code_is_mapped_by_its_label(read_doctor):
    specialty = {"coding": [{"code": "06", "display": "CARDIOLOGY"}]}

    [entry] = read_doctor(build_role(specialty=[specialty]))

    assert entry.taxonomy_codes == (CARDIOLOGY,)


def test_doctorate_among_qualifications_gives_the_title(read_doctor):
    practitioner = build_practitioner(
        name=[{"text": "Ana Ruiz"}], qualification=[{"code": build_concept("MD")}]
    )

    assert read_doctor(practitioner)[0].name == "Dr. Ana Ruiz"


def test_former_name_is_not_shown(read_doctor):
    names = [{"use": "old", "text": "Ana Soto"}, {"text": "Ana Ruiz"}]

    assert read_doctor(build_practitioner(name=names))[0].name == "Ana Ruiz"


@pytest.mark.parametrize("contact", [{"system": "fax"}, {"system": "phone", "use": "home"}])
def test_fax_and_home_numbers_are_skipped(read_doctor, contact):
    [entry] = read_doctor(build_location(telecom=[contact | {"value": "512-555-0199"}]))

    assert entry.phone is None


def test_new_patient_status_of_this_network_takes_precedence(read_doctor):
    extensions = [
        build_network_extension(),
        build_new_patient_extension("newpt", "other-network"),
        build_new_patient_extension("existptonly", NETWORK_ID),
        build_new_patient_extension("newpt"),
    ]

    assert read_doctor(build_role(extension=extensions))[0].accepts_new_patients is False


def test_new_patient_status_of_another_network_is_ignored(read_doctor):
    location = build_location(extension=[build_new_patient_extension("nopt", "other-network")])

    assert read_doctor(location)[0].accepts_new_patients is None


def test_null_elements_and_quoted_numbers_are_accepted(read_doctor):
    location = build_location(position={"latitude": "30.2711", "longitude": "-97.7437"})

    entries = read_doctor(location, build_role(period=None, telecom=None, healthcareService=[None]))

    assert entries == read_doctor()
