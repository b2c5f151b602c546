from threading import Event

import pytest
from werkzeug import Response

from forecost.clients import geocoder

ADDRESS = "1100 Congress Ave, Austin, TX"
NEIGHBORHOOD_RESULT = {
    "lat": "30.5",
    "lon": "-97.7",
    "name": "Quarry Bend",
    "display_name": "Quarry Bend, Round Rock, Texas, United States",
    "address": {"town": "Round Rock", "ISO3166-2-lvl4": "US-TX"},
}


def test_street_address_keeps_its_street_out_of_city(geocode):
    response = geocode(ADDRESS)

    assert response.json == [
        {"label": ADDRESS, "lat": 30.2713, "lng": -97.7426, "city": "Austin, TX"}
    ]


def test_five_digit_house_number_is_not_read_as_a_zip_code(geocode):
    [location] = geocode("10001 Research Blvd, Austin").json

    assert location["label"] == "10001 Research Blvd, Austin, TX"


def test_unknown_street_address_gives_an_empty_list(geocode):
    assert geocode("1 Nowhere Rd, Qwertyville").json == []


def test_unknown_street_address_falls_back_to_its_zip_code(geocode):
    [location] = geocode("1 Nowhere Rd, Denver, CO 80202").json

    assert location["label"] == "Denver, CO 80202"


def test_name_that_is_no_postal_city_goes_to_the_geocoder(geocode, geocoder_search):
    geocoder_search.respond_with_json([NEIGHBORHOOD_RESULT])

    [location] = geocode("Quarry Bend").json

    assert location["label"] == "Quarry Bend, Round Rock, TX"


def test_results_with_one_label_are_listed_once(geocode, geocoder_search):
    geocoder_search.respond_with_json([NEIGHBORHOOD_RESULT, {**NEIGHBORHOOD_RESULT, "lat": "31"}])

    response = geocode("Quarry Bend")

    assert [location["lat"] for location in response.json] == [30.5]


def test_typed_text_stays_in_the_q_parameter(geocode, geocoder_search, httpserver):
    geocoder_search.respond_with_json([])

    geocode("12 A&B St #4&countrycodes=fr")

    [(request, _)] = httpserver.log
    assert request.args["q"] == "12 A&B St #4&countrycodes=fr"


@pytest.mark.parametrize("text", ["78701", "00000", "Austin, TX"])
def test_zip_codes_and_cities_are_not_sent_to_the_geocoder(
    geocode, geocoder_search, httpserver, text
):
    geocoder_search.respond_with_json([])

    geocode(text)

    assert httpserver.log == []


@pytest.mark.parametrize(
    ("status", "body"), [(503, ""), (429, "[]"), (200, "<html>"), (200, '[{"lat": "NaN"}]')]
)
def test_geocoder_failure_is_reported_as_unavailable(geocode, geocoder_search, status, body):
    geocoder_search.respond_with_data(body, status=status)

    response = geocode(ADDRESS)

    assert (response.status_code, response.json["code"]) == (503, "geocoder_unavailable")


def test_geocoder_timeout_is_reported_as_unavailable(geocode, geocoder_search, monkeypatch):
    monkeypatch.setattr(geocoder, "TIMEOUT_SECONDS", 0.05)
    request_finished = Event()

    def respond_late(_request):
        request_finished.wait(timeout=10)
        return Response("[]")

    geocoder_search.respond_with_handler(respond_late)

    response = geocode(ADDRESS)
    request_finished.set()

    assert response.json["code"] == "geocoder_unavailable"


def test_street_address_without_a_geocoder_is_reported_as_unavailable(geocode, settings):
    settings.geocoder_url = None

    assert geocode(ADDRESS).json["code"] == "geocoder_unavailable"


def test_street_address_falls_back_to_its_zip_code_during_an_outage(geocode, geocoder_search):
    geocoder_search.respond_with_data(status=503)

    [location] = geocode(f"{ADDRESS} 78701").json

    assert location["label"] == "Austin, TX 78701"


def test_outage_is_logged_without_the_address(geocode, geocoder_search, caplog):
    geocoder_search.respond_with_data(status=503)

    geocode(ADDRESS)

    messages = [record.message for record in caplog.records if record.name.startswith("forecost")]
    assert messages == ["The geocoder is unavailable: HTTPError"]
