from datetime import timedelta

import pytest

from dev.prepare import sync_insurers
from forecost.errors import SourceError
from tests.support.directories import (
    build_affiliation,
    build_facility_directory,
    build_role,
)
from tests.support.fhir import build_bundle
from tests.support.insurers_file import build_directory_table, build_network_table
from tests.support.rates import NPI, SECOND_NPI

BROKEN_NETWORK = build_network_table(id="hmo", plan_ids=["22222"], rate_files=["absent.json"])


def test_sync_summarizes_kept_and_discarded_rows(run_command, write_directory):
    write_directory([*build_facility_directory(NPI), build_affiliation(SECOND_NPI, active=False)])

    result = run_command("sync")

    assert result.exit_code == 0
    assert result.output.splitlines()[-3:] == [
        "larkspur network ppo: imported",
        "  kept doctor entries: 0, facility entries: 1, providers: 1, prices: 1",
        "  discarded           1  inactive provider",
    ]


def test_sync_applies_a_changed_insurer_name(run_command, configure_insurer, client):
    run_command("sync")
    configure_insurer(name="Larkspur Mutual")

    run_command("sync")

    assert [item["name"] for item in client.get("/insurers").json["items"]] == ["Larkspur Mutual"]


def test_unknown_insurer_id_lists_the_known_ones(run_command):
    result = run_command("sync", "alder")

    assert result.exit_code == 1
    assert "no insurer has the id alder; the ids are larkspur" in result.output


def test_failing_network_does_not_stop_the_next(run_command, configure_insurer, get_served_dollars):
    configure_insurer(networks=[BROKEN_NETWORK, build_network_table()])

    result = run_command("sync")

    assert result.exit_code == 1
    assert get_served_dollars() == [400]


@pytest.mark.usefixtures("app_context")
def test_sync_function_raises_with_each_failure(configure_insurer, settings):
    configure_insurer(reviews_file="absent.csv", networks=[BROKEN_NETWORK, build_network_table()])

    with pytest.raises(SourceError, match=r"(?s)absent\.csv.*absent\.json"):
        sync_insurers(settings.insurers_file)


def test_status_shows_what_is_loaded_and_its_age(run_command, time_machine):
    time_machine.move_to("2026-06-15 08:00Z", tick=False)
    run_command("sync")
    time_machine.shift(timedelta(days=3))

    result = run_command("status")

    assert result.exit_code == 0
    assert result.output.splitlines()[-4:] == [
        "larkspur network ppo: ok",
        "  serving doctor entries: 0, facility entries: 1, providers: 1, prices: 1",
        "  imported 2026-06-15 08:00 UTC, 3 days ago",
        "  last sync 2026-06-15 08:00 UTC, 3 days ago",
    ]


def test_status_fails_before_the_first_sync(run_command):
    result = run_command("status")

    assert result.exit_code == 1
    assert "larkspur network ppo: never imported" in result.output


def test_check_passes_without_importing(run_command, get_served_dollars):
    result = run_command("check")

    assert result.exit_code == 0, result.output
    assert get_served_dollars() == []


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"client_secret_variable": "UNSET_SECRET"}, "UNSET_SECRET: the environment variable"),
        ({"networks": [BROKEN_NETWORK]}, "absent.json: No such file"),
    ],
)
def test_check_names_what_is_missing(run_command, configure_insurer, overrides, expected_message):
    configure_insurer(**overrides)

    result = run_command("check")

    assert result.exit_code == 1
    assert expected_message in result.output


def test_check_reports_a_server_without_login_endpoints(run_command, configure_insurer, fakes_url):
    configure_insurer(fhir_base_url=f"{fakes_url}/absent")

    assert "larkspur login endpoints: failed" in run_command("check").output


@pytest.mark.parametrize(("roles", "expected"), [([build_role()], "ok"), ([], "failed")])
def test_check_searches_a_directory_server(
    run_command, configure_network, httpserver, roles, expected
):
    httpserver.expect_request("/PractitionerRole").respond_with_json(build_bundle(*roles))
    sources = [httpserver.url_for("/")]
    configure_network(directory=build_directory_table(format="plan-net-api", sources=sources))

    assert f"larkspur network ppo directory: {expected}" in run_command("check").output
