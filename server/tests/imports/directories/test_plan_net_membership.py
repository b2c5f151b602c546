import pytest

from tests.support.directories import (
    NETWORK_ID,
    build_affiliation,
    build_location,
    build_network_extension,
    build_organization,
    build_practitioner,
    build_role,
)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to("2026-06-15 12:00Z")


@pytest.mark.parametrize(
    "reference",
    [
        f"Network/{NETWORK_ID}",
        f"https://fhir.larkspur.example/Organization/{NETWORK_ID}",
        f"Organization/{NETWORK_ID}/_history/2",
    ],
)
def test_network_reference_matches_in_any_form(read_doctor, reference):
    extensions = [build_network_extension("Organization/other"), build_network_extension(reference)]

    assert len(read_doctor(build_role(extension=extensions))) == 1


@pytest.mark.parametrize(
    "period",
    [
        {"start": "2026-06-15", "end": "2026-06-15T00:00:00Z"},
        {"start": "2026-06", "end": "2026-06"},
        {"end": "2026"},
        {"end": "9999-12-31"},
    ],
)
def test_period_includes_its_first_and_last_day(read_doctor, period):
    assert len(read_doctor(build_role(period=period))) == 1


@pytest.mark.parametrize(
    ("resource", "expected_reason"),
    [
        (build_role(extension=[build_network_extension("Organization/x")]), "another network"),
        (build_role(extension=[]), "another network"),
        (build_role(active=False), "inactive"),
        (build_practitioner(active=False), "inactive"),
        (build_role(period={"end": "2026-06-14"}), "ended"),
        (build_role(period={"start": "2026-06-16"}), "has not begun"),
        (build_role(period={"end": "07/01/2026"}), "YYYY-MM-DD"),
        (build_location(status="suspended"), "without an active address"),
        (build_role(location=[{"reference": "Location/absent"}]), "without an active address"),
        (build_role(practitioner=None), "missing provider"),
        (build_practitioner(identifier=[{"system": "license", "value": 1234567890}]), "an NPI"),
        (build_practitioner(name=[]), "without a name"),
        (build_role(specialty="cardiology"), "invalid PractitionerRole"),
    ],
)
def test_doctor_is_discarded_with_the_reason(read_doctor, discards, resource, expected_reason):
    entries = read_doctor(resource)

    [reason] = discards
    assert entries == []
    assert expected_reason in reason


def test_facility_of_another_network_is_discarded(read_resources):
    affiliation = build_affiliation(network=[{"reference": f"Organization/{NETWORK_ID}-select"}])

    assert read_resources(affiliation, build_organization(), build_location()) == []
