"""Reads a column of dates in whichever spelling a spreadsheet saved them."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime

from dateutil import parser

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[/.-](\d{1,2})[/.-]\d{2,4}\b")
# dateutil takes an absent year, month or day from a default. These two differ in all three.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def detect_day_first(texts: Iterable[str]) -> bool:
    """Return whether numeric dates put the day first. Raise ValueError when that is ambiguous."""
    matches = [match for match in map(NUMERIC_DATE_PATTERN.match, texts) if match]
    has_day_first = any(int(match[1]) > 12 for match in matches)
    has_month_first = any(int(match[2]) > 12 for match in matches)
    example = next((match[0] for match in matches if int(match[1]) != int(match[2])), None)
    if example and has_day_first == has_month_first:
        raise ValueError(
            f"the order of day and month is ambiguous in dates such as {example}; "
            "write them as YYYY-MM-DD"
        )
    return has_day_first


def parse_date(text: str, is_day_first: bool) -> date:
    """Raise ValueError unless `text` states a year, a month and a day."""
    dayfirst = is_day_first and NUMERIC_DATE_PATTERN.match(text) is not None
    message = f"{text!r} is not a complete date; write it as YYYY-MM-DD"
    try:
        dates = {
            parser.parse(text, dayfirst=dayfirst, default=default).date()
            for default in DEFAULT_DATES
        }
    except (ValueError, OverflowError) as error:
        raise ValueError(message) from error
    if len(dates) > 1:
        raise ValueError(message)
    return dates.pop()
