import pytest

from forecost.geocoding.places import get_zip_positions
from forecost.imports.directories import geocoding_cache
from tests.support.directories import build_location, build_role

AUSTIN = (30.2711, -97.7437)
KANSAS = (39.78373, -100.445882)
GEOCODED = (30.272, -97.741)


def build_office(position, location_id="office", **address_overrides):
    return build_location(
        id=location_id,
        address=build_location()["address"] | address_overrides,
        position=position and {"latitude": position[0], "longitude": position[1]},
    )


def get_position(entry):
    return entry.lat, entry.lng, entry.is_position_approximate


@pytest.fixture
def geocoder(read_entries, settings, httpserver):
    settings.geocoder_url = httpserver.url_for("/geocoder")
    return httpserver.expect_request("/geocoder/search")


def respond_with_position(geocoder, position):
    lat, lng = position
    geocoder.respond_with_json(
        [{"lat": lat, "lon": lng, "display_name": "Office", "address": {"road": "Congress Avenue"}}]
    )


@pytest.mark.parametrize("position", [(-97.7437, 30.2711), (30.2711, 97.7437)])
def test_swapped_or_unsigned_coordinates_are_repaired(read_doctor, position):
    [entry] = read_doctor(build_office(position))

    assert get_position(entry) == (*AUSTIN, False)


@pytest.mark.parametrize("position", [None, KANSAS, (0, 0), ("n/a", "n/a"), ("NaN", "NaN")])
def test_missing_or_implausible_position_is_geocoded(read_doctor, geocoder, position):
    respond_with_position(geocoder, GEOCODED)

    [entry] = read_doctor(build_office(position))

    assert get_position(entry) == (*GEOCODED, False)


def test_position_is_approximate_without_a_geocoder(read_doctor):
    [entry] = read_doctor(build_office(KANSAS))

    assert get_position(entry) == (*get_zip_positions()["78701"], True)


def test_geocoder_match_far_from_the_zip_code_is_ignored(read_doctor, geocoder):
    respond_with_position(geocoder, KANSAS)

    [entry] = read_doctor(build_office(None))

    assert get_position(entry) == (*get_zip_positions()["78701"], True)


def test_city_confirms_a_position_whose_zip_code_is_mistyped(read_doctor):
    [entry] = read_doctor(build_office(AUSTIN, postalCode="87701"))

    assert get_position(entry) == (*AUSTIN, False)


def test_state_confirms_a_position_without_a_known_zip_code_or_city(read_doctor):
    [entry] = read_doctor(build_office(AUSTIN, city="", postalCode="00000"))

    assert get_position(entry) == (*AUSTIN, False)


def test_address_that_cannot_be_located_is_discarded(read_doctor, discards):
    entries = read_doctor(build_office(KANSAS, city="", postalCode="00000"))

    assert entries == []
    assert discards["address with an unknown ZIP code and city"] == 1


def test_post_office_box_is_not_geocoded(read_doctor, geocoder, httpserver):
    read_doctor(build_office(None, line=["PO BOX 604"]))

    assert httpserver.log == []


def test_building_is_geocoded_once_across_suites_and_imports(read_doctor, geocoder, httpserver):
    respond_with_position(geocoder, GEOCODED)
    read_doctor(build_office(None, line=["900 Congress Ave", "Suite 1"]))

    [entry] = read_doctor(build_office(None, line=["900 Congress Ave", "Suite 2"]))

    assert get_position(entry) == (*GEOCODED, False)
    assert len(httpserver.log) == 1


def test_geocoder_outage_ends_geocoding_but_not_the_import(read_doctor, geocoder, httpserver):
    geocoder.respond_with_data(status=503)
    offices = [build_office(None, f"office-{n}", line=[f"{n} Elm St"]) for n in range(10)]
    role = build_role(location=[{"reference": f"Location/{office['id']}"} for office in offices])

    entries = read_doctor(role, *offices)

    assert [entry.is_position_approximate for entry in entries] == [True] * 10
    assert len(httpserver.log) == geocoding_cache.MAXIMUM_CONSECUTIVE_FAILURES


def test_geocoding_ends_at_its_time_limit(read_doctor, geocoder, httpserver, monkeypatch):
    monkeypatch.setattr(geocoding_cache, "MAXIMUM_SECONDS_PER_IMPORT", 0)

    read_doctor(build_office(None))

    assert httpserver.log == []
