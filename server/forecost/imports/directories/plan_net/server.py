"""Requests to a Plan-Net server."""

from dataclasses import dataclass
from typing import TypeVar

import msgspec

from forecost.clients.downloads import Downloader
from forecost.imports.directories.decoding import Element, decode_record
from forecost.imports.json_files import report_json_errors

Document = TypeVar("Document")

FHIR_HEADERS = {"Accept": "application/fhir+json"}


class _SupportedResource(Element, frozen=True):
    type: str


class _Interface(Element, frozen=True):
    resource: tuple[_SupportedResource, ...] = ()


class _CapabilityStatement(Element, frozen=True):
    rest: tuple[_Interface, ...]


@dataclass(frozen=True)
class PlanNetServer:
    base_url: str
    # Sends the directory's credentials.
    downloader: Downloader

    def fetch_content(self, url: str) -> bytes:
        return self.downloader.send_request("GET", url, FHIR_HEADERS).content

    def fetch_document(self, url: str, decoder: msgspec.json.Decoder[Document]) -> Document:
        with report_json_errors(url):
            return decode_record(decoder, self.fetch_content(url))

    def fetch_resource_type_names(self) -> list[str]:
        decoder = msgspec.json.Decoder(_CapabilityStatement)
        statement = self.fetch_document(f"{self.base_url}/metadata", decoder)
        return [resource.type for interface in statement.rest for resource in interface.resource]
