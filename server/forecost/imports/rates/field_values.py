"""Normalizes the spellings that insurers use. Few distinct values occur, so results are cached."""

from datetime import date
from functools import lru_cache

from forecost.imports.dates import parse_date
from forecost.imports.rates.file_schema import CodeList

CACHE_SIZE = 65_536
BILLING_CODE_LENGTH = 5
# As a billing code it means every code, and as a service code every place of service.
WILDCARD_CODE = "CSTM-00"


@lru_cache(CACHE_SIZE)
def normalize_keyword(keyword: str | None) -> str:
    return (keyword or "").strip().lower()


def normalize_billing_code(code: str | int | None) -> str:
    if isinstance(code, int):
        return str(code).zfill(BILLING_CODE_LENGTH)
    return (code or "").strip().upper()


@lru_cache(CACHE_SIZE)
def normalize_code_list(codes: CodeList) -> frozenset[str]:
    """Return modifiers or places of service without blanks, padded to two characters."""
    values = codes.split(",") if isinstance(codes, str) else codes or ()
    texts = (str(value).strip().upper() for value in values if value is not None)
    return frozenset(text.zfill(2) for text in texts if text)


@lru_cache(CACHE_SIZE)
def normalize_date(text: str | None) -> date | None:
    """Parse an ISO date, a US date or a timestamp. Return None for any other text."""
    try:
        return parse_date(text or "", is_day_first=False)
    except ValueError:
        return None
