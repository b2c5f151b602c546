"""All prices of one service in an area, and how one price compares with them."""

from typing import NamedTuple

import numpy as np
from sqlalchemy import Text, bindparam, select

from forecost.catalog.models import BenefitCategory
from forecost.providers.records import Price, PriceStructure
from forecost.providers.tables import price_table
from forecost.search.area import SearchArea, build_area_condition
from forecost.search.arrays import IntegerArray, aggregate_integers, fetch_binary_rows
from forecost.search.schemas import PriceLevel

MINIMUM_PRICE_COUNT = 5
LOW_PRICE_PERCENT = 80
HIGH_PRICE_PERCENT = 125

_GROUP_COLUMNS = price_table.c["structure", "benefit_category"]
_GROUPS_QUERY = (
    select(
        # psycopg cannot decode an enum in a binary result.
        *(column.cast(Text) for column in _GROUP_COLUMNS),
        *map(aggregate_integers, price_table.c["provider_id", "total_cents", "professional_cents"]),
    )
    .where(
        price_table.c.service_code == bindparam("service_code"), build_area_condition(price_table)
    )
    .group_by(*_GROUP_COLUMNS)
)


class PriceGroup(NamedTuple):
    """Prices to which the same benefit rules apply, as parallel arrays."""

    structure: PriceStructure
    benefit_category: BenefitCategory
    provider_ids: IntegerArray
    total_cents: IntegerArray
    professional_cents: IntegerArray


def find_price_groups(service_code: str, area: SearchArea) -> list[PriceGroup]:
    rows = fetch_binary_rows(
        _GROUPS_QUERY, {"service_code": service_code, **area.build_parameters()}
    )
    return [
        PriceGroup(PriceStructure(structure), BenefitCategory(category), *arrays)
        for structure, category, *arrays in rows
    ]


def calculate_median_cents(groups: list[PriceGroup]) -> float | None:
    """Return None when there are too few prices for a meaningful comparison."""
    if sum(len(group.total_cents) for group in groups) < MINIMUM_PRICE_COUNT:
        return None
    return float(np.median(np.concatenate([group.total_cents for group in groups])))


def classify_price(price: Price | None, median_cents: float | None) -> PriceLevel | None:
    if price is None or median_cents is None:
        return None
    if price.total_cents * 100 <= median_cents * LOW_PRICE_PERCENT:
        return PriceLevel.LOW
    if price.total_cents * 100 >= median_cents * HIGH_PRICE_PERCENT:
        return PriceLevel.HIGH
    return PriceLevel.TYPICAL
