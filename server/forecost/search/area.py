"""The circle in which a search looks for a network's providers."""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, SmallInteger, Table, and_, any_, func, literal
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.providers.tables import BANDS_PER_DEGREE

MILES_PER_DEGREE = 69.093


@dataclass(frozen=True)
class SearchArea:
    network_id: int
    lat: float
    lng: float
    radius_miles: float

    def build_distance_miles(self, table: Table) -> ColumnElement[float]:
        # Up to 50 miles, this projection is within 0.01% of the great-circle distance, and it
        # needs one trigonometric function for each row instead of four.
        mean_latitude = func.radians((table.c.lat + self.lat) * 0.5)
        east = (table.c.lng - self.lng) * func.cos(mean_latitude)
        north = table.c.lat - self.lat
        return func.sqrt(east * east + north * north, type_=Double) * MILES_PER_DEGREE

    def build_condition(self, table: Table) -> ColumnElement[bool]:
        """Match the rows of `table` that are in the area. Its index covers the bounding box."""
        lat_radius = self.radius_miles / MILES_PER_DEGREE
        most_polar_latitude = min(abs(self.lat) + lat_radius, 90)
        lng_radius = lat_radius / math.cos(math.radians(most_polar_latitude))
        return and_(
            table.c.network_id == self.network_id,
            build_band_condition(table, self.lat - lat_radius, self.lat + lat_radius),
            table.c.lng.between(self.lng - lng_radius, self.lng + lng_radius),
            self.build_distance_miles(table) <= float(self.radius_miles),
        )


def build_band_condition(table: Table, south: float, north: float) -> ColumnElement[bool]:
    # A list, unlike a range, lets the scan also use the index columns that follow the band.
    bands = range(math.floor(south * BANDS_PER_DEGREE), math.floor(north * BANDS_PER_DEGREE) + 1)
    return table.c.latitude_band == any_(literal(list(bands), ARRAY(SmallInteger)))
