from flask import Blueprint

from forecost.api import api, declare_responses
from forecost.geocoding.locations import find_locations
from forecost.geocoding.schemas import GeocodeQuery, LocationList

blueprint = Blueprint("geocoding", __name__)


@blueprint.get("/geocode")
@api.validate(resp=declare_responses(LocationList))
def list_locations(query: GeocodeQuery) -> LocationList:
    """Find a ZIP code, a city or a street address."""
    return LocationList(find_locations(query.q))
