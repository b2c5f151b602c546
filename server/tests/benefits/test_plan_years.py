from datetime import timedelta

import pytest

from tests.support.fhir import build_claim, build_coverage
from tests.support.links import link_member
from tests.support.plans import STANDARD_PLAN_ID
from tests.support.sessions import sign_in

NEW_YEAR = "2041-01-01T00:30:00Z"


@pytest.fixture
def client(app, add_plan, time_machine):
    """A user who signs in during the last hour of 2040."""
    add_plan(year=2040, name="Plan of 2040")
    add_plan(year=2041, name="Plan of 2041")
    time_machine.move_to("2040-12-31T23:30:00Z")
    return sign_in(app)


def test_standard_member_has_the_same_balance_on_january_1(client, time_machine):
    time_machine.move_to(NEW_YEAR)
    link_member(client)

    assert client.get("/benefits").json["deductibleRemaining"] == "500.00"


def test_new_plan_year_replaces_recently_cached_benefits(client, insurer, time_machine):
    insurer.set_claims(build_claim(900))
    insurer.link_member(client)
    client.get("/benefits")
    time_machine.move_to(NEW_YEAR)

    benefits = client.get("/benefits").json

    assert (benefits["planName"], benefits["deductibleMet"]) == ("Plan of 2041", "0.00")


def test_current_link_moves_to_the_new_plan_year(client, time_machine, events):
    link_member(client)
    time_machine.move_to(NEW_YEAR)
    events.clear()

    link = client.get("/links/current").json

    assert (link["planYear"], link["planName"]) == (2041, "Plan of 2041")
    assert events == ["link_changed"]


def test_current_link_reports_a_rejection_during_the_rollover(client, time_machine):
    link_member(client).set_fault("rejected")
    time_machine.move_to(NEW_YEAR)

    assert client.get("/links/current").json["status"] == "expired"


def test_ended_plan_year_is_not_served_during_an_outage(client, time_machine):
    login = link_member(client)
    client.get("/benefits")
    login.set_fault("outage")
    time_machine.move_to(NEW_YEAR)

    response = client.get("/benefits")

    assert (response.status_code, response.json["code"]) == (503, "insurer_unavailable")


def test_task_finishes_a_failed_rollover(client, time_machine, run_enqueued_tasks):
    login = link_member(client)
    login.set_fault("outage")
    time_machine.move_to(NEW_YEAR)
    client.get("/links/current")
    login.set_fault(None)

    run_enqueued_tasks()

    assert client.get("/links/current").json["planYear"] == 2041


def test_corrections_end_with_the_plan_year(client, time_machine):
    link_member(client, "unmet")
    client.patch("/benefits", json={"deductibleMet": "2000"})
    time_machine.move_to(NEW_YEAR)

    assert client.get("/benefits").json["deductibleMet"] == "0.00"


def test_plan_choice_ends_with_the_plan_year(client, time_machine):
    link_member(client, "unmatched")
    client.patch("/links/current", json={"planId": STANDARD_PLAN_ID})
    time_machine.move_to(NEW_YEAR)

    assert client.get("/benefits").json["code"] == "link_required"


def test_july_to_june_plan_continues_after_december(client, insurer, time_machine):
    insurer.set_coverages(build_coverage(period={"start": "2040-07-01", "end": "2041-06-30"}))
    insurer.set_claims(build_claim(900, "2040-06-30"), build_claim(300, "2040-07-01"))
    insurer.link_member(client)
    time_machine.move_to(NEW_YEAR)

    benefits = client.get("/benefits").json

    assert (benefits["planYear"], benefits["resetsOn"]) == (2040, "2041-07-01")
    assert benefits["deductibleMet"] == "300.00"


def test_cancelled_coverage_locks_the_plan_routes(client, insurer):
    insurer.link_member(client)
    client.get("/benefits")
    insurer.set_coverages(build_coverage(status="cancelled"))

    assert client.get("/benefits?refresh=true").json["code"] == "link_required"


def test_link_reports_a_coverage_that_was_not_renewed(client, insurer, time_machine):
    insurer.set_coverages(build_coverage(period={"end": "2040-12-31"}))
    insurer.link_member(client)
    time_machine.move_to(NEW_YEAR)

    link = client.get("/links/current").json

    assert (link["status"], link["hasActiveCoverage"], link["planId"]) == ("linked", False, None)


def test_late_renewal_needs_no_relink(client, insurer, time_machine):
    insurer.set_coverages(build_coverage(period={"end": "2040-12-31"}))
    insurer.link_member(client)
    time_machine.move_to(NEW_YEAR)
    client.get("/links/current")

    insurer.set_coverages(build_coverage(period={"start": "2041-01-01"}))
    time_machine.shift(timedelta(hours=1))

    assert client.get("/links/current").json["planName"] == "Plan of 2041"
