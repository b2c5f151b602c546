"""Selects a network's in-network files from a table of contents."""

from collections import defaultdict
from collections.abc import Collection, Iterator

import msgspec

from forecost.clients.downloads import Source, describe_source
from forecost.errors import SourceError
from forecost.imports.json_files import report_json_errors
from forecost.imports.rates.file_schema import FileLocation, ReportingPlan, ReportingStructure

ISSUER_ID_LENGTH = 5

_PLANS_DECODER = msgspec.json.Decoder(list[ReportingPlan] | None)
_FILES_DECODER = msgspec.json.Decoder(list[FileLocation] | None)


def select_file_urls(
    source: Source, structures: list[ReportingStructure], plan_ids: Collection[str]
) -> set[str]:
    """Return the union of the files of every plan that matches one of `plan_ids`."""
    configured_ids = {_normalize_plan_id(plan_id) for plan_id in plan_ids}
    selected_urls: set[str] = set()
    # The plans that match only because they have the same issuer as a configured plan.
    urls_by_issuer_plan: defaultdict[bytes, set[str]] = defaultdict(set)
    with report_json_errors(source):
        for plan, urls in _find_matching_plans(structures, configured_ids):
            selected_urls |= urls
            plan_id = _normalize_plan_id(plan.plan_id)
            if len(plan_id) == ISSUER_ID_LENGTH and plan_id not in configured_ids:
                urls_by_issuer_plan[bytes(plan.plan_name)] |= urls

    name = describe_source(source)
    if not selected_urls:
        raise SourceError(name, f"the table of contents has no file for plan_ids {list(plan_ids)}")
    if len({frozenset(urls) for urls in urls_by_issuer_plan.values()}) > 1:
        raise SourceError(
            name,
            "the table of contents gives one issuer id to plans with different files; "
            "list this network's in-network files in rate_files",
        )
    return selected_urls


def _find_matching_plans(
    structures: list[ReportingStructure], configured_ids: set[str]
) -> Iterator[tuple[ReportingPlan, set[str]]]:
    for structure in structures:
        yield from _find_matching_plans(structure.reporting_structure or [], configured_ids)
        plans = _PLANS_DECODER.decode(structure.reporting_plans) or []
        if matching_plans := [plan for plan in plans if _is_match(plan, configured_ids)]:
            files = _FILES_DECODER.decode(structure.in_network_files) or []
            urls = {file.location.strip() for file in files}
            yield from ((plan, urls) for plan in matching_plans)


def _is_match(plan: ReportingPlan, configured_ids: set[str]) -> bool:
    """An EIN matches exactly. A HIOS id names an issuer, a product or a plan, so prefixes match."""
    plan_id = _normalize_plan_id(plan.plan_id)
    if (plan.plan_id_type or "").strip().lower() != "hios" or len(plan_id) < ISSUER_ID_LENGTH:
        return plan_id in configured_ids
    return any(
        configured_id.startswith(plan_id) or plan_id.startswith(configured_id)
        for configured_id in configured_ids
    )


def _normalize_plan_id(plan_id: str | int | None) -> str:
    return str(plan_id or "").strip().upper().replace("-", "")
