"""After each failure, the previous data serves and the status names the file and the cause."""

import gzip
import json
from unittest.mock import Mock

import pytest
from werkzeug import Response

from forecost.imports import completeness, network_import
from tests.support.directories import build_affiliation, build_facility_directory
from tests.support.downloads import limit_file_size
from tests.support.rates import (
    NPI,
    SECOND_NPI,
    THIRD_NPI,
    build_mri_file,
    build_rate_file,
    write_json,
)


@pytest.fixture(autouse=True)
def _import_previous_data(_write_insurer_files, run_command):
    run_command("sync")


@pytest.fixture
def assert_failure(run_command, get_served_dollars):
    def assert_failure(file_name, cause):
        status = run_command("status")
        _, details = status.output.split("larkspur network ppo: failed")
        assert file_name in details
        assert cause in details
        assert status.exit_code == 1
        assert get_served_dollars() == [400]

    return assert_failure


@pytest.fixture
def _shrink_directory(run_command, write_directory, monkeypatch):
    monkeypatch.setattr(completeness, "MINIMUM_COMPARED_ENTRY_COUNT", 3)
    write_directory(build_facility_directory(NPI, SECOND_NPI, THIRD_NPI))
    run_command("sync")
    write_directory(build_facility_directory(NPI))


def test_truncated_download_keeps_the_previous_data(
    run_command, configure_network, httpserver, assert_failure
):
    body = json.dumps(build_mri_file(450)).encode()
    httpserver.expect_request("/rates.json").respond_with_handler(
        lambda _: Response(iter([body[:50]]), headers={"Content-Length": len(body)})
    )
    configure_network(rate_files=[httpserver.url_for("/rates.json")])

    run_command("sync")

    assert_failure("rates.json", "the download is truncated")


def test_truncated_archive_keeps_the_previous_data(run_command, tmp_path, assert_failure):
    path = tmp_path / "directory.ndjson"
    path.write_bytes(gzip.compress(path.read_bytes())[:-12])

    run_command("sync")

    assert_failure("directory.ndjson", "truncated")


def test_malformed_file_keeps_the_previous_data(run_command, tmp_path, assert_failure):
    (tmp_path / "rates.json").write_text('{"in_network": [}')

    run_command("sync")

    assert_failure("rates.json", "malformed JSON")


def test_full_disk_during_the_directory_keeps_the_previous_data(
    run_command, write_directory, assert_failure
):
    write_directory(build_facility_directory(NPI, SECOND_NPI))

    with limit_file_size(100):
        run_command("sync")

    assert_failure("directory.ndjson", "disk")


def test_full_disk_during_the_rates_keeps_the_previous_data(run_command, tmp_path, assert_failure):
    document = build_mri_file(450, padding=list(range(200_000)))
    (tmp_path / "rates.json").write_bytes(gzip.compress(json.dumps(document).encode()))

    with limit_file_size(1_000_000):
        run_command("sync")

    assert_failure("rates.json", "File too large")


def test_empty_directory_keeps_the_previous_data(run_command, write_directory, assert_failure):
    write_directory([build_affiliation(network=[])])

    run_command("sync")

    assert_failure("directory.ndjson", "no current provider of this network")


def test_empty_rate_file_keeps_the_previous_data(run_command, tmp_path, assert_failure):
    write_json(tmp_path / "rates.json", build_rate_file())

    run_command("sync")

    assert_failure("rates.json", "price no provider")


@pytest.mark.usefixtures("_shrink_directory")
def test_directory_that_loses_half_keeps_the_previous_data(run_command, assert_failure):
    run_command("sync")

    assert_failure("directory.ndjson", "facility entries fell from 3 to 1")


@pytest.mark.usefixtures("_shrink_directory")
def test_force_accepts_a_smaller_directory(run_command):
    assert "providers: 1," in run_command("sync", "--force").output


def test_unexpected_exception_keeps_the_previous_data(run_command, monkeypatch, assert_failure):
    monkeypatch.setattr(network_import, "open_network_rates", Mock(side_effect=KeyError("rate")))

    run_command("sync", "--force")

    assert_failure("rates.json", "KeyError")


def test_next_success_clears_the_failure(run_command, write_mri_price, tmp_path):
    (tmp_path / "rates.json").unlink()
    run_command("sync")
    write_mri_price(450)

    run_command("sync")

    assert run_command("status").exit_code == 0
