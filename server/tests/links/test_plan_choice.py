import pytest

from tests.support.fhir import build_coverage
from tests.support.links import link_member

OTHER_PLAN_ID = "99901TX0010002-05"


@pytest.fixture(autouse=True)
def other_plan(add_plan):
    return add_plan(plan_id=OTHER_PLAN_ID)


def choose_plan(client, plan_id=OTHER_PLAN_ID):
    return client.patch("/links/current", json={"planId": plan_id})


def test_unmatched_coverage_links_without_a_plan(client):
    link = link_member(client, "unmatched").link

    assert (link["status"], link["planId"], link["planName"]) == ("linked", None, None)


def test_choice_replaces_the_matched_plan(client):
    link_member(client)

    assert choose_plan(client).json["planId"] == OTHER_PLAN_ID


def test_choice_survives_a_new_read_of_the_coverage(client):
    link_member(client)
    choose_plan(client)

    assert client.get("/benefits?refresh=true").json["planId"] == OTHER_PLAN_ID


def test_choice_survives_a_relink(client):
    link_member(client, "unmatched")
    choose_plan(client)

    assert link_member(client, "unmatched").link["planId"] == OTHER_PLAN_ID


def test_choice_ends_when_the_insurer_names_another_plan(client, insurer):
    insurer.link_member(client)
    choose_plan(client)
    insurer.set_coverages(build_coverage(plan_id="GRP-2"))

    client.get("/benefits?refresh=true")

    assert client.get("/links/current").json["planId"] is None


def test_plan_of_another_year_is_not_found(client, add_plan):
    add_plan(plan_id="99901TX0010009-01", year=2020)
    link_member(client)

    response = choose_plan(client, "99901TX0010009-01")

    assert (response.status_code, response.json["code"]) == (404, "plan_not_found")


def test_choice_publishes_link_changed(client, events):
    link_member(client)
    events.clear()

    choose_plan(client)

    assert events == ["link_changed"]
