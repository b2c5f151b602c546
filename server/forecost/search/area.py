"""The circle in which a search looks for a network's providers."""

import math
from dataclasses import dataclass

import numpy as np
from sqlalchemy import ColumnElement, SmallInteger, Table, and_, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.providers.tables import BANDS_PER_DEGREE
from forecost.search.arrays import IntegerArray, RecordArray

FEET_PER_MILE = 5280
MILES_PER_DEGREE = 69.093


@dataclass(frozen=True)
class SearchArea:
    network_id: int
    lat: float
    lng: float
    radius_miles: float

    @property
    def radius_feet(self) -> float:
        return self.radius_miles * FEET_PER_MILE

    def calculate_distances_feet(self, records: RecordArray) -> IntegerArray:
        # The haversine formula for small angles. Up to 50 miles, its error is under 0.01%.
        lat, lng = records["lat"].astype(np.float32), records["lng"].astype(np.float32)
        east_scale = math.cos(math.radians(self.lat)) * np.cos(np.radians(lat))
        degrees = np.sqrt((lat - self.lat) ** 2 + (lng - self.lng) ** 2 * east_scale)
        distances: IntegerArray = (degrees * (MILES_PER_DEGREE * FEET_PER_MILE)).astype(np.int64)
        return distances

    def build_cell_parameters(self) -> dict[str, object]:
        lat_radius = self.radius_miles / MILES_PER_DEGREE
        south, north = max(self.lat - lat_radius, -90), min(self.lat + lat_radius, 90)
        # A degree of longitude is shortest at the edge that is nearer to a pole.
        lng_radius = lat_radius / math.cos(math.radians(max(abs(south), abs(north))))
        west, east = max(self.lng - lng_radius, -180), min(self.lng + lng_radius, 180)
        return build_cell_parameters(self.network_id, south, north, west, east)


def build_cell_condition(table: Table) -> ColumnElement[bool]:
    """Match a network's cells in a bounding box, which `build_cell_parameters` supplies."""
    return and_(
        table.c.network_id == bindparam("network_id"),
        # A list, unlike a range, lets the scan also use the index columns that follow the band.
        table.c.latitude_band == any_(bindparam("latitude_bands", type_=ARRAY(SmallInteger))),
        table.c.longitude_band.between(bindparam("west_band"), bindparam("east_band")),
    )


def build_cell_parameters(
    network_id: int, south: float, north: float, west: float, east: float
) -> dict[str, object]:
    return {
        "network_id": network_id,
        "latitude_bands": list(range(_get_band(south), _get_band(north) + 1)),
        "west_band": _get_band(west),
        "east_band": _get_band(east),
    }


def _get_band(degrees: float) -> int:
    return math.floor(degrees * BANDS_PER_DEGREE)
