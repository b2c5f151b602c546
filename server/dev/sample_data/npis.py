"""Fictional National Provider Identifiers."""

from collections.abc import Iterator
from itertools import count

# The check digit is calculated as if the NPI had this card issuer prefix.
_ISSUER_PREFIX = "80840"
# Issued NPIs start with 1, so these belong to no real provider.
_FIRST_IDENTIFIER = 299_000_001


def generate_npis() -> Iterator[str]:
    for identifier in count(_FIRST_IDENTIFIER):
        yield f"{identifier}{_calculate_luhn_digit(f'{_ISSUER_PREFIX}{identifier}')}"


def _calculate_luhn_digit(number: str) -> int:
    digits = [int(digit) for digit in reversed(number)]
    doubled_sum = sum(sum(divmod(digit * 2, 10)) for digit in digits[::2])
    return -(doubled_sum + sum(digits[1::2])) % 10
