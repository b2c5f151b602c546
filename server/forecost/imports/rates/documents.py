"""Decodes the root of a rate file and identifies its schema."""

import msgspec

from forecost.clients.downloads import Downloader, Source, describe_source
from forecost.errors import SourceError
from forecost.imports.json_files import map_json_file, report_json_errors
from forecost.imports.rates.file_schema import JSON_NULL, RateDocument, ReportingStructure

_ROOT_DECODER = msgspec.json.Decoder(RateDocument | list[ReportingStructure])


def read_document(source: Source, downloader: Downloader) -> RateDocument:
    """Check the syntax of all of `source`, and return an in-network file or table of contents."""
    with report_json_errors(source):
        root = _ROOT_DECODER.decode(map_json_file(source, downloader))
    document: RateDocument = (
        RateDocument(reporting_structure=root) if isinstance(root, list) else root
    )
    name = describe_source(source)
    if JSON_NULL not in (document.schema_version, document.reporting_entity):
        raise SourceError(name, "the 3.0 draft schema is not supported; use a 1.x or 2.x file")
    if document.in_network is msgspec.UNSET and document.reporting_structure is None:
        raise SourceError(name, "the file has neither in_network nor reporting_structure")
    return document
