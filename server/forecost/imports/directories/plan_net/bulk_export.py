"""Reads a directory through FHIR's asynchronous $export operation."""

import time
from collections.abc import Iterator
from http import HTTPStatus
from urllib.parse import urljoin

import msgspec

from forecost.clients.downloads import BufferedResponse, HttpStatusError
from forecost.errors import SourceError
from forecost.imports.directories.decoding import decode_record
from forecost.imports.directories.entries import ReadContext
from forecost.imports.directories.plan_net.datatypes import FhirElement
from forecost.imports.directories.plan_net.ndjson import read_ndjson
from forecost.imports.directories.plan_net.resources import RESOURCE_TYPE_NAMES, Resource
from forecost.imports.directories.plan_net.server import FHIR_HEADERS, PlanNetServer
from forecost.imports.json_files import report_json_errors

MAXIMUM_WAIT_SECONDS = 6 * 60 * 60
MAXIMUM_POLL_INTERVAL_SECONDS = 300


class _ExportedFile(FhirElement, frozen=True):
    url: str
    type: str


class _Manifest(FhirElement, frozen=True):
    output: tuple[_ExportedFile, ...]
    error: tuple[_ExportedFile, ...] = ()
    requires_access_token: bool = False


def read_bulk_export(server: PlanNetServer, context: ReadContext) -> Iterator[Resource]:
    export_url = f"{server.base_url}/$export"
    response = _start_export(server, export_url)
    if response.status_code == HTTPStatus.ACCEPTED:
        response = _wait_for_manifest(server, export_url, response)
    with report_json_errors(export_url):
        manifest = decode_record(msgspec.json.Decoder(_Manifest, strict=False), response.content)

    downloader = server.downloader if manifest.requires_access_token else context.downloader
    data_files = [file for file in manifest.output if file.type in RESOURCE_TYPE_NAMES]
    # Reading an error file raises if the export is incomplete.
    for file in (*manifest.error, *data_files):
        yield from read_ndjson(urljoin(export_url, file.url), downloader, context.discards)


def _start_export(server: PlanNetServer, export_url: str) -> BufferedResponse:
    url = f"{export_url}?_type={','.join(RESOURCE_TYPE_NAMES)}"
    headers = {**FHIR_HEADERS, "Prefer": "respond-async"}
    try:
        return server.downloader.send_request("GET", url, headers)
    except HttpStatusError as error:
        if error.status_code != HTTPStatus.METHOD_NOT_ALLOWED:
            raise
        return server.downloader.send_request("POST", url, headers)


def _wait_for_manifest(
    server: PlanNetServer, export_url: str, start_response: BufferedResponse
) -> BufferedResponse:
    if "Content-Location" not in start_response.headers:
        raise SourceError(export_url, "the response has no Content-Location header")
    status_url = urljoin(export_url, start_response.headers["Content-Location"])
    waited_seconds = 0
    while waited_seconds < MAXIMUM_WAIT_SECONDS:
        response = server.downloader.send_request("GET", status_url, {"Accept": "application/json"})
        if response.status_code != HTTPStatus.ACCEPTED:
            return response
        interval_seconds = _get_poll_interval(response, waited_seconds)
        time.sleep(interval_seconds)
        waited_seconds += interval_seconds
    raise SourceError(export_url, f"the export did not finish in {MAXIMUM_WAIT_SECONDS:,} seconds")


def _get_poll_interval(response: BufferedResponse, waited_seconds: int) -> int:
    """Return the seconds that the server asks for, or else double the total wait."""
    retry_after = response.headers.get("Retry-After", "")
    seconds = int(retry_after) if retry_after.isdecimal() else waited_seconds
    return min(max(seconds, 1), MAXIMUM_POLL_INTERVAL_SECONDS)
