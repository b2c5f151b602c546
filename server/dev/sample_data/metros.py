"""The metro areas that have sample providers."""

import math
from dataclasses import dataclass

from dev.sample_data.files import Json


@dataclass(frozen=True)
class Metro:
    city: str
    state: str
    area_code: str
    lat: float
    lng: float

    def get_distance_degrees(self, postal_record: Json) -> float:
        position = float(postal_record["lat"]), float(postal_record["long"])
        return math.dist(position, (self.lat, self.lng))


AUSTIN = Metro("Austin", "TX", "512", 30.2713, -97.7426)
METROS = (
    AUSTIN,
    Metro("New York", "NY", "212", 40.7484, -73.9967),
    Metro("Los Angeles", "CA", "213", 34.0614, -118.2385),
    Metro("Chicago", "IL", "312", 41.8829, -87.6321),
    Metro("Houston", "TX", "713", 29.7594, -95.3594),
    Metro("Boston", "MA", "617", 42.3576, -71.0684),
    Metro("San Francisco", "CA", "415", 37.7725, -122.4147),
    Metro("Seattle", "WA", "206", 47.6114, -122.3305),
    Metro("Atlanta", "GA", "404", 33.7525, -84.3888),
    Metro("Saint Louis", "MO", "314", 38.6346, -90.1913),
)
