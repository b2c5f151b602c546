"""Parses FHIR dates and references, for member data and directories alike."""

from datetime import UTC, date, datetime

from dateutil import parser

# A FHIR date can omit its month and day: a period that ends in "2027-06" includes June 30.
_FIRST_DAY_OF_YEAR = datetime(1, 1, 1, tzinfo=UTC)
_LAST_DAY_OF_YEAR = datetime(1, 12, 31, tzinfo=UTC)


def parse_start_date(value: object) -> date:
    """Return the first day that `value` includes, or raise ValueError."""
    return _parse_date(value, _FIRST_DAY_OF_YEAR)


def parse_end_date(value: object) -> date:
    """Return the last day that `value` includes, or raise ValueError."""
    return _parse_date(value, _LAST_DAY_OF_YEAR)


def split_reference(reference: str) -> tuple[str, str]:
    """Return the resource type and the id of a relative, absolute or versioned reference."""
    type_url, _, resource_id = reference.partition("/_history/")[0].rpartition("/")
    return type_url.rpartition("/")[2], resource_id


def _parse_date(value: object, default: datetime) -> date:
    try:
        return parser.parse(str(value), default=default).date()
    except OverflowError as error:
        raise ValueError("the date is out of range") from error
