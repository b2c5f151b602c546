"""A Nominatim stand-in, which knows every numbered street of the sample metro areas.

An address with a ZIP code is placed near that ZIP code, and one without at the center of its city.
"""

import re
from dataclasses import replace
from random import Random
from string import capwords

import zipcodes
from flask import Blueprint, request

from dev.sample_data.metros import METROS, Metro
from forecost.geocoding.parsing import split_zip_code

COVERAGE_RADIUS_DEGREES = 0.4
MAXIMUM_OFFSET_DEGREES = 0.004

blueprint = Blueprint("geocoder", __name__, url_prefix="/geocoder")


@blueprint.get("/search")
def search_addresses() -> list[dict[str, object]]:
    text, zip_code = split_zip_code(request.args["q"])
    text = text.replace("st louis", "saint louis")
    areas = _list_zip_areas(zip_code, Random(text)) if zip_code else METROS
    return [
        _build_result(house_number=match[1], road=capwords(match[2]), area=area)
        for area in areas
        if (match := re.match(rf"(\d+) (.+?) {area.city.lower()}\b", text))
    ]


def _list_zip_areas(zip_code: str, random: Random) -> list[Metro]:
    lat_offset, lng_offset = (random.uniform(-1, 1) * MAXIMUM_OFFSET_DEGREES for _ in range(2))
    return [
        replace(
            metro,
            city=record["city"],
            state=record["state"],
            lat=round(float(record["lat"]) + lat_offset, 4),
            lng=round(float(record["long"]) + lng_offset, 4),
        )
        for record in zipcodes.matching(zip_code)  # type: ignore[no-untyped-call]
        for metro in METROS
        if metro.get_distance_degrees(record) < COVERAGE_RADIUS_DEGREES
    ]


def _build_result(house_number: str, road: str, area: Metro) -> dict[str, object]:
    return {
        "place_id": 1,
        "lat": str(area.lat),
        "lon": str(area.lng),
        "category": "place",
        "type": "house",
        "name": "",
        "display_name": f"{house_number}, {road}, {area.city}, United States",
        "address": {
            "house_number": house_number,
            "road": road,
            "city": area.city,
            "ISO3166-2-lvl4": f"US-{area.state}",
            "country_code": "us",
        },
    }
