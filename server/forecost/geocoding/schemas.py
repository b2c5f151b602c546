from pydantic import RootModel

from forecost.api import ApiModel, TextInput


class GeocodeQuery(ApiModel):
    q: TextInput


class LocationResponse(ApiModel):
    label: str
    lat: float
    lng: float
    city: str
    """City and state, such as "Austin, TX": the only part of a location that a share may name."""


class LocationList(RootModel[list[LocationResponse]]):
    """Best match first. Empty when the location does not exist."""
