"""The pricing rule's reduction of a provider's rows to one amount for each component."""

from collections.abc import Sequence
from typing import NamedTuple

from forecost.imports.rates.field_values import WILDCARD_CODE
from forecost.imports.rates.price_rows import (
    BOTH_CLASSES,
    MICRODOLLARS_PER_DOLLAR,
    PROFESSIONAL,
    PriceRow,
)

MICRODOLLARS_PER_CENT = MICRODOLLARS_PER_DOLLAR // 100

# CMS place-of-service codes.
OFFICE = "11"
URGENT_CARE = "20"
HOSPITAL = "22"
SURGERY_CENTER = "24"
LABORATORY = "81"


class Component(NamedTuple):
    """Selects the rows for one part of a bill."""

    billing_class: str
    modifier: str
    place_of_service: str
    has_office_fallback: bool = False
    accepts_both_classes: bool = True


class Part(NamedTuple):
    component: Component
    cents: int
    minimum_cents: int
    maximum_cents: int
    # The amount is the median of other providers' amounts.
    is_typical: bool = False


def reduce_component(rows: Sequence[PriceRow], component: Component) -> Part | None:
    """Return the median and range of the distinct amounts of the preferred negotiated type."""
    billing_class, modifier, place_of_service, has_office_fallback, accepts_both = component
    candidates = [
        row
        for row in rows
        if row.modifier == modifier
        and (
            row.billing_class == billing_class
            or (accepts_both and row.billing_class == BOTH_CLASSES)
        )
    ]
    if not candidates:
        return None
    matches = _select_rows(candidates, billing_class, place_of_service)
    if not matches and has_office_fallback:
        matches = _select_rows(candidates, billing_class, OFFICE)
    if not matches:
        return None
    best_rank = min(row.type_rank for row in matches)
    amounts = sorted({row.microdollars for row in matches if row.type_rank == best_rank})
    return Part(
        component,
        calculate_median(amounts, MICRODOLLARS_PER_CENT),
        _divide_half_up(amounts[0], MICRODOLLARS_PER_CENT),
        _divide_half_up(amounts[-1], MICRODOLLARS_PER_CENT),
    )


def calculate_median(sorted_amounts: Sequence[int], units_per_cent: int = 1) -> int:
    """Return the median of `sorted_amounts` in cents, rounded half up."""
    count = len(sorted_amounts)
    middle_sum = sorted_amounts[(count - 1) // 2] + sorted_amounts[count // 2]
    return _divide_half_up(middle_sum, 2 * units_per_cent)


def _select_rows(rows: list[PriceRow], billing_class: str, place_of_service: str) -> list[PriceRow]:
    outpatient_rows = [
        row
        for row in rows
        if not row.is_inpatient
        and (
            billing_class != PROFESSIONAL
            or place_of_service in row.places_of_service
            or WILDCARD_CODE in row.places_of_service
            or not row.places_of_service
        )
    ]
    # Some insurers mark office prices as inpatient.
    return outpatient_rows or [row for row in rows if place_of_service in row.places_of_service]


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
