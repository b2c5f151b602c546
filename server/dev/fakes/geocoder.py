"""A Nominatim stand-in. It places any numbered street of a sample city at that city's center."""

import re
from string import capwords

from flask import Blueprint, request

from dev.sample_data.metros import METROS, Metro
from forecost.text import normalize_text

blueprint = Blueprint("geocoder", __name__, url_prefix="/geocoder")


@blueprint.get("/search")
def search_addresses() -> list[dict[str, object]]:
    text = normalize_text(request.args["q"]).replace("st louis", "saint louis")
    return [
        _build_result(house_number=match[1], road=match[2], metro=metro)
        for metro in METROS
        if (match := re.match(rf"(\d+) (.+) {metro.city.lower()}\b", text))
    ]


def _build_result(house_number: str, road: str, metro: Metro) -> dict[str, object]:
    road = capwords(road)
    return {
        "place_id": 1,
        "lat": str(metro.lat),
        "lon": str(metro.lng),
        "category": "place",
        "type": "house",
        "name": "",
        "display_name": f"{house_number}, {road}, {metro.city}, United States",
        "address": {
            "house_number": house_number,
            "road": road,
            "city": metro.city,
            "ISO3166-2-lvl4": f"US-{metro.state}",
            "country_code": "us",
        },
    }
