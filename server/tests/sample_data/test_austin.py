"""What Larkspur's `standard` member finds near 78701, after the real importers have run."""

import pytest
from sqlalchemy import text

from dev.sample_data.metros import AUSTIN, METROS
from forecost.catalog.lookup import list_services, list_specialties
from forecost.extensions import db
from forecost.imports.configuration.loading import load_insurers
from forecost.imports.sync import sync_datasets
from tests.support.links import link_member
from tests.support.sessions import sign_in


@pytest.fixture(scope="module")
def member(shared_app, insurers_file):
    with shared_app.app_context():
        list(sync_datasets(load_insurers(insurers_file, "larkspur")))
    client = sign_in(shared_app)
    link_member(client)
    client.patch("/benefits", json={"coverageType": "self"})
    yield client
    with shared_app.app_context():
        db.session.execute(text("TRUNCATE app_user, insurer CASCADE"))
        db.session.commit()


def search_providers(member, kind, term, **overrides):
    query = {"kind": kind, "term": term, "lat": AUSTIN.lat, "lng": AUSTIN.lng, **overrides}
    return member.get("/providers", query_string=query).json["items"]


def test_knee_mri_starts_with_the_three_named_imaging_centers(member):
    rows = search_providers(member, "service", "MRI")

    assert [(row["name"], row["estimate"]["yourCost"]) for row in rows[:3]] == [
        ("Lakeside Imaging", "430.00"),
        ("Mueller Open MRI", "558.00"),
        ("Barton Creek Radiology", "680.00"),
    ]


def test_exactly_one_facility_prices_knee_mri_at_1200(member):
    rows = search_providers(member, "service", "MRI")

    assert [row["quote"]["averagePrice"] for row in rows if row["quote"]].count("1200.00") == 1


def test_one_knee_mri_provider_has_no_price(member):
    rows = search_providers(member, "service", "MRI")

    assert [row["name"] for row in rows if not row["quote"]] == ["Del Valle Imaging"]


def test_reviews_average_to_the_stated_rating(member):
    [row] = search_providers(member, "doctor", "Barton Creek Radiology")

    assert (row["rating"], row["reviewCount"]) == (4.8, 341)


def test_pecan_springs_imaging_is_out_of_network(member):
    assert search_providers(member, "doctor", "Pecan Springs Imaging") == []


@pytest.mark.parametrize(("radius", "expected_count"), [(5, 0), (10, 2)])
def test_nearest_rheumatologists_are_5_to_10_miles_away(member, radius, expected_count):
    assert (
        len(search_providers(member, "specialty", "Rheumatology", radius=radius)) == expected_count
    )


def test_every_cardiologist_has_reviews(member):
    rows = search_providers(member, "specialty", "Cardiology")

    assert min(row["reviewCount"] for row in rows) > 0


def test_spanish_speaking_cardiologist_accepts_new_patients(member):
    filters = {"language": "Spanish", "acceptsNewPatients": True}

    rows = search_providers(member, "specialty", "Cardiology", **filters)

    assert "Dr. Elena Núñez" in [row["name"] for row in rows]


def test_screening_colonoscopy_is_free_everywhere(member):
    rows = search_providers(member, "service", "Screening colonoscopy")

    assert {row["estimate"]["yourCost"] for row in rows if row["estimate"]} == {"0.00"}


def test_mri_arthroscopy_and_eight_therapy_visits_cost_1820(member):
    items = [
        {
            "providerId": search_providers(member, "doctor", name)[0]["id"],
            "serviceCode": service_code,
            "quantity": quantity,
        }
        for name, service_code, quantity in [
            ("Barton Creek Radiology", "73721", 1),
            ("Shoal Creek Surgery Center", "29881", 1),
            ("Zilker Sports Rehab", "97110", 8),
        ]
    ]

    response = member.post("/estimates", json={"items": items})

    assert response.json["yourCost"] == "1820.00"


def test_every_specialty_has_a_provider(member):
    labels = [specialty.label for specialty in list_specialties()]

    assert [label for label in labels if not search_providers(member, "specialty", label)] == []


def test_the_50_most_common_services_have_an_estimate(member):
    for service in list_services()[:50]:
        assert search_providers(member, "service", service.label)[0]["estimate"], service.label


@pytest.mark.parametrize("metro", METROS, ids=lambda metro: metro.city)
def test_every_metro_area_has_five_knee_mri_prices(member, metro):
    rows = search_providers(member, "service", "MRI", lat=metro.lat, lng=metro.lng)

    assert len([row for row in rows if row["quote"]]) >= 5
