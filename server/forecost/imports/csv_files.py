"""Reads CSV files as CMS publishes them and as spreadsheets save them."""

import csv
import os
from collections.abc import Collection, Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple, TextIO

from forecost.errors import SourceError
from forecost.text import tokenize_text

DELIMITERS = ",;\t|"
# A spreadsheet can have title rows above its header.
HEADER_SEARCH_LINE_COUNT = 20


class CsvRow(NamedTuple):
    line_number: int
    # Trimmed, by the requested column name. An absent optional column is empty.
    cells: dict[str, str]


class _Header(NamedTuple):
    line_number: int
    delimiter: str
    names: list[str]


def read_csv_rows(
    path: Path, required_columns: Collection[str], optional_columns: Collection[str] = ()
) -> Iterator[CsvRow]:
    """Yield the rows that are not blank. Column names match regardless of case and spacing."""
    try:
        with path.open(encoding="utf-8-sig", newline="") as csv_file:
            header = _find_header(path, csv_file, required_columns)
            yield from _read_body(path, csv_file, header, [*required_columns, *optional_columns])
    except UnicodeDecodeError as error:
        raise SourceError(path, "the encoding is not UTF-8; save the file as CSV UTF-8") from error
    except (OSError, csv.Error) as error:
        raise SourceError(path, f"invalid CSV: {error}") from error


def _find_header(path: Path, csv_file: TextIO, required_columns: Collection[str]) -> _Header:
    fewest_missing = list(required_columns)
    for line_number, line in enumerate(islice(csv_file, HEADER_SEARCH_LINE_COUNT), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter))
            names = [_normalize_name(cell) for cell in cells]
            missing = [name for name in required_columns if _normalize_name(name) not in names]
            if not missing:
                return _Header(line_number, delimiter, names)
            fewest_missing = min(fewest_missing, missing, key=len)
    raise SourceError(path, f"the header lacks these columns: {', '.join(fewest_missing)}")


def _read_body(
    path: Path, csv_file: TextIO, header: _Header, columns: list[str]
) -> Iterator[CsvRow]:
    indexes = {
        column: header.names.index(_normalize_name(column))
        for column in columns
        if _normalize_name(column) in header.names
    }
    empty_cells = dict.fromkeys(columns, "")
    reader = csv.reader(csv_file, delimiter=header.delimiter, skipinitialspace=True)
    values: list[str] = []
    for values in reader:
        line_number = header.line_number + reader.line_num
        if any(value.strip() for value in values[len(header.names) :]):
            raise SourceError(
                path,
                f"line {line_number} has more cells than the header; "
                f"put quotes around text that contains {header.delimiter!r}",
            )
        cells = {
            column: values[index].strip()
            for column, index in indexes.items()
            if index < len(values)
        }
        if any(cells.values()):
            yield CsvRow(line_number, empty_cells | cells)
    # A complete file can lack a row's empty last cells, or its last line break.
    if any(values) and len(values) < len(header.names) and not _ends_with_line_break(path):
        raise SourceError(path, f"line {line_number} is incomplete; the file is truncated")


def _ends_with_line_break(path: Path) -> bool:
    with path.open("rb") as file:
        file.seek(-1, os.SEEK_END)
        return file.read() in (b"\r", b"\n")


def _normalize_name(column_name: str) -> str:
    return "".join(tokenize_text(column_name))
