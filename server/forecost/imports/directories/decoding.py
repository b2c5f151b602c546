"""Decodes directory records, whose publishers write absent values as null or as empty text."""

import re
from typing import Any, TypeVar

import msgspec

Record = TypeVar("Record")

_ARRAY_INDEX_PATTERN = re.compile(r"\[\d+\]")


class Element(msgspec.Struct, frozen=True, gc=False, omit_defaults=True):
    """The base class of decoded JSON objects. Keys that it does not declare are skipped."""


def decode_record(decoder: msgspec.json.Decoder[Record], data: bytes | msgspec.Raw) -> Record:
    """Decode `data`, treating null and empty text as absent."""
    try:
        return decoder.decode(data)
    except msgspec.ValidationError:
        return decoder.decode(msgspec.json.encode(_remove_empty_values(msgspec.json.decode(data))))


def describe_invalid_record(type_name: str, error: msgspec.ValidationError) -> str:
    """Return a discard reason that is equal for all records with the same fault."""
    return f"invalid {type_name}: {_ARRAY_INDEX_PATTERN.sub('[]', str(error))}"


def _remove_empty_values(value: Any) -> Any:
    if isinstance(value, dict):
        return {key: _remove_empty_values(item) for key, item in value.items() if _has_value(item)}
    if isinstance(value, list):
        return [_remove_empty_values(item) for item in value if _has_value(item)]
    return value


def _has_value(value: object) -> bool:
    return value is not None and value != ""
