from datetime import timedelta

import pytest
from sqlalchemy import Engine, event

from tests.support.fhir import build_claim
from tests.support.links import link_member


@pytest.fixture
def cached_benefits(client, insurer):
    """Benefits with $100 met. The insurer has processed another claim since."""
    insurer.set_claims(build_claim(100))
    insurer.link_member(client)
    benefits = client.get("/benefits").json
    insurer.set_claims(build_claim(100), build_claim(50))
    return benefits


@pytest.fixture
def failed_read(client, insurer, cached_benefits):
    """A refresh of the cached benefits has failed, and the insurer has recovered."""
    insurer.set_replies("ExplanationOfBenefit", ("", 503))
    client.get("/benefits?refresh=true")
    insurer.set_claims(build_claim(100), build_claim(50))


@pytest.fixture
def statements():
    executed_statements = []

    def record_statement(_connection, _cursor, statement, *_):
        executed_statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield executed_statements
    event.remove(Engine, "before_cursor_execute", record_statement)


def get_met_and_staleness(client, query=""):
    benefits = client.get(f"/benefits?{query}").json
    return benefits["deductibleMet"], benefits["isStale"]


def test_benefits_are_cached_for_24_hours(client, cached_benefits, time_machine):
    time_machine.shift(timedelta(hours=23))

    assert client.get("/benefits").json == cached_benefits


def test_benefits_are_read_again_after_24_hours(client, cached_benefits, time_machine):
    time_machine.shift(timedelta(hours=25))

    assert get_met_and_staleness(client) == ("150.00", False)


def test_refresh_bypasses_the_cache(client, cached_benefits):
    assert get_met_and_staleness(client, "refresh=true") == ("150.00", False)


def test_cache_hit_runs_one_statement_after_authentication(client, cached_benefits, statements):
    client.get("/benefits")

    assert len([text for text in statements if "FROM user_session" not in text]) == 1


def test_backoff_serves_stale_figures_without_a_read(client, failed_read):
    assert get_met_and_staleness(client) == ("100.00", True)


def test_read_is_retried_after_the_backoff(client, failed_read, time_machine):
    time_machine.shift(timedelta(minutes=6))

    assert get_met_and_staleness(client) == ("150.00", False)


def test_refresh_bypasses_the_backoff(client, failed_read):
    assert get_met_and_staleness(client, "refresh=true") == ("150.00", False)


def test_one_task_is_enqueued_in_a_backoff_period(client, enqueued_tasks):
    link_member(client, "outage")

    client.get("/benefits?refresh=true")
    client.get("/benefits?refresh=true")

    assert len(enqueued_tasks) == 1
