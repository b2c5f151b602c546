"""Reads the insurers file, and explains what is wrong with an invalid one."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from forecost.errors import SourceError
from forecost.imports.configuration.schema import InsurerConfig, InsurersFile

_MESSAGE_BY_ERROR_TYPE = {
    "extra_forbidden": "unknown key",
    "missing": "missing key",
    "model_type": "must be a table",
    "string_too_short": "must not be empty",
    "too_short": "must not be empty",
}


def load_insurers(insurers_file: Path, insurer_id: str | None = None) -> list[InsurerConfig]:
    """Return the insurers of `insurers_file`, or only the one with `insurer_id`."""
    insurers = _validate_document(_read_toml(insurers_file), insurers_file).insurers
    if insurer_id is None:
        return insurers
    if matches := [insurer for insurer in insurers if insurer.id == insurer_id]:
        return matches
    known_ids = ", ".join(insurer.id for insurer in insurers)
    raise SourceError(insurers_file, f"no insurer has the id {insurer_id}; the ids are {known_ids}")


def _read_toml(path: Path) -> dict[str, Any]:
    try:
        return tomllib.loads(path.read_text("utf-8-sig"))
    except OSError as error:
        raise SourceError(path, str(error.strerror)) from error
    except UnicodeDecodeError as error:
        raise SourceError(path, "the encoding is not UTF-8; save the file as UTF-8") from error
    except tomllib.TOMLDecodeError as error:
        raise SourceError(path, f"invalid TOML: {error}") from error


def _validate_document(document: dict[str, Any], path: Path) -> InsurersFile:
    try:
        return InsurersFile.model_validate(document, context=path.absolute().parent)
    except ValidationError as error:
        lines = "".join(f"\n  {_describe_error(details)}" for details in error.errors())
        # The chained exception would print values, and an operator may have pasted a secret.
        raise SourceError(path, f"invalid configuration:{lines}") from None


def _describe_error(details: ErrorDetails) -> str:
    message = _MESSAGE_BY_ERROR_TYPE.get(details["type"], details["msg"])
    key_path = "".join(f"[{key}]" if isinstance(key, int) else f".{key}" for key in details["loc"])
    return f"{key_path.removeprefix('.') or 'insurers'}: {message.removeprefix('Value error, ')}"
