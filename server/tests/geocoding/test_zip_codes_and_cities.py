import pytest


@pytest.fixture(autouse=True)
def no_geocoder(settings):
    settings.geocoder_url = None


def test_zip_code_gives_its_label_position_and_city(geocode):
    response = geocode("78701")

    assert response.json == [
        {"label": "Austin, TX 78701", "lat": 30.2713, "lng": -97.7426, "city": "Austin, TX"}
    ]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("78701-1234", "Austin, TX 78701"),
        ("787011234", "Austin, TX 78701"),
        ("  78701 ", "Austin, TX 78701"),
        ("Austin, TX 78701", "Austin, TX 78701"),
        ("Austin, TX 78701, USA", "Austin, TX 78701"),
        ("02134", "Allston, MA 02134"),
        ("austin tx", "Austin, TX"),
        ("Austin, Texas", "Austin, TX"),
        ("  AUSTIN ,  tx ", "Austin, TX"),
        ("St Louis MO", "Saint Louis, MO"),
        ("St. Louis, Missouri", "Saint Louis, MO"),
        ("Ft Worth TX", "Fort Worth, TX"),
        ("New York, NY", "New York, NY"),
        ("new york new york", "New York, NY"),
        ("NYC", "New York, NY"),
        ("Washington, D.C.", "Washington, DC"),
        ("Charleston, West Virginia", "Charleston, WV"),
        ("San José, CA", "San Jose, CA"),
        ("Lakewood, CO", "Lakewood, CO"),
    ],
)
def test_typed_location_resolves_to_one_result(geocode, text, expected_label):
    response = geocode(text)

    assert [location["label"] for location in response.json] == [expected_label]


def test_bare_city_lists_the_largest_first(geocode):
    response = geocode("Portland")

    assert [location["label"] for location in response.json[:2]] == ["Portland, OR", "Portland, ME"]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [("SF", "San Francisco, CA"), ("LA", "Los Angeles, CA"), ("Manhattan", "Manhattan, NY")],
)
def test_informal_name_lists_the_best_known_city_first(geocode, text, expected_label):
    assert geocode(text).json[0]["label"] == expected_label


def test_city_is_placed_near_its_center(geocode):
    [location] = geocode("Austin, TX").json

    assert (location["lat"], location["lng"]) == pytest.approx((30.27, -97.74), abs=0.05)


@pytest.mark.parametrize("text", ["00000", "787", "787011", "Qwertyville", "Austin, HI", "", "%_'"])
def test_unknown_location_gives_an_empty_list(geocode, text):
    response = geocode(text)

    assert (response.status_code, response.json) == (200, [])


def test_military_zip_code_is_not_placed_at_latitude_zero(geocode):
    assert geocode("09012").json == []


@pytest.mark.parametrize("text", ["a" * 201, "Austin\x00"])
def test_invalid_text_is_refused(geocode, text):
    assert geocode(text).status_code == 422
