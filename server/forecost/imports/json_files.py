"""Presents JSON files of any size to msgspec without reading them into memory."""

import codecs
import mmap
from collections.abc import Iterator
from contextlib import contextmanager

import msgspec

from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.clients.scratch_files import report_file_errors
from forecost.errors import SourceError
from forecost.imports.sources import open_content

HEADER_BYTES = 4096


def map_json_file(source: Source, downloader: Downloader) -> memoryview:
    """Return the decompressed content of `source`, memory-mapped, without a byte order mark.

    Its scratch space is freed with the last reference to the view or to a msgspec.Raw within it.
    """
    name = describe_source(source)
    with report_file_errors(name), open_content(source, downloader) as file:
        header = file.read(HEADER_BYTES)
        offset = len(codecs.BOM_UTF8) if header.startswith(codecs.BOM_UTF8) else 0
        if other_format := _detect_other_format(header[offset:].lstrip()):
            raise SourceError(name, f"the file is {other_format}; expected JSON in UTF-8")
        return memoryview(mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ))[offset:]


@contextmanager
def report_json_errors(source: Source) -> Iterator[None]:
    """Turn a msgspec decoding failure into a SourceError for `source`."""
    try:
        yield
    except msgspec.ValidationError as error:
        raise SourceError(describe_source(source), f"unexpected JSON structure: {error}") from None
    except (msgspec.DecodeError, UnicodeDecodeError) as error:
        detail = str(error).removeprefix("JSON is malformed: ")
        raise SourceError(describe_source(source), f"malformed JSON: {detail}") from None
    except RecursionError:
        raise SourceError(describe_source(source), "the JSON is nested too deeply") from None


def _detect_other_format(header: bytes) -> str | None:
    if header.startswith((b"{", b"[")):
        return None
    if not header:
        return "empty"
    if header.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return "UTF-16 text"
    if header.startswith(b"<"):
        return "HTML or XML"
    first_line = header.splitlines()[0]
    is_delimited = first_line.isascii() and any(byte in first_line for byte in b",;|\t")
    return "CSV" if is_delimited else "of an unknown format"
