"""Resolves the provider references of an in-network file to NPIs."""

import re
from array import array
from collections import Counter, defaultdict
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

import msgspec

from forecost.clients.downloads import Downloader, HttpStatusError, UrlNotAllowedError
from forecost.errors import SourceError
from forecost.imports.json_files import map_json_file, report_json_errors
from forecost.imports.rates.file_schema import (
    GroupId,
    ProviderGroup,
    ProviderReference,
    RemoteProviderReference,
)

CONCURRENT_DOWNLOAD_COUNT = 8
# Object stores answer 403 for a missing key.
DEAD_LINK_STATUSES = (HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# 64-bit integers, packed because a national file lists tens of millions.
PackedNpis = bytes

_NPI_PATTERN = re.compile(r"\s*(\d{10})(\.0)?\s*")
_GROUPS_DECODER = msgspec.json.Decoder(list[ProviderGroup] | None)


def pack_npis(groups: list[ProviderGroup] | None) -> PackedNpis:
    packed_npis = array("q")
    for group in groups or ():
        npis = group.npi or group.uppercase_npi or []
        try:
            packed_npis.fromlist(npis)  # type: ignore[arg-type]
        except (TypeError, OverflowError):
            matches = (_NPI_PATTERN.fullmatch(str(npi)) for npi in npis)
            packed_npis.extend(int(match[1]) for match in matches if match)
    return packed_npis.tobytes()


def resolve_references(
    references: list[ProviderReference], downloader: Downloader, discards: Counter[str]
) -> dict[GroupId, PackedNpis]:
    """Return the NPIs of each group id, downloading those of remote references."""
    npis_by_group_id: defaultdict[GroupId, PackedNpis] = defaultdict(bytes)
    group_ids_by_url: defaultdict[str, list[GroupId]] = defaultdict(list)
    for reference in references:
        if groups := _GROUPS_DECODER.decode(reference.provider_groups):
            npis_by_group_id[reference.provider_group_id] += pack_npis(groups)
        elif reference.location:
            group_ids_by_url[reference.location].append(reference.provider_group_id)

    with ThreadPoolExecutor(CONCURRENT_DOWNLOAD_COUNT) as executor:
        results = executor.map(lambda url: _download_npis(url, downloader), group_ids_by_url)
        for group_ids, result in zip(group_ids_by_url.values(), results, strict=True):
            for group_id in group_ids:
                if isinstance(result, SourceError):
                    discards[f"remote provider reference: {result.cause}"] += 1
                else:
                    npis_by_group_id[group_id] += result
    return npis_by_group_id


def _download_npis(url: str, downloader: Downloader) -> PackedNpis | SourceError:
    """Return the error of a dead or disallowed link, and raise any other.

    Published files have dead links, which must not block every import. An outage must fail the
    import, or it would replace complete prices with incomplete ones.
    """
    try:
        content = map_json_file(url, downloader)
    except UrlNotAllowedError as error:
        return error
    except HttpStatusError as error:
        if error.status_code in DEAD_LINK_STATUSES:
            return error
        raise
    with report_json_errors(url):
        return pack_npis(msgspec.json.decode(content, type=RemoteProviderReference).provider_groups)
