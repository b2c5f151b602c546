"""Reads periods, phone numbers and new-patient status from Plan-Net resources."""

import re
from collections.abc import Callable, Iterable
from contextlib import suppress
from datetime import date
from functools import lru_cache

from forecost.clients.fhir_values import parse_end_date, parse_start_date
from forecost.imports.directories.entries import DiscardedRecordError, DiscardReason
from forecost.imports.directories.fields import parse_phone
from forecost.imports.directories.plan_net.datatypes import Extension, Period
from forecost.imports.directories.plan_net.resources import Resource

_IS_ACCEPTING_BY_CODE = {"newpt": True, "nopt": False, "existptonly": False, "existptfam": False}
# FHIR puts the year first. In any other order, the day and the month are ambiguous.
_FHIR_DATE_PATTERN = re.compile(r"\s*\d{4}")


def parse_period(period: Period) -> tuple[date | None, date | None]:
    return _parse_bound(period.start, parse_start_date), _parse_bound(period.end, parse_end_date)


def find_phone(resources: Iterable[Resource]) -> str | None:
    """Return the first valid work phone number of `resources`."""
    for resource in resources:
        for contact in resource.telecom:
            is_work_phone = contact.system == "phone" and contact.use not in ("home", "old")
            if is_work_phone and (phone := parse_phone(str(contact.value))):
                return phone
    return None


def find_new_patient_status(
    resources: Iterable[Resource], network_ids: frozenset[str]
) -> bool | None:
    """Return the first status that `resources` state for one of `network_ids` or for any."""
    for resource in resources:
        if (status := _read_new_patient_status(resource.extension, network_ids)) is not None:
            return status
    return None


@lru_cache(maxsize=4096)
def _read_new_patient_status(
    extensions: tuple[Extension, ...], network_ids: frozenset[str]
) -> bool | None:
    general_status = None
    for extension in extensions:
        parts = {part.url: part for part in extension.extension}
        codes = parts.get("acceptingPatients", Extension()).value_codeable_concept.codes
        if not (codes and extension.url.endswith("newpatients")):
            continue
        if "fromNetwork" not in parts:
            general_status = _IS_ACCEPTING_BY_CODE.get(codes[0])
        elif parts["fromNetwork"].value_reference.id in network_ids:
            return _IS_ACCEPTING_BY_CODE.get(codes[0])
    return general_status


def _parse_bound(text: str, parse_date: Callable[[str], date]) -> date | None:
    return _parse_partial_date(text.partition("T")[0], parse_date) if text else None


@lru_cache(maxsize=65_536)
def _parse_partial_date(text: str, parse_date: Callable[[str], date]) -> date:
    if _FHIR_DATE_PATTERN.match(text):
        with suppress(ValueError):
            return parse_date(text)
    raise DiscardedRecordError(DiscardReason.INVALID_PERIOD)
