import gzip
import json
from pathlib import Path

import pytest
from pytest_httpserver import HTTPServer

from forecost.errors import SourceError
from tests.support.downloads import build_downloader
from tests.support.rates import (
    NPI,
    build_fee,
    build_groups,
    build_item,
    build_rate,
    build_rate_file,
    build_referencing_rate,
    write_json,
)


@pytest.fixture
def price_remote_reference(price_files, httpserver):
    """Prices a file with a $400 rate for the providers at `location`, and a $600 inline rate."""

    def price(location):
        item = build_item(build_referencing_rate(1, build_fee(400)), build_rate(build_fee(600)))
        references = [{"provider_group_id": 1, "location": location}]
        rate_file = build_rate_file(item, provider_references=references)
        return price_files(rate_file, downloader=build_downloader(httpserver))

    return price


@pytest.mark.parametrize("compress", [bytes, gzip.compress])
def test_remote_reference_supplies_the_providers(price_remote_reference, httpserver, compress):
    content = json.dumps({"provider_groups": build_groups(NPI)}).encode()
    httpserver.expect_request("/group").respond_with_data(compress(content))

    network = price_remote_reference(httpserver.url_for("/group"))

    assert network.get_dollars() == 500


def test_dead_link_is_counted_and_the_other_rates_are_kept(price_remote_reference, httpserver):
    httpserver.expect_request("/group").respond_with_data(status=404)

    network = price_remote_reference(httpserver.url_for("/group"))

    assert network.get_dollars() == 600
    assert network.discards["remote provider reference: the server answered HTTP 404"] == 1


def test_outage_fails_the_import(price_remote_reference, httpserver):
    httpserver.expect_request("/group").respond_with_data(status=503)

    with pytest.raises(SourceError, match="/group: the server answered HTTP 503"):
        price_remote_reference(httpserver.url_for("/group"))


def test_outage_with_an_invalid_retry_after_fails_the_import(price_remote_reference, httpserver):
    httpserver.expect_request("/group").respond_with_data(status=503, headers={"Retry-After": "?"})

    with pytest.raises(SourceError, match="invalid header"):
        price_remote_reference(httpserver.url_for("/group"))


def test_malformed_remote_reference_is_named(price_remote_reference, httpserver):
    httpserver.expect_request("/group").respond_with_data('{"provider_groups": [')

    with pytest.raises(SourceError, match="/group: malformed JSON"):
        price_remote_reference(httpserver.url_for("/group"))


def test_reference_to_another_host_is_counted_and_not_requested(price_remote_reference):
    with HTTPServer() as other_server:
        network = price_remote_reference(other_server.url_for("/group"))

    assert other_server.log == []
    assert any("is not in the insurer's allowed_hosts" in reason for reason in network.discards)


@pytest.mark.parametrize("format_location", [str, Path.as_uri])
def test_location_is_never_read_as_a_local_path(price_remote_reference, tmp_path, format_location):
    path = write_json(tmp_path / "group.json", {"provider_groups": build_groups(NPI)})

    network = price_remote_reference(format_location(path))

    assert network.get_dollars() == 600
