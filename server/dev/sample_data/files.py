"""Reads the tables in `data` and writes the generated files."""

import csv
import gzip
import tomllib
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

import msgspec

DATA_DIRECTORY = Path(__file__).parent / "data"

Json = dict[str, Any]


def read_csv(name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_toml(name: str) -> Json:
    with (DATA_DIRECTORY / name).open("rb") as file:
        return tomllib.load(file)


def write_csv(path: Path, rows: Sequence[Mapping[str, object]]) -> None:
    columns = list(dict.fromkeys(column for row in rows for column in row))
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, columns)
        writer.writeheader()
        writer.writerows(rows)


def write_json(path: Path, document: object) -> None:
    content = msgspec.json.encode(document)
    if path.suffix == ".gz":
        content = gzip.compress(content, compresslevel=1, mtime=0)
    path.write_bytes(content)


def write_ndjson(path: Path, resources: list[Json]) -> None:
    path.write_bytes(msgspec.json.Encoder().encode_lines(resources))
