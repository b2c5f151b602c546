import json

import pytest

from forecost.clients.downloads import Downloader
from forecost.errors import SourceError
from tests.support.downloads import limit_file_size
from tests.support.rates import (
    PricedNetwork,
    build_fee,
    build_item,
    build_mri_file,
    build_rate,
    build_rate_file,
    build_reference,
    build_referencing_rate,
    write_json,
)

VALID_CONTENT = json.dumps(build_mri_file(400)).encode()


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(b"", "the file is empty", id="empty"),
        pytest.param(VALID_CONTENT[:-20], "malformed JSON: Input data was truncated", id="cut"),
        pytest.param(VALID_CONTENT + b"{}", "malformed JSON: trailing characters", id="trailing"),
        pytest.param(b"npi,code,rate\r\n1,2,3\r\n", "the file is CSV", id="csv"),
        pytest.param(b"<!doctype html><p>Sign in", "the file is HTML or XML", id="html"),
        pytest.param("{}".encode("utf-16"), "the file is UTF-16 text", id="utf-16"),
        pytest.param(b'{"out_of_network": []}', "neither in_network nor", id="other-schema"),
        pytest.param(b'{"in_network": {}}', "unexpected JSON structure", id="wrong-type"),
        pytest.param(b'{"a":' + b"[" * 100_000, "nested too deeply", id="nesting"),
        pytest.param(
            b'{"schema_version": "3.0.0", "reporting_entity": {}, "in_network": []}',
            "the 3.0 draft schema is not supported",
            id="draft",
        ),
    ],
)
def test_unusable_file_is_named_with_the_cause(tmp_path, content, expected_cause):
    path = tmp_path / "rates.json"
    path.write_bytes(content)

    with pytest.raises(SourceError, match=f"rates.json: .*{expected_cause}"):
        PricedNetwork([path])


@pytest.mark.parametrize(
    "rate", [{"provider_references": "all"}, build_rate() | {"negotiated_prices": 400}]
)
def test_invalid_rate_names_the_file_that_holds_it(price_files, rate):
    with pytest.raises(SourceError, match=r"rates-1\.json: unexpected JSON structure"):
        price_files(build_mri_file(400), build_rate_file(build_item(rate)))


@pytest.mark.parametrize(("defined_id", "referenced_id"), [("sNaN", 1), (1, "sNaN")])
def test_group_id_that_is_no_number_names_the_file(price_files, defined_id, referenced_id):
    item = build_item(build_referencing_rate(referenced_id, build_fee(400)))
    rate_file = build_rate_file(item, provider_references=[build_reference(defined_id)])

    with pytest.raises(SourceError, match=r"rates-0\.json: unexpected JSON structure: .* NaN"):
        price_files(rate_file)


def test_full_disk_names_the_file_and_leaves_no_scratch_file(tmp_path):
    rate_file = build_rate_file(build_item(*[build_rate(build_fee(400))] * 5000))
    path = write_json(tmp_path / "rates.json", rate_file)

    with pytest.raises(SourceError, match=r"rates\.json: File too large"), limit_file_size(10**6):
        PricedNetwork([path], downloader=Downloader(scratch_directory=tmp_path))

    assert list(tmp_path.iterdir()) == [path]
