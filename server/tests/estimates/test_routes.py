import pytest

from forecost.catalog.lookup import list_services
from forecost.catalog.models import BenefitCategory
from tests.support.links import link_member
from tests.support.plans import create_insurer, create_network, create_plan
from tests.support.providers import (
    HOSPITAL,
    build_entry,
    build_price,
    get_provider_id,
    load_network,
)
from tests.support.quotes import build_procedure_price

ENTRY = build_entry(taxonomy_codes=(HOSPITAL,))
PROVIDER_ID = get_provider_id(ENTRY)
UNPRICED_CODE = list_services()[-1].code
PRICES = {service.code: build_price(100) for service in list_services()[:40]} | {
    "73721": build_price(1200),
    "45378": build_procedure_price(1800, 400),
    "45378-screening": build_procedure_price(
        1800, 400, benefit_category=BenefitCategory.PREVENTIVE
    ),
}


@pytest.fixture(autouse=True)
def linked_member(app, client, fakes_url):
    with app.app_context():
        network = create_network(create_insurer(fakes_url))
        create_plan(network)
        load_network(network, [ENTRY], {(ENTRY.npi, code): price for code, price in PRICES.items()})
    link_member(client)


def get_quote(client, service_code, provider_id=PROVIDER_ID):
    return client.get(f"/providers/{provider_id}/quote?service={service_code}")


def get_services(client, **query):
    return client.get(f"/providers/{PROVIDER_ID}/services", query_string=query).json


def build_item(provider_id=PROVIDER_ID):
    return {"providerId": provider_id, "serviceCode": "73721", "quantity": 1}


def test_quote_returns_money_as_decimal_strings(client):
    body = get_quote(client, "73721").json

    assert body["quote"]["averagePrice"] == "1200.00"
    assert (body["estimate"]["yourCost"], body["estimate"]["planPays"]) == ("680.00", "520.00")


def test_quote_includes_the_cost_after_the_plan_resets(client):
    assert get_quote(client, "73721").json["costAfterReset"] == "1200.00"


def test_screening_quote_includes_the_diagnostic_cost(client):
    body = get_quote(client, "45378-screening").json

    costs = (body["estimate"]["yourCost"], body["counterpart"]["estimate"]["yourCost"])
    assert costs == ("0.00", "920.00")


def test_service_without_a_price_has_no_quote(client):
    body = get_quote(client, UNPRICED_CODE).json

    assert (body["quote"], body["estimate"], body["costAfterReset"]) == (None, None, None)


def test_unknown_service_is_not_found(client):
    assert get_quote(client, "00000").json["code"] == "service_not_found"


def test_provider_outside_the_network_is_not_found(client):
    assert get_quote(client, "73721", "0" * 16).json["code"] == "provider_not_found"


def test_service_pages_list_every_priced_service_once(client):
    first_page = get_services(client)
    last_page = get_services(client, cursor=first_page["nextCursor"])

    codes = [item["service"]["code"] for item in first_page["items"] + last_page["items"]]
    assert (sorted(codes), last_page["nextCursor"]) == (sorted(PRICES), None)


def test_services_can_be_searched(client):
    assert get_services(client, q="knee mri")["items"][0]["service"]["code"] == "73721"


def test_altered_service_cursor_is_refused(client):
    assert "cursor" in get_services(client, cursor="altered")["fields"]


def test_planner_marks_a_provider_that_left_the_network(client):
    response = client.post("/estimates", json={"items": [build_item("0" * 16), build_item()]})

    assert [item["status"] for item in response.json["items"]] == ["out_of_network", "estimated"]


def test_planner_refuses_more_than_50_items(client):
    response = client.post("/estimates", json={"items": [build_item()] * 51})

    assert "at most 50 items" in response.json["fields"]["items"]
