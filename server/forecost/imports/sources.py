"""Provides the decompressed content of a path or URL. Containers are detected by magic bytes."""

import lzma
import os
import re
import shutil
import tempfile
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from typing import IO, Any

from isal import igzip, isal_zlib

from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.clients.scratch_files import (
    CHUNK_BYTES,
    limit_size,
    report_file_errors,
    write_scratch_file,
)
from forecost.errors import SourceError

MAXIMUM_CONTENT_BYTES = 2 * 10**12
# Relative to the published file. Large rate files expand 15 to 57 times.
MAXIMUM_EXPANSION_RATIO = 500
MAXIMUM_CONTAINER_DEPTH = 2

_CONTAINER_BY_MAGIC_BYTES = {
    b"\x1f\x8b": "gzip",
    b"PK\x03\x04": "ZIP",
    b"PK\x05\x06": "ZIP",
    b"7z\xbc\xaf\x27\x1c": "7z",
    b"BZh": "bzip2",
    b"\xfd7zXZ\x00": "xz",
    b"\x28\xb5\x2f\xfd": "Zstandard",
    b"\x04\x22\x4d\x18": "LZ4",
    b"Rar!\x1a\x07": "RAR",
    b"PAR1": "Parquet",
    b"%PDF-": "PDF",
}
# Finder adds __MACOSX and .DS_Store.
_HIDDEN_MEMBER_PATTERN = re.compile(r"(^|/)(__MACOSX/|\.[^/]*$)")
_DOCUMENTATION_MEMBER_PATTERN = re.compile(
    r"read[ _-]?me[^/]*$|\.(docx?|html?|md|pdf|rtf|txt|xlsx?)$", re.IGNORECASE
)
_TAR_MAGIC_BYTES = (b"ustar\x00", b"ustar  \x00")
_TAR_MAGIC_OFFSET = 257
_DECOMPRESSION_ERRORS: tuple[Any, ...] = (
    EOFError,
    ValueError,
    igzip.BadGzipFile,
    isal_zlib.error,
    lzma.LZMAError,
    zipfile.BadZipFile,
    zlib.error,
)


@contextmanager
def open_content(source: Source, downloader: Downloader) -> Iterator[IO[bytes]]:
    """Yield the decompressed content of `source` as a binary file on disk."""
    name = describe_source(source)
    with ExitStack() as stack:
        file = stack.enter_context(downloader.open_file(source))
        published_bytes = os.fstat(file.fileno()).st_size
        maximum_bytes = min(MAXIMUM_CONTENT_BYTES, published_bytes * MAXIMUM_EXPANSION_RATIO)
        depth = 0
        while container := _detect_container(file):
            depth += 1
            if depth > MAXIMUM_CONTAINER_DEPTH:
                raise SourceError(name, f"more than {MAXIMUM_CONTAINER_DEPTH} archives are nested")
            with file:
                chunks = limit_size(name, _decompress_file(name, file, container), maximum_bytes)
                decompressed_file = write_scratch_file(name, chunks, downloader.scratch_directory)
            file = stack.enter_context(decompressed_file)
        yield file


@contextmanager
def open_source(source: Source, downloader: Downloader) -> Iterator[Path]:
    """Yield the path of a temporary copy of the decompressed content of `source`.

    A SourceError about that path is raised again with the name of `source`.
    """
    name = describe_source(source)
    with ExitStack() as stack:
        with report_file_errors(name):
            directory = tempfile.TemporaryDirectory(dir=downloader.scratch_directory)
            path = Path(stack.enter_context(directory), "content")
            with open_content(source, downloader) as content, path.open("wb") as copy:
                shutil.copyfileobj(content, copy)
        try:
            yield path
        except SourceError as error:
            error.source = str(error.source).replace(str(path), name)
            raise


def _detect_container(file: IO[bytes]) -> str | None:
    header = file.read(512)
    file.seek(0)
    if header.startswith(_TAR_MAGIC_BYTES, _TAR_MAGIC_OFFSET):
        return "tar"
    containers = _CONTAINER_BY_MAGIC_BYTES.items()
    return next((name for magic_bytes, name in containers if header.startswith(magic_bytes)), None)


def _decompress_file(name: str, file: IO[bytes], container: str) -> Iterator[bytes]:
    try:
        with _open_container(name, file, container) as stream:
            while chunk := stream.read(CHUNK_BYTES):
                yield chunk
    except _DECOMPRESSION_ERRORS as error:
        raise SourceError(name, f"the {container} data is truncated or corrupt: {error}") from error
    except RuntimeError as error:
        # A ZIP member is encrypted, or uses a method that zipfile lacks, such as Deflate64.
        raise SourceError(name, f"the {container} data cannot be read: {error}") from error


def _open_container(name: str, file: IO[bytes], container: str) -> IO[bytes] | igzip.IGzipFile:
    if container == "gzip":
        return igzip.IGzipFile(fileobj=file, mode="rb")  # type: ignore[no-untyped-call]
    if container == "ZIP":
        return _open_zip_member(name, file)
    raise SourceError(name, f"the {container} format is not supported; use gzip or ZIP")


def _open_zip_member(name: str, file: IO[bytes]) -> IO[bytes]:
    """Open the archive's only file, or else its only file that is not documentation."""
    archive = zipfile.ZipFile(file)
    paths = [
        member.filename
        for member in archive.infolist()
        if not member.is_dir() and not _HIDDEN_MEMBER_PATTERN.search(member.filename)
    ]
    if len(paths) > 1:
        paths = [path for path in paths if not _DOCUMENTATION_MEMBER_PATTERN.search(path)]
    if len(paths) != 1:
        raise SourceError(name, f"the ZIP archive holds {len(paths)} data files; expected 1")
    return archive.open(paths[0])
