from datetime import timedelta

import pytest

from forecost.imports import fingerprints
from tests.support.directories import (
    build_affiliation,
    build_facility_directory,
    build_location,
    build_marketplace_record,
)
from tests.support.fhir import build_bundle
from tests.support.insurers_file import build_directory_table
from tests.support.rates import NPI, SECOND_NPI, build_mri_file

IMPORTED = "larkspur network ppo: imported"
UNCHANGED = "larkspur network ppo: unchanged"


@pytest.fixture
def serve_documents(httpserver):
    """Replaces what the server serves. The ETag of each JSON document follows its content."""

    def serve(documents_by_path):
        httpserver.clear()
        for path, document in documents_by_path.items():
            headers = {"ETag": str(hash(repr(document)))}
            httpserver.expect_request(path).respond_with_json(document, headers=headers)

    return serve


@pytest.fixture
def serve_facilities(serve_documents, configure_network, httpserver):
    sources = [httpserver.url_for("/")]
    configure_network(directory=build_directory_table(format="plan-net-api", sources=sources))

    def serve(*npis):
        page = build_bundle(*build_facility_directory(*npis))
        serve_documents({"/PractitionerRole": page, "/OrganizationAffiliation": page})

    return serve


def test_unchanged_datasets_are_skipped(run_command):
    run_command("sync")

    lines = run_command("sync").output.splitlines()

    assert lines == ["larkspur plans: unchanged", "larkspur reviews: unchanged", UNCHANGED]


def test_force_imports_an_unchanged_network(run_command):
    run_command("sync")

    assert IMPORTED in run_command("sync", "larkspur", "--force").output


def test_changed_rate_file_is_imported(run_command, write_mri_price, get_served_dollars):
    run_command("sync")
    write_mri_price(450)

    run_command("sync")

    assert get_served_dollars() == [450]


def test_changed_directory_is_imported(run_command, write_directory):
    run_command("sync")

    write_directory(build_facility_directory(NPI, SECOND_NPI))

    assert IMPORTED in run_command("sync").output


def test_changed_reviews_import_the_network(run_command, configure_insurer, tmp_path):
    run_command("sync")

    (tmp_path / "reviews.csv").write_text(f"npi,stars,text,date\n{NPI},4,On time.,2026-01-20\n")
    configure_insurer(reviews_file="reviews.csv")

    assert IMPORTED in run_command("sync").output


def test_changed_configuration_is_imported(run_command, configure_network):
    run_command("sync")

    configure_network(plan_ids=["11111"])

    assert IMPORTED in run_command("sync").output


def test_changed_catalog_imports_the_network(run_command, monkeypatch):
    run_command("sync")

    monkeypatch.setattr(fingerprints, "calculate_code_digest", lambda: "next release")

    assert IMPORTED in run_command("sync").output


def test_provider_leaves_when_its_period_ends_in_an_unchanged_file(
    run_command, write_directory, time_machine
):
    ending_affiliation = build_affiliation(SECOND_NPI, period={"end": "2026-06-30"})
    write_directory([*build_facility_directory(NPI, SECOND_NPI), ending_affiliation])
    time_machine.move_to("2026-06-30 08:00Z")
    run_command("sync")

    time_machine.shift(timedelta(days=1))

    assert "providers: 1," in run_command("sync").output


def test_geocoding_resumes_the_day_after_an_outage(
    run_command, write_directory, settings, httpserver, time_machine
):
    settings.geocoder_url = httpserver.url_for("/geocoder")
    httpserver.expect_request("/geocoder/search").respond_with_data(status=503)
    address = {"line": ["1 Outage Ln"], "postalCode": "78701"}
    write_directory(
        [*build_facility_directory(NPI), build_location(address=address, position=None)]
    )
    time_machine.move_to("2026-06-15")
    run_command("sync")

    time_machine.shift(timedelta(days=1))

    assert IMPORTED in run_command("sync").output


def test_changed_file_behind_an_unchanged_index_is_imported(
    run_command, configure_network, serve_documents, httpserver
):
    directory = {"format": "marketplace", "sources": [httpserver.url_for("/index.json")]}
    configure_network(directory=directory, rate_files=[])
    index = {"provider_urls": [httpserver.url_for("/providers.json")]}
    serve_documents({"/index.json": index, "/providers.json": [build_marketplace_record()]})
    run_command("sync")

    records = [build_marketplace_record(npi=SECOND_NPI)]
    serve_documents({"/index.json": index, "/providers.json": records})

    assert IMPORTED in run_command("sync").output


def test_url_without_a_validator_is_always_imported(run_command, configure_network, httpserver):
    httpserver.expect_request("/rates.json").respond_with_json(build_mri_file(400))
    configure_network(rate_files=[httpserver.url_for("/rates.json")])
    run_command("sync")

    assert IMPORTED in run_command("sync").output


@pytest.mark.parametrize(("npis", "expected"), [([NPI], UNCHANGED), ([NPI, SECOND_NPI], IMPORTED)])
def test_directory_server_is_compared_by_content(run_command, serve_facilities, npis, expected):
    serve_facilities(NPI)
    run_command("sync")

    serve_facilities(*npis)

    assert expected in run_command("sync").output
