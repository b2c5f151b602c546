"""All prices of one service in an area, and how one price compares with them."""

from typing import NamedTuple

import numpy as np
from sqlalchemy import Text, bindparam, func, select

from forecost.catalog.models import BenefitCategory
from forecost.providers.records import Price, PriceStructure
from forecost.providers.tables import PRICE_RECORD, price_index_table
from forecost.search.area import SearchArea, build_cell_condition
from forecost.search.arrays import IntegerArray, fetch_binary_rows
from forecost.search.schemas import PriceLevel

MINIMUM_PRICE_COUNT = 5
LOW_PRICE_PERCENT = 80
HIGH_PRICE_PERCENT = 125

_GROUP_COLUMNS = price_index_table.c["structure", "benefit_category"]
_GROUPS_QUERY = (
    select(
        # psycopg cannot decode an enum in a binary result.
        *(column.cast(Text) for column in _GROUP_COLUMNS),
        func.string_agg(price_index_table.c.records, b""),
    )
    .where(
        price_index_table.c.service_code == bindparam("service_code"),
        build_cell_condition(price_index_table),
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
    parameters = {"service_code": service_code, **area.build_cell_parameters()}
    groups = []
    for structure, category, data in fetch_binary_rows(_GROUPS_QUERY, parameters):
        records = np.frombuffer(data, PRICE_RECORD)
        is_in_radius = area.calculate_distances_feet(records) <= area.radius_feet
        arrays = (
            records[name][is_in_radius].astype(np.int64)
            for name in ("provider_id", "total_cents", "professional_cents")
        )
        groups.append(PriceGroup(PriceStructure(structure), BenefitCategory(category), *arrays))
    return groups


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
