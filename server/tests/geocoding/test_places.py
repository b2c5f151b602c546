import pytest
import zipcodes

from forecost.clients.geocoder import GeocoderUnavailableError
from forecost.geocoding.places import (
    Position,
    find_city_position,
    geocode_address,
    get_zip_positions,
    load_places,
)

pytestmark = pytest.mark.usefixtures("app_context")


def test_zip_positions_keep_leading_zeros():
    assert get_zip_positions()["02134"] == Position(42.3535, -71.1329)


def test_second_load_keeps_the_rows_without_reading_the_source(monkeypatch):
    expected_positions = get_zip_positions()
    monkeypatch.delattr(zipcodes, "list_all")

    load_places()

    assert get_zip_positions() == expected_positions


def test_known_address_has_a_position():
    assert geocode_address("1100 Congress Ave, Austin, TX") == Position(30.2713, -97.7426)


def test_unknown_address_has_no_position():
    assert geocode_address("1 Nowhere Rd, Denver, CO 80202") is None


def test_outage_is_distinguished_from_an_unknown_address(geocoder_search):
    geocoder_search.respond_with_data(status=503)

    with pytest.raises(GeocoderUnavailableError):
        geocode_address("1100 Congress Ave, Austin, TX 78701")


def test_match_without_a_street_is_no_position(geocoder_search):
    geocoder_search.respond_with_json([{"lat": "30", "lon": "-97", "display_name": "Austin"}])

    assert geocode_address("1 Nowhere Rd, Austin, TX") is None


def test_city_position_accepts_an_abbreviated_name():
    assert find_city_position("ST. LOUIS", "mo") == pytest.approx((38.63, -90.25), abs=0.1)
