"""Imports an insurer's reviews from a CSV file of npi, stars, text and date."""

import re
from collections import Counter
from collections.abc import Callable, Iterator, Mapping
from datetime import date
from functools import cache, partial
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import delete

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.csv_files import read_csv_rows
from forecost.imports.dates import detect_day_first, parse_date
from forecost.imports.network_tables.bulk import copy_rows
from forecost.providers.models import Review

COLUMNS = ("npi", "stars", "text", "date")
# A spreadsheet formats an NPI as a number: 1,234,567,893 or 1234567893.0.
NPI_PATTERN = re.compile(r"(\d)[,.\s]?(\d{3})[,.\s]?(\d{3})[,.\s]?(\d{3})(?:[.,]0+)?")
STARS_PATTERN = re.compile(r"([1-5])(?:[.,]0+)?")


class ReviewRecord(NamedTuple):
    npi: int
    stars: int
    text: str
    date: date


def replace_reviews(insurer_id: str, path: Path, discards: Counter[str]) -> int:
    """Replace the insurer's reviews with those in `path`, and return their number."""
    rows = ((insurer_id, *review) for review in read_reviews(path, discards))
    review_table = db.metadata.tables[Review.__tablename__]
    with db.engine.begin() as connection:
        connection.execute(delete(Review).where(Review.insurer_id == insurer_id))
        row_count = copy_rows(connection, review_table, rows, ["insurer_id", *ReviewRecord._fields])
        if not row_count:
            raise SourceError(path, "the file has no review with an npi, stars and a date")
    return row_count


def read_reviews(path: Path, discards: Counter[str]) -> Iterator[ReviewRecord]:
    try:
        is_day_first = detect_day_first({row.cells["date"] for row in read_csv_rows(path, COLUMNS)})
    except ValueError as error:
        raise SourceError(path, str(error)) from error
    parse_review_date = cache(partial(parse_date, is_day_first=is_day_first))

    for line_number, cells in read_csv_rows(path, COLUMNS):
        if not (cells["npi"] and cells["stars"] and cells["date"]):
            discards["review without an npi, stars or a date"] += 1
            continue
        try:
            yield _parse_review(cells, parse_review_date)
        except ValueError as error:
            raise SourceError(path, f"line {line_number}: {error}") from error


def _parse_review(
    cells: Mapping[str, str], parse_review_date: Callable[[str], date]
) -> ReviewRecord:
    npi = NPI_PATTERN.fullmatch(cells["npi"])
    if npi is None:
        raise ValueError(f"npi {cells['npi']!r} is not ten digits; format the column as text")
    stars = STARS_PATTERN.fullmatch(cells["stars"])
    if stars is None:
        raise ValueError(f"stars {cells['stars']!r} is not a whole number from 1 to 5")
    text = " ".join(cells["text"].replace("\x00", "").split())
    return ReviewRecord(
        npi=int("".join(npi.groups())),
        stars=int(stars[1]),
        text=text,
        date=parse_review_date(cells["date"]),
    )
