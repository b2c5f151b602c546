"""The insurers file listed Larkspur, and now lists only Alder."""

import pytest

from tests.support.rates import BRAIN_MRI
from tests.support.search import search_rows


@pytest.fixture(autouse=True)
def sync_output(member, configure_insurer, run_command):
    configure_insurer(id="alder", name="Alder Mutual")
    return run_command("sync").output


def list_insurer_ids(client):
    return [item["id"] for item in client.get("/insurers").json["items"]]


def test_sync_reports_the_retirement(sync_output):
    assert "larkspur: retired, because the insurers file no longer lists it" in sync_output


def test_retired_insurer_is_not_listed(client):
    assert list_insurer_ids(client) == ["alder"]


def test_retired_insurer_cannot_be_linked(client):
    response = client.post("/links", json={"insurerId": "larkspur"})

    assert (response.status_code, response.json["code"]) == (404, "insurer_not_found")


def test_existing_link_keeps_working(member):
    assert len(search_rows(member, "service", BRAIN_MRI)) == 1


def test_insurer_returns_when_the_file_lists_it_again(client, configure_insurer, run_command):
    configure_insurer()

    run_command("sync")

    assert list_insurer_ids(client) == ["larkspur"]


def test_sync_of_one_insurer_retires_no_other(client, configure_insurer, run_command):
    configure_insurer()

    run_command("sync", "larkspur")

    assert list_insurer_ids(client) == ["alder", "larkspur"]
