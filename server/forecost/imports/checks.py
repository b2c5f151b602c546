"""Probes an insurer's configuration without importing anything."""

from collections.abc import Callable, Iterator
from functools import partial
from typing import NamedTuple

from forecost.clients.downloads import Downloader, Source
from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.clients.smart_discovery import discover_endpoints
from forecost.errors import SourceError
from forecost.imports.configuration.schema import DirectoryConfig, DirectoryFormat, InsurerConfig
from forecost.imports.directories.plan_net.search import require_network_roles
from forecost.imports.directories.reading import create_server, list_directory_files
from forecost.imports.downloaders import create_downloader, read_secret

DISCOVERY_TIMEOUT_SECONDS = 10


class CheckResult(NamedTuple):
    subject: str
    error: str | None


def check_insurer(insurer: InsurerConfig) -> Iterator[CheckResult]:
    for subject, probe in _list_probes(insurer):
        try:
            probe()
        except SourceError as error:
            yield CheckResult(subject, str(error))
        else:
            yield CheckResult(subject, None)


def _list_probes(insurer: InsurerConfig) -> Iterator[tuple[str, Callable[[], object]]]:
    downloader = create_downloader(insurer)
    yield "login endpoints", partial(_probe_login, insurer.fhir_base_url)
    if insurer.client_secret_variable:
        yield "client secret", partial(read_secret, insurer.client_secret_variable)
    yield "plan files", partial(_probe_files, insurer.plan_files, downloader)
    if insurer.reviews_file:
        yield "reviews file", partial(_probe_files, insurer.review_files, downloader)
    for network in insurer.networks:
        name = f"network {network.id}"
        yield f"{name} directory", partial(_probe_directory, insurer, network.directory, downloader)
        yield f"{name} rate files", partial(_probe_files, network.rate_files, downloader)


def _probe_login(base_url: str) -> None:
    try:
        discover_endpoints(base_url, Deadline(DISCOVERY_TIMEOUT_SECONDS))
    except InsurerUnavailableError as error:
        raise SourceError(base_url, error.cause) from error


def _probe_files(sources: list[Source], downloader: Downloader) -> None:
    for source in sources:
        downloader.get_fingerprint(source)


def _probe_directory(
    insurer: InsurerConfig, directory: DirectoryConfig, downloader: Downloader
) -> None:
    if directory.format is DirectoryFormat.PLAN_NET_API:
        require_network_roles(create_server(insurer, directory), directory.network_ids)
    elif directory.format is DirectoryFormat.PLAN_NET_EXPORT:
        create_server(insurer, directory).fetch_resource_type_names()
    else:
        _probe_files(list_directory_files(directory), downloader)
