"""The circle in which a search looks for a network's providers.

The SQL expressions take their values from `SearchArea.build_parameters`. Statements are therefore
built once, which saves about as much time as a small search takes to execute.
"""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, SmallInteger, Table, and_, any_, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.providers.tables import BANDS_PER_DEGREE

MILES_PER_DEGREE = 69.093


@dataclass(frozen=True)
class SearchArea:
    network_id: int
    lat: float
    lng: float
    radius_miles: float

    def build_parameters(self) -> dict[str, object]:
        radius_degrees = self.radius_miles / MILES_PER_DEGREE
        south, north = max(self.lat - radius_degrees, -90), min(self.lat + radius_degrees, 90)
        first_band, last_band = (math.floor(lat * BANDS_PER_DEGREE) for lat in (south, north))
        # A degree of longitude is shortest at the edge that is nearer to a pole.
        lng_radius = radius_degrees / math.cos(math.radians(max(abs(south), abs(north))))
        return {
            "network_id": self.network_id,
            "bands": list(range(first_band, last_band + 1)),
            "west": self.lng - lng_radius,
            "east": self.lng + lng_radius,
            "lat": self.lat,
            "lng": self.lng,
            "squared_radius": radius_degrees**2,
        }


def build_squared_distance(table: Table) -> ColumnElement[float]:
    """Return square degrees, by the haversine formula for small angles.

    Up to 50 miles, it is within 0.01% of the great-circle distance.
    """
    lat, lng = bindparam("lat", type_=Double), bindparam("lng", type_=Double)
    north, east = table.c.lat - lat, table.c.lng - lng
    east_scale = func.cos(func.radians(lat)) * func.cos(func.radians(table.c.lat))
    return north * north + east * east * east_scale


def build_box_condition(table: Table) -> ColumnElement[bool]:
    """Match the network's rows in the area's bounding box, which the table's index covers."""
    return and_(
        table.c.network_id == bindparam("network_id"),
        # A list, unlike a range, lets the scan also use the index columns that follow the band.
        table.c.latitude_band == any_(bindparam("bands", type_=ARRAY(SmallInteger))),
        table.c.lng.between(bindparam("west"), bindparam("east")),
    )


def build_area_condition(table: Table) -> ColumnElement[bool]:
    is_in_radius = build_squared_distance(table) <= bindparam("squared_radius", type_=Double)
    return and_(build_box_condition(table), is_in_radius)
