import gzip
import json

import pytest

from forecost.errors import SourceError
from forecost.imports.directories.plan_net import ndjson
from tests.support.directories import build_doctor_directory, format_ndjson

DIRECTORY_TEXT = format_ndjson(build_doctor_directory())


@pytest.fixture
def read_text(read_entries, tmp_path):
    def read(text):
        (tmp_path / "directory.ndjson").write_text(text)
        return read_entries()

    return read


def test_directory_of_compressed_files_is_read(read_entries, tmp_path):
    for resource in build_doctor_directory():
        path = tmp_path / f"{resource['resourceType']}.ndjson.gz"
        path.write_bytes(gzip.compress(format_ndjson([resource]).encode()))

    assert len(read_entries(sources=["."])) == 1


def test_directory_without_ndjson_files_is_refused(read_entries):
    with pytest.raises(SourceError, match=r"no file name ends in \.ndjson"):
        read_entries(sources=["."])


def test_byte_order_mark_crlf_and_blank_lines_change_nothing(read_text):
    windows_text = "\ufeff" + DIRECTORY_TEXT.replace("\n", "\r\n\r\n")

    assert read_text(windows_text) == read_text(DIRECTORY_TEXT)


def test_other_resource_types_are_skipped(read_doctor, discards):
    entries = read_doctor({"resourceType": "InsurancePlan", "id": "plan"})

    assert len(entries) == 1
    assert not discards


def test_truncated_line_is_named(read_text):
    with pytest.raises(SourceError, match=r"directory\.ndjson: line 3 .* truncated"):
        read_text(DIRECTORY_TEXT[:-20])


def test_json_array_is_refused(read_text):
    with pytest.raises(SourceError, match="line 1 is not one FHIR resource"):
        read_text(json.dumps(build_doctor_directory()))


def test_line_past_the_size_limit_is_refused(read_text, monkeypatch):
    monkeypatch.setattr(ndjson, "MAXIMUM_LINE_BYTES", 100)

    with pytest.raises(SourceError, match="line 1 exceeds 100 bytes"):
        read_text(DIRECTORY_TEXT)
