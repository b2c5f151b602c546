import pytest

from tests.support.providers import build_price
from tests.support.search import (
    KNEE_MRI,
    build_doctor,
    build_facility,
    search_npis,
    search_page,
    search_rows,
    send_search,
)


def test_row_has_the_members_cost(member, load_mri_prices):
    load_mri_prices(1200)

    [row] = search_rows(member, "service", "MRI")

    assert row["quote"]["averagePrice"] == "1200.00"
    assert (row["estimate"]["yourCost"], row["estimate"]["planPays"]) == ("680.00", "520.00")


def test_default_order_is_cost_with_unpriced_providers_last(member, load_mri_prices):
    load_mri_prices(None, 1200, 400)

    assert search_npis(member, "service", "MRI") == [3, 2, 1]


def test_unpriced_provider_has_no_quote(member, load_mri_prices):
    load_mri_prices(None)

    [row] = search_rows(member, "service", "MRI")

    assert (row["quote"], row["estimate"], row["priceLevel"]) == (None, None, None)


def test_equal_costs_order_by_price_and_then_distance(member, load_mri_prices):
    load_mri_prices(900, 800, 800)
    member.patch("/benefits", json={"oopMaxMet": "7500"})

    assert search_npis(member, "service", "MRI") == [2, 3, 1]


def test_provider_that_does_not_perform_the_service_is_omitted(member, load_providers):
    load_providers([build_facility(1), build_doctor(2)], {(2, KNEE_MRI): build_price(100)})

    assert search_npis(member, "service", "MRI") == [1]


def test_group_opens_its_most_common_member(member, load_mri_prices):
    load_mri_prices(1200)

    summary = search_page(member, "service", "mri")["summary"]

    assert (summary["termCode"], summary["label"]) == (KNEE_MRI, "Knee MRI, no contrast")


def test_summary_lists_the_members_of_the_services_group(member, load_mri_prices):
    load_mri_prices(1200)

    summary = search_page(member, "service", "brain mri")["summary"]

    assert {"Knee", "Brain"} <= {item["variantLabel"] for item in summary["groupMembers"]}


@pytest.mark.parametrize(
    ("term", "term_code", "expected_code"),
    [
        pytest.param("70551", None, "70551", id="billing code"),
        pytest.param("MRI", "70551", "70551", id="service code"),
        pytest.param("scan", "mri", KNEE_MRI, id="group code"),
        pytest.param("brain mri", "retired", "70551", id="unknown code"),
    ],
)
def test_term_resolves_to_a_service(member, load_mri_prices, term, term_code, expected_code):
    load_mri_prices(1200)

    summary = search_page(member, "service", term, termCode=term_code)["summary"]

    assert summary["service"]["code"] == expected_code


def test_unknown_term_offers_near_matches(member, load_mri_prices):
    load_mri_prices(1200)

    summary = search_page(member, "service", "brain zzzz")["summary"]

    assert not summary["isTermMatched"]
    assert "70551" in [item["code"] for item in summary["nearMatches"]]


def test_term_is_matched_when_no_provider_is_in_the_radius(member, load_providers):
    load_providers([build_facility(1, miles=8)])

    summary = search_page(member, "service", "MRI", radius=5)["summary"]

    assert (summary["isTermMatched"], summary["totalCount"]) == (True, 0)


def test_network_that_was_never_imported_is_an_outage(member):
    response = send_search(member, "service", "MRI")

    assert (response.status_code, response.json["code"]) == (503, "network_unavailable")


def test_search_requires_a_link(client):
    response = send_search(client, "service", "MRI")

    assert (response.status_code, response.json["code"]) == (403, "link_required")
