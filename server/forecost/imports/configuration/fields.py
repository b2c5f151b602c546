"""The field types of the insurers file."""

import re
from pathlib import Path
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PlainValidator,
    StringConstraints,
    ValidationInfo,
)

from forecost.clients.downloads import Source
from forecost.clients.fhir_values import split_reference
from forecost.clients.host_policy import get_host

Item = TypeVar("Item")


def _validate_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not get_host(url):
        raise ValueError("must be a URL that starts with https:// or http://")
    return parts.geturl()


def _resolve_source(source: object, info: ValidationInfo[Path]) -> Source:
    """Return a URL unchanged, and resolve a path against the directory of the insurers file."""
    if not (isinstance(source, str) and source.strip()):
        raise ValueError("must be a path or a URL")
    if "://" in source:
        return _validate_url(source.strip())
    return info.context / Path(source.strip().replace("\\", "/")).expanduser()


def _extract_host(text: str) -> str:
    return get_host(text if "://" in text else f"https://{text}")


def _validate_variable_name(name: str) -> str:
    if not re.fullmatch(r"[A-Z_][A-Z0-9_]*", name):
        raise ValueError("must name an environment variable in uppercase, not hold the secret")
    return name


def _remove_resource_type(reference: str) -> str:
    return split_reference(reference)[1]


def _wrap_in_list(value: object) -> list[object]:
    return value if isinstance(value, list) else [value]


ZeroOrMore = Annotated[list[Item], BeforeValidator(_wrap_in_list)]
OneOrMore = Annotated[list[Item], Field(min_length=1), BeforeValidator(_wrap_in_list)]

FhirId = Annotated[str, AfterValidator(_remove_resource_type)]
Host = Annotated[str, AfterValidator(_extract_host)]
Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$")]
PlanIdPrefix = Annotated[str, StringConstraints(to_upper=True)]
ResolvedSource = Annotated[Source, PlainValidator(_resolve_source)]
Url = Annotated[str, AfterValidator(_validate_url)]
VariableName = Annotated[str, AfterValidator(_validate_variable_name)]
