import pytest

from tests.support.plans import create_insurer, create_network, create_plan


@pytest.fixture(autouse=True)
def insurers(app, fakes_url):
    with app.app_context():
        network = create_network(create_insurer(fakes_url))
        create_insurer(fakes_url, "bluestem", "Bluestem Health Plan")
        create_plan(network, "99901TX0010002-01", year=2026)
        create_plan(network, "99901TX0010003-01", "Larkspur Gold HMO", year=2026)
        create_plan(network, "99901TX0010004-01", "Larkspur Gold HMO", year=2025)


def list_ids(response):
    return [item["id"] for item in response.json["items"]]


def test_insurers_are_listed_by_name(client):
    assert list_ids(client.get("/insurers")) == ["bluestem", "larkspur"]


@pytest.mark.parametrize("text", ["  BLUE ", "blue stem", "plan bluestem"])
def test_insurer_search_ignores_case_spacing_and_word_order(client, text):
    assert list_ids(client.get("/insurers", query_string={"q": text})) == ["bluestem"]


def test_plan_row_has_the_figures_that_distinguish_variants(client):
    response = client.get("/insurers/larkspur/plans?year=2026&q=gold")

    assert response.json["items"] == [
        {
            "id": "99901TX0010003-01",
            "name": "Larkspur Gold HMO",
            "year": 2026,
            "deductible": "2000.00",
            "oopMax": "7500.00",
        }
    ]


def test_plans_are_found_by_id(client):
    response = client.get("/insurers/larkspur/plans?year=2026&q=tx001000201")

    assert list_ids(response) == ["99901TX0010002-01"]


@pytest.mark.parametrize("insurer_id", ["unknown", "%00"])
def test_plans_of_an_unknown_insurer_are_not_found(client, insurer_id):
    assert client.get(f"/insurers/{insurer_id}/plans").status_code == 404
