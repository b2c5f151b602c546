import pytest

from forecost.geocoding.places import load_places


@pytest.fixture(scope="session", autouse=True)
def loaded_places(shared_app):
    with shared_app.app_context():
        load_places()


@pytest.fixture
def geocode(client):
    return lambda text: client.get("/geocode", query_string={"q": text})


@pytest.fixture
def geocoder_search(httpserver, settings):
    """The /search handler of a geocoder whose reply the test defines."""
    settings.geocoder_url = httpserver.url_for("/nominatim")
    return httpserver.expect_request("/nominatim/search")
