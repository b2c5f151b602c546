"""Reads FHIR resources from NDJSON files."""

import codecs
from collections import Counter
from collections.abc import Iterable, Iterator
from pathlib import Path

import msgspec

from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.errors import SourceError
from forecost.imports.directories.plan_net.resources import Resource, decode_resource
from forecost.imports.sources import open_content

MAXIMUM_LINE_BYTES = 64 * 10**6
_FILE_SUFFIXES = (".ndjson", ".ndjson.gz")


def list_ndjson_files(sources: Iterable[Source]) -> list[Source]:
    """Return `sources`, with each local directory replaced by its NDJSON files."""
    files: list[Source] = []
    for source in sources:
        is_directory = isinstance(source, Path) and source.is_dir()
        files += _list_directory(Path(source)) if is_directory else [source]
    return files


def read_ndjson(
    source: Source, downloader: Downloader, discards: Counter[str]
) -> Iterator[Resource]:
    name = describe_source(source)
    with open_content(source, downloader) as file:
        lines = iter(lambda: file.readline(MAXIMUM_LINE_BYTES + 1), b"")
        for line_number, line in enumerate(lines, start=1):
            if len(line) > MAXIMUM_LINE_BYTES:
                raise SourceError(name, f"line {line_number} exceeds {MAXIMUM_LINE_BYTES:,} bytes")
            data = line.removeprefix(codecs.BOM_UTF8)
            try:
                if not data.isspace() and (resource := decode_resource(data, name, discards)):
                    yield resource
            except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
                cause = f"line {line_number} is not one FHIR resource in UTF-8 JSON: {error}"
                raise SourceError(name, cause) from None


def _list_directory(directory: Path) -> list[Path]:
    paths = [path for path in directory.glob("[!.]*") if path.name.lower().endswith(_FILE_SUFFIXES)]
    if not paths:
        raise SourceError(directory, f"no file name ends in {' or '.join(_FILE_SUFFIXES)}")
    return sorted(paths)
