"""The pricing rule's filter: which published prices are usable."""

from datetime import date
from functools import lru_cache

from msgspec import Struct, structs

from forecost.catalog.models import PricingType
from forecost.imports.rates.field_values import (
    normalize_code_list,
    normalize_date,
    normalize_keyword,
)
from forecost.imports.rates.file_schema import NegotiatedPrice

# Amounts are integers of this unit, because some published amounts have fractions of a cent.
MICRODOLLARS_PER_DOLLAR = 1_000_000

PROFESSIONAL = "professional"
INSTITUTIONAL = "institutional"
BOTH_CLASSES = "both"
# Replaces the billing class of a bundle, which is a total whatever its class.
BUNDLE = "bundle"

NO_MODIFIER = ""
INTERPRETATION_MODIFIER = "26"
TECHNICAL_MODIFIER = "TC"

# The lowest rank is preferred.
RANK_BY_NEGOTIATED_TYPE = {"fee schedule": 0, "negotiated": 1, "derived": 2}
DOLLAR_BOUNDS = {
    PricingType.ADVANCED_IMAGING: (50, 25_000),
    PricingType.IMAGING: (10, 25_000),
    PricingType.VISIT: (10, 5_000),
    PricingType.LAB: (1, 5_000),
    PricingType.PROCEDURE: (50, 250_000),
    PricingType.THERAPY: (1, 25_000),
    PricingType.OTHER: (1, 25_000),
}
INTERPRETATION_MINIMUM_DIVISOR = 5
TERMS_CACHE_SIZE = 4096

DiscardReason = str


class PriceRow(Struct, frozen=True, gc=False):
    type_rank: int
    billing_class: str
    modifier: str
    places_of_service: frozenset[str]
    is_inpatient: bool
    microdollars: int = 0


def parse_price(
    price: NegotiatedPrice, arrangement: str, pricing_type: PricingType, file_date: date | None
) -> PriceRow | DiscardReason:
    """Return `price` as a row, or the reason for discarding it."""
    terms = _parse_terms(structs.replace(price, negotiated_rate=None), arrangement, file_date)
    if isinstance(terms, DiscardReason):
        return terms
    dollars = _parse_amount(price.negotiated_rate)
    if dollars is None:
        return "price: amount is not a number"
    if not _is_plausible(dollars, pricing_type, terms.modifier):
        return "price: amount outside the plausible bounds"
    return structs.replace(terms, microdollars=round(dollars * MICRODOLLARS_PER_DOLLAR))


@lru_cache(TERMS_CACHE_SIZE)
def _parse_terms(
    price: NegotiatedPrice, arrangement: str, file_date: date | None
) -> PriceRow | DiscardReason:
    """Parse every field but the amount. A file has few combinations of them."""
    negotiated_type = normalize_keyword(price.negotiated_type)
    billing_class = BUNDLE if arrangement == BUNDLE else normalize_keyword(price.billing_class)
    modifier = "".join(normalize_code_list(price.billing_code_modifier))
    expiration_date = normalize_date(price.expiration_date)

    if arrangement == "capitation":
        return "price: capitation"
    if negotiated_type in ("percentage", "per diem"):
        return f"price: {negotiated_type}"
    if negotiated_type not in RANK_BY_NEGOTIATED_TYPE:
        return "price: unknown negotiated_type"
    if billing_class not in (PROFESSIONAL, INSTITUTIONAL, BOTH_CLASSES, BUNDLE):
        return "price: unknown billing_class"
    if modifier not in (NO_MODIFIER, INTERPRETATION_MODIFIER, TECHNICAL_MODIFIER):
        return "price: modifier other than 26 or TC"
    if expiration_date and file_date and expiration_date < file_date:
        return "price: expired"
    return PriceRow(
        type_rank=RANK_BY_NEGOTIATED_TYPE[negotiated_type],
        billing_class=billing_class,
        modifier=modifier,
        places_of_service=normalize_code_list(price.service_code),
        is_inpatient=normalize_keyword(price.setting) == "inpatient",
    )


def _parse_amount(amount: float | str | None) -> float | None:
    try:
        return None if amount is None else float(amount)
    except ValueError:
        return None


def _is_plausible(dollars: float, pricing_type: PricingType, modifier: str) -> bool:
    minimum, maximum = DOLLAR_BOUNDS[pricing_type]
    divisor = INTERPRETATION_MINIMUM_DIVISOR if modifier == INTERPRETATION_MODIFIER else 1
    return minimum / divisor <= dollars <= maximum
