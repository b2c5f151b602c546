"""All prices of one service in an area, and how one price compares with them."""

from typing import NamedTuple

import numpy as np
from sqlalchemy import Text, select

from forecost.catalog.models import BenefitCategory
from forecost.providers.records import Price, PriceStructure
from forecost.providers.tables import price_table
from forecost.search.area import SearchArea
from forecost.search.arrays import IntegerArray, aggregate_integers, fetch_binary_rows
from forecost.search.schemas import PriceLevel

MINIMUM_PRICE_COUNT = 5
LOW_PRICE_PERCENT = 80
HIGH_PRICE_PERCENT = 125


class PriceGroup(NamedTuple):
    """Prices to which the same benefit rules apply, as parallel arrays."""

    structure: PriceStructure
    benefit_category: BenefitCategory
    provider_ids: IntegerArray
    total_cents: IntegerArray
    professional_cents: IntegerArray


def find_price_groups(service_code: str, area: SearchArea) -> list[PriceGroup]:
    group_columns = price_table.c["structure", "benefit_category"]
    array_columns = price_table.c["provider_id", "total_cents", "professional_cents"]
    # psycopg cannot decode an enum in a binary result.
    group_labels = [column.cast(Text) for column in group_columns]
    query = (
        select(*group_labels, *map(aggregate_integers, array_columns))
        .where(price_table.c.service_code == service_code, area.build_condition(price_table))
        .group_by(*group_columns)
    )
    return [
        PriceGroup(PriceStructure(structure), BenefitCategory(category), *arrays)
        for structure, category, *arrays in fetch_binary_rows(query)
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
