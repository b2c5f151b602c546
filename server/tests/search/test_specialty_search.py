import pytest

from forecost.providers.records import Gender
from tests.support.providers import CARDIOLOGY, FAMILY_MEDICINE, HOSPITAL, build_entry
from tests.support.search import (
    build_doctor,
    build_facility,
    search_npis,
    search_page,
    search_rows,
    send_search,
)


def test_default_order_is_distance(member, load_providers):
    load_providers([build_doctor(1, miles=9), build_doctor(2, miles=-2), build_facility(3)])

    rows = search_rows(member, "specialty", "heart doctor")

    assert [row["distanceMiles"] for row in rows] == [2, 9]


def test_distance_is_the_great_circle_distance(member, load_providers):
    load_providers([build_entry(taxonomy_codes=(CARDIOLOGY,), lat=61.7, lng=-148.9)])

    [row] = search_rows(member, "specialty", "cardiology", lat=61.2, lng=-149.9, radius=50)

    assert row["distanceMiles"] == 47.79


@pytest.mark.parametrize("radius", [5, 10, 25, 50])
def test_radius_separates_providers_just_inside_and_outside(member, load_providers, radius):
    load_providers([build_doctor(1, miles=radius - 0.01), build_doctor(2, miles=radius + 0.01)])

    assert search_npis(member, "specialty", "cardiology", radius=radius) == [1]


def test_search_covers_the_adjacent_cells_in_every_direction(member, load_providers):
    positions = [(30.9, -97.7), (29.6, -97.7), (30.3, -96.95), (30.3, -98.55)]
    load_providers(
        [build_entry(npi=npi, lat=lat, lng=lng) for npi, (lat, lng) in enumerate(positions)]
    )

    assert len(search_rows(member, "specialty", "imaging center", radius=50)) == 4


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 0), (0, 180), (0, -180)])
def test_extreme_position_has_no_matches(member, load_providers, lat, lng):
    load_providers([build_doctor(1)])

    assert search_npis(member, "specialty", "cardiology", lat=lat, lng=lng) == []


def test_rating_order_prefers_more_reviews_and_ends_with_unrated(member, load_providers):
    doctors = [build_doctor(npi, miles=npi) for npi in (1, 2, 3, 4)]
    load_providers(doctors, stars_by_npi={2: [1], 3: [5], 4: [5, 5]})

    assert search_npis(member, "specialty", "cardiology", sort="rating") == [4, 3, 2, 1]


def test_matched_specialty_is_listed_first(member, load_providers):
    load_providers([build_doctor(1, taxonomy_codes=(FAMILY_MEDICINE, CARDIOLOGY))])

    [row] = search_rows(member, "specialty", "cardiology")

    assert row["specialties"][:2] == ["Cardiology", "Family medicine"]


@pytest.mark.parametrize(
    ("filters", "expected_npis"),
    [
        ({"providerType": "facility"}, [4]),
        ({"isHospital": "true"}, [4]),
        ({"isHospital": "false"}, [1, 2, 3]),
        ({"minRating": 4.3}, [1]),
        ({"acceptsNewPatients": "true"}, [1]),
        ({"language": " spanish "}, [1, 2]),
        ({"language": "%"}, []),
        ({"gender": "male"}, [2]),
        ({"language": "Spanish", "gender": "female"}, [1]),
    ],
    ids=str,
)
def test_filter_keeps_only_known_matches(member, load_providers, filters, expected_npis):
    spanish = ("Spanish",)
    entries = [
        build_doctor(1, 1, gender=Gender.FEMALE, languages=spanish, accepts_new_patients=True),
        build_doctor(2, 2, gender=Gender.MALE, languages=spanish, accepts_new_patients=False),
        build_doctor(3, 3),
        build_facility(4, 4, taxonomy_codes=(HOSPITAL, CARDIOLOGY)),
    ]
    load_providers(entries, stars_by_npi={1: [4, 4, 5], 2: [4]})

    assert search_npis(member, "specialty", "cardiology", **filters) == expected_npis


def test_unknown_specialty_is_not_matched(member, load_providers):
    load_providers([build_doctor(1)])

    page = search_page(member, "specialty", "zzzz")

    assert (page["items"], page["summary"]["isTermMatched"]) == ([], False)


@pytest.mark.parametrize(
    ("field", "value"),
    [("sort", "cost"), ("radius", 7), ("lat", 91), ("lng", "nan"), ("minRating", 6)],
)
def test_invalid_parameter_is_named(member, field, value):
    response = send_search(member, "specialty", "cardiology", **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
