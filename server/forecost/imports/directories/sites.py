"""Gives each address a position that can be trusted."""

import math
from functools import cache
from typing import NamedTuple

from sqlalchemy import select

from forecost.extensions import db
from forecost.geocoding.models import ZipCode
from forecost.geocoding.places import Position, find_city_position, get_zip_positions
from forecost.imports.directories.addresses import Address, format_building_address
from forecost.imports.directories.geocoding_cache import CachingGeocoder
from forecost.search.area import MILES_PER_DEGREE

# 95% of facilities are within 7 miles of their ZIP code's center, but rural ZIP codes are large.
MAXIMUM_PLAUSIBLE_MILES = 30


class Site(NamedTuple):
    address: Address
    position: Position
    is_position_approximate: bool


class SiteLocator:
    def __init__(self, geocoder: CachingGeocoder) -> None:
        self._geocoder = geocoder
        self._zip_positions = get_zip_positions()
        self._find_city_position = cache(find_city_position)
        self._list_state_positions = cache(_list_state_positions)

    def locate_address(self, address: Address, stated_position: Position | None) -> Site | None:
        """Use the stated position if plausible, else the geocoder's, else the ZIP code's."""
        position = self._repair_position(address, stated_position) or self._geocode_address(address)
        if position:
            return Site(address, position, is_position_approximate=False)
        center = self._find_center(address)
        return Site(address, center, is_position_approximate=True) if center else None

    def _repair_position(self, address: Address, position: Position | None) -> Position | None:
        if position is None or self._is_plausible(address, position):
            return position
        swapped = Position(position.lng, position.lat)
        with_sign_restored = Position(position.lat, -position.lng)
        for candidate in (swapped, with_sign_restored):
            if self._is_plausible(address, candidate):
                return candidate
        return None

    def _geocode_address(self, address: Address) -> Position | None:
        building_address = format_building_address(address)
        position = self._geocoder.find_position(building_address) if building_address else None
        return position if position and self._is_plausible(address, position) else None

    def _find_center(self, address: Address) -> Position | None:
        zip_position = self._zip_positions.get(address.zip_code)
        return zip_position or self._find_city_position(address.city, address.state)

    def _is_plausible(self, address: Address, position: Position) -> bool:
        center = self._find_center(address)
        if center is None:
            return any(
                _is_near(position, other) for other in self._list_state_positions(address.state)
            )
        # The city confirms a correct position whose ZIP code is mistyped.
        return _is_near(position, center) or _is_near(
            position, self._find_city_position(address.city, address.state)
        )


def _list_state_positions(state: str) -> list[Position]:
    rows = db.session.execute(select(ZipCode.lat, ZipCode.lng).filter_by(state=state))
    return [Position(lat, lng) for lat, lng in rows]


def _is_near(position: Position, center: Position | None) -> bool:
    if center is None:
        return False
    east_west_degrees = (position.lng - center.lng) * math.cos(math.radians(center.lat))
    degrees = math.hypot(position.lat - center.lat, east_west_degrees)
    return degrees * MILES_PER_DEGREE <= MAXIMUM_PLAUSIBLE_MILES
