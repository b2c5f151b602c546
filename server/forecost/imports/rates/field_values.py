"""Normalizes the spellings that insurers use."""

from datetime import date
from functools import lru_cache

from forecost.imports.dates import parse_date

BILLING_CODE_LENGTH = 5
# As a billing code it means every code, and as a service code every place of service.
WILDCARD_CODE = "CSTM-00"

CodeList = tuple[str | int | None, ...] | str | None


@lru_cache
def normalize_keyword(keyword: str | None) -> str:
    return (keyword or "").strip().lower()


@lru_cache(maxsize=65_536)
def normalize_billing_code(code: str | int | None) -> str:
    if isinstance(code, int):
        return str(code).zfill(BILLING_CODE_LENGTH)
    return (code or "").strip().upper()


@lru_cache
def normalize_code_list(codes: CodeList) -> frozenset[str]:
    """Return modifiers or places of service without blanks, padded to two characters."""
    values = codes.split(",") if isinstance(codes, str) else codes or ()
    texts = (str(value).strip().upper() for value in values if value is not None)
    return frozenset(text.zfill(2) for text in texts if text)


@lru_cache
def normalize_date(text: str | None) -> date | None:
    """Parse an ISO date, a US date or a timestamp. Return None for any other text."""
    try:
        return parse_date(text or "", is_day_first=False)
    except ValueError:
        return None
