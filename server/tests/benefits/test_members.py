import pytest

from tests.support.links import link_member
from tests.support.plans import STANDARD_PLAN_ID


@pytest.mark.parametrize(
    ("username", "expected_deductible", "expected_oop_max"),
    [
        ("standard", "500.00", "5640.00"),
        ("unmet", "2000.00", "7500.00"),
        ("capped", "500.00", "300.00"),
        ("family", "1200.00", "6675.00"),
    ],
)
def test_claims_give_the_remaining_amounts(client, username, expected_deductible, expected_oop_max):
    link_member(client, username)

    benefits = client.get("/benefits").json

    assert benefits["deductibleRemaining"] == expected_deductible
    assert benefits["oopMaxRemaining"] == expected_oop_max
    assert benefits["isStale"] is False


def test_unmatched_member_has_no_benefits_before_choosing_a_plan(client):
    link_member(client, "unmatched")

    response = client.get("/benefits")

    assert (response.status_code, response.json["code"]) == (403, "link_required")


def test_unmatched_member_has_benefits_after_choosing_a_plan(client):
    link_member(client, "unmatched")

    client.patch("/links/current", json={"planId": STANDARD_PLAN_ID})

    assert client.get("/benefits").json["deductibleRemaining"] == "2000.00"


def test_expired_member_links_and_then_gets_link_expired(client):
    link_member(client, "expired")

    response = client.get("/benefits")

    assert (response.status_code, response.json["code"]) == (401, "link_expired")
    assert client.get("/links/current").json["status"] == "expired"


def test_outage_member_has_plan_totals_and_unknown_amounts_met(client):
    link_member(client, "outage")

    benefits = client.get("/benefits").json

    assert benefits["isStale"] is True
    assert benefits["member"]["deductible"] == {
        "total": "2000.00",
        "totalSource": "plan",
        "met": None,
        "metSource": None,
        "metEnteredOn": None,
        "remaining": None,
    }
