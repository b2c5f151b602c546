"""Resolves a typed location: ZIP codes and cities in PostgreSQL, the rest at the geocoder."""

import logging
import re
from http import HTTPStatus

from sqlalchemy import or_, select, tuple_

from forecost.clients.geocoder import GeocoderResult, GeocoderUnavailableError, search_addresses
from forecost.errors import ApiError
from forecost.extensions import db
from forecost.geocoding.models import City, ZipCode
from forecost.geocoding.parsing import build_city_key, list_city_state_pairs, split_zip_code
from forecost.geocoding.schemas import LocationResponse
from forecost.settings import get_settings

MAXIMUM_LOCATION_COUNT = 5
_STREET_ADDRESS_PATTERN = re.compile(r"\d.* [a-z]")
# Common names that the postal data lacks or assigns to another city.
_NICKNAMES = {
    "dc": "washington dc",
    "philly": "philadelphia pa",
    "sf": "san francisco ca",
    "vegas": "las vegas nv",
}

logger = logging.getLogger(__name__)


def find_locations(text: str) -> list[LocationResponse]:
    name, zip_code = split_zip_code(text)
    zip_locations = _find_zip_locations(zip_code) if zip_code else []
    if _STREET_ADDRESS_PATTERN.search(name):
        return _query_geocoder(text, fallback=zip_locations)
    if zip_code or not re.search("[a-z]", name):
        return zip_locations
    city_locations = _find_city_locations(_NICKNAMES.get(name, name))
    if city_locations or not get_settings().geocoder_url:
        return city_locations
    # Neighborhoods and unincorporated areas have no postal name.
    return _query_geocoder(text, fallback=[])


def _find_zip_locations(code: str) -> list[LocationResponse]:
    zip_code = db.session.get(ZipCode, code)
    if zip_code is None:
        return []
    city = f"{zip_code.city}, {zip_code.state}"
    return [LocationResponse(label=f"{city} {code}", lat=zip_code.lat, lng=zip_code.lng, city=city)]


def _find_city_locations(text: str) -> list[LocationResponse]:
    is_bare_name = City.search_key == build_city_key(text)
    is_name_with_state = tuple_(City.search_key, City.state).in_(list_city_state_pairs(text))
    cities = db.session.scalars(
        select(City)
        .where(or_(is_bare_name, is_name_with_state))
        .order_by(City.zip_code_count.desc(), City.state)
        .limit(MAXIMUM_LOCATION_COUNT)
    )
    return _remove_duplicates([_build_city_location(city) for city in cities])


def _query_geocoder(text: str, fallback: list[LocationResponse]) -> list[LocationResponse]:
    """Return the geocoder's matches, else `fallback`. An outage is never an empty list."""
    try:
        results = search_addresses(text, MAXIMUM_LOCATION_COUNT)
    except GeocoderUnavailableError as error:
        logger.warning("The geocoder is unavailable: %s", error)
        if fallback:
            return fallback
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "geocoder_unavailable",
            "Address lookup is unavailable. Use a ZIP code, or a city and state.",
        ) from error
    return _remove_duplicates([_build_address_location(result) for result in results]) or fallback


def _build_city_location(city: City) -> LocationResponse:
    label = f"{city.name}, {city.state}"
    return LocationResponse(label=label, lat=city.lat, lng=city.lng, city=label)


def _build_address_location(result: GeocoderResult) -> LocationResponse:
    address = result.address
    street = f"{address.house_number} {address.road}".strip()
    city = _join_parts(address.city, address.state)
    label = _join_parts(street or result.name, address.city, address.state)
    return LocationResponse(
        label=label if city else result.display_name, lat=result.lat, lng=result.lon, city=city
    )


def _join_parts(*parts: str | None) -> str:
    return ", ".join(dict.fromkeys(part for part in parts if part))


def _remove_duplicates(locations: list[LocationResponse]) -> list[LocationResponse]:
    """Keep the first location of each label: a building and its tenants are separate results."""
    locations_by_label: dict[str, LocationResponse] = {}
    for location in locations:
        locations_by_label.setdefault(location.label, location)
    return list(locations_by_label.values())
