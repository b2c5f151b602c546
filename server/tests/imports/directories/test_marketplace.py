from datetime import date
from functools import partial

import pytest

from forecost.errors import SourceError
from forecost.geocoding.places import get_zip_positions
from forecost.providers.records import Gender, ProviderType
from tests.support.directories import build_marketplace_record, build_office
from tests.support.providers import CARDIOLOGY, HOSPITAL, build_entry
from tests.support.rates import NPI, write_json

PLAN_ID = "11111TX0010001"


@pytest.fixture
def read_file(read_entries):
    return partial(read_entries, format="marketplace", sources=["providers.json"], network_ids=None)


@pytest.fixture
def read_record(read_file, tmp_path, time_machine):
    time_machine.move_to("2026-06-15")

    def read(**overrides):
        write_json(tmp_path / "providers.json", [build_marketplace_record(**overrides)])
        return read_file()

    return read


def test_individual_gives_a_doctor_at_the_zip_code(read_record):
    entries = read_record(
        gender="Female",
        languages=["SPANISH"],
        accepting="not accepting",
        last_updated_on="2026-03-04",
    )

    assert entries == [
        build_entry(
            type=ProviderType.DOCTOR,
            name="Dr. Ana Ruiz",
            taxonomy_codes=(CARDIOLOGY,),
            street="900 Congress Ave",
            **get_zip_positions()["78701"]._asdict(),
            is_position_approximate=True,
            gender=Gender.FEMALE,
            languages=("Spanish",),
            accepts_new_patients=False,
            updated_on=date(2026, 3, 4),
        )
    ]


def test_facility_type_is_mapped_to_a_taxonomy_code(read_record):
    [entry] = read_record(
        type="FACILITY", facility_name="Mercy", facility_type=["Hospital"], specialty=None
    )

    assert (entry.type, entry.taxonomy_codes) == (ProviderType.FACILITY, (HOSPITAL,))


def test_group_is_a_facility(read_record):
    [entry] = read_record(type="GROUP", group_name="HEART ASSOCIATES")

    assert (entry.type, entry.name) == (ProviderType.FACILITY, "Heart Associates")


def test_each_address_gives_an_entry(read_record):
    entries = read_record(addresses=[build_office(), build_office(address_2="Suite 2")])

    assert [entry.street for entry in entries] == ["900 Congress Ave", "900 Congress Ave, Suite 2"]


def test_provider_with_an_unknown_specialty_is_kept(read_record):
    [entry] = read_record(specialty=["Aerospace Dowsing"])

    assert entry.taxonomy_codes == ()


@pytest.mark.parametrize(
    "overrides",
    [
        {"npi": NPI, "addresses": [build_office(zip=78701, phone=5125550142)]},
        {"languages": None, "addresses": [build_office(address_2=None)]},
        {"specialty": None, "speciality": ["Cardiology"]},
        {"specialty": "CARDIOVASCULAR DISEASE", "type": "Individual"},
        {"plans": [{"plan_id": f"{PLAN_ID}-01", "years": ["2026"]}]},
    ],
)
def test_spellings_of_insurers_give_the_same_entry(read_record, overrides):
    assert read_record(**overrides) == read_record()


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"plans": [{"plan_id": "11111TX0020001"}]}, "another network"),
        ({"plans": [{"plan_id": PLAN_ID, "years": [2025, 2027]}]}, "ended or has not begun"),
        ({"plans": [{"plan_id": PLAN_ID, "network_tier": "OUT-OF-NETWORK"}]}, "another network"),
        ({"npi": None}, "without an NPI"),
        ({"addresses": []}, "without an active address"),
        ({"addresses": "Austin"}, "invalid provider"),
    ],
)
def test_record_is_discarded_with_the_reason(read_record, discards, overrides, expected_reason):
    entries = read_record(**overrides)

    [reason] = discards
    assert entries == []
    assert expected_reason in reason


def test_index_leads_to_its_provider_files(read_file, httpserver):
    index = {"provider_urls": [httpserver.url_for("/providers-1.json")]}
    httpserver.expect_request("/index.json").respond_with_json(index)
    httpserver.expect_request("/providers-1.json").respond_with_json([build_marketplace_record()])

    assert len(read_file(sources=[httpserver.url_for("/index.json")])) == 1


def test_index_cannot_name_a_local_file(read_file, tmp_path):
    path = write_json(tmp_path / "local.json", [build_marketplace_record()])
    write_json(tmp_path / "providers.json", {"provider_urls": [str(path)]})

    with pytest.raises(SourceError, match="not a valid HTTP or HTTPS URL"):
        read_file()


def test_example_of_cms_is_read(read_file, public_samples, tmp_path, time_machine):
    time_machine.move_to("2020-06-15")
    text = (public_samples / "marketplace-directory/providers.json").read_text()
    (tmp_path / "providers.json").write_text(text.replace("12345XX9876543", PLAN_ID))

    names = [entry.name for entry in read_file()]

    assert names == ["Martin Nostrand", "New York City Hospital"]
