import bz2
import gzip
import lzma
import tarfile

import pytest

from forecost.clients.downloads import Downloader
from forecost.errors import SourceError
from forecost.imports.sources import open_content, open_source
from tests.support.downloads import build_downloader, build_zip, limit_file_size

CONTENT = b'{"in_network": []}'
GZIP_CONTENT = gzip.compress(CONTENT)
ZIP_CONTENT = build_zip({"rates.json": CONTENT})


@pytest.fixture
def read_content(tmp_path):
    def read(published_bytes):
        path = tmp_path / "published"
        path.write_bytes(published_bytes)
        with open_source(path, Downloader(scratch_directory=tmp_path)) as content_path:
            return content_path.read_bytes()

    return read


@pytest.mark.parametrize(
    "published_bytes",
    [
        pytest.param(CONTENT, id="plain"),
        pytest.param(GZIP_CONTENT, id="gzip"),
        pytest.param(gzip.compress(CONTENT[:5]) + gzip.compress(CONTENT[5:]), id="gzip-members"),
        pytest.param(ZIP_CONTENT, id="zip"),
        pytest.param(build_zip({"rates.json.gz": GZIP_CONTENT}), id="gzip-in-zip"),
        pytest.param(build_zip({"a/": "", "a/b": CONTENT, "__MACOSX/._b": "x"}), id="macos-zip"),
    ],
)
def test_container_is_detected_by_content(read_content, published_bytes):
    assert read_content(published_bytes) == CONTENT


@pytest.mark.parametrize(
    "other_name", ["README", "PUF_ReadMe.txt", "Data Dictionary.pdf", "data/.DS_Store"]
)
def test_zip_member_that_holds_no_data_is_ignored(read_content, other_name):
    archive = build_zip({other_name: "other", "data/rates.json": CONTENT})

    assert read_content(archive) == CONTENT


@pytest.mark.parametrize("headers", [{}, {"Content-Encoding": "gzip"}])
def test_url_is_downloaded_and_decompressed(httpserver, headers):
    httpserver.expect_request("/rates").respond_with_data(GZIP_CONTENT, headers=headers)

    with open_content(httpserver.url_for("/rates"), build_downloader(httpserver)) as file:
        assert file.read() == CONTENT


@pytest.mark.parametrize(
    ("published_bytes", "expected_cause"),
    [
        pytest.param(b"7z\xbc\xaf\x27\x1c\x00\x04", "the 7z format is not supported", id="7z"),
        pytest.param(bz2.compress(CONTENT), "the bzip2 format is not supported", id="bzip2"),
        pytest.param(lzma.compress(CONTENT), "the xz format is not supported", id="xz"),
        pytest.param(gzip.compress(tarfile.TarInfo("a").tobuf()), "the tar format", id="tar"),
        pytest.param(GZIP_CONTENT[:-4], "the gzip data is truncated or corrupt", id="short-gzip"),
        pytest.param(GZIP_CONTENT[:-8] + bytes(8), "the gzip data is truncated", id="checksum"),
        pytest.param(GZIP_CONTENT[:10] + b"\xff" * 30, "the gzip data is truncated", id="deflate"),
        pytest.param(ZIP_CONTENT[:-30], "the ZIP data is truncated or corrupt", id="short-zip"),
        pytest.param(build_zip({}), "the ZIP archive holds 0 data files", id="empty-zip"),
        pytest.param(
            build_zip({"a": "", "b": ""}), "the ZIP archive holds 2 data files", id="files"
        ),
        pytest.param(gzip.compress(gzip.compress(GZIP_CONTENT)), "more than 2 arch", id="nesting"),
        pytest.param(gzip.compress(bytes(10**7)), "the content exceeds the size", id="expansion"),
    ],
)
def test_unusable_container_is_named_with_the_cause(read_content, published_bytes, expected_cause):
    with pytest.raises(SourceError, match=f"published: {expected_cause}"):
        read_content(published_bytes)


def test_scratch_files_are_deleted_after_use(read_content, tmp_path):
    read_content(GZIP_CONTENT)

    assert [path.name for path in tmp_path.iterdir()] == ["published"]


def test_full_disk_names_the_file_and_leaves_no_scratch_file(read_content, tmp_path):
    published_bytes = gzip.compress(str(list(range(200_000))).encode(), compresslevel=1)

    with pytest.raises(SourceError, match="published: File too large"), limit_file_size(10**6):
        read_content(published_bytes)

    assert [path.name for path in tmp_path.iterdir()] == ["published"]


def test_decompressed_content_has_no_name_that_a_killed_process_would_leave(tmp_path):
    path = tmp_path / "rates.json.gz"
    path.write_bytes(GZIP_CONTENT)

    with open_content(path, Downloader(scratch_directory=tmp_path)):
        assert list(tmp_path.iterdir()) == [path]


def test_error_about_the_temporary_copy_names_the_source(tmp_path):
    path = tmp_path / "plans.csv.gz"
    path.write_bytes(GZIP_CONTENT)

    with pytest.raises(SourceError) as raised, open_source(path, Downloader()) as content_path:
        raise SourceError(content_path, "a column is missing")

    assert str(raised.value) == f"{path}: a column is missing"
